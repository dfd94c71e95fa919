import { ALL_WEEKDAYS } from '../../src/domain/dates';
import { getMasteryStatus, getPlantStage, masterMission } from '../../src/domain/mastery';
import { updateMission } from '../../src/domain/missions';
import { getDayState } from '../../src/domain/schedule';
import { createFamily, SCHOOL_DAYS, TODAY } from '../support/families';
import { createContext, unwrapResult } from '../support/rules';

function createHistory(doneRanges, missionFields = {}) {
  const family = createFamily({ startDate: doneRanges[0][0], ...missionFields });
  doneRanges.forEach(([start, end]) => family.builder.addDoneChecks(family.mission, start, end));
  return family;
}

function getStatus(data, today) {
  return getMasteryStatus(data, data.missions[0], today);
}

function changeWeekdays(data, weekdays, today) {
  const [mission] = data.missions;
  return unwrapResult(
    updateMission(data, mission.id, { ...mission, weekdays }, createContext(today)),
  );
}

describe('streak', () => {
  test.each([
    ['2027-03-06', 5],
    ['2027-03-07', 0],
  ])('done 1 to 5 March, on %s it is %i', (today, expectedStreak) => {
    const { builder } = createHistory([['2027-03-01', '2027-03-05']]);
    expect(getStatus(builder.build(), today).streak).toBe(expectedStreak);
  });

  test('days that are not due do not break it', () => {
    const { builder } = createHistory(
      [
        ['2027-03-01', '2027-03-05'],
        ['2027-03-08', '2027-03-08'],
      ],
      { weekdays: SCHOOL_DAYS },
    );
    expect(getStatus(builder.build(), '2027-03-08').streak).toBe(6);
  });

  test('a not-done record for today does not break it', () => {
    const { builder, mission } = createFamily({ streak: 4 });
    builder.addCheck(mission, TODAY, false);
    expect(getStatus(builder.build(), TODAY).streak).toBe(4);
  });

  test('a record dated after today is ignored', () => {
    const { builder } = createHistory([['2027-01-09', '2027-01-12']]);
    expect(getStatus(builder.build(), TODAY).streak).toBe(3);
  });

  test('days off do not break it', () => {
    const { builder, child } = createHistory([
      ['2027-01-01', '2027-01-03'],
      ['2027-01-09', '2027-01-10'],
    ]);
    builder.addAbsence(child, '2027-01-04', '2027-01-08');
    expect(getStatus(builder.build(), TODAY).streak).toBe(5);
  });

  test('a done record on a day off still counts', () => {
    const { builder, child } = createFamily({ streak: 3 });
    builder.addAbsence(child, '2027-01-09', '2027-01-10');
    expect(getStatus(builder.build(), TODAY).streak).toBe(3);
  });
});

describe('a change of weekdays', () => {
  test('does not rewrite the past', () => {
    const { builder } = createHistory(
      [
        ['2027-03-01', '2027-03-05'],
        ['2027-03-08', '2027-03-12'],
      ],
      { weekdays: SCHOOL_DAYS },
    );
    const data = changeWeekdays(builder.build(), ALL_WEEKDAYS, '2027-03-15');
    expect(getStatus(data, '2027-03-15').streak).toBe(10);
  });

  test('applies from today when today is not done', () => {
    const data = changeWeekdays(createFamily({ streak: 2 }).builder.build(), [6], TODAY);
    expect(getDayState(data, data.missions[0], TODAY)).toBe('notDue');
  });

  test('applies from tomorrow when today is done', () => {
    const data = changeWeekdays(createHistory([[TODAY, TODAY]]).builder.build(), [6], TODAY);
    expect(data.missions[0].previousSchedules).toEqual([
      { endDate: TODAY, weekdays: ALL_WEEKDAYS },
    ]);
  });

  test('made twice in a day keeps only the original schedule', () => {
    const data = changeWeekdays(
      changeWeekdays(createFamily({ streak: 2 }).builder.build(), [6], TODAY),
      [0],
      TODAY,
    );
    expect(data.missions[0].previousSchedules).toEqual([
      { endDate: '2027-01-10', weekdays: ALL_WEEKDAYS },
    ]);
  });
});

describe('eligibility', () => {
  test.each([13, 20])('a streak of %i waits for the tick of an open today', (streak) => {
    expect(getStatus(createFamily({ streak }).builder.build(), TODAY)).toMatchObject({
      isEligible: false,
      isEligibleAfterToday: true,
      remainingDayCount: 1,
    });
  });

  test.each([
    [[1, 2, 4, 5], true],
    [[1, 3, 5], false],
  ])('always done on weekdays %j gives isEligible %s', (weekdays, isEligible) => {
    const { builder } = createHistory([['2026-10-01', TODAY]], { weekdays });
    expect(getStatus(builder.build(), TODAY).isEligible).toBe(isEligible);
  });

  test('three weekdays have no countdown', () => {
    const { builder } = createFamily({ weekdays: [1, 3, 5] });
    expect(getStatus(builder.build(), TODAY).remainingDayCount).toBeNull();
  });

  test('a school-day mission is reachable for a child who is here every other week', () => {
    const weeksHere = [
      ['2027-03-01', '2027-03-05'],
      ['2027-03-15', '2027-03-19'],
      ['2027-03-29', '2027-04-01'],
    ];
    const { builder, child } = createHistory(weeksHere, { weekdays: SCHOOL_DAYS });
    builder.addAbsence(child, '2027-03-08', '2027-03-14', { repeatsEveryTwoWeeks: true });
    expect(getStatus(builder.build(), '2027-04-01').isEligible).toBe(true);
  });

  test('masterMission refuses a mission that is not eligible', () => {
    const { builder, mission } = createFamily({ streak: 13 });
    expect(masterMission(builder.build(), mission.id, createContext())).toEqual({
      ok: false,
      error: 'notEligible',
    });
  });
});

test.each([
  [0, false, 'seed'],
  [1, false, 'sprout'],
  [3, false, 'sprout'],
  [4, false, 'leaves'],
  [7, false, 'leaves'],
  [8, false, 'bud'],
  [20, false, 'bud'],
  [14, true, 'flower'],
])('streak %i with isEligible %s is drawn as %s', (streak, isEligible, expectedStage) => {
  expect(getPlantStage({ streak, isEligible })).toBe(expectedStage);
});
