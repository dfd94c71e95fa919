import { StyleSheet, View, type ViewProps } from 'react-native';

import { sizes, spacing } from '../../theme/spacing';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Row({
  gap = 'md',
  isWrapping,
  style,
  ...viewProps
}: Props & { isWrapping?: boolean }) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

interface ColumnProps extends Props {
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
  isCentered?: boolean;
}

export function Column({ gap, isFlexible, isCentered, style, ...viewProps }: ColumnProps) {
  return (
    <View
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Adds the screen's side margins, and centres the content on a tablet. */
export function ContentColumn({ gap = 'md', style, ...viewProps }: Props) {
  return <Column gap={gap} style={[styles.content, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  centered: { alignItems: 'center' },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
