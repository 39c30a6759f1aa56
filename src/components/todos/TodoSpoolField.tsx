import { useState, type ReactNode } from 'react';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import { PickerButton } from '@/components/form/PickerButton';
import { useField } from '@/components/form/useField';
import { SpoolPickerSheet } from '@/components/spools/SpoolPickerSheet';
import type { TodoFields } from '@/domain/records/todo';
import { describeSpool } from '@/domain/spoolLabel';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { joinDetails } from '@/utils/formatText';
import type { TodoFormControl, TodoFormInput } from './todoFormSchema';

const LABEL = 'Spool';

export function TodoSpoolField({ control }: { control: TodoFormControl }): ReactNode {
  const field = useField<TodoFormInput, TodoFields, string | null>({
    control,
    name: 'spoolId',
    label: LABEL,
  });
  const spool = useLiveRecord('spool', field.value);
  const { createRecord } = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={LABEL}
        valueText={spool && joinDetails([spool.colorName, describeSpool(spool)])}
        leading={spool && <SpoolGauge spool={spool} size={36} />}
        onPress={() => setIsOpen(true)}
      />
      <SpoolPickerSheet
        isOpen={isOpen}
        selectedId={spool?.id}
        onSelect={({ id }) => field.commitValue(id)}
        onAdd={() => createRecord('SpoolEditor', field.commitValue)}
        onClear={() => field.commitValue(null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
