import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { TouchableCard } from '../../components/common/Card';
import { Emoji } from '../../components/common/Emoji';
import { GridScreen } from '../../components/common/GridScreen';
import { Icon } from '../../components/common/Icon';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Tile } from '../../components/common/Tile';
import { getTodayOverview, type MissionOverview } from '../../domain/overview';
import { useFamilyData, useSelectedChild, useToday } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { useSpeech } from '../../hooks/useSpeech';
import { capitalizeText } from '../../i18n/formatters';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { LeaveChildViewButton } from '../childView/LeaveChildViewButton';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { GoalCard } from '../shared/GoalCard';
import { NoChildScreen } from '../shared/NoChildScreen';
import { TodayStateBadge } from '../shared/TodayStateBadge';
import { useOpenReview } from '../shared/useOpenReview';
import { NothingDueState } from './NothingDueState';
import { TodaySummary } from './TodaySummary';

interface TileProps {
  overview: MissionOverview;
  speakText: ((text: string) => void) | null;
  onPress: () => void;
}

function MissionTile({ overview: { mission, todayState }, speakText, onPress }: TileProps) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const isDone = todayState === 'done';
  return (
    <View style={styles.cell}>
      <TouchableCard
        label={`${mission.title}, ${t(isDone ? 'dayState.done' : 'dayState.notYet')}`}
        accessibilityHint={t('today.openReviewHint')}
        isHighlighted={isDone}
        style={styles.tile}
        onPress={onPress}
      >
        <Emoji emoji={mission.icon} size={56} />
        <AppText variant="cardTitle" isCentered isFixedSize style={styles.title}>
          {mission.title}
        </AppText>
        <TodayStateBadge isDone={isDone} />
        {isDone && (
          <View style={styles.thumb}>
            <Tile size={30} backgroundColor={colors.successFill} isRound>
              <Icon name="thumbs-up" size={16} color="onSuccess" />
            </Tile>
          </View>
        )}
      </TouchableCard>
      {speakText && (
        <Button
          title={t('childView.readAloud', { title: mission.title })}
          icon="volume-medium-outline"
          isIconOnly
          variant="ghost"
          style={styles.speaker}
          onPress={() => speakText(mission.title)}
        />
      )}
    </View>
  );
}

export function ChildTodayScreen() {
  const { t, formatDate } = useI18n();
  const speakText = useSpeech();
  const openReview = useOpenReview();
  const data = useFamilyData();
  const today = useToday();
  const child = useSelectedChild();
  if (!child) return <NoChildScreen title={t('common.today')} />;

  const overview = getTodayOverview(data, child, today);
  const { dueMissions, targetReward } = overview;
  const startReview = () => openReview(child.id);

  return (
    <GridScreen
      header={
        <ScreenHeader
          title={t('childView.greeting', { name: child.name })}
          subtitle={capitalizeText(formatDate(today, 'weekday'))}
          trailing={<LeaveChildViewButton />}
        >
          <ChildSwitcher />
          <TodaySummary overview={overview} />
        </ScreenHeader>
      }
      items={dueMissions}
      getKey={({ mission }) => mission.id}
      renderItem={(item) => (
        <MissionTile overview={item} speakText={speakText} onPress={startReview} />
      )}
      after={
        <>
          {dueMissions.length === 0 && <NothingDueState child={child} overview={overview} />}
          {targetReward && <GoalCard reward={targetReward} balance={overview.balance} />}
        </>
      }
      footer={
        dueMissions.length > 0 && (
          <Button
            title={t('today.startReview')}
            icon="moon"
            variant="accent"
            onPress={startReview}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1 },
  thumb: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  speaker: { position: 'absolute', top: 0, right: 0 },
});
