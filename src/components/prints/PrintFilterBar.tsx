import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ChipBar } from '@/components/common/ChipBar';
import { FilterChip } from '@/components/common/FilterChip';
import { PickerSheet } from '@/components/common/PickerSheet';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import { PrinterPickerSheet } from '@/components/printers/PrinterPickerSheet';
import { ProjectPickerSheet } from '@/components/projects/ProjectPickerSheet';
import { SpoolPickerSheet } from '@/components/spools/SpoolPickerSheet';
import { useStartOfToday } from '@/contexts/TodayContext';
import { usePrintLinks } from '@/hooks/prints/printQueries';
import type { PrintListParams } from '@/navigation/types';
import { OUTCOME_APPEARANCES, OUTCOME_OPTIONS } from './outcomeAppearances';
import { describeDateRange } from './printListText';

type RecordFilterName = 'printerId' | 'spoolId' | 'projectId';
type MenuName = RecordFilterName | 'outcome';

interface PrintFilterBarProps {
  filter: PrintListParams;
  onChange: (filter: PrintListParams) => void;
}

export function PrintFilterBar({ filter, onChange }: PrintFilterBarProps): ReactNode {
  const todayMs = useStartOfToday();
  const [openMenu, setOpenMenu] = useState<MenuName | null>(null);
  const { printerId, projectId, todoId, spoolId } = filter;
  const links = usePrintLinks({
    printerId,
    projectId,
    todoId,
    spoolIds: spoolId ? [spoolId] : [],
  }).data;
  const changeFilter = (changes: PrintListParams): void => onChange({ ...filter, ...changes });

  // Other screens link to the list with these filters, which have no menu.
  const removableChips = [
    {
      label: describeDateRange(filter, todayMs),
      changes: { fromDate: undefined, toDate: undefined },
    },
    { label: filter.material, changes: { material: undefined } },
    { label: todoId && (links?.todo?.title ?? 'To-do'), changes: { todoId: undefined } },
  ];
  const menuChips = [
    {
      name: 'outcome',
      title: 'Outcome',
      valueText: filter.outcome && OUTCOME_APPEARANCES[filter.outcome].label,
    },
    { name: 'printerId', title: 'Printer', valueText: printerId && links?.printer?.name },
    { name: 'spoolId', title: 'Spool', valueText: spoolId && links?.spools[0]?.colorName },
    { name: 'projectId', title: 'Project', valueText: projectId && links?.project?.name },
  ] as const;

  function buildPickerProps(
    name: RecordFilterName,
    clearLabel: string,
  ): RecordPickerProps<{ id: string }> {
    return {
      isOpen: openMenu === name,
      includesArchived: true,
      selectedId: filter[name],
      clearLabel,
      onSelect: ({ id }) => changeFilter({ [name]: id }),
      onClear: () => changeFilter({ [name]: undefined }),
      onClose: () => setOpenMenu(null),
    };
  }

  return (
    <>
      <ChipBar>
        {removableChips.map(({ label, changes }, index) =>
          label ? (
            <FilterChip
              key={index}
              label={label}
              aria-label={`Remove filter: ${label}`}
              icon={X}
              isSelected
              onPress={() => changeFilter(changes)}
            />
          ) : null,
        )}
        {menuChips.map(({ name, title, valueText }) => (
          <FilterChip
            key={name}
            label={valueText ?? title}
            aria-label={valueText ? `${title}: ${valueText}` : title}
            hasMenu
            isSelected={filter[name] !== undefined}
            onPress={() => setOpenMenu(name)}
          />
        ))}
      </ChipBar>
      <PickerSheet
        isOpen={openMenu === 'outcome'}
        title="Outcome"
        options={OUTCOME_OPTIONS}
        selectedValue={filter.outcome}
        noneOption={{ label: 'All outcomes', onPress: () => changeFilter({ outcome: undefined }) }}
        onSelect={outcome => changeFilter({ outcome })}
        onClose={() => setOpenMenu(null)}
      />
      <PrinterPickerSheet {...buildPickerProps('printerId', 'All printers')} />
      <SpoolPickerSheet {...buildPickerProps('spoolId', 'All spools')} />
      <ProjectPickerSheet {...buildPickerProps('projectId', 'All projects')} />
    </>
  );
}
