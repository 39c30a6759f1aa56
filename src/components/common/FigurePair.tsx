import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type TextColor } from '@/theme';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string;
  color?: TextColor;
}

interface FigurePairProps {
  leading: Figure;
  trailing?: Figure;
}

/** The headline figures of a card, one at each edge. */
export function FigurePair({ leading, trailing }: FigurePairProps): ReactNode {
  function renderFigure({ label, value, color }: Figure, align: 'left' | 'right'): ReactNode {
    return (
      <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
        <AppText variant="caption" color="textSecondary" align={align}>
          {label}
        </AppText>
        <AppText variant="title" color={color} align={align}>
          {value}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.pair}>
      {renderFigure(leading, 'left')}
      {trailing && renderFigure(trailing, 'right')}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
