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
  type Mission,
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

// Android writes a value over 2 MB and then cannot read it. A character takes up to 3 bytes.
const MAX_VALUE_LENGTH = 690_000;

function createHistorySchema<Item>(recordSchema: z.ZodType<Item>) {
  return z.object({
    pages: z.array(z.object({ id: z.string(), recordCount: z.int().min(1) })),
    tail: z.array(recordSchema),
  });
}

const entitiesSchema = z.object({
  children: z.array(childSchema),

  rewards: z.array(rewardSchema),
  settings: settingsSchema,
});

const documentSchema = entitiesSchema.extend({
  // Mastered and archived missions pile up over the years, so missions are paged too.
  missions: createHistorySchema(missionSchema),
  checks: createHistorySchema(checkRecordSchema),
  seeds: createHistorySchema(seedEntrySchema),
  redemptions: createHistorySchema(redemptionSchema),
});

type StoredHistory<Item> = z.output<ReturnType<typeof createHistorySchema<Item>>>;

/** A version of the data together with its layout in storage. */
export interface Snapshot {
  data: FamilyData;
  missions: PagedRecords<Mission>;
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
    missions: paginateRecords(data.missions, previous?.missions.pages ?? [], createId),
    checks: paginateRecords(data.checks, previous?.checks.pages ?? [], createId),
    seeds: paginateRecords(data.seeds, previous?.seeds.pages ?? [], createId),
    redemptions: paginateRecords(data.redemptions, previous?.redemptions.pages ?? [], createId),
  };
}

export function listPages(snapshot: Snapshot | null): Page<unknown>[] {
  if (!snapshot) return [];
  const { missions, checks, seeds, redemptions } = snapshot;
  return [...missions.pages, ...checks.pages, ...seeds.pages, ...redemptions.pages];
}

function toStoredHistory<Item>({ pages, tail }: PagedRecords<Item>) {
  return { pages: pages.map(({ id, records }) => ({ id, recordCount: records.length })), tail };
}

export function serializeValue(value: unknown): string {
  const text = JSON.stringify(value);
  if (text.length > MAX_VALUE_LENGTH) {
    throw new RangeError(`value length ${text.length} exceeds ${MAX_VALUE_LENGTH}`);
  }
  return text;
}

/** Throws instead of returning a document that the next launch could not read. */
export function serializeDocument(snapshot: Snapshot): string {
  return serializeValue({
    app: APP_ID,
    schemaVersion: SCHEMA_VERSION,
    ...entitiesSchema.parse(snapshot.data),
    missions: documentSchema.shape.missions.parse(toStoredHistory(snapshot.missions)),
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
  const missions = await readHistory(storage, document.missions);
  const checks = await readHistory(storage, document.checks);
  const seeds = await readHistory(storage, document.seeds);
  const redemptions = await readHistory(storage, document.redemptions);
  const data: FamilyData = {
    children: document.children,
    missions: joinRecords(missions),
    checks: joinRecords(checks),
    seeds: joinRecords(seeds),
    rewards: document.rewards,
    redemptions: joinRecords(redemptions),
    settings: document.settings,
  };
  return { data, missions, checks, seeds, redemptions };
}
