import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { eq, sql } from 'drizzle-orm';

import { bulkInsert } from '../../storage/bulkInsert.ts';
import { articles } from '../../storage/schema/articles.ts';
import { listings } from '../../storage/schema/feeds.ts';
import { isInFuture } from '../schedule.ts';
import { allKeys, toCandidates } from './candidates.ts';
import { loadKnownArticles } from './knownArticles.ts';
import { mergeListing } from './mergeListing.ts';

import type { Database } from '../../storage/database.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { Listing } from '../../storage/schema/feeds.ts';
import type { FeedItem } from '../reading/readFeed.ts';
import type { Candidate, NamedFeed } from './candidates.ts';
import type { Novelty } from './mergeListing.ts';

function noveltyOf(candidate: Candidate, earlier: Listing | undefined): Novelty {
  if (!earlier) return 'new-to-feed';
  const isSame = allKeys(candidate).some(({ wordingKey }) => wordingKey === earlier.wordingKey);
  return isSame ? 'unchanged' : 'edited';
}

async function updateArticle(
  db: Database,
  known: Article,
  changes: Partial<Article>
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  // The newsroom looks again only at a new revision, as when a source proves to be opinion.
  if (changes.title || changes.reach || changes.kind) changes.revision = known.revision + 1;
  await db.update(articles).set(changes).where(eq(articles.id, known.id));
  Object.assign(known, changes);
}

/** Returns the new ids by wording, since a feed may list one article under two addresses. */
async function insertArticles(db: Database, fresh: Candidate[]): Promise<Map<string, number>> {
  const distinct = Map.groupBy(fresh, ({ keys }) => keys.wordingKey)
    .values()
    .flatMap((copies) => copies.slice(0, 1))
    .toArray();
  if (distinct.length === 0) return new Map();
  const { rows } = await db.execute<{ id: string; url: string }>(
    sql`${bulkInsert(
      articles,
      distinct.map(({ article }) => article)
    )} returning id, url`
  );
  const ids = new Map(rows.map(({ id, url }) => [url, id]));
  return new Map(
    distinct.map(({ keys, article }) => [keys.wordingKey, Number(ids.get(article.url))])
  );
}

async function saveListings(db: Database, rows: Listing[]): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(sql`${bulkInsert(listings, rows)}
    on conflict (page_key, feed_id) do update set
      guid_key = excluded.guid_key,
      wording_key = excluded.wording_key,
      article_id = excluded.article_id,
      last_listed_at = excluded.last_listed_at`);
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
  feed: NamedFeed & { id: number },
  items: FeedItem[],
  now: Date
): Promise<{ newItemDates: Date[]; articlesAdded: number }> {
  const candidates = toCandidates(feed, items, now);
  await lockArticles(transaction);
  const findKnown = await loadKnownArticles(transaction, candidates);
  const pages = new Set(candidates.map(({ keys }) => keys.pageKey));
  const ageOf = (moment: Date): number => now.getTime() - moment.getTime();

  const fresh: Candidate[] = [];
  const relisted: { keys: Candidate['keys']; articleId?: number }[] = [];
  const newItemDates: Date[] = [];
  for (const candidate of candidates) {
    const { keys, article } = candidate;
    const known = findKnown(candidate);
    // A fast clock makes new items look too old to keep, and they are then listed with no article.
    const wasPassedOver =
      article.hasTrustedDate &&
      !known?.article &&
      known?.listings.every(({ lastListedAt }) => isInFuture(lastListedAt, now));
    const match = wasPassedOver ? undefined : known;
    // How this feed last listed the item, perhaps under an address that it has since dropped.
    const [earlier] = (match?.listings ?? [])
      .filter(({ feedId }) => feedId === feed.id)
      .filter(({ pageKey }) => pageKey === keys.pageKey || !pages.has(pageKey))
      .sort((a, b) => ageOf(a.lastListedAt) - ageOf(b.lastListedAt));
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
