import { toLocalDate, toTimestamp } from '../domain/dates';
import { getExportFileName, readExportFile, serializeExportFile } from '../persistence/exportFile';
import type { ReadErrorCode } from '../persistence/readError';
import { updatePreferences } from './preferenceActions';
import { writeDataWithReminder } from './reminderActions';
import type { StoreCore } from './storeCore';

export function createBackupActions(core: StoreCore) {
  const { store, repository, enqueueTask } = core;
  const { backupFiles, clock } = core.services;

  async function exportData(): Promise<void> {
    const time = clock.getCurrentTime();
    const timestamp = toTimestamp(time);
    try {
      const { data, locale } = await enqueueTask(async () => store.getState());
      const text = serializeExportFile(data, timestamp, locale.language);
      await backupFiles.shareFile(getExportFileName(toLocalDate(time)), text);
    } catch {
      core.reportError('exportFailed');
      return;
    }
    await updatePreferences(core, { lastExportAt: timestamp });
  }

  /** On `ready`, the file's data waits in `pendingImport` for `confirmImport`. */
  async function pickImportFile(): Promise<'ready' | 'cancelled' | ReadErrorCode> {
    try {
      const file = await backupFiles.pickFile();
      if (!file) return 'cancelled';
      const result = await readExportFile(file);
      file.release();
      if (!result.ok) return result.error.code;
      store.setState({ pendingImport: { data: result.value, earlierDocument: null } });
      return 'ready';
    } catch {
      return 'readFailed';
    }
  }

  /** Resolves to true when earlier data now reads and waits in `pendingImport`. */
  async function prepareRecovery(): Promise<boolean> {
    const earlierDocument = await enqueueTask(() => repository.readEarlierDocument());
    if (!earlierDocument) return false;
    store.setState({ pendingImport: { data: earlierDocument.snapshot.data, earlierDocument } });
    return true;
  }

  async function shareEarlierData(): Promise<void> {
    try {
      const text = await enqueueTask(() => repository.dumpEarlierData());
      const today = toLocalDate(clock.getCurrentTime());
      await backupFiles.shareFile(`seedlet-recovery-${today}.json`, text);
    } catch {
      core.reportError('exportFailed');
    }
  }

  function confirmImport(): Promise<boolean> {
    const { pendingImport } = store.getState();
    return enqueueTask(async () => {
      if (!pendingImport || !(await writeDataWithReminder(core, pendingImport.data))) return false;
      if (pendingImport.earlierDocument) {
        // If the removal fails, Settings keeps offering the same recovery.
        await repository
          .removeEarlierDocument(pendingImport.earlierDocument)
          .catch(() => undefined);
        store.setState({ hasEarlierData: repository.hasEarlierData });
      }
      return true;
    });
  }

  return {
    exportData,
    pickImportFile,
    prepareRecovery,
    shareEarlierData,
    confirmImport,
    clearPendingImport: () => store.setState({ pendingImport: null }),
  };
}
