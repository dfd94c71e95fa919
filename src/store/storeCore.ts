import { createStore } from 'zustand/vanilla';

import type { ChangeContext, ChangeResult } from '../domain/change';
import { toLocalDate, toTimestamp } from '../domain/dates';
import { createEmptyData, type FamilyData } from '../domain/schemas';
import { FamilyRepository } from '../persistence/FamilyRepository';
import { DEFAULT_PREFERENCES } from '../persistence/preferences';
import type { Services } from '../services/types';
import type { ActionError, AppState } from './state';

export type StoreServices = Pick<
  Services,
  'storage' | 'clock' | 'idGenerator' | 'localeProvider' | 'reminderScheduler' | 'backupFiles'
>;

function createInitialState({ clock, localeProvider }: StoreServices): AppState {
  const locale = localeProvider.getLocaleSettings();
  return {
    isLoaded: false,
    isFirstLaunch: false,
    loadError: null,
    hasEarlierData: false,
    data: createEmptyData(locale.language),
    preferences: DEFAULT_PREFERENCES,
    today: toLocalDate(clock.getCurrentTime()),
    locale,
    isReminderBlocked: false,
    pendingImport: null,
    actionError: null,
  };
}

/** The state, the write queue and the commit that every group of actions shares. */
export function createStoreCore(services: StoreServices) {
  const store = createStore(() => createInitialState(services));
  const repository = new FamilyRepository(services);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Value>(runTask: () => Promise<Value>): Promise<Value> {
    const result = queueTail.then(runTask);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function reportError(code: ActionError): void {
    store.setState({ actionError: { code } });
  }

  /** For a change that the user asked for: its success also clears the error of an earlier attempt. */
  function reportWriteOutcome(isSaved: boolean): void {
    store.setState({ actionError: isSaved ? null : { code: 'writeFailed' } });
  }

  /** Publishes `data` only after it is written. Call it from inside a queued task. */
  async function writeData(data: FamilyData): Promise<boolean> {
    try {
      await repository.save(data);
    } catch {
      return false;
    }
    store.setState({ data, isFirstLaunch: false, loadError: null });
    return true;
  }

  /** Runs the rule inside the queue, on current data, so that a double tap cannot apply it twice. */
  function commitChange(
    applyRule: (data: FamilyData, context: ChangeContext) => ChangeResult,
  ): Promise<boolean> {
    return enqueueTask(async () => {
      const { data } = store.getState();
      const time = services.clock.getCurrentTime();
      const result = applyRule(data, {
        today: toLocalDate(time),
        timestamp: toTimestamp(time),
        createId: services.idGenerator.createId,
      });
      if (!result.ok) {
        reportError(result.error);
        return false;
      }
      const isSaved = result.value === data || (await writeData(result.value));
      reportWriteOutcome(isSaved);
      return isSaved;
    });
  }

  return {
    services,
    store,
    repository,
    enqueueTask,
    reportError,
    reportWriteOutcome,
    writeData,
    commitChange,
  };
}

export type StoreCore = ReturnType<typeof createStoreCore>;
