import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { RecordField } from '@/components/form/RecordField';
import type { FieldProps } from '@/components/form/useField';
import { describeSpool } from '@/domain/spools/spoolLabel';
import { useLiveRecord } from '@/hooks/records/useLiveRecord';
import { joinDetails } from '@/utils/formatText';
import { SpoolPickerSheet } from './SpoolPickerSheet';

/** An optional link to a spool, which the user can also create from here. */
export function SpoolField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string | null>,
): ReactNode {
  const spool = useLiveRecord('spool', useWatch({ control: props.control, name: props.name }));

  return (
    <RecordField
      {...props}
      picker={SpoolPickerSheet}
      valueText={spool ? joinDetails([spool.colorName, describeSpool(spool)]) : undefined}
      editorName="SpoolEditor"
      isOptional
    />
  );
}
