import { countryName } from '@/i18n/countries';
import { shortHash } from '@/utils/shortHash';

import type { Follows } from '@/stores/follows';
import type { Place } from '@evenbrief/core/contract/places';
import type { Feed } from '@evenbrief/core/following/types';

export function feedsOf({ cities, topics }: Follows): Feed[] {
  return [
    ...cities.map((city): Feed => {
      const hasNamesake = cities.some((other) => other !== city && other.name === city.name);
      const label = hasNamesake ? `${city.name}, ${city.region || city.country}` : city.name;
      return { id: city.id, kind: 'local', label, city };
    }),
    ...topics.map(({ id, label }): Feed => ({ id, kind: 'topic', label })),
  ];
}

/** "Texas, United States" */
export function whereIs({ region, country }: Place): string {
  return [region, countryName(country)].filter(Boolean).join(', ');
}

/** What `GET /headlines` is asked for a feed. */
export function headlineParams({ label, city }: Feed): Record<string, string> {
  return city ? { q: city.name, region: city.region, country: city.country } : { q: label };
}

export const articleMark = ({ url }: { url: string }): string => shortHash(url);
