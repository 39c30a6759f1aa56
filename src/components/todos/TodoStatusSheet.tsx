import type { ReactNode } from 'react';
import { PickerSheet } from '@/components/common/PickerSheet';
import type { TodoStatus } from '@/domain/records/todo';
import { TODO_STATUS_OPTIONS } from './todoStatusAppearances';
import { TodoStatusIcon } from './TodoStatusIcon';

const OPTIONS = TODO_STATUS_OPTIONS.map(({ value, label }) => ({
  value,
  label,
  renderLeading: () => <TodoStatusIcon status={value} />,
}));

interface TodoStatusSheetProps {
  isOpen: boolean;
  title: string;
  status: TodoStatus | null;
  /** Not called when the user picks `status` again. */
  onChange: (status: TodoStatus) => void;
  onClose: () => void;
}

export function TodoStatusSheet({
  status,
  onChange,
  ...sheetProps
}: TodoStatusSheetProps): ReactNode {
  return (
    <PickerSheet
      {...sheetProps}
      options={OPTIONS}
      selectedValue={status}
      onSelect={selectedStatus => selectedStatus !== status && onChange(selectedStatus)}
    />
  );
}
