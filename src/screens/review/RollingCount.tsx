import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/common/AppText';
import { typography } from '../../theme/typography';

const LINE_HEIGHT = typography.display.lineHeight;
const ROLL_DURATION_MS = 900;

/** Rolls a column of numbers up to `count`, like an odometer, on the UI thread. */
export function RollingCount({ count, label }: { count: number; label: string }) {
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(
      withTiming(-count * LINE_HEIGHT, {
        duration: ROLL_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [offset, count]);
  const animation = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View accessible role="group" aria-label={label} style={styles.viewport}>
      <Animated.View aria-hidden style={[{ height: (count + 1) * LINE_HEIGHT }, animation]}>
        {Array.from({ length: count + 1 }, (_, value) => (
          <AppText
            key={value}
            variant="display"
            color="onSkyAccent"
            isCentered
            allowFontScaling={false}
          >
            {`+${value}`}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { height: LINE_HEIGHT, alignSelf: 'stretch', overflow: 'hidden' },
});
