import { createHash } from "node:crypto";

/** The same seed gives the same sequence. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, but not including, 1. */
  next() {
    const digest = createHash("sha256")
      .update(`${this.seed}:${this.drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  nextInteger(limit: number) {
    return Math.floor(this.next() * limit);
  }

  pick<Entry>(entries: Entry[]): Entry {
    return entries[this.nextInteger(entries.length)]!;
  }

  pickWeighted<Entry>(entries: [weight: number, entry: Entry][]): Entry {
    let remainder =
      this.next() * entries.reduce((total, [weight]) => total + weight, 0);
    return entries.find(([weight]) => (remainder -= weight) < 0)![1];
  }
}
