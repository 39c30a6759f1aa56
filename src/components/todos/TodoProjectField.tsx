import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { RecordField } from '@/components/form/RecordField';
import { ProjectPickerSheet } from '@/components/projects/ProjectPickerSheet';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import type { TodoFormControl } from './todoFormSchema';

export function TodoProjectField({ control }: { control: TodoFormControl }): ReactNode {
  const project = useLiveRecord('project', useWatch({ control, name: 'projectId' }));
  return (
    <RecordField
      control={control}
      name="projectId"
      label="Project"
      picker={ProjectPickerSheet}
      valueText={project?.name}
      editorName="ProjectEditor"
      isOptional
    />
  );
}
