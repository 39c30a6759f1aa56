import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormRow } from '@/components/form/FormRow';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { createRecord, updateRecord } from '@/database/records/writeRecords';
import { roundPrinterHours } from '@/domain/maintenanceSchedule';
import { MAINTENANCE_TYPES } from '@/domain/records/maintenance';
import type { MaintenanceEditorData } from '@/hooks/printers/printerEditorQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toCalendarDate } from '@/utils/formatDate';
import { formatNumberInput } from '@/utils/formatNumber';
import { MAINTENANCE_APPEARANCES } from './maintenanceAppearances';
import { maintenanceFormSchema, type MaintenanceFormValues } from './maintenanceFormSchema';
import { useDeleteMaintenance } from './useDeleteMaintenance';
import { usePrinterHoursAutofill } from './usePrinterHoursAutofill';

const TYPE_OPTIONS = MAINTENANCE_TYPES.map(type => ({
  value: type,
  ...MAINTENANCE_APPEARANCES[type],
}));

interface MaintenanceFormProps extends MaintenanceEditorData {
  title: string;
}

export function MaintenanceForm(props: MaintenanceFormProps): ReactNode {
  const { title, printer, maintenance, currency } = props;
  const database = useDatabase();
  const { clock } = useServices();
  const { goBack } = useAppNavigation();
  const deleteMaintenance = useDeleteMaintenance();
  const form = useEditorForm(maintenanceFormSchema, {
    type: maintenance?.type ?? 'cleaning',
    date: maintenance?.date ?? toCalendarDate(clock.getTime()),
    atPrinterHours: formatNumberInput(
      maintenance?.atPrinterHours ?? roundPrinterHours(printer.totalHours),
    ),
    cost: formatNumberInput(maintenance?.cost),
    note: maintenance?.note ?? '',
  });
  usePrinterHoursAutofill(form, printer, { isEnabled: maintenance === null });
  const { control } = form;

  async function saveMaintenance(
    values: MaintenanceFormValues,
    changes: Partial<MaintenanceFormValues>,
  ): Promise<void> {
    if (maintenance) {
      await updateRecord(database, 'maintenance', maintenance.id, changes);
    } else {
      await createRecord(database, 'maintenance', { ...values, printerId: printer.id });
    }
    goBack();
  }

  return (
    <EditorScreen title={title} form={form} onSave={saveMaintenance}>
      <Section title={printer.name}>
        <Card>
          <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
          <FormRow>
            <DateField control={control} name="date" label="Date" />
            <NumberField control={control} name="atPrinterHours" label="Printer hours" unit="h" />
          </FormRow>
          <MoneyField
            control={control}
            name="cost"
            label="Cost"
            currency={currency}
            placeholder="Optional"
          />
          <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
        </Card>
      </Section>
      {maintenance && (
        <Button
          label="Delete entry"
          icon={Trash}
          variant="destructive"
          onPress={() => deleteMaintenance(maintenance, goBack)}
        />
      )}
    </EditorScreen>
  );
}
