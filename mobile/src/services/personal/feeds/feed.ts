import { countryName } from '@/i18n/countries';

import type { Follows } from '@/stores/follows';
import type { Place } from '@evenbrief/core/contract/places';

export type FeedKind = 'local' | 'topic';

/** A followed city or topic. */
export interface Feed {
  id: string;
  kind: FeedKind;
  label: string;
  city?: Place;
}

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

const MARK_MODULUS = 2 ** 45 - 55;

/** Nine characters that stand for an article's address, so that thousands can be remembered. */
export function articleMark({ url }: { url: string }): string {
  let hash = 0;
  for (let at = 0; at < url.length; at++) hash = (hash * 131 + url.charCodeAt(at)) % MARK_MODULUS;
  return hash.toString(36);
}
