import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { FormRow } from '@/components/form/FormRow';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { SETTING_FIELDS } from '@/components/prints/printSettings';
import { useIsWideLayout } from '@/theme';
import { BestSettingsOffer } from './BestSettingsOffer';
import type { PrintForm } from './printForm';

interface SettingsSectionProps {
  form: PrintForm;
  printerId: string | undefined;
  /** The first spool, whose filament decides which earlier settings are offered. */
  spoolId: string | undefined;
}

export function SettingsSection({ form, printerId, spoolId }: SettingsSectionProps): ReactNode {
  const isWide = useIsWideLayout();

  return (
    <Section title="Settings">
      {printerId && spoolId && (
        <BestSettingsOffer form={form} printerId={printerId} spoolId={spoolId} />
      )}
      <Card>
        <FormRow minFieldWidth={isWide ? 140 : 100}>
          {SETTING_FIELDS.map(field => (
            <NumberField key={field.name} control={form.control} {...field} />
          ))}
        </FormRow>
        <TextField control={form.control} name="notes" label="Notes" multiline />
      </Card>
    </Section>
  );
}
