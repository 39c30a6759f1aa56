import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { CurrentToastContext } from '@/contexts/ToastContext';

/**
 * Draws the toast above the screens and the keyboard, and under sheets, whose buttons it would
 * cover. It stays mounted, because KeyboardAvoidingView misses a keyboard that is already open.
 */
export function ToastOutlet(): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.outlet]}>
      {useContext(CurrentToastContext)}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  outlet: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
