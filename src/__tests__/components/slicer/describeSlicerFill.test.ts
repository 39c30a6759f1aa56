import { describeTotals, listCautions } from '@/components/slicer/describeSlicerFill';
import { UNSTATED_FILAMENT } from '@/domain/slicer/slicedPlate';
import { buildSpoolFields } from '../../../../test/factories';

function buildFill({ filament = {}, match = {}, ...overrides } = {}) {
  const greenPla = { ...UNSTATED_FILAMENT, material: 'PLA', colorHex: '#2E9E5B', ...filament };
  const matches = [{ filament: greenPla, spool: buildSpoolFields(), isEstimate: false, ...match }];
  return { durationMin: 90, totalGrams: 12.5, matches, ...overrides };
}

it('marks an estimated total', () => {
  expect(describeTotals(buildFill({ match: { isEstimate: true } }))).toBe(
    '1 h 30 min · ~12.5 g · PLA',
  );
});

it('has no caution for a complete file and a matching spool', () => {
  expect(listCautions(buildFill())).toEqual([]);
});

it('cautions when a teal filament gets a green spool', () => {
  expect(listCautions(buildFill({ filament: { colorHex: '#0F9D9A' } }))).toEqual([
    'No PLA spool has the file’s colour. Forest Green is the nearest.',
  ]);
});

it.each([
  ['The file states no print time. Enter it yourself.', { durationMin: null }],
  ['The file states no weight. Enter the grams yourself.', { totalGrams: null }],
  ['No PLA spool is in stock. Choose or add one.', { match: { spool: null } }],
  ['The file names no material. Check the spool.', { filament: { material: null } }],
  ['The file names no colour. Check the spool.', { filament: { colorHex: null } }],
  [
    'No PLA spool has the file’s colour. Forest Green is the nearest.',
    { filament: { colorHex: '#DC2F35' } },
  ],
  [
    'The grams are an estimate from the filament’s volume.',
    { filament: { volumeMm3: 900 }, match: { isEstimate: true } },
  ],
])('cautions: %s', (expectedCaution, overrides) => {
  expect(listCautions(buildFill(overrides))).toEqual([expectedCaution]);
});
