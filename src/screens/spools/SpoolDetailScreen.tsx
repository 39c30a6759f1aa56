import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/common/ActionMenu';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import { IconButton } from '@/components/common/IconButton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { SpoolHistoryRow } from '@/components/spools/SpoolHistoryRow';
import { SpoolOverview } from '@/components/spools/SpoolOverview';
import { useSpoolActions } from '@/hooks/useSpoolActions';
import { useSpoolDetail } from '@/hooks/useSpools';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function SpoolDetailScreen({ route }: ScreenProps<'SpoolDetail'>): ReactNode {
  const { spoolId } = route.params;
  const { navigate, goBack } = useAppNavigation();
  const { duplicateSpool, toggleArchived, deleteSpool } = useSpoolActions();
  const detailQuery = useSpoolDetail(spoolId);

  return (
    <QueryBoundary query={detailQuery} recordName="spool" header={<ScreenHeader title="Spool" />}>
      {({ spool, history, weightSeries }) => (
        <Screen
          header={
            <ScreenHeader title="Spool">
              <IconButton
                icon={Pencil}
                label="Edit spool"
                onPress={() => navigate('SpoolEditor', { spoolId })}
              />
              <ActionMenu
                title={spool.colorName}
                actions={[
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
              />
            </ScreenHeader>
          }
        >
          <CardList
            header={<SpoolOverview spool={spool} weightSeries={weightSeries} />}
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
        </Screen>
      )}
    </QueryBoundary>
  );
}
