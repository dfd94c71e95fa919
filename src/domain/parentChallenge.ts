// No multiple of 10 or 11, and no small multiplier: a young child can work those out.
const MULTIPLICANDS = [13, 14, 16, 17, 18, 19, 23, 24, 26, 27, 28, 29, 34, 36, 37, 38, 39];
const MULTIPLIERS = [6, 7, 8, 9];

interface Challenge {
  multiplicand: number;
  multiplier: number;
}

/** `getRandom` returns a number from 0 inclusive to 1 exclusive. */
export function createChallenge(getRandom: () => number): Challenge {
  const pickValue = (values: number[]) => Number(values[Math.floor(getRandom() * values.length)]);
  return { multiplicand: pickValue(MULTIPLICANDS), multiplier: pickValue(MULTIPLIERS) };
}

export function isCorrectAnswer({ multiplicand, multiplier }: Challenge, answer: string): boolean {
  return Number(answer) === multiplicand * multiplier;
}
