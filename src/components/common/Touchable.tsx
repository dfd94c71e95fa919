import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader announces. It is required, so that no control can lack one. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && (isMotionReduced ? styles.dimmed : styles.scaled)]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { opacity: 0.88, transform: [{ scale: 0.97 }] },
});
