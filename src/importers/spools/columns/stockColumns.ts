import { ImportError } from '@/importers/ImportError';
import type { ImportContext } from '@/importers/spools/ImportContext';
import type { QuestionOption } from '@/importers/spools/questions';
import { getCell, type TableRow } from '@/importers/spools/table/InventoryTable';
import { roundGrams } from '@/utils/rounding';
import { createWeightReader } from './weightColumn';

/** Manufacturers overfill a spool by a few percent. */
const MAX_FILL_RATIO = 1.1;
const MIN_TARE_WEIGHT_G = 50;
const MAX_TARE_WEIGHT_G = 500;
const ROUNDING_TOLERANCE_G = 1;
const GROSS_HEADER_PATTERN = /gross|brutto|scale|(with|incl\w*\.?)[\s_]*(the )?spool/i;

const NET_WEIGHT_OPTIONS = buildWeightOptions([1000, 750, 500, 250]);
const TARE_WEIGHT_OPTIONS = buildWeightOptions([140, 200, 250]);

interface StatedWeights {
  netWeightG: number;
  remainingG: number | null;
  usedG: number | null;
  tareWeightG: number | null;
}

export interface Stock {
  netWeightG: number;
  /** Filament only, or null if the row does not state it. */
  remainingG: number | null;
  tareWeightG: number | null;
}

/** Reads the weight columns together, since each can depend on the others. */
export function createStockReader(context: ImportContext): (row: TableRow) => Stock {
  const readWeights = createStatedWeightsReader(context);
  const checkIncludesTare = createTareCheck(context, readWeights);

  return row => {
    const weights = readWeights(row);
    const { netWeightG, usedG } = weights;
    let { remainingG, tareWeightG } = weights;

    if (remainingG === null) {
      remainingG = usedG === null ? null : Math.max(0, netWeightG - usedG);
    } else if (remainingG > 0 && checkIncludesTare(row)) {
      tareWeightG ??= askTareWeight(context);
      remainingG = subtractTare(remainingG, tareWeightG);
    }

    const isOverfilled = remainingG !== null && remainingG > netWeightG * MAX_FILL_RATIO;
    if (isOverfilled && context.table.source === 'spreadsheet') {
      throw new ImportError(`Remaining: more than the net weight of ${roundGrams(netWeightG)} g.`);
    }
    return {
      netWeightG: roundGrams(netWeightG),
      remainingG: remainingG === null ? null : roundGrams(remainingG),
      tareWeightG: tareWeightG === null ? null : roundGrams(tareWeightG),
    };
  };
}

function createStatedWeightsReader(context: ImportContext): (row: TableRow) => StatedWeights {
  const readNetWeight = createWeightReader(context, 'netWeightG');
  const readRemaining = createWeightReader(context, 'remainingG');
  const readUsed = createWeightReader(context, 'usedG');
  const readTare = createWeightReader(context, 'tareWeightG');

  return row => {
    const netWeightG = readNetWeight(row, null) ?? askNetWeight(context);
    return {
      netWeightG,
      remainingG: readRemaining(row, netWeightG),
      usedG: readUsed(row, netWeightG),
      tareWeightG: readTare(row, null),
    };
  };
}

/** Returns a function that tells whether a row's remaining weight includes the empty spool. */
function createTareCheck(
  { table, mapping, questionLog }: ImportContext,
  readWeights: (row: TableRow) => StatedWeights,
): (row: TableRow) => boolean {
  if (table.source !== 'spreadsheet' || mapping.remainingG === undefined) {
    return () => false;
  }
  const weightRows = table.rows.flatMap(row => readValidWeights(row, readWeights));
  const hasGrossHeader = GROSS_HEADER_PATTERN.test(table.headers[mapping.remainingG] ?? '');
  const hasGrossWeight = weightRows.some(couldIncludeTare);
  if (!hasGrossHeader && !hasGrossWeight && mapping.tareWeightG === undefined) {
    return () => false;
  }

  let suggestedAnswer: 'yes' | 'no' | undefined;
  if (hasGrossHeader || weightRows.filter(provesTareIncluded).length > weightRows.length / 2) {
    suggestedAnswer = 'yes';
  } else if (!hasGrossWeight || weightRows.some(provesTareExcluded)) {
    suggestedAnswer = 'no';
  }
  return row =>
    !/%|^\D+$/.test(getCell(row, mapping.remainingG)) &&
    questionLog.requireAnswer({
      id: 'remainingG.includesTare',
      text: 'Do the remaining weights include the empty spool?',
      options: [
        { value: 'yes', label: 'Yes, take it off' },
        { value: 'no', label: 'No, filament only' },
      ],
      suggestedAnswer,
    }) === 'yes';
}

/** An invalid row is no evidence. Its error is reported when the row itself is read. */
function readValidWeights(
  row: TableRow,
  readWeights: (row: TableRow) => StatedWeights,
): StatedWeights[] {
  try {
    return [readWeights(row)];
  } catch (error) {
    if (error instanceof ImportError) {
      return [];
    }
    throw error;
  }
}

function couldIncludeTare({ netWeightG, remainingG, usedG, tareWeightG }: StatedWeights): boolean {
  const excessG = (remainingG ?? 0) + (usedG ?? 0) - netWeightG;
  const maxExcessG = (tareWeightG ?? MAX_TARE_WEIGHT_G) + netWeightG * (MAX_FILL_RATIO - 1);
  return excessG >= MIN_TARE_WEIGHT_G && excessG <= maxExcessG;
}

function provesTareIncluded({
  netWeightG,
  remainingG,
  usedG,
  tareWeightG,
}: StatedWeights): boolean {
  if (remainingG === null || usedG === null || !tareWeightG) {
    return false;
  }
  return Math.abs(netWeightG + tareWeightG - usedG - remainingG) <= ROUNDING_TOLERANCE_G;
}

function provesTareExcluded({
  netWeightG,
  remainingG,
  usedG,
  tareWeightG,
}: StatedWeights): boolean {
  if (!remainingG) {
    return false;
  }
  const isNetMinusUsed = Math.abs(netWeightG - (usedG ?? 0) - remainingG) <= ROUNDING_TOLERANCE_G;
  return isNetMinusUsed || remainingG < (tareWeightG ?? MIN_TARE_WEIGHT_G) - ROUNDING_TOLERANCE_G;
}

function subtractTare(grossWeightG: number, tareWeightG: number): number {
  if (grossWeightG < tareWeightG - ROUNDING_TOLERANCE_G) {
    throw new ImportError(`Remaining: less than the empty spool’s ${roundGrams(tareWeightG)} g.`);
  }
  return Math.max(0, grossWeightG - tareWeightG);
}

function askNetWeight({ questionLog }: ImportContext): number {
  const answer = questionLog.requireAnswer({
    id: 'netWeightG.default',
    text: 'Where no net weight is given, how much does a full spool hold?',
    options: NET_WEIGHT_OPTIONS,
  });
  return Number(answer);
}

function askTareWeight({ questionLog }: ImportContext): number {
  const answer = questionLog.requireAnswer({
    id: 'tareWeightG.default',
    text: 'Where none is given, what does an empty spool weigh?',
    options: TARE_WEIGHT_OPTIONS,
  });
  return Number(answer);
}

function buildWeightOptions(weightsG: number[]): QuestionOption[] {
  return weightsG.map(weightG => ({ value: String(weightG), label: `${weightG} g` }));
}
