import { buildPrintRates, calculatePrintCost } from '@/domain/cost';
import { DEFAULT_COST_SETTINGS } from '@/domain/records/costSettings';

const PRINTER = { powerW: 0, purchasePrice: null, lifeHours: null };

function calculateCost({ printer = {}, settings = {}, ...input }) {
  const rates = buildPrintRates(
    { ...PRINTER, ...printer },
    { ...DEFAULT_COST_SETTINGS, ...settings },
  );
  return calculatePrintCost({
    durationMin: 120,
    labourDurationMin: null,
    usages: [],
    rates,
    ...input,
  });
}

it('prices the filament of each spool at its own rate', () => {
  const usages = [
    { grams: 50, pricePerGram: 0.02 },
    { grams: 150, pricePerGram: 0.03 },
  ];

  expect(calculateCost({ usages }).costFilament).toBe(5.5);
});

it('calculates power from watts, duration and the kWh price', () => {
  const cost = calculateCost({ printer: { powerW: 200 }, settings: { kwhPrice: 0.3 } });

  expect(cost.costPower).toBe(0.12);
});

it.each([
  { purchasePrice: 1000, lifeHours: 4000, expectedWear: 0.5 },
  { purchasePrice: null, lifeHours: 4000, expectedWear: 0 },
  { purchasePrice: 1000, lifeHours: null, expectedWear: 0 },
])(
  'gives wear $expectedWear for price $purchasePrice and life $lifeHours',
  ({ expectedWear, ...printer }) => {
    expect(calculateCost({ printer }).costWear).toBe(expectedWear);
  },
);

it('totals filament, power and wear, without labour', () => {
  const cost = calculateCost({
    usages: [{ grams: 50, pricePerGram: 0.02 }],
    printer: { powerW: 200, purchasePrice: 1000, lifeHours: 4000 },
    settings: { kwhPrice: 0.3, labourPerHour: 20 },
  });

  expect(cost.costTotal).toBe(1.62);
});

it.each([
  { labourDurationMin: null, expectedPrice: 814.03 },
  { labourDurationMin: 45, expectedPrice: 53.53 },
  { labourDurationMin: 0, expectedPrice: 34.03 },
])(
  'suggests $expectedPrice for labourDurationMin $labourDurationMin',
  ({ labourDurationMin, expectedPrice }) => {
    const cost = calculateCost({
      usages: [{ grams: 1000, pricePerGram: 0.0238 }],
      durationMin: 1800,
      labourDurationMin,
      settings: { labourPerHour: 20 },
    });

    expect(cost.suggestedPrice).toBe(expectedPrice);
  },
);

it('rounds the price half up on its decimal value', () => {
  const cost = calculateCost({
    usages: [{ grams: 1, pricePerGram: 1.005 }],
    settings: { markupPct: 0, failurePct: 0 },
  });

  expect(cost.suggestedPrice).toBe(1.01);
});
