import { LIMITS } from '@evenbrief/core/contract/limits';
import { toSource } from '@evenbrief/core/editorial/checkDraft';
import { MAX_SOURCES } from '@evenbrief/core/editorial/evidence';
import { leadingFact } from '@evenbrief/core/editorial/wording/wording';

import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Correction } from '@evenbrief/core/contract/story';
import type { Line } from '@evenbrief/core/editorial/sift';

const SOURCES_PER_LINE = 3;

/** What a story says. A headline without evidence gives way to the first fact. */
export interface StoryText {
  headline: Line;
  facts: Line[];
  corrections: Correction[];
}

type TextColumns = Pick<StoryRow, 'headline' | 'headlineEvidence' | 'facts' | 'evidence'>;

const urlsOf = ({ evidence }: Line): string[] => [...new Set(evidence.map(({ url }) => url))];

export function reportsBehind(line: Line, reports: EventReport[]): EventReport[] {
  const urls = urlsOf(line);
  return reports.filter(({ url }) => urls.includes(url));
}

/** A headline falls unless some fact keeps one of its sources listed. */
export function bears(fact: Line, headline: Line): boolean {
  return urlsOf(fact).some((url) => urlsOf(headline).includes(url));
}

/** One of its two facts is its headline, so its card says that twice. */
export function isThin({ headline, facts }: Pick<StoryRow, 'headline' | 'facts'>): boolean {
  return facts.length === LIMITS.minFacts && facts.some((fact) => fact.startsWith(headline));
}

export function textOf(story: TextColumns & { corrections?: Correction[] }): StoryText {
  return {
    headline: { text: story.headline, evidence: story.headlineEvidence },
    facts: story.facts.map((text, index) => ({ text, evidence: story.evidence[index] ?? [] })),
    corrections: story.corrections ?? [],
  };
}

/** Keeps a story that has gathered evidence for hours as small as a fresh one. */
export function columnsOf(
  text: StoryText,
  reports: EventReport[]
): TextColumns & Pick<StoryRow, 'sources' | 'corrections'> {
  // Each fact gets its first source before any gets a second.
  const turns = text.facts
    .flatMap((fact) => urlsOf(fact).map((url, turn) => ({ fact, url, turn })))
    .sort((a, b) => a.turn - b.turn);
  const needed = [
    ...turns.filter(({ turn }) => turn === 0),
    ...turns.filter(({ url }) => urlsOf(text.headline).includes(url)).slice(0, 1),
  ];
  const listed = [...new Set([...needed, ...turns].map(({ url }) => url))].slice(0, MAX_SOURCES);
  const kept = turns.filter(
    (each) =>
      listed.includes(each.url) &&
      (each.turn < SOURCES_PER_LINE || turns.find(({ url }) => url === each.url) === each)
  );
  const facts = text.facts.map((fact) => ({
    ...fact,
    evidence: fact.evidence.filter(({ url }) =>
      kept.some((each) => each.fact === fact && each.url === url)
    ),
  }));

  const headlineUrls = urlsOf(text.headline)
    .filter((url) => listed.includes(url))
    .slice(0, SOURCES_PER_LINE);
  const ownHeadline = {
    ...text.headline,
    evidence: text.headline.evidence.filter(({ url }) => headlineUrls.includes(url)),
  };
  const headline =
    headlineUrls.length > 0 ? ownHeadline : (leadingFact(facts) ?? facts[0] ?? ownHeadline);
  return {
    headline: headline.text,
    headlineEvidence: headline.evidence,
    facts: facts.map((fact) => fact.text),
    evidence: facts.map((fact) => fact.evidence),
    sources: listed.flatMap((url) => reports.filter((report) => report.url === url)).map(toSource),
    corrections: text.corrections,
  };
}
