import { describeEdition } from '../editions.ts';
import { CLOSE, EARLIER_NEWS, greeting, SIGNPOSTS } from './announcements.ts';
import { namesCountry, regionOf, spokenName } from './places.ts';
import { repeats, storyLines } from './storyLines.ts';
import { closingSectionOf } from './threadItem.ts';

import type { Slot } from '../schedule.ts';
import type { Copy, ScriptLine } from './storyLines.ts';
import type { Item } from './threadItem.ts';
import type { Story } from '@evenbrief/core/contract/story';

const OPENING_HEADLINES = 3;

export interface Telling extends Item {
  factCount: number;
}

/** One line of the script. An announcement, which every reader hears, has no story. */
export type Cue = { text: string; startsParagraph: boolean } & (
  { story?: undefined } | { story: Story; line: ScriptLine }
);

interface WrittenItem extends Item {
  chapters: { story: Story; lines: ScriptLine[] }[];
  opening: ScriptLine | undefined;
}

/** Goes from the most significant down, so that a repeat is cut from the lesser story. */
function writeItems(tellings: Telling[], unsayable: ReadonlySet<string>): WrittenItem[] {
  const ranked = tellings.toSorted(
    (a, b) =>
      Number(a.isEarlier) - Number(b.isEarlier) ||
      b.main.story.significance - a.main.story.significance
  );
  const written: WrittenItem[] = [];
  const said: string[] = [];
  const isNew = ({ text }: ScriptLine): boolean => !said.some((each) => repeats(text, each));
  const isWanted = (line: ScriptLine): boolean => !unsayable.has(line.text) && isNew(line);

  function write(copy: Copy, factCount: number, isInOpening: boolean): WrittenItem['chapters'] {
    if (copy.headline && !isNew(copy.headline)) return [];
    const lines = storyLines(copy, { factCount, isInOpening, isWanted });
    if (lines.length === 0) return [];
    said.push(copy.story.headline, ...lines.map((line) => line.text));
    return [{ story: copy.story, lines }];
  }

  // A brief with no more stories than headlines would only say everything twice.
  let openingsLeft = tellings.length > OPENING_HEADLINES ? OPENING_HEADLINES : 0;
  for (const item of ranked) {
    const { headline } = item.main;
    const mayOpen = openingsLeft > 0 && !item.isEarlier && !closingSectionOf(item);
    const opening = mayOpen && headline && isWanted(headline) ? headline : undefined;
    const chapters = write(item.main, item.factCount, opening !== undefined);
    if (chapters.length === 0) continue;
    if (item.latest) chapters.push(...write(item.latest, 1, false));
    if (opening) openingsLeft -= 1;
    written.push({ ...item, chapters, opening });
  }
  return written;
}

/** Keeps each key's members together, with the keys in the order of their first members. */
const gather = <T>(members: T[], keyOf: (member: T) => unknown): T[][] => [
  ...Map.groupBy(members, keyOf).values(),
];

/** The countries of the opening headlines come first, then home, then the rest by region. */
function orderByPlace(ranked: WrittenItem[], home: string): WrittenItem[] {
  const countries = ranked.flatMap(({ main }) => main.story.country ?? []);
  // A story of several countries goes with those of a foreign one that its headline names.
  const placeOf = ({ main: { story } }: WrittenItem): string =>
    story.country ??
    countries.find((country) => country !== home && namesCountry(story.headline, country)) ??
    story.id;
  const groups = gather(ranked, placeOf);
  const leading = groups.filter((group, at) => at === 0 || group.some((item) => item.opening));
  const rest = groups.filter((group) => !leading.includes(group));
  const atHome = rest.flat().filter((item) => placeOf(item) === home);
  const abroad = rest.flat().filter((item) => placeOf(item) !== home);
  const byRegion = gather(abroad, (item) => regionOf(placeOf(item)));
  return [leading, atHome, byRegion].flat(2);
}

/** Gives each story, in turn, the signpost that it needs after the one before, if any. */
function createSignposter(
  home: string
): (story: Story, lead: string, section?: string) => string | undefined {
  let isFirst = true;
  let turns = 0;
  let current: string | undefined;
  return ({ country }, lead, section) => {
    const [wasFirst, previous] = [isFirst, current];
    isFirst = false;
    const name = country ? spokenName(country) : undefined;
    if (section) return (current = section) === previous ? undefined : section;
    if (!country || !name) {
      if (previous && previous !== home && namesCountry(lead, previous)) return undefined;
      current = undefined;
      if (wasFirst) return SIGNPOSTS.topStory;
      return previous ? SIGNPOSTS.noPlace : SIGNPOSTS.noPlaceAgain;
    }
    current = country;
    if (wasFirst) return SIGNPOSTS.firstPlace(name);
    if (country !== previous) return SIGNPOSTS.nextPlace(name, turns++);
    return country === home || namesCountry(lead, country) ? undefined : SIGNPOSTS.samePlace(name);
  };
}

/** Version 1.0 of the app skips a line only within a chapter, so a signpost belongs to one. */
function signpostCue(text: string, { story, lines }: WrittenItem['chapters'][number]): Cue {
  const publishers = [...new Set(lines.flatMap((line) => line.publishers))];
  const line: ScriptLine = { kind: 'headline', role: 'signpost', text, publishers };
  return { text, story, line, startsParagraph: true };
}

function openingCues(items: WrittenItem[]): Cue[] {
  const opened = items.filter((item) => item.opening);
  const first = opened[0]?.chapters[0];
  if (!first) return [];
  return [
    signpostCue(SIGNPOSTS.opening, first),
    ...opened.flatMap(({ main: { story }, opening }): Cue[] =>
      opening
        ? [
            {
              text: opening.text,
              story,
              line: { ...opening, role: 'opening' },
              startsParagraph: false,
            },
          ]
        : []
    ),
  ];
}

/** The whole script in order. `unsayable` holds the lines that the voice has failed on. */
export function writeScript(
  slot: Slot,
  tellings: Telling[],
  unsayable: ReadonlySet<string>
): Cue[] {
  const home = describeEdition(slot.edition).country;
  const items = writeItems(tellings, unsayable);
  if (items.length === 0) return [];

  const signpostFor = createSignposter(home);
  const tell = (item: WrittenItem): Cue[] =>
    item.chapters.flatMap((chapter, place) => {
      const { story, lines } = chapter;
      // A thread's newest story runs on from its greater one.
      const signpost =
        place === 0 && signpostFor(story, lines[0]?.text ?? '', closingSectionOf(item));
      return [
        ...(signpost ? [signpostCue(signpost, chapter)] : []),
        ...lines.map((line, at) => {
          return { text: line.text, story, line, startsParagraph: at === 0 && !signpost };
        }),
      ];
    });
  const announce = (text: string): Cue => ({ text, startsParagraph: true });

  const news = items.filter((item) => !closingSectionOf(item));
  const fresh = news.filter((item) => !item.isEarlier);
  const earlier = news.filter((item) => item.isEarlier);
  return [
    { text: greeting(slot.date), startsParagraph: false },
    ...openingCues(items),
    ...orderByPlace(fresh, home).flatMap(tell),
    ...(earlier.length > 0 ? [announce(EARLIER_NEWS)] : []),
    ...orderByPlace(earlier, home).flatMap(tell),
    ...gather(items.filter(closingSectionOf), closingSectionOf).flat().flatMap(tell),
    announce(CLOSE),
  ].filter((cue) => !unsayable.has(cue.text));
}
