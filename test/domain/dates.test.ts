import { listMonthWeeks } from '../../src/domain/calendar';
import {
  getTimestampDate,
  getWeekday,
  listDatesEndingOn,
  shiftDate,
  toDayNumber,
  toLocalDate,
  toTimestamp,
} from '../../src/domain/dates';
import { getProgressOverview } from '../../src/domain/overview';
import { createFamily } from '../support/families';

describe.each([
  ['America/Chicago', '2027-01-12T01:00:00Z', '2027-01-11T19:00:00-06:00'],
  ['Pacific/Pago_Pago', '2027-01-12T10:30:00Z', '2027-01-11T23:30:00-11:00'],
  ['Asia/Kolkata', '2027-01-10T18:45:00Z', '2027-01-11T00:15:00+05:30'],
  ['Pacific/Kiritimati', '2027-01-10T10:05:00Z', '2027-01-11T00:05:00+14:00'],
])('in %s', (timeZone, instant, expectedTimestamp) => {
  beforeEach(() => setTimeZone(timeZone));

  test('the date is local, not UTC', () => {
    expect(toLocalDate(new Date(instant))).toBe('2027-01-11');
  });

  test('a timestamp carries the local offset', () => {
    expect(toTimestamp(new Date(instant))).toBe(expectedTimestamp);
  });

  test('11 January 2027 is a Monday', () => {
    expect(getWeekday(toDayNumber('2027-01-11'))).toBe(1);
  });
});

test.each([
  ['America/Santiago', ['2027-09-04', '2027-09-05', '2027-09-06']],
  ['America/Santiago', ['2027-04-03', '2027-04-04', '2027-04-05']],
  ['Asia/Beirut', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['Asia/Beirut', ['2027-10-30', '2027-10-31', '2027-11-01']],
])('a midnight clock change in %s skips and repeats no date: %j', (timeZone, expectedDates) => {
  setTimeZone(timeZone);
  expect(listDatesEndingOn(expectedDates[2], 3)).toEqual(expectedDates);
  expect(shiftDate(expectedDates[1], 1)).toBe(expectedDates[2]);
});

test('a stored timestamp keeps its date in another time zone', () => {
  setTimeZone('Asia/Tokyo');
  expect(getTimestampDate('2027-01-11T23:30:00-06:00')).toBe('2027-01-11');
});

test('a clock change inside the grid leaves 14 distinct cells and an eligible streak of 14', () => {
  const { builder, child, mission } = createFamily({ startDate: '2027-10-19' });
  builder.addDoneChecks(mission, '2027-10-19', '2027-11-01');
  const today = toLocalDate(new Date('2027-11-01T23:30:00'));
  const [{ cells, mastery }] = getProgressOverview(builder.build(), child.id, today).missions;
  expect(new Set(cells.map(({ date }) => date)).size).toBe(14);
  expect(mastery).toMatchObject({ streak: 14, isEligible: true });
});

test('month rows start on the first weekday of the locale', () => {
  const [firstWeek] = listMonthWeeks('2027-01-01', [0, 1, 2, 3, 4, 5, 6]);
  expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});
