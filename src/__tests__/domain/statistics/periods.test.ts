import { getPeriodRange, splitIntoBuckets } from '@/domain/statistics/periods';

describe('getPeriodRange', () => {
  it.each([
    ['thisMonth', '2028-03-01', '2028-03-31'],
    ['sixMonths', '2027-10-01', '2028-03-31'],
    ['twelveMonths', '2027-04-01', '2028-03-31'],
    ['thisYear', '2028-01-01', '2028-12-31'],
    ['lastYear', '2027-01-01', '2027-12-31'],
  ])('gives %s as %s to %s', (period, fromDate, toDate) => {
    expect(getPeriodRange(period, '2028-03-31')).toEqual({ fromDate, toDate });
  });
});

describe('splitIntoBuckets', () => {
  it('splits one month into weeks that end with the month', () => {
    expect(splitIntoBuckets({ fromDate: '2028-02-01', toDate: '2028-02-29' })).toEqual([
      { unit: 'week', fromDate: '2028-02-01', toDate: '2028-02-07' },
      { unit: 'week', fromDate: '2028-02-08', toDate: '2028-02-14' },
      { unit: 'week', fromDate: '2028-02-15', toDate: '2028-02-21' },
      { unit: 'week', fromDate: '2028-02-22', toDate: '2028-02-28' },
      { unit: 'week', fromDate: '2028-02-29', toDate: '2028-02-29' },
    ]);
  });

  it('splits several months into whole months', () => {
    expect(splitIntoBuckets({ fromDate: '2026-12-20', toDate: '2027-01-03' })).toEqual([
      { unit: 'month', fromDate: '2026-12-01', toDate: '2026-12-31' },
      { unit: 'month', fromDate: '2027-01-01', toDate: '2027-01-31' },
    ]);
  });

  it('puts the years before the last 24 into the first bucket', () => {
    const [firstBucket] = splitIntoBuckets({ fromDate: '1970-05-01', toDate: '2027-01-03' });

    expect(firstBucket).toEqual({ unit: 'year', fromDate: '1970-01-01', toDate: '2004-12-31' });
  });

  it('splits over 24 months into years', () => {
    expect(splitIntoBuckets({ fromDate: '2025-01-20', toDate: '2027-01-03' })).toEqual([
      { unit: 'year', fromDate: '2025-01-01', toDate: '2025-12-31' },
      { unit: 'year', fromDate: '2026-01-01', toDate: '2026-12-31' },
      { unit: 'year', fromDate: '2027-01-01', toDate: '2027-12-31' },
    ]);
  });
});
