import { findEvidence } from './evidence.ts';

import type { Card, MeaningCheck, Report } from './types.ts';

export interface Renewal {
  /** Null when no fact is left, or no headline. It may have fewer facts than a story needs. */
  card: Card | null;
  /** The lines that lost their support. A dropped headline gives way to a source's plain title. */
  dropped: string[];
}

/** Brings a card's passages into line with its reports as they are now. */
export async function renewEvidence(
  card: Card,
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Renewal> {
  const lines = [card.headline, ...card.facts];
  const found = await findEvidence(lines, reports, meaning);
  const [headlineEvidence = [], ...evidence] = found;
  const facts = card.facts.filter((_, at) => evidence[at]?.length);
  const stands = headlineEvidence.length > 0 && facts.length > 0;
  return {
    card: stands
      ? { ...card, headlineEvidence, facts, evidence: evidence.filter(({ length }) => length) }
      : null,
    dropped: lines.filter((_, at) => !found[at]?.length),
  };
}
