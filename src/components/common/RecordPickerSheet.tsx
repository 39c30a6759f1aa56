import { useId, useState, type ReactNode } from 'react';
import type { DatabaseReader } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { PickerSheet, type PickerOption } from './PickerSheet';
import type { RecordPickerProps } from './RecordPickerProps';
import { useIsSlowLoad } from './useIsSlowLoad';

interface RecordPickerSheetProps<Item> extends RecordPickerProps<Item> {
  /** Lower case, for example `spool`. */
  recordName: string;
  readPage: (reader: DatabaseReader, searchText: string, range: PageRange) => Promise<Item[]>;
  buildOption: (item: Item) => PickerOption;
}

/** Reads, searches and pages its records only while it is open. */
export function RecordPickerSheet<Item extends { id: string }>(
  props: RecordPickerSheetProps<Item>,
): ReactNode {
  return props.isOpen && <OpenRecordPickerSheet {...props} />;
}

function OpenRecordPickerSheet<Item extends { id: string }>({
  recordName,
  readPage,
  buildOption,
  selectedId,
  excludedIds = [],
  onSelect,
  onAdd,
  onClear,
  clearLabel,
  onClose,
}: RecordPickerSheetProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = usePagedDatabaseQuery({
    key: ['picker', useId(), searchText],
    readPage: (database, range) => readPage(database, searchText, range),
  });
  const items = query.data?.filter(item => !excludedIds.includes(item.id));
  const isSlowLoad = useIsSlowLoad(items === undefined);

  function selectItem(id: string): void {
    const item = items?.find(candidate => candidate.id === id);
    if (item) {
      onSelect(item);
    }
  }

  return (
    <PickerSheet
      // The options decide the sheet's height, so it waits for them.
      isOpen={items !== undefined || query.isError || isSlowLoad}
      title={`Choose a ${recordName}`}
      options={items?.map(buildOption)}
      onSearch={setSearchText}
      onEndReached={query.loadNextPage}
      onRetry={query.isError ? () => query.refetch() : undefined}
      selectedValue={selectedId}
      addOption={onAdd && { label: `New ${recordName}`, onPress: onAdd }}
      noneOption={onClear && { label: clearLabel ?? `No ${recordName}`, onPress: onClear }}
      onSelect={selectItem}
      onClose={onClose}
    />
  );
}
