import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

interface Props {
  /** From 0 to 1. The text beside the bar states the same value for screen readers. */
  fraction: number;
  trackColor?: ColorName;
}

export function ProgressBar({ fraction, trackColor = 'border' }: Props) {
  const { colors, gradients } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <LinearGradient
        colors={gradients.accent}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, marginVertical: spacing.xs, borderRadius: radius.round },
  fill: { height: '100%', borderRadius: radius.round },
});
