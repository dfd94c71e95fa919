import * as z from 'zod';

import type { FamilyData } from '../domain/schemas';
import type { IdGenerator, KeyValueStorage } from '../services/types';
import { getJournalKey, getPageKey } from './storageKeys';
import {
  createSnapshot,
  listPages,
  serializeDocument,
  serializeValue,
  type Snapshot,
} from './storedDocument';

const journalSchema = z.array(z.string());

/**
 * Commits data under one document key: journal, new pages, document, cleanup. Only the document
 * write changes what a launch reads. The journal names every page that an interruption could leave
 * unreferenced, so cleanup never has to sweep keys.
 */
export class DocumentWriter {
  private journalPageIds: string[] = [];
  /** A rejected setItem can still have taken effect: iOS updates its read cache regardless. */
  private isDocumentUncertain = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly idGenerator: IdGenerator,
    readonly documentKey: string,
    private snapshot: Snapshot | null,
  ) {}

  listStoredKeys(): string[] {
    return [this.documentKey, ...listPages(this.snapshot).map((page) => getPageKey(page.id))];
  }

  /** Rejects when the commit fails, and storage then still holds the previous data. */
  async save(data: FamilyData): Promise<void> {
    const nextSnapshot = createSnapshot(data, this.snapshot, this.idGenerator.createId);
    const documentText = serializeDocument(nextSnapshot);
    const storedPages = new Set(listPages(this.snapshot));
    const nextPages = new Set(listPages(nextSnapshot));
    const addedPages = [...nextPages].filter((page) => !storedPages.has(page));
    const replacedPages = [...storedPages].filter((page) => !nextPages.has(page));

    try {
      await this.extendJournal([...addedPages, ...replacedPages].map((page) => page.id));
      for (const page of addedPages) {
        await this.storage.setItem(getPageKey(page.id), serializeValue(page.records));
      }
      this.isDocumentUncertain = true;
      await this.storage.setItem(this.documentKey, documentText);
      this.isDocumentUncertain = false;
    } catch (error) {
      await this.rollBack();
      throw error;
    }
    this.snapshot = nextSnapshot;
    await this.removeUnreferencedPages();
  }

  /** Finishes the cleanup of a write that a previous process left incomplete. */
  async replayJournal(): Promise<void> {
    try {
      const text = await this.storage.getItem(getJournalKey(this.documentKey));
      this.journalPageIds = journalSchema.parse(JSON.parse(text ?? '[]'));
    } catch {
      // An unreadable journal only leaves unreferenced pages behind; the data is complete.
    }
    await this.removeUnreferencedPages();
  }

  private async extendJournal(pageIds: string[]): Promise<void> {
    if (pageIds.length === 0) return;
    this.journalPageIds = [...this.journalPageIds, ...pageIds];
    await this.storage.setItem(
      getJournalKey(this.documentKey),
      JSON.stringify(this.journalPageIds),
    );
  }

  private async restoreDocument(): Promise<void> {
    if (this.snapshot) {
      await this.storage.setItem(this.documentKey, serializeDocument(this.snapshot));
    } else {
      await this.storage.multiRemove([this.documentKey]);
    }
    this.isDocumentUncertain = false;
  }

  private async rollBack(): Promise<void> {
    try {
      if (this.isDocumentUncertain) await this.restoreDocument();
    } catch {
      // Either document may be stored, so the pages of both stay until the next commit or launch.
      return;
    }
    await this.removeUnreferencedPages();
  }

  private async removeUnreferencedPages(): Promise<void> {
    if (this.journalPageIds.length === 0) return;
    const referencedIds = new Set(listPages(this.snapshot).map((page) => page.id));
    const pageKeys = this.journalPageIds.filter((id) => !referencedIds.has(id)).map(getPageKey);
    try {
      await this.storage.multiRemove([...pageKeys, getJournalKey(this.documentKey)]);
      this.journalPageIds = [];
    } catch {
      // The journal remains, and the next commit or launch retries.
    }
  }
}
