import { createHash } from 'node:crypto';

import { v4 as createUuid } from 'uuid';

/** A random sequence that is the same on every run with the same `seed`. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string | number) {}

  /** `length` is at most 32. */
  getBytes(length: number): Buffer {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest();
    return digest.subarray(0, length);
  }

  /** Both ends are included. */
  getInteger(min: number, max: number): number {
    return min + (this.getBytes(6).readUIntBE(0, 6) % (max - min + 1));
  }

  getBoolean(truePercent: number): boolean {
    return this.getInteger(1, 100) <= truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('cannot pick from items of length 0');
    return items[this.getInteger(0, items.length - 1)] as Item;
  }

  createId(): string {
    return createUuid({ random: this.getBytes(16) });
  }
}
