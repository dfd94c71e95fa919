import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { PlantStage } from '../../domain/mastery';
import { artworkColors as colors } from '../../theme/artworkColors';
import { DEFAULT_FLOWER_STYLE, type FlowerStyle } from './flowerStyle';
import { SEED_OUTLINE } from './SeedIcon';

const WIDTH = 100;
const HEIGHT = 120;

interface StageShape {
  /** The highest drawn point, for cropping. */
  top: number;
  stemTop?: number;
  /** A negative scale points the leaf to the left. */
  leaves: { y: number; scale: number }[];
}

const STAGE_SHAPES: Record<PlantStage, StageShape> = {
  seed: { top: 58, leaves: [] },
  sprout: {
    top: 58,
    stemTop: 78,
    leaves: [
      { y: 80, scale: 0.75 },
      { y: 81, scale: -0.65 },
    ],
  },
  leaves: {
    top: 34,
    stemTop: 52,
    leaves: [
      { y: 86, scale: -0.95 },
      { y: 76, scale: 1 },
      { y: 55, scale: -0.65 },
      { y: 54, scale: 0.7 },
    ],
  },
  bud: {
    top: 8,
    stemTop: 42,
    leaves: [
      { y: 88, scale: -1 },
      { y: 76, scale: 1.05 },
    ],
  },
  flower: {
    top: 0,
    stemTop: 42,
    leaves: [
      { y: 92, scale: -1 },
      { y: 86, scale: 1.05 },
    ],
  },
};

function Leaf({ y, scale }: { y: number; scale: number }) {
  return (
    <G transform={`translate(49 ${y}) scale(${scale} ${Math.abs(scale)})`}>
      <Path
        d="M0 0 C2 -14 14 -21 29 -19 C29 -5 17 3 0 0Z"
        fill={scale < 0 ? colors.leaf : colors.leafLight}
      />
      <Path
        d="M2 -1 Q12 -6 21 -14"
        stroke={colors.highlight}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
    </G>
  );
}

function Face({ y }: { y: number }) {
  return (
    <G transform={`translate(50 ${y})`}>
      <Circle cx={-4.2} r={1.6} fill={colors.face} />
      <Circle cx={4.2} r={1.6} fill={colors.face} />
      <Path d="M-3.2 4.5 Q0 7.7 3.2 4.5" stroke={colors.face} strokeWidth={1.5} />
    </G>
  );
}

function PlantedSeed() {
  return (
    <>
      <G transform="translate(28.4 62) scale(1.8)" stroke={colors.seedOutline}>
        <Path d={SEED_OUTLINE} fill={colors.seed} strokeWidth={1.1} strokeLinejoin="round" />
        <Path d="M12 4.6 V9.6 M10.2 6.6 L9 10.2 M13.8 6.6 L15 10.2" />
      </G>
      <Face y={88.5} />
    </>
  );
}

function Bud({ petal }: FlowerStyle) {
  return (
    <>
      <Path d="M50 14 C62 24 64 42 50 45 C36 42 38 24 50 14Z" fill={petal} />
      <Path
        d="M38 33 C44 34 48 38 50 42 C52 38 56 34 62 33 C62 43 56 48 50 48 C44 48 38 43 38 33Z"
        fill={colors.leaf}
      />
    </>
  );
}

function Blossom({ petal, petalCount }: FlowerStyle) {
  return (
    <>
      {Array.from({ length: petalCount }, (_, index) => (
        <Ellipse
          key={index}
          cx={50}
          cy={16}
          rx={62 / petalCount}
          ry={13}
          fill={petal}
          stroke={colors.highlight}
          strokeOpacity={0.35}
          transform={`rotate(${(360 / petalCount) * index} 50 33)`}
        />
      ))}
      <Circle cx={50} cy={33} r={12} fill={colors.gold} />
      <Face y={31.5} />
    </>
  );
}

interface Props {
  stage: PlantStage;
  /** The height. */
  size: number;
  flowerStyle?: FlowerStyle;
  /** Drops the empty space above a young plant, so that it can be centred. */
  isCropped?: boolean;
}

export function Plant({ stage, size, flowerStyle = DEFAULT_FLOWER_STYLE, isCropped }: Props) {
  const { top, stemTop, leaves } = STAGE_SHAPES[stage];
  const viewTop = isCropped ? top : 0;
  const width = isCropped ? size * 1.1 : (size * WIDTH) / HEIGHT;
  return (
    <View aria-hidden>
      <Svg width={width} height={size} viewBox={`0 ${viewTop} ${WIDTH} ${HEIGHT - viewTop}`}>
        <G fill="none" strokeLinecap="round">
          <Ellipse cx={50} cy={108} rx={34} ry={9} fill={colors.soil} />
          <Ellipse cx={50} cy={104} rx={28} ry={8} fill={colors.soilTop} />
          <Circle cx={36} cy={106} r={1.8} fill={colors.soil} />
          <Circle cx={63} cy={104} r={1.5} fill={colors.soil} />
          {stemTop !== undefined && (
            <Path
              d={`M50 103 Q47 ${(103 + stemTop) / 2} 50 ${stemTop}`}
              stroke={colors.stem}
              strokeWidth={4.5}
            />
          )}
          {leaves.map((leaf) => (
            <Leaf key={leaf.y} {...leaf} />
          ))}
          {stage === 'seed' && <PlantedSeed />}
          {stage === 'bud' && <Bud {...flowerStyle} />}
          {stage === 'flower' && <Blossom {...flowerStyle} />}
        </G>
      </Svg>
    </View>
  );
}
