import { toDayNumber, type DayNumber, type LocalDate } from './dates';
import { memoizeByReference, memoizeByValue } from './memoize';
import type { Absence, Child } from './schemas';

export const REPEAT_PERIOD_DAYS = 14;
const NO_ABSENCES: readonly Absence[] = [];

export function createAbsencePredicate(absence: Omit<Absence, 'id'>) {
  const startDay = toDayNumber(absence.startDate);
  const endDay = toDayNumber(absence.endDate);
  if (!absence.repeatsEveryTwoWeeks) {
    return (day: DayNumber) => day >= startDay && day <= endDay;
  }
  const lastDay = absence.repeatEndDate === null ? Infinity : toDayNumber(absence.repeatEndDate);
  return (day: DayNumber) =>
    day >= startDay && day <= lastDay && (day - startDay) % REPEAT_PERIOD_DAYS <= endDay - startDay;
}

const getAbsencesPredicate = memoizeByReference((absences: readonly Absence[]) => {
  const predicates = absences.map(createAbsencePredicate);
  return memoizeByValue((day: DayNumber) => predicates.some((isCovered) => isCovered(day)));
});

export function getDayOffPredicate(child: Child | undefined): (day: DayNumber) => boolean {
  return getAbsencesPredicate(child?.absences ?? NO_ABSENCES);
}

export function isDateOff(child: Child, date: LocalDate): boolean {
  return getDayOffPredicate(child)(toDayNumber(date));
}
