import { FlowerBadge } from '../../components/artwork/FlowerBadge';
import { Button } from '../../components/common/Button';
import { CelebrationScreen } from '../../components/common/CelebrationScreen';
import { useChild, useIsChildView, useMission } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { DoneButton } from '../shared/HeaderButtons';
import { RestartButton } from './RestartButton';

export function BloomScreen({ route, navigation }: ScreenProps<'Bloom'>) {
  const { t } = useI18n();
  const isChildView = useIsChildView();
  const mission = useMission(route.params.missionId);
  const child = useChild(mission?.childId);
  if (!mission || !child) return null;

  return (
    <CelebrationScreen
      renderIllustration={(size) => <FlowerBadge mission={mission} size={size} isBlooming />}
      title={t('mastery.bloomTitle', { name: child.name })}
      messages={[t('mastery.bloomMessage', { title: mission.title })]}
      footer={
        <>
          {!isChildView && (
            <>
              <Button
                title={t('mastery.nextMission')}
                variant="accent"
                onPress={() => navigation.replace('MissionEditor', { childId: child.id })}
              />
              <RestartButton
                missionId={mission.id}
                title={t('mastery.keepGoing')}
                variant="sky"
                onRestarted={navigation.goBack}
              />
            </>
          )}
          <DoneButton isSecondary={!isChildView} />
        </>
      }
    />
  );
}
