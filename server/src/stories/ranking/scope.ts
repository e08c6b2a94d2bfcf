import { COUNTRY_NAMES } from './countriesNamed.ts';
import { cluesOf, countryInAddress, leadOf } from './placeReport.ts';
import { isLarge, isMuchWatched, wordsOfTitle } from './press.ts';
import { shareOf } from './shareOf.ts';

import type { Article } from '../../storage/schema/articles.ts';
import type { Placeable } from './placeReport.ts';
import type { Press } from './press.ts';

/** A country in the title weighs 1. This is for one in the text, a desk's or a well-known name's. */
const WEIGHT_OF_HINT = 0.7;
/** A paper seldom names its own country, so a report that names none is probably home news. */
const WEIGHT_OF_SILENCE = 0.5;
/** A leader's name says less in a title that names another country. */
const WEIGHT_OF_NAME_ABROAD = 0.6;
const MIN_COUNTRY_SHARE = 0.25;
/** A second country with this much of the first one's weight is as much the subject. */
const RIVAL_SHARE = 0.75;
/** An event concerns each country that has this weight in the average report. */
const CONCERNED_SHARE = 0.6;
/**
 * A home story is world news when this share of its publishers is abroad, in this share of the other
 * countries that have publishers.
 */
const CARRIED_ABROAD = [
  { publishers: 0.65, countries: 0.2 },
  { publishers: 0.4, countries: 1 / 3 },
];
/** News that concerns a second country needs only so many foreign countries to carry it. */
const CARRIED_ABROAD_IF_SHARED = 3;
/** How many publishers of a large press make one country's news the world's, whatever their desks. */
const WORLD_COVERAGE = { ifMuchWatched: 8, ifOnlyAbroad: 4, ifFollowingWorldNews: 12 };
const MIN_CITIES = 3;

/** Stands among country codes for a part of the world, or a body of many countries. */
const MANY_COUNTRIES = '*';
const WORLD_NAMES =
  /\b(UN|U\.N|United Nations|NATO|Nato|EU|OPEC|Opec|BRICS|G7|G20|OECD|World (Bank|Health|Trade)|International (Criminal )?Court|Europe|Eurozone|Asia|(?<!South )Africa|Middle East|(Latin|South|Central) America|Arctic|Antarctica?|(?<![Rr]are )[Ee]arth|[Gg]lobal(ly)?|[Ww]orldwide)\b/;

/** Other countries have these too, but a paper that means another's says whose. */
const HOME_INSTITUTIONS: Record<string, RegExp> = {
  US: /\b(Senate|Senator|Congress|House|Supreme Court|Medicare|Medicaid|Pentagon|Fed|[Ff]ederal)\b/,
  GB: /\b(MPs?|Commons|Lords|Chancellor|Labour|NHS|Home Office|Treasury)\b/,
};
const WHOLE_NATION =
  /\b(U\.?[SK]|America|Americans|Britain|Britons|England|Scotland|Wales|Northern Ireland|[Gg]overnment|[Mm]inist(ers?|ry)|[Pp]arliament|[Nn]ationwide|[Bb]udget)\b/;

const FOREIGN_MONEY: Record<string, RegExp> = { US: /[£€]/, GB: /^[^£]*[$€][^£]*$/ };

type Report = Placeable & Pick<Article, 'publisher' | 'city'>;

export interface Place {
  /** Local news is left to the phone, which builds it for the reader's own cities. */
  scope: 'global' | 'national' | 'local';
  country: string | null;
}

const isWorldNews = (report: Report): boolean => cluesOf(report).isWorldNews;

const countriesOfNames = ({ title }: Report, press: Press): string[] =>
  wordsOfTitle(title).flatMap((word) => press.names.get(word) ?? []);

/** The last part of an address often has the place that its title leaves out. */
function countryInSlug({ url, title }: Report): string | undefined {
  const inTitle = new Set(title.toLowerCase().match(/[a-z]+/g));
  const words = URL.parse(url)?.pathname.split(/\W+/) ?? [];
  return countryInAddress(words.filter((word) => !inTitle.has(word)));
}

function countryWeights(
  report: Report,
  press: Press,
  home: string | undefined
): Map<string, number> {
  const { title, publisherCountry } = report;
  const { inTitle, inLead, desk } = cluesOf(report);
  const weights = new Map<string, number>();
  for (const code of countriesOfNames(report, press))
    weights.set(code, inTitle.size > 0 ? WEIGHT_OF_NAME_ABROAD : WEIGHT_OF_HINT);
  for (const code of [...inLead, ...(desk ? [desk] : [])]) weights.set(code, WEIGHT_OF_HINT);
  for (const code of inTitle) weights.set(code, 1);
  if (WORLD_NAMES.test(title)) weights.set(MANY_COUNTRIES, 1);
  if (weights.size > 0) return weights;

  const isHomeNews =
    publisherCountry === home && (!isWorldNews(report) || HOME_INSTITUTIONS[home]?.test(title));
  const implied = countryInSlug(report) ?? (isHomeNews && home);
  return implied ? weights.set(implied, WEIGHT_OF_SILENCE) : weights;
}

