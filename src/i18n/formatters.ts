import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';

import { getMonthStart } from '../domain/calendar';
import {
  DAYS_PER_WEEK,
  listWeekdaysFrom,
  parseLocalDate,
  parseTimeOfDay,
  shiftDate,
  type LocalDate,
} from '../domain/dates';
import { memoizeByValue } from '../domain/memoize';
import type { LocaleSettings } from '../services/types';
import { createTranslator } from './translator';

const DAY_FIRST_PATTERNS = {
  weekdayDate: 'EEEE d MMMM',
  dayMonth: 'd MMMM',
  full: 'd MMMM yyyy',
  short: 'd MMM yyyy',
  month: 'LLLL yyyy',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayNarrow: 'EEEEE',
  dayOfMonth: 'd',
  rangeStart: 'd',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  weekdayDate: 'EEEE, MMMM d',
  dayMonth: 'MMMM d',
  rangeStart: 'MMMM d',
  full: 'MMMM d, yyyy',
  short: 'MMM d, yyyy',
};

const REFERENCE_SUNDAY = '2023-01-01';
const FRENCH_ELISION = /^[aeiouhàâäéèêëîïôöùûüœæ]/i;

type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(settings: LocaleSettings) {
  const t = createTranslator(settings.language);
  const isFrench = settings.language === 'fr';
  const patterns =
    !isFrench && settings.regionCode === 'US' ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  const orderedWeekdays = listWeekdaysFrom(settings.firstWeekday);

  function computeDateText(date: LocalDate, style: DateStyle): string {
    // French writes the first of the month as an ordinal: "1er mars".
    const pattern =
      isFrench && date.endsWith('-01') && style !== 'dayOfMonth'
        ? patterns[style].replace('d', 'do')
        : patterns[style];
    return format(parseLocalDate(date), pattern, { locale: isFrench ? fr : enUS });
  }

  // Every card on Progress labels the same 14 dates.
  const getDateFormatter = memoizeByValue((style: DateStyle) =>
    memoizeByValue((date: LocalDate) => computeDateText(date, style)),
  );

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getDateFormatter(style)(date);
  }

  /** Leaves out the year when it is the current one. */
  function formatRecentDate(date: LocalDate, today: LocalDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'short');
  }

  function formatWeekday(weekday: number, style: DateStyle): string {
    return formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style);
  }

  function formatSchedule(weekdays: number[]): string {
    const selectedDays = orderedWeekdays.filter((weekday) => weekdays.includes(weekday));
    if (selectedDays.length === DAYS_PER_WEEK) return t('mission.everyDay');

    const names = selectedDays.map((weekday) => formatWeekday(weekday, 'weekdayShort'));
    const isRange = names.length >= 3 && orderedWeekdays.join().includes(selectedDays.join());
    return isRange
      ? t('mission.dayRange', { first: names[0] ?? '', last: names[names.length - 1] ?? '' })
      : capitalizeText(names.join(', '));
  }

  function formatDateRange(startDate: LocalDate, endDate: LocalDate, today: LocalDate): string {
    const end = formatRecentDate(endDate, today);
    if (startDate === endDate) return end;
    const isSameMonth = getMonthStart(startDate) === getMonthStart(endDate);
    const start = isSameMonth
      ? formatDate(startDate, 'rangeStart')
      : formatRecentDate(startDate, today);
    return t('daysOff.range', { start, end });
  }

  function formatTime(time: string): string {
    return format(parseTimeOfDay(time), settings.uses24HourClock ? 'HH:mm' : 'h:mm a');
  }

  /** Returns "Léa’s" in English, and "de Léa" or "d’Inès" in French. */
  function formatPossessive(name: string): string {
    if (!isFrench) return `${name}’s`;
    return FRENCH_ELISION.test(name) ? `d’${name}` : `de ${name}`;
  }

  return {
    t,
    language: settings.language,
    orderedWeekdays,
    formatDate,
    formatRecentDate,
    formatWeekday,
    formatSchedule,
    formatDateRange,
    formatTime,
    formatPossessive,
  };
}
