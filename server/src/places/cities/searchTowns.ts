import { nameKeys } from './placeNames.ts';

import type { Gazetteer } from './gazetteer.ts';
import type { Area, Town } from './geonames.ts';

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
/** Only the largest towns of each kind of match can rank, so one letter costs no more than a name. */
const MOST_PER_KIND = 40;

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

/** Makes the test of whether a town lies in each typed area. Thousands of towns share each area. */
function createAreaFilter(typedAreas: string[], matches: AreaTest): (town: Town) => boolean {
  const tests = typedAreas.map((typed) => {
    const verdicts = new Map<Area, boolean>();
    return (area: Area): boolean => {
      let verdict = verdicts.get(area);
      if (verdict === undefined) {
        verdict = area.keys.some((key) => matches(key, typed));
        verdicts.set(area, verdict);
      }
      return verdict;
    };
  });
  return ({ nation, region, county }) =>
    tests.every((isTyped) => isTyped(nation) || isTyped(region) || isTyped(county));
}

function findMatches(
  { towns, mainNames, otherNames }: Gazetteer,
  key: string,
  isWanted: (town: Town) => boolean
): Match[] {
  function matches(kind: Match['kind'], ids: Iterable<number>): Match[] {
    const found: Match[] = [];
    for (const id of ids) {
      const town = towns[id];
      if (town && isWanted(town) && found.push({ town, kind }) === MOST_PER_KIND) break;
    }
    return found;
  }
  const maySlip = key.length >= SLIP_LENGTHS.min && key.length <= SLIP_LENGTHS.max;
  const slipped = maySlip ? [...slips(key)].flatMap((slip) => [...mainNames.named(slip)]) : [];
  // One or two Latin letters start some foreign name of almost every town.
  const isTelling = !/^[a-z]{1,2}$/.test(key);
  return [
    matches('mainName', mainNames.named(key)),
    matches('otherName', otherNames.named(key)),
    matches('mainPrefix', mainNames.startingWith(key)),
    matches('otherPrefix', isTelling ? otherNames.startingWith(key) : []),
    matches('slip', new Set(slipped.sort((a, b) => a - b))),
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

/** The towns that a reader's typing most likely means, best first. */
export function searchTowns(gazetteer: Gazetteer, query: string): Town[] {
  for (const [name, areas] of readings(gazetteer, query)) {
    for (const test of AREA_TESTS) {
      const matches = findMatches(gazetteer, name, createAreaFilter(areas, test));
      if (matches.length > 0) return bestFirst(matches);
      if (areas.length === 0) break;
    }
  }
  return [];
}
