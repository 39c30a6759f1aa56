import { z } from 'zod';
import {
  acceptChoice,
  acceptDuration,
  acceptNumber,
  acceptText,
  formatDurationInput,
} from '@/components/form/inputSchemas';
import { AS_USER_EDIT, type EditorForm } from '@/components/form/useEditorForm';
import { SETTING_FIELDS } from '@/components/prints/printSettings';
import type { PrintEditorData } from '@/database/printJobs/getPrintEditorData';
import type { DraftPhoto } from '@/database/printJobs/writePrintPhotos';
import type { DraftUsage } from '@/domain/prints/printDraft';
import {
  MAX_USAGE_COUNT,
  printJobFieldsSchema,
  spoolUsageSchema,
  type PrintSettings,
} from '@/domain/records/printJob';
import { formatNumberInput } from '@/utils/formatNumber';

const { shape } = printJobFieldsSchema;

const usageSchema = z.object({
  spoolId: acceptChoice(spoolUsageSchema.shape.spoolId),
  grams: acceptNumber(spoolUsageSchema.shape.grams),
  unavailableSpool: z.custom<DraftUsage['unavailableSpool']>().optional(),
});

type UsageInput = z.input<typeof usageSchema>;

/**
 * Returns whether `usage` is left out of the print: its grams are blank and another row's are not.
 * A new print starts with every spool of the previous one, and often needs only some of them.
 */
export function isUsageSkipped(usage: UsageInput, usages: readonly UsageInput[]): boolean {
  const hasGrams = ({ grams }: UsageInput): boolean => grams.trim() !== '';
  return !hasGrams(usage) && usages.some(hasGrams);
}

// A skipped row is null during validation, so that each issue keeps the index of its row.
const usagesSchema = z
  .custom<UsageInput[]>()
  .transform(usages => usages.map(usage => (isUsageSkipped(usage, usages) ? null : usage)))
  .pipe(
    z.array(usageSchema.nullable()).max(MAX_USAGE_COUNT, `Use ${MAX_USAGE_COUNT} spools or fewer`),
  )
  .transform(usages => usages.filter(usage => usage !== null));

/** In the order of the fields on screen, since the footer names the first invalid one. */
export const printFormSchema = z.object({
  name: acceptText(shape.name),
  printerId: acceptChoice(shape.printerId),
  startedAt: shape.startedAt,
  durationMin: acceptDuration(shape.durationMin),
  usages: usagesSchema,
  outcome: shape.outcome,
  rating: shape.rating,
  failureNote: acceptText(shape.failureNote),
  photos: z.custom<DraftPhoto[]>(),
  isImportingPhotos: z.boolean().refine(isImporting => !isImporting, 'Adding photos…'),
  layerMm: acceptNumber(shape.layerMm),
  nozzleC: acceptNumber(shape.nozzleC),
  bedC: acceptNumber(shape.bedC),
  speedMms: acceptNumber(shape.speedMms),
  infillPct: acceptNumber(shape.infillPct),
  notes: acceptText(shape.notes),
  projectId: shape.projectId,
  todoId: shape.todoId,
  labourDurationMin: acceptDuration(shape.labourDurationMin),
});

export type PrintInput = z.input<typeof printFormSchema>;
export type PrintValues = z.output<typeof printFormSchema>;
export type PrintForm = EditorForm<PrintInput, PrintValues>;

export function buildUsageInput({ spoolId, grams, unavailableSpool }: DraftUsage): UsageInput {
  return { spoolId, grams: formatNumberInput(grams), unavailableSpool };
}

export function buildPrintInput({ draft, photos }: PrintEditorData): PrintInput {
  return {
    name: draft.name,
    printerId: draft.printerId,
    startedAt: draft.startedAt,
    durationMin: formatDurationInput(draft.durationMin),
    usages: draft.usages.map(buildUsageInput),
    outcome: draft.outcome,
    rating: draft.rating,
    failureNote: draft.failureNote ?? '',
    photos,
    isImportingPhotos: false,
    layerMm: formatNumberInput(draft.layerMm),
    nozzleC: formatNumberInput(draft.nozzleC),
    bedC: formatNumberInput(draft.bedC),
    speedMms: formatNumberInput(draft.speedMms),
    infillPct: formatNumberInput(draft.infillPct),
    notes: draft.notes ?? '',
    projectId: draft.projectId,
    todoId: draft.todoId,
    labourDurationMin: formatDurationInput(draft.labourDurationMin),
  };
}

/** Fills in the settings that are not null, and keeps the others as they are. */
export function applySettings(form: PrintForm, settings: PrintSettings): void {
  for (const { name } of SETTING_FIELDS) {
    if (settings[name] !== null) {
      form.setValue(name, formatNumberInput(settings[name]), AS_USER_EDIT);
    }
  }
}
