import type { ChangeContext, ChangeResult } from './change';
import { hasAllChildren } from './children';
import type { MissionInput } from './inputs';
import { applyOrder, findById, getNextOrder, sortByOrder, updateById } from './records';
import { createFailure, createSuccess } from './result';
import { changeWeekdays } from './schedule';
import type { FamilyData, Mission } from './schemas';

export function listMissions(
  data: FamilyData,
  childId: string,
  status: Mission['status'],
): Mission[] {
  return sortByOrder(
    data.missions.filter((mission) => mission.childId === childId && mission.status === status),
  );
}

/** Newest first. */
export function listMasteredMissions(data: FamilyData, childId: string): Mission[] {
  const getMasteredTime = (mission: Mission) => Date.parse(mission.masteredAt ?? mission.createdAt);
  return listMissions(data, childId, 'mastered').sort(
    (first, second) => getMasteredTime(second) - getMasteredTime(first),
  );
}

/** Adds one independent mission per entry of `childIds`. */
export function addMission(
  data: FamilyData,
  { childIds, title, icon, weekdays }: MissionInput,
  context: ChangeContext,
): ChangeResult {
  if (!hasAllChildren(data, childIds)) return createFailure('notFound');
  const addedMissions = childIds.map((childId): Mission => ({
    id: context.createId(),
    childId,
    title,
    icon,
    weekdays,
    status: 'active',
    createdAt: context.timestamp,
    masteredAt: null,
    order: getNextOrder(data.missions.filter((mission) => mission.childId === childId)),
  }));
  return createSuccess({ ...data, missions: [...data.missions, ...addedMissions] });
}

export function updateMission(
  data: FamilyData,
  missionId: string,
  { title, icon, weekdays }: Omit<MissionInput, 'childIds'>,
  { today }: ChangeContext,
): ChangeResult {
  const mission = findById(data.missions, missionId);
  if (!mission) return createFailure('notFound');
  const fields = { ...changeWeekdays(data, mission, weekdays, today), title, icon };
  return createSuccess({ ...data, missions: updateById(data.missions, missionId, fields) });
}

export function archiveMission(data: FamilyData, missionId: string): ChangeResult {
  if (findById(data.missions, missionId)?.status !== 'active') return createFailure('notFound');
  const missions = updateById(data.missions, missionId, { status: 'archived' });
  return createSuccess({ ...data, missions });
}

/** The child keeps the seeds, so seed entries are left as they are. */
export function deleteMission(data: FamilyData, missionId: string): ChangeResult {
  return createSuccess({
    ...data,
    missions: data.missions.filter((mission) => mission.id !== missionId),
    checks: data.checks.filter((check) => check.missionId !== missionId),
  });
}

export function hasActiveCopy(data: FamilyData, original: Mission): boolean {
  return listMissions(data, original.childId, 'active').some(
    (mission) => mission.title === original.title && mission.icon === original.icon,
  );
}

/** Adds an active copy, unless one exists: a double tap must not add two. */
export function restartMission(
  data: FamilyData,
  missionId: string,
  context: ChangeContext,
): ChangeResult {
  const mission = findById(data.missions, missionId);
  if (!mission) return createFailure('notFound');
  if (hasActiveCopy(data, mission)) return createSuccess(data);
  return addMission(data, { ...mission, childIds: [mission.childId] }, context);
}

export function reorderMissions(data: FamilyData, orderedIds: string[]): ChangeResult {
  return createSuccess({ ...data, missions: applyOrder(data.missions, orderedIds) });
}
