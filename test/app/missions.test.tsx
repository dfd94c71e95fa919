import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, createSiblings } from '../support/families';
import {
  choose,
  doubleTap,
  enterText,
  getButton,
  getHeading,
  openTab,
  press,
  renderApp,
  restartApp,
  runInApp,
  tapCounter,
  toggle,
} from '../support/renderApp';

async function openMissions(options = { data: createData({ streak: 3 }) }) {
  const services = await renderApp(options);
  await openTab('Missions');
  return services;
}

async function toggleAll(...names) {
  for (const name of names) await toggle(name);
}

function createTwoMissions() {
  const { builder, child } = createFamily();
  builder.addMission(child, 'Read');
  return { data: builder.build() };
}

const listMissionLabels = () =>
  screen
    .getAllByRole('button', { name: /Every day$/ })
    .map(({ props }) => props.accessibilityLabel);

const moveDown = (name) =>
  runInApp(() =>
    fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }),
  );

test('an edit shows in the list', async () => {
  await openMissions();
  await press(/^Pack bag/);
  await enterText('Title', 'School bag');
  await toggleAll('Saturday', 'Sunday');
  await press('Save');
  expect(getButton('School bag, Mon to Fri')).toBeOnTheScreen();
});

test('weekdays start on the first weekday of the locale', async () => {
  await openMissions({ data: createData(), locale: { firstWeekday: 0 } });
  await press('Add mission');
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
});

test('three weekdays show that the mission cannot be mastered', async () => {
  await openMissions();
  await press('Add mission');
  await toggleAll('Monday', 'Tuesday', 'Wednesday', 'Thursday');
  expect(screen.getByText(/cannot be mastered/)).toBeOnTheScreen();
});

test('a mission with no weekday is not saved', async () => {
  await openMissions({ data: createData({ weekdays: [1] }) });
  await press(/^Pack bag/);
  await toggle('Monday');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
});

test('the screen reader action moves a mission, and Today keeps that order', async () => {
  const services = await openMissions(createTwoMissions());
  await moveDown(/^Pack bag/);
  await restartApp(services);
  expect(screen.getAllByRole('button', { name: /Not yet/ })[0]).toHaveAccessibleName(/^Read/);
});

test('a failed reorder restores the order', async () => {
  const { storage } = await openMissions(createTwoMissions());
  storage.failWrites();
  await moveDown(/^Pack bag/);
  expect(listMissionLabels()).toEqual(['Pack bag, Every day', 'Read, Every day']);
});

test('archiving keeps the history', async () => {
  const services = await openMissions();
  await press(/^Pack bag/);
  await press('Archive');
  expect(getHeading('Archived')).toBeOnTheScreen();
  expect((await readStoredData(services)).checks).toHaveLength(3);
});

test('a double tap on "Start again" adds one active copy and keeps the original', async () => {
  const services = await openMissions({ data: createData({ status: 'archived' }) });
  await doubleTap('Start again: Pack bag');
  expect((await readStoredData(services)).missions).toMatchObject([
    { status: 'archived' },
    { status: 'active', title: 'Pack bag' },
  ]);
});

test.each([
  ['Delete', []],
  ['Archive instead', [{ status: 'archived' }]],
  ['Cancel', [{ status: 'active' }]],
])('"%s" in the delete confirmation leaves %j', async (choice, expectedMissions) => {
  const services = await openMissions();
  await press(/^Pack bag/);
  await press('Delete mission');
  await press(choice);
  expect((await readStoredData(services)).missions).toMatchObject(expectedMissions);
});

describe('quick set-up', () => {
  test('a suggestion only fills the form', async () => {
    const services = await openMissions();
    await press('Add mission');
    await choose('Ages 8–10');
    await press('Take a shower');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Take a shower');
    expect(screen.getByRole('radio', { name: '🚿' })).toBeChecked();
    expect((await readStoredData(services)).missions).toHaveLength(1);
  });

  test('a mission for two children is stored as two copies', async () => {
    const { builder, child, sibling } = createSiblings();
    const services = await openMissions({ data: builder.build() });
    await press('Add mission');
    await press('Brush teeth');
    await toggle('Noah');
    await press('Save');
    expect((await readStoredData(services)).missions.slice(2)).toMatchObject([
      { childId: child.id, title: 'Brush teeth' },
      { childId: sibling.id, title: 'Brush teeth' },
    ]);
  });

  test('a child with three suggested missions takes at most 15 taps', async () => {
    await renderApp();
    tapCounter.count = 0;
    await press('Add first child');
    await enterText('First name', 'Léa');
    await press('Save');
    for (const title of ['Make the bed', 'Pack bag', 'Set the table']) {
      await press('Add mission');
      await choose('Ages 6–7');
      await press(title);
      await press('Save');
    }
    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
    expect(tapCounter.count).toBeLessThanOrEqual(15);
  });

  test.each([
    ['one by one', (titles) => toggleAll(...titles), 8],
    ['all at once', () => press('Mark all as done'), 3],
  ])(
    'a review of six missions ticked %s stays within its taps',
    async (_description, tickMissions, maxTapCount) => {
      const { builder, child } = createFamily();
      ['A', 'B', 'C', 'D', 'E'].forEach((title) => builder.addMission(child, title));
      await renderApp({ data: builder.build() });
      tapCounter.count = 0;
      await press('Evening review');
      await tickMissions(builder.build().missions.map(({ title }) => title));
      await press('Finish review');
      expect(screen.getByLabelText('6 seeds earned')).toBeOnTheScreen();
      expect(tapCounter.count).toBeLessThanOrEqual(maxTapCount);
    },
  );
});
