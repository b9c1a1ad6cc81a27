export interface Random {
  /** Uniform in [0, 1). */
  nextUniform: () => number;
  /** Normal with mean 0 and standard deviation 1. */
  nextGaussian: () => number;
}

/** A seeded generator (Mulberry32), so that every simulation can be repeated. */
export function createRandom(seed: number): Random {
  let state = seed;
  const nextUniform = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const nextGaussian = () =>
    Math.sqrt(-2 * Math.log(1 - nextUniform())) * Math.cos(2 * Math.PI * nextUniform());
  return { nextUniform, nextGaussian };
}
