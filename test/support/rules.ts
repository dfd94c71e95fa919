import { randomUUID } from 'node:crypto';

import { finishReview } from '../../src/domain/review';
import { TODAY } from './families';

export function createContext(today = TODAY) {
  return { today, timestamp: `${today}T19:00:00+01:00`, createId: randomUUID };
}

export function unwrapResult(result) {
  if (!result.ok) throw new Error(`expected a success, got error ${result.error}`);
  return result.value;
}

export function reviewDate(data, child, date, doneMissions, today = TODAY) {
  const doneMissionIds = doneMissions.map(({ id }) => id);
  return finishReview(
    data,
    { childId: child.id, date, openedOn: today, doneMissionIds },
    createContext(today),
  );
}
