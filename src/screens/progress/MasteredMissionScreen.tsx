import { FlowerBadge } from '../../components/artwork/FlowerBadge';
import { CelebrationScreen } from '../../components/common/CelebrationScreen';
import { getMissionDoneCount } from '../../domain/checkIndex';
import { getTimestampDate } from '../../domain/dates';
import { hasActiveCopy } from '../../domain/missions';
import { useFamilyData, useIsChildView, useMission } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { DoneButton } from '../shared/HeaderButtons';
import { RestartButton } from './RestartButton';

export function MasteredMissionScreen({ route, navigation }: ScreenProps<'MasteredMission'>) {
  const { t, formatDate } = useI18n();
  const data = useFamilyData();
  const isChildView = useIsChildView();
  const mission = useMission(route.params.missionId);
  if (!mission) return null;

  const isRestarted = hasActiveCopy(data, mission);
  const canRestart = !isChildView && !isRestarted;
  const masteredDate =
    mission.masteredAt && formatDate(getTimestampDate(mission.masteredAt), 'full');
  return (
    <CelebrationScreen
      renderIllustration={(size) => <FlowerBadge mission={mission} size={size} />}
      title={mission.title}
      messages={[
        ...(masteredDate ? [t('gallery.masteredOn', { date: masteredDate })] : []),
        t('gallery.timesDone', { count: getMissionDoneCount(data, mission.id) }),
        ...(isRestarted ? [t('gallery.growingAgain')] : []),
      ]}
      footer={
        <>
          {canRestart && (
            <RestartButton
              missionId={mission.id}
              title={t('mission.startAgain')}
              variant="accent"
              onRestarted={() => navigation.popTo('Home', { screen: 'Today' })}
            />
          )}
          <DoneButton isSecondary={canRestart} />
        </>
      }
    />
  );
}
