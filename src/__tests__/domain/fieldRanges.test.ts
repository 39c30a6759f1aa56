import { nameSchema } from '@/domain/records/fields';
import { printerFieldsSchema } from '@/domain/records/printer';
import { printJobFieldsSchema, spoolUsageSchema } from '@/domain/records/printJob';
import { spoolFieldsSchema } from '@/domain/records/spool';

const SCHEMAS = {
  grams: spoolUsageSchema.shape.grams,
  durationMin: printJobFieldsSchema.shape.durationMin,
  rating: printJobFieldsSchema.shape.rating,
  price: spoolFieldsSchema.shape.price,
  netWeightG: spoolFieldsSchema.shape.netWeightG,
  initialWeightG: spoolFieldsSchema.shape.initialWeightG,
  lifeHours: printerFieldsSchema.shape.lifeHours,
};

it.each([
  ['grams', 0.1],
  ['grams', 5000],
  ['durationMin', 1],
  ['durationMin', 20_000],
  ['rating', 1],
  ['rating', 5],
  ['price', 0],
  ['price', 90_000],
  ['initialWeightG', 0],
  ['initialWeightG', 25_000],
])('accepts %s of %d', (field, value) => {
  expect(SCHEMAS[field].safeParse(value).success).toBe(true);
});

it.each([
  ['grams', 0.09],
  ['grams', 5000.1],
  ['durationMin', 0],
  ['durationMin', 20_001],
  ['rating', 0],
  ['rating', 6],
  ['price', -0.01],
  ['netWeightG', 0],
  ['initialWeightG', 25_001],
  ['lifeHours', 0],
])('refuses %s of %d', (field, value) => {
  expect(SCHEMAS[field].safeParse(value).success).toBe(false);
});

it.each([
  { length: 0, isValid: false },
  { length: 80, isValid: true },
  { length: 81, isValid: false },
])('gives isValid $isValid for a name of $length characters', ({ length, isValid }) => {
  expect(nameSchema.safeParse('a'.repeat(length)).success).toBe(isValid);
});
