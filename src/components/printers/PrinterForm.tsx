import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldMessage } from '@/components/form/FieldMessage';
import { FormRow } from '@/components/form/FormRow';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import type { PrinterEditorData } from '@/hooks/printers/printerEditorQueries';
import { useSaveRecord } from '@/hooks/records/useSaveRecord';
import { buildPrinterInput, printerFormSchema } from './printerFormSchema';

interface PrinterFormProps extends PrinterEditorData {
  title: string;
}

export function PrinterForm({ title, printer, currency }: PrinterFormProps): ReactNode {
  const savePrinter = useSaveRecord('printer', printer?.id);
  const form = useEditorForm(printerFormSchema, buildPrinterInput(printer));
  const { control } = form;

  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={(values, changes) => savePrinter({ ...values, archived: false }, changes)}
    >
      <Card>
        <TextField control={control} name="name" label="Name" autoFocus={printer === null} />
        <FormRow>
          <TextField control={control} name="model" label="Model" placeholder="Optional" />
          <NumberField control={control} name="nozzleMm" label="Nozzle" unit="mm" />
        </FormRow>
      </Card>
      <Section title="Running costs">
        <Card>
          <NumberField
            control={control}
            name="powerW"
            label="Average power while printing"
            unit="W"
            hint="Usually 80 to 150 W, far less than the label on the printer says."
          />
          <FormRow minFieldWidth={120}>
            <MoneyField
              control={control}
              name="purchasePrice"
              label="Purchase price"
              currency={currency}
              placeholder="Optional"
            />
            <NumberField
              control={control}
              name="lifeHours"
              label="Expected life"
              unit="h"
              placeholder="Optional"
            />
          </FormRow>
          <FieldMessage hint="With both filled in, each print pays its share of wear." />
        </Card>
      </Section>
      <Section title="Maintenance">
        <Card>
          <NumberField
            control={control}
            name="maintIntervalH"
            label="Maintenance interval"
            unit="h"
            placeholder="Optional"
            hint="Home reminds you after this many hours of printing."
          />
          <NumberField
            control={control}
            name="initialHours"
            label="Hours already printed"
            unit="h"
            placeholder="Optional"
          />
        </Card>
      </Section>
    </EditorScreen>
  );
}
