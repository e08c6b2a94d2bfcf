import { DAY_MS } from '@evenbrief/core/contract/time';
import { createMuteFilter } from '@evenbrief/core/filtering/mutes';
import DataLoader from 'dataloader';
import { eq, inArray, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { profiles } from '../storage/schema/profiles.ts';
import { storyChanges } from '../storage/schema/storyChanges.ts';

import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';

export interface Reader {
  deviceHash: string;
  isRegistered: boolean;
  mutesKey: string | null;
  /** The count of writes to `stories` as this request began. */
  storyChanges: number;
}

interface Mutes {
  key: Reader['mutesKey'];
  filter: MuteFilter;
}

/**
 * Looks up all the requests that arrive together in one query. Nothing is remembered between
 * requests, so a mute or a withdrawal made through another process shows in the very next answer.
 */
export function createReaderLookup(context: Context): (deviceHash: string) => Promise<Reader> {
  const { db } = context;
  const query = db
    .select({
      storyChanges: storyChanges.count,
      deviceHash: profiles.deviceHash,
      mutesKey: profiles.mutesKey,
      wasAway: sql<boolean | null>`${profiles.lastSeenAt} < ${sql.placeholder('dayAgo')}`,
    })
    .from(storyChanges)
    .leftJoin(profiles, sql`${profiles.deviceHash} = any(${sql.placeholder('hashes')})`)
    .prepare('readers');

  async function lookUp(hashes: readonly string[]): Promise<Reader[]> {
    const now = context.now();
    const rows = await query.execute({ hashes, dayAgo: new Date(now.getTime() - DAY_MS) });
    const returning = rows.flatMap((row) => (row.wasAway && row.deviceHash) || []);
    if (returning.length > 0) {
      await db
        .update(profiles)
        .set({ lastSeenAt: now })
        .where(inArray(profiles.deviceHash, returning));
    }
    const mutesKeys = new Map(rows.map((row) => [row.deviceHash, row.mutesKey]));
    return hashes.map((deviceHash) => ({
      deviceHash,
      isRegistered: mutesKeys.has(deviceHash),
      mutesKey: mutesKeys.get(deviceHash) ?? null,
      storyChanges: rows[0]?.storyChanges ?? 0,
    }));
  }

  const loader = new DataLoader(lookUp, { cache: false, batchScheduleFn: setImmediate });
  return (deviceHash) => loader.load(deviceHash);
}

const REMEMBERED_MUTE_CHARACTERS = 500_000;
const NO_MUTES: Mutes = { key: null, filter: createMuteFilter([]) };

export function createMutesLookup(db: Database): (reader: Reader) => Promise<Mutes> {
  const query = db
    .select({ key: profiles.mutesKey, mutes: profiles.mutes })
    .from(profiles)
    .where(eq(profiles.deviceHash, sql.placeholder('deviceHash')))
    .prepare('mutes');
  // The key is a hash of the mutes, so an entry is never out of date.
  const compiled = new LRUCache<string, Mutes>({ maxSize: REMEMBERED_MUTE_CHARACTERS });
  return async ({ mutesKey, deviceHash }) => {
    const known = mutesKey ? compiled.get(mutesKey) : NO_MUTES;
    if (known) return known;
    const [row] = await query.execute({ deviceHash });
    if (!row?.key) return NO_MUTES;
    const mutes = { key: row.key, filter: createMuteFilter(row.mutes) };
    compiled.set(row.key, mutes, { size: JSON.stringify(row.mutes).length });
    return mutes;
  };
}
