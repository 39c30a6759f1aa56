import { useState, type ReactNode } from 'react';
import { searchItems } from '@/utils/searchText';
import { PickerList, type PickerListProps, type PickerOption } from './PickerList';
import { Sheet } from './Sheet';

export type { PickerOption } from './PickerList';

const MAX_UNSEARCHED_OPTION_COUNT = 6;

interface PickerSheetProps<Value extends string> extends PickerListProps<Value> {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** For a caller that searches by itself. `options` are then shown as they are. */
  onSearch?: (searchText: string) => void;
}

function getOptionText({ label, description = '', keywords = '' }: PickerOption): string {
  return `${label} ${description} ${keywords}`;
}

/** A sheet of options that closes on a choice. A long list is searchable and virtualised. */
export function PickerSheet<Value extends string>(props: PickerSheetProps<Value>): ReactNode {
  return props.isOpen && <OpenPickerSheet {...props} />;
}

function OpenPickerSheet<Value extends string>({
  title,
  onClose,
  onSearch,
  options,
  onSelect,
  noneOption,
  addOption,
  ...listProps
}: PickerSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [hasSearched, setHasSearched] = useState(false);
  // A search that leaves a few options must not take the search field away.
  const isSearchable = hasSearched || (options?.length ?? 0) > MAX_UNSEARCHED_OPTION_COUNT;

  function changeSearchText(text: string): void {
    setSearchText(text);
    setHasSearched(true);
    onSearch?.(text);
  }

  function closeBefore<Args extends unknown[]>(callback: (...args: Args) => void) {
    return (...args: Args): void => {
      onClose();
      callback(...args);
    };
  }

  return (
    <Sheet isOpen title={title} hasList={isSearchable} onClose={onClose}>
      <PickerList
        {...listProps}
        options={onSearch ? options : options && searchItems(options, searchText, getOptionText)}
        search={isSearchable ? { text: searchText, onChange: changeSearchText } : null}
        onSelect={closeBefore(onSelect)}
        noneOption={noneOption && { ...noneOption, onPress: closeBefore(noneOption.onPress) }}
        addOption={addOption && { ...addOption, onPress: closeBefore(addOption.onPress) }}
      />
    </Sheet>
  );
}
