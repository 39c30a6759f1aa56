import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowContainer } from '@/components/common/RowContainer';
import { SPACING, type Tone } from '@/theme';

export interface ComparedFigure {
  label: string;
  value: string;
  /** The length of the bar, from 0 to 1. */
  ratio: number;
  tone: Tone;
}

interface ComparisonRowProps {
  title: string;
  detail: string;
  figures: ComparedFigure[];
  onPress: () => void;
}

/** A title and figures in equal columns, which line up with those of the rows around it. */
export function ComparisonRow({ title, detail, figures, onPress }: ComparisonRowProps): ReactNode {
  const descriptions = figures.map(({ label, value }) => `${label} ${value}`);

  return (
    <RowContainer
      aria-label={[title, detail, ...descriptions].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value, ratio, tone }) => (
          <View key={label} style={styles.figure}>
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
            <ProgressBar ratio={ratio} tone={tone} />
          </View>
        ))}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // Nearly a third, so that only a long value makes the columns unequal.
  figure: { flexGrow: 1, minWidth: '30%' },
  value: { flexGrow: 1, marginBottom: SPACING.xs },
});
