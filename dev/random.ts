/** Returns a seeded generator of numbers from 0 to 1 (Park–Miller). `seed` is a positive integer. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
