import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, between, countDistinct, desc, ne } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { coveredCountries } from '../../catalog/catalog.ts';
import { articles } from '../../storage/schema/articles.ts';
import { cluesOf } from './placeReport.ts';

import type { Context } from '../../services.ts';
import type { Database } from '../../storage/database.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { Placeable } from './placeReport.ts';

/** From so many publishers on, whatever matters is reported more than once. */
const LARGE_PRESS = 20;
const LARGE_HOME_PRESS = 5;
const TITLES_READ = 3000;
const MIN_MENTIONS = 8;
const MIN_COUNTRY_SHARE = 0.7;
/** A report that names no place is its publisher's home news more often than not. */
const SILENT_VOTE = 0.3;
/** A name is seldom written without its capital, even though many titles capitalise every word. */
const MAX_LOWER_CASE_SHARE = 0.1;
/** A week of news from South Korea does not make "South" Korean. */
const PART_OF_MANY_NAMES =
  /^((North|South|East|West)(ern)?|Central|New|United|City|Christmas|Easter|Ramadan|\w+day)$/;

/** Who is publishing, against which an event's coverage is measured. */
export interface Press {
  publishers: number;
  countries: number;
  /** How many of the publishers each country has. */
  publishersIn: ReadonlyMap<string, number>;
  /** The countries that have national coverage. */
  covered: readonly string[];
  /** The country of each name that is much in one country's news at present, such as its leader's. */
  names: ReadonlyMap<string, string>;
}

/** A backlog goes back and forth among its days. */
const DAYS_REMEMBERED = 30;

type Learned = Pick<Press, 'names' | 'publishersIn'>;
const learned = new WeakMap<Database, LRUCache<string, Learned>>();

export const wordsOfTitle = (title: string): string[] => title.match(/\p{L}{3,}/gu) ?? [];

export const isLarge = ({ publishers }: Press): boolean => publishers >= LARGE_PRESS;

/** Foreign papers carry much of such a country's home news, and its own confirm what matters. */
export const isMuchWatched = (country: string, { publishersIn }: Press): boolean =>
  (publishersIn.get(country) ?? 0) >= LARGE_HOME_PRESS;

/** The countries that a report points to, and how sure that is. */
function voteOf(report: Placeable): { countries: ReadonlySet<string>; weight: number } {
  const { inTitle, inLead, desk, isWorldNews } = cluesOf(report);
  const countries = new Set([...inTitle, ...inLead, ...(desk ? [desk] : [])]);
  return countries.size > 0
    ? { countries, weight: 1 }
    : { countries: new Set(isWorldNews ? [] : [report.publisherCountry]), weight: SILENT_VOTE };
}

export function learnNames(reports: Placeable[]): Press['names'] {
  const mentions = reports.flatMap((report) => {
    const vote = voteOf(report);
    // The first word has a capital whatever it is.
    return wordsOfTitle(report.title)
      .slice(1)
      .filter((word) => !PART_OF_MANY_NAMES.test(word))
      .map((word) => ({ word, vote }));
  });
  const byWord = Map.groupBy(mentions, ({ word }) => word);
  const names = new Map<string, string>();
  for (const [word, list] of byWord) {
    const inLowerCase = byWord.get(word.toLowerCase())?.length ?? 0;
    if (list.length < MIN_MENTIONS || inLowerCase > MAX_LOWER_CASE_SHARE * list.length) continue;
    const votes = new Map<string, number>();
    let total = 0;
    for (const { vote } of list) {
      total += vote.weight;
      for (const code of vote.countries) votes.set(code, (votes.get(code) ?? 0) + vote.weight);
    }
    const [best] = [...votes].sort((a, b) => b[1] - a[1]);
    if (best && best[1] >= MIN_COUNTRY_SHARE * total) names.set(word, best[0]);
  }
  return names;
}

function countPublishers(
  reports: Pick<Article, 'publisher' | 'publisherCountry'>[]
): Press['publishersIn'] {
  return new Map(
    Map.groupBy(reports, (report) => report.publisherCountry)
      .entries()
      .map(([code, list]) => [code, new Set(list.map(({ publisher }) => publisher)).size])
  );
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
  const byDay = learned.get(context.db) ?? new LRUCache({ max: DAYS_REMEMBERED });
  let known = byDay.get(key);
  if (!known) {
    const { title, text, url, reach, publisher, publisherCountry } = articles;
    const recent = await transaction
      .select({ title, text, url, reach, publisher, publisherCountry })
      .from(articles)
      .where(and(around, ne(articles.reach, 'local')))
      .orderBy(desc(articles.publishedAt))
      .limit(TITLES_READ);
    known = { names: learnNames(recent), publishersIn: countPublishers(recent) };
    learned.set(context.db, byDay.set(key, known));
  }
  const { names, publishersIn } = known;
  return { ...active, names, publishersIn, covered: coveredCountries(context.catalog) };
}
