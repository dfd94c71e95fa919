import { screen } from '@testing-library/react-native';

import { createData, createFamily, createSiblings, TODAY, YESTERDAY } from '../support/families';
import {
  advanceTime,
  choose,
  completeReview,
  getButton,
  getHeading,
  openTab,
  press,
  queryButton,
  renderApp,
  restartApp,
  resumeApp,
} from '../support/renderApp';

test('Today shows each streak', async () => {
  await renderApp({ data: createData({ streak: 4 }) });
  expect(screen.getByText('4 days in a row')).toBeOnTheScreen();
});

test('a child chip switches the missions', async () => {
  await renderApp({ data: createSiblings().builder.build() });
  await choose('Noah');
  expect(screen.getByText('Tidy up toys')).toBeOnTheScreen();
  expect(screen.queryByText('Pack bag')).toBeNull();
});

test('the selected child survives a restart', async () => {
  const services = await renderApp({ data: createSiblings().builder.build() });
  await choose('Noah');
  await restartApp(services);
  expect(screen.getByRole('radio', { name: 'Noah' })).toBeChecked();
});

test('a review survives a restart', async () => {
  const services = await renderApp({ data: createData() });
  await completeReview('Pack bag');
  await restartApp(services);
  expect(getButton(/^Pack bag, Done/)).toBeOnTheScreen();
});

test('a mission that is not due is listed under "Not today"', async () => {
  await renderApp({ data: createData({ weekdays: [6] }) });
  expect(getHeading('Not today')).toBeOnTheScreen();
  expect(getHeading('A free day')).toBeOnTheScreen();
});

test('the prompt for an unreviewed yesterday opens that date', async () => {
  await renderApp({ data: createData({ startDate: YESTERDAY }) });
  await press('Review yesterday');
  expect(getHeading('How was yesterday?')).toBeOnTheScreen();
});

test('a reviewed yesterday shows no prompt', async () => {
  await renderApp({ data: createData({ streak: 1 }) });
  expect(queryButton('Review yesterday')).toBeNull();
});

test('resuming the next morning shows the new day as not yet done', async () => {
  const services = await renderApp({ data: createData(), time: `${TODAY}T20:00:00` });
  await completeReview('Pack bag');
  await resumeApp(services, '2027-01-12T07:00:00');
  expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
  expect(getButton(/^Pack bag, Not yet/)).toBeOnTheScreen();
});

test('the date changes at midnight while the app is open', async () => {
  await renderApp({ data: createData(), time: `${TODAY}T23:59:30` });
  await advanceTime(30_000);
  expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
});

test('a record dated after today counts in the balance', async () => {
  const { builder, mission } = createFamily();
  builder.addCheck(mission, '2027-01-12');
  await renderApp({ data: builder.build() });
  expect(screen.getByLabelText('1 seed')).toBeOnTheScreen();
});

test('a French phone gets French text, dates and plurals', async () => {
  await renderApp({ data: createData(), locale: { language: 'fr' } });
  expect(screen.getByText('Lundi 11 janvier')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 graine')).toBeOnTheScreen();
});

test('an icon that is not an emoji is drawn with a fallback', async () => {
  await renderApp({ data: createData({ icon: 'backpack' }) });
  expect(screen.getByText('🌱', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the splash screen stays until the data has loaded', async () => {
  let releaseStorage;
  const storageGate = new Promise((resolve) => (releaseStorage = resolve));
  const { lifecycle } = await renderApp({
    prepareServices: ({ storage }) => (storage.beforeCall = () => storageGate),
  });
  expect(lifecycle.hideSplashScreen).not.toHaveBeenCalled();
  releaseStorage();
  await advanceTime();
  expect(lifecycle.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a render error shows the crash screen, and "Try again" returns to Today', async () => {
  function BrokenTimePicker() {
    throw new Error('TimePicker failed to render');
  }
  await renderApp({
    data: createData(),
    prepareServices: (services) => (services.TimePicker = BrokenTimePicker),
  });
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => {});
  await openTab('Settings');
  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  await press('Try again');
  expect(getButton('Evening review')).toBeOnTheScreen();
});
