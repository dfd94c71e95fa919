import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChipColors = Record<'selected' | 'unselected', { text: ColorName; fill: ColorName }>;

const SURFACES = {
  page: {
    selected: { text: 'onPrimary', fill: 'primary' },
    unselected: { text: 'text', fill: 'primaryTint' },
  },
  sky: {
    selected: { text: 'onBright', fill: 'onSky' },
    unselected: { text: 'onSky', fill: 'skyOverlay' },
  },
} satisfies Record<string, ChipColors>;

interface Props extends Pick<ViewProps, 'onLayout'> {
  title: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  surface?: keyof typeof SURFACES;
  leading?: ReactNode;
}

export function Chip({
  title,
  role = 'button',
  isSelected,
  surface = 'page',
  leading,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  const { text, fill } = SURFACES[surface][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable
      label={title}
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, !!leading && styles.withLeading, { backgroundColor: colors[fill] }]}
      {...touchableProps}
    >
      {leading}
      <AppText variant="bodyStrong" color={text} numberOfLines={1}>
        {title}
      </AppText>
    </Touchable>
  );
}

interface ChipScrollerProps {
  label: string;
  role?: 'group' | 'radiogroup';
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A row of chips that scrolls past the screen's side margins. */
export function ChipScroller({ label, role = 'group', ref, children }: ChipScrollerProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
  },
  withLeading: { paddingLeft: 6 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
