import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, between, countDistinct, desc, eq, ne } from 'drizzle-orm';

import { coveredCountries } from '../../feeds/catalog.ts';
import { articles } from '../../storage/schema/articles.ts';
import { countriesNamed } from './countriesNamed.ts';

import type { Context } from '../../services.ts';
import type { Database } from '../../storage/database.ts';
import type { Article } from '../../storage/schema/articles.ts';

const TITLES_READ = 3000;
const MIN_MENTIONS = 8;
const MIN_COUNTRY_SHARE = 0.55;
/** A name is seldom written without its capital, even though many titles capitalise every word. */
const MAX_LOWER_CASE_SHARE = 0.1;
/** A week of news from South Korea does not make "South" Korean. */
const PART_OF_MANY_NAMES = /^((North|South|East|West)(ern)?|Central|New|United|City)$/;

/** Who is publishing, against which an event's coverage is measured. */
export interface Press {
  publishers: number;
  countries: number;
  /** The countries that have national coverage. */
  covered: readonly string[];
  /** The country of each name that is much in one country's news at present, such as its leader's. */
  names: ReadonlyMap<string, string>;
}

const learned = new WeakMap<Database, { key: string; names: Press['names'] }>();

export const wordsOfTitle = (title: string): string[] => title.match(/\p{L}{3,}/gu) ?? [];

export function learnNames(titles: Pick<Article, 'title' | 'publisherCountry'>[]): Press['names'] {
  const mentions = titles.flatMap(({ title, publisherCountry }) => {
    const [country = publisherCountry] = countriesNamed(title);
    // The first word has a capital whatever it is.
    return wordsOfTitle(title)
      .slice(1)
      .filter((word) => !PART_OF_MANY_NAMES.test(word))
      .map((word) => ({ word, country }));
  });
  const byWord = Map.groupBy(mentions, ({ word }) => word);
  const names = new Map<string, string>();
  for (const [word, list] of byWord) {
    const inLowerCase = byWord.get(word.toLowerCase())?.length ?? 0;
    if (list.length < MIN_MENTIONS || inLowerCase > MAX_LOWER_CASE_SHARE * list.length) continue;
    for (const [country, { length }] of Map.groupBy(list, (mention) => mention.country)) {
      if (length >= MIN_COUNTRY_SHARE * list.length) names.set(word, country);
    }
  }
  return names;
}

/** Counts who really published around these times, so that dead feeds make no event look small. */
export async function readPress(
  context: Context,
  transaction: Database,
  times: number[]
): Promise<Press> {
  const newest = Math.max(...times);
  const around = between(
    articles.publishedAt,
    new Date(Math.min(...times) - DAY_MS),
    new Date(newest + DAY_MS)
  );
  const [active = { publishers: 0, countries: 0 }] = await transaction
    .select({
      publishers: countDistinct(articles.publisher),
      countries: countDistinct(articles.publisherCountry),
    })
    .from(articles)
    .where(and(around, ne(articles.reach, 'local')));

  const key = `${Math.floor(newest / DAY_MS)} ${Math.round(Math.log2(active.publishers))}`;
  let known = learned.get(context.db);
  if (known?.key !== key) {
    const titles = await transaction
      .select({ title: articles.title, publisherCountry: articles.publisherCountry })
      .from(articles)
      .where(and(around, eq(articles.reach, 'national')))
      .orderBy(desc(articles.publishedAt))
      .limit(TITLES_READ);
    known = { key, names: learnNames(titles) };
    learned.set(context.db, known);
  }
  return { ...active, names: known.names, covered: coveredCountries(context.catalog) };
}
