import { screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, SCHOOL_DAYS, TODAY, YESTERDAY } from '../support/families';
import {
  choose,
  getButton,
  getHeading,
  openTab,
  press,
  queryButton,
  renderApp,
} from '../support/renderApp';

async function openProgress(data) {
  const services = await renderApp({ data });
  await openTab('Progress');
  return services;
}

async function startValidation() {
  const { builder, mission } = createFamily({ streak: 13 });
  builder.addCheck(mission, TODAY);
  const services = await openProgress(builder.build());
  await press('Validate');
  return services;
}

function createMasteredData() {
  return createData({ streak: 14, status: 'mastered', masteredAt: `${YESTERDAY}T20:00:00+01:00` });
}

test('spending lowers the balance but not the lifetime totals', async () => {
  const { builder, child } = createFamily({ streak: 7 });
  builder.addRedemption(child, builder.addReward('Cake', 5), YESTERDAY);
  await openProgress(builder.build());
  for (const label of ['7 completed', '7 seeds earned', '2 to spend']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('each grid cell names its date and state', async () => {
  const { builder, child, mission } = createFamily({
    startDate: '2027-01-05',
    weekdays: SCHOOL_DAYS,
  });
  builder.addCheck(mission, '2027-01-05');
  builder.addCheck(mission, '2027-01-06', false);
  builder.addAbsence(child, '2027-01-08', '2027-01-08');
  await openProgress(builder.build());
  const labels = screen
    .getAllByLabelText(/^Pack bag, \w+ \d+ \w+: /)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  expect(labels).toHaveLength(14);
  expect(labels.slice(7).map((label) => label.split(': ')[1])).toEqual([
    'Done',
    'Not done',
    'Not reviewed',
    'Day off',
    'Not due',
    'Not due',
    'Not yet',
  ]);
});

test('a cell in the review window opens Review on its date', async () => {
  await openProgress(createData({ streak: 10 }));
  await press(/Tuesday 5 January/);
  expect(getHeading('How was Tuesday?')).toBeOnTheScreen();
});

test('a cell before the review window is not a button', async () => {
  await openProgress(createData({ streak: 10 }));
  expect(queryButton(/Monday 4 January/)).toBeNull();
});

test('a card counts the days to go', async () => {
  await openProgress(createData({ streak: 9 }));
  expect(screen.getByText('5 to go')).toBeOnTheScreen();
});

test('a streak of 13 says that today’s tick makes it ready', async () => {
  await openProgress(createData({ streak: 13 }));
  expect(screen.getByText(/Today’s tick makes it ready/)).toBeOnTheScreen();
});

test('"Not now" leaves the mission active', async () => {
  const services = await startValidation();
  await press('Not now');
  expect((await readStoredData(services)).missions).toMatchObject([
    { status: 'active', masteredAt: null },
  ]);
});

test('"Keep this one going" adds an active copy beside the mastered mission', async () => {
  const services = await startValidation();
  await press('Validate');
  await press('Keep this one going');
  expect((await readStoredData(services)).missions).toMatchObject([
    { status: 'mastered' },
    { status: 'active', title: 'Pack bag' },
  ]);
});

test('"Choose a next mission" opens the editor', async () => {
  await startValidation();
  await press('Validate');
  await press('Choose a next mission');
  expect(getHeading('New mission')).toBeOnTheScreen();
});

test('an empty gallery explains itself', async () => {
  await openProgress(createData());
  await press('Gallery');
  expect(getHeading('Mastered missions will appear here.')).toBeOnTheScreen();
});

test('a badge shows the times done', async () => {
  await openProgress(createMasteredData());
  await press('Gallery');
  await press('Pack bag, 10 January 2027');
  expect(screen.getByText('Done 14 times')).toBeOnTheScreen();
});

test('"Start again" on a badge puts a copy on Today', async () => {
  await openProgress(createMasteredData());
  await press('Gallery');
  await press('Pack bag, 10 January 2027');
  await press('Start again');
  expect(getButton(/^Pack bag, Not yet/)).toBeOnTheScreen();
});

test('the calendar keeps the history of mastered and archived missions', async () => {
  const { builder, child } = createFamily({
    streak: 14,
    status: 'mastered',
    masteredAt: `${YESTERDAY}T20:00:00+01:00`,
  });
  builder.addCheck(builder.addMission(child, 'Read', { status: 'archived' }), '2027-01-06', false);
  await openProgress(builder.build());
  await press('Calendar');
  await choose('Wednesday 6 January, 1 of 2 done');
  expect(screen.getByLabelText('Read, Not done')).toBeOnTheScreen();
});

test('the calendar goes back to the first month and no further', async () => {
  await openProgress(createData({ streak: 14 }));
  await press('Calendar');
  await press('Previous month');
  expect(getHeading('December 2026')).toBeOnTheScreen();
  expect(queryButton('Previous month')).toBeNull();
});

test('a long history can jump to a year', async () => {
  await openProgress(createData({ startDate: '2022-06-15' }));
  await press('Calendar');
  await choose('2022');
  expect(getHeading('June 2022')).toBeOnTheScreen();
});
