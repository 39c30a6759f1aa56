import { createPeriodicYield } from '@/utils/progress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [29, 0],
  [30, 1],
])('after %i ms of work, a periodic yield waits for %i timers', (elapsedMs, timerCount) => {
  const yieldIfDue = createPeriodicYield();
  jest.advanceTimersByTime(elapsedMs);

  void yieldIfDue();

  expect(jest.getTimerCount()).toBe(timerCount);
});
