import { getFlowerStyle } from '../../components/artwork/flowerStyle';
import { Plant } from '../../components/artwork/Plant';
import { SeedBurst } from '../../components/artwork/SeedBurst';
import { SeedIcon } from '../../components/artwork/SeedIcon';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CelebrationScreen } from '../../components/common/CelebrationScreen';
import { Emoji } from '../../components/common/Emoji';
import { Column, Row } from '../../components/common/Layout';
import { listMissionOverviews } from '../../domain/overview';
import { findNextChildToReview } from '../../domain/reviewDates';
import { getTargetReward } from '../../domain/rewards';
import type { Mission } from '../../domain/schemas';
import { getBalance } from '../../domain/seeds';
import { useChild, useFamilyData, useToday } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { MissionTitle } from '../progress/MissionTitle';
import { ValidateButton } from '../progress/ValidateButton';
import { GoalCard } from '../shared/GoalCard';
import { DoneButton } from '../shared/HeaderButtons';
import { useReviewPreparation } from '../shared/useOpenReview';
import { RollingCount } from './RollingCount';

function ReadyToValidateCard({ mission }: { mission: Mission }) {
  const { t } = useI18n();
  return (
    <Card>
      <Row>
        <Plant stage="flower" size={72} flowerStyle={getFlowerStyle(mission.id)} />
        <Column isFlexible gap="xs">
          <Row>
            <Badge text={t('mastery.ready')} tone="seed" />
          </Row>
          <MissionTitle mission={mission} />
        </Column>
      </Row>
      <ValidateButton mission={mission} variant="primary" />
    </Card>
  );
}

export function ReviewResultScreen({ route, navigation }: ScreenProps<'ReviewResult'>) {
  const { childId, date, earnedCount, doneCount } = route.params;
  const { t } = useI18n();
  const prepareReview = useReviewPreparation();
  const data = useFamilyData();
  const today = useToday();
  const child = useChild(childId);
  if (!child) return null;

  const balance = getBalance(data, childId);
  const targetReward = getTargetReward(data, child);
  const nextChild = findNextChildToReview(data, childId, date);
  const eligibleMissions = listMissionOverviews(data, childId, today).filter(
    ({ mastery }) => mastery.isEligible,
  );
  const noGainTitle = doneCount > 0 ? 'review.savedTitle' : 'review.noSeedTitle';

  function renderIllustration(size: number) {
    if (earnedCount <= 0)
      return <Plant stage={doneCount > 0 ? 'leaves' : 'seed'} size={size} isCropped />;
    return (
      <>
        <SeedBurst size={size}>
          <SeedIcon size={size / 2} />
        </SeedBurst>
        <RollingCount count={earnedCount} label={t('review.earned', { count: earnedCount })} />
      </>
    );
  }

  return (
    <CelebrationScreen
      renderIllustration={renderIllustration}
      hasManyCards={eligibleMissions.length + (targetReward ? 1 : 0) > 1}
      title={t(earnedCount > 0 ? 'review.earnedTitle' : noGainTitle, { name: child.name })}
      messages={[
        doneCount > 0 ? t('review.balance', { count: balance }) : t('review.noSeedMessage'),
      ]}
      footer={
        <>
          {nextChild && (
            <Button
              title={t('review.next', { name: nextChild.name })}
              trailing={<Emoji emoji={nextChild.avatar} size={20} />}
              variant="accent"
              onPress={() => navigation.replace('Review', prepareReview(nextChild.id, date))}
            />
          )}
          <DoneButton isSecondary={!!nextChild} />
        </>
      }
    >
      {eligibleMissions.map(({ mission }) => (
        <ReadyToValidateCard key={mission.id} mission={mission} />
      ))}
      {targetReward && <GoalCard reward={targetReward} balance={balance} />}
    </CelebrationScreen>
  );
}
