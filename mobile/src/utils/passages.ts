import { foldText } from '@evenbrief/core/filtering/phrases';

import type { Evidence, Source } from '@evenbrief/core/contract/story';

export interface SharedPassage {
  quotes: string[];
  /** Those that carry all of these words, as reprints of one report do. */
  sources: Source[];
}

const bare = (quote: string): string =>
  ` ${foldText(quote)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;

/** A fact's passages in the order of its sources, with none shown twice. */
export function gatherPassages(evidence: Evidence[], sources: Source[]): SharedPassage[] {
  const passages = new Map<string, SharedPassage>();
  for (const source of sources) {
    const own = evidence.filter(({ url }) => url === source.url).map(({ quote }) => quote);
    // A title is often repeated as the start of the first sentence.
    const quotes = own.filter(
      (quote, index) =>
        !own.some(
          (other, at) =>
            bare(other).includes(bare(quote)) && (at < index || bare(other) !== bare(quote))
        )
    );
    for (const quote of quotes) {
      const passage = passages.get(bare(quote)) ?? { quotes: [quote], sources: [] };
      passages.set(bare(quote), { ...passage, sources: [...passage.sources, source] });
    }
  }

  const bySources = new Map<string, SharedPassage>();
  for (const passage of passages.values()) {
    const key = passage.sources.map(({ url }) => url).join(' ');
    const quotes = [...(bySources.get(key)?.quotes ?? []), ...passage.quotes];
    bySources.set(key, { ...passage, quotes });
  }
  return [...bySources.values()];
}
