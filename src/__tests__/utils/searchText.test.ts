import { searchItems } from '@/utils/searchText';

const LABELS = ['Red PLA+ #70', 'Grün PETG #17', 'Red PLA #7'];

it.each([
  { query: '', expected: LABELS },
  { query: 'GRUN', expected: ['Grün PETG #17'] },
  { query: '#7', expected: ['Red PLA #7', 'Red PLA+ #70'] },
  { query: '7', expected: ['Red PLA #7', 'Red PLA+ #70', 'Grün PETG #17'] },
  { query: 'pla red', expected: ['Red PLA #7', 'Red PLA+ #70'] },
])('finds $expected for "$query"', ({ query, expected }) => {
  expect(searchItems(LABELS, query, label => label)).toEqual(expected);
});
