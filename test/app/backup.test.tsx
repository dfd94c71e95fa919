import { screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, readFixture } from '../support/families';
import { getButton, getHeading, openTab, press, renderApp, restartApp } from '../support/renderApp';
import { pickImportFile } from '../support/settingsActions';

const FILE_TEXT = readFixture('spec-fields-only.json');
const DATA = createData({ streak: 3 });

async function openSettings(data = DATA) {
  const services = await renderApp({ data });
  await openTab('Settings');
  return services;
}

async function pickFile(content = FILE_TEXT) {
  const services = await renderApp({ data: DATA });
  await pickImportFile(services, content);
  return services;
}

describe('export', () => {
  test('shares a dated file without the notification id', async () => {
    const { backupFiles } = await openSettings(
      createFamily().builder.build({ reminderEnabled: true }),
    );
    await press('Export data');
    const [{ fileName, text }] = backupFiles.sharedFiles;
    expect(fileName).toBe('seedlet-2027-01-11.json');
    expect(JSON.parse(text)).toMatchObject({
      app: 'routine-missions',
      schemaVersion: 1,
      settings: { reminderEnabled: true, notificationId: null },
    });
  });

  test('shows its date after a restart', async () => {
    const services = await openSettings();
    await press('Export data');
    await restartApp(services);
    await openTab('Settings');
    expect(screen.getByText('Last export: 11 January')).toBeOnTheScreen();
  });

  test('is busy while the share sheet is pending', async () => {
    const { backupFiles } = await openSettings();
    backupFiles.shareFile = () => new Promise(() => {});
    await press('Export data');
    expect(getButton(/^Export data/)).toBeBusy();
  });

  test('reports a failure and records no date', async () => {
    const { backupFiles } = await openSettings();
    backupFiles.shareFile = () => Promise.reject(new Error('ENOSPC'));
    await press('Export data');
    expect(screen.getByText(/^Could not share/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Last export/)).toBeNull();
  });

  test.each([
    [29, 0],
    [30, 1],
  ])('after %i days of reviews has %i hints', async (streak, hintCount) => {
    await openSettings(createData({ streak }));
    expect(screen.queryAllByText(/your only copy/)).toHaveLength(hintCount);
  });
});

describe('import', () => {
  test('compares the file with the phone', async () => {
    await pickFile();
    expect(
      screen.getByLabelText('In the file, Children 2, Missions 4, Last review 11 Jan 2027'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('On this phone, Children 1, Missions 1, Last review 10 Jan 2027'),
    ).toBeOnTheScreen();
  });

  test('offers to export the current data first', async () => {
    const { backupFiles } = await pickFile();
    await press('Export current data first');
    expect(JSON.parse(backupFiles.sharedFiles[0].text).checks).toEqual(DATA.checks);
  });

  test('replaces the data and keeps the language of the phone', async () => {
    await pickFile();
    await press('Replace data');
    expect(screen.getByLabelText('31 seeds')).toBeOnTheScreen();
  });

  test('changes nothing when the confirmation is closed', async () => {
    const services = await pickFile();
    await press('Close');
    expect(await readStoredData(services)).toEqual(DATA);
  });

  test('shows nothing when the picker is cancelled', async () => {
    await openSettings();
    await press('Import data');
    expect(getButton('Import data')).toBeEnabled();
  });

  test('changes neither the data nor the reminder when the write fails', async () => {
    const services = await pickFile();
    services.storage.failWrites();
    await press('Replace data');
    expect(await readStoredData(services)).toEqual(DATA);
    expect(services.reminderScheduler.listTimes()).toEqual([]);
  });

  test('schedules no reminder when the permission is denied', async () => {
    const services = await pickFile();
    services.reminderScheduler.isPermissionGranted = false;
    await press('Replace data');
    expect((await readStoredData(services)).settings).toMatchObject({
      reminderEnabled: false,
      notificationId: null,
    });
  });

  test('of a newer version says to update the app', async () => {
    const services = await pickFile(JSON.stringify({ ...JSON.parse(FILE_TEXT), schemaVersion: 2 }));
    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
    expect(await readStoredData(services)).toEqual(DATA);
  });
});

test('Language leads to the system setting', async () => {
  const { systemSettings } = await openSettings();
  await press('Language, English');
  expect(systemSettings.openLanguageSettings).toHaveBeenCalled();
});

test('About states that no data is collected', async () => {
  await openSettings();
  await press('About');
  expect(getHeading('About')).toBeOnTheScreen();
  expect(screen.getByText('No data is collected')).toBeOnTheScreen();
});
