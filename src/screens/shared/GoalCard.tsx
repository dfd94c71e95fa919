import { StyleSheet } from 'react-native';

import { SeedIcon } from '../../components/artwork/SeedIcon';
import { Card } from '../../components/common/Card';
import { ItemSummary } from '../../components/common/ItemSummary';
import { Row } from '../../components/common/Layout';
import { ProgressBar } from '../../components/common/ProgressBar';
import { EmojiTile } from '../../components/common/Tile';
import { countMissingSeeds, getRewardIcon } from '../../domain/rewards';
import type { Reward } from '../../domain/schemas';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/spacing';

const MAX_COUNTABLE_COST = 30;
const SEEDS_PER_GROUP = 5;

/** Groups of five, as on a hand, so that a child can count them. */
function SeedTally({ savedCount, cost }: { savedCount: number; cost: number }) {
  const groupStarts = Array.from(
    { length: Math.ceil(cost / SEEDS_PER_GROUP) },
    (_, index) => index * SEEDS_PER_GROUP,
  );
  return (
    <Row testID="seed-tally" isWrapping style={styles.tally}>
      {groupStarts.map((start) => (
        <Row key={start} style={styles.group}>
          {Array.from({ length: Math.min(SEEDS_PER_GROUP, cost - start) }, (_, offset) => (
            <SeedIcon key={offset} size={19} isEmpty={start + offset >= savedCount} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

export function GoalCard({ reward, balance }: { reward: Reward; balance: number }) {
  const { t } = useI18n();
  const missingCount = countMissingSeeds(reward, balance);
  const savedCount = reward.cost - missingCount;
  const progressText = t('goal.progress', { saved: savedCount, cost: reward.cost });
  const statusText =
    missingCount === 0 ? t('goal.reached') : t('reward.missing', { count: missingCount });
  return (
    <Card>
      <ItemSummary
        leading={<EmojiTile emoji={getRewardIcon(reward)} tint="seedTint" />}
        title={reward.title}
        caption={`${progressText} · ${statusText}`}
      />
      {reward.cost <= MAX_COUNTABLE_COST ? (
        <SeedTally savedCount={savedCount} cost={reward.cost} />
      ) : (
        <ProgressBar fraction={savedCount / reward.cost} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tally: { rowGap: spacing.xs },
  group: { gap: 0 },
});
