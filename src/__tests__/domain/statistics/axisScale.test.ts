import { calculateAxisTicks } from '@/domain/statistics/axisScale';

it.each([
  [0, [1, 0]],
  [3, [3, 2, 1, 0]],
  [23, [30, 20, 10, 0]],
  [1420, [1500, 1000, 500, 0]],
  [3900, [4000, 3000, 2000, 1000, 0]],
])('scales a maximum of %d to %j', (maxValue, expectedTicks) => {
  expect(calculateAxisTicks(maxValue)).toEqual(expectedTicks);
});
