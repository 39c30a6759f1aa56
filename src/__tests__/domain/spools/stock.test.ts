import { buildAdjustment, calculateRemainingWeight } from '@/domain/spools/stock';
import { createId } from '@/utils/ids';

describe('a weigh-in of 400 g on a spool with 2,000 prints of 1 g', () => {
  const usages = Array.from({ length: 2000 }, (_, index) => ({
    printJobId: createId(),
    grams: 1,
    recordedAt: new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString(),
  }));
  const ledger = { initialWeightG: 3000, usages, latestAdjustment: null };
  const latestAdjustment = buildAdjustment(ledger, 400, '2027-02-01T00:00:00.000Z');

  it('fits a sync record of 64 KB, with 1 KB left for its other fields', () => {
    expect(JSON.stringify(latestAdjustment).length).toBeLessThan(63 * 1024);
  });

  it('sets the stock', () => {
    expect(calculateRemainingWeight({ ...ledger, latestAdjustment })).toBe(400);
  });

  it('restores the grams when the newest print is deleted', () => {
    const revisedLedger = { ...ledger, latestAdjustment, usages: usages.slice(0, -1) };

    expect(calculateRemainingWeight(revisedLedger)).toBe(401);
  });

  it('keeps the stock when the oldest print is deleted', () => {
    const revisedLedger = { ...ledger, latestAdjustment, usages: usages.slice(1) };

    expect(calculateRemainingWeight(revisedLedger)).toBe(400);
  });
});
