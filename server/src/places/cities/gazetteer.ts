import { readTowns } from './geonames.ts';
import { createPackedIndex, createSortedIndex, packNames } from './nameIndex.ts';
import { nameKey, nameKeys, newsName } from './placeNames.ts';

import type { Town } from './geonames.ts';
import type { NameIndex } from './nameIndex.ts';

export interface Gazetteer {
  /** Largest first, so that a search can stop once it has enough. */
  towns: Town[];
  /** Each town's own name and its name in the news. Ids are positions in `towns`. */
  mainNames: NameIndex;
  /** Local, foreign and former names. */
  otherNames: NameIndex;
  /** Of every country and region. */
  areaKeys: Set<string>;
}

/** A place as a reader's phone or the catalogue spells it. */
export interface Address {
  name: string;
  region?: string | null;
  country?: string;
}

async function readGazetteer(): Promise<Gazetteer> {
  const entries = await Array.fromAsync(readTowns(), ({ town, otherNames }) => ({
    town,
    packed: packNames(nameKeys(otherNames)),
  }));
  entries.sort((a, b) => b.town.population - a.town.population);
  const towns = entries.map(({ town }) => town);
  const areas = new Set(towns.flatMap((town) => [town.nation, town.region]));
  return {
    towns,
    mainNames: createSortedIndex(
      towns.map((town) => [...new Set([town.name, newsName(town)])].map(nameKey))
    ),
    otherNames: createPackedIndex(entries.map(({ packed }) => packed)),
    areaKeys: new Set([...areas].flatMap((area) => area.keys)),
  };
}

let reading: Promise<Gazetteer> | undefined;

/** Read on first use and kept in memory, so a start costs nothing and no table needs filling. */
export function loadGazetteer(): Promise<Gazetteer> {
  reading ??= readGazetteer().catch((error: unknown) => {
    reading = undefined;
    throw error;
  });
  return reading;
}

function largestFirst({ towns }: Gazetteer, ids: Iterable<number>): Town[] {
  return [...ids].flatMap((id) => towns[id] ?? []);
}

/** The towns that are usually called by this name, largest first. */
export function townsCalled(gazetteer: Gazetteer, name: string): Town[] {
  return largestFirst(gazetteer, gazetteer.mainNames.named(nameKey(name)));
}

/** The one town that an address means, whichever of its names the address uses. */
export function findTown(
  gazetteer: Gazetteer,
  { name, region, country }: Address
): Town | undefined {
  const candidates = [
    ...townsCalled(gazetteer, name),
    ...largestFirst(gazetteer, gazetteer.otherNames.named(nameKey(name))),
  ].filter((town) => !country || town.country === country);
  const [likeliest] = candidates;
  if (!region || !likeliest) return likeliest;

  const key = nameKey(region);
  const inRegion = candidates.find(
    (town) =>
      [...town.region.keys, ...town.county.keys, ...town.nation.keys].includes(key) ||
      nameKey(`${town.county.name} ${town.region.name}`) === key
  );
  if (inRegion) return inRegion;

  // A real region without this town means a smaller namesake. Any other is just another spelling.
  return gazetteer.areaKeys.has(key) && likeliest.region.name ? undefined : likeliest;
}

/** The region as shown. The county is added where a larger namesake shares the region. */
export function regionLabel(gazetteer: Gazetteer, town: Town): string {
  const largest = townsCalled(gazetteer, town.name).find((other) => other.region === town.region);
  const areas = largest === town ? [town.region] : [town.county, town.region];
  return areas.flatMap((area) => area.name || []).join(', ');
}
