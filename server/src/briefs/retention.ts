import { rm, stat } from 'node:fs/promises';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS, HOUR_MS } from '@evenbrief/core/contract/time';
import { gte, lt } from 'drizzle-orm';

import { briefEdits, briefOrders, briefs } from '../storage/schema/briefs.ts';
import { audioPath, filesOlderThan } from './audio/mediaFolder.ts';
import { orderAtOnce } from './briefRows.ts';
import { oldestKeptDate } from './schedule.ts';
import { oldestNewsDate } from './storyPool.ts';

import type { Context } from '../services.ts';

// A younger file may belong to a brief that another worker is about to publish.
const ABANDONED_AFTER_MS = HOUR_MS;

/** Makes the media folder match the tables, in both directions. */
export async function removeExpiredBriefs(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  // A row outlives its audio by a few days, so that no later brief repeats its stories.
  await db.delete(briefs).where(lt(briefs.date, oldestNewsDate(now)));
  for (const table of [briefOrders, briefEdits]) {
    await db.delete(table).where(lt(table.date, oldestKeptDate(now)));
  }

  const kept = await db
    .select({ id: briefs.id, edition: briefs.edition, date: briefs.date, bytes: briefs.audioBytes })
    .from(briefs)
    .where(gte(briefs.date, oldestKeptDate(now)));
  for (const brief of kept) {
    // A file that is gone is noticed at once. This finds one that has been cut short.
    const file = await stat(audioPath(context, brief.id)).catch(() => null);
    if (file && file.size !== brief.bytes) await orderAtOnce(db, brief, now);
  }

  const inUse = new Set(kept.map((brief) => audioPath(context, brief.id)));
  const old = [
    ...(await filesOlderThan(context, 'briefs', ABANDONED_AFTER_MS)),
    ...(await filesOlderThan(context, 'unfinished', ABANDONED_AFTER_MS)),
    ...(await filesOlderThan(context, 'clips', LIMITS.briefDays * DAY_MS)),
  ];
  for (const path of old) if (!inUse.has(path)) await rm(path, { force: true });
}
