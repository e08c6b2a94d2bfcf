import { foldedWords } from '../filtering/phrases.ts';
import { agreesWith } from './compareFacts.ts';
import { newestFirst, readReport } from './readReport.ts';
import { isTitleCase } from './text/names.ts';
import { contentTerms, coverage } from './text/terms.ts';
import { isPlainTitle } from './wording/wording.ts';

import type { Source } from '../contract/story.ts';
import type { Card, Line, Report, SpareLine } from './types.ts';

/** The headline, then the facts. */
export function linesOf({ headline, headlineEvidence, facts, evidence }: Card): Line[] {
  return [
    { text: headline, evidence: headlineEvidence },
    ...facts.map((text, at) => ({ text, evidence: evidence[at] ?? [] })),
  ];
}

/** The same, and then the spare lines. */
export const everyLineOf = (card: Card): Line[] => [...linesOf(card), ...(card.spareLines ?? [])];

/** Every line but the headline: the facts, then the spare lines. */
export const everyFactOf = ({
  facts,
  spareLines = [],
}: Pick<Card, 'facts' | 'spareLines'>): string[] => [
  ...facts,
  ...spareLines.map(({ text }) => text),
];

export const spareHeadlinesOf = ({ spareLines = [] }: Card): Line[] =>
  spareLines.filter(({ isHeadline }) => isHeadline);

export function toCard(headline: Line, facts: Line[], spareLines: SpareLine[] = []): Card {
  return {
    headline: headline.text,
    headlineEvidence: headline.evidence,
    facts: facts.map(({ text }) => text),
    evidence: facts.map(({ evidence }) => evidence),
    ...(spareLines.length > 0 && { spareLines }),
  };
}

/** Whether two lines differ at most in case and punctuation. */
export const isSameLine = (a: string, b: string): boolean =>
  foldedWords(a).join() === foldedWords(b).join();

export const quotedIn = (lines: Line[], reports: Report[]): Report[] =>
  reports.filter((report) =>
    lines.some(({ evidence }) => evidence.some(({ url }) => url === report.url))
  );

export function toSource({ publisher, title, url, publishedAt, newsroom }: Report): Source {
  return {
    publisher,
    title,
    url,
    publishedAt,
    ...(newsroom && newsroom !== publisher && { newsroom }),
    ...(isPlainTitle(title) && { isPlain: true }),
  };
}

/** An article can report more than its title does, so a title must share this much with the story. */
const SAME_TOPIC_SHARE = 0.3;
const TITLE_CASE_PENALTY = 0.2;

/** The sources' plain titles that could take the place of a failed headline, best first. */
export function plainTitles(failed: string, facts: Line[], reports: Report[]): Line[] {
  const wanted = new Set(contentTerms(failed));
  const told = new Set([...wanted, ...facts.flatMap(({ text }) => contentTerms(text))]);
  return [...reports]
    .sort(newestFirst)
    .flatMap((report) => readReport(report).title ?? [])
    .filter(({ text, terms }) => coverage(terms, told) >= SAME_TOPIC_SHARE && isPlainTitle(text))
    .filter(({ text }) => !facts.some((fact) => isSameLine(fact.text, text)))
    .filter(({ text }) => agreesWith(text, facts))
    .map((title) => ({
      title,
      fit:
        coverage(wanted, title.terms) +
        coverage(title.terms, told) -
        (isTitleCase(title.tokens) ? TITLE_CASE_PENALTY : 0),
    }))
    .sort((a, b) => b.fit - a.fit)
    .map(({ title: { text, report } }) => ({ text, evidence: [{ url: report.url, quote: text }] }));
}
