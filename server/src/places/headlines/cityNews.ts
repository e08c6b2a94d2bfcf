import { wordSet } from '@evenbrief/core/editorial/text/wordList';

import { findTown, townsCalled } from '../cities/gazetteer.ts';
import { feedsOf } from '../cities/localFeeds.ts';
import { bareAreaName, nameKey, newsName } from '../cities/placeNames.ts';
import { findMention, namePattern, plainLetters } from './mentions.ts';
import { createNamesakeTest } from './namesakes.ts';
import { carriedElsewhere, newsFrom, newsWithAnyName } from './recentNews.ts';
import { createWiderNewsTest, desksOf } from './widerNews.ts';

import type { Context } from '../../services.ts';
import type { Address, Gazetteer } from '../cities/gazetteer.ts';
import type { Town } from '../cities/geonames.ts';
import type { FeedPlace } from '../cities/localFeeds.ts';
import type { Candidate } from './recentNews.ts';

/** From this size, a city's name on its own is taken to mean the city. */
const WELL_KNOWN_POPULATION = 100_000;
/** Cities of that size whose names are more often a word, a person or a government. */
const EVERYDAY_NAMES = wordSet(
  `Aurora Austin Batman Buffalo Charlotte Columbia Concord Derby Elizabeth Eugene Hamilton Independence
  Jackson Kennedy Lincoln Madison Man Mary Mobile Nice Norman Orange Reading Sale Split Surprise Tours
  Tyler Van Victoria Warren Ankara Beijing Brussels Kyiv Moscow Pyongyang Tehran Washington`
);

/**
 * News of the place comes before news that only names it. These go by how an article uses the name:
 * as a place, on its own, or as part of another name, such as a team's.
 */
const RELEVANCE = {
  local: { place: 1, name: 0.8, unnamed: 0.7, none: 0.3 },
  inTitle: { place: 0.6, name: 0.3, none: 0 },
  inText: { place: 0.2, name: 0.08, none: 0 },
};
/** Sports pages use a city's name for its teams. */
const SPORTS_WEIGHT = 0.15;
const SPORTS_DESK =
  /^(sports?|football|soccer|cricket|rugby(-\w+)?|basketball|baseball|hockey|nfl|nba|mlb|nhl|afl|nrl)$/i;

interface City {
  address: Address;
  town: Town | undefined;
  feeds: FeedPlace[];
  names: string[];
}

const textOf = ({ title, text }: Candidate): string => plainLetters(`${title}\n${text}`);

function ranked(article: Candidate, relevance: number): Candidate {
  const isSport = desksOf(article).some((desk) => SPORTS_DESK.test(desk));
  return { ...article, relevance: isSport ? relevance * SPORTS_WEIGHT : relevance };
}

/** The city in "Paris, Texas", or in a bare name that has a local feed and no better-known meaning. */
export function cityMeantBy(
  text: string,
  gazetteer: Gazetteer,
  feeds: FeedPlace[]
): Address | undefined {
  const [name = '', region] = text.split(/ ?, ?/);
  if (region) return gazetteer.areaKeys.has(nameKey(region)) ? { name, region } : undefined;

  const largest = findTown(gazetteer, { name });
  if (largest && largest.population >= WELL_KNOWN_POPULATION)
    return EVERYDAY_NAMES.has(newsName(largest)) ? undefined : { name };
  const feed = feeds.find(({ city }) => nameKey(city) === nameKey(name));
  return feed && { name, region: feed.region, country: feed.country };
}

/** Makes the search for one city's news: its own feeds' local items, and others' that name it. */
export function createCityNews(
  context: Context,
  gazetteer: Gazetteer,
  feedPlaces: FeedPlace[]
): (address: Address) => Promise<Candidate[] | undefined> {
  const isWiderNews = createWiderNewsTest(gazetteer);

  async function fromLocalFeeds({ feeds, names }: City): Promise<Candidate[]> {
    if (feeds.length === 0) return [];
    const pattern = namePattern(names, 'g');
    const named: Candidate[] = [];
    const unnamed: Candidate[] = [];
    for (const article of await newsFrom(context, feeds)) {
      // "… appeared first on Leeds Mercury" does not make an item local.
      const text = textOf(article).replaceAll(plainLetters(article.publisher), '');
      if (text.search(pattern) >= 0)
        named.push(ranked(article, RELEVANCE.local[findMention(text, pattern)]));
      else if (!isWiderNews(article, text)) unnamed.push(ranked(article, RELEVANCE.local.unnamed));
    }
    const shared = await carriedElsewhere(
      context,
      unnamed.map(({ id }) => id)
    );
    return [...named, ...unnamed.filter(({ id }) => !shared.has(id))];
  }

  async function fromOtherFeeds({ address, town, names }: City): Promise<Candidate[]> {
    const pattern = namePattern(names, 'g');
    const keys = new Set(names.map(nameKey));
    const region = bareAreaName(town?.region.name ?? address.region ?? '');
    const regionPattern = namePattern(keys.has(nameKey(region)) ? [] : [region], 'i');
    // A place that the gazetteer lacks is known only by its region.
    const meansTown = town
      ? createNamesakeTest(gazetteer, town, names)
      : (_: Candidate, text: string) =>
          regionPattern.test(text) || townsCalled(gazetteer, address.name).length === 0;
    const isWellKnown =
      town && town.population >= WELL_KNOWN_POPULATION && !EVERYDAY_NAMES.has(newsName(town));

    function isAboutCity(article: Candidate): boolean {
      // The city's own feeds are judged above, and a namesake's feeds mean the namesake.
      if (article.city !== null && keys.has(nameKey(article.city))) return false;
      const text = textOf(article);
      const mention = findMention(text, pattern);
      const isPlace =
        mention === 'place' || (mention === 'name' && (isWellKnown || regionPattern.test(text)));
      return isPlace && meansTown(article, text);
    }

    return (await newsWithAnyName(context, names)).filter(isAboutCity).map((article) => {
      const isInTitle = plainLetters(article.title).search(pattern) >= 0;
      const mention = findMention(textOf(article), pattern);
      return ranked(article, RELEVANCE[isInTitle ? 'inTitle' : 'inText'][mention]);
    });
  }

  return async (address) => {
    const town = findTown(gazetteer, address);
    const feeds = feedsOf(feedPlaces, address, town);
    if (!town && feeds.length === 0 && !address.region) return undefined;

    const spellings = [
      ...(town ? [town.name, newsName(town)] : [address.name]),
      ...feeds.map(({ city }) => city),
    ];
    const city = { address, town, feeds, names: [...new Set(spellings)] };
    return (await Promise.all([fromLocalFeeds(city), fromOtherFeeds(city)])).flat();
  };
}
