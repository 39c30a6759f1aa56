import type { ReactNode } from 'react';
import { MAX_UNSEARCHED_OPTION_COUNT, PickerList, type PickerListProps } from './PickerList';
import { Sheet } from './Sheet';

export type { PickerOption } from './PickerList';

interface PickerSheetProps<Value extends string> extends PickerListProps<Value> {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** A sheet of options that closes on a choice. A long list is searchable and virtualised. */
export function PickerSheet<Value extends string>({
  isOpen,
  title,
  onClose,
  options,
  onRetry,
  selectedValue,
  onSelect,
  noneOption,
  addOption,
}: PickerSheetProps<Value>): ReactNode {
  function closeBefore<Args extends unknown[]>(callback: (...args: Args) => void) {
    return (...args: Args): void => {
      onClose();
      callback(...args);
    };
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      hasList={(options?.length ?? 0) > MAX_UNSEARCHED_OPTION_COUNT}
      onClose={onClose}
    >
      <PickerList
        options={options}
        onRetry={onRetry}
        selectedValue={selectedValue}
        onSelect={closeBefore(onSelect)}
        noneOption={noneOption && { ...noneOption, onPress: closeBefore(noneOption.onPress) }}
        addOption={addOption && { ...addOption, onPress: closeBefore(addOption.onPress) }}
      />
    </Sheet>
  );
}
