import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createAppLifecycle } from './src/services/adapters/appLifecycle';
import { backupFiles } from './src/services/adapters/backupFiles';
import { haptics } from './src/services/adapters/haptics';
import { keyValueStorage } from './src/services/adapters/keyValueStorage';
import { localeProvider } from './src/services/adapters/localeProvider';
import { NativeTimePicker } from './src/services/adapters/NativeTimePicker';
import { parentAuthenticator } from './src/services/adapters/parentAuthenticator';
import { createReminderScheduler } from './src/services/adapters/reminderScheduler';
import { speech } from './src/services/adapters/speech';
import { clock, idGenerator } from './src/services/adapters/system';
import { createSystemSettings } from './src/services/adapters/systemSettings';
import type { Services } from './src/services/types';

const services: Services = {
  storage: keyValueStorage,
  clock,
  idGenerator,
  lifecycle: createAppLifecycle(),
  localeProvider,
  reminderScheduler: createReminderScheduler(),
  backupFiles,
  parentAuthenticator,
  speech,
  haptics,
  systemSettings: createSystemSettings(),
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
