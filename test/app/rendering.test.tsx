import { screen } from '@testing-library/react-native';

import * as overview from '../../src/domain/overview';
import { createFamily } from '../support/families';
import {
  completeReview,
  getCheckbox,
  openTab,
  press,
  renderApp,
  toggle,
} from '../support/renderApp';

jest.mock('../../src/domain/overview', () => {
  const actual = jest.requireActual('../../src/domain/overview');
  return { ...actual, getProgressOverview: jest.fn(actual.getProgressOverview) };
});

function createTwoMissions() {
  const { builder, child } = createFamily();
  builder.addMission(child, 'Read');
  return builder.build();
}

test('a thumb toggle re-renders its own card and no other', async () => {
  await renderApp({ data: createTwoMissions() });
  await press('Evening review');
  // A render gives an element a new props object.
  const [toggledProps, otherProps] = [getCheckbox('Pack bag').props, getCheckbox('Read').props];
  await toggle('Pack bag');
  expect(getCheckbox('Pack bag').props).not.toBe(toggledProps);
  expect(getCheckbox('Read').props).toBe(otherProps);
});

test('a tab out of sight does no work on a change, and is current when shown', async () => {
  await renderApp({ data: createTwoMissions() });
  await openTab('Progress');
  await openTab('Today');
  overview.getProgressOverview.mockClear();
  await completeReview('Read');
  expect(overview.getProgressOverview).not.toHaveBeenCalled();
  await openTab('Progress');
  expect(screen.getByLabelText('1 completed')).toBeOnTheScreen();
});
