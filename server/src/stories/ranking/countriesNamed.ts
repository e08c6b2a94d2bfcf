import { withoutAccents } from '@evenbrief/core/filtering/phrases';
import countries from 'world-countries/countries.json' with { type: 'json' };

import { MISLEADING_NAMES, PLACE_NAMES } from './placeNames.ts';

const LONGEST_NAME_WORDS = 4;
/** The capitals of smaller countries are often somebody's name: Victoria, Kingston, Hamilton. */
const CAPITAL_MIN_AREA_KM2 = 10_000;
const TERRITORIES = ['HK', 'TW', 'PS', 'XK', 'GL'];

/** Each country's name, adjective and capital. */
export const COUNTRY_NAMES = countries
  .filter(({ cca2, independent }) => independent || TERRITORIES.includes(cca2))
  .map(({ cca2, name, demonyms, capital, area }) => ({
    code: cca2,
    names: [name.common, demonyms.eng.m, ...(area > CAPITAL_MIN_AREA_KM2 ? capital : [])],
  }));

/** Case is kept, so that "US" is not "us" and "Turkey" is not the bird. "U.S." becomes "US". */
function wordsOf(text: string): string[] {
  const plain = withoutAccents(text).replace(/\.(?=[A-Z]\b)(?<=\b[A-Z]\.)/g, '');
  return plain.match(/[A-Za-z]+/g) ?? [];
}

function listNames(): Map<string, string | null> {
  const names = new Map<string, string | null>();
  const add = (spellings: string[], code: string | null): void => {
    for (const name of spellings.map((spelling) => wordsOf(spelling).join(' '))) {
      // Plurals, and datelines in capitals.
      for (const form of [name, `${name}s`, name.toUpperCase()]) names.set(form, code);
    }
  };
  for (const country of COUNTRY_NAMES) add(country.names, country.code);
  for (const [code, list] of Object.entries(PLACE_NAMES)) add(list.split(','), code);
  add(MISLEADING_NAMES.split(','), null);
  return names;
}

const NAMES = listNames();
const FIRST_WORDS = new Set(NAMES.keys().map((name) => name.split(' ')[0]));

/** The codes of the countries that a text points to. The longest name wins: "New Mexico" is not Mexico. */
export function countriesNamed(text: string): Set<string> {
  const words = wordsOf(text);
  const codes = new Set<string>();
  for (let start = 0; start < words.length; start++) {
    if (!FIRST_WORDS.has(words[start])) continue;
    for (let length = LONGEST_NAME_WORDS; length > 0; length--) {
      const code = NAMES.get(words.slice(start, start + length).join(' '));
      if (code === undefined) continue;
      if (code) codes.add(code);
      start += length - 1;
      break;
    }
  }
  return codes;
}
