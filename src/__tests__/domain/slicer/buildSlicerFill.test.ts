import { buildSlicerFill } from '@/domain/slicer/buildSlicerFill';
import { UNSTATED_FILAMENT } from '@/domain/slicer/slicedPlate';
import { buildSpoolFields } from '../../../../test/factories';

function buildSpool(id, overrides = {}) {
  return { ...buildSpoolFields(), id, remainingG: 1000, lastUsedAt: null, ...overrides };
}

function buildFill({ filaments = [], spools = [], selectedSpoolIds = [], ...plateFields }) {
  const plate = {
    plateNumber: 1,
    objectNames: [],
    durationSeconds: null,
    settings: { layerMm: null, nozzleC: null, bedC: null, speedMms: null, infillPct: null },
    thumbnail: null,
    filaments: filaments.map(filament => ({ ...UNSTATED_FILAMENT, ...filament })),
    ...plateFields,
  };
  return buildSlicerFill({ name: 'Part', plate, spools, selectedSpoolIds });
}

describe('spool matching', () => {
  const GREEN_PLA = { material: 'PLA', colorHex: '#2E9E5B', grams: 50 };
  const RECENTLY = '2027-01-05T10:00:00.000Z';

  it.each([
    ['the material over the colour', { colorHex: '#DC2F35' }, { material: 'PETG' }],
    ['the nearest colour', { colorHex: '#30A060' }, { colorHex: '#2F62E0' }],
    ['plain over fibre-filled', { colorHex: '#30A060' }, { materialVariant: 'PLA-CF' }],
    ['stock over an empty spool', { colorHex: '#DC2F35' }, { remainingG: 0 }],
    ['stock over an archived spool', { colorHex: '#DC2F35' }, { archived: true }],
    ['enough stock over recent use', {}, { remainingG: 20, lastUsedAt: RECENTLY }],
    ['recent use over a lighter spool', { lastUsedAt: RECENTLY }, { remainingG: 500 }],
    ['an opened spool over a full one', { remainingG: 500 }, {}],
  ])('prefers %s', (_rule, expectedFields, otherFields) => {
    const spools = [buildSpool('other', otherFields), buildSpool('expected', expectedFields)];

    expect(buildFill({ filaments: [GREEN_PLA], spools }).usages[0].spool.id).toBe('expected');
  });

  it.each([
    ['FLEX', { material: 'TPU' }],
    ['PA6-CF', { material: 'Nylon' }],
    ['PVA', { material: 'Other', materialVariant: 'PVA' }],
  ])('matches the slicer type %s', (material, spoolFields) => {
    const spools = [
      buildSpool('other', { material: 'Other', materialVariant: 'HIPS' }),
      buildSpool('expected', spoolFields),
    ];

    expect(buildFill({ filaments: [{ material }], spools }).usages[0].spool.id).toBe('expected');
  });

  it("keeps the editor's spool when the file names no material or colour", () => {
    const spools = [buildSpool('recent', { lastUsedAt: RECENTLY }), buildSpool('selected')];

    const fill = buildFill({ filaments: [{ grams: 5 }], spools, selectedSpoolIds: ['selected'] });

    expect(fill.usages[0].spool.id).toBe('selected');
  });

  it('keeps the grams of each filament that has no spool', () => {
    const filaments = [GREEN_PLA, { material: 'ASA', grams: 7 }];

    expect(buildFill({ filaments }).usages).toEqual([
      { spool: null, grams: 50 },
      { spool: null, grams: 7 },
    ]);
  });

  it('adds together the filaments that match one spool', () => {
    const filaments = [{ grams: 0.1 }, { grams: 0.2 }];

    expect(buildFill({ filaments, spools: [buildSpool('only')] }).usages).toMatchObject([
      { spool: { id: 'only' }, grams: 0.3 },
    ]);
  });
});

describe('weights', () => {
  it.each([
    [{ lengthMm: 10_000 }, 'PLA', 29.83],
    [{ lengthMm: 10_000 }, 'ABS', 25.01],
    [{ lengthMm: 10_000, diameterMm: 2.85 }, 'PLA', 79.1],
    [{ volumeMm3: 10_000 }, 'PETG', 12.7],
  ])('estimates %j on a %s spool as %d g', (filament, material, grams) => {
    const fill = buildFill({ filaments: [filament], spools: [buildSpool('only', { material })] });

    expect(fill.matches).toMatchObject([{ grams, isEstimate: true }]);
  });

  it('keeps stated grams', () => {
    const fill = buildFill({ filaments: [{ grams: 31, lengthMm: 10_000, material: 'PLA' }] });

    expect(fill.matches).toMatchObject([{ grams: 31, isEstimate: false }]);
  });

  it('makes no estimate without a material', () => {
    expect(buildFill({ filaments: [{ lengthMm: 10_000 }] }).usages).toEqual([
      { spool: null, grams: null },
    ]);
  });

  it('has no total when one weight is unknown', () => {
    expect(buildFill({ filaments: [{ grams: 5 }, {}] }).totalGrams).toBeNull();
  });
});

describe('duration and settings', () => {
  it.each([
    [5410, 90],
    [10, 1],
    [null, null],
  ])('converts %s seconds to %s minutes', (durationSeconds, expectedMinutes) => {
    expect(buildFill({ durationSeconds }).durationMin).toBe(expectedMinutes);
  });

  it('drops a setting that the editor would refuse', () => {
    const settings = { layerMm: 0.2, nozzleC: 9000, bedC: 0, speedMms: null, infillPct: 15 };

    expect(buildFill({ settings }).settings).toEqual({ ...settings, nozzleC: null });
  });
});
