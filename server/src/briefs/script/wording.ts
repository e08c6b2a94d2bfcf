import { findNames, isTitleCase, namesIn } from '@evenbrief/core/editorial/text/names';
import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';
import { takeUntil, tokenise } from '@evenbrief/core/editorial/text/tokens';
import { foldedWords } from '@evenbrief/core/filtering/phrases';

import { isCountryWord, namesCountry } from './places.ts';

import type { Story } from '@evenbrief/core/contract/story';
import type { Token } from '@evenbrief/core/editorial/text/tokens';

// How the lines of a script relate, judged by the share of one line's words that another has too.
// These rules stand in wherever the model has not chosen the lines.
// The embedder is no better at this: it scores a restatement like any other fact of the story.

/** With half of a headline's names, a fact with this much of it says what the story is about. */
const SHARES_SUBJECT = 0.25;
/** Facts with this much of their headline tell the same event in their own words. */
const TELLS_EVENT = 1 / 3;
/** A line with this much of another says much the same, and with `REPEATS` it says nothing more. */
const OVERLAPS = 0.45;
const REPEATS = 0.7;
/** Not all, since a headline shortens names: "Fed" for "Federal Reserve". */
const MOST_NAMES = 2 / 3;

const REFERS_BACK =
  /^(?:He|She|They|It|His|Her|Their|Its|This|That|These|Those|Both|But|And|Also|However|Meanwhile|Another|Others?)\b/;
