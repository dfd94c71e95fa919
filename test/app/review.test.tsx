import { screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, createSiblings, TODAY, YESTERDAY } from '../support/families';
import {
  advanceTime,
  choose,
  completeReview,
  doubleTap,
  enterText,
  finishReview,
  getButton,
  getCheckbox,
  getHeading,
  goBackNatively,
  press,
  renderApp,
  toggle,
} from '../support/renderApp';

async function openReview(options = { data: createData({ startDate: '2027-01-01' }) }) {
  const services = await renderApp(options);
  await press('Evening review');
  return services;
}

test('a toggle is a draft that writes nothing', async () => {
  const services = await openReview();
  await toggle('Pack bag');
  expect(getCheckbox('Pack bag')).toBeChecked();
  expect((await readStoredData(services)).checks).toEqual([]);
});

test('a tick and an untick play different haptics', async () => {
  const { haptics } = await openReview();
  await toggle('Pack bag');
  await toggle('Pack bag');
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('the date picker offers today and the 6 days before it', async () => {
  await openReview();
  const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect([labels.length, labels[0], labels[6]]).toEqual([
    7,
    'Tuesday 5 January',
    'Monday 11 January',
  ]);
});

test('a review of an earlier date is saved for that date', async () => {
  const services = await openReview();
  await choose('Thursday 7 January');
  await toggle('Pack bag');
  await press('Finish review');
  expect((await readStoredData(services)).checks).toMatchObject([
    { date: '2027-01-07', done: true },
  ]);
});

test('changing the date with unsaved toggles asks, then drops them', async () => {
  await openReview();
  await toggle('Pack bag');
  await choose('Thursday 7 January');
  await press('Discard');
  expect(getHeading('How was Thursday?')).toBeOnTheScreen();
  expect(getCheckbox('Pack bag')).not.toBeChecked();
});

test('going back with unsaved toggles asks, and can keep them', async () => {
  await openReview();
  await toggle('Pack bag');
  await goBackNatively();
  await press('Keep editing');
  expect(getCheckbox('Pack bag')).toBeChecked();
});

test('a tick at 19:00 in Chicago is due that day and stored under the local date', async () => {
  const { builder } = createFamily({ status: 'archived' });
  const services = await renderApp({ data: builder.build(), timeZone: 'America/Chicago' });
  await press('Add mission');
  await enterText('Title', 'Read');
  await press('Save');
  await finishReview('Read');
  expect((await readStoredData(services)).checks).toMatchObject([
    { date: TODAY, updatedAt: expect.stringMatching(/-06:00$/) },
  ]);
});

test.each([
  ['Monday 11 January', TODAY],
  ['Tuesday 5 January', '2027-01-05'],
])(
  'a review of %s opened at 23:58 and finished at 00:02 keeps its date',
  async (dateLabel, date) => {
    const services = await openReview({
      data: createData({ startDate: '2027-01-01' }),
      time: `${TODAY}T23:58:00`,
    });
    await choose(dateLabel);
    await toggle('Pack bag');
    await advanceTime(4 * 60_000);
    await press('Finish review');
    expect((await readStoredData(services)).checks).toMatchObject([{ date, done: true }]);
  },
);

test('before 04:00, Review starts on an unreviewed yesterday', async () => {
  await openReview({ data: createData({ startDate: YESTERDAY }), time: `${TODAY}T00:30:00` });
  expect(getHeading('How was yesterday?')).toBeOnTheScreen();
});

test('a double tap on Finish, then a second finish, awards one seed', async () => {
  const services = await openReview();
  await toggle('Pack bag');
  await doubleTap('Finish review');
  await press('Done');
  await completeReview();
  expect((await readStoredData(services)).seeds).toHaveLength(1);
  expect(screen.getByLabelText('1 seed')).toBeOnTheScreen();
});

test('unticking a spent seed is refused and keeps the draft', async () => {
  const { builder, child, mission } = createFamily({ streak: 4 });
  builder.addCheck(mission, TODAY);
  builder.addRedemption(child, builder.addReward('Cake', 5), TODAY);
  const services = await renderApp({ data: builder.build() });
  await finishReview('Pack bag');
  expect(screen.getByText(/already been spent. Undo a reward/)).toBeOnTheScreen();
  expect(getCheckbox('Pack bag')).not.toBeChecked();
  expect(await readStoredData(services)).toEqual(builder.build());
});

test('a failed write shows an error, and the same draft can be finished later', async () => {
  const { storage } = await renderApp({ data: createData() });
  storage.failWrites();
  await finishReview('Pack bag');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  storage.clearFaults();
  await press('Finish review');
  expect(screen.getByLabelText('1 seed earned')).toBeOnTheScreen();
  expect(screen.queryByText(/^Could not save/)).toBeNull();
});

test('the result shows the seeds earned and the new balance', async () => {
  await renderApp({ data: createData({ streak: 2 }) });
  await finishReview('Pack bag');
  expect(screen.getByLabelText('1 seed earned')).toBeOnTheScreen();
  expect(screen.getByText('You now have 3 seeds')).toBeOnTheScreen();
});

test('a review with no seed gets kind words', async () => {
  await renderApp({ data: createData() });
  await finishReview();
  expect(screen.getByText(/Tomorrow is a new day/)).toBeOnTheScreen();
});

test('the result leads to the next child still to review', async () => {
  await renderApp({ data: createSiblings().builder.build() });
  await finishReview('Pack bag');
  await press('Next: Noah');
  expect(getCheckbox('Tidy up toys')).not.toBeChecked();
});

test('the result offers a mission that is ready to validate', async () => {
  await renderApp({ data: createData({ streak: 13 }) });
  await finishReview('Pack bag');
  expect(screen.getByText('Ready to validate')).toBeOnTheScreen();
  expect(getButton('Validate')).toBeOnTheScreen();
});
