import { countriesNamed, COUNTRY_NAMES } from './countriesNamed.ts';
import { wordsOfTitle } from './press.ts';
import { shareOf } from './shareOf.ts';

import type { Article } from '../../storage/schema/articles.ts';
import type { Press } from './press.ts';

const LEAD_LENGTH = 300;
const WEIGHT_IN_TEXT = 0.7;
/** A paper seldom names its own country, so a report that names none is probably home news. */
const WEIGHT_OF_SILENCE = 0.5;
const MIN_COUNTRY_SHARE = 0.25;
/** A second country with this much of the first one's weight makes an event international. */
const RIVAL_SHARE = 0.75;
/**
 * A home story is world news when this share of its publishers is abroad, in this share of the other
 * countries that have publishers. A few foreign papers carry much of a big country's home news.
 */
const CARRIED_ABROAD = [
  { publishers: 0.65, countries: 0.2 },
  { publishers: 0.4, countries: 1 / 3 },
];
/** News that concerns a second country needs only so many foreign countries to carry it. */
const CARRIED_ABROAD_IF_SHARED = 3;
const MIN_CITIES = 3;

const WORLD_DESK = /\/(world|world-news|international|global)\//;

/** Stands among country codes for a part of the world, or a body of many countries. */
const MANY_COUNTRIES = '*';
const WORLD_NAMES =
  /\b(UN|U\.N|United Nations|NATO|Nato|EU|OPEC|Opec|BRICS|G20|World (Bank|Health|Trade)|International (Criminal )?Court|Europe|Eurozone|Asia|(?<!South )Africa|Middle East|(Latin|South|Central) America|Arctic|Antarctica?)\b/;

/** Other countries have these too, but a paper that means another's says whose. */
const HOME_INSTITUTIONS: Record<string, RegExp> = {
  US: /\b(Senate|Senator|Congress|House|Supreme Court|Medicare|[Ff]ederal)\b/,
  GB: /\b(MPs?|Commons|Lords|Chancellor|Labour)\b/,
};

const FOREIGN_MONEY: Record<string, RegExp> = { US: /[£€]/, GB: /[$€]/ };

type Placeable = Pick<
  Article,
  'title' | 'text' | 'url' | 'publisher' | 'publisherCountry' | 'reach' | 'city'
>;

export interface Place {
  /** Local news is left to the phone, which builds it for the reader's own cities. */
  scope: 'global' | 'national' | 'local';
  country: string | null;
}

const isWorldNews = ({ reach, url }: Placeable): boolean =>
  reach === 'global' || WORLD_DESK.test(url);

/** An address often has the desk or the place that a title leaves out: /australia-news/. */
function countriesInAddress({ url, title }: Placeable): Set<string> {
  const inTitle = new Set(title.toLowerCase().match(/[a-z]+/g));
  const words = (URL.parse(url)?.pathname.split(/\W+/) ?? []).filter((word) => !inTitle.has(word));
  return countriesNamed(
    words.join(' ').replace(/\b(u[sk]\b|[a-z])/g, (start) => start.toUpperCase())
  );
}

/** `homeShare` gives the share of the event's publishers that are in a country. */
function countryWeights(
  report: Placeable,
  press: Press,
  homeShare: (code: string) => number
): Map<string, number> {
  const { title, publisherCountry } = report;
  const lead = report.text.slice(0, LEAD_LENGTH);
  const weights = new Map<string, number>();
  for (const code of countriesNamed(lead)) weights.set(code, WEIGHT_IN_TEXT);
  for (const code of countriesNamed(title)) weights.set(code, 1);
  if (WORLD_NAMES.test(title)) weights.set(MANY_COUNTRIES, 1);
  if (weights.size > 0) return weights;

  const [hinted] = countriesInAddress(report);
  if (hinted) return weights.set(hinted, WEIGHT_OF_SILENCE);

  const isHomeNews =
    (!isWorldNews(report) || HOME_INSTITUTIONS[publisherCountry]?.test(title)) &&
    homeShare(publisherCountry) > 0.5 &&
    !FOREIGN_MONEY[publisherCountry]?.test(title);
  const [implied = isHomeNews && publisherCountry] = wordsOfTitle(title).flatMap(
    (word) => press.names.get(word) ?? []
  );
  return implied ? weights.set(implied, WEIGHT_OF_SILENCE) : weights;
}

/** The countries that the event is mainly about, the likeliest first. */
function subjectCountries(reports: Map<string, number>[]): string[] {
  const shares = new Map<string, number>();
  for (const [code, weight] of reports.flatMap((weights) => [...weights])) {
    shares.set(code, (shares.get(code) ?? 0) + weight / reports.length);
  }
  const least = Math.max(MIN_COUNTRY_SHARE, RIVAL_SHARE * Math.max(...shares.values()));
  return [...shares]
    .filter(([, share]) => share >= least)
    .sort((a, b) => b[1] - a[1])
    .map(([code]) => code);
}

export function placeEvent(reports: Placeable[], press: Press): Place {
  const homes = [
    ...new Map(reports.map((each) => [each.publisher, each.publisherCountry])).values(),
  ];
  const homeShare = (code: string): number => shareOf(homes, (home) => home === code);
  const subjects = subjectCountries(
    reports.map((report) => countryWeights(report, press, homeShare))
  );
  const country =
    subjects.find(
      (code) => code !== MANY_COUNTRIES && (subjects.length === 1 || homeShare(code) > 1 / 3)
    ) ?? null;

  const isLocal =
    reports.every(({ reach }) => reach === 'local') &&
    new Set(reports.map(({ city }) => city)).size < MIN_CITIES;
  if (isLocal) return { scope: 'local', country };
  if (!country || !press.covered.includes(country) || homeShare(country) === 0)
    return { scope: 'global', country };

  // Countries are counted, not publishers, so that one country's large press cannot make news global.
  const foreignCountries = new Set(homes.filter((home) => home !== country)).size;
  const isCarriedAbroad = CARRIED_ABROAD.some(
    ({ publishers, countries }) =>
      1 - homeShare(country) >= publishers && foreignCountries >= countries * (press.countries - 1)
  );
  const isOthersDeed = ({ title }: Placeable): boolean =>
    COUNTRY_NAMES.some(({ code, names }) => code !== country && title.startsWith(`${names[0]} `));
  const isInternational =
    subjects.length > 1 &&
    (shareOf(reports, isWorldNews) >= 0.5 ||
      shareOf(reports, isOthersDeed) > 0.5 ||
      foreignCountries >= CARRIED_ABROAD_IF_SHARED);
  return { scope: isCarriedAbroad || isInternational ? 'global' : 'national', country };
}
