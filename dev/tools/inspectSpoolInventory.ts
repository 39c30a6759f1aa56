import { parseArgs } from 'node:util';
import { guessColumns } from '@/importers/spools/guessColumns';
import { parseInventory } from '@/importers/spools/parseInventory';
import type { Answers } from '@/importers/spools/questions';
import { readInventoryTable } from '@/importers/spools/readInventoryTable';
import { openLocalFile } from './openLocalFile';

const USAGE = 'Usage: npm run -s inspect:spools -- FILE [--answer QUESTION_ID=VALUE]...';

/** Returns what the app's importer reads from the file at `path`, with the guessed columns. */
async function inspectInventory(path: string, answers: Answers): Promise<object> {
  const file = await openLocalFile(path);
  const table = await readInventoryTable(file).finally(file.release);
  const mapping = guessColumns(table);
  const { rows, rowErrors, questions } = parseInventory(table, mapping, answers);

  return {
    spools: rows.flatMap(({ fields: { initialWeightG, ...fields }, quantity, warnings }) =>
      Array.from({ length: quantity }, () => ({ ...fields, remainingG: initialWeightG, warnings })),
    ),
    rowErrors,
    columns: Object.fromEntries(
      Object.entries(mapping).map(([field, index]) => [field, table.headers[index]]),
    ),
    questions,
  };
}

async function printInventory(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: 'string', multiple: true, default: [] } },
  });
  const [path] = positionals;
  if (path === undefined) {
    throw new Error(USAGE);
  }
  const answers: Answers = Object.fromEntries(values.answer.map(answer => answer.split('=')));
  console.log(JSON.stringify(await inspectInventory(path, answers), null, 2));
}

printInventory().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
