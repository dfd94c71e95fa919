import { shallow } from 'zustand/vanilla/shallow';

import { toLocalDate } from '../domain/dates';
import { loadPreferences } from '../persistence/preferences';
import { reconcileReminder } from './reminderActions';
import type { StoreCore } from './storeCore';

export function createLifecycleActions(core: StoreCore) {
  const { store, repository, services } = core;

  /** Runs at launch, and again for "Try again" while no data has been loaded or written. */
  async function loadData(): Promise<void> {
    await core.enqueueTask(async () => {
      const { isLoaded, loadError, data } = store.getState();
      if (isLoaded && loadError === null) return;

      const preferences = await loadPreferences(services.storage);
      const result = await repository.load();
      store.setState({
        isLoaded: true,
        isFirstLaunch: result.ok && result.value === null,
        loadError: result.ok ? null : result.error.code,
        hasEarlierData: !result.ok || repository.hasEarlierData,
        data: (result.ok && result.value) || data,
        preferences,
      });
    });
    await reconcileReminder(core);
  }

  function refreshToday(): void {
    store.setState({ today: toLocalDate(services.clock.getCurrentTime()) });
  }

  function handleForeground(): Promise<void> {
    refreshToday();
    const locale = services.localeProvider.getLocaleSettings();
    if (!shallow(locale, store.getState().locale)) store.setState({ locale });
    return reconcileReminder(core);
  }

  return { loadData, refreshToday, handleForeground };
}
