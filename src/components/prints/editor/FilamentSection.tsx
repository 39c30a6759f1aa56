import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { Section } from '@/components/common/Section';
import type { PrintEditorData } from '@/database/printJobs/getPrintEditorData';
import { MAX_USAGE_COUNT } from '@/domain/records/printJob';
import type { SpoolWithStock } from '@/domain/records/spool';
import type { PrintForm } from './printForm';
import { UsageRow } from './UsageRow';
import { UsageSpoolPicker } from './UsageSpoolPicker';
import type { UsageRows } from './useUsageRows';

interface FilamentSectionProps {
  form: PrintForm;
  data: PrintEditorData;
  spools: readonly SpoolWithStock[];
  usageRows: UsageRows;
}

export function FilamentSection({ usageRows, ...rowProps }: FilamentSectionProps): ReactNode {
  const { rows, pickerRef, addSpool, changeSpool } = usageRows;

  return (
    <Section
      title="Filament"
      action={rows.length < MAX_USAGE_COUNT ? { label: 'Add spool', onPress: addSpool } : undefined}
    >
      <ListCard>
        {rows.map((row, index) => (
          <UsageRow
            key={row.id}
            index={index}
            unavailableSpoolName={row.unavailableSpool?.colorName}
            onPressSpool={() => changeSpool(index)}
            {...rowProps}
          />
        ))}
      </ListCard>
      <UsageSpoolPicker ref={pickerRef} />
    </Section>
  );
}
