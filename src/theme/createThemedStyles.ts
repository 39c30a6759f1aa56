import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';
import { useTheme } from './ThemeContext';

/**
 * Returns a hook for the style sheet that `defineStyles` describes. Both themes' sheets are created
 * at once, because a rule that is added later makes a browser match its styles again.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(defineStyles(DARK_PALETTE));
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_PALETTE));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
