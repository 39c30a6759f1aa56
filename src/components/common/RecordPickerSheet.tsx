import { useMemo, type ReactNode } from 'react';
import { PickerSheet, type PickerOption } from './PickerSheet';
import type { QueryState } from './QueryBoundary';
import type { RecordPickerProps } from './RecordPickerProps';

interface RecordPickerSheetProps<Item> extends RecordPickerProps<Item> {
  /** Lower case, for example `spool`. */
  recordName: string;
  query: QueryState<readonly Item[]>;
  /** Define it outside the component, so that the options are built once for each result. */
  buildOption: (item: Item) => PickerOption;
}

export function RecordPickerSheet<Item extends { id: string }>({
  recordName,
  query,
  buildOption,
  selectedId,
  excludedIds = [],
  onSelect,
  onAdd,
  onClear,
  clearLabel = `No ${recordName}`,
  isOpen,
  onClose,
}: RecordPickerSheetProps<Item>): ReactNode {
  const items = query.data;
  const options = useMemo(() => items?.map(buildOption), [items, buildOption]);

  function selectItem(id: string): void {
    const item = items?.find(candidate => candidate.id === id);
    if (item) {
      onSelect(item);
    }
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      title={`Choose a ${recordName}`}
      options={options?.filter(option => !excludedIds.includes(option.value))}
      onRetry={query.isError ? () => query.refetch() : undefined}
      selectedValue={selectedId}
      addOption={onAdd && { label: `New ${recordName}`, onPress: onAdd }}
      noneOption={onClear && { label: clearLabel, onPress: onClear }}
      onSelect={selectItem}
      onClose={onClose}
    />
  );
}
