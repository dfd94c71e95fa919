import { I18n } from 'i18n-js';

import type { Language } from '../services/types';
import { en } from './en';
import { fr } from './fr';

type Messages = typeof en;

type TranslationKey = {
  [Group in keyof Messages]: `${Group}.${keyof Messages[Group] & string}`;
}[keyof Messages];

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, fr });

// French uses the singular for 0. A `zero` message, where one exists, comes first.
i18n.pluralization.register('fr', (_, count) => {
  if (count === 0) return ['zero', 'one'];
  return [count < 2 ? 'one' : 'other'];
});

// The default substitutes one placeholder after another, so it would expand `%{...}` in a name.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

export function createTranslator(locale: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}
