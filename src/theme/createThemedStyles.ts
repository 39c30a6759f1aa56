import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeContext';

/** Returns a hook for the style sheet that `defineStyles` describes, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