/** The country of most publishers, unless a desk or a currency shows that they write of another. */
function presumedHome(reports: Report[]): string | undefined {
  const homes = homesOf(reports);
  const home = homes.find((code) => shareOf(homes, (other) => other === code) > 0.5);
  const isElsewhere = (report: Report): boolean =>
    (cluesOf(report).desk ?? home) !== home ||
    Boolean(FOREIGN_MONEY[home ?? '']?.test(`${report.title} ${leadOf(report)}`));
  return shareOf(reports, isElsewhere) < 1 / 3 ? home : undefined;
}

/** Each country's weight in the average report, the weightiest first. */
function weighCountries(reports: Report[], press: Press): [code: string, share: number][] {
  const home = presumedHome(reports);
  const shares = new Map<string, number>();
  for (const [code, weight] of reports.flatMap((each) => [...countryWeights(each, press, home)]))
    shares.set(code, (shares.get(code) ?? 0) + weight / reports.length);
  return [...shares].sort((a, b) => b[1] - a[1]);
}

/** The country of each publisher, once for each. */
const homesOf = (reports: Report[]): string[] => [
  ...new Map(reports.map((each) => [each.publisher, each.publisherCountry])).values(),
];

/** Whether the rest of the world takes up news of this one country. */
function isCarriedAbroad(country: string, reports: Report[], press: Press): boolean {
  const homes = homesOf(reports);
  const abroad = homes.filter((home) => home !== country);
  // Countries are counted, not publishers, so that one country's large press cannot make news global.
  const foreignCountries = new Set(abroad).size;
  const isOnlyAbroad = abroad.length === homes.length || !press.covered.includes(country);
  if (!isLarge(press)) {
    if (isOnlyAbroad) return true;
  } else if (isMuchWatched(country, press)) {
    if (homes.length < WORLD_COVERAGE.ifMuchWatched) return false;
  } else if (isOnlyAbroad) {
    if (homes.length >= WORLD_COVERAGE.ifOnlyAbroad || shareOf(reports, isWorldNews) >= 0.5)
      return true;
  }

  if (isLarge(press) && foreignCountries < 2) return false;
  return CARRIED_ABROAD.some(
    ({ publishers, countries }) =>
      abroad.length >= publishers * homes.length &&
      foreignCountries >= countries * (press.countries - 1)
  );
}

/** Whether news that also concerns others is between them, and not just home news that names them. */
function isInternational(country: string, others: string[], reports: Report[]): boolean {
  if (others.length === 0) return false;
  const isOthersDeed = ({ title }: Report): boolean =>
    COUNTRY_NAMES.some(({ code, names }) => code !== country && title.startsWith(`${names[0]} `));
  const foreignCountries = new Set(homesOf(reports).filter((home) => home !== country)).size;
  const worldShare = shareOf(reports, isWorldNews);
  return (
    (foreignCountries > 0 ? worldShare >= 0.5 : worldShare > 0.5) ||
    shareOf(reports, isOthersDeed) > 0.5 ||
    foreignCountries + Math.ceil(worldShare) + others.length - 1 >= CARRIED_ABROAD_IF_SHARED
  );
}

function placeEvent(reports: Report[], press: Press): Place {
  const homes = homesOf(reports);
  const homeShare = (code: string): number => shareOf(homes, (home) => home === code);
  const weighed = weighCountries(reports, press);
  const weighing = (least: number): string[] =>
    weighed.flatMap(([code, share]) => (share >= least ? code : []));
  const subjects = weighing(Math.max(MIN_COUNTRY_SHARE, RIVAL_SHARE * (weighed[0]?.[1] ?? 0)));
  const isHome = (code: string): boolean =>
    homeShare(code) > 1 / 3 || shareOf(reports, (report) => cluesOf(report).desk === code) >= 0.5;
  const country =
    subjects.find((code) => code !== MANY_COUNTRIES && (subjects.length === 1 || isHome(code))) ??
    null;

  const isLocal =
    reports.every(({ reach }) => reach === 'local') &&
    new Set(reports.map(({ city }) => city)).size < MIN_CITIES;
  if (isLocal) return { scope: 'local', country };

  const others = weighing(CONCERNED_SHARE).filter((code) => code !== country);
  const isGlobal =
    !country ||
    isCarriedAbroad(country, reports, press) ||
    isInternational(country, others, reports);
  return { scope: isGlobal ? 'global' : 'national', country };
}

/** Readers abroad who were told of an event also get its next big turn. */
export function placeDevelopment(reports: Report[], earlier: Report[], press: Press): Place {
  const place = placeEvent(reports, press);
  const staysGlobal =
    earlier.length > 0 &&
    homesOf(reports).length >= WORLD_COVERAGE.ifFollowingWorldNews &&
    placeEvent(earlier, press).scope === 'global';
  return staysGlobal ? { ...place, scope: 'global' } : place;
}

/** Whether a national desk filed it, or its title is on the country, its institutions or its leaders. */
export function isNationwide(report: Report, country: string, press: Press): boolean {
  const { desk, inTitle } = cluesOf(report);
  if (inTitle.values().some((code) => code !== country)) return false;
  return (
    desk === country ||
    WHOLE_NATION.test(report.title) ||
    HOME_INSTITUTIONS[country]?.test(report.title) ||
    countriesOfNames(report, press).includes(country)
  );
}
