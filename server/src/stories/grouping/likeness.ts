import { DAY_MS } from '@evenbrief/core/contract/time';

import { COUNTRY_MARK, NAME_MARK, NAMED_BY_TITLE, PLACED_BY_TITLE } from './cluster.ts';

import type { Cluster } from './cluster.ts';

const LOOSENESS_COST = 0.5;
/** What a day or more between two clusters takes from their likeness. */
const TIME_COST = 0.1;
/** Two earthquakes, or two cuts in interest rates, differ in little but the place. */
const OTHER_COUNTRY_COST = 0.25;
/** Two firms' job cuts, or fires in two towns, can differ in nothing but the name. */
const OTHER_NAMES_COST = 0.4;
/** Unrelated events can share one weighty term, such as a town or a company. */
const ONE_TERM_DISCOUNT = 0.6;
/** Titles alone have less in common than titles with text. This makes up for it. */
const BARE_TITLES_ALLOWANCE = 0.22;
const QUIET_ALLOWANCE = 0.16;
const BUSY_EVENTS = 400;
const TERMS_FOR_FULL_ALLOWANCE = 0.1;

interface Yardstick {
  meaningWeight: number;
  openEvents: number;
  rarity(term: string): number;
}

function meaningLikeness(a: Cluster, b: Cluster): number {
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
  return (product / lengths) * tightness ** LOOSENESS_COST;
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
  return (
    a.terms.has(PLACED_BY_TITLE) &&
    b.terms.has(PLACED_BY_TITLE) &&
    !a.terms.keys().some((term) => term[0] === COUNTRY_MARK && b.terms.has(term))
  );
}

function areAboutOtherNames(a: Cluster, b: Cluster): boolean {
  const mentions = (one: Cluster, other: Cluster): boolean =>
    other.terms.keys().some((term) => term[0] === NAME_MARK && one.terms.has(term.slice(1)));
  return (
    a.terms.has(NAMED_BY_TITLE) && b.terms.has(NAMED_BY_TITLE) && !mentions(a, b) && !mentions(b, a)
  );
}

/** It needs shared terms, and an event that several titles have formed without it. */
function bareTitlesAllowance(a: Cluster, b: Cluster, terms: number): number {
  const bareShare = (a.bareTitles / a.size) * (b.bareTitles / b.size);
  const formed = 1 - 1 / Math.max(a.size, b.size);
  return BARE_TITLES_ALLOWANCE * bareShare * formed * Math.min(1, terms / TERMS_FOR_FULL_ALLOWANCE);
}

/** How surely two clusters are one event: meaning, names and terms, less the time between them. */
export function likeness(
  a: Cluster,
  b: Cluster,
  { meaningWeight, rarity, openEvents }: Yardstick
): number {
  const termWeight = 1 - meaningWeight;
  const terms = termLikeness(a.terms, b.terms, rarity, ONE_TERM_DISCOUNT);
  const gap = Math.min(1, Math.abs(a.meanAt - b.meanAt) / DAY_MS);
  // Among few events, a likeness of meaning on the same day is seldom chance.
  const quiet =
    Math.max(0, 1 - openEvents / BUSY_EVENTS) * Math.max(0, meaningWeight - termWeight) * (1 - gap);
  const quietAllowance =
    quiet &&
    QUIET_ALLOWANCE *
      quiet *
      Math.min(1, termLikeness(a.terms, b.terms, rarity, 1) / TERMS_FOR_FULL_ALLOWANCE);
  return (
    meaningWeight * meaningLikeness(a, b) +
    termWeight * terms +
    Math.max(quietAllowance, bareTitlesAllowance(a, b, terms)) -
    (areInOtherCountries(a, b) ? OTHER_COUNTRY_COST : 0) -
    (areAboutOtherNames(a, b) ? OTHER_NAMES_COST : 0) -
    TIME_COST * gap
  );
}
