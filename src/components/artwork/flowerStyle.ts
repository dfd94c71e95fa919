import { FLOWER_COLORS } from '../../theme/artworkColors';

const MIN_PETAL_COUNT = 5;
const PETAL_COUNT_VARIANTS = 5;
const HASH_MODULUS = 1_000_003;

export const DEFAULT_FLOWER_STYLE = { ...FLOWER_COLORS[0], petalCount: 6 };

export interface FlowerStyle {
  petal: string;
  backdrop: string;
  petalCount: number;
}

/** Follows from the id alone, so that a badge never changes. */
export function getFlowerStyle(missionId: string): FlowerStyle {
  const hash = Array.from(missionId).reduce(
    (value, character) => (value * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return {
    ...(FLOWER_COLORS[hash % FLOWER_COLORS.length] ?? DEFAULT_FLOWER_STYLE),
    petalCount: MIN_PETAL_COUNT + (hash % PETAL_COUNT_VARIANTS),
  };
}
