import * as LocalAuthentication from 'expo-local-authentication';

import type { ParentAuthenticator } from '../types';

// A child can cause each of these. Any other error is a fault of the phone, and the multiplication
// question takes over, so that a parent is never locked out.
const DENIAL_ERRORS = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
  'user_fallback',
  'authentication_failed',
  'timeout',
  'lockout',
];

export const parentAuthenticator: ParentAuthenticator = {
  async authenticate(promptMessage) {
    try {
      const level = await LocalAuthentication.getEnrolledLevelAsync();
      if (level === LocalAuthentication.SecurityLevel.NONE) return 'unavailable';

      // The passcode fallback is on by default, and still works during a biometric lockout.
      const result = await LocalAuthentication.authenticateAsync({ promptMessage });
      if (result.success) return 'granted';
      return DENIAL_ERRORS.includes(result.error) ? 'denied' : 'unavailable';
    } catch {
      return 'unavailable';
    }
  },
};
