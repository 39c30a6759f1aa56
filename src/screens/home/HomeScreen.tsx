import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Dashboard } from '@/components/home/Dashboard';
import { Welcome } from '@/components/home/Welcome';
import { SyncProblemBanner } from '@/components/sync/SyncProblemBanner';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { useShortcut } from '@/hooks/useShortcut';

export function HomeScreen(): ReactNode {
  const openEditor = useOpenEditor();
  const summaryQuery = useHomeSummary();
  const hasPrints = Boolean(summaryQuery.data?.recordCounts.printJob);

  const logPrint = (): void => openEditor('printJob', 'PrintEditor');

  useShortcut('new', logPrint);

  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Home" variant="large">
          {hasPrints && <Button label="Log print" icon={Plus} isPill onPress={logPrint} />}
        </ScreenHeader>
      }
    >
      <SyncProblemBanner />
      <QueryBoundary query={summaryQuery}>
        {summary =>
          Object.values(summary.recordCounts).some(count => count > 0) ? (
            <Dashboard summary={summary} />
          ) : (
            <Welcome recordCounts={summary.recordCounts} />
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}
