import { z } from 'zod';
import { acceptChoice, acceptNumber, acceptText } from '@/components/form/inputSchemas';
import { colorHexSchema, createRangeSchema, spoolWeightSchema } from '@/domain/records/fields';
import {
  DEFAULT_LOW_THRESHOLD_G,
  spoolFieldsSchema,
  type SpoolFields,
  type SpoolWithStock,
} from '@/domain/records/spool';
import { getColorHexes } from '@/domain/spools/spoolLabel';
import { formatNumberInput } from '@/utils/formatNumber';

const MAX_QUANTITY = 100;
const DEFAULT_NET_WEIGHT_G = 1000;

const { shape } = spoolFieldsSchema;

/** Accepts `ff8800` as well as `#FF8800`, since colour pickers copy both. */
export const colorHexInputSchema = z
  .string()
  .trim()
  .min(1, 'Pick a colour or enter its hex')
  .transform(text => `#${text.replace(/^#/, '').toUpperCase()}`)
  .pipe(colorHexSchema);

export const newSpoolFormSchema = z.object({
  brand: acceptText(shape.brand),
  material: shape.material,
  materialVariant: acceptText(shape.materialVariant),
  colorName: acceptText(shape.colorName),
  colors: z.array(z.object({ hex: colorHexInputSchema })),
  netWeightG: acceptNumber(shape.netWeightG),
  /** Null means a full spool. */
  remainingG: acceptNumber(spoolWeightSchema.nullable()),
  price: acceptNumber(shape.price),
  quantity: acceptNumber(createRangeSchema(1, MAX_QUANTITY).int('Use a whole number')),
  tareWeightG: acceptNumber(shape.tareWeightG),
  lowThresholdG: acceptNumber(shape.lowThresholdG),
  spoolNumber: acceptNumber(shape.spoolNumber),
  purchasedOn: acceptChoice(shape.purchasedOn),
  location: acceptText(shape.location),
  notes: acceptText(shape.notes),
});

/** A cleared field must not refill an existing spool, so its remaining weight is required. */
export const existingSpoolFormSchema = newSpoolFormSchema.extend({
  remainingG: acceptNumber<number | null>(spoolWeightSchema),
});

export type SpoolFormInput = z.input<typeof newSpoolFormSchema>;
export type SpoolFormValues = z.output<typeof newSpoolFormSchema>;

export function buildSpoolInput(spool: SpoolWithStock | null): SpoolFormInput {
  return {
    brand: spool?.brand ?? '',
    material: spool?.material ?? 'PLA',
    materialVariant: spool?.materialVariant ?? '',
    colorName: spool?.colorName ?? '',
    colors: (spool ? getColorHexes(spool) : ['']).map(hex => ({ hex })),
    netWeightG: formatNumberInput(spool?.netWeightG ?? DEFAULT_NET_WEIGHT_G),
    remainingG: formatNumberInput(spool?.remainingG),
    price: formatNumberInput(spool?.price),
    quantity: '1',
    tareWeightG: formatNumberInput(spool?.tareWeightG),
    lowThresholdG: formatNumberInput(spool?.lowThresholdG ?? DEFAULT_LOW_THRESHOLD_G),
    spoolNumber: formatNumberInput(spool?.spoolNumber),
    purchasedOn: spool?.purchasedOn ?? null,
    location: spool?.location ?? '',
    notes: spool?.notes ?? '',
  };
}

/** Returns the input for a full, new spool, of the same filament as `template` if there is one. */
export function buildNewSpoolInput(
  template: SpoolWithStock | null,
  spoolNumber: number,
): SpoolFormInput {
  return {
    ...buildSpoolInput(template),
    spoolNumber: formatNumberInput(spoolNumber),
    remainingG: '',
    purchasedOn: null,
  };
}

export function convertColorsToFields(
  colors: SpoolFormValues['colors'],
): Pick<SpoolFields, 'colorHex' | 'extraColorHexes'> {
  const [colorHex = '', ...extraColorHexes] = colors.map(({ hex }) => hex);
  return { colorHex, extraColorHexes };
}
