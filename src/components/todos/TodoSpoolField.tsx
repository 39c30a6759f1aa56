import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { RecordField } from '@/components/form/RecordField';
import { SpoolPickerSheet } from '@/components/spools/SpoolPickerSheet';
import { describeSpool } from '@/domain/spoolLabel';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import { joinDetails } from '@/utils/formatText';
import type { TodoFormControl } from './todoFormSchema';

export function TodoSpoolField({ control }: { control: TodoFormControl }): ReactNode {
  const spool = useLiveRecord('spool', useWatch({ control, name: 'spoolId' }));
  return (
    <RecordField
      control={control}
      name="spoolId"
      label="Spool"
      picker={SpoolPickerSheet}
      valueText={spool ? joinDetails([spool.colorName, describeSpool(spool)]) : undefined}
      editorName="SpoolEditor"
      isOptional
    />
  );
}
