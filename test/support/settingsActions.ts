import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, runInApp } from './renderApp';

// Testing Library does not know Android's native switch, so its role query and matcher miss it.
export function getReminderSwitch() {
  return screen.getByLabelText('Remind me');
}

export function isReminderOn() {
  const { on, value } = getReminderSwitch().props;
  return on ?? value;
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
