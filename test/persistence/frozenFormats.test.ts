import { readExportFile } from '../../src/persistence/exportFile';
import { loadPreferences } from '../../src/persistence/preferences';
import { createFile } from '../fakes/FakeBackupFiles';
import { createStoreServices, readStoredData } from '../fakes/storeServices';
import { readFixture } from '../support/families';

// These files are what version 1 wrote. Never regenerate them: add new ones for a new version.
const EXPORT_TEXT = readFixture('version-1/export.json');
const STORAGE_ENTRIES = Object.entries(JSON.parse(readFixture('version-1/storage.json')));
const { app, schemaVersion, exportedAt, ...EXPECTED_DATA } = JSON.parse(EXPORT_TEXT);

test('a version 1 export file opens whole', async () => {
  expect(await readExportFile(createFile(EXPORT_TEXT))).toEqual({ ok: true, value: EXPECTED_DATA });
});

test('a version 1 document and its pages open whole', async () => {
  const services = await createStoreServices({ entries: STORAGE_ENTRIES });
  expect(await readStoredData(services)).toEqual(EXPECTED_DATA);
});

test('version 1 preferences open whole', async () => {
  const { storage } = await createStoreServices({ entries: STORAGE_ENTRIES });
  expect(await loadPreferences(storage)).toEqual({
    selectedChildId: EXPECTED_DATA.children[1].id,
    isChildView: true,
    lastExportAt: exportedAt,
  });
});
