import { getCalendars, getLocales } from 'expo-localization';

import { localeProvider } from '../../src/services/adapters/localeProvider';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function readSettings(languageCodes, calendar = { firstWeekday: null, uses24hourClock: null }) {
  getLocales.mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode, regionCode: null })),
  );
  getCalendars.mockReturnValue([calendar]);
  return localeProvider.getLocaleSettings();
}

test.each([
  [['fr', 'en'], 'fr'],
  [['de', 'fr', 'en'], 'fr'],
  [['de'], 'en'],
])('the preferred languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(readSettings(languageCodes).language).toBe(expectedLanguage);
});

test('Sunday as 1 becomes weekday 0', () => {
  expect(readSettings(['en'], { firstWeekday: 1, uses24hourClock: false }).firstWeekday).toBe(0);
});

test('null calendar values fall back to Monday and the language’s clock', () => {
  expect(readSettings(['fr'])).toMatchObject({ firstWeekday: 1, uses24HourClock: true });
});
