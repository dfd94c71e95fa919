import type { IntegrityError } from '../domain/integrity';

export type ReadErrorCode =
  | IntegrityError['code']
  | 'readFailed'
  | 'missingPage'
  | 'emptyFile'
  | 'tooLarge'
  | 'notUtf8'
  | 'notJson'
  | 'wrongApp'
  | 'newerVersion'
  | 'invalidDate';

/** `code` selects the user's message. `message` is for developers and support. */
export class ReadError extends Error {
  constructor(
    readonly code: ReadErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function toReadError(error: unknown): ReadError {
  return error instanceof ReadError ? error : new ReadError('readFailed', String(error));
}
