import type { ChangeContext, ChangeResult } from './change';
import { getMissionChecks, upsertChecks } from './checkIndex';
import { toDayNumber, type LocalDate } from './dates';
import { findById } from './records';
import { createFailure, createSuccess } from './result';
import { isInReviewWindow, listDueMissions } from './reviewDates';
import type { CheckRecord, FamilyData, SeedEntry } from './schemas';
import { appendSeedEntries, getBalance } from './seeds';

export interface ReviewInput {
  childId: string;
  date: LocalDate;
  /** The value of "today" when `date` was opened. Midnight during a review must not expire it. */
  openedOn: LocalDate;
  doneMissionIds: readonly string[];
}

export function finishReview(
  data: FamilyData,
  { childId, date, openedOn, doneMissionIds }: ReviewInput,
  { timestamp, createId }: ChangeContext,
): ChangeResult {
  if (!findById(data.children, childId)) return createFailure('notFound');
  if (!isInReviewWindow(date, openedOn)) return createFailure('outsideReviewWindow');

  const changedChecks: CheckRecord[] = [];
  const seedEntries: SeedEntry[] = [];
  for (const mission of listDueMissions(data, childId, date)) {
    const storedCheck = getMissionChecks(data, mission.id).get(toDayNumber(date));
    const done = doneMissionIds.includes(mission.id);
    if (storedCheck?.done === done) continue;

    const id = storedCheck?.id ?? createId();
    changedChecks.push({ id, missionId: mission.id, childId, date, done, updatedAt: timestamp });
    // A first record that is not done has no seed to award or to take back.
    if (done || storedCheck) {
      seedEntries.push({
        id: createId(),
        childId,
        delta: done ? 1 : -1,
        reason: done ? 'mission' : 'undo',
        refId: id,
        date: timestamp,
      });
    }
  }
  if (changedChecks.length === 0) return createSuccess(data);

  const reviewedData = {
    ...data,
    checks: upsertChecks(data, changedChecks),
    seeds: appendSeedEntries(data, seedEntries),
  };
  if (getBalance(reviewedData, childId) < 0) return createFailure('seedsAlreadySpent');
  return createSuccess(reviewedData);
}
