import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { artworkColors } from '../../theme/artworkColors';
import { radius, shadows } from '../../theme/spacing';
import { EmojiTile } from '../common/Tile';
import { getFlowerStyle, type FlowerStyle } from './flowerStyle';
import { Plant } from './Plant';

const BLOOM_DELAY_MS = 500;

function BloomingPlant({ size, flowerStyle }: { size: number; flowerStyle: FlowerStyle }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(BLOOM_DELAY_MS, withSpring(1, { duration: 900, dampingRatio: 0.55 })));
  }, [progress]);
  const budAnimation = useAnimatedStyle(() => ({ opacity: 1 - Math.min(1, progress.get()) }));
  const flowerAnimation = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));
  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, budAnimation]}>
        <Plant stage="bud" size={size} flowerStyle={flowerStyle} />
      </Animated.View>
      <Animated.View style={[styles.flower, flowerAnimation]}>
        <Plant stage="flower" size={size} flowerStyle={flowerStyle} />
      </Animated.View>
    </View>
  );
}

interface Props {
  mission: { id: string; icon: string };
  size: number;
  /** Opens the bud into its flower on mount. */
  isBlooming?: boolean;
}

export function FlowerBadge({ mission, size, isBlooming }: Props) {
  const flowerStyle = getFlowerStyle(mission.id);
  const plantProps = { size: size * 0.78, flowerStyle };
  return (
    <View style={{ width: size, height: size }}>
      <View style={[styles.ring, { backgroundColor: flowerStyle.backdrop }]}>
        {isBlooming ? <BloomingPlant {...plantProps} /> : <Plant stage="flower" {...plantProps} />}
      </View>
      <View style={styles.icon}>
        <EmojiTile emoji={mission.icon} size={size * 0.34} tint="onSky" isRound />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: artworkColors.gold,
    borderRadius: radius.round,
  },
  flower: { transformOrigin: 'bottom' },
  icon: {
    position: 'absolute',
    right: -4,
    bottom: 0,
    borderRadius: radius.round,
    boxShadow: shadows.raised,
  },
});
