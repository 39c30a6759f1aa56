import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Dashboard } from '@/components/home/Dashboard';
import { Welcome } from '@/components/home/Welcome';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { useHomeSummary } from '@/hooks/useHomeSummary';
import { useShortcut } from '@/hooks/useShortcut';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function HomeScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { checkLimit } = useUpgrade();
  const summaryQuery = useHomeSummary();
  const hasPrints = Boolean(summaryQuery.data?.recordCounts.printJob);

  async function logPrint(): Promise<void> {
    if (await checkLimit('printJob')) {
      navigate('PrintEditor');
    }
  }

  useShortcut('new', () => void logPrint());

  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Home" variant="large">
          {hasPrints && (
            <Button label="Log print" icon={Plus} isPill onPress={() => void logPrint()} />
          )}
        </ScreenHeader>
      }
    >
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
