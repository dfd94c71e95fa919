import { createFailure, createSuccess, type Result } from '../domain/result';
import type { FamilyData } from '../domain/schemas';
import type { Services } from '../services/types';
import { DocumentWriter } from './DocumentWriter';
import { toReadError, type ReadError } from './readError';
import {
  createDocumentKey,
  getPageKey,
  listJournalDocumentKeys,
  selectDocumentKeys,
} from './storageKeys';
import { listPages, readSnapshot, type Snapshot } from './storedDocument';

export interface EarlierDocument {
  key: string;
  snapshot: Snapshot;
}

/**
 * Chooses the document to read and write. The newest one is current. When it cannot be read, new
 * data goes under a new key, and the unread one stays untouched as earlier data.
 */
export class FamilyRepository {
  private documentKeys: string[] = [];
  private writer: DocumentWriter | null = null;

  constructor(private readonly services: Pick<Services, 'storage' | 'clock' | 'idGenerator'>) {}

  get hasEarlierData(): boolean {
    return this.listEarlierKeys().length > 0;
  }

  /** The value is null when nothing was ever stored. */
  async load(): Promise<Result<FamilyData | null, ReadError>> {
    const { storage, idGenerator } = this.services;
    try {
      await this.removeUncommittedPages(await this.refreshDocumentKeys());
      const [newestKey] = this.documentKeys;
      if (newestKey === undefined) return createSuccess(null);

      const snapshot = await readSnapshot(storage, newestKey);
      this.writer = new DocumentWriter(storage, idGenerator, newestKey, snapshot);
      await this.writer.replayJournal();
      return createSuccess(snapshot.data);
    } catch (error) {
      return createFailure(toReadError(error));
    }
  }

  async save(data: FamilyData): Promise<void> {
    const { storage, idGenerator, clock } = this.services;
    if (!this.writer) {
      const documentKey = createDocumentKey(this.documentKeys, clock.getCurrentTime());
      this.writer = new DocumentWriter(storage, idGenerator, documentKey, null);
    }
    await this.writer.save(data);
  }

  /** Returns the newest earlier document that now reads whole, or null. */
  async readEarlierDocument(): Promise<EarlierDocument | null> {
    await this.refreshDocumentKeys().catch(() => undefined);
    for (const key of this.listEarlierKeys()) {
      const snapshot = await readSnapshot(this.services.storage, key).catch(() => null);
      if (snapshot) return { key, snapshot };
    }
    return null;
  }

  /** Call only after the document's data has been saved as the current data. */
  async removeEarlierDocument({ key, snapshot }: EarlierDocument): Promise<void> {
    const pageKeys = listPages(snapshot).map((page) => getPageKey(page.id));
    await this.services.storage.multiRemove([key, ...pageKeys]);
    this.documentKeys = this.documentKeys.filter((documentKey) => documentKey !== key);
  }

  /** Serializes every stored value outside the current document, with null where a read fails. */
  async dumpEarlierData(): Promise<string> {
    const { storage } = this.services;
    const currentKeys = new Set(this.writer?.listStoredKeys());
    const values: Record<string, string | null> = {};
    for (const key of await storage.getAllKeys()) {
      if (!currentKeys.has(key)) values[key] = await storage.getItem(key).catch(() => null);
    }
    return JSON.stringify(values);
  }

  /** Returns all storage keys. */
  private async refreshDocumentKeys(): Promise<readonly string[]> {
    const keys = await this.services.storage.getAllKeys();
    // After a failed read iOS stops listing the key, so keys seen before stay known.
    this.documentKeys = selectDocumentKeys([...this.documentKeys, ...keys]);
    return keys;
  }

  /** A journal without a document is left by a first write that never committed. */
  private async removeUncommittedPages(keys: readonly string[]): Promise<void> {
    const { storage, idGenerator } = this.services;
    for (const documentKey of listJournalDocumentKeys(keys)) {
      if (!this.documentKeys.includes(documentKey)) {
        await new DocumentWriter(storage, idGenerator, documentKey, null).replayJournal();
      }
    }
  }

  private listEarlierKeys(): string[] {
    return this.documentKeys.filter((key) => key !== this.writer?.documentKey);
  }
}
