import { foldText } from '@evenbrief/core/filtering/phrases';

const LONG_FORMS: Record<string, string> = { st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' };
const AREA_KIND =
  /^(State|City|County|Province) of | (County|Province|Region|District|State|Oblast)$/;

/** Cities that readers would not know, or would not accept, under the name that our list has. */
const CURRENT_NAMES = new Map([
  ['IE Gaillimh', 'Galway'],
  ['IE Luimneach', 'Limerick'],
  ['IN Cochin', 'Kochi'],
  ['KZ Nur-Sultan', 'Astana'],
  ['UA Mykolayiv', 'Mykolaiv'],
  ['UA Odessa', 'Odesa'],
  ['UA Zaporizhia', 'Zaporizhzhia'],
]);

/** What English-language news calls the cities that GeoNames lists under another name. */
const NEWS_NAMES = new Map([
  ['BE Antwerpen', 'Antwerp'],
  ['BE Brugge', 'Bruges'],
  ['BE Gent', 'Ghent'],
  ['CA Greater Sudbury', 'Sudbury'],
  ['CA Québec', 'Quebec City'],
  ['CH Genève', 'Geneva'],
  ['CH Luzern', 'Lucerne'],
  ['DE Hannover', 'Hanover'],
  ['DE Köln', 'Cologne'],
  ['DE Nürnberg', 'Nuremberg'],
  ['DK Århus', 'Aarhus'],
  ['ES Sevilla', 'Seville'],
  ['GB Kingston upon Hull', 'Hull'],
  ['IQ Basrah', 'Basra'],
  ['SE Göteborg', 'Gothenburg'],
  ['US New York City', 'New York'],
  ['US The Bronx', 'Bronx'],
  ['US Washington, D.C.', 'Washington'],
]);

/** What people type for a country or region, beside its name, its code and its initials. */
const OTHER_AREA_NAMES = new Map([
  ['United States', ['usa', 'america', 'united states of america']],
  ['United Kingdom', ['britain', 'great britain']],
  ['Netherlands', ['holland', 'the netherlands']],
  ['Türkiye', ['turkey']],
  ['Czechia', ['czech republic']],
  ['Côte d’Ivoire', ['ivory coast']],
  ['South Korea', ['korea']],
  ['Queensland', ['qld']],
  ['Quebec', ['qc']],
  ['Alberta', ['ab']],
  ['Manitoba', ['mb']],
  ['Saskatchewan', ['sk']],
  ['Newfoundland and Labrador', ['nl']],
]);

/** `nameKey` for a comma-separated list, all at once. */
export function nameKeys(names: string): string {
  return (
    foldText(names)
      // The stop in "St.Louis" ends a word, and those in "D.C." do not.
      .replace(/(?<=\p{L}{2})\./gu, ' ')
      .replace(/['.]/g, '')
      .replace(/[^,\p{L}\p{M}\p{N}]+/gu, ' ')
      .replace(/ ?, | ,/g, ',')
      .trim()
      .replace(/\b(ste?|ft|mt)(?= )/g, (word) => LONG_FORMS[word] ?? word)
  );
}

/** The form in which "St. John's", "Saint Johns" and "st john’s" are one name. */
export const nameKey = (name: string): string => nameKeys(name.replaceAll(',', ' '));

export function currentName(name: string, country: string): string {
  return CURRENT_NAMES.get(`${country} ${name}`) ?? name;
}

export function newsName({ name, country }: { name: string; country: string }): string {
  return NEWS_NAMES.get(`${country} ${name}`) ?? name.replace(/ (upon|am|an der|im) .*/, '');
}

/** "Berlin" for "State of Berlin". */
export const bareAreaName = (name: string): string => name.replace(AREA_KIND, '');

/** Every key that a country, region or county answers to. */
export function areaKeys(name: string, code = ''): string[] {
  const bare = nameKey(bareAreaName(name));
  const initials = bare.includes(' ') ? bare.replace(/(\S)\S* ?/g, '$1') : '';
  const letterCode = /^[A-Z]+$/.test(code) ? code.toLowerCase() : '';
  const others = OTHER_AREA_NAMES.get(name) ?? [];
  return [...new Set([nameKey(name), bare, initials, letterCode, ...others])].filter(Boolean);
}
