import type { ChangeContext, ChangeResult } from './change';
import { DAYS_PER_WEEK, toDayNumber, type LocalDate } from './dates';
import { findById, updateById } from './records';
import { createFailure, createSuccess } from './result';
import { createTimeline, isDueState } from './schedule';
import type { FamilyData, Mission } from './schemas';

const MASTERY_STREAK = 14;
const MASTERY_WINDOW_DAYS = 28;

export type PlantStage = 'seed' | 'sprout' | 'leaves' | 'bud' | 'flower';

export interface MasteryStatus {
  streak: number;
  isEligible: boolean;
  /** Today is due and still open, and marking it done makes the mission eligible. */
  isEligibleAfterToday: boolean;
  /** Due dates left before eligibility, or null when the schedule is too sparse to get there. */
  remainingDayCount: number | null;
}

/** Returns null when `weekdays` cannot fit 14 due dates into 28 days. */
export function estimateWeeksToMastery(weekdays: number[]): number | null {
  const weekCount = Math.ceil(MASTERY_STREAK / new Set(weekdays).size);
  return weekCount * DAYS_PER_WEEK <= MASTERY_WINDOW_DAYS ? weekCount : null;
}

function measureStreak(data: FamilyData, mission: Mission, today: LocalDate) {
  const { firstDay, getState, isDayOff } = createTimeline(data, mission);
  const lastDay = toDayNumber(today);
  let streak = 0;
  let streakInWindow = 0;
  let elapsedDayCount = 0;
  let isTodayOpen = false;

  for (let day = lastDay; day >= firstDay; day -= 1) {
    if (elapsedDayCount <= MASTERY_WINDOW_DAYS && !isDayOff(day)) elapsedDayCount += 1;
    const state = getState(day);
    if (state === 'done') {
      streak += 1;
      if (elapsedDayCount <= MASTERY_WINDOW_DAYS) streakInWindow += 1;
    } else if (isDueState(state)) {
      if (day < lastDay) break;
      isTodayOpen = true;
    }
  }
  return { streak, streakInWindow, isTodayOpen };
}

export function getMasteryStatus(
  data: FamilyData,
  mission: Mission,
  today: LocalDate,
): MasteryStatus {
  const { streak, streakInWindow, isTodayOpen } = measureStreak(data, mission, today);
  const missingDayCount = Math.max(MASTERY_STREAK - streakInWindow, isTodayOpen ? 1 : 0);
  return {
    streak,
    isEligible: mission.status === 'active' && missingDayCount === 0,
    isEligibleAfterToday: isTodayOpen && missingDayCount === 1,
    remainingDayCount: estimateWeeksToMastery(mission.weekdays) === null ? null : missingDayCount,
  };
}

export function getPlantStage({ streak, isEligible }: MasteryStatus): PlantStage {
  if (isEligible) return 'flower';
  if (streak >= 8) return 'bud';
  if (streak >= 4) return 'leaves';
  return streak >= 1 ? 'sprout' : 'seed';
}

export function masterMission(
  data: FamilyData,
  missionId: string,
  { today, timestamp }: ChangeContext,
): ChangeResult {
  const mission = findById(data.missions, missionId);
  if (!mission) return createFailure('notFound');
  if (!getMasteryStatus(data, mission, today).isEligible) return createFailure('notEligible');
  const missions = updateById(data.missions, missionId, {
    status: 'mastered',
    masteredAt: timestamp,
  });
  return createSuccess({ ...data, missions });
}
