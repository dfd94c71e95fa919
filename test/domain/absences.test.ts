import { addAbsence, stopAbsenceRepeat, updateAbsence } from '../../src/domain/absences';
import { listDatesEndingOn } from '../../src/domain/dates';
import { isDateOff } from '../../src/domain/daysOff';
import { createFamily } from '../support/families';
import { createContext, unwrapResult } from '../support/rules';

function createAbsenceFamily(startDate, endDate, repeatsEveryTwoWeeks) {
  const { builder, child } = createFamily({ startDate: '2026-12-01' });
  const absence = builder.addAbsence(child, startDate, endDate, { repeatsEveryTwoWeeks });
  return { data: builder.build(), key: { childId: child.id, absenceId: absence.id } };
}

function listJanuaryDaysOff(data) {
  return listDatesEndingOn('2027-01-31', 31)
    .filter((date) => isDateOff(data.children[0], date))
    .map((date) => Number(date.slice(-2)));
}

test('a repeat recurs every 14 days', () => {
  const { data } = createAbsenceFamily('2027-01-02', '2027-01-03', true);
  expect(listJanuaryDaysOff(data)).toEqual([2, 3, 16, 17, 30, 31]);
});

test('stopping a repeat keeps its past and ends it today', () => {
  const { data, key } = createAbsenceFamily('2027-01-09', '2027-01-15', true);
  expect(listJanuaryDaysOff(unwrapResult(stopAbsenceRepeat(data, key, createContext())))).toEqual([
    9, 10, 11,
  ]);
});

test('editing a running repeat keeps the days before the review window', () => {
  const { data, key } = createAbsenceFamily('2027-01-02', '2027-01-03', true);
  const period = { startDate: '2027-01-23', endDate: '2027-01-24', repeatsEveryTwoWeeks: true };
  expect(
    listJanuaryDaysOff(unwrapResult(updateAbsence(data, key, period, createContext()))),
  ).toEqual([2, 3, 23, 24]);
});

test('a range that started before the review window can still change its end', () => {
  const { data, key } = createAbsenceFamily('2027-01-03', '2027-01-20', false);
  const period = { startDate: '2027-01-03', endDate: '2027-01-06', repeatsEveryTwoWeeks: false };
  expect(
    listJanuaryDaysOff(unwrapResult(updateAbsence(data, key, period, createContext()))),
  ).toEqual([3, 4, 5, 6]);
});

test.each([
  ['starts before the review window', '2027-01-04', '2027-01-11', false],
  ['ends before it starts', '2027-01-11', '2027-01-10', false],
  ['repeats with no day on', '2027-01-11', '2027-01-24', true],
])('an absence that %s is refused', (_description, startDate, endDate, repeatsEveryTwoWeeks) => {
  const { builder, child } = createFamily();
  const input = { childIds: [child.id], startDate, endDate, repeatsEveryTwoWeeks };
  expect(addAbsence(builder.build(), input, createContext())).toEqual({
    ok: false,
    error: 'invalidDateRange',
  });
});
