import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { StatusPill } from '@/components/common/StatusPill';

const SCENARIOS = [
  { scenario: 'empty', title: 'Fresh install', subtitle: 'Free, starts empty' },
  { scenario: 'sample', title: 'Sample logbook', subtitle: 'Pro, with several months of prints' },
  {
    scenario: 'free-limit',
    title: 'At the free limit',
    subtitle: '25 prints and 5 maintenance entries',
  },
  { scenario: 'usual', title: 'Usual logbook', subtitle: '1,000 prints and 100 spools' },
  { scenario: 'large', title: 'Large logbook', subtitle: '10,000 prints and 2,000 spools' },
] as const;

export type ScenarioName = (typeof SCENARIOS)[number]['scenario'];

export interface ScenarioSectionProps {
  currentScenario: ScenarioName;
  /** Restarts the app on the logbook of `scenario`. */
  openScenario: (scenario: ScenarioName) => void;
}

export function ScenarioSection({
  currentScenario,
  openScenario,
}: ScenarioSectionProps): ReactNode {
  return (
    <Section title="Scenarios">
      <ListCard>
        {SCENARIOS.map(({ scenario, ...text }) =>
          scenario === currentScenario ? (
            <ListRow
              key={scenario}
              {...text}
              trailing={<StatusPill label="Open" tone="accent" />}
            />
          ) : (
            <ListRow key={scenario} {...text} hasChevron onPress={() => openScenario(scenario)} />
          ),
        )}
      </ListCard>
    </Section>
  );
}
