import Papa from 'papaparse';
import { parseInventoryText } from '../../../../test/files/parseInventoryText';

const SPOOLMAN_SPOOL = {
  archived: false,
  comment: null,
  'filament.color_hex': '0a84c8',
  'filament.id': 3,
  'filament.material': 'PETG',
  'filament.name': 'Harbour',
  'filament.price': 24,
  'filament.spool_weight': 190,
  'filament.vendor': null,
  'filament.vendor.name': 'Extrudr',
  'filament.weight': 800,
  id: 7,
  initial_weight: null,
  price: null,
  spool_weight: null,
  used_weight: 100.125,
};

describe.each([
  ['CSV', Papa.unparse],
  ['JSON', JSON.stringify],
])('a Spoolman %s export', (_, serialize) => {
  it('inherits empty values from the filament', async () => {
    const { spools } = await parseInventoryText(
      serialize([{ ...SPOOLMAN_SPOOL, used_weight: 50.5 }]),
    );

    expect(spools).toMatchObject([
      {
        spoolNumber: 7,
        brand: 'Extrudr',
        material: 'PETG',
        colorName: 'Harbour',
        colorHex: '#0A84C8',
        netWeightG: 800,
        initialWeightG: 749.5,
        tareWeightG: 190,
        price: 24,
      },
    ]);
  });

  it.each([
    [{}, { initialWeightG: 699.88 }],
    [{ price: 0 }, { price: 0 }],
    [
      { initial_weight: 500, used_weight: 520 },
      { netWeightG: 500, initialWeightG: 0 },
    ],
    [{ archived: true }, { archived: true }],
    [{ 'filament.color_hex': '11223380' }, { colorHex: '#112233' }],
    [
      { 'filament.color_hex': null, 'filament.multi_color_hexes': 'aa0000,0000aa' },
      { colorHex: '#AA0000', extraColorHexes: ['#0000AA'] },
    ],
    [{ comment: 'Dry first', lot_nr: '0042' }, { notes: 'Dry first\nLot 0042' }],
  ])('reads %j as %j', async (overrides, expected) => {
    const { spools } = await parseInventoryText(serialize([{ ...SPOOLMAN_SPOOL, ...overrides }]));

    expect(spools).toMatchObject([expected]);
  });
});

it('reads the nested objects of Spoolman’s API', async () => {
  const filament = {
    id: 1,
    material: 'ASA',
    name: 'Red',
    weight: 750,
    vendor: { name: 'Extrudr' },
  };

  const { spools } = await parseInventoryText(
    JSON.stringify([{ id: 2, used_weight: 50, filament }]),
  );

  expect(spools).toMatchObject([{ brand: 'Extrudr', material: 'ASA', initialWeightG: 700 }]);
});
