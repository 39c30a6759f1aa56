import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useFieldStyles } from '@/components/form/useFieldStyles';
import { SPACING } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** Returns the code in typed or pasted text, such as `123 456` or a whole sentence of the mail. */
export function extractCode(text: string): string {
  const digitGroups: string[] = text.match(/\d+/g) ?? [];
  const wholeCode = digitGroups.find(digits => digits.length === CODE_LENGTH);
  return wholeCode ?? digitGroups.join('').slice(0, CODE_LENGTH);
}

/** One input lies over the digit cells, so that paste, autofill and screen readers see one field. */
export function CodeInput({ code, isInvalid, onChangeCode }: CodeInputProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              fieldStyles.box,
              styles.cell,
              isInvalid && fieldStyles.invalid,
              index === activeIndex && !isInvalid && fieldStyles.focused,
            ]}
          >
            <AppText variant="title" align="center" maxFontSizeMultiplier={1.4} isTabular>
              {code[index] ?? ' '}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Code"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        value={code}
        onChangeText={text => onChangeCode(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1, minHeight: 58, paddingHorizontal: 0 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
