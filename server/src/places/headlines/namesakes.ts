import { townsCalled } from '../cities/gazetteer.ts';
import { bareAreaName, nameKey } from '../cities/placeNames.ts';
import { namePattern, plainLetters } from './mentions.ts';

import type { Gazetteer } from '../cities/gazetteer.ts';
import type { Area, Town } from '../cities/geonames.ts';
import type { Candidate } from './recentNews.ts';

/** How much larger a town looks in an article that names, or comes from, its country or region. */
const COUNTRY_WEIGHT = 10;
const REGION_WEIGHT = 300;
/** An unqualified name means a town only if that looks this many times larger than any other. */
const CLEAR_LEAD = 2;
/** A smaller town is outshone by a country or region of its name, as Lebanon, Ohio is. */
const OUTSHONE_BELOW = 300_000;

const spelling = (area: Area): string => plainLetters(bareAreaName(area.name));

/**
 * Makes the test of whether an article that uses one of `names` means `town`, and not another
 * place of that name. `text` is the article's title and text in plain letters.
 */
export function createNamesakeTest(
  gazetteer: Gazetteer,
  town: Town,
  names: string[]
): (article: Candidate, text: string) => boolean {
  const keys = names.map(nameKey);
  const towns = [...new Set([town, ...names.flatMap((name) => townsCalled(gazetteer, name))])];
  const areas = towns.flatMap(({ region, nation }) => [spelling(region), spelling(nation)]);
  const areaPattern = namePattern(
    [...new Set(areas)].filter((area) => !keys.includes(nameKey(area))),
    'g'
  );
  // "Paris, Texas", "London, Ont." and "Portland, ME".
  const qualifier = new RegExp(`${namePattern(names).source}, ([A-Z][A-Za-z.]+)`);
  const isOutshone =
    town.population < OUTSHONE_BELOW &&
    keys.some(
      (key) =>
        gazetteer.areaKeys.has(key) && ![...town.region.keys, ...town.nation.keys].includes(key)
    );

  function qualifiedBy(word: string): Town[] | undefined {
    const typed = nameKey(word);
    const fits = (key: string): boolean =>
      word.endsWith('.') ? key.startsWith(typed) : key === typed;
    const meant = towns.filter(
      ({ region, nation }) => region.keys.some(fits) || nameKey(nation.name) === typed
    );
    return meant.length > 0 || (typed.length > 3 && gazetteer.areaKeys.has(typed))
      ? meant
      : undefined;
  }

  return (article, text) => {
    const named = new Set(text.match(areaPattern));
    function weight({ country, region, nation }: Town): number {
      const isHome = country === article.publisherCountry;
      if (
        named.has(spelling(region)) ||
        (isHome && region.keys.includes(nameKey(article.region ?? '')))
      )
        return REGION_WEIGHT;
      return isHome || named.has(spelling(nation)) ? COUNTRY_WEIGHT : 1;
    }

    const word = qualifier.exec(text)?.[1];
    const qualified = word ? qualifiedBy(word) : undefined;
    if (qualified ? !qualified.includes(town) : isOutshone && weight(town) < REGION_WEIGHT)
      return false;
    const own = town.population * weight(town);
    return (qualified ?? towns).every(
      (other) => other === town || own >= CLEAR_LEAD * other.population * weight(other)
    );
  };
}
