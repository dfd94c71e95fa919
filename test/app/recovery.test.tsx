import { screen } from '@testing-library/react-native';

import { readStoredData } from '../fakes/storeServices';
import { createFamily } from '../support/families';
import {
  enterText,
  getButton,
  openTab,
  press,
  queryButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const DATA = createFamily({ streak: 300 }).builder.build();
const GENERAL_MESSAGE = /will not write over it/;

async function editDocument(storage, editText) {
  const [key, text] = await storage.findEntry(':document:');
  await storage.setItem(key, editText(text));
}

const DAMAGES = [
  ['a read error', (storage) => storage.failReads(), GENERAL_MESSAGE],
  [
    'a missing page',
    async (storage) => storage.multiRemove([(await storage.findEntry(':page:'))[0]]),
    GENERAL_MESSAGE,
  ],
  [
    'a short page',
    async (storage) => storage.setItem((await storage.findEntry(':page:'))[0], '[]'),
    GENERAL_MESSAGE,
  ],
  [
    'a cut-off document',
    (storage) => editDocument(storage, (text) => text.slice(0, 500)),
    GENERAL_MESSAGE,
  ],
  [
    'a newer version',
    (storage) =>
      editDocument(storage, (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')),
    /Update Seedlet/,
  ],
];

const launchDamaged = (damageStorage) =>
  renderApp({ data: DATA, prepareServices: ({ storage }) => damageStorage(storage) });

async function addChild() {
  await press('Add child');
  await enterText('First name', 'Noah');
  await press('Save');
}

describe.each(DAMAGES)('with %s', (_description, damageStorage, expectedMessage) => {
  test('the app starts empty and says why', async () => {
    await launchDamaged(damageStorage);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Add child')).toBeOnTheScreen();
  });

  test('new data leaves every stored value untouched', async () => {
    const { storage } = await launchDamaged(damageStorage);
    const entries = await storage.listEntries();
    await addChild();
    expect(screen.getByRole('radio', { name: 'Noah' })).toBeChecked();
    expect(await storage.listEntries()).toEqual(expect.arrayContaining(entries));
  });
});

test('"Try again" opens the data once the read error has cleared', async () => {
  const { storage } = await launchDamaged((target) => target.failReads());
  storage.clearFaults();
  await press('Try again');
  expect(screen.getByLabelText('300 seeds')).toBeOnTheScreen();
});

test('a key that iOS stops listing after a read error is not taken for a first launch', async () => {
  const { storage } = await launchDamaged((target) => target.failReads());
  Object.assign(storage, { getAllKeys: async () => [], getItem: async () => null });
  await press('Try again');
  expect(screen.getByText(/still does not open/)).toBeOnTheScreen();
});

test('new data is not lost when the key listing fails at launch', async () => {
  const services = await launchDamaged(
    (storage) =>
      (storage.getFault = ({ method }) => (method === 'getAllKeys' ? 'reject' : undefined)),
  );
  await addChild();
  services.storage.clearFaults();
  await restartApp(services);
  expect(screen.getByRole('radio', { name: 'Noah' })).toBeChecked();
});

test('Today points to earlier data when the new data has no child', async () => {
  const services = await launchDamaged((storage) => storage.failReads());
  await openTab('Settings');
  await enterText('Time', '20:00');
  services.storage.clearFaults();
  await restartApp(services);
  await press('Open Settings');
  expect(getButton(/^Recover earlier data/)).toBeOnTheScreen();
});

test('earlier data that reads again is recovered through the import confirmation', async () => {
  const services = await launchDamaged((storage) => storage.failReads());
  await addChild();
  services.storage.clearFaults();
  await restartApp(services);
  await openTab('Settings');
  await press(/^Recover earlier data/);
  await press('Replace data');
  await openTab('Settings');
  expect(await readStoredData(services)).toEqual(DATA);
  expect(queryButton(/^Recover earlier data/)).toBeNull();
});

test('earlier data that still cannot be read is shared as stored', async () => {
  const { storage, backupFiles } = await launchDamaged((target) =>
    editDocument(target, (text) => text.slice(0, 500)),
  );
  await openTab('Settings');
  await press(/^Recover earlier data/);
  await press('Share as a file');
  expect(JSON.parse(backupFiles.sharedFiles[0].text)).toEqual(
    Object.fromEntries(await storage.listEntries()),
  );
});
