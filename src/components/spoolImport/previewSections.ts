import type { CardListSection } from '@/components/common/CardList';
import type { RowError } from '@/importers/spools/parseInventory';
import type { SpoolImportPlan } from '@/importers/spools/planSpoolImport';
import type { InventoryRow } from '@/importers/spools/readSpoolRow';
import { sumBy } from '@/utils/collections';
import { formatCount, formatWeight } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

export type PreviewItem = { id: string } & (
  { error: RowError } | { row: InventoryRow; spoolNumber: number | null }
);

export function buildPreviewSections(
  rowErrors: RowError[],
  { newSpools, duplicateRows }: SpoolImportPlan,
): CardListSection<PreviewItem>[] {
  // A row that waits for an answer is represented by its question.
  const problems = rowErrors.filter(error => error.questionId === null);
  const newWeightG = sumBy(newSpools, spool => spool.fields.initialWeightG);
  return [
    {
      key: 'problems',
      title: 'Can’t be imported',
      detail: formatCount(problems.length, 'row'),
      items: problems.map(error => ({ id: `line-${error.line}`, error })),
    },
    {
      key: 'new',
      title: 'To add',
      detail: joinDetails([formatCount(newSpools.length, 'spool'), formatWeight(newWeightG)]),
      items: newSpools.map(({ id, row, fields }) => ({ id, row, spoolNumber: fields.spoolNumber })),
    },
    {
      key: 'duplicates',
      title: 'Already in your logbook',
      detail: formatCount(duplicateRows.length, 'spool'),
      items: duplicateRows.map((row, index) => ({
        id: `duplicate-${index}`,
        row,
        spoolNumber: null,
      })),
    },
  ];
}
