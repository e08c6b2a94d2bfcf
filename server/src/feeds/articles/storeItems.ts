import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { eq, sql } from 'drizzle-orm';

import { articles } from '../../storage/schema/articles.ts';
import { listings } from '../../storage/schema/feeds.ts';
import { toCandidates } from './candidates.ts';
import { loadKnownArticles } from './knownArticles.ts';
import { mergeListing } from './mergeListing.ts';

import type { Database } from '../../storage/database.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { Listing } from '../../storage/schema/feeds.ts';
import type { PublisherFeed } from '../catalog.ts';
import type { FeedItem } from '../reading/readFeed.ts';
import type { Candidate } from './candidates.ts';
import type { Novelty } from './mergeListing.ts';

const ROWS_PER_INSERT = 500;

function* batches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    yield rows.slice(start, start + ROWS_PER_INSERT);
  }
}

function noveltyOf({ keys }: Candidate, earlier: Listing | undefined): Novelty {
  if (!earlier) return 'new-to-feed';
  return earlier.wordingKey === keys.wordingKey ? 'unchanged' : 'edited';
}

async function updateArticle(
  db: Database,
  known: Article,
  changes: Partial<Article>
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  if (changes.title !== undefined) changes.revision = known.revision + 1;
  await db.update(articles).set(changes).where(eq(articles.id, known.id));
  Object.assign(known, changes);
}

/** Returns the new ids by wording, since a feed may list one article under two addresses. */
async function insertArticles(db: Database, fresh: Candidate[]): Promise<Map<string, number>> {
  const distinct = Map.groupBy(fresh, ({ keys }) => keys.wordingKey)
    .values()
    .flatMap((twins) => twins.slice(0, 1))
    .toArray();
  const ids = new Map<string, number>();
  for (const batch of batches(distinct)) {
    const inserted = await db
      .insert(articles)
      .values(batch.map(({ article }) => article))
      .returning({ id: articles.id, url: articles.url });
    const wordings = new Map(batch.map(({ article, keys }) => [article.url, keys.wordingKey]));
    for (const { id, url } of inserted) ids.set(wordings.get(url) ?? url, id);
  }
  return ids;
}

async function saveListings(db: Database, rows: Listing[]): Promise<void> {
  for (const batch of batches(rows)) {
    await db
      .insert(listings)
      .values(batch)
      .onConflictDoUpdate({
        target: [listings.pageKey, listings.feedId],
        set: {
          guidKey: sql`excluded.guid_key`,
          wordingKey: sql`excluded.wording_key`,
          articleId: sql`excluded.article_id`,
          lastListedAt: sql`excluded.last_listed_at`,
        },
      });
  }
}

/** Feeds overlap, so whatever adds or removes articles takes turns, across processes. */
export async function lockArticles(transaction: Database): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('evenbrief articles'))`);
}

/**
 * Adds a feed's new items and applies its edits. Returns the dates of the items that this feed had
 * not listed before.
 */
export async function storeItems(
  transaction: Database,
  feed: PublisherFeed & { id: number },
  items: FeedItem[],
  now: Date
): Promise<{ newItemDates: Date[]; articlesAdded: number }> {
  const candidates = toCandidates(feed, items, now);
  await lockArticles(transaction);
  const findKnown = await loadKnownArticles(transaction, candidates);
  const ageOf = (moment: Date): number => now.getTime() - moment.getTime();

  const fresh: Candidate[] = [];
  const relisted: { keys: Candidate['keys']; articleId?: number }[] = [];
  const newItemDates: Date[] = [];
  for (const candidate of candidates) {
    const { keys, article } = candidate;
    const match = findKnown(candidate);
    const earlier = match?.listings.find(({ feedId }) => feedId === feed.id);
    const novelty = noveltyOf(candidate, earlier);
    if (!earlier) newItemDates.push(article.publishedAt);

    if (match?.article) {
      await updateArticle(
        transaction,
        match.article,
        mergeListing(match.article, article, novelty)
      );
    } else if (!match && ageOf(article.publishedAt) <= LIMITS.serverDays * DAY_MS) {
      fresh.push(candidate);
    }
    const isCurrent =
      novelty === 'unchanged' &&
      earlier?.pageKey === keys.pageKey &&
      ageOf(earlier.lastListedAt) < DAY_MS;
    if (!isCurrent) relisted.push({ keys, articleId: match?.article?.id });
  }

  const freshIds = await insertArticles(transaction, fresh);
  await saveListings(
    transaction,
    relisted.map(({ keys, articleId }) => ({
      ...keys,
      feedId: feed.id,
      articleId: articleId ?? freshIds.get(keys.wordingKey) ?? null,
      lastListedAt: now,
    }))
  );
  return { newItemDates, articlesAdded: freshIds.size };
}
