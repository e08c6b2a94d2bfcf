import { LIMITS } from '@evenbrief/core/contract/limits';
import { spareHeadlinesOf } from '@evenbrief/core/editorial/cards';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';

import { judgeFreshness } from './staleness.ts';
import {
  followsWell,
  hasOtherToll,
  namesSubject,
  repeats,
  restatesHeadline,
  shareOf,
  standsAlone,
  tellsEvent,
} from './wording.ts';

import type { Slot } from '../schedule.ts';
import type { ChapterLine } from '@evenbrief/core/contract/brief';
import type { Evidence, Story } from '@evenbrief/core/contract/story';

/** The share of a headline's words that shows a fact to be about the same event. */
const SAME_EVENT = 0.5;
/** Less will do when the headline, like the fact, looks ahead. */
const SAME_PREVIEW = 0.3;

export type ScriptLine = Omit<ChapterLine, 'startSec' | 'endSec'>;

/** A story as it can be told on one morning. */
export interface Copy {
  story: Story;
  /** Undefined if it would be wrong that morning, or if a fact gives another figure. */
  headline: ScriptLine | undefined;
  /** The headline in other words, which can open the brief when the item starts with its own. */
  spareHeadline?: ScriptLine;
  /** The story's facts, less those that would be wrong that morning. */
  facts: ScriptLine[];
  /** The headline announces something that is still to come. */
  isPreview: boolean;
  /** What the model chose to start with. `facts` are then the ones that it chose, in its order. */
  chosenLead?: 'headline' | 'fact';
}

/** Who is behind a line, in the form that a phone needs to apply publisher mutes to it. */
export function supportOf(
  story: Story,
  passages: Evidence[]
): Required<Pick<ScriptLine, 'publishers' | 'support'>> {
  const sourcesOf = (cited: Evidence[]): Story['sources'] =>
    story.sources.filter(({ url }) => cited.some((passage) => passage.url === url));
  const groups = Map.groupBy(passages, (passage) => passage.joint ?? passage.url)
    .values()
    .map((group) =>
      sourcesOf(group).flatMap(({ publisher, newsroom }) => [publisher, newsroom ?? publisher])
    )
    .map((names) => [...new Set(names)])
    .filter((names) => names.length > 0);
  return {
    publishers: [...new Set(sourcesOf(passages).map((source) => source.publisher))],
    support: [...new Map(groups.map((names) => [names.join('\n'), names])).values()],
  };
}

export const asSentence = (text: string): string =>
  /[.!?]['"’”)]*$/.test(text) ? text : `${text}.`;

/** Null if the story only announces something whose day has passed. */
export function prepareCopy(story: Story, slot: Slot): Copy | null {
  const read = (kind: ScriptLine['kind'], text: string, passages: Evidence[] = []) => {
    const freshness = judgeFreshness(story, text, passages, slot);
    const line: ScriptLine = { kind, text, ...supportOf(story, passages) };
    const isUsable = !freshness.isExpired && !freshness.isMisdated && line.publishers.length > 0;
    return { ...freshness, line, isUsable, share: shareOf(story.headline, text) };
  };
  const headline = read('headline', story.headline, story.headlineEvidence);
  const facts = story.facts.map((text, index) => read('fact', text, story.evidence[index]));

  // A headline seldom has a date, so the fact that is closest to it says when.
  const [closest] = facts.toSorted((a, b) => b.share - a.share);
  const bar = headline.looksAhead ? SAME_PREVIEW : SAME_EVENT;
  if (headline.isExpired || (closest?.isExpired && closest.share >= bar)) return null;

  const isContradicted =
    hasOtherToll(story) ||
    story.facts.some((fact) => compareFacts(story.headline, fact) === 'changed-figure');
  const hasHeadline = headline.isUsable && !isContradicted;
  // A story's first fact is its main one, which must do when the headline cannot be read.
  const canLead = (text: string): boolean =>
    namesSubject(text, story) ||
    (!hasHeadline && text === story.facts[0] && standsAlone(text, story));
  const [spare] = spareHeadlinesOf(story)
    .map(({ text, evidence }) => read('headline', text, evidence))
    .filter(({ isUsable }) => isUsable && hasHeadline);
  return {
    story,
    spareHeadline: spare && { ...spare.line, text: asSentence(spare.line.text) },
    headline: hasHeadline ? { ...headline.line, text: asSentence(story.headline) } : undefined,
    facts: facts
      .filter((fact) => fact.isUsable)
      .map(({ line }) => (canLead(line.text) ? line : { ...line, needsLead: true })),
    isPreview: headline.looksAhead,
  };
}

export const textOf = (lines: ScriptLine[]): string => lines.map(({ text }) => text).join(' ');

/** The lead and then facts in the story's order, except that those which follow badly go last. */
function continueFrom(lead: ScriptLine, facts: ScriptLine[], factCount: number): ScriptLine[] {
  const lines = [lead];
  while (lines.filter((line) => line.kind === 'fact').length < factCount) {
    const unsaid = facts.filter(
      (fact) => !lines.some((line) => line === fact || repeats(fact.text, line.text))
    );
    const next = unsaid.find((fact) => followsWell(fact.text, textOf(lines))) ?? unsaid[0];
    if (!next) break;
    lines.push(next);
  }
  return lines;
}

/**
 * What is read for a story. Headlines are written for the eye, so one is read only when the facts
 * leave out its event, and then in place of any fact that restates it. `isWanted` is false for a
 * line that the brief has already said, or that the voice cannot say.
 */
export function storyLines(
  { story, headline, facts: allFacts, chosenLead }: Copy,
  factCount: number,
  isWanted: (line: ScriptLine) => boolean
): ScriptLine[] {
  const facts = allFacts.filter(isWanted);
  const lead = facts.find((fact) => !fact.needsLead);
  if (chosenLead === 'headline' && headline && isWanted(headline) && facts.length > 0) {
    return [headline, ...facts.slice(0, factCount)];
  }
  if (chosenLead && lead) return facts.slice(facts.indexOf(lead)).slice(0, factCount);

  const byFacts = lead ? continueFrom(lead, facts, factCount) : [];
  const isTold =
    lead &&
    tellsEvent(
      byFacts.slice(0, LIMITS.minFacts).map(({ text }) => text),
      story
    );
  if (isTold || !headline || !isWanted(headline)) return byFacts;

  const adding = facts.filter((fact) => !restatesHeadline(fact.text, story));
  const byHeadline = continueFrom(headline, adding, factCount);
  if (byHeadline.length > 1) return byHeadline;
  if (lead) return byFacts;
  // A chapter needs a fact, and without its headline this one would have no subject.
  return facts.slice(0, 1).flatMap((fact) => [headline, fact]);
}
