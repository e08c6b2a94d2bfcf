import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, inArray, isNull, lt, notInArray, sql } from 'drizzle-orm';

import { catalogFeeds } from '../../catalog/catalog.ts';
import { articles } from '../../storage/schema/articles.ts';
import { feeds, listings } from '../../storage/schema/feeds.ts';
import { catalogEntries } from '../../storage/schema/publishers.ts';
import { lockArticles } from './storeItems.ts';

import type { Context } from '../../services.ts';

const ROWS_PER_DELETE = 2000;

export async function removeExpiredArticles({ db, catalog, now, signal }: Context): Promise<void> {
  // A day longer than stories, whose oldest day is whole in every time zone.
  const cutoff = new Date(now().getTime() - (LIMITS.serverDays + 1) * DAY_MS);
  const expired = db
    .select({ id: articles.id })
    .from(articles)
    .where(lt(articles.publishedAt, cutoff))
    .limit(ROWS_PER_DELETE);
  let deleted;
  do {
    deleted = await db.transaction(async (transaction) => {
      await lockArticles(transaction);
      return transaction.delete(articles).where(inArray(articles.id, expired));
    });
  } while (deleted.rowCount === ROWS_PER_DELETE && !signal.aborted);

  // Counted back from the feed's last new item, because an unchanged feed still lists everything.
  const longUnlisted = sql`${listings.lastListedAt} < (
    select least(${feeds.lastNewItemAt}, ${now()}) - make_interval(days => ${LIMITS.serverDays})
    from ${feeds} where ${feeds.id} = ${listings.feedId})`;
  await db.delete(listings).where(and(isNull(listings.articleId), longUnlisted));

  const catalogued = catalogFeeds(catalog).map(({ url }) => url);
  await db
    .delete(feeds)
    .where(and(lt(feeds.lastTriedAt, cutoff), notInArray(feeds.url, catalogued)));
  await db
    .delete(catalogEntries)
    .where(
      and(
        lt(catalogEntries.addedAt, cutoff),
        notInArray(catalogEntries.url, catalogued),
        notInArray(catalogEntries.url, db.select({ url: feeds.url }).from(feeds))
      )
    );
}
