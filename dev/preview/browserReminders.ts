import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';

import type { ReminderScheduler } from '../../src/services/types';
import { showNotice } from './notice';

/** Shows the reminder as a notice while the page is open. Clicking it counts as a tap. */
export function createBrowserReminders(isPermissionGranted: boolean): ReminderScheduler {
  const timerById = new Map<string, ReturnType<typeof setTimeout>>();
  const handlers = new Set<() => void>();

  function startTimer(id: string, time: string, text: string) {
    const now = new Date();
    const todayTime = parse(time, 'HH:mm', now);
    const nextTime = todayTime > now ? todayTime : addDays(todayTime, 1);
    const timer = setTimeout(() => {
      showNotice(text, () => handlers.forEach((handler) => handler()));
      startTimer(id, time, text);
    }, nextTime.getTime() - now.getTime());
    timerById.set(id, timer);
  }

  return {
    requestPermission: async () => isPermissionGranted,
    hasPermission: async () => isPermissionGranted,
    async schedule(time, text) {
      const id = crypto.randomUUID();
      startTimer(id, time, text);
      return id;
    },
    async cancel(id) {
      clearTimeout(timerById.get(id));
      timerById.delete(id);
    },
    listScheduledIds: async () => [...timerById.keys()],
    onTap(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
