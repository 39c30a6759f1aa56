import { COST_SETTINGS_ID, type CostSettingsFields } from '@/domain/records/costSettings';
import type { PrintJob } from '@/domain/records/printJob';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import type { Spool } from '@/domain/records/spool';
import type { SpoolAdjustment } from '@/domain/records/spoolAdjustment';
import { buildAdjustment, calculateRemainingWeight } from '@/domain/spools/stock';
import { groupBy } from '@/utils/collections';
import { generateMaintenances, generatePrinters, generateSpools } from './generateEquipment';
import { generateProjects, generateTodos } from './generatePlans';
import { generatePrintJobs } from './generatePrintJobs';
import { GenerationContext, type LogbookSize } from './GenerationContext';

export type GeneratedLogbook = { [Type in RecordType]: RecordOf<Type>[] };

const COST_SETTINGS: CostSettingsFields = {
  currency: 'EUR',
  kwhPrice: 0.32,
  labourPerHour: 18,
  markupPct: 30,
  failurePct: 10,
};

const SPOOLS_PER_WEIGH_IN = 4;
const WEIGH_IN_LOSS_G = 16;

export function generateLogbook(size: LogbookSize, nowMs: number, seed = 7): GeneratedLogbook {
  const context = new GenerationContext(size, nowMs, seed);
  const printers = generatePrinters(context);
  const spools = generateSpools(context);
  const projects = generateProjects(context);
  const todos = generateTodos(context, spools, projects);
  const sources = { costSettings: COST_SETTINGS, printers, spools, projects, todos };
  const printJobs = generatePrintJobs(context, sources);

  return {
    costSettings: [{ ...context.createMetadata(), ...COST_SETTINGS, id: COST_SETTINGS_ID }],
    printer: printers,
    spool: spools,
    project: projects,
    todo: todos,
    printJob: printJobs,
    spoolAdjustment: generateWeighIns(context, spools, printJobs),
    maintenance: generateMaintenances(context, printers, printJobs),
    photo: [],
  };
}

function generateWeighIns(
  context: GenerationContext,
  spools: readonly Spool[],
  printJobs: readonly PrintJob[],
): SpoolAdjustment[] {
  const at = context.getInstant(-context.size.dayCount / 3);
  const earlierUsages = printJobs
    .filter(printJob => printJob.startedAt < at)
    .flatMap(printJob => printJob.usages.map(usage => ({ ...usage, printJobId: printJob.id })));
  const usagesBySpoolId = groupBy(earlierUsages, usage => usage.spoolId);

  return spools
    .filter((spool, index) => index % SPOOLS_PER_WEIGH_IN === 0 && usagesBySpoolId.has(spool.id))
    .map(({ id, initialWeightG }) => {
      const usages = usagesBySpoolId.get(id) ?? [];
      const ledger = { initialWeightG, usages, latestAdjustment: null };
      const weightG = Math.max(0, calculateRemainingWeight(ledger) - WEIGH_IN_LOSS_G);
      const stock = buildAdjustment(ledger, weightG, at);
      return { ...context.createMetadata(at), ...stock, spoolId: id, reason: 'weighed' };
    });
}
