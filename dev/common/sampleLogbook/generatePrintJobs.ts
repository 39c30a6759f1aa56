import { buildPrintRates, calculatePrintCost } from '@/domain/cost';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import type { Printer } from '@/domain/records/printer';
import type { Outcome, PrintJob, SpoolUsage } from '@/domain/records/printJob';
import type { Project } from '@/domain/records/project';
import type { Spool } from '@/domain/records/spool';
import type { Todo } from '@/domain/records/todo';
import { buildSpoolSnapshot } from '@/domain/spools/spoolLabel';
import { toCalendarDate } from '@/utils/formatDate';
import { roundGrams, roundHalfUp } from '@/utils/rounding';
import { FAILURE_NOTES, MODELS, PRINT_NOTES, TEMPERATURES } from './catalog';
import type { GenerationContext } from './GenerationContext';

const MAX_SPOOL_PICK_COUNT = 200;

interface PrintSources {
  costSettings: CostSettingsFields;
  printers: readonly Printer[];
  /** Their `initialWeightG` grows by the grams that the generated prints use. */
  spools: readonly Spool[];
  projects: readonly Project[];
  todos: readonly Todo[];
}

/** Returns the prints, newest first. */
export function generatePrintJobs(context: GenerationContext, sources: PrintSources): PrintJob[] {
  const { random, size } = context;
  const unlinkedTodos = sources.todos.filter(todo => todo.status !== 'planned');

  function isInTodoProject(todo: Todo, { startedAt }: PrintJob): boolean {
    const project = sources.projects.find(({ id }) => id === todo.projectId);
    return project === undefined || isWithinProject(project, startedAt);
  }

  return Array.from({ length: size.printCount }, (_, index) => {
    // The exponent makes recent weeks busier, so that this month's figures are not empty.
    const age = ((index + 0.3 + random.nextFraction() / 2) / size.printCount) ** 1.15;
    const printJob = generatePrintJob(context, sources, context.getInstant(-age * size.dayCount));
    const todoIndex = unlinkedTodos.findIndex(
      todo => todo.title === printJob.name && isInTodoProject(todo, printJob),
    );
    const [todo] = todoIndex === -1 ? [] : unlinkedTodos.splice(todoIndex, 1);
    return todo ? { ...printJob, todoId: todo.id, projectId: todo.projectId } : printJob;
  });
}

function generatePrintJob(
  context: GenerationContext,
  { costSettings, printers, spools, projects }: PrintSources,
  startedAt: string,
): PrintJob {
  const { random } = context;
  const model = random.pickItem(MODELS);
  const printer = random.pickItem(printers);
  const outcome = pickOutcome(random.nextFraction());
  const completedShare = { success: 1, partial: 0.8, failed: 0.4 }[outcome];
  const grams = model.grams * completedShare;
  const gramShares = random.nextFraction() < 0.18 ? [0.8, 0.2] : [1];

  const usages: SpoolUsage[] = [];
  for (const share of gramShares) {
    usages.push(takeFilament(context, spools, usages, roundHalfUp(grams * share, 1), startedAt));
  }
  const costInput = {
    durationMin: Math.round(model.durationMin * completedShare),
    labourDurationMin: random.pickItem([10, 15, 20]),
    usages,
    rates: buildPrintRates(printer, costSettings),
  };
  const ratings = { success: [4, 5, 5, null], partial: [2, 3], failed: [null] }[outcome];

  return {
    ...context.createMetadata(startedAt),
    ...costInput,
    ...calculatePrintCost(costInput),
    ...TEMPERATURES[usages[0]?.spool.material ?? 'PLA'],
    name: model.name,
    startedAt,
    printerId: printer.id,
    printerName: printer.name,
    projectId: pickProjectId(context, projects, startedAt),
    todoId: null,
    outcome,
    failureNote: outcome === 'success' ? null : random.pickItem(FAILURE_NOTES),
    rating: random.pickItem(ratings),
    notes: random.nextFraction() < 0.3 ? random.pickItem(PRINT_NOTES) : null,
    layerMm: random.pickItem([0.12, 0.16, 0.2, 0.2]),
    speedMms: random.pickItem([120, 170, 200]),
    infillPct: random.pickItem([10, 15, 15, 25]),
  };
}

/** Links some prints to a project, and only within that project's dates. */
function pickProjectId(
  { random }: GenerationContext,
  projects: readonly Project[],
  startedAt: string,
): string | null {
  const project = random.nextFraction() < 0.25 ? random.pickItem(projects) : null;
  return project && isWithinProject(project, startedAt) ? project.id : null;
}

function isWithinProject({ startDate, endDate }: Project, startedAt: string): boolean {
  const date = toCalendarDate(Date.parse(startedAt));
  return date >= (startDate ?? date) && date <= (endDate ?? date);
}

function pickOutcome(fraction: number): Outcome {
  if (fraction < 0.87) {
    return 'success';
  }
  return fraction < 0.92 ? 'partial' : 'failed';
}

/** Picks a spool that could have held `grams` more, and adds them to its initial weight. */
function takeFilament(
  { random }: GenerationContext,
  spools: readonly Spool[],
  otherUsages: readonly SpoolUsage[],
  grams: number,
  recordedAt: string,
): SpoolUsage {
  for (let pickCount = 0; pickCount < MAX_SPOOL_PICK_COUNT; pickCount++) {
    const spool = random.pickItem(spools);
    const isUnused = otherUsages.every(usage => usage.spoolId !== spool.id);
    if (isUnused && spool.initialWeightG + grams <= spool.netWeightG) {
      spool.initialWeightG = roundGrams(spool.initialWeightG + grams);
      return { ...buildSpoolSnapshot(spool), id: random.createId(), grams, recordedAt };
    }
  }
  throw new Error(`No spool has room for ${grams} g: raise spoolCount or lower printCount.`);
}
