import type { LocaleSettings, Services } from '../../src/services/types';
import { browserFiles } from './browserFiles';
import { createBrowserReminders } from './browserReminders';
import { browserStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';
import { showNotice } from './notice';

function getLocaleSettings(): LocaleSettings {
  const { language, region } = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    language: language === 'fr' ? 'fr' : 'en',
    regionCode: region ?? null,
    firstWeekday: region === 'US' || region === 'CA' ? 0 : 1,
    uses24HourClock: !hour12,
  };
}

function speakText(text: string, language: string): void {
  const voice = speechSynthesis
    .getVoices()
    .find((item) => item.localService && item.lang.startsWith(language));
  showNotice(`🔊 ${text}`);
  if (voice) speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
}

async function showSettingsNotice(): Promise<void> {
  showNotice('On a phone, this opens the system settings.');
}

export const browserServices: Services = {
  storage: browserStorage,
  clock: { getCurrentTime: () => new Date() },
  idGenerator: { createId: () => crypto.randomUUID() },
  lifecycle: {
    onForeground(handler) {
      const listener = () => document.visibilityState === 'visible' && handler();
      document.addEventListener('visibilitychange', listener);
      return () => document.removeEventListener('visibilitychange', listener);
    },
    hideSplashScreen() {},
  },
  localeProvider: { getLocaleSettings },
  reminderScheduler: createBrowserReminders(true),
  backupFiles: browserFiles,
  // A browser has no screen lock, so the app asks its multiplication question.
  parentAuthenticator: { authenticate: async () => 'unavailable' },
  speech: { findVoiceId: async (language) => language, speak: speakText },
  haptics: { playSuccess() {}, playLightImpact() {} },
  systemSettings: {
    openAppSettings: showSettingsNotice,
    openLanguageSettings: showSettingsNotice,
    openExactAlarmSettings: showSettingsNotice,
  },
  TimePicker: BrowserTimePicker,
};
