import { buildPrintRates } from '@/domain/cost';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import type { Printer } from '@/domain/records/printer';
import type { PrintCost, PrintJob, PrintRates } from '@/domain/records/printJob';
import type { SpoolWithStock } from '@/domain/records/spool';
import { buildSpoolSnapshot, type SpoolSnapshot } from '@/domain/spools/spoolLabel';
import { formatMoney } from '@/utils/formatMoney';
import type { UsageAmount } from './printStock';

/** `original` keeps a stored print's prices for whatever it already used. */
export type PriceBasis = 'today' | 'original';

export interface PricingSources {
  /** Null if none is chosen or it is deleted. */
  printer: Printer | null;
  spools: readonly SpoolWithStock[];
  costSettings: CostSettingsFields;
  /** The print being edited. Its snapshots stand in for a deleted printer or spool. */
  storedPrint: PrintJob | null;
}

export interface PrintPricing {
  rates: PrintRates;
  usages: (SpoolSnapshot & UsageAmount)[];
}

function selectRates(
  { printer, costSettings, storedPrint }: PricingSources,
  basis: PriceBasis,
): PrintRates {
  const keepsPrices = basis === 'original' && storedPrint !== null;
  const rates = buildPrintRates(printer, keepsPrices ? storedPrint.rates : costSettings);
  if (storedPrint && (printer === null || (keepsPrices && printer.id === storedPrint.printerId))) {
    return {
      ...rates,
      powerW: storedPrint.rates.powerW,
      wearPerHour: storedPrint.rates.wearPerHour,
    };
  }
  return rates;
}

function selectSnapshot(
  spoolId: string,
  { spools, storedPrint }: PricingSources,
  basis: PriceBasis,
): SpoolSnapshot | undefined {
  const storedUsage = storedPrint?.usages.find(usage => usage.spoolId === spoolId);
  const spool = spools.find(({ id }) => id === spoolId);
  if (spool === undefined) {
    return storedUsage;
  }
  const snapshot = buildSpoolSnapshot(spool);
  return basis === 'original' && storedUsage
    ? { ...snapshot, pricePerGram: storedUsage.pricePerGram }
    : snapshot;
}

/** Returns the rates and spool prices for `usages`. A spool absent from `sources` is left out. */
export function buildPrintPricing(
  usages: readonly UsageAmount[],
  sources: PricingSources,
  basis: PriceBasis,
): PrintPricing {
  return {
    rates: selectRates(sources, basis),
    usages: usages.flatMap(({ spoolId, grams }) => {
      const snapshot = selectSnapshot(spoolId, sources, basis);
      return snapshot ? [{ ...snapshot, grams }] : [];
    }),
  };
}

/** `€1.00, sell for €1.43`. Two costs with the same description look the same to the user. */
export function describeCost({ costTotal, suggestedPrice }: PrintCost, currency: string): string {
  return `${formatMoney(costTotal, currency)}, sell for ${formatMoney(suggestedPrice, currency)}`;
}
