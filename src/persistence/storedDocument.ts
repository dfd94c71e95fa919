import * as z from 'zod';

import {
  checkRecordSchema,
  childSchema,
  missionSchema,
  redemptionSchema,
  rewardSchema,
  SCHEMA_VERSION,
  seedEntrySchema,
  settingsSchema,
  type CheckRecord,
  type FamilyData,
  type Redemption,
  type SeedEntry,
} from '../domain/schemas';
import type { KeyValueStorage } from '../services/types';
import { paginateRecords, type Page, type PagedRecords } from './historyPages';
import { APP_ID, parseJson, parseVersionedText } from './parsing';
import { ReadError } from './readError';
import { getPageKey } from './storageKeys';

// iOS moves a value of 1,024 characters or fewer into its manifest, and deletes the value's file
// first. Trailing spaces keep the document a file, which is replaced atomically.
const MIN_DOCUMENT_LENGTH = 1025;

function createHistorySchema<Item>(recordSchema: z.ZodType<Item>) {
  return z.object({
    pages: z.array(z.object({ id: z.string(), recordCount: z.int().min(1) })),
    tail: z.array(recordSchema),
  });
}

const entitiesSchema = z.object({
  children: z.array(childSchema),
  missions: z.array(missionSchema),
  rewards: z.array(rewardSchema),
  settings: settingsSchema,
});

const documentSchema = entitiesSchema.extend({
  checks: createHistorySchema(checkRecordSchema),
  seeds: createHistorySchema(seedEntrySchema),
  redemptions: createHistorySchema(redemptionSchema),
});

type StoredHistory<Item> = z.output<ReturnType<typeof createHistorySchema<Item>>>;

/** A version of the data together with its layout in storage. */
export interface Snapshot {
  data: FamilyData;
  checks: PagedRecords<CheckRecord>;
  seeds: PagedRecords<SeedEntry>;
  redemptions: PagedRecords<Redemption>;
}

export function createSnapshot(
  data: FamilyData,
  previous: Snapshot | null,
  createId: () => string,
): Snapshot {
  return {
    data,
    checks: paginateRecords(data.checks, previous?.checks.pages ?? [], createId),
    seeds: paginateRecords(data.seeds, previous?.seeds.pages ?? [], createId),
    redemptions: paginateRecords(data.redemptions, previous?.redemptions.pages ?? [], createId),
  };
}

export function listPages(snapshot: Snapshot | null): Page<unknown>[] {
  if (!snapshot) return [];
  return [...snapshot.checks.pages, ...snapshot.seeds.pages, ...snapshot.redemptions.pages];
}

function toStoredHistory<Item>({ pages, tail }: PagedRecords<Item>) {
  return { pages: pages.map(({ id, records }) => ({ id, recordCount: records.length })), tail };
}

/** Throws on invalid entities: a document that the next launch refuses must never be written. */
export function serializeDocument(snapshot: Snapshot): string {
  return JSON.stringify({
    app: APP_ID,
    schemaVersion: SCHEMA_VERSION,
    ...entitiesSchema.parse(snapshot.data),
    checks: toStoredHistory(snapshot.checks),
    seeds: toStoredHistory(snapshot.seeds),
    redemptions: toStoredHistory(snapshot.redemptions),
  }).padEnd(MIN_DOCUMENT_LENGTH);
}

async function readHistory<Item>(
  storage: KeyValueStorage,
  history: StoredHistory<Item>,
): Promise<PagedRecords<Item>> {
  const pageKeys = history.pages.map(({ id }) => getPageKey(id));
  const textByKey = new Map(pageKeys.length > 0 ? await storage.multiGet(pageKeys) : []);
  const pages = history.pages.map(({ id, recordCount }): Page<Item> => {
    const text = textByKey.get(getPageKey(id));
    const records = text ? parseJson(text) : null;
    // Pages are immutable and hold valid records. A schema check would multiply the launch time.
    if (!Array.isArray(records) || records.length !== recordCount) {
      throw new ReadError('missingPage', `page ${id} does not hold ${recordCount} records`);
    }
    return { id, records };
  });
  return { pages, tail: history.tail };
}

function joinRecords<Item>({ pages, tail }: PagedRecords<Item>): Item[] {
  return ([] as Item[]).concat(...pages.map((page) => page.records), tail);
}

export async function readSnapshot(
  storage: KeyValueStorage,
  documentKey: string,
): Promise<Snapshot> {
  const text = await storage.getItem(documentKey);
  if (text === null) throw new ReadError('readFailed', `${documentKey} has no value`);

  const document = parseVersionedText(text, documentSchema);
  const checks = await readHistory(storage, document.checks);
  const seeds = await readHistory(storage, document.seeds);
  const redemptions = await readHistory(storage, document.redemptions);
  const data: FamilyData = {
    children: document.children,
    missions: document.missions,
    checks: joinRecords(checks),
    seeds: joinRecords(seeds),
    rewards: document.rewards,
    redemptions: joinRecords(redemptions),
    settings: document.settings,
  };
  return { data, checks, seeds, redemptions };
}
