import { foldedWords } from '@evenbrief/core/filtering/phrases';
import countries from 'world-countries/countries.json' with { type: 'json' };

const SPOKEN_NAMES: Record<string, string> = {
  CD: 'Democratic Republic of the Congo',
  PS: 'Palestinian territories',
  TR: 'Turkey',
  VA: 'Vatican',
};
const OTHER_NAMES: Record<string, string[]> = {
  US: ['US', 'U.S', 'USA'],
  GB: ['UK', 'U.K', 'Britain', 'England', 'Scotland', 'Wales'],
  PS: ['Gaza', 'West Bank'],
  TR: ['Turkey'],
};
const TAKES_ARTICLE =
  /^United |Republic|Islands$|territories|^(?:Netherlands|Philippines|Bahamas|Maldives|Gambia|Comoros|Seychelles|Vatican)$/;

const PLACES = new Map(
  countries.map(({ cca2, name, demonyms, region, subregion }) => {
    const spoken = SPOKEN_NAMES[cca2] ?? name.common;
    const names = [name.common, demonyms.eng.m, ...(OTHER_NAMES[cca2] ?? [])].filter(Boolean);
    return [
      cca2,
      {
        name: TAKES_ARTICLE.test(spoken) ? `the ${spoken}` : spoken,
        // Asia is too wide for its stories to feel related.
        region: region === 'Asia' ? subregion : region,
        words: new Set([name.common, demonyms.eng.m].flatMap(foldedWords)),
        mention: new RegExp(`\\b(?:${names.map(RegExp.escape).join('|')})s?\\b`),
      },
    ];
  })
);

/** As in "Now to the Netherlands". Undefined for a code that is no country's. */
export const spokenName = (country: string): string | undefined => PLACES.get(country)?.name;

export const regionOf = (country: string): string | undefined => PLACES.get(country)?.region;

/** Whether a word, in lower case, is part of the country's name or its people's. */
export const isCountryWord = (word: string, country: string): boolean =>
  PLACES.get(country)?.words.has(word) ?? false;

/** Whether the text has the country's name, or its people's. */
export const namesCountry = (text: string, country: string): boolean =>
  PLACES.get(country)?.mention.test(text) ?? false;
