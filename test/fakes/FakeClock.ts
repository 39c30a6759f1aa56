import type { Clock } from '@/services/Clock';

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private timeMs: number;

  constructor(instant = '2027-01-15T12:00:00.000Z') {
    this.timeMs = Date.parse(instant);
  }

  getTime(): number {
    return this.timeMs;
  }

  setTime(instant: string): void {
    this.timeMs = Date.parse(instant);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
