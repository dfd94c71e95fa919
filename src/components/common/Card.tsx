import { View, type ViewProps } from 'react-native';

import { radius, shadows, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** `isHighlighted` is the green look of a mission that is done. */
export function TouchableCard({
  isHighlighted,
  style,
  ...touchableProps
}: TouchableProps & { isHighlighted?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...touchableProps}
    />
  );
}

/** The translucent card inside a header. */
export function SkyCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.skyCard, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.successBorder, backgroundColor: colors.successTint },
  skyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.skyOverlay,
  },
}));
