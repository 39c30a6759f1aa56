export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
