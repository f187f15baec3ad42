const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator of numbers between 0 and 1. `seed` must be a positive integer. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
