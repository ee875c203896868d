const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A number from 0 up to 1 that depends only on `seeds`. */
export function computeNoise(...seeds: (string | number)[]): number {
  let state = 1;
  for (const character of seeds.join()) {
    state = (state * MULTIPLIER + character.charCodeAt(0)) % MODULUS;
  }
  // The steps above are linear, so similar seeds give related states; the sine decorrelates them.
  return Math.abs(Math.sin(state) * 10_000) % 1;
}

export function pickEntry<Entry>(
  entries: readonly Entry[],
  ...seeds: (string | number)[]
): Entry {
  return entries[Math.floor(computeNoise(...seeds) * entries.length)] as Entry;
}

/** A whole number within 25% of `mean`. A mean under 1 gives an occasional 1. */
export function varyCount(mean: number, ...seeds: (string | number)[]): number {
  return Math.floor(
    mean * (0.75 + computeNoise(...seeds) / 2) +
      computeNoise(...seeds, "rounding"),
  );
}
