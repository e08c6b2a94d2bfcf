import { DAY_MS } from '@evenbrief/core/contract/time';
import { findNames } from '@evenbrief/core/editorial/text/names';
import { contentTerms } from '@evenbrief/core/editorial/text/terms';

import type { Embedder } from '../embedder.ts';

export const G = {
  wE: 0.55,
  gamma: 0.3,
  perDay: 0.08,
  join: 0.42,
  merge: 0.47,
  name: 1.5,
  title: 2,
  prior: 200,
  cands: 8,
};
const LEAD_LENGTH = 400;
const TERMS_KEPT = 80;

/** What grouping knows of an event. A lone article is a cluster of one. */
export interface Cluster {
  /** The id of the article that started it. */
  id: number;
  size: number;
  /** The sum of its articles' embeddings. */
  vector: Float32Array;
  /** The sum of its articles' term weights. */
  terms: Map<string, number>;
  firstAt: number;
  meanAt: number;
  lastAt: number;
}

export interface GroupableArticle {
  id: number;
  title: string;
  text: string;
  publishedAt: Date;
}

const leadOf = (text: string): string => text.slice(0, LEAD_LENGTH);

/** Term weights of unit length. Words of the title and names count for more. */
export function weighTerms({ title, text }: { title: string; text: string }): Map<string, number> {
  const lead = leadOf(text);
  const weights = new Map(contentTerms(lead).map((term) => [term, 1]));
  for (const term of new Set(contentTerms(title))) {
    weights.set(term, (weights.get(term) ?? 0) + G.title);
  }
  // Titles are left out, because many publishers capitalise every word of them.
  for (const term of new Set(contentTerms(findNames(lead).join(' ')))) {
    weights.set(term, (weights.get(term) ?? 1) * G.name);
  }
  const length = Math.hypot(...weights.values());
  for (const [term, weight] of weights) weights.set(term, weight / length);
  return weights;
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
    const at = article.publishedAt.getTime();
    return {
      id: article.id,
      size: 1,
      vector,
      terms: weighTerms(article),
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
    vector: kept.vector.map((value, index) => value + (added.vector[index] ?? 0)),
    terms: new Map([...terms].sort((a, b) => b[1] - a[1]).slice(0, TERMS_KEPT)),
    firstAt: Math.min(kept.firstAt, added.firstAt),
    meanAt: Math.round(kept.meanAt + ((added.meanAt - kept.meanAt) * added.size) / size),
    lastAt: Math.max(kept.lastAt, added.lastAt),
  };
}

function meaningLikeness(a: Cluster, b: Cluster): number {
  let product = 0;
  let squaresA = 0;
  let squaresB = 0;
  for (let index = 0; index < a.vector.length; index++) {
    const valueA = a.vector[index] ?? 0;
    const valueB = b.vector[index] ?? 0;
    product += valueA * valueB;
    squaresA += valueA * valueA;
    squaresB += valueB * valueB;
  }
  const lengths = Math.sqrt(squaresA * squaresB);
  // The centre of a loose cluster is near everything on its subject, so looseness costs it.
  const tightness = lengths / (a.size * b.size);
  return (product / lengths) * tightness ** G.gamma;
}

/** The cosine of two sets of term weights. */
export function termLikeness(
  a: Map<string, number>,
  b: Map<string, number>,
  rarity: (term: string) => number = () => 1
): number {
  let product = 0;
  let squaresA = 0;
  let squaresB = 0;
  a.forEach((weight, term) => {
    const scale = rarity(term) ** 2;
    squaresA += weight * weight * scale;
    product += weight * (b.get(term) ?? 0) * scale;
  });
  b.forEach((weight, term) => (squaresB += (weight * rarity(term)) ** 2));
  return product && product / Math.sqrt(squaresA * squaresB);
}

/** How surely two clusters are one event: meaning, names and terms, less the time between them. */
export function likeness(a: Cluster, b: Cluster, rarity: (term: string) => number): number {
  return (
    G.wE * meaningLikeness(a, b) +
    (1 - G.wE) * termLikeness(a.terms, b.terms, rarity) -
    (G.perDay * Math.abs(a.meanAt - b.meanAt)) / DAY_MS
  );
}
