import { guessColumns } from '@/importers/spools/guessColumns';
import { readInventoryTable } from '@/importers/spools/readInventoryTable';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';

it.each([
  ['Brand,Type\nSunlu,PLA', { brand: 0, material: 1 }],
  ['Type,Material\nSilk,PLA', { materialVariant: 0, material: 1 }],
  ['Material,Spool weight\nPLA,750', { material: 0, netWeightG: 1 }],
  ['Material,Spool weight\nPLA,210', { material: 0, tareWeightG: 1 }],
  ['Material,Weight\nPLA,750', { material: 0, netWeightG: 1 }],
  ['Material,Weight\nPLA,432', { material: 0, remainingG: 1 }],
  ['Material,% left,Current weight\nPLA,45,450', { material: 0, remainingG: 2 }],
  ['Brand,Material,Remaining (m)\nSunlu,PLA,120', { brand: 0, material: 1 }],
  ['Brand,Colour,Cost per gram\nSunlu,Red,0.02', { brand: 0, colorName: 1 }],
  ['Valmistaja,Aine,Sävy\nSunlu,PLA,#112233', { material: 1, colorHex: 2 }],
])('maps %j to %j', async (text, expected) => {
  const table = await readInventoryTable(createInMemoryFile('spools.csv', text));

  expect(guessColumns(table)).toEqual(expected);
});
