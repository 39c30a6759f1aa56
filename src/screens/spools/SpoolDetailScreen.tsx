import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import { DetailHeader } from '@/components/common/DetailHeader';
import { DetailScreen } from '@/components/common/DetailScreen';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { StatusPill } from '@/components/common/StatusPill';
import { SpoolHero } from '@/components/spools/SpoolHero';
import { SpoolHistoryRow } from '@/components/spools/SpoolHistoryRow';
import { SpoolOverview } from '@/components/spools/SpoolOverview';
import { StockPill } from '@/components/spools/StockPill';
import { defineSpoolDetailQuery } from '@/hooks/spools/spoolQueries';
import { useSpoolActions } from '@/hooks/spools/useSpoolActions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount, formatWeight } from '@/utils/formatNumber';

export function SpoolDetailScreen({ route }: ScreenProps<'SpoolDetail'>): ReactNode {
  const { spoolId } = route.params;
  const { navigate, goBack } = useAppNavigation();
  const { duplicateSpool, toggleArchived, deleteSpool } = useSpoolActions();
  const detailQuery = useDatabaseQuery(defineSpoolDetailQuery(spoolId));

  return (
    <QueryBoundary query={detailQuery} recordName="spool" header={<DetailHeader title="Spool" />}>
      {({ spool, history, weightSeries }) => (
        <DetailScreen
          title="Spool"
          hero={
            <SpoolHero spool={spool} caption={`of ${formatWeight(spool.netWeightG)}`}>
              <StockPill spool={spool} />
              {spool.spareCount > 0 && (
                <StatusPill tone="success" label={formatCount(spool.spareCount, 'full spare')} />
              )}
            </SpoolHero>
          }
          editLabel="Edit spool"
          onEdit={() => navigate('SpoolEditor', { spoolId })}
          menuTitle={spool.colorName}
          menuActions={[
            { label: 'Duplicate', icon: Copy, onPress: () => duplicateSpool(spool) },
            {
              label: spool.archived ? 'Unarchive' : 'Archive',
              icon: Archive,
              onPress: () => toggleArchived(spool),
            },
            {
              label: 'Delete',
              icon: Trash,
              tone: 'error',
              onPress: () => deleteSpool(spool, goBack),
            },
          ]}
          renderList={content => (
            <CardList
              header={content}
              sections={[{ key: 'history', title: 'History', items: history }]}
              renderItem={entry => <SpoolHistoryRow entry={entry} />}
              empty={
                <Section title="History">
                  <Card>
                    <AppText color="textSecondary">
                      Prints and weigh-ins show here, with a chart of what is left.
                    </AppText>
                  </Card>
                </Section>
              }
            />
          )}
        >
          <SpoolOverview spool={spool} weightSeries={weightSeries} />
        </DetailScreen>
      )}
    </QueryBoundary>
  );
}
