import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { and, desc, eq, gt, isNull, or, sql } from 'drizzle-orm';

import { articles } from '../../storage/schema/articles.ts';
import { clusterArticles } from '../../storage/schema/clusters.ts';
import { SEARCH_PERIOD_SECONDS } from '../../storage/searchPeriod.ts';

import type { Context } from '../../services.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { FeedPlace } from '../cities/localFeeds.ts';
import type { SQL } from 'drizzle-orm';

/** Only the newest matches are ranked, so a common word costs no more than a rare one. */
export const MAX_MATCHES = 150;
const MAX_LOCAL_ITEMS = 60;
/** How many of the newest articles are read for a word that the index leaves out. */
const MAX_SCANNED = 20_000;
/** A little more than an excerpt, so that we can tell whether its last sentence is whole. */
const TEXT_LENGTH = 700;

const { id, url, publisher, publisherCountry, section, city, region, title, byline, publishedAt } =
  articles;
const COLUMNS = {
  id,
  url,
  publisher,
  publisherCountry,
  section,
  city,
  region,
  title,
  byline,
  publishedAt,
  text: sql<string>`left(${articles.text}, ${TEXT_LENGTH})`,
};

const UNRANKED = { ...COLUMNS, relevance: sql<number>`0` };

export interface Candidate extends Pick<Article, keyof typeof COLUMNS> {
  /** From 0 to 1. */
  relevance: number;
}

const oldestWanted = (context: Context): Date =>
  new Date(context.now().getTime() - LIMITS.phoneDays * DAY_MS);

const periodOf = (moment: Date): number =>
  Math.floor(moment.getTime() / SECOND_MS / SEARCH_PERIOD_SECONDS);

/** Queries for the latest period, the two before it, the four before those, and so on. */
function spansBetween(since: Date, now: Date): string[] {
  const spans = [];
  for (
    let newest = periodOf(now), length = 1;
    newest >= periodOf(since);
    newest -= length, length *= 2
  ) {
    spans.push(Array.from({ length }, (_, age) => `@${newest - age}`).join('|'));
  }
  return spans;
}

/**
 * Asks the text index for one span after another, newest first, until there is enough. Given a plain
 * range of dates, PostgreSQL reads either every match or the whole week, so `offset 0` keeps that
 * range from it. As a condition of its own, a span lets the index skip all that lies outside it.
 * A query of stop words alone has no nodes, and would match the whole span.
 */
function matching(context: Context, query: SQL, condition = sql`true`): Promise<Candidate[]> {
  const since = oldestWanted(context);
  const newestIds = sql`
    select found.id
    from unnest(${sql.param(spansBetween(since, context.now()))}::tsquery[])
      with ordinality as spans (span, turn),
    lateral (
      select id, published_at from ${articles}
      where kind = 'news' and search @@ (${query}) and search @@ span and ${condition} offset 0
    ) found
    where numnode(${query}) > 0 and found.published_at > ${since}
    order by turn, found.published_at desc limit ${MAX_MATCHES}`;
  return context.db
    .select(UNRANKED)
    .from(articles)
    .where(sql`${id} = any(array(${newestIds}))`)
    .orderBy(id);
}

/** PostgreSQL reads "heat-pump" as a word of its own, which "heat pump" would not match. */
const unhyphenated = (text: string): string => text.replace(/(?<=\p{L})-(?=\p{L})/gu, ' ');

const OPENING = sql`(title || ' ' || left(text, ${TEXT_LENGTH}))`;

const queryFor = (text: string): SQL => sql`plainto_tsquery('news_english', ${unhyphenated(text)})`;

/**
 * News with a form of every word of `text`, in which no character has a special meaning. `starts`
 * are letters that it must hold too, lest other words of the same stem fill the list.
 */
export function newsWithWords(
  context: Context,
  text: string,
  starts: string[] = []
): Promise<Candidate[]> {
  const patterns = sql.param(starts.map((start) => `%${start}%`));
  const condition = sql`lower(unaccent(${OPENING})) like all(${patterns}::text[])`;
  return matching(context, queryFor(text), starts.length > 0 ? condition : undefined);
}

/** For a `text` that the index leaves out whole, as it takes "WHO" and "IT" for pronouns. */
export function newsWithAbbreviation(
  context: Context,
  text: string,
  capitals: string
): Promise<Candidate[]> {
  const ids = sql`
    select id from (
      select id, title, text from ${articles}
      where numnode(${queryFor(text)}) = 0 and kind = 'news' and published_at > ${oldestWanted(context)}
      order by published_at desc limit ${MAX_SCANNED}
    ) newest
    where strpos(title, ${capitals}) > 0 or strpos(left(text, ${TEXT_LENGTH}), ${capitals}) > 0
    limit ${MAX_MATCHES}`;
  return context.db
    .select(UNRANKED)
    .from(articles)
    .where(sql`${id} = any(array(${ids}))`);
}

export function newsWithAnyName(context: Context, names: string[]): Promise<Candidate[]> {
  const spellings = names.flatMap((name) =>
    ['St. ', 'Saint '].map((saint) => name.replace(/^(St\.?|Saint) /, saint))
  );
  const phrases = [...new Set(spellings)].map(
    (name) => sql`phraseto_tsquery('news_english', ${unhyphenated(name)})`
  );
  return matching(context, sql.join(phrases, sql` || `));
}

export function newsFrom(context: Context, places: FeedPlace[]): Promise<Candidate[]> {
  const tests = places.map((place) =>
    and(
      eq(city, place.city),
      place.region === null ? isNull(region) : eq(region, place.region),
      eq(publisherCountry, place.country)
    )
  );
  return context.db
    .select(UNRANKED)
    .from(articles)
    .where(
      and(
        eq(articles.kind, 'news'),
        gt(publishedAt, oldestWanted(context)),
        or(sql`false`, ...tests)
      )
    )
    .orderBy(desc(publishedAt))
    .limit(MAX_LOCAL_ITEMS);
}

/**
 * Those of a town's articles that are not its own: another town's feed has the same title, or a
 * national or world feed reports the same event.
 */
export async function carriedElsewhere({ db }: Context, ids: number[]): Promise<Set<number>> {
  if (ids.length === 0) return new Set();
  const { rows } = await db.execute<{ id: string }>(sql`
    select own.id from ${articles} own
    where own.id in ${ids} and exists (
      select from ${articles} other
      where other.title = own.title and other.city is distinct from own.city
        and other.published_at > own.published_at - interval '2 days'
      union all
      select from ${clusterArticles} link
      join ${clusterArticles} sibling using (cluster_id)
      join ${articles} other on other.id = sibling.article_id
      where link.article_id = own.id and other.reach <> 'local'
    )`);
  return new Set(rows.map((row) => Number(row.id)));
}
