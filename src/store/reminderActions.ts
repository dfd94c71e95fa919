import type { FamilyData, Settings } from '../domain/schemas';
import { createTranslator } from '../i18n/translator';
import type { StoreCore } from './storeCore';

type PermissionMode = 'request' | 'check';

/** Cancels by listing, not by the stored id, which is stale after a failed or interrupted write. */
async function cancelSchedules({ services: { reminderScheduler } }: StoreCore): Promise<void> {
  for (const id of await reminderScheduler.listScheduledIds()) await reminderScheduler.cancel(id);
}

/** Makes the system's schedule match `settings`, and returns the settings that are now true. */
async function applySchedule(
  core: StoreCore,
  settings: Settings,
  permissionMode: PermissionMode,
): Promise<Settings> {
  const { reminderScheduler } = core.services;
  const disabledSettings = { ...settings, reminderEnabled: false, notificationId: null };
  try {
    await cancelSchedules(core);
    if (!settings.reminderEnabled) return disabledSettings;

    const isGranted = await (permissionMode === 'request'
      ? reminderScheduler.requestPermission()
      : reminderScheduler.hasPermission());
    if (!isGranted) return disabledSettings;

    const text = createTranslator(core.store.getState().locale.language)('reminder.notification');
    const notificationId = await reminderScheduler.schedule(settings.reminderTime, text);
    return { ...settings, notificationId };
  } catch {
    return disabledSettings;
  }
}

/** Schedules the stored reminder again, and returns the settings to store. */
async function restoreSchedule(core: StoreCore): Promise<Settings> {
  const { settings } = core.store.getState().data;
  const appliedSettings = await applySchedule(core, settings, 'check');
  if (settings.reminderEnabled) {
    core.store.setState({ isReminderBlocked: !appliedSettings.reminderEnabled });
  }
  return appliedSettings;
}

/** Stores `data` and schedules its reminder, or changes neither. Call it from a queued task. */
export async function writeDataWithReminder(core: StoreCore, data: FamilyData): Promise<boolean> {
  const settings = await applySchedule(core, data.settings, 'request');
  const isReminderBlocked = data.settings.reminderEnabled && !settings.reminderEnabled;
  const isSaved = await core.writeData({ ...data, settings });
  if (isSaved) core.store.setState({ isReminderBlocked });
  else await restoreSchedule(core);
  core.reportWriteOutcome(isSaved);
  return isSaved;
}

/** Android drops alarms on a force stop and keeps their old instant after a time zone change. */
export function reconcileReminder(core: StoreCore): Promise<void> {
  return core.enqueueTask(async () => {
    const settings = await restoreSchedule(core);
    const { data, isReminderBlocked } = core.store.getState();
    if (data.settings.reminderEnabled) {
      // The user asked for nothing, so a failed write is not reported. The next run repeats it.
      await core.writeData({ ...data, settings });
    } else if (isReminderBlocked) {
      const isGranted = await core.services.reminderScheduler.hasPermission().catch(() => false);
      core.store.setState({ isReminderBlocked: !isGranted });
    }
  });
}

export function createReminderActions(core: StoreCore) {
  return {
    updateReminder: (fields: Partial<Pick<Settings, 'reminderEnabled' | 'reminderTime'>>) =>
      core.enqueueTask(() => {
        const { data } = core.store.getState();
        return writeDataWithReminder(core, { ...data, settings: { ...data.settings, ...fields } });
      }),
  };
}
