import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { RecordField } from '@/components/form/RecordField';
import type { FieldProps } from '@/components/form/useField';
import { useLiveRecord } from '@/hooks/records/useLiveRecord';
import { ProjectPickerSheet } from './ProjectPickerSheet';

/** An optional link to a project, which the user can also create from here. */
export function ProjectField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string | null>,
): ReactNode {
  const project = useLiveRecord('project', useWatch({ control: props.control, name: props.name }));

  return (
    <RecordField
      {...props}
      picker={ProjectPickerSheet}
      valueText={project?.name}
      editorName="ProjectEditor"
      isOptional
    />
  );
}
