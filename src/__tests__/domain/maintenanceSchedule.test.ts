import { getMaintenanceSchedule } from '@/domain/maintenanceSchedule';

const PRINTER = { maintIntervalH: 200, initialHours: 1900, lastMaintenanceHours: null };

it('counts from initialHours before the first maintenance', () => {
  expect(getMaintenanceSchedule({ ...PRINTER, totalHours: 1910 }).hoursUntilDue).toBe(190);
});

it.each([
  { totalHours: 2099.9, isDue: false },
  { totalHours: 2100, isDue: true },
])('gives isDue $isDue at $totalHours hours', ({ totalHours, isDue }) => {
  expect(getMaintenanceSchedule({ ...PRINTER, totalHours }).isDue).toBe(isDue);
});

it('returns null for a printer without an interval', () => {
  expect(getMaintenanceSchedule({ ...PRINTER, maintIntervalH: null, totalHours: 9000 })).toBeNull();
});
