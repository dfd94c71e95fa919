import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createFamily, TODAY, YESTERDAY } from '../support/families';
import {
  completeReview,
  enterText,
  getButton,
  getHeading,
  openTab,
  press,
  queryButton,
  queryTab,
  renderApp,
  restartApp,
  runInApp,
} from '../support/renderApp';

const listButtonLabels = () =>
  screen
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => !/^(Today|Progress|Gallery)$/.test(label));

async function enterChildView(data = createData(), prepareServices) {
  const services = await renderApp({ data, prepareServices });
  await press('Child view');
  return services;
}

function expectChildView() {
  expect(getButton('Leave child view')).toBeOnTheScreen();
  expect(queryTab('Settings')).toBeNull();
}

async function openChallenge() {
  const { parentAuthenticator } = await enterChildView();
  parentAuthenticator.authenticate.mockResolvedValue('unavailable');
  await press('Leave child view');
}

async function answerChallenge(offset) {
  const [multiplicand, multiplier] = screen.getByText(/^What is/).props.children.match(/\d+/g);
  await enterText('Answer', String(multiplicand * multiplier + offset));
  await press('Continue');
}

test('child view has only its own three tabs', async () => {
  await enterChildView();
  const tabNames = ['Today', 'Missions', 'Progress', 'Rewards', 'Settings', 'Gallery'].filter(
    (name) => queryTab(name),
  );
  expect(tabNames).toEqual(['Today', 'Progress', 'Gallery']);
});

test('a child can finish the review', async () => {
  await enterChildView();
  await completeReview('Pack bag');
  expect(getButton('Pack bag, Done')).toBeOnTheScreen();
});

describe('no path leaves child view', () => {
  test.each([
    ['Today', createData({ status: 'archived' })],
    ['Progress', createData({ status: 'archived' })],
    ['Progress', createData({ streak: 5 })],
    ['Gallery', createData()],
  ])('%s offers no button but the lock', async (tabName, data) => {
    await enterChildView(data);
    await openTab(tabName);
    expect(listButtonLabels()).toEqual(['Leave child view']);
  });

  test('a badge has no "Start again"', async () => {
    await enterChildView(
      createData({ streak: 14, status: 'mastered', masteredAt: `${YESTERDAY}T20:00:00Z` }),
    );
    await openTab('Gallery');
    await press(/^Pack bag/);
    expect(listButtonLabels()).toEqual(['Done']);
  });

  test('the back button does not return to a parent tab', async () => {
    await renderApp({ data: createData() });
    await openTab('Settings');
    await openTab('Today');
    await press('Child view');
    await runInApp(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expectChildView();
  });

  test('a notification tap opens a Review with no date picker', async () => {
    const { reminderScheduler } = await enterChildView();
    await runInApp(() => reminderScheduler.fireTap());
    expect(getHeading('How was today?')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('a restart stays in it', async () => {
    await restartApp(await enterChildView());
    expectChildView();
  });

  test('a denied unlock stays in it', async () => {
    const { parentAuthenticator } = await enterChildView();
    parentAuthenticator.authenticate.mockResolvedValue('denied');
    await press('Leave child view');
    expectChildView();
  });

  test('a wrong answer stays in it', async () => {
    await openChallenge();
    await answerChallenge(1);
    await press('Cancel');
    expectChildView();
  });
});

describe('a parent leaves child view', () => {
  test('with the phone’s unlock', async () => {
    await enterChildView();
    await press('Leave child view');
    expect(queryTab('Settings')).toBeOnTheScreen();
  });

  test('with a right answer, after any number of wrong ones', async () => {
    await openChallenge();
    for (const offset of [1, 2, 3, 4, 5, 0]) await answerChallenge(offset);
    expect(queryTab('Settings')).toBeOnTheScreen();
  });

  test('on a full disk', async () => {
    const { storage } = await enterChildView();
    storage.failWrites();
    await press('Leave child view');
    expect(queryTab('Settings')).toBeOnTheScreen();
  });
});

test.each([
  ['granted', 'mastered'],
  ['denied', 'active'],
])('a validation with the unlock %s leaves the mission %s', async (outcome, expectedStatus) => {
  const { builder, mission } = createFamily({ streak: 13 });
  builder.addCheck(mission, TODAY);
  const services = await enterChildView(builder.build());
  services.parentAuthenticator.authenticate.mockResolvedValue(outcome);
  await openTab('Progress');
  await press('Validate');
  await press('Validate');
  expect((await readStoredData(services)).missions[0].status).toBe(expectedStatus);
  expect(queryButton('Choose a next mission')).toBeNull();
});

test('the speaker reads the title with the voice of the app’s language', async () => {
  const { speech } = await enterChildView();
  await press('Read aloud: Pack bag');
  expect(speech.speak).toHaveBeenCalledWith('Pack bag', 'en-voice');
});

test('the speaker is hidden without an on-device voice', async () => {
  await enterChildView(createData(), ({ speech }) => speech.findVoiceId.mockResolvedValue(null));
  expect(queryButton(/^Read aloud/)).toBeNull();
});
