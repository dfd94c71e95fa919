import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

import { getCompletedCount } from '../../src/domain/checkIndex';
import { getMasteryStatus } from '../../src/domain/mastery';
import { getSeedTotals } from '../../src/domain/seeds';

const sumDeltas = (entries) => entries.reduce((total, { delta }) => total + delta, 0);
const getPreviousDate = (date) => format(addDays(parseISO(date), -1), 'yyyy-MM-dd');

function isReferenceDayOff(child, date) {
  return (child.absences ?? []).some(
    ({ startDate, endDate, repeatsEveryTwoWeeks, repeatEndDate }) => {
      if (!repeatsEveryTwoWeeks) return startDate <= date && date <= endDate;
      if (date < startDate || (repeatEndDate !== null && date > repeatEndDate)) return false;
      const countDaysFromStart = (other) =>
        differenceInCalendarDays(parseISO(other), parseISO(startDate));
      return countDaysFromStart(date) % 14 <= countDaysFromStart(endDate);
    },
  );
}

/** The rules as the guide words them, day by day, sharing no code with the app. */
function getReferenceStatus(data, mission, today) {
  const child = data.children.find(({ id }) => id === mission.childId);
  const doneDates = new Set(
    data.checks
      .filter((check) => check.missionId === mission.id && check.done)
      .map(({ date }) => date),
  );
  const dueDays = [];
  let dayCount = 0;
  for (let date = today; date >= mission.createdAt.slice(0, 10); date = getPreviousDate(date)) {
    const isDayOff = isReferenceDayOff(child, date);
    const isDone = doneDates.has(date);
    const { weekdays } =
      mission.previousSchedules?.find(({ endDate }) => date <= endDate) ?? mission;
    if (!isDayOff) dayCount += 1;
    if (weekdays.includes(parseISO(date).getDay()) && (!isDayOff || isDone)) {
      dueDays.push({ date, isDone, isInWindow: dayCount <= 28 });
    }
  }
  const closedDays = dueDays.filter(({ date, isDone }) => date !== today || isDone);
  const gapIndex = closedDays.findIndex(({ isDone }) => !isDone);
  const lastDueDays = dueDays.slice(0, 14);
  return {
    streak: gapIndex === -1 ? closedDays.length : gapIndex,
    isEligible:
      lastDueDays.length === 14 &&
      lastDueDays.every(({ isDone, isInWindow }) => isDone && isInWindow),
  };
}

export function expectConsistentTotals(data) {
  for (const { id } of data.children) {
    const entries = data.seeds.filter(({ childId }) => childId === id);
    expect(sumDeltas(entries)).toBeGreaterThanOrEqual(0);
    expect(getSeedTotals(data, id)).toEqual({
      balance: sumDeltas(entries),
      lifetimeEarned: sumDeltas(entries.filter(({ reason }) => reason !== 'reward')),
    });
    expect(getCompletedCount(data, id)).toBe(
      data.checks.filter(({ childId, done }) => childId === id && done).length,
    );
  }
}

export function expectUniqueChecks(data) {
  expect(new Set(data.checks.map(({ missionId, date }) => `${missionId} ${date}`)).size).toBe(
    data.checks.length,
  );
}

export function expectReferenceMastery(data, today) {
  for (const mission of data.missions.filter(({ status }) => status === 'active')) {
    expect(getMasteryStatus(data, mission, today)).toMatchObject(
      getReferenceStatus(data, mission, today),
    );
  }
}

export async function expectNoUnreferencedPage(storage) {
  const entries = await storage.listEntries();
  const documentTexts = entries
    .filter(([key]) => key.includes(':document:'))
    .map(([, text]) => text)
    .join();
  const unreferencedKeys = entries
    .map(([key]) => key)
    .filter(
      (key) =>
        key.includes(':journal:') ||
        (key.includes(':page:') && !documentTexts.includes(key.split(':').at(-1))),
    );
  expect(unreferencedKeys).toEqual([]);
}
