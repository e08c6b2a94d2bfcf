import { crc32 } from 'node:zlib';

import { withoutQuotations } from '@evenbrief/core/editorial/text/quotations';
import { foldedWords } from '@evenbrief/core/filtering/phrases';
import { LRUCache } from 'lru-cache';

import type { Article } from '../storage/schema/articles.ts';

const SHINGLE_WORDS = 5;
const LENGTH_COMPARED = 500;
/** Fewer shared runs of words than this can be a short quotation, or a stock phrase. */
const MIN_SHARED_SHINGLES = 8;
const MIN_SHARED_SHARE = 0.7;
/** Two newsrooms can write the same shorter title by chance. */
const MIN_TITLE_WORDS = 8;

export const AGENCY_SPELLINGS = {
  Reuters: '(?:Thomson )?Reuters|REUTERS',
  'Associated Press': '(?:The )?Associated Press|AP',
  'Agence France-Presse': 'Agence France[- ]Presse|AFP',
  'PA Media': 'PA Media|Press Association',
  'Australian Associated Press': 'Australian Associated Press|AAP',
  'The Canadian Press': '(?:The )?Canadian Press',
  'Press Trust of India': 'Press Trust of India|PTI',
  'Asian News International': 'ANI',
  Bloomberg: 'Bloomberg(?: News)?',
  'Kyodo News': 'Kyodo(?: News)?',
  Yonhap: 'Yonhap',
  Xinhua: 'Xinhua',
  dpa: 'dpa',
};
const AGENCIES = Object.entries(AGENCY_SPELLINGS).map(([name, spelling]) => ({
  name,
  byline: new RegExp(`(?:^|[,/|(] ?|\\b(?:[Bb]y|and|with|via) )(?:${spelling})\\b`),
  // A dateline or a signature. "Told Reuters" is somebody else's report.
  credit: new RegExp(
    `^.{0,60}\\((?:${spelling})\\)|^(?:${spelling}) ?[:–—-] |[.(–—-] ?(?:${spelling})\\)?\\.?$`
  ),
}));

type Reprintable = Pick<Article, 'publisher' | 'title' | 'text' | 'byline'>;

/** An article, with the newsroom that did the reporting. */
export type Credited<Item> = Item & { newsroom: string };

/** A big event is read again for each article that joins it. */
const shinglesByText = new LRUCache<string, number[]>({
  max: 2000,
  memoMethod(text) {
    const words = foldedWords(text);
    const runs = words.slice(SHINGLE_WORDS - 1).map((_, at) => words.slice(at, at + SHINGLE_WORDS));
    // Small integers are the quickest keys.
    return [...new Set(runs.map((run) => crc32(run.join(' ')) >>> 2))];
  },
});

/** Newsrooms that quote the same speech differ in the words around it. Copies do not. */
function shareOwnWords(a: string, b: string): boolean {
  const [ours = [], theirs = []] = [a, b]
    .map((text) => foldedWords(withoutQuotations(text.slice(0, LENGTH_COMPARED))))
    .sort((one, other) => one.length - other.length);
  return ours.filter((word) => theirs.includes(word)).length >= MIN_SHARED_SHARE * ours.length;
}

function agencyOf({ byline, text }: Reprintable): string | undefined {
  const ends = text.length > 200 ? text.slice(0, 100) + text.slice(-100) : text;
  return AGENCIES.find((agency) => agency.byline.test(byline ?? '') || agency.credit.test(ends))
    ?.name;
}

/** Copies of one text get the same `origin` object. */
export function traceCopies<Item extends Reprintable>(
  articles: Item[]
): { article: Item; origin: { newsroom: string } }[] {
  interface Copy {
    origin: { newsroom: string };
    text: string;
    shingleCount: number;
  }
  const byTitle = new Map<string, Copy>();
  const byShingle = new Map<number, Copy[]>();

  return articles.map((article) => {
    const titleWords = foldedWords(article.title);
    const title = titleWords.join(' ');
    const shingles =
      articles.length > 1 ? shinglesByText.memo(article.text.slice(0, LENGTH_COMPARED)) : [];
    const sharers = Map.groupBy(
      shingles.flatMap((shingle) => byShingle.get(shingle) ?? []),
      (copy) => copy
    );
    const sameText = sharers
      .entries()
      .find(
        ([{ text, shingleCount }, { length }]) =>
          length >=
            Math.max(
              MIN_SHARED_SHINGLES,
              MIN_SHARED_SHARE * Math.min(shingleCount, shingles.length)
            ) && shareOwnWords(text, article.text)
      )?.[0];
    const sameTitle =
      titleWords.length >= MIN_TITLE_WORDS || shingles.length < MIN_SHARED_SHINGLES
        ? byTitle.get(title)
        : undefined;

    const origin = (sameText ?? sameTitle)?.origin ?? { newsroom: article.publisher };
    origin.newsroom = agencyOf(article) ?? origin.newsroom;
    const copy = { origin, text: article.text, shingleCount: shingles.length };
    byTitle.set(title, copy);
    for (const shingle of shingles)
      byShingle.set(shingle, [...(byShingle.get(shingle) ?? []), copy]);
    return { article, origin };
  });
}

/**
 * Credits each of an event's articles, given oldest first, to an agency that any copy of its text
 * names, or else to the publisher that ran the text first.
 */
export function creditNewsrooms<Item extends Reprintable>(articles: Item[]): Credited<Item>[] {
  return traceCopies(articles).map(({ article, origin }) => ({ ...article, ...origin }));
}

/**
 * The first report of each independent newsroom. One publisher counts once, even if it runs an
 * agency's report beside its own.
 */
export function independentReports<Item extends Credited<Pick<Article, 'publisher'>>>(
  reports: Item[]
): Item[] {
  const newsrooms = new Set<string>();
  const publishers = new Set<string>();
  return reports.filter(({ newsroom, publisher }) => {
    if (newsrooms.has(newsroom) || publishers.has(publisher)) return false;
    newsrooms.add(newsroom);
    publishers.add(publisher);
    return true;
  });
}
