import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { CardList } from '@/components/common/CardList';
import { ChipBar } from '@/components/common/ChipBar';
import { FilterChip } from '@/components/common/FilterChip';
import { IconButton } from '@/components/common/IconButton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SORT_LABELS, TAB_LABELS } from '@/components/spools/spoolLabels';
import { SpoolListEmptyState } from '@/components/spools/SpoolListEmptyState';
import { SpoolSortButton } from '@/components/spools/SpoolSortButton';
import { SwipeableSpoolRow } from '@/components/spools/SwipeableSpoolRow';
import { SPOOL_TABS, type SpoolSort } from '@/domain/spoolList';
import { useShortcut } from '@/hooks/useShortcut';
import { useSpoolActions } from '@/hooks/useSpoolActions';
import { useSpoolList, useSpoolTabTotals } from '@/hooks/useSpools';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatWeight } from '@/utils/formatNumber';

export function SpoolListScreen({ route }: ScreenProps<'SpoolList'>): ReactNode {
  const tab = route.params?.tab ?? 'active';
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<SpoolSort>('recent');
  const { navigate } = useAppNavigation();
  const { addSpool } = useSpoolActions();
  const spoolsQuery = useSpoolList({ tab, searchText, sort });
  const totals = useSpoolTabTotals(searchText).data;
  useShortcut('new', addSpool);

  const stockG = tab === 'archived' ? 0 : totals?.[tab].stockG;
  const sections = useMemo(() => {
    const detail = stockG ? `${formatWeight(stockG)} in stock` : undefined;
    return [{ key: 'spools', title: SORT_LABELS[sort], detail, items: spoolsQuery.data ?? [] }];
  }, [sort, spoolsQuery.data, stockG]);

  return (
    <Screen
      header={
        <ScreenHeader title="Spools" variant="large">
          <IconButton icon={FileUp} label="Import spools" onPress={() => navigate('SpoolImport')} />
          <SpoolSortButton sort={sort} onChange={setSort} />
          <IconButton icon={Plus} label="Add spool" variant="primary" onPress={addSpool} />
        </ScreenHeader>
      }
    >
      <CardList
        sections={sections}
        renderItem={spool => <SwipeableSpoolRow spool={spool} />}
        onEndReached={spoolsQuery.loadNextPage}
        header={
          <>
            <SearchField
              placeholder="Search brand, colour, material"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipBar>
              {SPOOL_TABS.map(chipTab => (
                <FilterChip
                  key={chipTab}
                  role="radio"
                  label={`${TAB_LABELS[chipTab]} ${totals?.[chipTab].spoolCount || ''}`.trim()}
                  isSelected={chipTab === tab}
                  onPress={() => navigate('SpoolList', { tab: chipTab })}
                />
              ))}
            </ChipBar>
          </>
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
