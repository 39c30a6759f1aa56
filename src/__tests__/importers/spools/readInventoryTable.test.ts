import fc from 'fast-check';
import { ImportError } from '@/importers/ImportError';
import { readInventoryTable } from '@/importers/spools/readInventoryTable';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import { parseInventoryText } from '../../../../test/files/parseInventoryText';

const HEADER = 'Brand,Material,Colour,Net weight (g),Price';
const ROW = 'Sunlu,PLA,Black,1000,14.5';

describe('a spreadsheet as people save it', () => {
  it.each([
    ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
    ['mixed line ends', `${HEADER}\r\n${ROW}\n\r`],
    [
      'semicolons and decimal commas',
      'Brand;Material;Colour;Weight;Price\nSunlu;PLA;Black;1000;14,50',
    ],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['upper-case headers', `${HEADER.toUpperCase()}\n${ROW}`],
    ['German headers', 'Hersteller;Material;Farbe;Gewicht;Preis\nSunlu;PLA;Black;1 kg;14,50 €'],
    ['a title and empty rows', `My filament, January\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
    ['a separator hint', `sep=,\n${HEADER}\n${ROW}`],
    ['a row of units', 'Brand,Material,Colour,Weight,Price\n,,,kg,€\nSunlu,PLA,Black,1,14.5'],
    ['a row of totals', `${HEADER}\n${ROW}\nTotal,,,1000,14.5`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['padded cells', `${HEADER}\n Sunlu , PLA , Black , 1000 , 14.5 `],
  ])('reads like a clean file with %s', async (_, text) => {
    expect(await parseInventoryText(text)).toMatchObject({
      spools: [
        { brand: 'Sunlu', material: 'PLA', colorName: 'Black', netWeightG: 1000, price: 14.5 },
      ],
      rowErrors: [],
    });
  });

  it('keeps the first row of a file without a header', async () => {
    const table = await readInventoryTable(createInMemoryFile('spools.csv', 'Sunlu,PLA\neSun,ABS'));

    expect(table).toMatchObject({
      headers: ['Column 1', 'Column 2'],
      rows: [{ cells: ['Sunlu', 'PLA'] }, { cells: ['eSun', 'ABS'] }],
    });
  });

  it('counts the lines of a multi-line cell', async () => {
    const text = 'Brand,Material,Notes\nSunlu,PLA,"one\ntwo"\n\neSun,ABS,';

    const table = await readInventoryTable(createInMemoryFile('spools.csv', text));

    expect(table.rows.map(row => row.line)).toEqual([2, 5]);
  });
});

describe('a file that holds no inventory', () => {
  it.each([
    ['spools.csv', '', 'This file is empty.'],
    ['spools.csv', HEADER, 'no spools'],
    ['spools.csv', 'Shopping list\nmilk', 'no columns'],
    ['spools.csv', `${HEADER}\n${ROW}\n"Sunlu,PLA\n${ROW}`, 'Line 3 has a quotation mark'],
    ['spools.csv', Uint8Array.of(0x4d, 0xfc, 0x6c, 0x2c, 0x50), 'isn’t UTF-8'],
    ['spools.xlsx', 'PK', 'This is a workbook.'],
    ['spools.json', '[{"id": 1', 'cut short'],
    ['spools.json', '{"name": "x"}', 'isn’t a list of spools'],
    ['data.json', '{"formatVersion": 1, "spools": []}', 'This is a Nozzlebook backup.'],
  ])('is refused with its cause: %s, case %#', async (name, content, message) => {
    await expect(readInventoryTable(createInMemoryFile(name, content))).rejects.toThrow(message);
  });

  it('is refused unread above 10 MB', async () => {
    const file = { name: 'spools.csv', sizeBytes: 10 * 1024 * 1024 + 1, readRange: jest.fn() };

    await expect(readInventoryTable(file)).rejects.toThrow('over the 10 MB limit');
    expect(file.readRange).not.toHaveBeenCalled();
  });
});

it('gives rows or an ImportError for any corrupted file', async () => {
  const text = `${HEADER},Remaining,Bought\n${ROW},50%,01/02/2024\n"e,Sun",ABS,Red,1 kg,$9,0.5,`;
  const edit = fc.tuple(fc.nat(text.length), fc.nat(20), fc.string({ unit: 'binary-ascii' }));

  await fc.assert(
    fc.asyncProperty(edit, async ([offset, removedLength, insertion]) => {
      const corrupted = text.slice(0, offset) + insertion + text.slice(offset + removedLength);
      await parseInventoryText(corrupted).catch(error => expect(error).toBeInstanceOf(ImportError));
    }),
    { seed: 1, numRuns: 300 },
  );
});
