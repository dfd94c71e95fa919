import { countDaysBetween, getTimestampDate, type LocalDate } from './dates';
import type { FamilyData } from './schemas';

const EXPORT_HINT_DAYS = 30;

export function summarizeData(data: FamilyData) {
  return {
    childCount: data.children.length,
    missionCount: data.missions.length,
    lastReviewDate: data.checks.reduce<LocalDate | null>(
      (latest, { date }) => (latest === null || date > latest ? date : latest),
      null,
    ),
  };
}

/** With no export yet, the 30 days run from the first review. */
export function isExportOverdue(
  data: FamilyData,
  lastExportAt: string | null,
  today: LocalDate,
): boolean {
  const firstCheck = data.checks[0];
  if (!firstCheck) return false;
  const startDate = lastExportAt === null ? firstCheck.date : getTimestampDate(lastExportAt);
  return countDaysBetween(startDate, today) >= EXPORT_HINT_DAYS;
}
