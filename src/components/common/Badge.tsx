import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Layout';

const TONES = {
  neutral: { text: 'textSecondary', fill: 'primaryTint' },
  success: { text: 'successText', fill: 'successTint' },
  seed: { text: 'seedText', fill: 'seedTint' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  leading?: ReactNode;
}

export function Badge({ text, tone = 'neutral', leading }: Props) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[TONES[tone].fill] }]}>
      {leading}
      <AppText variant="captionStrong" color={TONES[tone].text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});
