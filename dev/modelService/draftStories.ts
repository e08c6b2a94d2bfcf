import { LIMITS } from '@evenbrief/core/contract/limits';
import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';

import { sentenceCandidates, titleCandidates } from './candidates.ts';
import { guessCategory } from './guessCategory.ts';

import type { Candidate, PromptAssignment, PromptReport } from './candidates.ts';

interface Draft {
  headline: string;
  facts: string[];
  category: string;
  sourceIdx: number[];
}

/** Each is a share of content words. */
const SAME_EVENT = 0.35;
const REPEATS_A_FACT = 0.5;
const REPEATS_THE_HEADLINE = 0.7;

const wholeText = (report: PromptReport): string => `${report.title}. ${report.text}`;
const termsOf = (report: PromptReport): Set<string> => new Set(contentTerms(wholeText(report)));

const overlap = (a: Set<string>, b: Set<string>): number =>
  Math.max(coverage(a, b), coverage(b, a));

function ranked(candidates: Candidate[], score: (candidate: Candidate) => number): Candidate[] {
  return candidates.toSorted((a, b) => score(b) - score(a));
}

/** Labels, quotations, capitals and length make a title read as a publisher's own, not as a fact. */
function flourishes({ text }: Candidate): number {
  const marks = [
    /[:;|]|\s[–—-]\s|\. /,
    /(^|\s)["“'‘]/,
    /\b[A-Z]{5,}\b/,
    /^(?!.* [a-z]{5})/,
    /.{100}/,
  ];
  return marks.filter((mark) => mark.test(text)).length;
}

/** Copies a title and the sentences that most reports agree on and that each add something. */
function draftEvent(reports: PromptReport[], refused: Set<string>): Draft[] {
  const reportTerms = reports.map(termsOf);
  const agreement = ({ terms }: Candidate): number =>
    reportTerms.reduce((sum, report) => sum + coverage(terms, report), 0) / reports.length;
  const allowed = ({ text }: Candidate): boolean => !refused.has(text);

  const titles = ranked(
    reports.flatMap(titleCandidates).filter(allowed),
    (title) => agreement(title) - flourishes(title) / 4
  );
  const sentences = ranked(
    reports.flatMap(sentenceCandidates).filter(allowed),
    (sentence) => agreement(sentence) + Number(sentence.isLead) / 2
  );
  const [headline] = titles;
  const addsToHeadline = ({ terms }: Candidate): boolean =>
    !headline || coverage(terms, headline.terms) < REPEATS_THE_HEADLINE;
  const titleFacts = titles.map((title) => ({ ...title, text: title.text.replace(/\.?$/, '.') }));

  const facts: Candidate[] = [];
  function take(candidates: Candidate[], upTo: number): void {
    for (const next of candidates.filter(allowed)) {
      const isNew = facts.every((fact) => overlap(fact.terms, next.terms) < REPEATS_A_FACT);
      if (isNew && facts.length < upTo) facts.push(next);
    }
  }
  take(sentences.filter(addsToHeadline), LIMITS.maxFacts);
  take([...titleFacts.filter(addsToHeadline), ...sentences, ...titleFacts], LIMITS.minFacts);

  const [lead] = facts;
  if (!lead || facts.length < LIMITS.minFacts) return [];
  return [
    {
      headline: (headline ?? lead).text,
      facts: facts.map((fact) => fact.text),
      category: guessCategory(
        reports.map((report) => `${report.title} ${wholeText(report)}`).join(' ')
      ),
      sourceIdx: reports.map((report) => report.idx),
    },
  ];
}

/** Sorts the mixed reports of a city or topic into events that are about it. */
function eventsAbout(subject: string, reports: PromptReport[]): PromptReport[][] {
  const subjectTerms = new Set(contentTerms(subject.replace(/[,(].*/, '')));
  const naming = reports.filter((report) => subjectTerms.isSubsetOf(termsOf(report)));
  const events: { terms: Set<string>; reports: PromptReport[] }[] = [];
  // A town's own paper often leaves the town unnamed.
  for (const report of naming.length > 0 ? naming : reports) {
    const terms = termsOf(report).difference(subjectTerms);
    const event = events.find((known) => overlap(known.terms, terms) >= SAME_EVENT);
    if (event) event.reports.push(report);
    else events.push({ terms, reports: [report] });
  }
  return events.map((event) => event.reports);
}

export function draftStories(assignment: PromptAssignment): Draft[] {
  const { reports, subject, maxStories } = assignment;
  const refused = new Set(assignment.refused?.map((refusal) => refusal.text));
  const events = subject || maxStories > 1 ? eventsAbout(subject ?? '', reports) : [reports];
  return events.flatMap((event) => draftEvent(event, refused)).slice(0, maxStories);
}
