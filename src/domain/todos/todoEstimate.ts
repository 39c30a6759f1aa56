import {
  buildPrintRates,
  calculatePricePerGram,
  calculatePrintCost,
  type PrintCostInput,
} from '@/domain/cost';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import type { PrinterFields } from '@/domain/records/printer';
import type { PrintCost } from '@/domain/records/printJob';
import type { SpoolFields } from '@/domain/records/spool';
import type { TodoFields } from '@/domain/records/todo';

export type EstimateInputName = 'weight' | 'spool' | 'duration' | 'printer';

export interface TodoEstimateInput {
  todo: Pick<
    TodoFields,
    'quantity' | 'estimatedWeightG' | 'estimatedDurationMin' | 'estimatedLabourDurationMin'
  >;
  spool: Pick<SpoolFields, 'price' | 'netWeightG'> | null;
  printer: Pick<PrinterFields, 'powerW' | 'purchasePrice' | 'lifeHours'> | null;
  costSettings: CostSettingsFields;
}

export type EstimatedPrint = PrintCostInput & PrintCost & { grams: number };

export interface TodoEstimate {
  onePiece: EstimatedPrint;
  allPieces: EstimatedPrint;
  /** The inputs that are absent. Each contributes 0, so the estimate is then too low. */
  missingInputs: EstimateInputName[];
}

function estimatePrint(input: TodoEstimateInput, pieceCount: number): EstimatedPrint {
  const { todo, spool, printer, costSettings } = input;
  const grams = (todo.estimatedWeightG ?? 0) * pieceCount;
  const costInput = {
    durationMin: (todo.estimatedDurationMin ?? 0) * pieceCount,
    labourDurationMin:
      todo.estimatedLabourDurationMin === null
        ? null
        : todo.estimatedLabourDurationMin * pieceCount,
    usages: spool ? [{ grams, pricePerGram: calculatePricePerGram(spool) }] : [],
    rates: buildPrintRates(printer, costSettings),
  };
  return { ...costInput, ...calculatePrintCost(costInput), grams };
}

function listMissingInputs({ todo, spool, printer }: TodoEstimateInput): EstimateInputName[] {
  const inputs: [EstimateInputName, unknown][] = [
    ['weight', todo.estimatedWeightG],
    ['duration', todo.estimatedDurationMin],
    ['spool', spool],
    ['printer', printer],
  ];
  return inputs.filter(([, value]) => value === null).map(([name]) => name);
}

/** Returns null for a to-do with neither an estimated weight nor an estimated duration. */
export function calculateTodoEstimate(input: TodoEstimateInput): TodoEstimate | null {
  const { quantity, estimatedWeightG, estimatedDurationMin } = input.todo;
  if (estimatedWeightG === null && estimatedDurationMin === null) {
    return null;
  }
  return {
    onePiece: estimatePrint(input, 1),
    allPieces: estimatePrint(input, quantity),
    missingInputs: listMissingInputs(input),
  };
}

/** Returns the agreed price, or else the suggested one. An incomplete estimate gives no price. */
export function getQuotePrice(
  todo: Pick<TodoFields, 'agreedPrice'>,
  estimate: TodoEstimate | null,
): number | null {
  const isComplete = estimate !== null && estimate.missingInputs.length === 0;
  return todo.agreedPrice ?? (isComplete ? estimate.allPieces.suggestedPrice : null);
}
