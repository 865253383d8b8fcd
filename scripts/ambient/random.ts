/** Returns a uniform value in [minimum, maximum). */
export type Random = (minimum: number, maximum: number) => number;

/** Uses a 32-bit linear congruential generator, because Math.random accepts no seed. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (minimum, maximum) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + ((maximum - minimum) * state) / 2 ** 32;
  };
}
