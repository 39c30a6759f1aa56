// SafeAreaProvider renders nothing until it is measured, and Jest lays nothing out.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
