import type { ChoiceOptions } from '@/components/common/ChoiceDialog';
import type { PriceBasis } from '@/domain/prints/printPricing';
import type { StockShortage } from '@/domain/prints/printStock';
import type { SpoolWithStock } from '@/domain/records/spool';
import { formatGrams } from '@/utils/formatNumber';

/** Its value is the ids of the spools whose stock stays as it is. */
export function buildWeighInQuestion(spools: readonly SpoolWithStock[]): ChoiceOptions<string[]> {
  const weights = spools.map(spool => `${spool.colorName} (${formatGrams(spool.remainingG)})`);
  return {
    title: 'Weighed since this print',
    message: `You weighed ${weights.join(', ')} after this print ended, so the weight may already allow for it.`,
    choices: [
      { value: spools.map(spool => spool.id), label: 'Keep the weight' },
      { value: [], label: 'Apply the grams anyway' },
    ],
  };
}

export function buildShortageQuestion(
  { grams, availableG }: StockShortage,
  spoolName: string,
): ChoiceOptions<'split' | 'empty'> {
  return {
    title: `Not enough ${spoolName}`,
    message: `This print uses ${formatGrams(grams)}, but the spool has ${formatGrams(availableG)} left.`,
    choices: [
      { value: 'split', label: 'Take the rest from another spool' },
      { value: 'empty', label: 'Save and set the spool to 0 g' },
    ],
    cancelLabel: 'Fix the grams',
  };
}

export function buildPriceQuestion(
  costTexts: Record<PriceBasis, string>,
): ChoiceOptions<PriceBasis> {
  return {
    title: 'Prices have changed',
    message: `Original prices: ${costTexts.original}\nToday’s prices: ${costTexts.today}`,
    choices: [
      { value: 'original', label: 'Keep original prices' },
      { value: 'today', label: 'Use today’s prices' },
    ],
  };
}
