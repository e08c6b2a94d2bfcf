// Most facts rest on one newsroom, so a story keeps a few more for readers who mute it.
import { LIMITS } from '../contract/limits.ts';
import { independentNewsrooms, newsroomOf } from '../filtering/newsrooms.ts';
import { withoutPublishers } from '../filtering/withoutPublishers.ts';
import { linesOf } from './cards.ts';

import type { Source } from '../contract/story.ts';
import type { Card, Line } from './types.ts';

/** A story of this many newsrooms should outlast the muting of any one. */
export const MUTE_PROOF_NEWSROOMS = 3;

interface MutedCard {
  publisher: string;
  /** What a reader who mutes it sees. */
  facts: string[];
}

/** The card under the mute of each publisher that it quotes. */
function underEachMute(card: Card, sources: Source[]): MutedCard[] {
  const passages = linesOf(card).flatMap(({ evidence }) => evidence);
  const quoted = sources
    .filter(({ url }) => passages.some((passage) => passage.url === url))
    .flatMap((source) => [source.publisher, newsroomOf(source)]);
  const story = { ...card, sources, independentSources: independentNewsrooms(sources).length };
  return [...new Set(quoted)].flatMap((publisher) => {
    const left = withoutPublishers(story, (name) => name === publisher);
    return left ? { publisher, facts: left.facts } : [];
  });
}

/** The mutes of one publisher that leave the card with too few facts. */
export function thinningMutes(card: Card, sources: Source[]): MutedCard[] {
  return underEachMute(card, sources).filter(({ facts }) => facts.length < LIMITS.minFacts);
}

/** The indexes of the facts that no single mute shows together with this spare one. */
export function factsHiddenBeside(spareFact: string, card: Card, sources: Source[]): number[] {
  const beside = underEachMute(card, sources)
    .filter(({ facts }) => facts.includes(spareFact))
    .flatMap(({ facts }) => facts);
  return card.facts.flatMap((fact, at) => (beside.includes(fact) ? [] : at));
}

function factsMissing(card: Card, sources: Source[]): number {
  return thinningMutes(card, sources).reduce(
    (sum, { facts }) => sum + LIMITS.minFacts - facts.length,
    0
  );
}

/** The offered lines that some mute needs. */
export function neededSpareFacts(card: Card, sources: Source[], offers: Line[]): Line[] {
  const missingWith = (spareFacts: Line[]): number =>
    factsMissing({ ...card, spareFacts }, sources);
  return offers.reduce<Line[]>(
    (chosen, line) =>
      chosen.length < LIMITS.spareFacts && missingWith([...chosen, line]) < missingWith(chosen)
        ? [...chosen, line]
        : chosen,
    []
  );
}
