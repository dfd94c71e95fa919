import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, runInApp } from './renderApp';

export function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Remind me' });
}

export async function setReminderEnabled(isEnabled) {
  await runInApp(() => fireEvent(getReminderSwitch(), 'valueChange', isEnabled));
}

/** Leaves the confirmation, or the error, on screen. */
export async function pickImportFile(services, content) {
  services.backupFiles.selectContent(content);
  await openTab('Settings');
  await press('Import data');
}
