import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from '../../src/services/adapters/reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const createResponse = (date) => ({ notification: { date, request: { identifier: 'daily' } } });

beforeEach(() => Object.values(Notifications).forEach((member) => member.mockReset?.()));

test('a reminder is shown while the app is open', async () => {
  createReminderScheduler();
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('on Android the channel exists before the permission prompt', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });
  await createReminderScheduler().requestPermission();
  expect(channelCountAtPrompt).toBe(IS_ANDROID ? 1 : 0);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['undetermined', false],
])('the status %s gives hasPermission %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status });
  expect(await createReminderScheduler().hasPermission()).toBe(expected);
});

test('on Android a blocked channel counts as a denied permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
  expect(await createReminderScheduler().hasPermission()).toBe(!IS_ANDROID);
});

test('schedule sets a daily trigger on the channel and returns the id', async () => {
  Notifications.scheduleNotificationAsync.mockResolvedValue('id-1');
  expect(await createReminderScheduler().schedule('07:05', 'Review')).toBe('id-1');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Review', sound: true },
    trigger: { type: 'daily', channelId: 'evening-review', hour: 7, minute: 5 },
  });
});

test('listScheduledIds returns the identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'a' },
    { identifier: 'b' },
  ]);
  expect(await createReminderScheduler().listScheduledIds()).toEqual(['a', 'b']);
});

describe('onTap', () => {
  function subscribeAfterLaunchTap() {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse(1));
    createReminderScheduler().onTap(handler);
    return {
      handler,
      emitResponse: Notifications.addNotificationResponseReceivedListener.mock.calls[0][0],
    };
  }

  test('reports and clears the tap that launched the app', () => {
    expect(subscribeAfterLaunchTap().handler).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('ignores the same delivery when the listener repeats it', () => {
    const { handler, emitResponse } = subscribeAfterLaunchTap();
    emitResponse(createResponse(1));
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('reports the next day’s tap, which has the same identifier', () => {
    const { handler, emitResponse } = subscribeAfterLaunchTap();
    emitResponse(createResponse(2));
    expect(handler).toHaveBeenCalledTimes(2);
  });
});
