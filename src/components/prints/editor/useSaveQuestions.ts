import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { listStockReturns } from '@/database/printJobs/listStockReturns';
import type { SpoolWithWeighIn } from '@/database/spools/readSpools';
import { calculatePrintCost } from '@/domain/cost';
import {
  buildPrintPricing,
  describeCost,
  type PriceBasis,
  type PricingSources,
} from '@/domain/prints/printPricing';
import { findStockShortage, listSpoolsWeighedAfter } from '@/domain/prints/printStock';
import type { PrintValues } from './printForm';
import { buildPriceQuestion, buildShortageQuestion, buildWeighInQuestion } from './saveQuestions';
import type { UsageRows } from './useUsageRows';

interface SaveSources extends PricingSources {
  spools: readonly SpoolWithWeighIn[];
}

interface SaveAnswers {
  preservedSpoolIds: string[];
  priceBasis: PriceBasis;
}

/** Returns a function that asks what a save needs to know. It resolves to null to keep editing. */
export function useSaveQuestions(
  usageRows: UsageRows,
): (values: PrintValues, sources: SaveSources) => Promise<SaveAnswers | null> {
  const database = useDatabase();
  const { choose } = useDialog();

  async function askAboutWeighIns(
    values: PrintValues,
    { spools, storedPrint }: SaveSources,
  ): Promise<string[] | null> {
    const weighIns = new Map(
      spools.flatMap(({ id, weighedAt }) => (weighedAt === null ? [] : [[id, weighedAt]])),
    );
    const weighedIds = listSpoolsWeighedAfter(values, storedPrint?.usages ?? [], weighIns);
    const weighedSpools = spools.filter(spool => weighedIds.includes(spool.id));
    return weighedSpools.length === 0 ? [] : choose(buildWeighInQuestion(weighedSpools));
  }

  async function confirmStock(
    values: PrintValues,
    { spools, storedPrint }: PricingSources,
  ): Promise<boolean> {
    // `stockReturns` can only increase `availableG`, so only these spools need them.
    const shortSpools = spools.filter(spool => findStockShortage(values.usages, spool, []));
    const stockReturns =
      storedPrint && shortSpools.length > 0 ? await listStockReturns(database, storedPrint) : [];
    for (const spool of shortSpools) {
      const shortage = findStockShortage(values.usages, spool, stockReturns);
      if (shortage === null) {
        continue;
      }
      const choice = await choose(buildShortageQuestion(shortage, spool.colorName));
      if (choice === 'split') {
        usageRows.splitUsage(shortage);
        return false;
      }
      if (choice === null) {
        usageRows.focusGrams(spool.id);
        return false;
      }
    }
    return true;
  }

  async function askAboutPrices(
    values: PrintValues,
    sources: PricingSources,
  ): Promise<PriceBasis | null> {
    function describeCostAt(basis: PriceBasis): string {
      const cost = calculatePrintCost({
        ...values,
        ...buildPrintPricing(values.usages, sources, basis),
      });
      return describeCost(cost, sources.costSettings.currency);
    }

    const costTexts = { original: describeCostAt('original'), today: describeCostAt('today') };
    return costTexts.original === costTexts.today ? 'today' : choose(buildPriceQuestion(costTexts));
  }

  return async (values, sources) => {
    const preservedSpoolIds = await askAboutWeighIns(values, sources);
    if (preservedSpoolIds === null) {
      return null;
    }
    const deductedSpools = sources.spools.filter(spool => !preservedSpoolIds.includes(spool.id));
    if (!(await confirmStock(values, { ...sources, spools: deductedSpools }))) {
      return null;
    }
    const priceBasis = await askAboutPrices(values, sources);
    return priceBasis && { preservedSpoolIds, priceBasis };
  };
}
