import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useIsWideLayout } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';

export interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  /** The first choice is the primary button unless it names another variant. */
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface ChoiceDialogProps<Value> extends ChoiceOptions<Value> {
  /** Receives null when the user cancels. */
  onChoose: (value: Value | null) => void;
}

export function ChoiceDialog<Value>({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onChoose,
}: ChoiceDialogProps<Value>): ReactNode {
  const isInRow = useIsWideLayout() && choices.length === 1;

  return (
    <Sheet isOpen title={title} onClose={() => onChoose(null)}>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
      <View style={[styles.buttons, isInRow && styles.row]}>
        {choices.map(({ value, label, variant }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
            onPress={() => onChoose(value)}
          />
        ))}
        <Button label={cancelLabel} variant="secondary" onPress={() => onChoose(null)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
