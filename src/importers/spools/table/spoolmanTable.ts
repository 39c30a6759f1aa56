import { normalizeHeader } from './headerNames';
import { getCell, type Table, type TableRow } from './InventoryTable';

/** In Spoolman, an empty cell inherits the first value that these other columns have. */
const INHERITED_COLUMNS = {
  initial_weight: ['filament.weight'],
  price: ['filament.price'],
  spool_weight: ['filament.spool_weight', 'filament.vendor.empty_spool_weight'],
  'filament.color_hex': ['filament.multi_color_hexes'],
};

export function isSpoolmanTable(table: Table): boolean {
  return findColumn(table, 'filament.id') >= 0 && findColumn(table, 'used_weight') >= 0;
}

/** Fills in each spool's inherited values, and gathers its comments and lot number in `comment`. */
export function resolveSpoolmanTable(table: Table): Table {
  const inheritedNames = Object.keys(INHERITED_COLUMNS);
  // Spoolman's API omits null fields, so a column can be missing altogether.
  const missingNames = [...inheritedNames, 'comment'].filter(name => findColumn(table, name) < 0);
  const resolvedTable = { headers: [...table.headers, ...missingNames], rows: table.rows };
  const findIndex = (name: string): number => findColumn(resolvedTable, name);

  const inheritances = Object.entries(INHERITED_COLUMNS).map(([name, sourceNames]) => ({
    targetIndex: findIndex(name),
    sourceIndexes: [name, ...sourceNames].map(findIndex),
  }));
  const commentIndex = findIndex('comment');
  const filamentCommentIndex = findIndex('filament.comment');
  const lotIndex = findIndex('lot_nr');

  const rows = table.rows.map((row): TableRow => {
    const cells = [...row.cells];
    for (const { targetIndex, sourceIndexes } of inheritances) {
      cells[targetIndex] = sourceIndexes.map(index => getCell(row, index)).find(Boolean) ?? '';
    }
    const lotNumber = getCell(row, lotIndex);
    const comments = [row.cells[commentIndex], row.cells[filamentCommentIndex]];
    cells[commentIndex] = [...comments, lotNumber && `Lot ${lotNumber}`].filter(Boolean).join('\n');
    return { line: row.line, cells };
  });
  return { headers: resolvedTable.headers, rows };
}

function findColumn(table: Table, name: string): number {
  return table.headers.map(normalizeHeader).indexOf(normalizeHeader(name));
}
