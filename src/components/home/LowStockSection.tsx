import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { SpoolRow } from '@/components/spools/SpoolRow';
import { useLowStockSpools } from '@/hooks/spools/spoolQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const MAX_SPOOL_COUNT = 4;

export function LowStockSection(): ReactNode {
  const { navigate } = useAppNavigation();
  const spoolsQuery = useLowStockSpools(MAX_SPOOL_COUNT);
  const spools = spoolsQuery.data ?? [];
  const tab = spools.some(spool => spool.remainingG > 0) ? 'low' : 'empty';
  const action = {
    label: 'See all',
    accessibilityLabel: 'See all spools that are running low',
    onPress: () => navigate('SpoolList', { tab }),
  };

  return (
    <Section title="Running low" action={spools.length > 0 ? action : undefined}>
      <QueryBoundary query={spoolsQuery}>
        {() => (
          <ListCard>
            {spools.map(spool => (
              <SpoolRow key={spool.id} spool={spool} />
            ))}
            {spools.length === 0 && (
              <ListRow
                leading={<IconBadge icon={CircleCheck} tone="success" />}
                title="Well stocked"
                subtitle="No spool is low or empty"
                hasChevron
                onPress={() => navigate('SpoolList')}
              />
            )}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
