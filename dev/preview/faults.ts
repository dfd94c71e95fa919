import type { Services } from '../../src/services/types';
import { createBrowserReminders } from './browserReminders';

/** Applies the `?fault=` parameter, which shows states that a healthy browser never reaches. */
export function applyFault(services: Services, fault: string | null): Services {
  const { storage, backupFiles } = services;
  switch (fault) {
    case 'read':
      return {
        ...services,
        storage: { ...storage, getItem: () => Promise.reject(new Error('getItem failed')) },
      };
    case 'write':
      return {
        ...services,
        storage: { ...storage, setItem: () => Promise.reject(new Error('setItem failed')) },
      };
    case 'notifications':
      return { ...services, reminderScheduler: createBrowserReminders(false) };
    case 'busy':
      return {
        ...services,
        backupFiles: { ...backupFiles, shareFile: () => new Promise(() => {}) },
      };
    case 'crash':
      return {
        ...services,
        TimePicker() {
          throw new Error('TimePicker failed to render');
        },
      };
    default:
      return services;
  }
}
