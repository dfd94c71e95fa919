/** A Park–Miller generator: the same seed always gives the same family. */
export function createRandom(seed: number) {
  const modulus = 2_147_483_647;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  function createHexWord(): string {
    return Math.floor(getFraction() * 0x1_0000_0000)
      .toString(16)
      .padStart(8, '0');
  }

  /** Has the length and shape of a UUID, so that sizes match real data. */
  function createId(): string {
    const hex = [createHexWord(), createHexWord(), createHexWord(), createHexWord()].join('');
    return [
      hex.slice(0, 8),
      hex.slice(8, 12),
      hex.slice(12, 16),
      hex.slice(16, 20),
      hex.slice(20),
    ].join('-');
  }

  return { getFraction, createId };
}
