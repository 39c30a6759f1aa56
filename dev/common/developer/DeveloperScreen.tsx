import type { ReactNode } from 'react';
import { Columns } from '@/components/common/Columns';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import type { StandIns } from '../standIns';
import { LastMailSection } from './LastMailSection';
import { ScenarioSection, type ScenarioSectionProps } from './ScenarioSection';
import { SwitchSections } from './SwitchSections';

export interface DeveloperScreenProps extends ScenarioSectionProps {
  standIns: StandIns;
}

export function DeveloperScreen({ standIns, ...scenarioProps }: DeveloperScreenProps): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Developer" variant="large" />}>
      <Columns
        first={
          <>
            <ScenarioSection {...scenarioProps} />
            <LastMailSection />
          </>
        }
        second={<SwitchSections standIns={standIns} />}
      />
    </ScrollScreen>
  );
}
