import { calculateTodoEstimate, getQuotePrice } from '@/domain/todos/todoEstimate';

const INPUT = {
  todo: {
    quantity: 4,
    estimatedWeightG: 50,
    estimatedDurationMin: 120,
    estimatedLabourDurationMin: null,
  },
  spool: { price: 20, netWeightG: 1000 },
  printer: { powerW: 200, purchasePrice: null, lifeHours: null },
  costSettings: { currency: 'EUR', kwhPrice: 0.3, labourPerHour: 0, markupPct: 30, failurePct: 10 },
};

it('estimates one piece', () => {
  expect(calculateTodoEstimate(INPUT)?.onePiece).toMatchObject({
    costTotal: 1.12,
    suggestedPrice: 1.6,
  });
});

it('prices all pieces as one print, so that rounding is not multiplied', () => {
  expect(calculateTodoEstimate(INPUT)?.allPieces).toMatchObject({
    costTotal: 4.48,
    suggestedPrice: 6.41,
  });
});

it('returns null without an estimated weight or duration', () => {
  const todo = { ...INPUT.todo, estimatedWeightG: null, estimatedDurationMin: null };

  expect(calculateTodoEstimate({ ...INPUT, todo })).toBeNull();
});

it.each([
  [{}, []],
  [{ spool: null }, ['spool']],
  [{ printer: null }, ['printer']],
  [{ todo: { ...INPUT.todo, estimatedWeightG: null } }, ['weight']],
  [{ todo: { ...INPUT.todo, estimatedDurationMin: null } }, ['duration']],
])('names the missing inputs for %j', (overrides, expected) => {
  expect(calculateTodoEstimate({ ...INPUT, ...overrides })?.missingInputs).toEqual(expected);
});

it('invents no filament price without a spool', () => {
  expect(calculateTodoEstimate({ ...INPUT, spool: null })?.onePiece.costFilament).toBe(0);
});

it.each([
  [null, 214.41],
  [15, 32.41],
])(
  'charges labour for a hands-on time of %s min a piece',
  (estimatedLabourDurationMin, expected) => {
    const todo = { ...INPUT.todo, estimatedLabourDurationMin };
    const costSettings = { ...INPUT.costSettings, labourPerHour: 20 };

    expect(calculateTodoEstimate({ ...INPUT, todo, costSettings })?.allPieces.suggestedPrice).toBe(
      expected,
    );
  },
);

it.each([
  ['the agreed price', 30, INPUT, 30],
  ['the suggested price without an agreed one', null, INPUT, 6.41],
  ['no price from an incomplete estimate', null, { ...INPUT, spool: null }, null],
])('quotes %s', (_name, agreedPrice, input, expected) => {
  expect(getQuotePrice({ agreedPrice }, calculateTodoEstimate(input))).toBe(expected);
});
