import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { artworkColors } from '../../theme/artworkColors';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

const STARS = [
  { x: '11%', y: 15, radius: 1, opacity: 0.6 },
  { x: '27%', y: 8, radius: 1, opacity: 0.7 },
  { x: '39%', y: 17, radius: 1.3, opacity: 0.5 },
  { x: '53%', y: 50, radius: 1.5, opacity: 0.5 },
  { x: '64%', y: 9, radius: 1.2, opacity: 0.6 },
  { x: '74%', y: 16, radius: 1, opacity: 0.5 },
  { x: '87%', y: 11, radius: 1, opacity: 0.7 },
  { x: '98%', y: 104, radius: 1.4, opacity: 0.5 },
];

export function Stars() {
  return (
    <View aria-hidden style={styles.stars}>
      <Svg width="100%" height="100%">
        {STARS.map(({ x, y, radius, opacity }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={radius}
            fill={artworkColors.highlight}
            opacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The wavy edge between the sky and the page. */
export function Hills() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.hills}>
      <Svg width="100%" height="100%" viewBox="0 0 390 36" preserveAspectRatio="none">
        <Path
          d="M0 14 C50 0 110 0 180 12 C250 24 320 22 390 8 V36 H0Z"
          fill={colors.background}
          opacity={0.14}
        />
        <Path
          d="M0 22 C70 32 130 30 200 20 C270 10 330 8 390 23 V37 H0Z"
          fill={colors.background}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { position: 'absolute', top: 0, left: 0, right: 0, height: 110, pointerEvents: 'none' },
  // The negative margin hides the hairline that pixel rounding leaves under the shape.
  hills: { height: 36, marginTop: spacing.sm, marginBottom: -1 },
});
