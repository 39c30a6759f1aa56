import { matchPrinters } from '@/importers/slicer/matchPrinters';

it.each([
  ['Bambu Lab P1S', 'Bambu P1S'],
  ['MK4S', 'Original Prusa MK4S'],
  ['MK4IS', 'Prusa MK4'],
  ['MINIIS', 'Prusa MINI+'],
  ['COREONE', 'Prusa Core One'],
  ['Elegoo Centauri Carbon', 'Centauri Carbon'],
])('matches the file’s %s to the model %s', (printerModel, model) => {
  const printer = { name: 'Left', model };

  expect(matchPrinters(printerModel, [printer])).toEqual([printer]);
});

it.each([
  ['Bambu Lab A1', 'Bambu Lab A1 mini'],
  ['MK4IS', 'Prusa MK4S'],
  ['MINIIS', 'Bambu Lab A1 mini'],
  ['Anycubic Kobra 3', 'Ender 3'],
  ['Elegoo Centauri Carbon', 'Bambu Lab X1 Carbon'],
])('does not match the file’s %s to the model %s', (printerModel, model) => {
  expect(matchPrinters(printerModel, [{ name: 'Left', model }])).toEqual([]);
});

it('uses the name of a printer without a model', () => {
  const printer = { name: 'P1S', model: null };

  expect(matchPrinters('Bambu Lab P1S', [printer])).toEqual([printer]);
});

it('prefers the longer match', () => {
  const ender = { name: 'Left', model: 'Ender-3 S1' };
  const kobra = { name: 'Right', model: 'Kobra S1' };

  expect(matchPrinters('Anycubic Kobra S1', [ender, kobra])).toEqual([kobra]);
});
