import type { ChangeContext, ChangeResult } from './change';
import { hasAllChildren, listChildren, updateChild } from './children';
import { countDaysBetween, shiftDate, type LocalDate } from './dates';
import { REPEAT_PERIOD_DAYS } from './daysOff';
import type { AbsenceInput } from './inputs';
import { findById } from './records';
import { createFailure, createSuccess } from './result';
import { getReviewWindowStart } from './reviewDates';
import type { Absence, FamilyData } from './schemas';

export type AbsencePeriod = Omit<AbsenceInput, 'childIds'>;

export interface AbsenceKey {
  childId: string;
  absenceId: string;
}

/** One day short of the period: a longer repeat would leave no day on. */
const MAX_REPEAT_LENGTH_DAYS = REPEAT_PERIOD_DAYS - 1;

export function findAbsence(data: FamilyData, key: AbsenceKey): Absence | undefined {
  return findById(findById(data.children, key.childId)?.absences ?? [], key.absenceId);
}

export function isOpenRepeat(absence: Absence): boolean {
  return absence.repeatsEveryTwoWeeks && absence.repeatEndDate === null;
}

function hasAbsenceEnded(absence: Absence, today: LocalDate): boolean {
  if (absence.repeatsEveryTwoWeeks) return !isOpenRepeat(absence);
  return absence.endDate < today;
}

export function isAbsenceEditable(absence: Absence, today: LocalDate): boolean {
  return !hasAbsenceEnded(absence, getReviewWindowStart(today));
}

/** For a repeat, the first occurrence that starts in the review window or later. */
export function getEditablePeriod(absence: Absence, today: LocalDate): AbsencePeriod {
  const { startDate, endDate, repeatsEveryTwoWeeks } = absence;
  const elapsedDayCount = Math.max(0, countDaysBetween(startDate, getReviewWindowStart(today)));
  const offset = repeatsEveryTwoWeeks
    ? Math.ceil(elapsedDayCount / REPEAT_PERIOD_DAYS) * REPEAT_PERIOD_DAYS
    : 0;
  return {
    startDate: shiftDate(startDate, offset),
    endDate: shiftDate(endDate, offset),
    repeatsEveryTwoWeeks,
  };
}

export function hasValidLength({
  startDate,
  endDate,
  repeatsEveryTwoWeeks,
}: AbsencePeriod): boolean {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount >= 1 && (!repeatsEveryTwoWeeks || dayCount <= MAX_REPEAT_LENGTH_DAYS);
}

function createAbsence(id: string, period: AbsencePeriod): Absence {
  const { startDate, endDate, repeatsEveryTwoWeeks } = period;
  return { id, startDate, endDate, repeatsEveryTwoWeeks, repeatEndDate: null };
}

function replaceAbsence(data: FamilyData, key: AbsenceKey, replacements: Absence[]): ChangeResult {
  const absences = findById(data.children, key.childId)?.absences?.flatMap((absence) =>
    absence.id === key.absenceId ? replacements : [absence],
  );
  return updateChild(data, key.childId, { absences });
}

export function addAbsence(
  data: FamilyData,
  { childIds, ...period }: AbsenceInput,
  { today, createId }: ChangeContext,
): ChangeResult {
  if (!hasAllChildren(data, childIds)) return createFailure('notFound');
  if (!hasValidLength(period) || period.startDate < getReviewWindowStart(today)) {
    return createFailure('invalidDateRange');
  }
  const children = data.children.map((child) =>
    childIds.includes(child.id)
      ? { ...child, absences: [...(child.absences ?? []), createAbsence(createId(), period)] }
      : child,
  );
  return createSuccess({ ...data, children });
}

/** Days before the review window never change, since old streaks depend on them. */
export function updateAbsence(
  data: FamilyData,
  key: AbsenceKey,
  period: AbsencePeriod,
  { today, createId }: ChangeContext,
): ChangeResult {
  const absence = findAbsence(data, key);
  if (!absence || !isAbsenceEditable(absence, today)) return createFailure('notFound');

  const windowStart = getReviewWindowStart(today);
  const hasLockedDays = absence.startDate < windowStart;
  const isStartLocked = hasLockedDays && !absence.repeatsEveryTwoWeeks;
  const isInBounds = isStartLocked
    ? period.startDate === absence.startDate &&
      period.endDate >= windowStart &&
      !period.repeatsEveryTwoWeeks
    : period.startDate >= windowStart;
  if (!hasValidLength(period) || !isInBounds) return createFailure('invalidDateRange');

  if (!hasLockedDays || isStartLocked) {
    return replaceAbsence(data, key, [createAbsence(absence.id, period)]);
  }
  const replacedStart = getEditablePeriod(absence, today).startDate;
  const splitDate = period.startDate < replacedStart ? period.startDate : replacedStart;
  return replaceAbsence(data, key, [
    { ...absence, repeatEndDate: shiftDate(splitDate, -1) },
    createAbsence(createId(), period),
  ]);
}

export function stopAbsenceRepeat(
  data: FamilyData,
  key: AbsenceKey,
  { today }: ChangeContext,
): ChangeResult {
  const absence = findAbsence(data, key);
  if (!absence || !isOpenRepeat(absence)) return createFailure('notFound');
  return replaceAbsence(data, key, [{ ...absence, repeatEndDate: today }]);
}

export function removeAbsence(data: FamilyData, key: AbsenceKey): ChangeResult {
  if (!findAbsence(data, key)) return createFailure('notFound');
  return replaceAbsence(data, key, []);
}

/** Current and future absences come soonest first, ended ones latest first. */
export function listAbsences(data: FamilyData, today: LocalDate) {
  const items = listChildren(data)
    .flatMap((child) => (child.absences ?? []).map((absence) => ({ child, absence })))
    .sort((first, second) => countDaysBetween(second.absence.startDate, first.absence.startDate));
  return {
    current: items.filter(({ absence }) => !hasAbsenceEnded(absence, today)),
    ended: items.filter(({ absence }) => hasAbsenceEnded(absence, today)).reverse(),
  };
}
