import Disc3 from 'lucide-react-native/icons/disc-3';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { SpoolTab } from '@/domain/spools/spoolList';
import { useSpoolActions } from '@/hooks/spools/useSpoolActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const EMPTY_TEXTS: Record<SpoolTab, { title: string; message: string }> = {
  active: { title: 'No spools in stock', message: 'Add a spool and it counts down as you print.' },
  low: {
    title: 'Nothing is running low',
    message: 'A spool shows here once it reaches its low mark.',
  },
  empty: { title: 'No empty spools', message: 'A spool shows here once it is used up.' },
  archived: {
    title: 'No archived spools',
    message: 'Archive a spool to put it away and keep its history.',
  },
};

interface SpoolListEmptyStateProps {
  tab: SpoolTab;
  isSearching: boolean;
  onClearSearch: () => void;
}

export function SpoolListEmptyState(props: SpoolListEmptyStateProps): ReactNode {
  const { tab, isSearching, onClearSearch } = props;
  const { navigate } = useAppNavigation();
  const { addSpool } = useSpoolActions();

  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No spools match"
        message="Try other words, or another tab."
      >
        <Button label="Clear search" variant="secondary" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  if (tab !== 'active') {
    return (
      <EmptyState icon={Disc3} tone="neutral" {...EMPTY_TEXTS[tab]}>
        <Button
          label="Show active spools"
          variant="secondary"
          onPress={() => navigate('SpoolList', { tab: 'active' })}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState icon={Disc3} {...EMPTY_TEXTS.active}>
      <Button label="Add a spool" icon={Plus} onPress={addSpool} />
      <Button
        label="Import a spreadsheet"
        icon={FileUp}
        variant="secondary"
        onPress={() => navigate('SpoolImport')}
      />
    </EmptyState>
  );
}
