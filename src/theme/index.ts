export { animateValue } from './animateValue';
export { createTint, isLowContrast, type TextColor, type Tone } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { createNavigationTheme } from './libraryThemes';
export { useTheme, type Theme, type ThemeMode } from './ThemeContext';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export { useEntranceProgress } from './useEntranceProgress';
export { useIsWideLayout } from './useIsWideLayout';
