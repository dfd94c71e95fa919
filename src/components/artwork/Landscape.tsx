import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { artworkColors } from '../../theme/artworkColors';

const STARS = [
  { x: '11%', y: 15, radius: 1, opacity: 0.6 },
  { x: '27%', y: 8, radius: 1, opacity: 0.7 },
  { x: '39%', y: 17, radius: 1.3, opacity: 0.5 },
  { x: '53%', y: 13, radius: 1.5, opacity: 0.5 },
  { x: '64%', y: 9, radius: 1.2, opacity: 0.6 },
  { x: '74%', y: 16, radius: 1, opacity: 0.5 },
  { x: '87%', y: 11, radius: 1, opacity: 0.7 },
  { x: '98.5%', y: 104, radius: 1.4, opacity: 0.5 },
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

export const HORIZON_HEIGHT = 32;

const HORIZON_SHAPE =
  'M0 -1 V22 C70 32 130 30 200 20 C250 13 285 10 320 12 C345 13.5 370 17 390 23 V-1Z';
const FAR_HILLS_SHAPE =
  'M0 22 C70 32 130 30 200 20 C140 2 60 -2 0 14Z M320 12 C345 13.5 370 17 390 23 V6 C365 10 345 12 320 12Z';

/** The wavy lower edge of a header. It is transparent below the wave, so content scrolls under it. */
export function Horizon({ color }: { color: string }) {
  return (
    <View aria-hidden style={styles.horizon}>
      <Svg width="100%" height="100%" viewBox="0 0 390 32" preserveAspectRatio="none">
        <Path d={HORIZON_SHAPE} fill={color} />
        <Path d={FAR_HILLS_SHAPE} fill={artworkColors.highlight} opacity={0.13} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { position: 'absolute', top: 0, left: 0, right: 0, height: 110, pointerEvents: 'none' },
  // The negative margin hides the hairline that pixel rounding leaves above the shape.
  horizon: { height: HORIZON_HEIGHT + 1, marginTop: -1, pointerEvents: 'none' },
});
