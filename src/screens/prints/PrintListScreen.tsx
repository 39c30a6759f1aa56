import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { ListScreenHeader } from '@/components/common/ListScreenHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { PrintFilterBar } from '@/components/prints/PrintFilterBar';
import { buildMonthSections } from '@/components/prints/printListText';
import { SwipeablePrintRow } from '@/components/prints/SwipeablePrintRow';
import { useStartOfToday } from '@/contexts/TodayContext';
import { definePrintListQuery } from '@/hooks/prints/printQueries';
import { usePrintActions } from '@/hooks/prints/usePrintActions';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function PrintListScreen({
  route: { params: filter = {} },
}: ScreenProps<'PrintList'>): ReactNode {
  const { navigate } = useAppNavigation();
  const todayMs = useStartOfToday();
  const { logPrint } = usePrintActions();
  const [searchText, setSearchText] = useState('');
  const printsQuery = usePagedDatabaseQuery(definePrintListQuery({ ...filter, searchText }));
  const prints = printsQuery.data;
  const sections = useMemo(() => buildMonthSections(prints ?? [], todayMs), [prints, todayMs]);
  const isFiltered = searchText !== '' || Object.values(filter).some(Boolean);
  const isLogbookEmpty = !isFiltered && prints?.length === 0 && !printsQuery.isPlaceholderData;

  function clearFilters(): void {
    setSearchText('');
    navigate('PrintList', {});
  }

  const controls = (
    <>
      <SearchField placeholder="Search prints" value={searchText} onChangeText={setSearchText} />
      <PrintFilterBar filter={filter} onChange={nextFilter => navigate('PrintList', nextFilter)} />
    </>
  );
  const noResults = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No prints match"
      message="Try another name or fewer filters."
    >
      <Button variant="secondary" label="Show all prints" onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <Screen header={<ListScreenHeader title="Prints" addLabel="Log print" onAdd={logPrint} />}>
      {isLogbookEmpty ? (
        <EmptyState
          icon={Layers}
          title="No prints yet"
          message="Log a print to see what it cost and keep the settings that worked."
        >
          <Button icon={Plus} label="Log your first print" onPress={() => logPrint()} />
        </EmptyState>
      ) : (
        <CardList
          sections={sections}
          renderItem={print => <SwipeablePrintRow print={print} />}
          header={controls}
          empty={<QueryBoundary query={printsQuery}>{() => noResults}</QueryBoundary>}
          onEndReached={printsQuery.loadNextPage}
        />
      )}
    </Screen>
  );
}
