import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../types';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

export function createSystemSettings(): SystemSettings {
  const apiLevel = Platform.OS === 'android' ? Platform.Version : null;
  const openAppSettings = () => Linking.openSettings();
  return {
    openAppSettings,
    // The app's own page has a language row on iOS, and on Android from version 13.
    openLanguageSettings:
      apiLevel !== null && apiLevel < ANDROID_13_API_LEVEL
        ? () => Linking.sendIntent('android.settings.LOCALE_SETTINGS')
        : openAppSettings,
    openExactAlarmSettings:
      apiLevel !== null && apiLevel >= ANDROID_12_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}
