import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { BestSettingsSection } from '@/components/prints/BestSettingsSection';
import { StatusPill } from '@/components/common/StatusPill';
import { TileRow } from '@/components/common/TileRow';
import type { SpoolDetail } from '@/database/spools/getSpoolDetail';
import { useSpoolActions } from '@/hooks/useSpoolActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount, formatWeight } from '@/utils/formatNumber';
import { RemainingWeightChart } from './RemainingWeightChart';
import { SpoolFacts } from './SpoolFacts';
import { SpoolHero } from './SpoolHero';
import { StockPill } from './StockPill';

/** Everything on the spool's detail above its history. */
export function SpoolOverview({ spool, weightSeries }: Omit<SpoolDetail, 'history'>): ReactNode {
  const { navigate } = useAppNavigation();
  const { logPrint, toggleArchived } = useSpoolActions();

  return (
    <>
      <SpoolHero spool={spool} caption={`of ${formatWeight(spool.netWeightG)}`}>
        <StockPill spool={spool} />
        {spool.spareCount > 0 && (
          <StatusPill tone="success" label={formatCount(spool.spareCount, 'full spare')} />
        )}
      </SpoolHero>
      <TileRow>
        <Button
          label="Adjust weight"
          icon={Scale}
          onPress={() => navigate('AdjustWeight', { spoolId: spool.id })}
          style={styles.button}
        />
        <Button
          label={spool.archived ? 'Unarchive' : 'Log print'}
          icon={spool.archived ? undefined : Plus}
          variant="secondary"
          onPress={() => (spool.archived ? toggleArchived(spool) : logPrint(spool))}
          style={styles.button}
        />
      </TileRow>
      {weightSeries.length > 0 && (
        <Section title="Remaining weight">
          <RemainingWeightChart spool={spool} points={weightSeries} />
        </Section>
      )}
      <BestSettingsSection spoolId={spool.id} />
      <Section title="Details">
        <SpoolFacts spool={spool} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
