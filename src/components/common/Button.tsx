import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName, Gradients } from '../../theme/colors';
import { radius, shadows, sizes, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Appearance {
  text: ColorName;
  fill: ColorName;
  gradient?: keyof Gradients;
}

const APPEARANCES = {
  primary: { text: 'onPrimary', fill: 'primary', gradient: 'primary' },
  accent: { text: 'onBright', fill: 'onSkyAccent', gradient: 'accent' },
  secondary: { text: 'primary', fill: 'primaryTint' },
  ghost: { text: 'primary', fill: 'transparent' },
  danger: { text: 'danger', fill: 'dangerTint' },
  sky: { text: 'onSky', fill: 'skyOverlay' },
  skyGhost: { text: 'onSky', fill: 'transparent' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { text: 'textSecondary', fill: 'primaryTint' };

interface Props {
  title: string;
  onPress: () => void;
  /** Replaces `title` for screen readers where several buttons share one title. */
  label?: string;
  variant?: keyof typeof APPEARANCES;
  size?: 'large' | 'small';
  accessibilityHint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  size = 'large',
  accessibilityHint,
  icon,
  trailing,
  isIconOnly,
  isDisabled,
  isBusy,
  style,
}: Props) {
  const { colors, gradients } = useTheme();
  const appearance: Appearance = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  const isLarge = size === 'large' && !isIconOnly;

  return (
    <Touchable
      label={label}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        isIconOnly && styles.iconOnly,
        isLarge && appearance.gradient === 'accent' && styles.glowing,
        { backgroundColor: colors[appearance.fill] },
        style,
      ]}
    >
      {appearance.gradient && (
        <LinearGradient
          colors={gradients[appearance.gradient]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {isBusy && <ActivityIndicator color={colors[appearance.text]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={appearance.text} />}
      {!isIconOnly && (
        <AppText variant={isLarge ? 'cardTitle' : 'bodyStrong'} color={appearance.text} isCentered>
          {title}
        </AppText>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  large: { minHeight: sizes.button },
  iconOnly: { width: sizes.touchTarget, paddingHorizontal: 0 },
  glowing: { boxShadow: shadows.accent },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.tile },
});
