import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** A linear congruential generator, so that a scenario has the same ids and values every time. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }

  createId(): string {
    const bytes = Uint8Array.from({ length: UUID_BYTE_COUNT }, () => this.nextInteger(0, 255));
    return v4({ random: bytes });
  }
}
