import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, createSiblings, readFixture, TODAY } from '../support/families';
import {
  enterText,
  finishReview,
  getButton,
  getCheckbox,
  getHeading,
  openTab,
  press,
  queryButton,
  renderApp,
  restartApp,
  resumeApp,
  runInApp,
  toggle,
} from '../support/renderApp';
import {
  getReminderSwitch,
  isReminderOn,
  pickImportFile,
  setReminderEnabled,
} from '../support/settingsActions';

async function openSettings(reminderEnabled, options) {
  const data = createFamily().builder.build({ reminderEnabled, reminderTime: '19:00' });
  const services = await renderApp({ data, ...options });
  await openTab('Settings');
  return services;
}

describe('the schedule', () => {
  test('is stored with its notification id', async () => {
    const services = await openSettings(false);
    await setReminderEnabled(true);
    const [notificationId] = await services.reminderScheduler.listScheduledIds();
    expect((await readStoredData(services)).settings).toMatchObject({
      reminderEnabled: true,
      notificationId,
    });
  });

  test('is cancelled by turning the reminder off', async () => {
    const { reminderScheduler } = await openSettings(true);
    await setReminderEnabled(false);
    expect(reminderScheduler.listTimes()).toEqual([]);
  });

  test('is single and current after quick repeated changes', async () => {
    const { reminderScheduler } = await openSettings(true);
    await runInApp(() => {
      ['18:00', '18:30', '20:15'].forEach((time) =>
        fireEvent.changeText(screen.getByLabelText('Time'), time),
      );
      [false, true].forEach((value) => fireEvent(getReminderSwitch(), 'valueChange', value));
    });
    expect(reminderScheduler.listTimes()).toEqual(['20:15']);
    expect(reminderScheduler.maxScheduleCount).toBe(1);
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('20:15');
  });

  test('keeps the old time after a failed write', async () => {
    const { reminderScheduler, storage } = await openSettings(true);
    storage.failWrites();
    await enterText('Time', '20:15');
    expect(reminderScheduler.listTimes()).toEqual(['19:00']);
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('19:00');
  });

  test('follows an import, with a new id', async () => {
    const services = await renderApp({
      data: createFamily().builder.build({ reminderEnabled: true }),
    });
    await pickImportFile(services, readFixture('spec-fields-only.json'));
    await press('Replace data');
    const { notificationId } = (await readStoredData(services)).settings;
    expect([...services.reminderScheduler.schedules]).toEqual([
      [notificationId, expect.objectContaining({ time: '19:30' })],
    ]);
  });

  test('follows a change of language', async () => {
    const services = await openSettings(true);
    services.localeProvider.settings.language = 'fr';
    await resumeApp(services);
    expect([...services.reminderScheduler.schedules.values()]).toEqual([
      { time: '19:00', text: 'C’est l’heure du bilan du soir' },
    ]);
  });

  test('is made again after a change of time zone', async () => {
    const services = await openSettings(true);
    const [oldId] = await services.reminderScheduler.listScheduledIds();
    setTimeZone('America/Chicago');
    await resumeApp(services);
    expect(await services.reminderScheduler.listScheduledIds()).toEqual([
      expect.not.stringMatching(oldId),
    ]);
  });

  test('is restored at launch without a permission prompt', async () => {
    const { reminderScheduler } = await openSettings(true);
    expect(reminderScheduler.listTimes()).toEqual(['19:00']);
    expect(reminderScheduler.promptCount).toBe(0);
  });
});

describe('Settings', () => {
  test('reverts the toggle and shows the banner when scheduling throws', async () => {
    const { reminderScheduler } = await openSettings(false);
    reminderScheduler.isSchedulingBroken = true;
    await setReminderEnabled(true);
    expect(isReminderOn()).toBe(false);
    expect(getButton('Open system settings')).toBeOnTheScreen();
  });

  test('turns the reminder off when the permission is revoked later', async () => {
    const services = await openSettings(true);
    services.reminderScheduler.isPermissionGranted = false;
    await resumeApp(services);
    expect(isReminderOn()).toBe(false);
    expect(services.reminderScheduler.listTimes()).toEqual([]);
  });

  test('links the banner to the system settings, and drops it once allowed', async () => {
    const services = await openSettings(true, {
      prepareServices: ({ reminderScheduler }) => (reminderScheduler.isPermissionGranted = false),
    });
    await press('Open system settings');
    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
    services.reminderScheduler.isPermissionGranted = true;
    await resumeApp(services);
    expect(queryButton('Open system settings')).toBeNull();
  });

  test('shows the time in a 12-hour phone’s format', async () => {
    await openSettings(true, { locale: { uses24HourClock: false } });
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('7:00 PM');
  });

  test('leads to the exact alarm setting where the phone has one', async () => {
    const openPage = jest.fn(async () => {});
    await openSettings(true, {
      prepareServices: ({ systemSettings }) => (systemSettings.openExactAlarmSettings = openPage),
    });
    await press(/^Remind me on time/);
    expect(openPage).toHaveBeenCalled();
  });
});

describe('a tap', () => {
  const prepareColdStart = ({ reminderScheduler }) => reminderScheduler.fireTap();

  test('that launches the app opens Review, and the next launch opens Today', async () => {
    const services = await renderApp({ data: createData(), prepareServices: prepareColdStart });
    expect(getHeading('How was today?')).toBeOnTheScreen();
    await restartApp(services);
    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('opens the first child still to review', async () => {
    const { builder, mission } = createSiblings();
    builder.addCheck(mission, TODAY);
    await renderApp({ data: builder.build(), prepareServices: prepareColdStart });
    expect(getCheckbox('Tidy up toys')).toBeOnTheScreen();
  });

  test('with no child opens the app normally', async () => {
    await renderApp({ prepareServices: prepareColdStart });
    expect(getButton('Add first child')).toBeOnTheScreen();
  });

  test('keeps the draft of an open editor', async () => {
    const { reminderScheduler } = await renderApp({ data: createData() });
    await press('Add mission');
    await enterText('Title', 'Feed the cat');
    await runInApp(() => reminderScheduler.fireTap());
    await press('Finish review');
    await press('Done');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Feed the cat');
  });

  test('keeps the toggles of the review that is already open', async () => {
    const { reminderScheduler } = await renderApp({ data: createData() });
    await press('Evening review');
    await toggle('Pack bag');
    await runInApp(() => reminderScheduler.fireTap());
    expect(getCheckbox('Pack bag')).toBeChecked();
  });

  test('replaces the result that was left open the evening before', async () => {
    const services = await renderApp({ data: createData() });
    await finishReview('Pack bag');
    jest.setSystemTime(new Date('2027-01-12T19:00:00'));
    await runInApp(() => services.reminderScheduler.fireTap());
    expect(screen.getByRole('radio', { name: 'Tuesday 12 January' })).toBeChecked();
  });
});
