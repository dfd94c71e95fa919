import type { LocalDate } from './dates';
import type { Result } from './result';
import type { FamilyData } from './schemas';

export type RuleError =
  | 'notFound'
  | 'outsideReviewWindow'
  | 'seedsAlreadySpent'
  | 'insufficientBalance'
  | 'notEligible'
  | 'invalidDateRange';

/** Time and ids are passed in, so that every rule is a pure function. */
export interface ChangeContext {
  today: LocalDate;
  timestamp: string;
  createId: () => string;
}

/** A success that holds the same `FamilyData` reference means that nothing changed. */
export type ChangeResult = Result<FamilyData, RuleError>;
