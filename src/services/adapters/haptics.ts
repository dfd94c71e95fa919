import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../types';

// A phone without a vibration motor rejects these calls, and the tap must still work.
function ignoreError() {}

export const haptics: HapticsService = {
  playSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
  playLightImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
  },
};
