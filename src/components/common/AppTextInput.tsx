import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, createTint, TYPOGRAPHY, useTheme } from '@/theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed input in the app's type and colours. Its container shows the focus. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark, fontStyle } = useTheme();

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      // Android paints a selection in this colour as given. iOS adds the transparency itself.
      selectionColor={Platform.OS === 'android' ? createTint(colors.accent, 0.35) : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[fontStyle, styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    width: 0,
    padding: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
