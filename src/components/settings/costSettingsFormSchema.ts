import { z } from 'zod';
import { acceptChoice, acceptNumber } from '@/components/form/inputSchemas';
import { costSettingsFieldsSchema, type CostSettingsFields } from '@/domain/records/costSettings';
import { formatNumberInput } from '@/utils/formatNumber';

const { shape } = costSettingsFieldsSchema;

export const costSettingsFormSchema = z.object({
  currency: acceptChoice(shape.currency),
  kwhPrice: acceptNumber(shape.kwhPrice),
  labourPerHour: acceptNumber(shape.labourPerHour),
  failurePct: acceptNumber(shape.failurePct),
  markupPct: acceptNumber(shape.markupPct),
});

export type CostSettingsInput = z.input<typeof costSettingsFormSchema>;

export function buildCostSettingsInput(settings: CostSettingsFields): CostSettingsInput {
  return {
    currency: settings.currency,
    kwhPrice: formatNumberInput(settings.kwhPrice),
    labourPerHour: formatNumberInput(settings.labourPerHour),
    failurePct: formatNumberInput(settings.failurePct),
    markupPct: formatNumberInput(settings.markupPct),
  };
}