const QUOTATION = /(?<=(?:^|\s)['"‘“]).+?(?=['"’”](?!\p{L}))/gu;

const termsOf = (text: string): Set<string> => new Set(contentTerms(text));
const namesOf = (text: string): Set<string> => termsOf(findNames(text).join(' '));
/** "Dead", "died" and "killed" are one term. */
const DEATH = termsOf('killed');
const isFigure = (term: string): boolean => term.startsWith('#');
const isDate = (term: string): boolean => term.startsWith('@');

export const shareOf = (text: string, other: string): number =>
  coverage(termsOf(text), termsOf(other));

/** The share of the headline's names that the text has. "Syrian" will do for "Syria". */
function shareOfNames({ headline, country }: Story, text: string): number {
  const hasCountry = country !== null && namesCountry(text, country);
  const terms = termsOf(text);
  const names = findNames(headline);
  const found = names.filter(
    (name) => termsOf(name).isSubsetOf(terms) || (hasCountry && isCountryWord(name, country))
  );
  return names.length > 0 ? found.length / names.length : 1;
}

/** What "The strikes have…" takes as known. Nothing for "The mayor of Lyon…", which has a name. */
function assumedWords(fact: string): Token[] {
  const [article, noun, ...rest] = tokenise(fact);
  if (article?.word !== 'the' || noun?.kind !== 'word') return [];
  const more = takeUntil(rest, ({ term, kind }) => !term || kind !== 'word');
  const [next, afterNext] = rest.slice(more.length);
  const isNamed = (next?.word === 'of' ? afterNext : next)?.kind === 'capitalised';
  return isNamed ? [] : [noun, ...more];
}

/** As in "Reeves will travel…" under a headline about Rachel Reeves. */
function opensWithSurname(fact: string, headline: string): boolean {
  const [first, second] = tokenise(fact);
  const tokens = tokenise(headline);
  if (!first || second?.kind === 'capitalised' || isTitleCase(tokens)) return false;
  return namesIn(tokens).some((name) => name.length > 1 && name.at(-1)?.term === first.term);
}

export const refersBack = (fact: string): boolean => REFERS_BACK.test(fact);

/** Whether the fact makes sense with nothing before it. */
export const standsAlone = (fact: string, { headline }: Story): boolean =>
  !refersBack(fact) && assumedWords(fact).length === 0 && !opensWithSurname(fact, headline);

export function namesSubject(fact: string, story: Story): boolean {
  const [share, names] = [shareOf(story.headline, fact), shareOfNames(story, fact)];
  const hasNames = findNames(story.headline).length > 0 && names >= 0.5;
  return standsAlone(fact, story) && names > 0 && share >= (hasNames ? SHARES_SUBJECT : OVERLAPS);
}

function hasQuotationsOf(headline: string, text: string): boolean {
  const fold = (words: string): string => foldedWords(words).join(' ');
  return (headline.match(QUOTATION) ?? []).every((quote) => fold(text).includes(fold(quote)));
}

/** Every line about a story has its names, so only the headline's other words tell events apart. */
const eventOf = (headline: string): Set<string> => termsOf(headline).difference(namesOf(headline));
const shareOfEvent = (headline: string, text: string): number =>
  coverage(eventOf(headline), termsOf(text));

/** The figures of a line that speaks of deaths. */
const tollIn = (text: string): string[] =>
  DEATH.isSubsetOf(termsOf(text)) ? [...termsOf(text)].filter(isFigure) : [];

/** Whether a listener who hears these facts has no need of the headline. */
export function tellsEvent(facts: string[], story: Story): boolean {
  const { headline, country } = story;
  const [lead = '', told] = [facts[0], facts.join(' ')];
  if (country && namesCountry(headline, country) && !namesCountry(told, country)) return false;
  // In "Gold tops $4,000" the figure is the news, and a toll always is.
  const lacksFigure = [...termsOf(headline).difference(termsOf(told))].some(isFigure);
  if (!hasQuotationsOf(headline, told) || (lacksFigure && tollIn(headline).length > 0))
    return false;
  if (shareOf(headline, told) < (lacksFigure ? OVERLAPS : TELLS_EVENT)) return false;

  // A first fact that says when something happened is the event itself, whatever its words.
  const isFirst = lead === story.facts[0];
  if (isFirst && contentTerms(lead).some(isDate) && !/\bwill\b/.test(lead)) return true;
  return shareOfEvent(headline, told) >= (isFirst ? TELLS_EVENT : OVERLAPS);
}

/** Whether these facts give all that the headline promises: its figures, dates, quotations and names. */
export function keepsPromise(facts: string, story: Story): boolean {
  const missing = [...termsOf(story.headline).difference(termsOf(facts))];
  return (
    !missing.some((term) => isFigure(term) || isDate(term)) &&
    hasQuotationsOf(story.headline, facts) &&
    (shareOfEvent(story.headline, facts) >= OVERLAPS ||
      shareOf(story.headline, facts) >= REPEATS) &&
    shareOfNames(story, facts) >= MOST_NAMES
  );
}

/** Each two ordinary words that stand side by side, such as "restricts airspace". */
function phrasesOf(text: string): Set<string> {
  const terms = tokenise(text).map(({ term, kind }) => (kind === 'word' ? term : ''));
  return new Set(
    terms.flatMap((term, at) => (term && terms[at + 1] ? `${term} ${terms[at + 1]}` : []))
  );
}

export function restatesHeadline(fact: string, { headline, facts }: Story): boolean {
  // One word can be chance, however short the headline.
  if (eventOf(headline).intersection(termsOf(fact)).size < 2) return false;
  // The first fact is the likeliest to be about the headline's event.
  const least = fact === facts[0] ? TELLS_EVENT : OVERLAPS;
  return (
    shareOfEvent(headline, fact) >= least || !phrasesOf(headline).isDisjointFrom(phrasesOf(fact))
  );
}

/** Whether a later story speaks of what the headline announced, and so may be its outcome. */
export const takesUp = (later: Story, { headline }: Story): boolean =>
  shareOfEvent(headline, [later.headline, ...later.facts].join(' ')) >= TELLS_EVENT;

/** Whether the headline counts the dead, and the facts give only other counts. */
export function hasOtherToll({ headline, facts }: Story): boolean {
  const [promised] = tollIn(headline);
  const all = termsOf(facts.join(' '));
  return promised !== undefined && !all.has(promised) && facts.flatMap(tollIn).length > 0;
}

/** It has most of the earlier line's words, and no new name or figure. */
export function repeats(text: string, earlier: string): boolean {
  const known = termsOf(earlier);
  const terms = termsOf(text);
  if (coverage(terms, known) < REPEATS) return false;
  return [...namesOf(text), ...[...terms].filter(isFigure)].every((term) => known.has(term));
}

/** Whether the fact is mostly new, and speaks of nothing as known that the listener has not heard. */
export function followsWell(fact: string, heard: string): boolean {
  const assumed = assumedWords(fact);
  const known = termsOf(heard);
  const isIntroduced = assumed.length === 0 || assumed.some(({ term }) => known.has(term));
  return isIntroduced && shareOf(fact, heard) < OVERLAPS;
}
