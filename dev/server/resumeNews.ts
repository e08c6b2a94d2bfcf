import { SetupError } from '@evenbrief/server/setupError';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { briefs } from '@evenbrief/server/storage/schema/briefs';
import { clusters } from '@evenbrief/server/storage/schema/clusters';
import { feeds, listings } from '@evenbrief/server/storage/schema/feeds';
import { stories } from '@evenbrief/server/storage/schema/stories';
import { storyHistory, storyRecords } from '@evenbrief/server/storage/schema/storyRecords';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { News } from '../publishers/standInFeed.ts';
import type { Database } from '@evenbrief/server/storage/database';
import type { Column, SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

const DATED_TABLES: PgTable[] = [
  feeds,
  listings,
  articles,
  clusters,
  storyRecords,
  storyHistory,
  stories,
];

async function moveForward(db: Database, shiftMs: number, now: Date): Promise<void> {
  for (const table of DATED_TABLES) {
    const changes = Object.entries(getTableColumns(table))
      .filter(([, column]) => column.dataType === 'date')
      .map(([name, column]) => [
        name,
        sql`${column} + least(${`${shiftMs} ms`}::interval, ${now}::timestamptz - ${column})`,
      ]);
    await db.update(table).set(Object.fromEntries(changes));
  }

  const later = (time: string): string =>
    new Date(Math.min(Date.parse(time) + shiftMs, now.getTime())).toISOString();
  for (const { id, sources, corrections } of await db.select().from(stories)) {
    for (const source of sources) source.publishedAt = later(source.publishedAt);
    for (const correction of corrections) correction.correctedAt = later(correction.correctedAt);
    await db.update(stories).set({ sources, corrections }).where(eq(stories.id, id));
  }
  // A brief speaks its date, so it has to be recorded again.
  await db.delete(briefs);
}

async function repointLinks(db: Database, from: string, to: string): Promise<void> {
  const repointed = (column: Column): SQL => sql`replace(${column}::text, ${from}, ${to})`;
  await db.update(articles).set({ url: repointed(articles.url) });
  await db.update(stories).set({
    sources: sql`${repointed(stories.sources)}::jsonb`,
    evidence: sql`${repointed(stories.evidence)}::jsonb`,
    spareLines: sql`${repointed(stories.spareLines)}::jsonb`,
    headlineEvidence: sql`${repointed(stories.headlineEvidence)}::jsonb`,
  });
}

/**
 * The stand-in publishers date their news from each start, but the server keeps the date that it
 * saw first. So what an earlier day's run stored is moved forward to match, and its links follow
 * the stand-ins to a new port. Resolves to whether there was an earlier run.
 */
export async function resumeNews(
  db: Database,
  news: News,
  { origin, now }: { origin: string; now: Date }
): Promise<boolean> {
  const { url, publisher, publishedAt } = articles;
  const stored = await db.select({ url, publisher, publishedAt }).from(articles);
  if (stored.length === 0) return false;

  const publishers = new Set(news.feeds.map((feed) => feed.publisher));
  const postings = new Map(news.postings.map((posting) => [posting.link, posting]));
  const [match] = stored.flatMap((article) => {
    const posting = postings.get(article.url) ?? postings.get(new URL(article.url).pathname);
    return posting ? [{ article, posting }] : [];
  });
  if (!match || stored.some((article) => !publishers.has(article.publisher))) {
    throw new SetupError(
      'The database already holds other news. Set DATABASE_URL to an empty database, or leave it unset and add "-- --fresh".'
    );
  }

  const { article, posting } = match;
  const shiftMs = posting.publishedAt.getTime() - article.publishedAt.getTime();
  const isSameDay = new Date(now.getTime() - shiftMs).toDateString() === now.toDateString();
  const storedOrigin = new URL(article.url).origin;
  await db.transaction(async (transaction) => {
    if (!isSameDay) await moveForward(transaction, shiftMs, now);
    if (posting.link.startsWith('/') && storedOrigin !== origin) {
      await repointLinks(transaction, `${storedOrigin}/`, `${origin}/`);
    }
  });
  return true;
}
