import { ImportError } from '@/importers/ImportError';
import type { ColumnMapping } from './importFields';
import {
  QuestionLog,
  UnansweredQuestionError,
  type Answers,
  type AskedQuestion,
} from './questions';
import { createSpoolRowReader, type InventoryRow } from './readSpoolRow';
import { getCell, type InventoryTable } from './table/InventoryTable';

/** Bounds the spools that quantities add to the one spool of each row. */
const MAX_COPY_COUNT = 10_000;

export interface RowError {
  line: number;
  /** The row's brand, material and colour, as typed. */
  label: string;
  message: string;
  /** Set if answering this question resolves the error. */
  questionId: string | null;
}

export interface ParsedInventory {
  rows: InventoryRow[];
  rowErrors: RowError[];
  questions: AskedQuestion[];
}

/** Turns every row of `table` into a spool or an error. */
export function parseInventory(
  table: InventoryTable,
  mapping: ColumnMapping,
  answers: Answers,
): ParsedInventory {
  const questionLog = new QuestionLog(answers);
  const readRow = createSpoolRowReader({ table, mapping, questionLog });
  const labelIndexes = [mapping.brand, mapping.material, mapping.colorName];
  const rows: InventoryRow[] = [];
  const rowErrors: RowError[] = [];
  let copyCount = 0;

  for (const row of table.rows) {
    try {
      const spoolRow = readRow(row);
      copyCount += spoolRow.quantity - 1;
      if (spoolRow.quantity > 1 && copyCount > MAX_COPY_COUNT) {
        throw new ImportError(
          'Quantity: this column adds over 10,000 spools. Is it the right one?',
        );
      }
      rows.push(spoolRow);
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      rowErrors.push({
        line: row.line,
        label: labelIndexes.flatMap(index => getCell(row, index) || []).join(' · '),
        message: error.message,
        questionId: error instanceof UnansweredQuestionError ? error.questionId : null,
      });
    }
  }
  return { rows, rowErrors, questions: questionLog.listQuestions() };
}
