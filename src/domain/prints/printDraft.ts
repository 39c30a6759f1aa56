import type { PrintCost, PrintJob, PrintJobFields } from '@/domain/records/printJob';
import type { Todo } from '@/domain/records/todo';
import { roundGrams } from '@/utils/rounding';

export interface DraftUsage {
  spoolId: string | null;
  grams: number | null;
  /** A copied spool that is archived or deleted, and needs a replacement. */
  unavailableSpool?: { id: string; colorName: string };
}

type DerivedField = keyof PrintCost | 'printerName' | 'rates';

/** What the print editor starts from. A required value is null until the user enters it. */
export interface PrintDraft extends Omit<
  PrintJobFields,
  DerivedField | 'printerId' | 'durationMin' | 'usages'
> {
  printerId: string | null;
  durationMin: number | null;
  usages: DraftUsage[];
  /** True if the spools are the printer's last ones, and not the user's choice. */
  hasDefaultSpools?: boolean;
  /** True if the amounts come from a failed or partial print, which may have stopped early. */
  isCopyOfUnsuccessfulPrint?: boolean;
}

export const BLANK_USAGE: DraftUsage = { spoolId: null, grams: null };

export function listSpoolIds(usages: readonly { spoolId: string | null }[]): string[] {
  return usages.flatMap(({ spoolId }) => spoolId ?? []);
}

export function buildBlankDraft(now: string): PrintDraft {
  return {
    name: '',
    startedAt: now,
    durationMin: null,
    labourDurationMin: null,
    printerId: null,
    projectId: null,
    todoId: null,
    outcome: 'success',
    failureNote: null,
    rating: null,
    notes: null,
    layerMm: null,
    nozzleC: null,
    bedC: null,
    speedMms: null,
    infillPct: null,
    usages: [BLANK_USAGE],
  };
}

/** Copies what repeats in a second run, but not the date, the result or the to-do. */
export function buildDuplicateDraft(
  source: PrintJob,
  usableSpoolIds: readonly string[],
  now: string,
): PrintDraft {
  return {
    ...source,
    startedAt: now,
    todoId: null,
    outcome: 'success',
    failureNote: null,
    rating: null,
    isCopyOfUnsuccessfulPrint: source.outcome !== 'success',
    usages: source.usages.map(({ spoolId, grams, spool }) =>
      usableSpoolIds.includes(spoolId)
        ? { spoolId, grams }
        : { spoolId: null, grams, unavailableSpool: { id: spoolId, colorName: spool.colorName } },
    ),
  };
}

/** Fills `draft` from `todo`, whose estimates are for one piece. It keeps the first spool only. */
export function applyTodoToDraft(draft: PrintDraft, todo: Todo): PrintDraft {
  const { quantity, estimatedWeightG, estimatedDurationMin, estimatedLabourDurationMin } = todo;
  const grams = estimatedWeightG === null ? null : roundGrams(estimatedWeightG * quantity);
  return {
    ...draft,
    name: todo.title,
    todoId: todo.id,
    durationMin: estimatedDurationMin === null ? null : estimatedDurationMin * quantity,
    labourDurationMin:
      estimatedLabourDurationMin === null ? null : estimatedLabourDurationMin * quantity,
    usages: [{ spoolId: draft.usages[0]?.spoolId ?? null, grams }],
  };
}
