import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Takes the view's content out of keyboard focus in a browser. Phones ignore it. */
    inert?: boolean;
    /** Marks the chosen row of a list for a browser's screen reader. Phones ignore it. */
    'aria-current'?: boolean;
  }

  interface ViewStyle {
    /** A browser skips the content's style, layout and paint, and keeps its sizes. Phones ignore it. */
    contentVisibility?: 'hidden';
    /** The directions in which a touch scrolls a browser's page. Phones ignore it. */
    touchAction?: 'pan-y';
  }
}
