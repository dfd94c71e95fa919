import { getMissionChecks } from './checkIndex';
import { listChildren } from './children';
import {
  countDaysBetween,
  listDatesEndingOn,
  shiftDate,
  toDayNumber,
  toLocalDate,
  type LocalDate,
} from './dates';
import { listMissions } from './missions';
import { getDayState, isDueState } from './schedule';
import type { Child, FamilyData, Mission } from './schemas';

const REVIEW_WINDOW_DAYS = 7;
const LATE_REVIEW_END_HOUR = 4;

export function getReviewWindowStart(today: LocalDate): LocalDate {
  return shiftDate(today, 1 - REVIEW_WINDOW_DAYS);
}

export function listReviewDates(today: LocalDate): LocalDate[] {
  return listDatesEndingOn(today, REVIEW_WINDOW_DAYS);
}

export function isInReviewWindow(date: LocalDate, today: LocalDate): boolean {
  return date <= today && countDaysBetween(date, today) < REVIEW_WINDOW_DAYS;
}

export function listDueMissions(data: FamilyData, childId: string, date: LocalDate): Mission[] {
  return listMissions(data, childId, 'active').filter((mission) =>
    isDueState(getDayState(data, mission, date)),
  );
}

/** Any record counts, so a mission added after the evening review does not reopen that day. */
export function isReviewed(data: FamilyData, childId: string, date: LocalDate): boolean {
  const day = toDayNumber(date);
  return data.missions.some(
    (mission) => mission.childId === childId && getMissionChecks(data, mission.id).has(day),
  );
}

export function needsReview(data: FamilyData, childId: string, date: LocalDate): boolean {
  return listDueMissions(data, childId, date).length > 0 && !isReviewed(data, childId, date);
}

export function getDefaultReviewDate(data: FamilyData, childId: string, time: Date): LocalDate {
  const today = toLocalDate(time);
  const yesterday = shiftDate(today, -1);
  const isLateReview =
    time.getHours() < LATE_REVIEW_END_HOUR && needsReview(data, childId, yesterday);
  return isLateReview ? yesterday : today;
}

export function findChildToReview(data: FamilyData, time: Date): Child | undefined {
  return listChildren(data).find((child) =>
    needsReview(data, child.id, getDefaultReviewDate(data, child.id, time)),
  );
}

/** Searches the children after `childId` first, then those before it. */
export function findNextChildToReview(
  data: FamilyData,
  childId: string,
  date: LocalDate,
): Child | undefined {
  const children = listChildren(data);
  const index = children.findIndex((child) => child.id === childId);
  return [...children.slice(index + 1), ...children.slice(0, index)].find((child) =>
    needsReview(data, child.id, date),
  );
}
