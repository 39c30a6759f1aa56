import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A labelled switch, for use inside a `Card`. */
export function SwitchRow({ label, hint, value, onValueChange }: SwitchRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <Switch aria-label={label} value={value} onValueChange={onValueChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
  text: { flex: 1 },
});
