import { suggestPrintName } from '@/domain/slicer/suggestPrintName';

it.each([
  ['Dice tower_0.4n_0.2mm_PLA,PLA_MK4S_1h24m.bgcode', 'Dice tower'],
  ['cable_clip_0.15mm_PETG_MK3S_1d2h6m.gcode', 'cable clip'],
  ['Big_Lamp_PLA_2h42m.gcode', 'Big Lamp'],
  ['Lid.gcode.3mf', 'Lid'],
  ['Spacer_0.5mm_thick.gcode', 'Spacer 0.5mm thick'],
  ['.gcode', '.gcode'],
])('names %s as %s', (fileName, expectedName) => {
  expect(suggestPrintName(fileName, null)).toBe(expectedName);
});

it('keeps the plate number within the length limit', () => {
  expect(suggestPrintName(`${'a'.repeat(100)}.3mf`, 2)).toBe(`${'a'.repeat(70)} (plate 2)`);
});
