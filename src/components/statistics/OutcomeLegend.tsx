import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { OUTCOME_OPTIONS } from '@/components/prints/outcomeAppearances';
import { RADIUS, SPACING, useTheme } from '@/theme';

export function OutcomeLegend(): ReactNode {
  const { fills } = useTheme();

  return (
    <View style={styles.legend}>
      {OUTCOME_OPTIONS.map(({ label, tone }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.marker, { backgroundColor: fills[tone] }]} />
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  marker: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
