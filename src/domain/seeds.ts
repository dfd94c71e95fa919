import { memoizeByReference } from './memoize';
import type { FamilyData, SeedEntry } from './schemas';

interface SeedTotals {
  balance: number;
  lifetimeEarned: number;
}

type TotalsByChild = ReadonlyMap<string, SeedTotals>;

const ZERO_TOTALS: SeedTotals = { balance: 0, lifetimeEarned: 0 };
const totalsCache = new WeakMap<readonly SeedEntry[], TotalsByChild>();

function extendTotals(baseTotals: TotalsByChild, entries: readonly SeedEntry[]): TotalsByChild {
  const changedTotals = new Map<string, SeedTotals>();
  entries.forEach((entry) => {
    let totals = changedTotals.get(entry.childId);
    if (!totals) {
      totals = { ...(baseTotals.get(entry.childId) ?? ZERO_TOTALS) };
      changedTotals.set(entry.childId, totals);
    }
    totals.balance += entry.delta;
    if (entry.reason !== 'reward') totals.lifetimeEarned += entry.delta;
  });
  return new Map([...baseTotals, ...changedTotals]);
}

const getTotalsByChild = memoizeByReference(
  (seeds: readonly SeedEntry[]) => extendTotals(new Map(), seeds),
  totalsCache,
);

export function getSeedTotals(data: FamilyData, childId: string): Readonly<SeedTotals> {
  return getTotalsByChild(data.seeds).get(childId) ?? ZERO_TOTALS;
}

export function getBalance(data: FamilyData, childId: string): number {
  return getSeedTotals(data, childId).balance;
}

/** Extends the cached totals instead of summing the whole history again. */
export function appendSeedEntries(data: FamilyData, entries: SeedEntry[]): SeedEntry[] {
  const seeds = data.seeds.concat(entries);
  totalsCache.set(seeds, extendTotals(getTotalsByChild(data.seeds), entries));
  return seeds;
}
