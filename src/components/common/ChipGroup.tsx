import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/theme';

/** Chips that wrap onto further lines. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
});
