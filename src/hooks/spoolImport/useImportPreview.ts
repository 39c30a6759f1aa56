import { useMemo, useState } from 'react';
import { guessColumns } from '@/importers/spools/guessColumns';
import {
  assignColumn,
  type ColumnMapping,
  type ImportField,
} from '@/importers/spools/importFields';
import { parseInventory, type ParsedInventory } from '@/importers/spools/parseInventory';
import {
  planSpoolImport,
  type ExistingSpools,
  type SpoolImportPlan,
} from '@/importers/spools/planSpoolImport';
import type { Answers } from '@/importers/spools/questions';
import type { InventoryTable } from '@/importers/spools/table/InventoryTable';

export interface ImportPreview {
  mapping: ColumnMapping;
  inventory: ParsedInventory;
  plan: SpoolImportPlan;
  setColumn: (field: ImportField, columnIndex: number | null) => void;
  setAnswer: (questionId: string, value: string) => void;
}

/** Holds the user's columns and answers, and what importing `table` with them would do. */
export function useImportPreview(table: InventoryTable, existing: ExistingSpools): ImportPreview {
  const [mapping, setMapping] = useState(() => guessColumns(table));
  const [answers, setAnswers] = useState<Answers>({});
  const inventory = useMemo(
    () => parseInventory(table, mapping, answers),
    [table, mapping, answers],
  );
  const plan = useMemo(() => planSpoolImport(inventory.rows, existing), [inventory, existing]);

  return {
    mapping,
    inventory,
    plan,
    setColumn: (field, columnIndex) => {
      setMapping(assignColumn(mapping, field, columnIndex));
      // An answer about a field's previous column says nothing about its new one.
      const otherAnswers = Object.entries(answers).filter(([id]) => !id.startsWith(`${field}.`));
      setAnswers(Object.fromEntries(otherAnswers));
    },
    setAnswer: (questionId, value) => setAnswers({ ...answers, [questionId]: value }),
  };
}
