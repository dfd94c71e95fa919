import { screen } from '@testing-library/react-native';

import { listDatesEndingOn } from '../../src/domain/dates';
import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, YESTERDAY } from '../support/families';
import {
  doubleTap,
  enterText,
  finishReview,
  getButton,
  openTab,
  press,
  pressFirst,
  renderApp,
  toggle,
} from '../support/renderApp';

function createRewardFamily(balance, cost) {
  const family = createFamily({ streak: balance });
  return { ...family, reward: family.builder.addReward('Cake', cost) };
}

async function openRewards(data) {
  const services = await renderApp({ data });
  await openTab('Rewards');
  return services;
}

async function deleteReward() {
  await press(/^Edit Cake/);
  await press('Delete reward');
  await press('Delete');
}

test('a suggestion fills the title, the icon and the cost', async () => {
  const services = await openRewards(createData());
  await pressFirst('Add reward');
  await press('Board game night');
  await press('Save');
  expect((await readStoredData(services)).rewards).toMatchObject([
    { title: 'Board game night', icon: '🎲', cost: 10 },
  ]);
});

test.each(['', '0', '1000', '-3', '2.5', '1e2', 'abc'])(
  'the cost "%s" shows a message beside the field',
  async (cost) => {
    await openRewards(createRewardFamily(0, 5).builder.build());
    await press(/^Edit Cake/);
    await enterText('Cost in seeds', cost);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 999.');
  },
);

test('a reward out of reach shows the missing seeds', async () => {
  await openRewards(createRewardFamily(3, 5).builder.build());
  expect(screen.getByText('2 more seeds')).toBeOnTheScreen();
});

test('a double tap on the confirmation redeems once', async () => {
  const services = await openRewards(createRewardFamily(10, 5).builder.build());
  await press('Redeem for Léa');
  await doubleTap('Redeem');
  expect((await readStoredData(services)).redemptions).toHaveLength(1);
});

test('a long history shows its earlier redemptions on request', async () => {
  const { builder, child, reward } = createRewardFamily(7, 1);
  listDatesEndingOn(YESTERDAY, 7).forEach((date) => builder.addRedemption(child, reward, date));
  await openRewards(builder.build());
  expect(screen.getAllByRole('button', { name: /^Undo/ })).toHaveLength(5);
  await press('Show earlier ones');
  expect(getButton('Undo: Cake, 4 January')).toBeOnTheScreen();
});

describe('a redemption', () => {
  function openHistory() {
    const { builder, child, reward } = createRewardFamily(5, 5);
    builder.addRedemption(child, reward, YESTERDAY);
    return openRewards(builder.build());
  }

  test('is undone together with its seed entry', async () => {
    const services = await openHistory();
    await press('Undo: Cake, 10 January');
    await press('Give the seeds back');
    const { redemptions, seeds } = await readStoredData(services);
    expect([redemptions.length, seeds.length]).toEqual([0, 5]);
  });

  test('keeps its title when the reward is renamed', async () => {
    await openHistory();
    await press(/^Edit Cake/);
    await enterText('Title', 'Pie');
    await press('Save');
    expect(getButton('Undo: Cake, 10 January')).toBeOnTheScreen();
  });

  test('stays in the history when the reward is deleted', async () => {
    await openHistory();
    await deleteReward();
    expect(getButton('Undo: Cake, 10 January')).toBeOnTheScreen();
  });
});

describe('a goal', () => {
  async function setGoal(balance, cost) {
    const services = await openRewards(createRewardFamily(balance, cost).builder.build());
    await toggle('Léa’s goal: Cake');
    return services;
  }

  test('is absent from Today until one is set', async () => {
    await renderApp({ data: createRewardFamily(3, 5).builder.build() });
    expect(screen.queryByText('Cake')).toBeNull();
  });

  test.each([
    [30, 1],
    [31, 0],
  ])('of cost %i shows on Today with %i seed tallies', async (cost, tallyCount) => {
    await setGoal(3, cost);
    await openTab('Today');
    expect(screen.getByText(`3 of ${cost} · ${cost - 3} more seeds`)).toBeOnTheScreen();
    expect(screen.queryAllByTestId('seed-tally')).toHaveLength(tallyCount);
  });

  test('shows on the review result', async () => {
    await setGoal(3, 5);
    await openTab('Today');
    await finishReview('Pack bag');
    expect(screen.getByText('4 of 5 · 1 more seed')).toBeOnTheScreen();
  });

  test('is cleared by redeeming the reward', async () => {
    const services = await setGoal(5, 5);
    await press('Redeem for Léa');
    await press('Redeem');
    expect((await readStoredData(services)).children[0].targetRewardId).toBeNull();
  });

  test('is cleared by deleting the reward', async () => {
    const services = await setGoal(3, 5);
    await deleteReward();
    expect((await readStoredData(services)).children[0].targetRewardId).toBeNull();
  });
});
