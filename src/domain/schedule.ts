import { getMissionChecks } from './checkIndex';
import {
  getTimestampDate,
  getWeekday,
  shiftDate,
  toDayNumber,
  type DayNumber,
  type LocalDate,
} from './dates';
import { getDayOffPredicate } from './daysOff';
import { findById } from './records';
import type { FamilyData, Mission } from './schemas';

export type DayState = 'done' | 'notDone' | 'notReviewed' | 'notDue' | 'dayOff';

function getWeekdaysOn(mission: Mission, day: DayNumber): number[] {
  const schedule = mission.previousSchedules?.find(({ endDate }) => day <= toDayNumber(endDate));
  return (schedule ?? mission).weekdays;
}

/** The one definition of a mission's state on a day. It ignores `mission.status`. */
export function createTimeline(data: FamilyData, mission: Mission) {
  const firstDay = toDayNumber(getTimestampDate(mission.createdAt));
  const checksByDay = getMissionChecks(data, mission.id);
  const isDayOff = getDayOffPredicate(findById(data.children, mission.childId));

  function getState(day: DayNumber): DayState {
    if (day < firstDay || !getWeekdaysOn(mission, day).includes(getWeekday(day))) return 'notDue';
    const check = checksByDay.get(day);
    if (check?.done) return 'done';
    if (isDayOff(day)) return 'dayOff';
    return check ? 'notDone' : 'notReviewed';
  }

  return { firstDay, isDayOff, getState };
}

export function getDayState(data: FamilyData, mission: Mission, date: LocalDate): DayState {
  return createTimeline(data, mission).getState(toDayNumber(date));
}

export function isDueState(state: DayState): boolean {
  return state !== 'notDue' && state !== 'dayOff';
}

function hasSameWeekdays(first: number[], second: number[]): boolean {
  return first.every((day) => second.includes(day)) && second.every((day) => first.includes(day));
}

/** `weekdays` applies from today, or from tomorrow when today is done. Earlier dates never change. */
export function changeWeekdays(
  data: FamilyData,
  mission: Mission,
  weekdays: number[],
  today: LocalDate,
): Mission {
  if (hasSameWeekdays(mission.weekdays, weekdays)) return mission;

  const endDate = getDayState(data, mission, today) === 'done' ? today : shiftDate(today, -1);
  const previousSchedules = (mission.previousSchedules ?? []).filter(
    (schedule) => schedule.endDate < endDate,
  );
  if (endDate >= getTimestampDate(mission.createdAt)) {
    previousSchedules.push({ endDate, weekdays: getWeekdaysOn(mission, toDayNumber(endDate)) });
  }
  return { ...mission, weekdays, previousSchedules };
}
