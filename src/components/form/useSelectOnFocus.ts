import { useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

interface SelectOnFocus {
  inputProps: Pick<TextInputProps, 'selectTextOnFocus' | 'selection'>;
  /** Call it when the input gains the focus. */
  selectText: (text: string) => void;
}

/**
 * react-native-web implements `selectTextOnFocus` with a timer, which can fire after the first
 * keystroke and select it, so that 125 becomes 25. It applies a new `selection` at once instead.
 */
export function useSelectOnFocus(isEnabled: boolean): SelectOnFocus {
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  if (!isEnabled || Platform.OS !== 'web') {
    return { inputProps: { selectTextOnFocus: isEnabled }, selectText: () => {} };
  }
  return {
    inputProps: { selection },
    selectText: text => setSelection({ start: 0, end: text.length }),
  };
}
