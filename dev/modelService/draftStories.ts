import { isTitleCase } from '@evenbrief/core/editorial/text/names';
import {
  allTerms,
  contentTerms,
  countShared,
  coverage,
  readSentence,
} from '@evenbrief/core/editorial/text/terms';
import { refersBack } from '@evenbrief/core/editorial/wording/wording';
import { isProspect } from '@evenbrief/server/stories/prospects';

import { sentencesOf, titleOf } from './candidates.ts';
import { chooseFacts, isTerse, plainWords, reportsBehind } from './chooseFacts.ts';
import { guessCategory } from './guessCategory.ts';

import type { Candidate, PromptAssignment, PromptReport } from './candidates.ts';
import type { Fact } from './chooseFacts.ts';
import type { Draft } from '@evenbrief/core/editorial/answer';
import type { Sentence } from '@evenbrief/core/editorial/text/terms';

/** Each is a share of content words. */
const SAME_EVENT = 0.35;
const SAME_ANGLE = 0.45;

const WORDS_OF_ONE_ANGLE = 2;
const WORDS_OF_ONE_EVENT = 4;
const PLAIN_FLAWS = 1.4;
/** The more publishers report an event, the worse it would be to write nothing. */
const FLAWS_FORGIVEN_PER_REPORT = 0.5;
const HEADLINE_LENGTH = 90;

const wholeText = (report: PromptReport): string => `${report.title}. ${report.text}`;
const termsOf = (report: PromptReport): Set<string> => new Set(contentTerms(wholeText(report)));
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const overlap = (a: Set<string>, b: Set<string>): number =>
  Math.max(coverage(a, b), coverage(b, a));

/** What a report offers a draft. */
interface Material {
  whole: Sentence;
  title: Sentence;
  /** Its title and its opening sentence, if they are fit. */
  headlines: Candidate[];
  sentences: Candidate[];
}

interface Attempt {
  headline: Candidate;
  facts: Fact[];
}

/** Whether a sentence can be the headline: an opening that tells the title, or says who or when. */
function canReplace(title: Sentence, sentence: Candidate): boolean {
  const { position, text, terms, tokens } = sentence;
  if (position > 0 || refersBack(text)) return false;
  const tellsTitle = coverage(title.terms, terms) >= SAME_EVENT;
  const isSpecific = tokens.slice(1).some(({ kind }) => kind === 'capitalised' || kind === 'date');
  return isTerse(sentence) ? tellsTitle || isSpecific : tellsTitle && !/^The [a-z]/.test(text);
}

function materialOf(report: PromptReport, refused: Set<string>): Material {
  const sentences = sentencesOf(report).filter(({ text }) => !refused.has(text));
  const headline = titleOf(report);
  const title = readSentence(report.title);
  return {
    whole: readSentence(wholeText(report)),
    title,
    headlines: [
      ...(headline && !refused.has(headline.text) ? [headline] : []),
      ...sentences.filter((each) => canReplace(title, each)),
    ],
    sentences,
  };
}

function sharesAngle(own: Material, other: Material): boolean {
  const angle = Math.max(
    coverage(own.title.terms, other.whole.terms),
    coverage(other.title.terms, own.whole.terms)
  );
  const words = countShared(plainWords(own.whole), other.whole.terms);
  return own === other || (angle >= SAME_ANGLE && words >= WORDS_OF_ONE_ANGLE);
}

/** The only kind of sentence that is taken from a report on another side of the event. */
const opensWithCount = (sentence: Candidate): boolean =>
  sentence.position === 0 && isTerse(sentence) && sentence.tokens.some(({ figure }) => figure);

const flawsOf = ({ headline, facts }: Attempt): number =>
  sum([headline, ...facts.slice(0, 2)].map(({ flaws }) => flaws)) +
  Math.max(0, headline.text.length / HEADLINE_LENGTH - 1);

function isWorthWriting(attempt: Attempt, materials: Material[]): boolean {
  const { headline, facts } = attempt;
  // The checks keep a headline only if the source of some fact supports it.
  const isSupported = facts.some(
    ({ report, terms }) => report === headline.report || coverage(headline.terms, terms) === 1
  );
  const flaws = flawsOf(attempt) / (facts.some(({ isRepeat }) => isRepeat) ? 1 : 2);
  // A pun or a verdict is in words that the other reports lack.
  const isBorneOut =
    materials.length < 2 ||
    facts.every(isTerse) ||
    materials.filter(({ whole }) => coverage(headline.terms, whole.terms) >= SAME_ANGLE).length >
      1 ||
    coverage(headline.terms, allTerms(facts.filter(({ isRepeat }) => !isRepeat))) >= SAME_ANGLE;
  return (
    isSupported &&
    isBorneOut &&
    flaws <= PLAIN_FLAWS + FLAWS_FORGIVEN_PER_REPORT * (materials.length - 1)
  );
}

function costOf(attempt: Attempt, materials: Material[]): number {
  const { headline, facts } = attempt;
  const sentences = materials.flatMap((each) => each.sentences);
  const unshared = materials.map(
    ({ whole, title }) =>
      2 - coverage(headline.terms, whole.terms) - coverage(title.terms, headline.terms)
  );
  // Reports come best first, and for an update the first is the one with the news.
  const isFirst = materials[0]?.headlines.includes(headline);
  const repeats = facts.some(({ isRepeat }) => isRepeat);
  const isTitle = !sentences.includes(headline);
  const faults: [weight: number, degree: number | boolean][] = [
    [1, flawsOf(attempt) + headline.flaws],
    [1, isTitleCase(headline.tokens)],
    [1, isProspect(headline.text)],
    [4, repeats],
    [1.5, facts.some(({ text }) => text.startsWith(headline.text))],
    [1.5, reportsBehind(facts, sentences) === 1],
    [materials.length > 2 ? 0.5 : 2, !isFirst],
    [2.5, 1 - coverage(headline.terms, allTerms(facts.slice(0, 1)))],
    [3.5, !isTitle],
    [1, facts.includes(headline)],
    // Two reports cannot outvote each other.
    [7, materials.length > 2 && sum(unshared) / materials.length],
  ];
  return sum(faults.map(([weight, degree]) => weight * Number(degree)));
}

/** Tries a story under each headline, and keeps the plainest that the other reports bear out. */
function draftEvent(reports: PromptReport[], refused: Set<string>): Draft[] {
  const materials = reports.map((report) => materialOf(report, refused));
  const [best] = materials
    .flatMap((own) => {
      const near = materials.filter((other) => sharesAngle(own, other));
      const sentences = materials.flatMap((other) =>
        other.sentences.filter((each) => near.includes(other) || opensWithCount(each))
      );
      const openings = materials
        .filter((other) => !near.includes(other))
        .flatMap((other) => other.sentences)
        .filter(
          (each) =>
            each.position === 0 && countShared(each.terms, own.whole.terms) >= WORDS_OF_ONE_EVENT
        );
      const titles = near
        .flatMap((other) => other.headlines.filter((each) => !other.sentences.includes(each)))
        .filter(({ flaws, tokens }) => flaws === 0 && !isTitleCase(tokens));
      return own.headlines.map((headline) => ({
        headline,
        facts: chooseFacts(headline, sentences, { sentences: openings, titles }),
      }));
    })
    .filter((attempt) => isWorthWriting(attempt, materials))
    .sort((a, b) => costOf(a, materials) - costOf(b, materials));
  if (!best) return [];

  const headline = best.headline.text;
  const facts = best.facts.map(({ text }) => text);
  const category = guessCategory(headline, facts.join(' '), reports.map(wholeText).join(' '));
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
