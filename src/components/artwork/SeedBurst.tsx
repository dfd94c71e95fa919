import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { artworkColors } from '../../theme/artworkColors';
import { SeedIcon } from './SeedIcon';

/** Offsets and sizes are fractions of the burst's size. */
const PARTICLES = [
  { x: 0, y: -0.46, size: 0.11, rotation: 0 },
  { x: 0.62, y: -0.26, size: 0.16, rotation: 20 },
  { x: 0.54, y: 0.32, size: 0.12, rotation: -50 },
  { x: -0.46, y: 0.34, size: 0.1, rotation: 40 },
  { x: -0.6, y: -0.18, size: 0.14, rotation: -28 },
];

interface ParticleProps {
  particle: (typeof PARTICLES)[number];
  burstSize: number;
  progress: SharedValue<number>;
}

function Particle({ particle, burstSize, progress }: ParticleProps) {
  const animation = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { translateX: particle.x * burstSize * progress.get() },
      { translateY: particle.y * burstSize * progress.get() },
      { rotate: `${particle.rotation * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.layer, animation]}>
      <SeedIcon size={particle.size * burstSize} />
    </Animated.View>
  );
}

/** Scatters seeds around `children`, in front of a glow. */
export function SeedBurst({ size, children }: { size: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 900, dampingRatio: 0.6 }));
  }, [progress]);
  const centerAnimation = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));

  return (
    <View aria-hidden style={[styles.burst, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.layer}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={artworkColors.gold} stopOpacity={0.5} />
            <Stop offset={1} stopColor={artworkColors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={46} fill="url(#glow)" />
      </Svg>
      {PARTICLES.map((particle) => (
        <Particle key={particle.x} particle={particle} burstSize={size} progress={progress} />
      ))}
      <Animated.View style={centerAnimation}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
