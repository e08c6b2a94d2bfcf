import { nameKeys } from './placeNames.ts';

import type { Gazetteer } from './gazetteer.ts';
import type { Town } from './geonames.ts';

/** Added to log10(population): one point makes up for being ten times smaller. */
const POINTS = {
  mainName: 2.5,
  otherName: 1,
  mainPrefix: 0.5,
  otherPrefix: -1,
  slip: -0.5,
};
/** Matches this far behind the best are noise. */
const WIDEST_GAP = 3.5;
const SLIP_LENGTHS = { min: 4, max: 40 };
const MAX_AREA_WORDS = 3;

interface Match {
  town: Town;
  kind: keyof typeof POINTS;
}

type AreaTest = (key: string, typed: string) => boolean;

/** In this order, so that "MI" is Michigan before it is the start of Minnesota. */
const AREA_TESTS: AreaTest[] = [
  (key, typed) => key === typed,
  (key, typed) => key.startsWith(typed),
];

/** Everything that is one slip of the finger away. */
function* slips(key: string): Generator<string> {
  for (let at = 0; at <= key.length; at++) {
    const [head, tail] = [key.slice(0, at), key.slice(at)];
    yield head + tail.slice(1);
    yield head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2);
    for (const letter of 'abcdefghijklmnopqrstuvwxyz ') {
      yield head + letter + tail;
      yield head + letter + tail.slice(1);
    }
  }
}

function isIn(town: Town, areas: string[], matches: AreaTest): boolean {
  return areas.every((typed) =>
    [town.nation, town.region, town.county].some(({ keys }) =>
      keys.some((key) => matches(key, typed))
    )
  );
}

function findMatches({ towns, mainNames, otherNames }: Gazetteer, key: string): Match[] {
  const matches = (kind: Match['kind'], ids: number[]): Match[] =>
    ids.flatMap((id) => (towns[id] ? { town: towns[id], kind } : []));
  const others = otherNames(key);
  const maySlip = key.length >= SLIP_LENGTHS.min && key.length <= SLIP_LENGTHS.max;
  return [
    matches('mainName', mainNames.named(key)),
    matches('otherName', others.named),
    matches('mainPrefix', mainNames.startingWith(key)),
    matches('otherPrefix', others.startingWith),
    matches('slip', maySlip ? [...slips(key)].flatMap(mainNames.named) : []),
  ].flat();
}

function bestFirst(matches: Match[]): Town[] {
  const isSpeltRight = matches.some(({ kind }) => kind === 'mainName');
  const scored = matches
    .filter(({ kind }) => !isSpeltRight || (kind !== 'slip' && kind !== 'otherPrefix'))
    .map(({ town, kind }) => ({ town, score: Math.log10(town.population) + POINTS[kind] }))
    .sort((a, b) => b.score - a.score);
  const floor = (scored[0]?.score ?? 0) - WIDEST_GAP;
  return [...new Set(scored.filter(({ score }) => score >= floor).map(({ town }) => town))];
}

/** The ways to read a query as a name and the areas that it lies in, likeliest first. */
function* readings(
  gazetteer: Gazetteer,
  query: string
): Generator<[name: string, areas: string[]]> {
  const [name, ...areas] = nameKeys(query).split(',').filter(Boolean);
  if (!name) return;
  yield [name, areas];

  // "portland maine", typed without its comma.
  const words = name.split(' ');
  for (let count = 1; count < words.length && count <= MAX_AREA_WORDS; count++) {
    yield [words.slice(0, -count).join(' '), [words.slice(-count).join(' '), ...areas]];
  }

  // "München, Bayern": an area that we know only in English must not hide the city.
  const known = areas.filter((area) => gazetteer.areaKeys.has(area));
  if (known.length < areas.length) yield [name, known];
}

/** Every town that a reader's typing could mean, best first. */
export function searchTowns(gazetteer: Gazetteer, query: string): Town[] {
  for (const [name, areas] of readings(gazetteer, query)) {
    const matches = findMatches(gazetteer, name);
    for (const test of AREA_TESTS) {
      const inArea = matches.filter(({ town }) => isIn(town, areas, test));
      if (inArea.length > 0) return bestFirst(inArea);
    }
  }
  return [];
}
