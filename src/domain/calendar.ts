import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { getMissionChecks } from './checkIndex';
import {
  DAYS_PER_WEEK,
  getTimestampDate,
  getWeekday,
  parseLocalDate,
  shiftDate,
  toDayNumber,
  toLocalDate,
  type LocalDate,
} from './dates';
import { getDayOffPredicate } from './daysOff';
import { createTimeline, isDueState, type DayState } from './schedule';
import type { Child, FamilyData, Mission } from './schemas';

export interface CalendarDay {
  date: LocalDate;
  /** The missions that were due on `date`. */
  entries: { mission: Mission; state: DayState }[];
  doneCount: number;
  isReviewed: boolean;
  isDayOff: boolean;
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function shiftMonth(monthStart: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(monthStart), monthCount));
}

export function clampDate(date: LocalDate, minDate: LocalDate, maxDate: LocalDate): LocalDate {
  const raisedDate = date < minDate ? minDate : date;
  return raisedDate > maxDate ? maxDate : raisedDate;
}

/** Newest first. */
export function listYears(firstDate: LocalDate, lastDate: LocalDate): string[] {
  const lastYear = Number(lastDate.slice(0, 4));
  const length = lastYear - Number(firstDate.slice(0, 4)) + 1;
  return Array.from({ length }, (_, index) => String(lastYear - index));
}

function listMonthDates(monthStart: LocalDate): LocalDate[] {
  const length = getDaysInMonth(parseLocalDate(monthStart));
  return Array.from({ length }, (_, index) => shiftDate(monthStart, index));
}

/** One row per week, in the columns of `orderedWeekdays`, with null outside the month. */
export function listMonthWeeks(monthStart: LocalDate, orderedWeekdays: number[]) {
  const dates = listMonthDates(monthStart);
  const firstColumn = orderedWeekdays.indexOf(getWeekday(toDayNumber(monthStart)));
  const length = Math.ceil((firstColumn + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length }, (_, row) =>
    orderedWeekdays.map(
      (_weekday, column) => dates[row * DAYS_PER_WEEK + column - firstColumn] ?? null,
    ),
  );
}

export function getFirstDate(data: FamilyData, child: Child): LocalDate {
  const firstTimestamp = data.missions
    .filter((mission) => mission.childId === child.id)
    .reduce((first, { createdAt }) => (createdAt < first ? createdAt : first), child.createdAt);
  return getTimestampDate(firstTimestamp);
}

export function getCalendarMonth(
  data: FamilyData,
  child: Child,
  monthStart: LocalDate,
): CalendarDay[] {
  const isDayOff = getDayOffPredicate(child);
  const dates = listMonthDates(monthStart);
  const days = dates.map(toDayNumber);
  // Skips the missions that ended in other months, which can be thousands after ten years.
  const hasRecordInMonth = (mission: Mission) => {
    const checksByDay = getMissionChecks(data, mission.id);
    return days.some((day) => checksByDay.has(day));
  };
  const timelines = data.missions
    .filter((mission) => mission.childId === child.id)
    .filter((mission) => mission.status === 'active' || hasRecordInMonth(mission))
    .map((mission) => ({ mission, getState: createTimeline(data, mission).getState }));

  return dates.map((date) => {
    const day = toDayNumber(date);
    const entries = timelines
      .map(({ mission, getState }) => ({ mission, state: getState(day) }))
      // An archived mission has no end date, so inactive missions count only where they have a record.
      .filter(({ mission, state }) =>
        state === 'notReviewed' ? mission.status === 'active' : isDueState(state),
      );
    return {
      date,
      entries,
      doneCount: entries.filter(({ state }) => state === 'done').length,
      isReviewed: entries.some(({ state }) => state !== 'notReviewed'),
      isDayOff: isDayOff(day),
    };
  });
}
