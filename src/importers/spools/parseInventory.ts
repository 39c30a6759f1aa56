import { ImportError } from '@/importers/ImportError';
import type { ColumnMapping } from './importFields';
import {
  QuestionLog,
  UnansweredQuestionError,
  type Answers,
  type AskedQuestion,
} from './questions';
import { createSpoolRowReader, type SpoolRow } from './readSpoolRow';
import { getCell, type InventoryTable } from './table/InventoryTable';

export interface RowError {
  line: number;
  /** The row's brand, material and colour, as typed. */
  label: string;
  message: string;
  /** Set if answering this question resolves the error. */
  questionId: string | null;
}

export interface ParsedInventory {
  rows: SpoolRow[];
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
  const rows: SpoolRow[] = [];
  const rowErrors: RowError[] = [];

  for (const row of table.rows) {
    try {
      rows.push(readRow(row));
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
