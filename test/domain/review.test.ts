import { getCompletedCount } from '../../src/domain/checkIndex';
import { addMission, deleteMission } from '../../src/domain/missions';
import {
  findNextChildToReview,
  getDefaultReviewDate,
  needsReview,
} from '../../src/domain/reviewDates';
import { getSeedTotals } from '../../src/domain/seeds';
import { createFamily, createSiblings, TODAY, YESTERDAY } from '../support/families';
import { createContext, reviewDate, unwrapResult } from '../support/rules';

test('a review writes one record per due mission, done or not', () => {
  const { builder, child, mission } = createFamily();
  const skippedMission = builder.addMission(child, 'Read');
  builder.addMission(child, 'Swim', { weekdays: [6] });
  expect(unwrapResult(reviewDate(builder.build(), child, TODAY, [mission])).checks).toMatchObject([
    { missionId: mission.id, done: true },
    { missionId: skippedMission.id, done: false },
  ]);
});

test('a first record that is not done creates no seed entry', () => {
  const { builder, child } = createFamily();
  expect(unwrapResult(reviewDate(builder.build(), child, TODAY, [])).seeds).toEqual([]);
});

test('finishing again with no change returns the same data', () => {
  const { builder, child, mission } = createFamily({ streak: 1 });
  const data = builder.build();
  expect(unwrapResult(reviewDate(data, child, YESTERDAY, [mission]))).toBe(data);
});

test('a review leaves the totals of the previous data unchanged', () => {
  const { builder, child, mission } = createFamily({ streak: 2 });
  const data = builder.build();
  unwrapResult(reviewDate(data, child, TODAY, [mission]));
  expect([getCompletedCount(data, child.id), getSeedTotals(data, child.id).balance]).toEqual([
    2, 2,
  ]);
});

test.each([
  ['2027-01-04', false],
  ['2027-01-05', true],
  ['2027-01-12', false],
])('on 11 January, a review of %s has ok %s', (date, expectedOk) => {
  const { builder, child, mission } = createFamily({ startDate: '2027-01-01' });
  expect(reviewDate(builder.build(), child, date, [mission]).ok).toBe(expectedOk);
});

test('a review that would make the balance negative is refused', () => {
  const { builder, child } = createFamily({ streak: 5 });
  builder.addRedemption(child, builder.addReward('Cake', 5), YESTERDAY);
  expect(reviewDate(builder.build(), child, YESTERDAY, [])).toEqual({
    ok: false,
    error: 'seedsAlreadySpent',
  });
});

test('deleting a mission keeps its seeds', () => {
  const { builder, child, mission } = createFamily({ streak: 3 });
  const data = unwrapResult(deleteMission(builder.build(), mission.id));
  expect(getSeedTotals(data, child.id)).toEqual({ balance: 3, lifetimeEarned: 3 });
});

test('a mission added after the review does not reopen that day', () => {
  const { builder, child, mission } = createFamily();
  const reviewedData = unwrapResult(reviewDate(builder.build(), child, TODAY, []));
  const data = unwrapResult(
    addMission(reviewedData, { ...mission, childIds: [child.id] }, createContext()),
  );
  expect(needsReview(data, child.id, TODAY)).toBe(false);
});

test.each([
  ['03:59', 0, YESTERDAY],
  ['04:00', 0, TODAY],
  ['03:59', 1, TODAY],
])('at %s with %i reviewed days, Review starts on %s', (time, streak, expectedDate) => {
  const { builder, child } = createFamily({ streak, startDate: YESTERDAY });
  expect(getDefaultReviewDate(builder.build(), child.id, new Date(`${TODAY}T${time}`))).toBe(
    expectedDate,
  );
});

test('the next child to review wraps around to the first', () => {
  const { builder, child, sibling } = createSiblings();
  expect(findNextChildToReview(builder.build(), sibling.id, TODAY)).toBe(child);
});
