import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { readStoredData } from '../fakes/storeServices';
import { createData, createSiblings, YESTERDAY } from '../support/families';
import {
  choose,
  doubleTap,
  enterText,
  getButton,
  getHeading,
  goBackNatively,
  openTab,
  press,
  queryButton,
  renderApp,
  restartApp,
  runInApp,
} from '../support/renderApp';

async function openNewChildEditor() {
  const services = await renderApp();
  await press('Add first child');
  return services;
}

async function openChildren(data) {
  const services = await renderApp({ data });
  await openTab('Settings');
  await press('Manage children');
  return services;
}

async function deleteFirstChild() {
  await press(/^Léa/);
  await press('Delete child');
  await press('Delete');
}

test('a child is saved with a trimmed name, the avatar and the colour', async () => {
  const services = await openNewChildEditor();
  await enterText('First name', '  Noah ');
  await choose('🐼');
  await choose('Teal');
  await press('Save');
  expect((await readStoredData(services)).children).toMatchObject([
    { name: 'Noah', avatar: '🐼', color: '#0B6862' },
  ]);
});

test('the editor offers 24 avatars and 8 colours', async () => {
  await openNewChildEditor();
  expect(screen.getAllByRole('radio')).toHaveLength(24 + 8);
});

test.each([
  ['   ', 'Enter a first name.'],
  ['W'.repeat(21), 'Use 20 characters or fewer.'],
])('the name "%s" shows "%s"', async (name, expectedMessage) => {
  await openNewChildEditor();
  await enterText('First name', name);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a field error is announced to screen readers', async () => {
  await openNewChildEditor();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await press('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a first name.');
});

test('a name of 20 emoji is accepted whole', async () => {
  await openNewChildEditor();
  await enterText('First name', '🦊'.repeat(20));
  await press('Save');
  expect(screen.getByRole('radio', { name: '🦊'.repeat(20) })).toBeChecked();
});

test('a double tap on Save adds one child', async () => {
  const services = await openNewChildEditor();
  await enterText('First name', 'Léa');
  await doubleTap('Save');
  expect((await readStoredData(services)).children).toHaveLength(1);
});

test('a failed write keeps the editor open with its text', async () => {
  const { storage } = await openNewChildEditor();
  storage.failWrites();
  await enterText('First name', 'Léa');
  await press('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Léa');
});

test('an untouched editor closes without a question', async () => {
  await openNewChildEditor();
  await press('Close');
  expect(getButton('Add first child')).toBeOnTheScreen();
});

test.each([
  ['the close button', () => press('Close')],
  ['the system back gesture', goBackNatively],
])('%s asks before discarding a draft', async (_description, leaveEditor) => {
  await openNewChildEditor();
  await enterText('First name', 'Léa');
  await leaveEditor();
  expect(getHeading('Discard changes?')).toBeOnTheScreen();
  await press('Discard');
  expect(getButton('Add first child')).toBeOnTheScreen();
});

test('saving an edited child returns to their Today', async () => {
  await openChildren(createSiblings().builder.build());
  await press(/^Noah/);
  await enterText('First name', 'Noé');
  await press('Save');
  expect(getHeading('Today')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Noé' })).toBeChecked();
});

test('children can be reordered', async () => {
  await openChildren(createSiblings().builder.build());
  await runInApp(() =>
    fireEvent(getButton(/^Noah/), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );
  await press('Back');
  await openTab('Today');
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Noah',
    'Léa',
  ]);
});

test('deleting a child removes all their records and no one else’s', async () => {
  const { builder, child, sibling, siblingMission } = createSiblings({ streak: 5 });
  builder.addRedemption(child, builder.addReward('Cake', 5), YESTERDAY);
  builder.addCheck(siblingMission, YESTERDAY);
  const services = await openChildren(builder.build());
  await deleteFirstChild();
  expect(await readStoredData(services)).toMatchObject({
    children: [sibling],
    missions: [siblingMission],
    checks: [{ childId: sibling.id }],
    seeds: [{ childId: sibling.id }],
    redemptions: [],
  });
});

test('with no child left, a restart shows "Add child" instead of Welcome', async () => {
  const services = await openChildren(createData());
  await deleteFirstChild();
  await restartApp(services);
  expect(getButton('Add child')).toBeOnTheScreen();
  expect(queryButton('Add first child')).toBeNull();
});
