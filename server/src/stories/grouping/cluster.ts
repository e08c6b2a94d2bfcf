import { namesIn } from '@evenbrief/core/editorial/text/names';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { contentTerms, termsIn } from '@evenbrief/core/editorial/text/terms';
import { tokenise } from '@evenbrief/core/editorial/text/tokens';

import { countriesNamed, COUNTRY_NAMES } from '../ranking/countriesNamed.ts';
import { rareEventsIn, STOCK_TERMS } from './vocabulary.ts';

import type { Embedder } from '../../models/embedder.ts';
import type { Token } from '@evenbrief/core/editorial/text/tokens';

const LEAD_LENGTH = 400;
const OPENING_LENGTH = 120;
export const TERMS_KEPT = 80;
const TITLE_WEIGHT = 2;
/** A term with more than this of the weightiest one's weight is, as a rule, from a title. */
export const TITLE_TERM_SHARE = 0.55;
const NAME_WEIGHT = 1.5;
/** Each country that an article points to is a term too: this mark and its code. */
export const COUNTRY_MARK = '~';
/** A term of each article whose title names a country. A text may name one in passing. */
export const PLACED_BY_TITLE = '!placed';
const COUNTRY_WEIGHT = 0.7;
/** Likewise for other names. These only tell events apart, so they weigh next to nothing. */
export const NAME_MARK = '^';
export const NAMED_BY_TITLE = '!named';
const NAME_MARK_WEIGHT = 0.001;
/** Likewise for a kind of event in a country, such as a coup, whichever words a report has for it. */
export const RARE_EVENT_MARK = '&';
const RARE_EVENT_WEIGHT = 2;

const NEWS_WORDS = `said told announced reported according statement spokesperson confirmed officials
  authorities government ministry minister president police people man woman country national state
  city local new news latest first last year month week day today, one, two, three, Monday Tuesday
  Wednesday Thursday Friday Saturday Sunday`;
/** Unrelated reports share these too, and a small catalogue has too few reports to show it. */
const WEAK_TERMS = new Map([
  ...contentTerms(COUNTRY_NAMES.flatMap(({ names }) => names).join(', ')).map(
    (term) => [term, 0.7] as const
  ),
  ...contentTerms(NEWS_WORDS).map((term) => [term, 0.4] as const),
]);

/** Whether a term can tell one report from another. Dates, countries and everyday words cannot. */
export const isTelling = (term: string): boolean => !/^[@~^!]/.test(term) && !WEAK_TERMS.has(term);

/** Whether a term says what a report is about. Stock terms say only who acts, and how. */
export const isSubject = (term: string): boolean => isTelling(term) && !STOCK_TERMS.has(term);

/** What grouping knows of an event. A lone article is a cluster of one. */
export interface Cluster {
  /** The id of the article that started it. */
  id: number;
  size: number;
  /** How many of its articles are a title alone. */
  bareTitles: number;
  /** The sum of its articles' embeddings. */
  vector: Float32Array;
  /** The sum of its articles' term weights. */
  terms: Map<string, number>;
  firstAt: number;
  meanAt: number;
  lastAt: number;
}

interface GroupableArticle {
  id: number;
  title: string;
  text: string;
  publishedAt: Date;
}

export type Wording = Pick<GroupableArticle, 'title' | 'text'>;

const leadOf = (text: string): string => text.slice(0, LEAD_LENGTH);

interface Words {
  titleTerms: Set<string>;
  sentences: Token[][];
}

const readWords = ({ title, text }: Wording): Words => ({
  titleTerms: new Set(contentTerms(title)),
  sentences: splitSentences(leadOf(text)).map(tokenise),
});

/** Term weights of unit length. Words of the title and names count for more. */
export function weighTerms(
  { title, text }: Wording,
  { titleTerms, sentences } = readWords({ title, text })
): Map<string, number> {
  const weights = new Map<string, number>();
  // Only the text can show a name, because many publishers capitalise every word of a title.
  const names = new Set<string>();
  for (const { term, kind } of sentences.flat()) {
    if (term && kind === 'capitalised' && weights.size > 0) names.add(term);
    if (term) weights.set(term, 1);
  }
  for (const term of titleTerms) {
    weights.set(term, (weights.get(term) ?? 0) + TITLE_WEIGHT);
  }
  for (const [term, weight] of weights) {
    weights.set(term, weight * (WEAK_TERMS.get(term) ?? (names.has(term) ? NAME_WEIGHT : 1)));
  }
  const inTitle = countriesNamed(title);
  const countries = inTitle.union(countriesNamed(leadOf(text)));
  const kinds = rareEventsIn(`${title}. ${text.slice(0, OPENING_LENGTH)}`);
  for (const code of countries) {
    weights.set(COUNTRY_MARK + code, COUNTRY_WEIGHT);
    for (const kind of kinds) {
      weights.set(RARE_EVENT_MARK + kind + code, RARE_EVENT_WEIGHT / countries.size);
    }
  }
  if (inTitle.size > 0) weights.set(PLACED_BY_TITLE, COUNTRY_WEIGHT);
  const length = Math.hypot(...weights.values());
  for (const [term, weight] of weights) weights.set(term, weight / length);
  return weights;
}

function withNamesMarked(
  terms: Map<string, number>,
  { titleTerms, sentences }: Words
): Map<string, number> {
  const names = termsIn(sentences.flatMap(namesIn).flat()).filter((term) => !WEAK_TERMS.has(term));
  for (const name of names) terms.set(NAME_MARK + name, NAME_MARK_WEIGHT);
  // Lighter still, so that a large event drops it before any of its names.
  if (names.some((name) => titleTerms.has(name))) terms.set(NAMED_BY_TITLE, NAME_MARK_WEIGHT ** 2);
  return terms;
}

export async function clustersOf(
  articles: GroupableArticle[],
  embedder: Embedder
): Promise<Cluster[]> {
  const vectors = await embedder.embed(
    articles.map(({ title, text }) => `${title}. ${leadOf(text)}`)
  );
  return articles.map((article, index) => {
    const vector = vectors[index];
    if (!vector) throw new Error('The embedder gave fewer vectors than it was given texts.');
    const words = readWords(article);
    const at = article.publishedAt.getTime();
    return {
      id: article.id,
      size: 1,
      bareTitles: article.text ? 0 : 1,
      vector,
      terms: withNamesMarked(weighTerms(article, words), words),
      firstAt: at,
      meanAt: at,
      lastAt: at,
    };
  });
}

/** The two as one, under the id of `kept`. */
export function combine(kept: Cluster, added: Cluster): Cluster {
  const terms = new Map(kept.terms);
  for (const [term, weight] of added.terms) terms.set(term, (terms.get(term) ?? 0) + weight);
  const size = kept.size + added.size;
  return {
    id: kept.id,
    size,
    bareTitles: kept.bareTitles + added.bareTitles,
    vector: kept.vector.map((value, index) => value + (added.vector[index] ?? 0)),
    terms: new Map([...terms].sort((a, b) => b[1] - a[1]).slice(0, TERMS_KEPT)),
    firstAt: Math.min(kept.firstAt, added.firstAt),
    meanAt: Math.round(kept.meanAt + ((added.meanAt - kept.meanAt) * added.size) / size),
    lastAt: Math.max(kept.lastAt, added.lastAt),
  };
}
