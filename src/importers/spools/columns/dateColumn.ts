import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { findHeaderDateOrder, parseDate, type DateOrder } from '@/importers/spools/cells/dateCell';
import type { ColumnReader, ImportContext } from '@/importers/spools/ImportContext';
import { getCell, listColumnCells } from '@/importers/spools/table/InventoryTable';
import { findProvenReading } from './findProvenReading';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

/** Reads `01/02/2024` as the other dates or the header require, and otherwise asks. */
export function createDateReader(context: ImportContext): ColumnReader<string> {
  const { table, mapping, questionLog } = context;
  const provenOrder =
    findProvenReading(listColumnCells(table, mapping.purchasedOn), DATE_ORDERS, parseDate) ??
    findHeaderDateOrder(table.headers[mapping.purchasedOn ?? -1] ?? '');

  return row => {
    const cell = getCell(row, mapping.purchasedOn);
    const dayFirst = parseDate(cell, 'dayFirst');
    const monthFirst = parseDate(cell, 'monthFirst');
    if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) {
      return dayFirst ?? monthFirst;
    }
    const order =
      provenOrder ??
      questionLog.requireAnswer({
        id: 'purchasedOn.order',
        text: `Purchase date: which day is “${cell}”?`,
        options: [
          { value: 'dayFirst', label: describeDate(dayFirst) },
          { value: 'monthFirst', label: describeDate(monthFirst) },
        ],
      });
    return order === 'dayFirst' ? dayFirst : monthFirst;
  };
}

function describeDate(date: string): string {
  return format(parseISO(date), 'd MMMM yyyy');
}
