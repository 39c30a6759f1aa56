import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Section } from '@/components/common/Section';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormRow } from '@/components/form/FormRow';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { MATERIALS } from '@/domain/records/spool';
import type { SpoolEditorData } from '@/hooks/spools/spoolEditorQuery';
import { SpoolColorFields } from './SpoolColorFields';
import {
  buildNewSpoolInput,
  buildSpoolInput,
  existingSpoolFormSchema,
  newSpoolFormSchema,
} from './spoolFormSchema';
import { useSaveSpool } from './useSaveSpool';
import { VariantField } from './VariantField';

const MATERIAL_OPTIONS = MATERIALS.map(material => ({ value: material, label: material }));

interface SpoolFormProps extends SpoolEditorData {
  title: string;
  /** The spool to edit. Without it, the form creates spools. */
  spoolId?: string;
}

export function SpoolForm(props: SpoolFormProps): ReactNode {
  const { title, spoolId, sourceSpool, nextSpoolNumber, currency, suggestions } = props;
  const isNew = spoolId === undefined;
  const form = useEditorForm(
    isNew ? newSpoolFormSchema : existingSpoolFormSchema,
    isNew ? buildNewSpoolInput(sourceSpool, nextSpoolNumber) : buildSpoolInput(sourceSpool),
  );
  const saveSpool = useSaveSpool(spoolId);
  const { control } = form;

  return (
    <EditorScreen title={title} form={form} onSave={saveSpool}>
      <Card>
        <TextField
          control={control}
          name="brand"
          label="Brand"
          autoCapitalize="words"
          suggestions={suggestions.brand}
        />
        <ChoiceField
          control={control}
          name="material"
          label="Material"
          options={MATERIAL_OPTIONS}
        />
        <VariantField form={form} suggestions={suggestions.materialVariant} />
      </Card>
      <SpoolColorFields form={form} />
      <DeferredContent>
        <Section title="Weight and price">
          <Card>
            <FormRow minFieldWidth={120}>
              <NumberField control={control} name="netWeightG" label="Net weight" unit="g" />
              <NumberField
                control={control}
                name="remainingG"
                label="Remaining"
                unit="g"
                placeholder={isNew ? 'Full' : undefined}
              />
            </FormRow>
            <FormRow minFieldWidth={120}>
              <MoneyField control={control} name="price" label="Spool price" currency={currency} />
              {isNew && (
                <NumberField control={control} name="quantity" label="Quantity" isInteger />
              )}
            </FormRow>
            <FormRow minFieldWidth={120}>
              <NumberField control={control} name="lowThresholdG" label="Low at" unit="g" />
              <NumberField
                control={control}
                name="tareWeightG"
                label="Empty spool"
                unit="g"
                placeholder="Optional"
              />
            </FormRow>
          </Card>
        </Section>
        <Section title="Details">
          <Card>
            <FormRow>
              <NumberField
                control={control}
                name="spoolNumber"
                label="Spool number"
                prefix="#"
                isInteger
              />
              <DateField control={control} name="purchasedOn" label="Bought on" isClearable />
            </FormRow>
            <TextField
              control={control}
              name="location"
              label="Location"
              placeholder="Optional"
              suggestions={suggestions.location}
            />
            <TextField
              control={control}
              name="notes"
              label="Notes"
              placeholder="Optional"
              multiline
            />
          </Card>
        </Section>
      </DeferredContent>
    </EditorScreen>
  );
}
