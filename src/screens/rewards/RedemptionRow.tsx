import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ItemSummary } from '../../components/common/ItemSummary';
import { EmojiTile } from '../../components/common/Tile';
import { getTimestampDate } from '../../domain/dates';
import { getRewardIcon } from '../../domain/rewards';
import type { Redemption } from '../../domain/schemas';
import { useChild, useReward, useToday } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { useConfirmation } from '../shared/useConfirmation';

export function RedemptionRow({ redemption }: { redemption: Redemption }) {
  const { t, formatRecentDate } = useI18n();
  const { undoRedemption } = useActions();
  const { requestConfirmation } = useConfirmation();
  const today = useToday();
  const reward = useReward(redemption.rewardId);
  const child = useChild(redemption.childId);
  if (!reward || !child) return null;

  const title = redemption.title ?? reward.title;
  const date = formatRecentDate(getTimestampDate(redemption.date), today);
  const cost = t('common.seeds', { count: redemption.cost });

  const confirmUndo = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('reward.undoTitle', { title }),
      message: t('reward.undoMessage', { name: child.name, cost }),
      confirmLabel: t('reward.undoConfirm'),
      cancelLabel: t('reward.undoCancel'),
    });
    if (isConfirmed) await undoRedemption(redemption.id);
  };

  return (
    <Card>
      <ItemSummary
        leading={<EmojiTile emoji={getRewardIcon(reward)} size={44} />}
        title={title}
        caption={`${date} · ${cost}`}
        accessory={
          <Button
            title={t('reward.undo')}
            label={t('reward.undoLabel', { title, date })}
            variant="secondary"
            size="small"
            onPress={confirmUndo}
          />
        }
      />
    </Card>
  );
}
