import * as z from 'zod';

import { timestampSchema } from '../domain/schemas';
import type { KeyValueStorage } from '../services/types';
import { PREFERENCES_KEY } from './storageKeys';

const preferencesSchema = z.object({
  selectedChildId: z.string().nullable(),
  isChildView: z.boolean(),
  lastExportAt: timestampSchema.nullable(),
});

/** State of this phone. It is stored apart from the family's data and never exported. */
export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  selectedChildId: null,
  isChildView: false,
  lastExportAt: null,
};

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  try {
    const text = await storage.getItem(PREFERENCES_KEY);
    return text === null ? DEFAULT_PREFERENCES : preferencesSchema.parse(JSON.parse(text));
  } catch {
    // Preferences hold no family data, so they must not block the launch.
    return DEFAULT_PREFERENCES;
  }
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
