import {
  acceptChoice,
  acceptDuration,
  acceptNumber,
  acceptText,
} from '@/components/form/inputSchemas';
import {
  durationSchema,
  idSchema,
  moneySchema,
  nameSchema,
  usageWeightSchema,
} from '@/domain/records/fields';

it('trims text', () => {
  expect(acceptText(nameSchema).parse('  Vase ')).toBe('Vase');
});

it('turns blank optional text into null', () => {
  expect(acceptText(nameSchema.nullable()).parse('  ')).toBeNull();
});

it('keeps an optional amount of 0', () => {
  expect(acceptNumber(moneySchema.nullable()).parse('0')).toBe(0);
});

it.each([
  ['', 'Fill this in'],
  ['12abc', 'Enter a number'],
  ['1,000', 'Write 1000 or 1'],
  ['5001', 'Enter 0.1 to 5000 g'],
])('explains why "%s" is not a usage', (text, message) => {
  expect(acceptNumber(usageWeightSchema).safeParse(text).error.issues).toMatchObject([{ message }]);
});

it.each([
  ['5', '20', 320],
  ['', '90', 90],
  ['1,5', '', 90],
])('reads "%s" hours and "%s" minutes as %d minutes', (hours, minutes, expected) => {
  expect(acceptDuration(durationSchema).parse({ hours, minutes })).toBe(expected);
});

it('rejects negative minutes even when the total is positive', () => {
  expect(acceptDuration(durationSchema).safeParse({ hours: '2', minutes: '-5' }).success).toBe(
    false,
  );
});

it('asks for a required choice', () => {
  expect(acceptChoice(idSchema).safeParse(null).error.issues).toMatchObject([
    { message: 'Choose one' },
  ]);
});
