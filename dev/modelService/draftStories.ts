// A writer that only copies: a report's title, and the sentences that differ most from it.
import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';

import { labelsOf } from '../news/labels.ts';
import { guessCategory } from './guessCategory.ts';

import type { PromptData, PromptReport } from '@evenbrief/core/editorial/prompt';

type PromptAssignment = PromptData['assignments'][number];

interface Copied {
  text: string;
  cites: number[];
}

/** Each is a share of content words. */
const SAME_EVENT = 0.35;
const SAME_FACT = 0.6;
const FACTS = { least: 2, most: 4 };
const UNFIT = /\?|…|\.\.\.|^["“‘']|^(?:He|She|It|They|His|Her|Its|Their|This|But|We|I)\b/;

const termsOf = (text: string): Set<string> => new Set(contentTerms(text));
const titleOf = ({ sentences }: PromptReport): string => Object.values(sentences)[0] ?? '';
const wholeText = ({ sentences }: PromptReport): string => Object.values(sentences).join(' ');
const overlap = (a: Set<string>, b: Set<string>): number =>
  Math.max(coverage(a, b), coverage(b, a));

/** The title, then the text, with "tomorrow [Friday]" as "on Friday". */
function sentencesOf({ sentences }: PromptReport): Copied[] {
  return Object.entries(sentences).map(([number, text]) => ({
    text: text.replace(
      /(?:\b(?:last|this) )?\w+ \[(\w+day)\]/gi,
      (_, day: string, at: number) => `${at > 0 ? 'on' : 'On'} ${day}`
    ),
    cites: [Number(number)],
  }));
}

/** "Teachers walked out. Their union…" gives "Teachers’ union…", which can stand alone. */
function withOwner(sentence: Copied, at: number, body: Copied[]): Copied {
  const previous = body[at - 1];
  const owners = previous?.text.match(/^\p{Lu}\p{Ll}+s(?= \p{Ll})/u)?.[0];
  if (!previous || !owners || !sentence.text.startsWith('Their ')) return sentence;
  return {
    text: sentence.text.replace('Their', `${owners}’`),
    cites: [...sentence.cites, ...previous.cites],
  };
}

function draftEvent(
  oldestFirst: PromptReport[],
  { soFar, event, refused = [], recent = [] }: PromptAssignment
): object[] {
  // The stand-in editor names a turn by the title that reports it.
  const isTurn = (report: PromptReport): boolean =>
    labelsOf(titleOf(report))?.turn ?? (report.new === true && titleOf(report) === event);
  // What came before the last turn of events is stale, and a story is updated from new reports.
  const lastTurn = oldestFirst.findLastIndex(isTurn);
  const current = oldestFirst.filter(
    (report, at) => (isTurn(report) || at >= lastTurn) && (!soFar || report.new)
  );
  const reports = lastTurn >= 0 ? current.reverse() : current;
  const hasTurned = reports.some(isTurn);
  const isFit = ({ text }: Copied): boolean =>
    !UNFIT.test(text) && !refused.some((each) => each.text === text);

  const kept = [soFar?.headline ?? [], soFar?.facts ?? []]
    .flat()
    .map((text): Copied => ({ text, cites: [] }));
  const titles = reports.flatMap((report) => sentencesOf(report).slice(0, 1));
  const headline = [...(hasTurned ? [] : kept.slice(0, 1)), ...titles].find(isFit);
  if (!headline) return [];

  // After a turn, the old leading fact tells the old state.
  const old = kept.slice(hasTurned ? 2 : 1).filter(isFit);
  const fresh: Copied[] = [];
  const isNews = ({ text }: Copied): boolean =>
    [...(hasTurned ? [] : old), ...fresh].every(
      (other) => overlap(termsOf(text), termsOf(other.text)) < SAME_FACT
    );
  // Each report gives its first sentence before any gives its second.
  const bodies = reports.map((report) => sentencesOf(report).slice(1).map(withOwner).filter(isFit));
  for (let at = 0; bodies.some((body) => at < body.length); at += 1) {
    for (const sentence of bodies.flatMap((body) => body[at] ?? []))
      if (isNews(sentence)) fresh.push(sentence);
  }
  const facts = (
    hasTurned
      ? [...fresh, ...old]
      : [...old.slice(0, FACTS.most - Math.min(fresh.length, FACTS.least)), ...fresh]
  ).slice(0, FACTS.most);

  const eventTerms = termsOf(reports.map(wholeText).join(' '));
  const earlier = recent.find(
    (story) => coverage(termsOf(story.headline), eventTerms) >= SAME_FACT
  );
  if (earlier && facts.every(({ text }) => earlier.facts.includes(text))) return [];
  return [
    {
      headline: headline.text,
      facts: facts.map(({ text }) => text),
      category: guessCategory(oldestFirst.map(titleOf)[0] ?? '', ...oldestFirst.map(wholeText)),
      sourceIdx: reports.map(({ idx }) => idx),
      headlineCites: headline.cites,
      factCites: facts.map(({ cites }) => cites),
      ...(earlier && { updates: earlier.id }),
    },
  ];
}

/** Sorts the mixed reports of a city or topic into events that are about it. */
function eventsAbout(subject: string, reports: PromptReport[]): PromptReport[][] {
  const subjectTerms = termsOf(subject.replace(/[,(].*/, ''));
  const naming = reports.filter((report) => subjectTerms.isSubsetOf(termsOf(wholeText(report))));
  const events: { terms: Set<string>; reports: PromptReport[] }[] = [];
  // A town's own paper often leaves the town unnamed.
  for (const report of naming.length > 0 ? naming : reports) {
    const terms = termsOf(wholeText(report)).difference(subjectTerms);
    const event = events.find((known) => overlap(known.terms, terms) >= SAME_EVENT);
    if (event) event.reports.push(report);
    else events.push({ terms, reports: [report] });
  }
  return events.map((event) => event.reports);
}

export function draftStories(assignment: PromptAssignment): object[] {
  const { reports, subject, maxStories } = assignment;
  const events = subject || maxStories > 1 ? eventsAbout(subject ?? '', reports) : [reports];
  return events.flatMap((event) => draftEvent(event, assignment)).slice(0, maxStories);
}
