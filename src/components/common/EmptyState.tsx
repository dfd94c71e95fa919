import { StyleSheet } from 'react-native';

import type { PlantStage } from '../../domain/mastery';
import { spacing } from '../../theme/spacing';
import { useScreenSize, useTheme } from '../../theme/useTheme';
import { Plant } from '../artwork/Plant';
import { AppText } from './AppText';
import { Button } from './Button';
import { Emoji } from './Emoji';

import { Column } from './Layout';
import { Tile } from './Tile';

interface Props {
  title: string;
  message: string;
  /** Replaces the plant. */
  emoji?: string;
  stage?: PlantStage;
  /** For a state that has more content under it. */
  isCompact?: boolean;
  action?: { title: string; onPress: () => void };
}

export function EmptyState({ title, message, emoji, stage = 'seed', isCompact, action }: Props) {
  const { colors } = useTheme();
  const isSmall = useScreenSize().isShort || isCompact;
  const size = isSmall ? 104 : 188;
  return (
    <Column gap="sm" isCentered style={[styles.container, !isSmall && styles.spacious]}>
      <Tile size={size} backgroundColor={colors.seedTint} isRound>
        {emoji ? (
          <Emoji emoji={emoji} size={size * 0.46} />
        ) : (
          <Plant stage={stage} size={size * 0.72} isCropped />
        )}
      </Tile>
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button icon="add" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  spacious: { paddingTop: spacing.xxxl + spacing.lg },
  title: { maxWidth: 270, marginTop: spacing.sm },
  action: { width: '100%', maxWidth: 320, marginTop: spacing.md },
});
