import { savePreferences, type Preferences } from '../persistence/preferences';
import type { StoreCore } from './storeCore';

function publishPreferences({ store }: StoreCore, fields: Partial<Preferences>): void {
  store.setState((state) => ({ preferences: { ...state.preferences, ...fields } }));
}

/** Applies at once and writes afterwards: a full disk must not block these changes. */
export function updatePreferences(core: StoreCore, fields: Partial<Preferences>): Promise<void> {
  publishPreferences(core, fields);
  return core
    .enqueueTask(() => savePreferences(core.services.storage, core.store.getState().preferences))
    .catch(() => core.reportError('writeFailed'));
}

export function createPreferenceActions(core: StoreCore) {
  return {
    async selectChild(selectedChildId: string) {
      if (selectedChildId === core.store.getState().preferences.selectedChildId) return;
      await updatePreferences(core, { selectedChildId });
    },

    /** Writes first, so that a restart cannot lead a child out of child view. */
    enterChildView: () =>
      core
        .enqueueTask(async () => {
          const { preferences } = core.store.getState();
          await savePreferences(core.services.storage, { ...preferences, isChildView: true });
          publishPreferences(core, { isChildView: true });
        })
        .catch(() => core.reportError('writeFailed')),

    leaveChildView: () => updatePreferences(core, { isChildView: false }),
  };
}
