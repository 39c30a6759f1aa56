import { guessColumns } from '@/importers/spools/guessColumns';
import { parseInventory } from '@/importers/spools/parseInventory';
import type { Answers } from '@/importers/spools/questions';
import { readInventoryTable } from '@/importers/spools/readInventoryTable';
import { createInMemoryFile } from './createInMemoryFile';

/** Parses a spool inventory with the guessed columns. `spools` holds each row's fields. */
export async function parseInventoryText(content: string | Uint8Array, answers: Answers = {}) {
  const table = await readInventoryTable(createInMemoryFile('spools.csv', content));
  const inventory = parseInventory(table, guessColumns(table), answers);
  return { ...inventory, spools: inventory.rows.map(row => row.fields) };
}
