import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { EditorScreen } from '@/components/form/EditorScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useToast } from '@/contexts/ToastContext';
import { updateCostSettings } from '@/database/costSettings';
import { CURRENCY_NAMES } from '@/domain/currencies';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatMoney } from '@/utils/formatMoney';
import { buildCostSettingsInput, costSettingsFormSchema } from './costSettingsFormSchema';
import { PriceExample } from './PriceExample';

const EXAMPLE_AMOUNT = 20;

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: name,
  detail: code,
  keywords: code,
}));

interface CostSettingsFormProps {
  settings: CostSettingsFields;
}

export function CostSettingsForm({ settings }: CostSettingsFormProps): ReactNode {
  const database = useDatabase();
  const { goBack } = useAppNavigation();
  const { showToast } = useToast();
  const form = useEditorForm(costSettingsFormSchema, buildCostSettingsInput(settings));
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' }) ?? settings.currency;

  async function saveSettings(
    _values: CostSettingsFields,
    changes: Partial<CostSettingsFields>,
  ): Promise<void> {
    if (Object.keys(changes).length > 0) {
      await updateCostSettings(database, changes);
      showToast({ message: 'Cost settings saved' });
    }
    goBack();
  }

  return (
    <EditorScreen
      title="Cost settings"
      form={form}
      onSave={saveSettings}
      footer={<PriceExample control={control} />}
    >
      <Card>
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
        />
        {currency !== settings.currency && (
          <Banner
            tone="warning"
            title="Amounts aren’t converted"
            message={`A spool that cost ${formatMoney(EXAMPLE_AMOUNT, settings.currency)} will show as ${formatMoney(EXAMPLE_AMOUNT, currency)}.`}
          />
        )}
        <MoneyField
          control={control}
          name="kwhPrice"
          label="Electricity"
          currency={currency}
          unit="per kWh"
        />
      </Card>
      <Section title="Suggested price">
        <Card>
          <MoneyField
            control={control}
            name="labourPerHour"
            label="Labour"
            currency={currency}
            unit="per hour"
            hint="Charged on hands-on time, or on print time if that is blank."
          />
          <NumberField
            control={control}
            name="failurePct"
            label="Failure allowance"
            unit="%"
            hint="Added to the cost, to pay for prints that fail."
          />
          <NumberField
            control={control}
            name="markupPct"
            label="Markup"
            unit="%"
            hint="Your profit, on top of cost and labour."
          />
        </Card>
      </Section>
      <AppText variant="caption" color="textSecondary">
        Prints you have already logged keep the prices they were saved with.
      </AppText>
    </EditorScreen>
  );
}
