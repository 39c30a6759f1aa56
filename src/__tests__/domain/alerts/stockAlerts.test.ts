import { calculateDaysUntilEmpty, findStockAlerts } from '@/domain/alerts/stockAlerts';
import { buildSpoolActivity, buildTodoDemand } from '../../../../test/alertFactories';

describe('calculateDaysUntilEmpty', () => {
  it.each([
    [100, 300, 10],
    [101, 300, 11],
    [1, 900, 1],
    [46.62, 99.9, 14],
    [100, 0, null],
  ])('%d g left after %d g in 30 days gives %p', (remainingG, recentUsageG, expected) => {
    expect(calculateDaysUntilEmpty({ remainingG, recentUsageG })).toBe(expected);
  });
});

describe('run-out alerts', () => {
  it('flags a spool that lasts 14 days', () => {
    const spool = buildSpoolActivity({ remainingG: 280, recentUsageG: 600 });

    expect(findStockAlerts([spool], []).runOuts).toMatchObject([{ dayCount: 14 }]);
  });

  it.each([
    ['lasts 15 days', { remainingG: 281, recentUsageG: 600 }],
    ['has no recent usage', { remainingG: 10, recentUsageG: 0 }],
    ['is already empty', { remainingG: 0, recentUsageG: 600 }],
  ])('does not flag a spool that %s', (_description, activity) => {
    expect(findStockAlerts([buildSpoolActivity(activity)], []).runOuts).toEqual([]);
  });

  it('lists the soonest first', () => {
    const spools = [
      buildSpoolActivity({ id: 'later', remainingG: 200, recentUsageG: 600 }),
      buildSpoolActivity({ id: 'sooner', remainingG: 40, recentUsageG: 600 }),
    ];

    expect(findStockAlerts(spools, []).runOuts).toMatchObject([{ dayCount: 2 }, { dayCount: 10 }]);
  });
});

describe('shortage alerts', () => {
  const spools = [buildSpoolActivity({ remainingG: 200 })];

  it('flags 4 pieces of 60 g on a spool with 200 g', () => {
    const todo = buildTodoDemand({ quantity: 4, estimatedWeightG: 60 });

    expect(findStockAlerts(spools, [todo]).shortages).toMatchObject([
      { requiredG: 240, shortfallG: 40 },
    ]);
  });

  it.each([
    ['needs exactly the stock', { quantity: 4, estimatedWeightG: 50 }],
    ['has enough of its pieces printed', { quantity: 4, estimatedWeightG: 60, printedG: 60 }],
    ['names a spool that is not listed', { quantity: 4, estimatedWeightG: 60, spoolId: 'other' }],
  ])('does not flag a to-do that %s', (_description, demand) => {
    expect(findStockAlerts(spools, [buildTodoDemand(demand)]).shortages).toEqual([]);
  });
});
