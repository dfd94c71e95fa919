import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { parentAuthenticator } from '../../src/services/adapters/parentAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(1));

test.each([
  [{ success: true }, 'granted'],
  [{ success: false, error: 'user_cancel' }, 'denied'],
  [{ success: false, error: 'authentication_failed' }, 'denied'],
  [{ success: false, error: 'lockout' }, 'denied'],
  [{ success: false, error: 'not_available' }, 'unavailable'],
  [{ success: false, error: 'unknown: -1004, Not interactive' }, 'unavailable'],
])('the result %j is %s', async (result, expectedOutcome) => {
  authenticateAsync.mockResolvedValue(result);
  expect(await parentAuthenticator.authenticate('Prompt')).toBe(expectedOutcome);
});

test('a phone with no screen lock is unavailable', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await parentAuthenticator.authenticate('Prompt')).toBe('unavailable');
});

test('a native rejection is unavailable', async () => {
  authenticateAsync.mockRejectedValue(new Error('internal error'));
  expect(await parentAuthenticator.authenticate('Prompt')).toBe('unavailable');
});
