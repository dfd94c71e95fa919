import * as z from 'zod';

import { SCHEMA_VERSION } from '../domain/schemas';
import { ReadError } from './readError';

export const APP_ID = 'routine-missions';

// The only regular expression in a record's schema is the range of years.
const DATE_FORMATS = ['date', 'datetime', 'regex'];

const headerSchema = z.looseObject({ app: z.literal(APP_ID) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ReadError('notJson', String(error));
  }
}

export function createSchemaError(error: z.ZodError, path: PropertyKey[]): ReadError {
  const issue = error.issues[0];
  const isDateIssue = issue?.code === 'invalid_format' && DATE_FORMATS.includes(issue.format);
  return new ReadError(
    isDateIssue ? 'invalidDate' : 'invalidRecord',
    `${z.core.toDotPath([...path, ...(issue?.path ?? [])])}: ${issue?.message}`,
  );
}

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw createSchemaError(result.error, []);
  return result.data;
}

/**
 * The one entry for stored documents and export files: parse, check the version, validate.
 * Version 1 is the only format. A later one migrates older values here, before validation.
 */
export function parseVersionedText<Value>(text: string, schema: z.ZodType<Value>): Value {
  const header = headerSchema.safeParse(parseJson(text));
  if (!header.success) throw new ReadError('wrongApp', `app is not "${APP_ID}"`);

  const { schemaVersion } = validateValue(versionSchema, header.data);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new ReadError(
      'newerVersion',
      `schemaVersion ${schemaVersion} is greater than ${SCHEMA_VERSION}`,
    );
  }
  return validateValue(schema, header.data);
}
