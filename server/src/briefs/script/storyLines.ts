import { findNames } from '@evenbrief/core/editorial/text/names';
import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';

import { isCountryWord, namesCountry } from './places.ts';
import { judgeFreshness } from './staleness.ts';

import type { Slot } from '../schedule.ts';
import type { ChapterLine } from '@evenbrief/core/contract/brief';
import type { Evidence, Story } from '@evenbrief/core/contract/story';

// Shares of one line's words that another line has too.
/** A fact with this much of its headline tells the same thing. */
const RESTATES_HEADLINE = 0.5;
/** With all of a headline's names and this much of its other words, a fact is read in its place. */
const REPLACES_HEADLINE = 1 / 3;
/** With the headline's names, this much shows that a fact says what it is about. */
const SHARES_SUBJECT = 0.3;
/** A line with this much in common with an earlier one, and no new name or figure, is a repeat. */
const REPEATS = 0.7;

const REFERS_BACK =
  /^(?:He|She|They|It|His|Her|Their|Its|This|That|These|Those|Both|But|And|Also|However|Meanwhile|Another|Others?)\b/;

export type ScriptLine = Omit<ChapterLine, 'startSec' | 'endSec'>;

/** A story as it can be told on one morning. */
export interface Copy {
  story: Story;
  /** Undefined if it would be wrong that morning. */
  headline: ScriptLine | undefined;
  /** The story's facts, less those that would be wrong that morning. */
  facts: ScriptLine[];
  /** The headline announces something that is still to come. */
  isPreview: boolean;
}

const termsOf = (text: string): Set<string> => new Set(contentTerms(text));
const namesOf = (text: string): Set<string> => termsOf(findNames(text).join(' '));
const shareOf = (text: string, other: string): number => coverage(termsOf(text), termsOf(other));

function namesSubject(fact: string, headline: string): boolean {
  if (REFERS_BACK.test(fact)) return false;
  const names = namesOf(headline);
  const share = shareOf(headline, fact);
  if (names.size === 0) return share >= RESTATES_HEADLINE;
  return share >= SHARES_SUBJECT && coverage(names, termsOf(fact)) >= 0.5;
}

function replacesHeadline(fact: string, { headline, country }: Story): boolean {
  // "Syrian" will do for "Syria".
  const hasCountry = country !== null && namesCountry(fact, country);
  const names = findNames(headline).filter((name) => !hasCountry || !isCountryWord(name, country));
  const hasNames = termsOf(names.join(' ')).isSubsetOf(termsOf(fact));
  const otherWords = termsOf(headline).difference(namesOf(headline));
  return hasNames && coverage(otherWords, termsOf(fact)) >= REPLACES_HEADLINE;
}

export function repeats(text: string, earlier: string): boolean {
  const known = termsOf(earlier);
  const terms = termsOf(text);
  if (coverage(terms, known) < REPEATS) return false;
  const figures = [...terms].filter((term) => term.startsWith('#'));
  return [...namesOf(text), ...figures].every((term) => known.has(term));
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

const asSentence = (text: string): string => (/[.!?]['"’”)]*$/.test(text) ? text : `${text}.`);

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
  const bar = headline.looksAhead ? SHARES_SUBJECT : RESTATES_HEADLINE;
  if (headline.isExpired || (closest?.isExpired && closest.share >= bar)) return null;

  return {
    story,
    headline: headline.isUsable
      ? { ...headline.line, text: asSentence(story.headline) }
      : undefined,
    facts: facts
      .filter((fact) => fact.isUsable)
      .map(({ line }) =>
        namesSubject(line.text, story.headline) ? line : { ...line, needsLead: true }
      ),
    isPreview: headline.looksAhead,
  };
}

interface LineOptions {
  factCount: number;
  /** The headline is read at the top of the brief, so it is read again only if no fact can lead. */
  isInOpening: boolean;
  /** False for a line that the brief has already said, or that the voice cannot say. */
  isWanted(line: ScriptLine): boolean;
}

/** What is read for a story: a line that names its subject, then facts that add to it. */
export function storyLines(copy: Copy, options: LineOptions): ScriptLine[] {
  const { factCount, isInOpening, isWanted } = options;
  const facts = copy.facts.filter(isWanted);
  const headline = copy.headline && isWanted(copy.headline) ? copy.headline : undefined;

  const leading = facts.filter((fact) => !fact.needsLead);
  const restating = leading.find((fact) => replacesHeadline(fact.text, copy.story));
  const lead = restating ?? (isInOpening ? (leading[0] ?? headline) : (headline ?? leading[0]));
  if (!lead) return [];

  const lines = [lead];
  const factsTold = (): number => lines.filter((line) => line.kind === 'fact').length;
  for (const fact of facts) {
    if (factsTold() < factCount && !lines.some(({ text }) => repeats(fact.text, text))) {
      lines.push(fact);
    }
  }
  return factsTold() > 0 ? lines : [];
}
