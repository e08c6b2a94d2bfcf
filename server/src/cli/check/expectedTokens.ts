import { coveredCountries } from '../../catalog/catalog.ts';

import type { Catalog } from '../../catalog/catalog.ts';
import type { ModelUsage } from '@evenbrief/core/model/modelClient';

/** A replayed day's use (docs/scorecard.md), from which all others are estimated. */
export const TOKEN_BASIS = {
  publishers: 39,
  /** Its 14 countries were thinly covered, and had as many stories as four full ones. */
  countries: 4,
  inputTokens: 510_000,
  outputTokens: 55_000,
  /** The editor's part of them. The rest goes on writing, proofreading and briefs. */
  editorShare: { inputTokens: 0.4, outputTokens: 0.26 },
};

/**
 * The editor reads more with each publisher. The writer's work is bounded by the places in a day,
 * which the world and each covered country have the same number of.
 */
export function expectedTokens(catalog: Catalog): ModelUsage {
  const press = catalog.filter(
    ({ commentary, feeds }) =>
      !commentary && feeds.some((feed) => feed.reach !== 'local' && !feed.commentary)
  );
  const reading = press.length / TOKEN_BASIS.publishers;
  const places = (coveredCountries(catalog).length + 1) / (TOKEN_BASIS.countries + 1);
  const writing = Math.min(places, reading);
  const scaled = (direction: keyof ModelUsage): number => {
    const share = TOKEN_BASIS.editorShare[direction];
    const tokens = TOKEN_BASIS[direction] * (share * reading + (1 - share) * writing);
    return Number(tokens.toPrecision(2));
  };
  return { inputTokens: scaled('inputTokens'), outputTokens: scaled('outputTokens') };
}
