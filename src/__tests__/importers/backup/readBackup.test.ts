import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readBackup } from '@/importers/backup/readBackup';
import { ImportError } from '@/importers/ImportError';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import { exportBytes, exportJson, openLogbook } from '../../../../test/files/exportLogbook';
import { seedPrintWithPhoto } from '../../../../test/seedPrintWithPhoto';

let json;
let zipBytes;

beforeAll(async () => {
  const logbook = await openLogbook();
  await seedPrintWithPhoto(logbook);
  json = await exportJson(logbook);
  zipBytes = await exportBytes(logbook, 'backup');
});

function readContent(content) {
  return readBackup(createInMemoryFile('backup', content), () => {});
}

it.each([
  ['an empty file', () => '', 'This file is empty.'],
  ['a CSV file', () => 'Brand,Material', 'isn’t a Nozzlebook backup'],
  ['another app’s JSON', () => '{"formatVersion": 1}', 'isn’t a Nozzlebook backup'],
  ['another app’s ZIP', () => zipSync({ 'a.txt': strToU8('a') }), 'isn’t a Nozzlebook backup'],
  ['a newer format', () => JSON.stringify({ ...json, formatVersion: 2 }), 'newer version'],
  ['truncated JSON', () => JSON.stringify(json).slice(0, -1), 'cut short'],
  ['a truncated ZIP', () => zipBytes.slice(0, -1), 'cut short'],
  ['a missing list', () => JSON.stringify({ ...json, todos: null }), '“todos” is missing'],
  [
    'an invalid record',
    () => JSON.stringify({ ...json, spools: [{ ...json.spools[0], price: -1 }] }),
    'entry 1 of “spools” has an invalid price',
  ],
  [
    'a repeated id',
    () => JSON.stringify({ ...json, spools: [...json.spools, ...json.spools] }),
    '“spools” lists an entry twice',
  ],
])('refuses %s with the reason', async (_, buildContent, message) => {
  await expect(readContent(buildContent())).rejects.toThrow(message);
});

it('refuses JSON above 200 MB after reading only its start', async () => {
  const readRange = jest.fn(async () => strToU8('{'));
  const file = { name: 'data.json', sizeBytes: 200 * 1024 * 1024 + 1, readRange };

  await expect(readBackup(file, () => {})).rejects.toThrow('too large');
  expect(readRange.mock.calls).toEqual([[0, 64]]);
});

it('refuses a ZIP that is truncated anywhere', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(zipBytes.length - 1), length =>
      expect(readContent(zipBytes.slice(0, length))).rejects.toThrow(ImportError),
    ),
    { seed: 1 },
  );
});

it('reads JSON that an editor indented and saved with a byte order mark', async () => {
  const backup = await readContent(`\uFEFF${JSON.stringify(json, null, 2)}`);

  expect(backup.records.printJob).toEqual(json.printJobs);
});

it('reads a backup that was unpacked and zipped again in a directory', async () => {
  const backup = await readContent(zipSync({ 'my backup': unzipSync(zipBytes) }));

  expect([...backup.photoReaders.keys()]).toEqual([json.photos[0].id]);
});
