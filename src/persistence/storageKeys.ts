const KEY_PREFIX = 'seedlet:v1:';
const DOCUMENT_PREFIX = `${KEY_PREFIX}document:`;
const JOURNAL_PREFIX = `${KEY_PREFIX}journal:`;

export const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;

export function getPageKey(pageId: string): string {
  return `${KEY_PREFIX}page:${pageId}`;
}

export function getJournalKey(documentKey: string): string {
  return documentKey.replace(DOCUMENT_PREFIX, JOURNAL_PREFIX);
}

/** Returns the document key that each journal in `keys` belongs to. */
export function listJournalDocumentKeys(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(JOURNAL_PREFIX))
    .map((key) => key.replace(JOURNAL_PREFIX, DOCUMENT_PREFIX));
}

function getDocumentNumber(documentKey: string): number {
  return Number(documentKey.slice(DOCUMENT_PREFIX.length));
}

/** Newest first. */
export function selectDocumentKeys(keys: Iterable<string>): string[] {
  return [...new Set(keys)]
    .filter((key) => key.startsWith(DOCUMENT_PREFIX))
    .sort((first, second) => getDocumentNumber(second) - getDocumentNumber(first));
}

/** The time keeps the key unique even when listing failed and `documentKeys` is incomplete. */
export function createDocumentKey(documentKeys: readonly string[], time: Date): string {
  const laterNumbers = documentKeys.map((key) => getDocumentNumber(key) + 1);
  return `${DOCUMENT_PREFIX}${Math.max(time.getTime(), ...laterNumbers)}`;
}
