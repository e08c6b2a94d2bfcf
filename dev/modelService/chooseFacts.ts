import { compareFacts } from '@evenbrief/core/editorial/compareFacts';
import { isSequel } from '@evenbrief/core/editorial/sequel';
import {
  allTerms,
  contentTerms,
  countShared,
  coverage,
  termsIn,
} from '@evenbrief/core/editorial/text/terms';
import { termSet } from '@evenbrief/core/editorial/text/vocabulary';
import { refersBack } from '@evenbrief/core/editorial/wording/wording';
import { isProspect } from '@evenbrief/server/stories/prospects';

import { halvesOf } from './candidates.ts';

import type { Candidate } from './candidates.ts';
import type { Sentence } from '@evenbrief/core/editorial/text/terms';

/** Each is a share of content words. */
const TELLS_THE_HEADLINE = 0.4;
const RETELLS_THE_HEADLINE = 0.55;
const MOST_ALREADY_SAID = 0.5;
const ECHOED_SHARE = 0.3;
const NEARLY_ALL = 0.8;

const WORDS_OF_A_RETELLING = 3;
const SHORT_SENTENCE = 115;
const HEADLINE_WEIGHT = 4;
const OVERLAP_WEIGHT = 3;
/** By the number of facts chosen so far: the longer the story, the plainer the next must be. */
const FLAWS_ALLOWED = [1.25, 1, 0.5, 0];
const FLAWS_OF_A_LOOSE_SPARE = 1.25;
const FLAWS_OF_A_SPARE = 2.1;
const WORDS_OF_A_DETAIL = 6;

const EMPTY_WORDS = termSet('say tell new year elect president official');
const COUNTS_NOTHING =
  /, \d\d?,|\b(?:one|two|first)\b|\w+[ -](?:year|month)s?\b|\b(?:19|20)\d\d\b/gi;

/** A repeat is there only because a story needs two facts. */
export type Fact = Candidate & { isRepeat?: boolean };

/** The terms that are not names, dates or figures. Two events can share all of those. */
export const plainWords = ({ tokens }: Sentence): Set<string> =>
  new Set(termsIn(tokens.filter(({ kind }) => kind === 'word'))).difference(EMPTY_WORDS);

export const isTerse = ({ text, flaws }: Candidate): boolean =>
  flaws === 0 && text.length <= SHORT_SENTENCE;

const lowestFirst = (facts: Fact[], cost: (each: Fact) => number): Fact[] =>
  facts.toSorted((a, b) => cost(a) - cost(b));

const differs = ({ text }: Fact, facts: Fact[]): boolean =>
  facts.every((fact) => compareFacts(fact.text, text) !== 'same');

const asFact = (title: Candidate): Fact => ({
  ...title,
  text: title.text.replace(/\.?$/, '.'),
  isRepeat: true,
});

/** How many reports have nearly every word of one of the facts, and so will be listed as sources. */
export function reportsBehind(facts: Fact[], sentences: Candidate[]): number {
  const texts = [...Map.groupBy([...facts, ...sentences], ({ report }) => report).values()].map(
    allTerms
  );
  return texts.filter((terms) => facts.some((fact) => coverage(fact.terms, terms) >= NEARLY_ALL))
    .length;
}

/** The sentence that best says what the headline says, if any does. */
function chooseLead(headline: Candidate, sentences: Candidate[]): Fact[] {
  const told = ({ terms }: Fact): number => coverage(headline.terms, terms);
  const isOwnOpening = ({ report, position, flaws }: Fact): boolean =>
    report === headline.report && position === 0 && flaws <= 1;
  const leads = sentences.filter(
    (each) =>
      isOwnOpening(each) ||
      told(each) >= (each.flaws > 1 ? RETELLS_THE_HEADLINE : TELLS_THE_HEADLINE)
  );
  return lowestFirst(leads, (each) => {
    const lateness =
      each.position / 2 +
      2 * Number(refersBack(each.text)) +
      1.5 * Number(isProspect(each.text) && !isProspect(headline.text)) -
      Number(isOwnOpening(each) && told(each) >= TELLS_THE_HEADLINE);
    return (
      each.flaws +
      lateness -
      HEADLINE_WEIGHT * told(each) -
      Math.min(2, reportsBehind([each], sentences) - 1)
    );
  }).slice(0, 1);
}

const figuresOf = ({ text }: Fact): string[] =>
  contentTerms(text.replace(COUNTS_NOTHING, '')).filter((term) => term.startsWith('#'));

function repeatsFigure(next: Candidate, facts: Fact[]): boolean {
  const figures = figuresOf(next);
  return figures.length > 0 && 2 * countShared(figures, allTerms(facts)) >= figures.length;
}

/** Whether both give the same large part of the headline. */
const bothTell = (headline: Candidate, one: Sentence, said: ReadonlySet<string>): boolean =>
  coverage(headline.terms, new Set(one.terms).intersection(said)) >= TELLS_THE_HEADLINE;

