import * as z from 'zod';

import type { LocalDate } from '../domain/dates';
import { findIntegrityError } from '../domain/integrity';

import { createFailure, createSuccess, type Result } from '../domain/result';
import {
  checkRecordSchema,
  childSchema,
  missionSchema,
  redemptionSchema,
  rewardSchema,
  SCHEMA_VERSION,
  seedEntrySchema,
  settingsSchema,
  timestampSchema,
  type FamilyData,
} from '../domain/schemas';
import type { PickedFile } from '../services/types';
import { APP_ID, createSchemaError, parseVersionedText } from './parsing';
import { ReadError, toReadError } from './readError';

const MAX_FILE_BYTES = 100 * 1024 * 1024;

// A real file of MAX_FILE_BYTES stays well under these counts. A file of tiny or nested values
// would exhaust the heap inside JSON.parse, where no error can be caught.
const MAX_CHARACTER_COUNTS = { '[': 500_000, '{': 1_000_000, ',': 6_000_000 };

const recordListSchema = z.custom<unknown[]>(Array.isArray, 'expected an array');
const exportFileSchema = z.object({
  exportedAt: timestampSchema,
  children: recordListSchema,
  missions: recordListSchema,
  checks: recordListSchema,
  seeds: recordListSchema,
  rewards: recordListSchema,
  redemptions: recordListSchema,
  settings: settingsSchema,
});

export function getExportFileName(today: LocalDate): string {
  return `seedlet-${today}.json`;
}

export function serializeExportFile(data: FamilyData, exportedAt: string, locale: string): string {
  return JSON.stringify({
    app: APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    ...data,
    settings: { ...data.settings, notificationId: null, locale },
  });
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ReadError('notUtf8', 'the content is not valid UTF-8');
  }
}

function assertBoundedStructure(text: string): void {
  for (const [character, maxCount] of Object.entries(MAX_CHARACTER_COUNTS)) {
    let count = 0;
    for (
      let index = text.indexOf(character);
      index !== -1;
      index = text.indexOf(character, index + 1)
    ) {
      count += 1;
      if (count > maxCount) {
        throw new ReadError('wrongApp', `"${character}" occurs more than ${maxCount} times`);
      }
    }
  }
}

/** Stops at the first invalid record, where z.array would collect an issue for each one. */
function validateRecords<Item>(name: string, schema: z.ZodType<Item>, records: unknown[]): Item[] {
  const compiledSchema = z.compile(schema);
  return records.map((record, index) => {
    const result = compiledSchema.safeParse(record);
    if (!result.success) throw createSchemaError(result.error, [name, index]);
    return result.data;
  });
}

function parseExportText(text: string): FamilyData {
  if (text.trim() === '') throw new ReadError('emptyFile', 'the content is empty');
  assertBoundedStructure(text);
  const file = parseVersionedText(text, exportFileSchema);
  const data: FamilyData = {
    children: validateRecords('children', childSchema, file.children),
    missions: validateRecords('missions', missionSchema, file.missions),
    checks: validateRecords('checks', checkRecordSchema, file.checks),
    seeds: validateRecords('seeds', seedEntrySchema, file.seeds),
    rewards: validateRecords('rewards', rewardSchema, file.rewards),
    redemptions: validateRecords('redemptions', redemptionSchema, file.redemptions),
    settings: file.settings,
  };
  const integrityError = findIntegrityError(data);
  if (integrityError) throw new ReadError(integrityError.code, integrityError.detail);
  return data;
}

export async function readExportFile(
  file: Omit<PickedFile, 'release'>,
): Promise<Result<FamilyData, ReadError>> {
  if (file.sizeInBytes > MAX_FILE_BYTES) {
    return createFailure(
      new ReadError('tooLarge', `sizeInBytes ${file.sizeInBytes} exceeds ${MAX_FILE_BYTES}`),
    );
  }
  try {
    return createSuccess(parseExportText(decodeText(await file.readBytes())));
  } catch (error) {
    return createFailure(toReadError(error));
  }
}
