import { getMissionChecks } from './checkIndex';
import { toDayNumber } from './dates';
import type { FamilyData, SeedEntry } from './schemas';
import { getBalance } from './seeds';

export interface IntegrityError {
  code: 'duplicateId' | 'duplicateCheck' | 'missingReference' | 'invalidRecord' | 'negativeBalance';
  detail: string;
}

function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function findDuplicateId(data: FamilyData): IntegrityError | undefined {
  const { children, missions, checks, seeds, rewards, redemptions } = data;
  const collections = [
    ...Object.entries({ children, missions, checks, seeds, rewards, redemptions }),
    ...children.map((child) => ['absences', child.absences ?? []] as const),
  ];
  const [name] = collections.find(([, records]) => collectIds(records).size < records.length) ?? [];
  return name ? { code: 'duplicateId', detail: `${name} holds a duplicate id` } : undefined;
}

function findMissingReference(data: FamilyData): IntegrityError | undefined {
  const childIds = collectIds(data.children);
  const rewardIds = collectIds(data.rewards);
  const childIdByMission = new Map(data.missions.map((mission) => [mission.id, mission.childId]));
  const record =
    data.children.find((child) => child.targetRewardId && !rewardIds.has(child.targetRewardId)) ??
    data.missions.find((mission) => !childIds.has(mission.childId)) ??
    data.checks.find((check) => childIdByMission.get(check.missionId) !== check.childId) ??
    data.seeds.find((entry) => !childIds.has(entry.childId)) ??
    data.redemptions.find((item) => !childIds.has(item.childId) || !rewardIds.has(item.rewardId));
  return (
    record && {
      code: 'missingReference',
      detail: `record ${record.id} has an unknown childId, missionId or rewardId`,
    }
  );
}

function findDuplicateCheck(data: FamilyData): IntegrityError | undefined {
  const duplicate = data.checks.find(
    (check) => getMissionChecks(data, check.missionId).get(toDayNumber(check.date)) !== check,
  );
  return (
    duplicate && {
      code: 'duplicateCheck',
      detail: `mission ${duplicate.missionId} has two checks on ${duplicate.date}`,
    }
  );
}

function hasValidDelta({ reason, delta }: SeedEntry): boolean {
  if (reason === 'reward') return delta < 0;
  return delta === (reason === 'mission' ? 1 : -1);
}

function findInvalidDelta(data: FamilyData): IntegrityError | undefined {
  const entry = data.seeds.find((seedEntry) => !hasValidDelta(seedEntry));
  return (
    entry && {
      code: 'invalidRecord',
      detail: `seed entry ${entry.id} has delta ${entry.delta} with reason ${entry.reason}`,
    }
  );
}

function findNegativeBalance(data: FamilyData): IntegrityError | undefined {
  const child = data.children.find(({ id }) => getBalance(data, id) < 0);
  return (
    child && {
      code: 'negativeBalance',
      detail: `child ${child.id} has balance ${getBalance(data, child.id)}`,
    }
  );
}

/** Checks the rules that span records. Each record must already match its schema. */
export function findIntegrityError(data: FamilyData): IntegrityError | undefined {
  return (
    findDuplicateId(data) ??
    findMissingReference(data) ??
    findDuplicateCheck(data) ??
    findInvalidDelta(data) ??
    findNegativeBalance(data)
  );
}