/** A writer rarely says a thing twice, but each publisher opens with the same news in its own words. */
function retells(next: Candidate, headline: Candidate, facts: Fact[]): boolean {
  const said = allTerms(facts.filter(({ report }) => report !== next.report));
  const figures = figuresOf(next);
  const isNewCount =
    isTerse(next) &&
    figures.length > 0 &&
    countShared(figures, allTerms([headline, ...facts])) === 0;
  if (said.size === 0 || isNewCount) return false;
  return (
    (next.position === 0 && !isTerse(next)) ||
    (next.position === 0 && bothTell(headline, next, said)) ||
    repeatsFigure(next, facts) ||
    coverage(next.terms, said) > MOST_ALREADY_SAID ||
    coverage(headline.terms, next.terms) >= RETELLS_THE_HEADLINE ||
    countShared([...plainWords(next), ...figures], said) >= WORDS_OF_A_RETELLING
  );
}

/** Whether a sentence has enough of its own to be worth the news that it says again. */
function addsDetail(next: Candidate, headline: Candidate, fact: Fact): boolean {
  const added = next.terms.size - countShared(next.terms, allTerms([headline, fact]));
  const leads = coverage(headline.terms, fact.terms) < TELLS_THE_HEADLINE;
  return (
    (leads || added >= WORDS_OF_A_DETAIL) &&
    coverage(plainWords(next), fact.terms) <= ECHOED_SHARE &&
    !bothTell(headline, next, fact.terms) &&
    !repeatsFigure(next, [fact])
  );
}

/**
 * Makes a lone fact two: with a looser sentence, by dividing it, or with another publisher's wording
 * if that adds detail. The headline is the last resort, because a card does not show it twice.
 */
function paired(
  fact: Fact,
  headline: Candidate,
  sentences: Candidate[],
  titles: Candidate[]
): Fact[] {
  const follows = ({ report, position }: Fact): boolean =>
    report === fact.report && position === fact.position + 1;
  const spares = lowestFirst(
    sentences.filter(
      (each) =>
        (!isSequel(each.text) || follows(each)) &&
        each.flaws <= FLAWS_OF_A_SPARE &&
        differs(each, [fact])
    ),
    ({ flaws, terms }) => flaws + OVERLAP_WEIGHT * coverage(terms, allTerms([headline, fact]))
  );
  const loose = spares.find((each) => !retells(each, headline, [fact]));
  if (loose && loose.flaws <= FLAWS_OF_A_LOOSE_SPARE) return [fact, loose];

  const [first, second] = fact === headline ? [] : halvesOf(fact);
  if (first && second && differs(second, [first])) return [first, second];

  const told = ({ terms }: Fact): number => coverage(headline.terms, terms);
  const spare = spares.find((each) => each === loose || addsDetail(each, headline, fact));
  if (spare)
    return told(spare) > told(fact) + ECHOED_SHARE && !isSequel(spare.text)
      ? [spare, fact]
      : [fact, spare];

  const said = allTerms([headline, fact]);
  const otherTitle = titles.find(
    (title) => coverage(title.terms, said) <= MOST_ALREADY_SAID && differs(title, [fact])
  );
  if (otherTitle) return [fact, asFact(otherTitle)];
  const [retelling] = spares;
  if (retelling) return [fact, { ...retelling, isRepeat: true }];
  return differs(headline, [fact]) ? [asFact(headline), fact] : [];
}

/** The lead, then the plain sentences that add to it, those of the headline's own report first. */
export function chooseFacts(
  headline: Candidate,
  sentences: Candidate[],
  reserve: { sentences: Candidate[]; titles: Candidate[] }
): Fact[] {
  const named = sentences.filter(({ text }) => !isSequel(text));
  const facts = named.includes(headline) ? [headline] : chooseLead(headline, named);
  const isOwn = ({ report }: Fact): boolean => report === headline.report;
  const details = lowestFirst(
    named,
    (each) => each.flaws + each.position / 4 + (isOwn(each) ? 0 : 0.6)
  );
  for (const next of details) {
    const flaws = next.flaws + (isOwn(next) || isTerse(next) ? 0 : 0.5);
    const isWanted = flaws <= (FLAWS_ALLOWED[facts.length] ?? -1);
    if (isWanted && differs(next, facts) && !retells(next, headline, facts)) facts.push(next);
  }
  const [first, ...rest] = facts;
  if (!first) return [];
  if (rest.length === 0)
    return paired(first, headline, [...sentences, ...reserve.sentences], reserve.titles);
  const isSpare =
    rest.length > 1 && rest.some(isOwn) && coverage(first.terms, headline.terms) >= NEARLY_ALL;
  return [...(isSpare ? [] : [first]), ...lowestFirst(rest, ({ position }) => position)];
}
