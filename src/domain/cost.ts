import { sumBy } from '@/utils/collections';
import { roundHalfUp } from '@/utils/rounding';
import { MINUTES_PER_HOUR, WATTS_PER_KILOWATT } from '@/utils/units';
import type { CostSettingsFields } from './records/costSettings';
import type { PrinterFields } from './records/printer';
import type { PrintCost, PrintRates } from './records/printJob';
import type { SpoolFields } from './records/spool';

/** Costs keep fractions of a cent, so that totals over many small prints stay exact. */
const COST_FRACTION_DIGITS = 6;
const PRICE_FRACTION_DIGITS = 2;

export interface PrintCostInput {
  durationMin: number;
  labourDurationMin: number | null;
  usages: readonly { grams: number; pricePerGram: number }[];
  rates: PrintRates;
}

/** The steps from a print's cost to its suggested price. */
export interface PriceBreakdown {
  failureAllowance: number;
  labourDurationMin: number;
  labour: number;
  markup: number;
}

export function calculatePricePerGram(spool: Pick<SpoolFields, 'price' | 'netWeightG'>): number {
  return spool.price / spool.netWeightG;
}

/** Without a `printer`, power and wear cost nothing. */
export function buildPrintRates(
  printer: Pick<PrinterFields, 'powerW' | 'purchasePrice' | 'lifeHours'> | null,
  { kwhPrice, labourPerHour, markupPct, failurePct }: Omit<CostSettingsFields, 'currency'>,
): PrintRates {
  const { powerW = 0, purchasePrice = null, lifeHours = null } = printer ?? {};
  const wearPerHour = purchasePrice === null || lifeHours === null ? 0 : purchasePrice / lifeHours;
  return { powerW, wearPerHour, kwhPrice, labourPerHour, markupPct, failurePct };
}

export function calculatePriceBreakdown(
  costTotal: number,
  { durationMin, labourDurationMin, rates }: Omit<PrintCostInput, 'usages'>,
): PriceBreakdown {
  const billedDurationMin = labourDurationMin ?? durationMin;
  const failureAllowance = (costTotal * rates.failurePct) / 100;
  const labour = (rates.labourPerHour * billedDurationMin) / MINUTES_PER_HOUR;
  const markup = ((costTotal + failureAllowance + labour) * rates.markupPct) / 100;
  return { failureAllowance, labourDurationMin: billedDurationMin, labour, markup };
}

export function calculatePrintCost(input: PrintCostInput): PrintCost {
  const { powerW, kwhPrice, wearPerHour } = input.rates;
  const durationHours = input.durationMin / MINUTES_PER_HOUR;

  const costFilament = sumBy(input.usages, usage => usage.grams * usage.pricePerGram);
  const costPower = durationHours * (powerW / WATTS_PER_KILOWATT) * kwhPrice;
  const costWear = durationHours * wearPerHour;
  const costTotal = costFilament + costPower + costWear;
  const { failureAllowance, labour, markup } = calculatePriceBreakdown(costTotal, input);
  const price = costTotal + failureAllowance + labour + markup;

  return {
    costFilament: roundHalfUp(costFilament, COST_FRACTION_DIGITS),
    costPower: roundHalfUp(costPower, COST_FRACTION_DIGITS),
    costWear: roundHalfUp(costWear, COST_FRACTION_DIGITS),
    costTotal: roundHalfUp(costTotal, COST_FRACTION_DIGITS),
    suggestedPrice: roundHalfUp(price, PRICE_FRACTION_DIGITS),
  };
}
