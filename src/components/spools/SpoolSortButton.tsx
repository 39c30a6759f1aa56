import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { PickerSheet } from '@/components/common/PickerSheet';
import { SPOOL_SORTS, type SpoolSort } from '@/domain/spools/spoolList';
import { SORT_LABELS } from './spoolLabels';

const SORT_OPTIONS = SPOOL_SORTS.map(sort => ({ value: sort, label: SORT_LABELS[sort] }));

interface SpoolSortButtonProps {
  sort: SpoolSort;
  onChange: (sort: SpoolSort) => void;
}

export function SpoolSortButton({ sort, onChange }: SpoolSortButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={ArrowUpDown} label="Sort spools" onPress={() => setIsOpen(true)} />
      <PickerSheet
        isOpen={isOpen}
        title="Sort spools"
        options={SORT_OPTIONS}
        selectedValue={sort}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
