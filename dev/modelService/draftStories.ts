import { LIMITS } from '@evenbrief/core/contract/limits';
import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';

import { sentencesOf, titleOf } from './candidates.ts';
import { guessCategory } from './guessCategory.ts';

import type { Candidate, PromptAssignment, PromptReport } from './candidates.ts';
import type { Draft } from '@evenbrief/core/editorial/answer';

/** Each is a share of content words. */
const SAME_EVENT = 0.35;
const SAME_ANGLE = 0.25;
const MOST_ALREADY_SAID = 0.5;
const REPEATS_THE_HEADLINE = 0.7;

const FLAWS_IF_MISSING = 6;
const LIKENESS_WEIGHT = 5;

const wholeText = (report: PromptReport): string => `${report.title}. ${report.text}`;
const termsOf = (report: PromptReport): Set<string> => new Set(contentTerms(wholeText(report)));

const overlap = (a: Set<string>, b: Set<string>): number =>
  Math.max(coverage(a, b), coverage(b, a));

/** What a report offers a draft. */
interface Material {
  terms: Set<string>;
  title: Candidate | undefined;
  sentences: Candidate[];
}

const plainestFirst = (a: Candidate, b: Candidate): number => a.flaws - b.flaws;

/** The report that is most like the others and has the plainest title and opening. */
function chooseLead(materials: Material[]): Material | undefined {
  function merit({ terms, title, sentences }: Material): number {
    const likeness = materials.reduce((sum, other) => sum + overlap(terms, other.terms), 0);
    const flaws =
      (title?.flaws ?? FLAWS_IF_MISSING) + (sentences[0]?.flaws ?? FLAWS_IF_MISSING) / 2;
    return (LIKENESS_WEIGHT * likeness) / materials.length - flaws;
  }
  return materials.toSorted((a, b) => merit(b) - merit(a))[0];
}

function chooseFacts(lead: Material, others: Material[], refused: Set<string>): string[] {
  const facts: Candidate[] = [];
  function take(candidates: Candidate[], upTo: number, mostSaid = MOST_ALREADY_SAID): void {
    for (const next of candidates.filter(({ text }) => !refused.has(text))) {
      const said = new Set(facts.flatMap((fact) => [...fact.terms]));
      if (facts.length < upTo && coverage(next.terms, said) <= mostSaid) facts.push(next);
    }
  }
  const addsToHeadline = ({ terms }: Candidate): boolean =>
    !lead.title || coverage(terms, lead.title.terms) < REPEATS_THE_HEADLINE;
  const asFact = ({ title }: Material): Candidate[] =>
    title ? [{ ...title, text: title.text.replace(/\.?$/, '.') }] : [];
  const sentences = [lead, ...others].flatMap((each) => each.sentences).sort(plainestFirst);

  // A headline stands only if its report also supports a fact.
  take([...lead.sentences.filter(addsToHeadline), ...lead.sentences], 1);
  take(sentences.filter(addsToHeadline), LIMITS.maxFacts);
  facts.sort(plainestFirst);
  const lastResorts = [
    ...others.flatMap(asFact).sort(plainestFirst),
    ...sentences,
    ...asFact(lead),
  ];
  take(lastResorts, LIMITS.minFacts);
  take(lastResorts, LIMITS.minFacts, REPEATS_THE_HEADLINE);
  return facts.map((fact) => fact.text);
}

/** Copies one report's title, and from it and those near it the sentences that each add something. */
function draftEvent(reports: PromptReport[], refused: Set<string>): Draft[] {
  const materials = reports.map((report) => {
    const title = titleOf(report);
    return {
      terms: termsOf(report),
      title: title && !refused.has(title.text) ? title : undefined,
      sentences: sentencesOf(report).filter(({ text }) => !refused.has(text)),
    };
  });
  const lead = chooseLead(materials);
  if (!lead) return [];
  const nearness = ({ terms }: Material): number => overlap(terms, lead.terms);
  const others = materials
    .filter((other) => other !== lead && nearness(other) >= SAME_ANGLE)
    .sort((a, b) => nearness(b) - nearness(a));

  const facts = chooseFacts(lead, others, refused);
  const headline = lead.title?.text ?? facts[0];
  if (!headline || facts.length < LIMITS.minFacts) return [];
  const category = guessCategory([headline, ...reports.map(wholeText)].join(' '));
  return [{ headline, facts, category, sourceIdx: reports.map((report) => report.idx) }];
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
