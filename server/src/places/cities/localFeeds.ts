import { findTown } from './gazetteer.ts';
import { nameKey } from './placeNames.ts';

import type { Catalog } from '../../catalog/catalog.ts';
import type { Address, Gazetteer } from './gazetteer.ts';
import type { Town } from './geonames.ts';

/** Where a local feed reports from, spelt as the catalogue and its articles spell it. */
export interface FeedPlace {
  city: string;
  region: string | null;
  country: string;
  /** Undefined for a place that is too small for the gazetteer. */
  town: Town | undefined;
}

export function locateFeeds(gazetteer: Gazetteer, catalog: Catalog): FeedPlace[] {
  const places = new Map<string, FeedPlace>();
  for (const { country, feeds } of catalog) {
    for (const { reach, city, region = null } of feeds) {
      if (reach !== 'local' || !city) continue;
      const town = findTown(gazetteer, { name: city, region, country });
      places.set([city, region, country].join('\n'), { city, region, country, town });
    }
  }
  return [...places.values()];
}

export function feedsOf(
  places: FeedPlace[],
  address: Address,
  town: Town | undefined
): FeedPlace[] {
  if (town) return places.filter((place) => place.town === town);
  const name = nameKey(address.name);
  return places.filter(
    ({ city, region, country }) =>
      (!address.country || country === address.country) &&
      nameKey(city) === name &&
      (!address.region || !region || nameKey(region) === nameKey(address.region))
  );
}
