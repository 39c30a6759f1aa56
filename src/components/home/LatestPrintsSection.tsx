import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { PrintRow } from '@/components/prints/PrintRow';
import { useRecentPrints } from '@/hooks/prints/printQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const MAX_PRINT_COUNT = 4;

export function LatestPrintsSection(): ReactNode {
  const { navigate } = useAppNavigation();
  const printsQuery = useRecentPrints({}, MAX_PRINT_COUNT);
  const action = {
    label: 'See all',
    accessibilityLabel: 'See all prints',
    onPress: () => navigate('PrintList'),
  };

  return (
    <Section title="Latest prints" action={action}>
      <QueryBoundary query={printsQuery}>
        {prints => (
          <ListCard>
            {prints.map(print => (
              <PrintRow key={print.id} print={print} />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
