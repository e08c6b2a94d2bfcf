import { LIMITS } from '@evenbrief/core/contract/limits';

import { mainThread, SAME_SUBJECT } from '../mainThread.ts';
import { filedCategory } from './category.ts';
import { consequenceOf } from './consequence.ts';
import { isLarge, isMuchWatched } from './press.ts';
import { independentReports } from './reprints.ts';
import { isNationwide, placeDevelopment } from './scope.ts';
import { shareOf } from './shareOf.ts';
import { isLurid, isPlain } from './tone.ts';

import type { EventReport } from '../eventReports.ts';
import type { Press } from './press.ts';
import type { Place } from './scope.ts';
import type { Category } from '@evenbrief/core/contract/categories';

/** The rubric that docs/stories.md describes. */
const POINTS = {
  share: 40,
  newsrooms: 20,
  countries: 5,
  consequence: [0, 10, 18, 35],
  light: -8,
  tone: -10,
  followUp: -6,
} as const;
const MANY_NEWSROOMS = 24;
const MANY_COUNTRIES = 6;
/** Even the biggest event misses part of a large press: all of 3 publishers, but 22 of 38. */
const FULL_COVERAGE_EXPONENT = 0.85;
const MAJOR_MIN_NEWSROOMS = 3;
/** A small press cannot earn the points for many newsrooms, so its words count for more. */
const SMALL_PRESS_CREDENCE = { usual: 1.15, confirmedGraveTurn: 1.4 };
const WIDE_NEWSROOMS = 4;
const LIGHT_CATEGORIES: (Category | undefined)[] = ['sports', 'entertainment', 'celebrity'];

export interface Assessment extends Place {
  /** Significance before rounding. Its fraction breaks ties in favour of fuller reports. */
  score: number;
  points: Record<keyof typeof POINTS, number>;
  /** When each independent newsroom first reported, in milliseconds. */
  arrivals: number[];
  filed: Category | undefined;
  isLargePress: boolean;
  /** One newsroom of a large press has it, and it is no affair of a whole nation. */
  isSlight?: boolean;
  /** Why it cannot be a story, whatever its score. */
  unfit: string | undefined;
}

const towards = (count: number, full: number): number =>
  Math.min(1, Math.log(count) / Math.log(full));

function whyUnfit(
  reports: EventReport[],
  newsrooms: number,
  { scope, country }: Place,
  press: Press
): string | undefined {
  if (scope === 'local') return 'Only local feeds report it.';
  if (scope === 'national' && !press.covered.includes(country ?? ''))
    return 'It is the home news of a country that has no national coverage.';
  if (newsrooms > 1) return undefined;
  if (reports.every(({ text }) => /^(?:[^.]*…)?$/.test(text)))
    return 'Its only newsroom gives no whole sentence beyond a title.';
  if (consequenceOf(reports) < 2 && reports.every(isLurid))
    return 'Its only newsroom gives it a lurid title.';
  return undefined;
}

/** Whether others would have reported one newsroom's item too, if it mattered to its readers. */
function isSlight(reports: EventReport[], { scope, country }: Place, press: Press): boolean {
  if (scope === 'global' || !country) return true;
  const isNationalAffair = (report: EventReport): boolean =>
    isPlain(report) && isNationwide(report, country, press) && consequenceOf([report]) > 0;
  return isMuchWatched(country, press) && !reports.some(isNationalAffair);
}

function consequencePoints(
  reports: EventReport[],
  newsrooms: number,
  isLargePress: boolean
): number {
  const level = consequenceOf(reports);
  const confirmation = Math.min(1, newsrooms / MAJOR_MIN_NEWSROOMS);
  // Grave words that the rest of a large press ignores are mostly a feature's.
  const credence = isLargePress
    ? confirmation
    : SMALL_PRESS_CREDENCE[level === 3 && confirmation === 1 ? 'confirmedGraveTurn' : 'usual'];
  return Math.round(credence * POINTS.consequence[level]);
}

export function significanceOf(score: number): number {
  return Math.floor(score);
}

export function isMajor(score: number): boolean {
  return score >= LIMITS.alertSignificance;
}

/** So widely reported that a new fact counts only when several newsrooms give it. */
export function isWide({ isLargePress, arrivals }: Assessment): boolean {
  return isLargePress && arrivals.length >= WIDE_NEWSROOMS;
}

/** Weighs one or more reports of an event, oldest first, before any model is paid. */
export function assess(all: EventReport[], press: Press, earlier: EventReport[] = []): Assessment {
  const isFollowUp = independentReports(earlier).length >= MAJOR_MIN_NEWSROOMS;
  const isLargePress = isLarge(press);
  const reports = isLargePress
    ? mainThread(all, SAME_SUBJECT).toSorted((a, b) => a.at - b.at)
    : all;
  const independent = independentReports(reports);
  // A reprint must not move any part of the score, so each text is read once.
  const originals = reports.filter(
    (report) => report.newsroom === report.publisher || independent.includes(report)
  );
  const filed = filedCategory(reports);
  const fullCoverage = Math.max(MAJOR_MIN_NEWSROOMS, press.publishers ** FULL_COVERAGE_EXPONENT);
  const countries = new Set(independent.map((report) => report.publisherCountry));
  const points = {
    share: Math.round(POINTS.share * towards(1 + independent.length, 1 + fullCoverage)),
    newsrooms: Math.round(POINTS.newsrooms * towards(independent.length, MANY_NEWSROOMS)),
    countries: Math.round(POINTS.countries * towards(countries.size, MANY_COUNTRIES)),
    consequence:
      filed === 'sports' ? 0 : consequencePoints(originals, independent.length, isLargePress),
    light: LIGHT_CATEGORIES.includes(filed) ? POINTS.light : 0,
    tone: Math.round(POINTS.tone * shareOf(originals, (report) => !isPlain(report))),
    followUp: isFollowUp ? POINTS.followUp : 0,
  };

  const dated = independentReports(reports.filter((report) => report.hasTrustedDate));
  const ceiling = dated.length >= MAJOR_MIN_NEWSROOMS ? 100 : LIMITS.alertSignificance - 1;
  const total = Object.values<number>(points).reduce((sum, each) => sum + each);
  const longestText = Math.max(...independent.map(({ text }) => text.length));
  const place = placeDevelopment(reports, isFollowUp ? earlier : [], press);
  return {
    ...place,
    score: Math.max(0, Math.min(total, ceiling)) + longestText / (longestText + 200),
    points,
    arrivals: independent.map(({ at }) => at),
    filed,
    isLargePress,
    isSlight: isLargePress && independent.length === 1 && isSlight(reports, place, press),
    unfit: whyUnfit(reports, independent.length, place, press),
  };
}

/** One newsroom's item in a large press, which is not worth a second call to the model. */
export function isMinor({ assessment, score }: { assessment: Assessment; score: number }): boolean {
  return assessment.isLargePress && assessment.arrivals.length === 1 && !isMajor(score);
}
