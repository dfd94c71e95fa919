import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { memoizeByValue } from './memoize';

/** A calendar date on the user's clock, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Days since 1970-01-01. Loops over years of history use it instead of `Date` objects. */
export type DayNumber = number;

export const DAYS_PER_WEEK = 7;
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MILLISECONDS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

export function toLocalDate(time: Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Keeps the local offset, so that the timestamp's date does not move with the time zone. */
export function toTimestamp(time: Date): string {
  return formatISO(time);
}

export function getTimestampDate(timestamp: string): LocalDate {
  return timestamp.slice(0, 10);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns `dayCount` consecutive dates, oldest first. */
export function listDatesEndingOn(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(endDate, index + 1 - dayCount));
}

// Date.parse reads a date-only string without a time zone, so every day has the same length.
export const toDayNumber = memoizeByValue(
  (date: LocalDate): DayNumber => Date.parse(date) / MILLISECONDS_PER_DAY,
);

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday. */
export function getWeekday(day: DayNumber): number {
  return (day + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

export function listWeekdaysFrom(firstWeekday: number): number[] {
  return ALL_WEEKDAYS.map((offset) => (firstWeekday + offset) % DAYS_PER_WEEK);
}

/** Uses a fixed date without a clock change, so that every `HH:mm` value exists. */
export function parseTimeOfDay(time: string): Date {
  return parseISO(`2001-01-15T${time}`);
}
