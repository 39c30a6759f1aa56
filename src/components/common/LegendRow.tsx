import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme';
import { AppText } from './AppText';

interface LegendRowProps {
  /** The colour of the matching part of a chart. Omit it for a plain label and value. */
  markerColor?: string;
  label: string;
  value: string;
}

export function LegendRow({ markerColor, label, value }: LegendRowProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      {markerColor !== undefined && (
        <View style={[styles.marker, { backgroundColor: markerColor }]} />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="captionStrong" isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  marker: { width: 8, height: 8, borderRadius: RADIUS.pill },
  label: { flex: 1 },
});
