import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Columns } from '@/components/common/Columns';
import { Section } from '@/components/common/Section';
import { BestSettingsSection } from '@/components/prints/BestSettingsSection';
import type { SpoolDetail } from '@/database/spools/getSpoolDetail';
import { useSpoolActions } from '@/hooks/spools/useSpoolActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { RemainingWeightChart } from './RemainingWeightChart';
import { SpoolFacts } from './SpoolFacts';

/** The spool's detail between its hero and its history. */
export function SpoolOverview({ spool, weightSeries }: Omit<SpoolDetail, 'history'>): ReactNode {
  const { navigate } = useAppNavigation();
  const { logPrint, toggleArchived } = useSpoolActions();
  // An empty spool stays on Home until it is archived, so that is its next action.
  const isUsable = !spool.archived && spool.remainingG > 0;

  return (
    <>
      <ButtonRow>
        <Button
          label="Adjust weight"
          icon={Scale}
          onPress={() => navigate('AdjustWeight', { spoolId: spool.id })}
        />
        {isUsable ? (
          <Button
            label="Log print"
            icon={Plus}
            variant="secondary"
            onPress={() => logPrint(spool)}
          />
        ) : (
          <Button
            label={spool.archived ? 'Unarchive' : 'Archive'}
            icon={Archive}
            variant="secondary"
            onPress={() => toggleArchived(spool)}
          />
        )}
      </ButtonRow>
      <Columns
        first={
          weightSeries.length > 0 && (
            <Section title="Remaining weight">
              <RemainingWeightChart spool={spool} points={weightSeries} />
            </Section>
          )
        }
        second={
          <Section title="Details">
            <SpoolFacts spool={spool} />
          </Section>
        }
      />
      <BestSettingsSection spoolId={spool.id} />
    </>
  );
}
