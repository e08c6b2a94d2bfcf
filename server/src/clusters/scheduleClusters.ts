import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { gt, sql } from 'drizzle-orm';

import { articles } from '../storage/schema/articles.ts';
import { clusters } from '../storage/schema/clusters.ts';
import { CONFIRMING_NEWSROOMS } from './dueWork.ts';
import { isUndecided, loadMembers } from './members.ts';
import { independentReports } from './reprints.ts';

import type { Database } from '../storage/database.ts';
import type { Member } from './members.ts';

/** Ordinary news waits for the next quarter of an hour, so that it shares a call. */
const EDITOR_INTERVAL_MS = 15 * MINUTE_MS;
/** With fewer articles a day than this, there would seldom be anything to share a call with. */
const BUSY_DAY_ARTICLES = 300;
/** An article that is first seen so long after its date is part of a backlog. */
export const BACKLOG_MS = 3 * HOUR_MS;

async function isBusyDay(db: Database, now: Date): Promise<boolean> {
  const rows = await db
    .select({ id: articles.id })
    .from(articles)
    .where(gt(articles.publishedAt, new Date(now.getTime() - DAY_MS)))
    .offset(BUSY_DAY_ARTICLES)
    .limit(1);
  return rows.length > 0;
}

/** Counts the newsrooms of clusters that changed, and says when the editor is to see each. */
export async function scheduleClusters(db: Database, ids: number[], now: Date): Promise<void> {
  if (ids.length === 0) return;
  const nextRound = (await isBusyDay(db, now))
    ? new Date(Math.ceil(now.getTime() / EDITOR_INTERVAL_MS) * EDITOR_INTERVAL_MS)
    : now;

  function dueTime(members: Member[]): Date | null {
    const unseen = members.filter(({ verdict }) => verdict === null);
    if (unseen.length === 0) return null;
    const isBreaking =
      independentReports(members.filter(isUndecided)).length >= CONFIRMING_NEWSROOMS ||
      // The third newsroom can make a story major, even if the editor has seen the other two.
      independentReports(members).length === CONFIRMING_NEWSROOMS;
    const isOld = unseen.some(({ publishedAt }) => +now - +publishedAt > BACKLOG_MS);
    return isBreaking || (isOld && members.length > 1) ? now : nextRound;
  }

  const changes = [...(await loadMembers(db, ids))].map(([id, members]) => ({
    id,
    newsrooms: independentReports(members).length,
    due_at: dueTime(members),
  }));
  await db.execute(sql`
    update ${clusters} set newsrooms = changed.newsrooms, due_at = least(clusters.due_at, changed.due_at)
    from json_to_recordset(${JSON.stringify(changes)}) as changed (id bigint, newsrooms int, due_at timestamptz)
    where clusters.id = changed.id`);
}
