import { fitLongEdge } from '../services/encodeJpeg';

it.each([
  ['scales a landscape image', { width: 4000, height: 3000 }, { width: 1600, height: 1200 }],
  ['scales a portrait image', { width: 3000, height: 4000 }, { width: 1200, height: 1600 }],
  ['does not enlarge a small image', { width: 300, height: 200 }, { width: 300, height: 200 }],
  ['keeps the short edge above 0', { width: 8000, height: 1 }, { width: 1600, height: 1 }],
])('fitLongEdge %s', (_name, size, expected) => {
  expect(fitLongEdge(size, 1600)).toEqual(expected);
});
