import { DAY_MS } from '@evenbrief/core/contract/time';

import { circumstantialLikeness, shareMark, shareName } from './circumstances.ts';
import {
  COUNTRY_MARK,
  isSubject,
  NAME_MARK,
  NAMED_BY_TITLE,
  PLACED_BY_TITLE,
  RARE_EVENT_MARK,
  TERMS_KEPT,
  TITLE_TERM_SHARE,
} from './cluster.ts';

import type { Cluster } from './cluster.ts';

/** Among few events, long reports that differ are mostly of neighbouring ones. */
const LOOSENESS_COST = { usual: 0.5, ifQuietAndLong: 0.9 };
/** What a day or more between two clusters takes from their likeness. */
const TIME_COST = 0.1;
/** Two earthquakes, or two cuts in interest rates, differ in little but the place. */
const OTHER_COUNTRY_COST = 0.25;
/** Two firms' job cuts, or fires in two towns, can differ in nothing but the name. */
const OTHER_NAMES_COST = 0.4;
/** A farm bill and a defence bill, passed by one senate, differ in little but the subject. */
const OTHER_SUBJECT_COST = 1.2;
const CLEARLY_OTHER_SUBJECT = 0.15;
/** So many shared details, such as a sum and a vote count, show one subject whatever the titles. */
const ENOUGH_DETAILS = 2;
/** One town or leader makes news on many subjects, so a word of a name shows less. */
const NAME_AS_DETAIL = 0.5;
/** Reports in quite different words share this much in stock terms by chance. */
const USUAL_STOCK_LIKENESS = 0.08;
/** One country seldom has two coups, or two earthquakes, in a day. */
const SAME_RARE_EVENT_ALLOWANCE = 0.15;
/** Unrelated events can share one weighty term, such as a town or a company. */
const ONE_TERM_DISCOUNT = 0.6;
/** Titles alone have less in common than titles with text. This makes up for it. */
const BARE_TITLES_ALLOWANCE = 0.22;
const LARGE_EVENT = 3;
const QUIET_ALLOWANCE = 0.16;
export const BUSY_EVENTS = 400;
const TERMS_FOR_FULL_ALLOWANCE = 0.1;
/** How many terms a title with one line has, and one with a paragraph. */
const TERMS_OF = { brief: 20, long: 32 };

interface Yardstick {
  meaningWeight: number;
  openEvents: number;
  rarity(term: string): number;
}

export function meaningLikeness(a: Cluster, b: Cluster, loosenessCost = 0): number {
  let product = 0;
  let squaresA = 0;
  let squaresB = 0;
  for (let index = 0; index < a.vector.length; index++) {
    const valueA = a.vector[index] ?? 0;
    const valueB = b.vector[index] ?? 0;
    product += valueA * valueB;
    squaresA += valueA * valueA;
    squaresB += valueB * valueB;
  }
  const lengths = Math.sqrt(squaresA * squaresB);
  // The centre of a loose cluster is near everything on its subject, so looseness costs it.
  const tightness = lengths / (a.size * b.size);
  return (product / lengths) * tightness ** loosenessCost;
}

/** The cosine of two sets of term weights, less `discount` of what its weightiest term adds. */
export function termLikeness(
  a: Map<string, number>,
  b: Map<string, number>,
  rarity: (term: string) => number = () => 1,
  discount = 0
): number {
  let product = 0;
  let largest = 0;
  let squaresA = 0;
  let squaresB = 0;
  a.forEach((weight, term) => {
    const scale = rarity(term) ** 2;
    const shared = weight * (b.get(term) ?? 0) * scale;
    squaresA += weight * weight * scale;
    product += shared;
    largest = Math.max(largest, shared);
  });
  b.forEach((weight, term) => (squaresB += (weight * rarity(term)) ** 2));
  return product && (product - discount * largest) / Math.sqrt(squaresA * squaresB);
}

function areInOtherCountries(a: Cluster, b: Cluster): boolean {
  const [placed, other] = a.terms.has(PLACED_BY_TITLE) ? [a, b] : [b, a];
  if (!placed.terms.has(PLACED_BY_TITLE) || shareMark(a, b, COUNTRY_MARK)) return false;
  if (other.terms.has(PLACED_BY_TITLE)) return true;
  // The other may be at a place that is on no list of ours. A large event no longer marks its names.
  const hasOwnPlace =
    other.terms.has(NAMED_BY_TITLE) ||
    (other.size >= LARGE_EVENT && placed.terms.keys().some((term) => term[0] === NAME_MARK));
  return hasOwnPlace && !shareName(a, b);
}

function areAboutOtherNames(a: Cluster, b: Cluster): boolean {
  return a.terms.has(NAMED_BY_TITLE) && b.terms.has(NAMED_BY_TITLE) && !shareName(a, b);
}

