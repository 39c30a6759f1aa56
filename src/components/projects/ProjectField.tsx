import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PickerButton } from '@/components/form/PickerButton';
import { useField, type FieldProps } from '@/components/form/useField';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ProjectPickerSheet } from './ProjectPickerSheet';

/** Holds a project's id, or null. */
export function ProjectField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string | null>,
): ReactNode {
  const field = useField<Input, Output, string | null>(props);
  const project = useLiveRecord('project', field.value);
  const { createRecord } = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={props.label}
        valueText={project?.name ?? null}
        onPress={() => setIsOpen(true)}
      />
      <ProjectPickerSheet
        isOpen={isOpen}
        selectedId={project?.id}
        onSelect={({ id }) => field.commitValue(id)}
        onAdd={() => createRecord('ProjectEditor', field.commitValue)}
        onClear={() => field.commitValue(null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
