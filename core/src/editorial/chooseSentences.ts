import { independentNewsrooms, newsroomOf } from '../filtering/newsrooms.ts';
import { leansBack, newestFirst, readReport } from './readReport.ts';
import { MUTE_PROOF_NEWSROOMS } from './spareLines.ts';
import { contentTerms, coverage } from './text/terms.ts';
import { isTeaser } from './wording/teasers.ts';

import type { SourceSentence } from './readReport.ts';
import type { Assignment, Report } from './types.ts';

/** In characters. An event's allowance keeps a day's calls within a free tier's tokens. */
const EVENT_ALLOWANCE = 2800;
const REPORT_ALLOWANCE = 800;
/** What a report's publisher and date cost in the prompt. */
const REPORT_HEADING = 80;
const SENTENCES_READ = 12;
/** A sentence with less than this share of new words only retells what is shown. */
const LEAST_NEW_SHARE = 0.3;
const MOST_VOTES = 6;
const NEW_REPORT_WEIGHT = 2;
/** An explainer or a trailer for a video, which a teasing title gives away, seldom has the news. */
const TEASER_WEIGHT = 0.5;

const lengthOf = (sentences: SourceSentence[]): number =>
  sentences.reduce((sum, { text }) => sum + text.length, 0);

/** Shown a sentence that the feed cut off, a model invents the rest, so only a first one is shown. */
function showable(report: Report): SourceSentence[] {
  const { sentences, body } = readReport(report);
  return sentences
    .slice(0, SENTENCES_READ)
    .filter((sentence) => sentence === body[0] || !/(?:…|\.\.\.)\]?$/.test(sentence.text));
}

function openingOf(report: Report): SourceSentence[] {
  return showable(report).filter(
    (_, at, all) => at < 2 || lengthOf(all.slice(0, at + 1)) <= REPORT_ALLOWANCE
  );
}

/** A city's or topic's reports are on many events, so each is shown unless it is a reprint. */
function openingsOf(reports: Report[]): SourceSentence[] {
  const distinct: Report[] = [];
  for (const report of reports) {
    const { terms } = readReport(report);
    if (!distinct.some((other) => coverage(terms, readReport(other).terms) === 1))
      distinct.push(report);
  }
  return distinct.flatMap(openingOf);
}

/** The more newsrooms use a word, the nearer it is to the heart of the event. */
function termWeights(reports: Report[]): (term: string) => number {
  const users = new Map<string, Set<string>>();
  for (const report of reports) {
    for (const term of readReport(report).terms) {
      users.set(term, (users.get(term) ?? new Set()).add(newsroomOf(report)));
    }
  }
  return (term) =>
    Math.min(users.get(term)?.size ?? 0, MOST_VOTES) * (term.startsWith('#') ? 2 : 1);
}

/** With its title and the sentence before it, which say who "he" or "the firm" is. */
function withContext(sentence: SourceSentence): SourceSentence[] {
  const { sentences, title } = readReport(sentence.report);
  const before = leansBack(sentence.text) ? sentences[sentence.position - 1] : undefined;
  return [title, before, sentence].filter((each) => each !== undefined);
}

/** Takes the sentence that adds most, again and again, until the allowance is spent. */
function mostTelling({ reports, soFar }: Assignment): SourceSentence[] {
  const weightOf = termWeights(reports);
  const told = new Set(soFar ? [soFar.headline, ...soFar.facts].flatMap(contentTerms) : []);
  const chosen = new Set<SourceSentence>();
  const shownReports = new Set<Report>();
  const teasers = new Set(reports.filter(({ title }) => isTeaser(title)));
  let spent = 0;

  function costOf(sentences: SourceSentence[]): number {
    const isHeaded = sentences.every(({ report }) => shownReports.has(report));
    return (
      lengthOf(sentences.filter((each) => !chosen.has(each))) + (isHeaded ? 0 : REPORT_HEADING)
    );
  }

  function take(sentences: SourceSentence[]): void {
    spent += costOf(sentences);
    for (const sentence of sentences) {
      chosen.add(sentence);
      shownReports.add(sentence.report);
      sentence.terms.forEach((term) => told.add(term));
    }
  }

  function worthOf(sentence: SourceSentence): number {
    const { terms, report, position } = sentence;
    const fresh = [...terms].filter((term) => !told.has(term));
    const hasNewFigure = fresh.some((term) => term.startsWith('#'));
    if (!hasNewFigure && fresh.length < LEAST_NEW_SHARE * terms.size) return 0;
    const gain = fresh.reduce((sum, term) => sum + weightOf(term), 0);
    const weight =
      (report.isNew ? NEW_REPORT_WEIGHT : 1) * (teasers.has(report) ? TEASER_WEIGHT : 1);
    // Reporters put the news first, so a later sentence has to add more.
    return (
      (gain * weight) /
      (costOf(withContext(sentence)) + REPORT_HEADING) /
      Math.max(position, 1) ** 0.25
    );
  }

  // The latest word is always shown: "reopens" adds little to "closes", and changes everything.
  const [latest, ...earlier] = [...reports].sort(newestFirst);
  if (latest) take(showable(latest).slice(0, 2));
  for (const report of earlier.filter(({ isNew }) => isNew).slice(0, 2))
    take(showable(report).slice(0, 1));

  // Of two equal sentences the first is taken, so reprints come last.
  const candidates = [...reports]
    .sort((a, b) => Number(Boolean(a.newsroom)) - Number(Boolean(b.newsroom)))
    .flatMap(showable);
  // A short event is shown whole, since choosing would save next to nothing.
  if (lengthOf(candidates) <= REPORT_ALLOWANCE) reports.map(showable).forEach(take);
  while (spent < EVENT_ALLOWANCE) {
    const [best] = candidates
      .filter((sentence) => !chosen.has(sentence))
      .map((sentence) => ({ sentence, worth: worthOf(sentence) }))
      .sort((a, b) => b.worth - a.worth);
    if (!best?.worth) break;
    take(withContext(best.sentence));
  }
  // A reader who mutes one newsroom needs the news in another's words.
  for (const { report, terms } of candidates.filter(({ position }) => position === 1)) {
    const heard = independentNewsrooms(
      [...chosen].filter(({ position }) => position > 0).map((sentence) => sentence.report)
    );
    if (heard.length >= MUTE_PROOF_NEWSROOMS) break;
    if (!heard.includes(newsroomOf(report)) && !teasers.has(report) && coverage(terms, told) < 1)
      take(showable(report).slice(0, 2));
  }
  return [latest ?? [], ...earlier]
    .flat()
    .reverse()
    .flatMap((report) => readReport(report).sentences.filter((each) => chosen.has(each)));
}

export const isOneEvent = ({ maxStories, subject }: Assignment): boolean =>
  maxStories === 1 && !subject;

/** The sentences that the writer is shown, report by report. An event's come oldest first. */
export function chooseSentences(assignment: Assignment): SourceSentence[] {
  return isOneEvent(assignment) ? mostTelling(assignment) : openingsOf(assignment.reports);
}
