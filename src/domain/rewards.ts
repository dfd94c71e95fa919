import type { ChangeContext, ChangeResult } from './change';
import { updateChild } from './children';
import type { RewardInput } from './inputs';
import { DEFAULT_REWARD_ICON } from './presets';
import { findById, updateById } from './records';
import { createFailure, createSuccess } from './result';
import type { Child, FamilyData, Redemption, Reward, SeedEntry } from './schemas';
import { appendSeedEntries, getBalance } from './seeds';

/** Cheapest first. */
export function listRewards(data: FamilyData): Reward[] {
  return data.rewards
    .filter((reward) => !reward.archived)
    .sort((first, second) => first.cost - second.cost);
}

/** Newest first. */
export function listRedemptions(data: FamilyData, childId: string): Redemption[] {
  return data.redemptions.filter((redemption) => redemption.childId === childId).reverse();
}

function findAvailableReward(data: FamilyData, rewardId: string | null | undefined) {
  const reward = findById(data.rewards, rewardId);
  return reward?.archived ? undefined : reward;
}

export function getTargetReward(data: FamilyData, child: Child): Reward | undefined {
  return findAvailableReward(data, child.targetRewardId);
}

export function getRewardIcon(reward: Reward): string {
  return reward.icon ?? DEFAULT_REWARD_ICON;
}

export function countMissingSeeds(reward: Reward, balance: number): number {
  return Math.max(0, reward.cost - balance);
}

function clearTarget(child: Child, rewardId: string): Child {
  return child.targetRewardId === rewardId ? { ...child, targetRewardId: null } : child;
}

export function addReward(
  data: FamilyData,
  input: RewardInput,
  context: ChangeContext,
): ChangeResult {
  const reward: Reward = { id: context.createId(), ...input, archived: false };
  return createSuccess({ ...data, rewards: [...data.rewards, reward] });
}

export function updateReward(data: FamilyData, rewardId: string, input: RewardInput): ChangeResult {
  if (!findAvailableReward(data, rewardId)) return createFailure('notFound');
  return createSuccess({ ...data, rewards: updateById(data.rewards, rewardId, input) });
}

/** Archives the reward, because redemptions still refer to it. */
export function deleteReward(data: FamilyData, rewardId: string): ChangeResult {
  return createSuccess({
    ...data,
    rewards: updateById(data.rewards, rewardId, { archived: true }),
    children: data.children.map((child) => clearTarget(child, rewardId)),
  });
}

export function setTargetReward(
  data: FamilyData,
  childId: string,
  rewardId: string | null,
): ChangeResult {
  if (rewardId !== null && !findAvailableReward(data, rewardId)) return createFailure('notFound');
  return updateChild(data, childId, { targetRewardId: rewardId });
}

export function redeemReward(
  data: FamilyData,
  childId: string,
  rewardId: string,
  { timestamp, createId }: ChangeContext,
): ChangeResult {
  const child = findById(data.children, childId);
  const reward = findAvailableReward(data, rewardId);
  if (!child || !reward) return createFailure('notFound');
  if (countMissingSeeds(reward, getBalance(data, childId)) > 0) {
    return createFailure('insufficientBalance');
  }

  const { cost, title } = reward;
  const redemption: Redemption = {
    id: createId(),
    rewardId,
    childId,
    cost,
    date: timestamp,
    title,
  };
  const seedEntry: SeedEntry = {
    id: createId(),
    childId,
    delta: -cost,
    reason: 'reward',
    refId: redemption.id,
    date: timestamp,
  };
  return createSuccess({
    ...data,
    children: updateById(data.children, childId, clearTarget(child, rewardId)),
    redemptions: [...data.redemptions, redemption],
    seeds: appendSeedEntries(data, [seedEntry]),
  });
}

export function undoRedemption(data: FamilyData, redemptionId: string): ChangeResult {
  if (!findById(data.redemptions, redemptionId)) return createFailure('notFound');
  return createSuccess({
    ...data,
    redemptions: data.redemptions.filter((redemption) => redemption.id !== redemptionId),
    seeds: data.seeds.filter((entry) => entry.reason !== 'reward' || entry.refId !== redemptionId),
  });
}
