import { countryName } from '@/i18n/countries';

import { matchesName } from './matchesName';

import type { Group } from '@/components/GroupedList';
import type { Publishers } from '@evenbrief/core/contract/status';

/** The names that match a search, under their countries, with the reader's own country first. */
export function groupPublishers(
  query: string,
  publishers: Publishers['publishers'],
  home: string
): Group[] {
  const { compare } = new Intl.Collator('en');
  const namesByCountry = new Map<string, Set<string>>();
  for (const { name, country } of publishers) {
    const title = countryName(country);
    if (!matchesName(query, [`${name} ${title}`])) continue;
    namesByCountry.set(title, (namesByCountry.get(title) ?? new Set<string>()).add(name));
  }
  const rank = ({ title }: Group): number => (title === countryName(home) ? 0 : 1);
  return [...namesByCountry]
    .map(([title, names]) => ({ title, keys: [...names].sort(compare) }))
    .sort((a, b) => rank(a) - rank(b) || compare(a.title, b.title));
}
