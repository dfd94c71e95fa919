import type { RuleError } from '../domain/change';
import type { LocalDate } from '../domain/dates';
import type { FamilyData } from '../domain/schemas';
import type { EarlierDocument } from '../persistence/FamilyRepository';
import type { Preferences } from '../persistence/preferences';
import type { ReadErrorCode } from '../persistence/readError';
import type { LocaleSettings } from '../services/types';

export type ActionError = RuleError | 'writeFailed' | 'exportFailed' | 'settingsUnavailable';

interface PendingImport {
  data: FamilyData;
  /** Set when `data` was recovered from this phone's storage instead of a file. */
  earlierDocument: EarlierDocument | null;
}

export interface AppState {
  isLoaded: boolean;
  isFirstLaunch: boolean;
  /** Set while the app runs empty because its stored data could not be read. */
  loadError: ReadErrorCode | null;
  hasEarlierData: boolean;
  data: FamilyData;
  preferences: Preferences;
  today: LocalDate;
  locale: LocaleSettings;
  isReminderBlocked: boolean;
  pendingImport: PendingImport | null;
  /** A new object for each failure, so that a repeated error is shown again. */
  actionError: { code: ActionError } | null;
}
