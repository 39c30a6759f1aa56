import {
  formatCount,
  formatDuration,
  formatGrams,
  formatGramsChange,
  formatPercent,
  formatWeight,
} from '@/utils/formatNumber';

it.each([
  [987.5, '987.5 g'],
  [1000, '1000 g'],
  [25_000, '25,000 g'],
  [0.1 + 0.2, '0.3 g'],
])('formats a stock of %d as %s', (grams, expected) => {
  expect(formatGrams(grams)).toBe(expected);
});

it.each([
  [640, '640 g'],
  [999.96, '1 kg'],
  [1420, '1.42 kg'],
])('formats a total of %d g as %s', (grams, expected) => {
  expect(formatWeight(grams)).toBe(expected);
});

it.each([
  [-118, '−118 g'],
  [20, '+20 g'],
])('formats a change of %d as %s', (deltaG, expected) => {
  expect(formatGramsChange(deltaG)).toBe(expected);
});

it.each([
  [48, '48 min'],
  [360, '6 h'],
  [1830, '30 h 30 min'],
  [59.6, '1 h'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it.each([
  [0.6, '60%'],
  [0, '0%'],
  [null, '–'],
])('formats the ratio %s as %s', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});

it.each([
  [0, '0 prints'],
  [1, '1 print'],
  [2, '2 prints'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'print')).toBe(expected);
});
