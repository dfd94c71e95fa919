import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { TouchableCard } from '../../components/common/Card';
import { ItemSummary } from '../../components/common/ItemSummary';
import { Column, Row } from '../../components/common/Layout';
import { Section } from '../../components/common/Section';
import { EmojiTile } from '../../components/common/Tile';
import type { MissionOverview } from '../../domain/overview';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/spacing';
import { TodayStateBadge } from '../shared/TodayStateBadge';

interface Props {
  overview: MissionOverview;
  onPress: () => void;
}

export function DueMissionRow({ overview: { mission, todayState, mastery }, onPress }: Props) {
  const { t } = useI18n();
  const isDone = todayState === 'done';
  const streakText = t('mission.streak', { count: mastery.streak });
  return (
    <TouchableCard
      label={[mission.title, t(isDone ? 'dayState.done' : 'dayState.notYet'), streakText].join(
        ', ',
      )}
      accessibilityHint={t('today.openReviewHint')}
      onPress={onPress}
    >
      <ItemSummary
        leading={<EmojiTile emoji={mission.icon} />}
        title={mission.title}
        caption={streakText}
        accessory={<TodayStateBadge isDone={isDone} />}
      />
    </TouchableCard>
  );
}

export function NotTodayGroup({ overviews }: { overviews: MissionOverview[] }) {
  const { t, formatSchedule } = useI18n();
  if (overviews.length === 0) return null;
  return (
    <Section label={t('today.notToday')}>
      {overviews.map(({ mission, mastery }) => (
        <Row key={mission.id} style={styles.quietRow}>
          <EmojiTile emoji={mission.icon} size={40} />
          <Column isFlexible>
            <AppText variant="bodyStrong" color="textSecondary">
              {mission.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {`${formatSchedule(mission.weekdays)} · ${t('mission.streak', { count: mastery.streak })}`}
            </AppText>
          </Column>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ quietRow: { paddingHorizontal: spacing.xs } });
