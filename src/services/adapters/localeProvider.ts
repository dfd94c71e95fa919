import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleProvider } from '../types';

const MONDAY = 1;

export const localeProvider: LocaleProvider = {
  getLocaleSettings() {
    const locales = getLocales();
    const supportedLocale = locales.find(
      ({ languageCode }) => languageCode === 'en' || languageCode === 'fr',
    );
    const language = supportedLocale?.languageCode === 'fr' ? 'fr' : 'en';
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      language,
      regionCode: locales[0].regionCode,
      // expo-localization counts Sunday as 1.
      firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
      uses24HourClock: uses24hourClock ?? language === 'fr',
    };
  },
};
