import { toDayNumber, type DayNumber } from './dates';
import { memoizeByReference } from './memoize';
import type { CheckRecord, FamilyData } from './schemas';

type ChecksByDay = ReadonlyMap<DayNumber, CheckRecord>;
type CheckIndex = ReadonlyMap<string, ChecksByDay>;

const NO_CHECKS: ChecksByDay = new Map();
const indexCache = new WeakMap<readonly CheckRecord[], CheckIndex>();

/** Copies only the entries of the missions that `checks` names; `baseIndex` is not modified. */
function extendIndex(baseIndex: CheckIndex, checks: readonly CheckRecord[]): CheckIndex {
  const changedEntries = new Map<string, Map<DayNumber, CheckRecord>>();
  checks.forEach((check) => {
    let checksByDay = changedEntries.get(check.missionId);
    if (!checksByDay) {
      checksByDay = new Map(baseIndex.get(check.missionId));
      changedEntries.set(check.missionId, checksByDay);
    }
    checksByDay.set(toDayNumber(check.date), check);
  });
  return new Map([...baseIndex, ...changedEntries]);
}

const getCheckIndex = memoizeByReference(
  (checks: readonly CheckRecord[]) => extendIndex(new Map(), checks),
  indexCache,
);

export function getMissionChecks(data: FamilyData, missionId: string): ChecksByDay {
  return getCheckIndex(data.checks).get(missionId) ?? NO_CHECKS;
}

/** Replaces or appends by mission and date, and extends the index instead of rebuilding it. */
export function upsertChecks(data: FamilyData, changedChecks: CheckRecord[]): CheckRecord[] {
  const checks = data.checks.slice();
  for (const check of changedChecks) {
    const storedCheck = getMissionChecks(data, check.missionId).get(toDayNumber(check.date));
    checks[storedCheck ? checks.lastIndexOf(storedCheck) : checks.length] = check;
  }
  indexCache.set(checks, extendIndex(getCheckIndex(data.checks), changedChecks));
  return checks;
}

const countDoneChecks = memoizeByReference((checksByDay: ChecksByDay) => {
  let doneCount = 0;
  checksByDay.forEach((check) => {
    if (check.done) doneCount += 1;
  });
  return doneCount;
});

export function getMissionDoneCount(data: FamilyData, missionId: string): number {
  return countDoneChecks(getMissionChecks(data, missionId));
}

export function getCompletedCount(data: FamilyData, childId: string): number {
  return data.missions
    .filter((mission) => mission.childId === childId)
    .reduce((total, mission) => total + getMissionDoneCount(data, mission.id), 0);
}
