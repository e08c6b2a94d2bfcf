import { LIMITS } from '@evenbrief/core/contract/limits';

import { CONFIRMING_NEWSROOMS } from '../clusters/dueWork.ts';
import { independentReports } from '../clusters/reprints.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { StoryReport } from './storyReports.ts';

const POINTS_PER_CONSEQUENCE = 7;
const COVERAGE_POINTS = 30;
/** Below this, no coverage takes a story to an alert. */
export const LEAST_MAJOR_CONSEQUENCE = Math.ceil(
  (LIMITS.alertSignificance - COVERAGE_POINTS) / POINTS_PER_CONSEQUENCE
);
/** No event is reported by every publisher, so this many newsrooms earn full marks. */
const FULL_COVERAGE = { home: 12, world: 60 };
/** World news ranks against every country's, so its own country's attention counts for less. */
const HOME_WEIGHT_IN_WORLD_NEWS = 0.8;
const WORLD_NEWS = { consequence: 7, otherCountries: 5 };

type Labels = Pick<StoryRecord, 'scope' | 'country' | 'consequence'>;
type Counted = Pick<
  StoryReport,
  'publisher' | 'publisherCountry' | 'newsroom' | 'hasTrustedDate' | 'consequence'
>;

/** The second newsroom adds more than the tenth. */
const shareOf = (newsrooms: number, full: number): number =>
  Math.min(1, Math.log1p(newsrooms) / Math.log1p(Math.max(CONFIRMING_NEWSROOMS, full)));

/** From 0 to 1: how widely it is reported in its own country's press or the world's, whichever is more. */
export function coverageOf(
  { scope, country }: Omit<Labels, 'consequence'>,
  reports: Counted[],
  catalog: Catalog
): number {
  const press = catalog.filter(
    ({ commentary, feeds }) => !commentary && feeds.some(({ reach }) => reach !== 'local')
  );
  const homePress = press.filter((publisher) => publisher.country === country);
  const homeReports = reports.filter(({ publisherCountry }) => publisherCountry === country);
  const home = shareOf(
    independentReports(scope === 'national' ? reports : homeReports).length,
    Math.min(FULL_COVERAGE.home, homePress.length)
  );
  const world = shareOf(
    independentReports(reports).length,
    Math.min(FULL_COVERAGE.world, press.length / 2)
  );
  return scope === 'national' ? home : Math.max(world, HOME_WEIGHT_IN_WORLD_NEWS * home);
}

/** Grave domestic news that the press of many other countries reports is world news too. */
export function leadsAbroad({ country, consequence }: Labels, reports: Counted[]): boolean {
  const countries = new Set(reports.map(({ publisherCountry }) => publisherCountry));
  countries.delete(country ?? '');
  return consequence >= WORLD_NEWS.consequence && countries.size >= WORLD_NEWS.otherCountries;
}

/** The highest consequence that three independent newsrooms with trustworthy dates bear out. */
function confirmedConsequence(reports: Counted[]): number {
  const ranked = reports
    .filter(({ hasTrustedDate }) => hasTrustedDate)
    .toSorted((a, b) => b.consequence - a.consequence);
  return independentReports(ranked)[CONFIRMING_NEWSROOMS - 1]?.consequence ?? 0;
}

/** The editor's word alone takes a story no higher than just below an alert. */
export function significanceOf(
  labels: Labels,
  reports: Counted[],
  catalog: Catalog,
  confirming: Counted[] = reports
): number {
  const coveragePoints = COVERAGE_POINTS * coverageOf(labels, reports, catalog);
  const score = (consequence: number): number =>
    Math.round(POINTS_PER_CONSEQUENCE * consequence + coveragePoints);
  const ceiling = Math.max(LIMITS.alertSignificance - 1, score(confirmedConsequence(confirming)));
  return Math.min(score(labels.consequence), ceiling);
}
