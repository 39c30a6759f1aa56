import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowContainer } from '@/components/common/RowContainer';
import { Section } from '@/components/common/Section';
import type { MaterialTotal } from '@/database/statistics/queryPrintTotals';
import type { PrintListParams } from '@/navigation/types';
import { SPACING } from '@/theme';
import { sumBy } from '@/utils/collections';
import { formatPercent, formatWeight } from '@/utils/formatNumber';

interface MaterialSectionProps {
  materials: MaterialTotal[];
  onOpenPrints: (filter: PrintListParams) => void;
}

export function MaterialSection({ materials, onOpenPrints }: MaterialSectionProps): ReactNode {
  const totalGrams = sumBy(materials, ({ grams }) => grams);

  return (
    <Section title="Filament by material">
      <ListCard>
        {materials.map(({ material, grams }) => (
          <RowContainer
            key={material}
            aria-label={`${material}: ${formatWeight(grams)}, ${formatPercent(grams / totalGrams)}`}
            onPress={() => onOpenPrints({ material })}
          >
            <View style={styles.content}>
              <View style={styles.labels}>
                <AppText variant="bodyStrong">{material}</AppText>
                <AppText variant="caption" color="textSecondary" style={styles.share}>
                  {formatPercent(grams / totalGrams)}
                </AppText>
                <AppText variant="bodyStrong">{formatWeight(grams)}</AppText>
              </View>
              <ProgressBar ratio={grams / totalGrams} />
            </View>
          </RowContainer>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  share: { flexGrow: 1 },
});
