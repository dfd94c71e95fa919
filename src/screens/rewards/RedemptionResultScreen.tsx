import { SeedBurst } from '../../components/artwork/SeedBurst';
import { CelebrationScreen } from '../../components/common/CelebrationScreen';
import { Emoji } from '../../components/common/Emoji';
import { getRewardIcon } from '../../domain/rewards';
import { getBalance } from '../../domain/seeds';
import { useChild, useFamilyData, useReward } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { DoneButton } from '../shared/HeaderButtons';

export function RedemptionResultScreen({ route }: ScreenProps<'RedemptionResult'>) {
  const { t } = useI18n();
  const data = useFamilyData();
  const child = useChild(route.params.childId);
  const reward = useReward(route.params.rewardId);
  if (!child || !reward) return null;

  return (
    <CelebrationScreen
      renderIllustration={(size) => (
        <SeedBurst size={size}>
          <Emoji emoji={getRewardIcon(reward)} size={size * 0.44} />
        </SeedBurst>
      )}
      title={t('reward.celebrationTitle', { name: child.name })}
      messages={[reward.title, t('review.balance', { count: getBalance(data, child.id) })]}
      footer={<DoneButton />}
    />
  );
}
