import { createHash } from 'node:crypto';

import { RandomValues } from '../contract/random/RandomValues';

const BLOCK_LENGTH = 16_384;

/** Hashes once per block and not once per value, because a seed draws tens of thousands. */
export class BufferedRandom extends RandomValues {
  private block = Buffer.alloc(0);
  private offset = 0;

  override getBytes(length: number): Buffer {
    if (this.offset + length > this.block.length) {
      const hash = createHash('shake256', { outputLength: BLOCK_LENGTH });
      this.block = hash.update(super.getBytes(32)).digest();
      this.offset = 0;
    }
    this.offset += length;
    return this.block.subarray(this.offset - length, this.offset);
  }
}
