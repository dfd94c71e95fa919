import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(values.join(' ')));
  }
});

// A React or navigation warning is a defect, so it fails the test that caused it.
afterEach(() => {
  if (consoleMessages.length > 0)
    throw new Error(`Unexpected console output: ${consoleMessages[0]}`);
});
