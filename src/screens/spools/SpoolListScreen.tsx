import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo, useState, type ReactNode } from 'react';
import { CardList } from '@/components/common/CardList';
import { IconButton } from '@/components/common/IconButton';
import { ListScreenHeader } from '@/components/common/ListScreenHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SORT_LABELS } from '@/components/spools/spoolLabels';
import { SpoolListEmptyState } from '@/components/spools/SpoolListEmptyState';
import { SpoolSortButton } from '@/components/spools/SpoolSortButton';
import { SpoolTabBar } from '@/components/spools/SpoolTabBar';
import { SwipeableSpoolRow } from '@/components/spools/SwipeableSpoolRow';
import { DEFAULT_SPOOL_SORT, DEFAULT_SPOOL_TAB, type SpoolSort } from '@/domain/spools/spoolList';
import { defineSpoolListQuery, defineSpoolTabTotalsQuery } from '@/hooks/spools/spoolQueries';
import { useSpoolActions } from '@/hooks/spools/useSpoolActions';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatWeight } from '@/utils/formatNumber';

export function SpoolListScreen({ route }: ScreenProps<'SpoolList'>): ReactNode {
  const tab = route.params?.tab ?? DEFAULT_SPOOL_TAB;
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<SpoolSort>(DEFAULT_SPOOL_SORT);
  const { navigate } = useAppNavigation();
  const { addSpool } = useSpoolActions();
  const spoolsQuery = usePagedDatabaseQuery(defineSpoolListQuery({ tab, searchText, sort }));
  const totalsQuery = useDatabaseQuery(defineSpoolTabTotalsQuery(searchText), {
    keepsPreviousData: true,
  });
  const totals = totalsQuery.data;
  const hasNoSpools =
    searchText === '' &&
    !totalsQuery.isPlaceholderData &&
    totals !== undefined &&
    Object.values(totals).every(({ spoolCount }) => spoolCount === 0);

  const stockG = tab === 'archived' ? 0 : totals?.[tab].stockG;
  const sections = useMemo(() => {
    const detail = stockG ? `${formatWeight(stockG)} in stock` : undefined;
    return [{ key: 'spools', title: SORT_LABELS[sort], detail, items: spoolsQuery.data ?? [] }];
  }, [sort, spoolsQuery.data, stockG]);

  return (
    <Screen
      header={
        <ListScreenHeader title="Spools" addLabel="Add spool" onAdd={addSpool}>
          <IconButton icon={FileUp} label="Import spools" onPress={() => navigate('SpoolImport')} />
          <SpoolSortButton sort={sort} onChange={setSort} />
        </ListScreenHeader>
      }
    >
      <CardList
        sections={sections}
        renderItem={spool => <SwipeableSpoolRow spool={spool} />}
        onEndReached={spoolsQuery.loadNextPage}
        header={
          !hasNoSpools && (
            <>
              <SearchField
                placeholder="Search brand, colour, material"
                value={searchText}
                onChangeText={setSearchText}
              />
              <SpoolTabBar
                selectedTab={tab}
                totals={totals}
                onChange={nextTab => navigate('SpoolList', { tab: nextTab })}
              />
            </>
          )
        }
        empty={
          <QueryBoundary query={spoolsQuery}>
            {() => (
              <SpoolListEmptyState
                tab={tab}
                isSearching={searchText.trim() !== ''}
                onClearSearch={() => setSearchText('')}
              />
            )}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}
