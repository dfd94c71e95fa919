import { screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, createSiblings, YESTERDAY } from '../support/families';
import {
  completeReview,
  enterText,
  getButton,
  getCheckbox,
  getHeading,
  openTab,
  press,
  queryButton,
  renderApp,
  runInApp,
} from '../support/renderApp';
import { isReminderOn, setReminderEnabled } from '../support/settingsActions';

test('1. a fresh install opens Welcome with no error', async () => {
  await renderApp();
  expect(getButton('Add first child')).toBeOnTheScreen();
  expect(screen.queryByText(/could not/i)).toBeNull();
});

test('2. a new mission is listed on Today as not yet done, with a balance of 0', async () => {
  await renderApp();
  await press('Add first child');
  await enterText('First name', 'Léa');
  await press('Save');
  await press('Add mission');
  await enterText('Title', 'Pack bag');
  await press('Save');
  expect(getButton(/^Pack bag, Not yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('0 seeds')).toBeOnTheScreen();
});

test('3. a ticked mission gives a balance and a completed count of 1', async () => {
  await renderApp({ data: createData() });
  await completeReview('Pack bag');
  await openTab('Progress');
  expect(screen.getByLabelText('1 to spend')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 completed')).toBeOnTheScreen();
});

test('4. unticking returns the balance to 0 with no duplicate seed', async () => {
  const services = await renderApp({ data: createData() });
  await completeReview('Pack bag');
  await completeReview('Pack bag');
  expect(screen.getByLabelText('0 seeds')).toBeOnTheScreen();
  expect((await readStoredData(services)).seeds).toMatchObject([
    { delta: 1, reason: 'mission' },
    { delta: -1, reason: 'undo' },
  ]);
});

test('5. validating after the 14th tick moves the mission from Today to the Gallery', async () => {
  await renderApp({ data: createData({ streak: 13 }) });
  await completeReview('Pack bag');
  await openTab('Progress');
  await press('Validate');
  expect(getHeading('Validate together?')).toBeOnTheScreen();
  await press('Validate');
  await press('Done');
  await press('Gallery');
  expect(getButton('Pack bag, 11 January 2027')).toBeOnTheScreen();
  await press('Back');
  await openTab('Today');
  expect(screen.queryByText('Pack bag')).toBeNull();
});

test('6. 14 done days with one gap show no Validate button', async () => {
  const { builder, mission } = createFamily({ startDate: '2026-12-28' });
  builder.addDoneChecks(mission, '2026-12-28', '2027-01-03');
  builder.addDoneChecks(mission, '2027-01-05', '2027-01-11');
  await renderApp({ data: builder.build() });
  await openTab('Progress');
  expect(screen.getByLabelText('14 completed')).toBeOnTheScreen();
  expect(queryButton('Validate')).toBeNull();
});

async function openRewardsWithBalance(balance) {
  const { builder } = createFamily({ streak: balance });
  builder.addReward('Bake a cake', 5);
  await renderApp({ data: builder.build() });
  await openTab('Rewards');
}

test('7. a balance of 3 disables a reward that costs 5', async () => {
  await openRewardsWithBalance(3);
  expect(getButton('Redeem for Léa')).toBeDisabled();
});

test('7. redeeming at a balance of 5 leaves 0', async () => {
  await openRewardsWithBalance(5);
  await press('Redeem for Léa');
  await press('Redeem');
  await press('Done');
  expect(screen.getByLabelText('0 seeds')).toBeOnTheScreen();
});

test('8. with no reward, the optional empty state shows and seeds accumulate', async () => {
  await renderApp({ data: createData({ streak: 2 }) });
  await completeReview('Pack bag');
  await openTab('Rewards');
  expect(screen.getByText('Rewards are optional. Add one?')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 seeds')).toBeOnTheScreen();
});

test('9. a denied permission reverts the reminder toggle and shows the banner', async () => {
  const { reminderScheduler } = await renderApp({ data: createData() });
  reminderScheduler.isPermissionGranted = false;
  await openTab('Settings');
  await setReminderEnabled(true);
  expect(isReminderOn()).toBe(false);
  expect(getButton('Open system settings')).toBeOnTheScreen();
});

test('10. a reminder is scheduled for 19:30, and tapping it opens Review', async () => {
  const { reminderScheduler } = await renderApp({ data: createData() });
  await openTab('Settings');
  await setReminderEnabled(true);
  await enterText('Time', '19:30');
  expect([...reminderScheduler.schedules.values()]).toEqual([
    { time: '19:30', text: 'Time for the evening review' },
  ]);
  await runInApp(() => reminderScheduler.fireTap());
  expect(getCheckbox('Pack bag')).toBeOnTheScreen();
});

test('11. an export imported after a reinstall restores everything identically', async () => {
  const { builder, child } = createSiblings({ streak: 300 });
  builder.addRedemption(child, builder.addReward('Bake a cake', 5), YESTERDAY);
  const oldInstall = await renderApp({ data: builder.build() });
  await openTab('Settings');
  await press('Export data');
  screen.unmount();

  const newInstall = await renderApp();
  newInstall.backupFiles.selectContent(oldInstall.backupFiles.sharedFiles[0].text);
  await press('Restore a backup');
  await press('Restore');
  expect(screen.getByLabelText('295 seeds')).toBeOnTheScreen();
  expect(await readStoredData(newInstall)).toEqual(builder.build());
});

test('12. a text file renamed to .json shows the error and changes nothing', async () => {
  const data = createData({ streak: 3 });
  const services = await renderApp({ data });
  services.backupFiles.selectContent('Milk, eggs, flour');
  await openTab('Settings');
  await press('Import data');
  expect(getHeading('This file could not be read')).toBeOnTheScreen();
  expect(await readStoredData(services)).toEqual(data);
});
