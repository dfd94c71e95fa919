import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseTimeOfDay } from '../../domain/dates';
import type { ReminderScheduler } from '../types';

const CHANNEL_ID = 'evening-review';

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android lets the user block one channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function isAllowed({ status }: Notifications.NotificationPermissionsStatus) {
  return status === 'granted' && !(await isChannelBlocked());
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists. `schedule` gives it its translated name.
      await createChannel('Seedlet');
      return isAllowed(await Notifications.requestPermissionsAsync());
    },

    hasPermission: async () => isAllowed(await Notifications.getPermissionsAsync()),

    async schedule(time, text) {
      const timeOfDay = parseTimeOfDay(time);
      await createChannel(text);
      return Notifications.scheduleNotificationAsync({
        content: { title: text, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour: timeOfDay.getHours(),
          minute: timeOfDay.getMinutes(),
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    onTap(handler) {
      let lastDeliveryTime: number | undefined;
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // A launch tap can arrive both ways. The identifier repeats daily, so compare the time.
        if (notification.date === lastDeliveryTime) return;
        lastDeliveryTime = notification.date;
        handler();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
