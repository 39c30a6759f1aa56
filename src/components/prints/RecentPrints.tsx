import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListCard } from '@/components/common/ListCard';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { useRecentPrints } from '@/hooks/prints/printQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PrintRow } from './PrintRow';

const VISIBLE_PRINT_COUNT = 5;

interface RecentPrintsProps {
  filter: { printerId: string } | { projectId: string } | { todoId: string };
  title?: string;
}

/** A section with a record's latest prints, and a link to all of them. */
export function RecentPrints({ filter, title = 'Prints' }: RecentPrintsProps): ReactNode {
  const { navigate } = useAppNavigation();
  const printsQuery = useRecentPrints(filter, VISIBLE_PRINT_COUNT + 1);
  const hasMore = (printsQuery.data?.length ?? 0) > VISIBLE_PRINT_COUNT;
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all prints',
    onPress: () => navigate('PrintList', filter),
  };

  return (
    <Section title={title} action={hasMore ? seeAllAction : undefined}>
      <QueryBoundary query={printsQuery}>
        {prints =>
          prints.length === 0 ? (
            <Card>
              <AppText color="textSecondary">No prints logged yet.</AppText>
            </Card>
          ) : (
            <ListCard>
              {prints.slice(0, VISIBLE_PRINT_COUNT).map(print => (
                <PrintRow key={print.id} print={print} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
