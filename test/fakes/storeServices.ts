import { randomUUID } from 'node:crypto';

import { FamilyRepository } from '../../src/persistence/FamilyRepository';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FaultyStorage } from './FaultyStorage';

/** The services of one phone. `data` or `entries` is what its storage already holds. */
export async function createStoreServices({ data, entries, locale } = {}) {
  const localeProvider = {
    settings: {
      language: 'en',
      regionCode: 'GB',
      firstWeekday: 1,
      uses24HourClock: true,
      ...locale,
    },
    getLocaleSettings: () => ({ ...localeProvider.settings }),
  };
  const services = {
    storage: await FaultyStorage.create(entries),
    clock: { getCurrentTime: () => new Date() },
    idGenerator: { createId: () => randomUUID() },
    localeProvider,
    reminderScheduler: new FakeReminderScheduler(),
    backupFiles: new FakeBackupFiles(),
  };
  if (data) await new FamilyRepository(services).save(data);
  services.storage.calls = [];
  return services;
}

/** What the next launch would read. */
export async function readStoredData(services) {
  const result = await new FamilyRepository(services).load();
  if (!result.ok) throw result.error;
  return result.value;
}
