import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { artworkColors } from '../../theme/artworkColors';
import { ContentColumn } from '../common/Layout';

import { Plant } from './Plant';

const PLANTS = [
  { stage: 'seed', scale: 0.44 },
  { stage: 'sprout', scale: 0.54 },
  { stage: 'bud', scale: 0.7 },
  { stage: 'flower', scale: 1 },
] as const;

export function Moon() {
  return (
    <View aria-hidden>
      <Svg width={54} height={54} viewBox="0 0 54 54">
        <Path d="M31 2 A25 25 0 1 0 51 35 A21 21 0 0 1 31 2Z" fill={artworkColors.moon} />
      </Svg>
    </View>
  );
}

/** Four stages of a plant on green hills. */
export function GardenScene({ plantSize }: { plantSize: number }) {
  return (
    <View aria-hidden>
      <View style={styles.meadow}>
        <Svg width="100%" height="100%" viewBox="0 0 390 72" preserveAspectRatio="none">
          <Path
            d="M0 26 C70 -6 150 0 230 12 C290 20 340 20 390 0 V110 H0Z"
            fill={artworkColors.farHill}
          />
          <Path
            d="M0 52 C80 26 160 30 240 40 C300 46 345 44 390 32 V110 H0Z"
            fill={artworkColors.nearHill}
          />
        </Svg>
      </View>
      <ContentColumn gap="xs" style={styles.plants}>
        {PLANTS.map(({ stage, scale }) => (
          <Plant key={stage} stage={stage} size={plantSize * scale} />
        ))}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  meadow: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 72 },
  plants: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',

    paddingHorizontal: 0,
  },
});
