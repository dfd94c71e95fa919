import { useState } from 'react';

import { SeedIcon } from '../../components/artwork/SeedIcon';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Layout';
import { ListScreen } from '../../components/common/ListScreen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/Section';
import { listRedemptions, listRewards } from '../../domain/rewards';
import { getBalance } from '../../domain/seeds';
import { useFamilyData, useSelectedChild } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { radius, sizes, spacing } from '../../theme/spacing';
import { createThemedStyles, useScreenSize } from '../../theme/useTheme';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { HeaderButton } from '../shared/HeaderButtons';
import { useAppNavigation } from '../shared/useAppNavigation';
import { RedemptionRow } from './RedemptionRow';
import { RewardCard } from './RewardCard';

const INITIAL_HISTORY_LENGTH = 5;
const HISTORY_STEP = 50;

function BalancePill({ balance }: { balance: number }) {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <Row
      gap="xs"
      accessible
      role="group"
      aria-label={t('common.seeds', { count: balance })}
      style={styles.balance}
    >
      <SeedIcon size={22} />
      <AppText variant="cardTitle" color="onSky" isFixedSize>
        {balance}
      </AppText>
    </Row>
  );
}

export function RewardsScreen() {
  const { t } = useI18n();
  const { isNarrow } = useScreenSize();
  const navigation = useAppNavigation();
  const data = useFamilyData();
  const child = useSelectedChild();
  const [historyLength, setHistoryLength] = useState(INITIAL_HISTORY_LENGTH);
  const rewards = listRewards(data);
  const redemptions = child ? listRedemptions(data, child.id) : [];
  const balance = child ? getBalance(data, child.id) : 0;
  const addAction = {
    title: t('reward.add'),
    onPress: () => navigation.navigate('RewardEditor', {}),
  };

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('tabs.Rewards')}
          subtitle={child && isNarrow ? t('common.seeds', { count: balance }) : undefined}
          trailing={
            <>
              {child && !isNarrow && <BalancePill balance={balance} />}
              <HeaderButton icon="add" {...addAction} />
            </>
          }
        >
          <ChildSwitcher />
        </ScreenHeader>
      }
      before={
        <>
          {rewards.length === 0 && (
            <EmptyState
              emoji="🎁"
              title={t('reward.emptyTitle')}
              message={t('reward.emptyMessage')}
              action={addAction}
            />
          )}
          {rewards.map((reward) => (
            <RewardCard key={reward.id} reward={reward} child={child} balance={balance} />
          ))}
          {redemptions.length > 0 && <SectionLabel text={t('reward.history')} />}
        </>
      }
      items={redemptions.slice(0, historyLength)}
      after={
        redemptions.length > historyLength && (
          <Button
            title={t('reward.showEarlier')}
            icon="chevron-down"
            variant="ghost"
            size="small"
            onPress={() => setHistoryLength(historyLength + HISTORY_STEP)}
          />
        )
      }
      getKey={(redemption) => redemption.id}
      renderItem={(redemption) => <RedemptionRow redemption={redemption} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  balance: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.skyOverlay,
  },
}));
