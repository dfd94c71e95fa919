import { MISSION_ICONS, REWARD_ICONS } from '../../src/domain/presets';
import { titleSchema } from '../../src/domain/inputs';
import { en } from '../../src/i18n/en';
import { createFormatters } from '../../src/i18n/formatters';
import { fr } from '../../src/i18n/fr';
import { MISSION_SUGGESTIONS, REWARD_SUGGESTIONS } from '../../src/i18n/suggestions';

const english = createFormatters({
  language: 'en',
  regionCode: 'GB',
  firstWeekday: 1,
  uses24HourClock: true,
});
const american = createFormatters({
  language: 'en',
  regionCode: 'US',
  firstWeekday: 0,
  uses24HourClock: false,
});
const french = createFormatters({
  language: 'fr',
  regionCode: 'FR',
  firstWeekday: 1,
  uses24HourClock: true,
});

function extractPlaceholders(messages) {
  if (typeof messages === 'string') return (messages.match(/%\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(extractPlaceholders(fr)).toEqual(extractPlaceholders(en));
});

test.each([
  [0, '0 graine'],
  [1, '1 graine'],
  [2, '2 graines'],
])('the French plural of %i is "%s"', (count, expectedText) => {
  expect(french.t('common.seeds', { count })).toBe(expectedText);
});

test.each(['%{cost}', '{{cost}}', '$&', '<b>'])('the name %s stays text', (name) => {
  expect(english.t('reward.undoMessage', { name, cost: '5 seeds' })).toBe(
    `${name} gets 5 seeds back.`,
  );
});

test.each([
  ['Monday 1 March', english],
  ['Monday, March 1', american],
  ['lundi 1er mars', french],
])('1 March is written "%s"', (expectedText, formatters) => {
  expect(formatters.formatDate('2027-03-01', 'weekdayDate')).toBe(expectedText);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon to Fri'],
  [[0, 6], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('weekdays %j are written "%s"', (weekdays, expectedText) => {
  expect(english.formatSchedule(weekdays)).toBe(expectedText);
});

test.each([
  ['Léa', 'de Léa'],
  ['Inès', 'd’Inès'],
  ['Émile', 'd’Émile'],
])('the French possessive of %s is "%s"', (name, expectedText) => {
  expect(french.formatPossessive(name)).toBe(expectedText);
});

test.each([
  ['mission', Object.values(MISSION_SUGGESTIONS).flat(), MISSION_ICONS],
  ['reward', REWARD_SUGGESTIONS, REWARD_ICONS],
])('every %s suggestion is valid input', (_kind, suggestions, icons) => {
  const isValid = (item) =>
    icons.includes(item.icon) &&
    titleSchema.safeParse(item.en).success &&
    titleSchema.safeParse(item.fr).success;
  expect(suggestions.filter((item) => !isValid(item))).toEqual([]);
});
