import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import { Section } from '@/components/common/Section';
import { StarRating } from '@/components/common/StarRating';
import { useBestSettings } from '@/hooks/prints/printQueries';
import { useIsWideDetailPane } from '@/hooks/useIsWideDetailPane';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { listSettingEntries } from './printSettings';

const MAX_PRINTER_COUNT = 3;

interface BestSettingsSectionProps {
  spoolId: string;
}

/** The settings of each printer's best print in a spool's filament. Renders nothing without one. */
export function BestSettingsSection({ spoolId }: BestSettingsSectionProps): ReactNode {
  const { navigate } = useAppNavigation();
  const columnCount = useIsWideDetailPane() ? 5 : 3;
  const { data: bestPrints = [] } = useBestSettings(spoolId);

  return (
    bestPrints.length > 0 && (
      <Section title="Settings that worked">
        {bestPrints.slice(0, MAX_PRINTER_COUNT).map(print => (
          <Card key={print.id} onPress={() => navigate('PrintDetail', { printJobId: print.id })}>
            <View style={styles.header}>
              <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
                {print.printerName}
                <AppText color="textSecondary">{` · ${print.name}`}</AppText>
              </AppText>
              {print.rating !== null && <StarRating rating={print.rating} />}
            </View>
            <KeyValueGrid entries={listSettingEntries(print)} columnCount={columnCount} />
          </Card>
        ))}
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