function mentionsSubject(one: Cluster, other: Cluster): boolean {
  let weightiest = 0;
  let weightiestShared = 0;
  let details = 0;
  other.terms.forEach((weight, term) => {
    if (!isSubject(term)) return;
    const isShared = one.terms.has(term);
    if (other.terms.has(NAME_MARK + term) || (isShared && one.terms.has(NAME_MARK + term))) {
      if (isShared) details += NAME_AS_DETAIL;
      return;
    }
    weightiest = Math.max(weightiest, weight);
    if (!isShared) return;
    weightiestShared = Math.max(weightiestShared, weight);
    details += 1;
  });
  return details >= ENOUGH_DETAILS || weightiestShared >= TITLE_TERM_SHARE * weightiest;
}

/** Where neither mentions the other's subject, the likeness that stock terms lend them is false. */
function otherSubjectCost(a: Cluster, b: Cluster): number {
  if (mentionsSubject(a, b) || mentionsSubject(b, a)) return 0;
  let product = 0;
  a.terms.forEach((weight, term) => {
    if (!isSubject(term)) product += weight * (b.terms.get(term) ?? 0);
  });
  const stock = product / (Math.hypot(...a.terms.values()) * Math.hypot(...b.terms.values()));
  return OTHER_SUBJECT_COST * Math.max(0, stock - USUAL_STOCK_LIKENESS);
}

/** It needs shared terms, and an event that several titles have formed without it. */
function bareTitlesAllowance(a: Cluster, b: Cluster, terms: number): number {
  const bareShare = (a.bareTitles / a.size) * (b.bareTitles / b.size);
  const formed = 1 - 1 / Math.max(a.size, b.size);
  return BARE_TITLES_ALLOWANCE * bareShare * formed * Math.min(1, terms / TERMS_FOR_FULL_ALLOWANCE);
}

/** From 0 for reports of a paragraph to 1 for those of a line. */
export function brevityOf({ terms, size }: Cluster): number {
  if (terms.size >= TERMS_KEPT) return 0;
  // Each further report repeats some terms.
  const each = terms.size / size ** 0.75;
  return Math.max(0, Math.min(1, (TERMS_OF.long - each) / (TERMS_OF.long - TERMS_OF.brief)));
}

const gapOf = (a: Cluster, b: Cluster): number =>
  Math.min(1, Math.abs(a.meanAt - b.meanAt) / DAY_MS);

const fewnessOf = (openEvents: number): number => Math.max(0, 1 - openEvents / BUSY_EVENTS);

/** From 0 to 1. Among few events, a likeness of meaning on the same day is seldom chance. */
export const calmOf = (a: Cluster, b: Cluster, openEvents: number): number =>
  fewnessOf(openEvents) * (1 - gapOf(a, b));

/** How surely two clusters are one event: meaning, names and terms, less the time between them. */
export function likeness(
  a: Cluster,
  b: Cluster,
  { meaningWeight, rarity, openEvents }: Yardstick
): number {
  const termWeight = 1 - meaningWeight;
  const terms = termLikeness(a.terms, b.terms, rarity, ONE_TERM_DISCOUNT);
  const calm = calmOf(a, b, openEvents);
  const brevity = Math.max(brevityOf(a), brevityOf(b));
  const loosenessCost =
    LOOSENESS_COST.usual + LOOSENESS_COST.ifQuietAndLong * fewnessOf(openEvents) * (1 - brevity);
  const subjectCost = otherSubjectCost(a, b);
  const sense =
    meaningWeight * meaningLikeness(a, b, loosenessCost) -
    subjectCost -
    (areAboutOtherNames(a, b) ? OTHER_NAMES_COST : 0) -
    TIME_COST * gapOf(a, b);
  const bareAllowance = bareTitlesAllowance(a, b, terms);
  if (areInOtherCountries(a, b)) return sense + bareAllowance - OTHER_COUNTRY_COST;

  const quiet = calm * Math.max(0, meaningWeight - termWeight);
  const quietAllowance =
    quiet &&
    QUIET_ALLOWANCE *
      quiet *
      Math.min(1, termLikeness(a.terms, b.terms, rarity, 1) / TERMS_FOR_FULL_ALLOWANCE);
  // Chance likenesses of this kind grow quickly with the number of events.
  const hasText = a.bareTitles + b.bareTitles < a.size + b.size;
  const trust = hasText && subjectCost < CLEARLY_OTHER_SUBJECT ? brevity * calm ** 4 : 0;
  const circumstances = trust && trust * circumstantialLikeness(a, b, meaningWeight);
  return (
    sense +
    circumstances +
    termWeight * terms +
    Math.max(quietAllowance, bareAllowance) +
    (calm && shareMark(a, b, RARE_EVENT_MARK) ? SAME_RARE_EVENT_ALLOWANCE * calm : 0)
  );
}
