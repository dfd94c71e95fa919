import { createBackupActions } from './backupActions';
import { createFamilyActions } from './familyActions';
import { createLifecycleActions } from './lifecycleActions';
import { createPreferenceActions } from './preferenceActions';
import { createReminderActions } from './reminderActions';
import { createStoreCore, type StoreServices } from './storeCore';

export function createAppStore(services: StoreServices) {
  const core = createStoreCore(services);
  const { getState, subscribe } = core.store;
  const actions = {
    ...createLifecycleActions(core),
    ...createFamilyActions(core),
    ...createPreferenceActions(core),
    ...createReminderActions(core),
    ...createBackupActions(core),
    reportError: core.reportError,
    dismissError: () => core.store.setState({ actionError: null }),
  };
  return { getState, subscribe, actions };
}

export type AppStore = ReturnType<typeof createAppStore>;
