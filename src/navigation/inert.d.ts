import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Takes the view's content out of keyboard focus in a browser. Phones ignore it. */
    inert?: boolean;
  }
}
