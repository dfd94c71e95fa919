import { getCompletedCount } from './checkIndex';
import { listDatesEndingOn, shiftDate, toDayNumber, type LocalDate } from './dates';
import { isDateOff } from './daysOff';
import { getMasteryStatus, type MasteryStatus } from './mastery';
import { listMissions } from './missions';
import { needsReview } from './reviewDates';
import { getTargetReward } from './rewards';
import { createTimeline, getDayState, isDueState, type DayState } from './schedule';
import type { Child, FamilyData, Mission } from './schemas';
import { getBalance, getSeedTotals } from './seeds';

const GRID_DAY_COUNT = 14;

export interface MissionOverview {
  mission: Mission;
  todayState: DayState;
  mastery: MasteryStatus;
}

export interface GridCell {
  date: LocalDate;
  state: DayState;
}

export interface MissionProgress extends MissionOverview {
  cells: GridCell[];
}

export function listMissionOverviews(
  data: FamilyData,
  childId: string,
  today: LocalDate,
): MissionOverview[] {
  return listMissions(data, childId, 'active').map((mission) => ({
    mission,
    todayState: getDayState(data, mission, today),
    mastery: getMasteryStatus(data, mission, today),
  }));
}

export function getTodayOverview(data: FamilyData, child: Child, today: LocalDate) {
  const missions = listMissionOverviews(data, child.id, today);
  return {
    dueMissions: missions.filter(({ todayState }) => isDueState(todayState)),
    otherMissions: missions.filter(({ todayState }) => !isDueState(todayState)),
    hasMissions: missions.length > 0,
    doneCount: missions.filter(({ todayState }) => todayState === 'done').length,
    balance: getBalance(data, child.id),
    isDayOff: isDateOff(child, today),
    needsYesterdayReview: needsReview(data, child.id, shiftDate(today, -1)),
    targetReward: getTargetReward(data, child),
  };
}

export type TodayOverview = ReturnType<typeof getTodayOverview>;

export function getProgressOverview(data: FamilyData, childId: string, today: LocalDate) {
  const gridDates = listDatesEndingOn(today, GRID_DAY_COUNT);
  const missions = listMissionOverviews(data, childId, today).map((overview): MissionProgress => {
    const { getState } = createTimeline(data, overview.mission);
    const cells = gridDates.map((date) => ({ date, state: getState(toDayNumber(date)) }));
    return { ...overview, cells };
  });
  return {
    ...getSeedTotals(data, childId),
    completedCount: getCompletedCount(data, childId),
    missions,
  };
}
