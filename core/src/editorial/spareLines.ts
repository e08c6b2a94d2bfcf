// Most lines rest on one newsroom, so a story keeps a few more for readers who mute it.
import { LIMITS } from '../contract/limits.ts';
import { independentNewsrooms, newsroomOf } from '../filtering/newsrooms.ts';
import { withoutPublishers } from '../filtering/withoutPublishers.ts';
import { isSameLine, linesOf, spareHeadlinesOf } from './cards.ts';

import type { Source } from '../contract/story.ts';
import type { Draft, DraftLine } from './answer.ts';
import type { Card, SpareLine } from './types.ts';

/** A story of this many newsrooms should outlast the muting of any one. */
export const MUTE_PROOF_NEWSROOMS = 3;

/** What a reader who mutes the publisher sees. */
type MutedCard = Pick<Card, 'headline' | 'facts'> & { publisher: string };

/** The card under the mute of each publisher that it quotes. */
function underEachMute(card: Card, sources: Source[]): MutedCard[] {
  const passages = linesOf(card).flatMap(({ evidence }) => evidence);
  const quoted = sources
    .filter(({ url }) => passages.some((passage) => passage.url === url))
    .flatMap((source) => [source.publisher, newsroomOf(source)]);
  const story = { ...card, sources, independentSources: independentNewsrooms(sources).length };
  return [...new Set(quoted)].flatMap((publisher) => {
    const left = withoutPublishers(story, (name) => name === publisher);
    return left ? { publisher, headline: left.headline, facts: left.facts } : [];
  });
}

/** The mutes of one publisher that leave the card with too few facts. */
export function thinningMutes(card: Card, sources: Source[]): MutedCard[] {
  return underEachMute(card, sources).filter(({ facts }) => facts.length < LIMITS.minFacts);
}

/** The card's own lines that no single mute shows together with this spare one. 0 is the headline. */
export function linesHiddenBeside(spareLine: string, card: Card, sources: Source[]): number[] {
  const beside = underEachMute(card, sources)
    .map(({ headline, facts }) => [headline, ...facts])
    .filter((shown) => shown.includes(spareLine))
    .flat();
  return linesOf(card).flatMap(({ text }, at) => (beside.includes(text) ? [] : at));
}

/** Summed over the mutes: the facts that are missing, and the headlines that are not our own. */
function gapsUnderMutes(card: Card, sources: Source[]): { facts: number; headlines: number } {
  const muted = underEachMute(card, sources);
  const own = [card.headline, ...spareHeadlinesOf(card).map(({ text }) => text)];
  return {
    facts: muted.reduce((sum, { facts }) => sum + Math.max(0, LIMITS.minFacts - facts.length), 0),
    headlines: muted.filter(({ headline }) => !own.includes(headline)).length,
  };
}

/** The writer's spare lines and then the `standing` ones, of the kinds that the card lacks. */
export function worthChecking(
  { spareHeadline, spareFacts = [] }: Draft,
  standing: SpareLine[],
  card: Card,
  sources: Source[]
): (DraftLine & { isHeadline?: boolean })[] {
  const gaps = gapsUnderMutes(card, sources);
  const offers: (DraftLine & { isHeadline?: boolean })[] = [
    ...(spareHeadline ? [{ ...spareHeadline, isHeadline: true }] : []),
    ...spareFacts,
    ...standing.map(({ text, isHeadline }) => ({ text, isHeadline, cites: [] })),
  ];
  // Objections go by a line's words, so one to a copy would take the card's own line with it.
  return offers
    .filter(({ isHeadline }) => (isHeadline ? gaps.headlines : gaps.facts) > 0)
    .filter(({ text }) => !linesOf(card).some((own) => isSameLine(own.text, text)));
}

/** The offered lines that close a gap. */
export function neededLines(card: Card, sources: Source[], offers: SpareLine[]): SpareLine[] {
  const gapsWith = (spareLines: SpareLine[]): number => {
    const { facts, headlines } = gapsUnderMutes({ ...card, spareLines }, sources);
    return facts + headlines;
  };
  return offers.reduce<SpareLine[]>(
    (chosen, line) => (gapsWith([...chosen, line]) < gapsWith(chosen) ? [...chosen, line] : chosen),
    []
  );
}
