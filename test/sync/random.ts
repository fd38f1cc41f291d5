/** A seeded pseudorandom number generator (SplitMix32). */
export class Random {
  constructor(seed) {
    this.state = seed;
  }

  nextFloat() {
    this.state = (this.state + 0x9e3779b9) | 0;
    let value = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    value = Math.imul(value ^ (value >>> 15), 0x735a2d97);
    return ((value ^ (value >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer from 0 to `bound`, exclusive. */
  nextInteger(bound) {
    return Math.floor(this.nextFloat() * bound);
  }

  nextBoolean(probability = 0.5) {
    return this.nextFloat() < probability;
  }

  nextBytes(length) {
    return Uint8Array.from({ length }, () => this.nextInteger(256));
  }

  nextId() {
    return Buffer.from(this.nextBytes(8)).toString('hex');
  }

  pickItem(items) {
    return items[this.nextInteger(items.length)];
  }
}
