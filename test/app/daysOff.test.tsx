import { screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, createSiblings, TODAY } from '../support/families';
import {
  choose,
  getButton,
  getCheckbox,
  getHeading,
  openTab,
  press,
  renderApp,
  tapCounter,
  toggle,
} from '../support/renderApp';

async function openDaysOff(data) {
  const services = await renderApp({ data });
  await openTab('Settings');
  await press('Days off');
  return services;
}

function createAbsenceData(startDate, endDate, fields) {
  const { builder, child } = createFamily({ startDate: '2027-01-01' });
  builder.addAbsence(child, startDate, endDate, fields);
  return builder.build();
}

async function readAbsences(services) {
  return (await readStoredData(services)).children.flatMap((child) => child.absences ?? []);
}

test('marking today off takes at most three taps from Today', async () => {
  await renderApp({ data: createData() });
  tapCounter.count = 0;
  await press('Day off');
  await press('Save');
  expect(getHeading('A day of rest')).toBeOnTheScreen();
  expect(tapCounter.count).toBeLessThanOrEqual(3);
});

test('a range is saved for each chosen child', async () => {
  const services = await openDaysOff(createSiblings().builder.build());
  await press('Add days off');
  await toggle('Noah');
  await toggle('Wednesday 13 January');
  await toggle('Friday 15 January');
  await press('Save');
  const expectedAbsence = {
    startDate: '2027-01-13',
    endDate: '2027-01-15',
    repeatsEveryTwoWeeks: false,
  };
  expect(await readAbsences(services)).toMatchObject([expectedAbsence, expectedAbsence]);
});

test('"Every other week" covers seven days from the chosen date', async () => {
  const services = await openDaysOff(createData());
  await press('Add days off');
  await choose('Every other week');
  await toggle('Friday 15 January');
  await press('Save');
  expect(await readAbsences(services)).toMatchObject([
    {
      startDate: '2027-01-15',
      endDate: '2027-01-21',
      repeatsEveryTwoWeeks: true,
      repeatEndDate: null,
    },
  ]);
});

test('tapping the selected frequency again keeps the chosen range', async () => {
  await openDaysOff(createData());
  await press('Add days off');
  await toggle('Wednesday 13 January');
  await toggle('Friday 15 January');
  await choose('Once');
  expect(getHeading('13 to 15 January')).toBeOnTheScreen();
});

test('a date before the review window cannot be chosen', async () => {
  await openDaysOff(createData());
  await press('Add days off');
  expect(getCheckbox('Monday 4 January')).toBeDisabled();
  expect(getCheckbox('Tuesday 5 January')).toBeEnabled();
});

test('sick days marked afterwards restore the streak', async () => {
  const { builder, mission } = createFamily({ startDate: '2027-01-01' });
  builder.addDoneChecks(mission, '2027-01-01', '2027-01-06');
  await renderApp({ data: builder.build() });
  await press('Day off');
  await toggle('Thursday 7 January');
  await toggle('Sunday 10 January');
  await press('Save');
  expect(getButton('Pack bag, Not yet, 6 days in a row')).toBeOnTheScreen();
});

test('a running range can be shortened', async () => {
  const services = await openDaysOff(createAbsenceData('2027-01-02', '2027-01-20'));
  await press('Edit');
  await toggle('Tuesday 12 January');
  await press('Save');
  expect(await readAbsences(services)).toMatchObject([
    { startDate: '2027-01-02', endDate: '2027-01-12' },
  ]);
});

test('a repeat can be stopped', async () => {
  const services = await openDaysOff(
    createAbsenceData('2027-01-02', '2027-01-08', { repeatsEveryTwoWeeks: true }),
  );
  await press('Stop');
  await press('Stop');
  expect(await readAbsences(services)).toMatchObject([
    { startDate: '2027-01-02', repeatEndDate: TODAY },
  ]);
});

test('days off can be removed', async () => {
  await openDaysOff(createAbsenceData(TODAY, TODAY));
  await press('Remove');
  await press('Remove');
  expect(getHeading('No days off')).toBeOnTheScreen();
});

test('Review shows a day off as rest', async () => {
  await renderApp({ data: createAbsenceData('2027-01-07', '2027-01-07') });
  await press('Evening review');
  await choose('Thursday 7 January, Day off');
  expect(getHeading('A day of rest')).toBeOnTheScreen();
});

test('the calendar shows a day off as rest', async () => {
  await renderApp({ data: createAbsenceData('2027-01-07', '2027-01-07') });
  await openTab('Progress');
  await press('Calendar');
  expect(screen.getByRole('radio', { name: 'Thursday 7 January, Day off' })).toBeOnTheScreen();
});
