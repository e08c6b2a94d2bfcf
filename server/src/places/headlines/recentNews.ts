import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, desc, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';

import { articles } from '../../storage/schema/articles.ts';

import type { Context } from '../../services.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { FeedPlace } from '../cities/localFeeds.ts';
import type { SQL } from 'drizzle-orm';

/** Only the newest matches are ranked, so a common word costs no more than a rare one. */
const MAX_CANDIDATES = 150;
/** A little more than an excerpt, so that we can tell whether its last sentence is whole. */
const TEXT_LENGTH = 700;

export type Candidate = Pick<
  Article,
  | 'url'
  | 'publisher'
  | 'publisherCountry'
  | 'section'
  | 'city'
  | 'region'
  | 'title'
  | 'text'
  | 'byline'
  | 'publishedAt'
> & {
  /** From 0 to 1. */
  relevance: number;
};

const isRecent = (context: Context): SQL =>
  gt(articles.publishedAt, new Date(context.now().getTime() - LIMITS.phoneDays * DAY_MS));

function isFrom(places: FeedPlace[]): SQL {
  const tests = places.map(({ city, region, country }) =>
    and(
      eq(articles.city, city),
      region === null ? isNull(articles.region) : eq(articles.region, region),
      eq(articles.publisherCountry, country)
    )
  );
  return or(...tests) ?? sql`false`;
}

function newest(context: Context, test: SQL, relevance: SQL<number>): Promise<Candidate[]> {
  const { url, publisher, publisherCountry, section, city, region, title, byline, publishedAt } =
    articles;
  const text = sql<string>`left(${articles.text}, ${TEXT_LENGTH})`;
  return context.db
    .select({
      url,
      publisher,
      publisherCountry,
      section,
      city,
      region,
      title,
      text,
      byline,
      publishedAt,
      relevance,
    })
    .from(articles)
    .where(and(eq(articles.kind, 'news'), isRecent(context), test))
    .orderBy(desc(publishedAt))
    .limit(MAX_CANDIDATES);
}

const matching = (context: Context, query: SQL): Promise<Candidate[]> =>
  newest(
    context,
    sql`${articles.search} @@ (${query})`,
    sql`ts_rank(${articles.search}, ${query})`
  );

/** PostgreSQL reads "heat-pump" as a word of its own, which "heat pump" would not match. */
const unhyphenated = (text: string): string => text.replace(/(?<=\p{L})-(?=\p{L})/gu, ' ');

/** News that holds every word of `text`. No character in it has a special meaning. */
export function newsWithWords(context: Context, text: string): Promise<Candidate[]> {
  return matching(context, sql`plainto_tsquery('news_english', ${unhyphenated(text)})`);
}

export function newsWithAnyName(context: Context, names: string[]): Promise<Candidate[]> {
  const phrases = names.map((name) => sql`phraseto_tsquery('news_english', ${unhyphenated(name)})`);
  return matching(context, sql.join(phrases, sql` || `));
}

export function newsFrom(context: Context, places: FeedPlace[]): Promise<Candidate[]> {
  return newest(context, isFrom(places), sql`0`);
}

/** Those of the titles that feeds from beyond these places carried too. */
export async function titlesCarriedElsewhere(
  context: Context,
  titles: string[],
  places: FeedPlace[]
): Promise<Set<string>> {
  if (titles.length === 0) return new Set();
  const rows = await context.db
    .select({ title: articles.title })
    .from(articles)
    .where(
      and(inArray(articles.title, titles), isRecent(context), sql`(${isFrom(places)}) is not true`)
    );
  return new Set(rows.map((row) => row.title));
}
