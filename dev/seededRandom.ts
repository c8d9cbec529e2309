export type SeededRandom = {
  /** Returns a number from 0 up to, and not including, 1. */
  getRatio: () => number;
  createId: () => string;
};

/** A Park–Miller generator. The same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): SeededRandom {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 1) % modulus;

  function getRatio() {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  }

  function createHex(length: number) {
    return Math.floor(getRatio() * 16 ** length)
      .toString(16)
      .padStart(length, "0");
  }

  return {
    getRatio,
    createId: () =>
      `${createHex(4)}${createHex(4)}-${createHex(4)}-4${createHex(3)}-8${createHex(3)}-${createHex(6)}${createHex(6)}`,
  };
}
