import { describeEdition } from '../editions.ts';
import { TOP_THREADS } from '../storyPool.ts';
import { CLOSE, EARLIER_NEWS, greeting, SIGNPOSTS } from './announcements.ts';
import { namesCountry, regionOf, spokenName } from './places.ts';
import { storyLines, textOf } from './storyLines.ts';
import { closingSectionOf } from './threadItem.ts';
import { keepsPromise, repeats } from './wording.ts';

import type { Slot } from '../schedule.ts';
import type { Copy, ScriptLine } from './storyLines.ts';
import type { Item } from './threadItem.ts';
import type { Story } from '@evenbrief/core/contract/story';

const OPENING_HEADLINES = 3;
/** Home stories stay together, unless that puts one ahead of news this much more significant. */
const CLEARLY_GREATER = 5;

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
    (a, b) => Number(a.isEarlier) - Number(b.isEarlier) || b.significance - a.significance
  );
  const written: WrittenItem[] = [];
  const said: string[] = [];
  const isNew = ({ text }: ScriptLine): boolean => !said.some((each) => repeats(text, each));
  const isWanted = (line: ScriptLine): boolean => !unsayable.has(line.text) && isNew(line);

  function write(copy: Copy, factCount: number): WrittenItem['chapters'] {
    if (copy.headline && !isNew(copy.headline)) return [];
    const lines = storyLines(copy, factCount, isWanted);
    if (lines.length === 0) return [];
    said.push(copy.story.headline, ...lines.map((line) => line.text));
    return [{ story: copy.story, lines }];
  }

  // A brief with no more stories than headlines would only say everything twice.
  let openingsLeft = tellings.length > OPENING_HEADLINES ? OPENING_HEADLINES : 0;
  for (const item of ranked) {
    const { headline, spareHeadline, story, chosenLead } = item.main;
    const mayOpen = openingsLeft > 0 && !item.isEarlier && !closingSectionOf(item);
    // Only the model can tell whether the spare one tells the same news.
    const openers = [headline ?? [], (chosenLead && spareHeadline) ?? []].flat().filter(isWanted);
    const chapters = write(item.main, item.factCount);
    const lines = chapters[0]?.lines;
    if (!lines) continue;
    // A headline is heard once: at the top if its item's facts bear it out, or else in the item.
    const isBorneOut = chosenLead !== undefined || keepsPromise(textOf(lines), story);
    const opening =
      mayOpen && isBorneOut ? openers.find((line) => !lines.includes(line)) : undefined;
    if (item.latest) chapters.push(...write(item.latest, 1));
    if (opening) openingsLeft -= 1;
    written.push({ ...item, chapters, opening });
  }
  return written;
}

/** Keeps each key's members together, with the keys in the order of their first members. */
const gather = <T>(members: T[], keyOf: (member: T) => unknown): T[][] => [
  ...Map.groupBy(members, keyOf).values(),
];

/**
 * The top threads go by significance, each followed by other news of its country. Then comes the
 * rest of the home news, and then the world's by region.
 */
function orderByPlace(ranked: WrittenItem[], home: string): WrittenItem[] {
  const countries = ranked.flatMap(({ main }) => main.story.country ?? []);
  // A story of several countries goes with those of a foreign one that its headline names.
  const placeOf = ({ main: { story } }: WrittenItem): string =>
    story.country ??
    countries.find((country) => country !== home && namesCountry(story.headline, country)) ??
    story.id;
  const leading = new Set<WrittenItem>();
  const waiting = (): WrittenItem[] => ranked.filter((item) => !leading.has(item));
  for (const top of ranked.slice(0, TOP_THREADS)) {
    if (leading.has(top)) continue;
    const place = placeOf(top);
    const rival = waiting().find((item) => placeOf(item) !== place);
    const least = place === home && rival ? rival.significance - CLEARLY_GREATER : 0;
    for (const item of waiting()) {
      if (placeOf(item) === place && item.significance >= least) leading.add(item);
    }
  }
  const atHome = waiting().filter((item) => placeOf(item) === home);
  const abroad = gather(
    waiting().filter((item) => placeOf(item) !== home),
    placeOf
  );
  const byRegion = gather(abroad.flat(), (item) => regionOf(placeOf(item)));
  return [...leading, ...atHome, ...byRegion.flat()];
}

/** Gives each story, in turn, the signpost that it needs after the one before, if any. */
function createSignposter(
  home: string,
  isAtStart: boolean
): (story: Story, lead: string, section?: string) => string | undefined {
  let calls = 0;
  let turns = 0;
  let current: string | undefined;
  return ({ country }, lead, section) => {
    const isFirstCall = calls++ === 0;
    const [wasFirst, previous] = [isFirstCall && isAtStart, current];
    const name = country ? spokenName(country) : undefined;
    if (section) return (current = section) === previous ? undefined : section;
    if (!country || !name) {
      if (previous && previous !== home && namesCountry(lead, previous)) return undefined;
      current = undefined;
      if (wasFirst) return SIGNPOSTS.topStory;
      return previous || isFirstCall ? SIGNPOSTS.noPlace : SIGNPOSTS.noPlaceAgain;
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

function openingCues(items: WrittenItem[], signpost: string): Cue[] {
  const opened = items.filter((item) => item.opening);
  const first = opened[0]?.chapters[0];
  if (!first) return [];
  return [
    signpostCue(signpost, first),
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

  const news = items.filter((item) => !closingSectionOf(item));
  let signpostFor = createSignposter(home, true);
  const tell = (item: WrittenItem): Cue[] =>
    item.chapters.flatMap((chapter, place) => {
      const { story, lines } = chapter;
      // A thread's newest story runs on from its greater one, unless it is somewhere else.
      const runsOn = place > 0 && story.country === item.main.story.country;
      const signpost = !runsOn && signpostFor(story, lines[0]?.text ?? '', closingSectionOf(item));
      return [
        ...(signpost ? [signpostCue(signpost, chapter)] : []),
        ...lines.map((line, at) => {
          return { text: line.text, story, line, startsParagraph: at === 0 && !signpost };
        }),
      ];
    });
  const announce = (text: string): Cue => ({ text, startsParagraph: true });

  /** The top story is always the first one heard of, so without its headline it goes before the rest. */
  function tellWithHeadlines([top, ...others]: WrittenItem[]): Cue[] {
    if (!top) return [];
    // Its headline alone would be told again in the next breath.
    if (!others.some(({ opening }) => opening)) return [top, ...others].flatMap(tell);
    const headlines = openingCues(items, top.opening ? SIGNPOSTS.opening : SIGNPOSTS.stillToCome);
    if (top.opening) return [...headlines, ...[top, ...others].flatMap(tell)];
    const first = tell(top);
    // After the headlines, the listener no longer knows where the news is from.
    signpostFor = createSignposter(home, false);
    return [...first, ...headlines, ...others.flatMap(tell)];
  }

  const fresh = news.filter((item) => !item.isEarlier);
  const earlier = news.filter((item) => item.isEarlier);
  return [
    { text: greeting(slot.date), startsParagraph: false },
    ...tellWithHeadlines(orderByPlace(fresh, home)),
    ...(earlier.length > 0 ? [announce(EARLIER_NEWS)] : []),
    ...orderByPlace(earlier, home).flatMap(tell),
    ...gather(items.filter(closingSectionOf), closingSectionOf).flat().flatMap(tell),
    announce(CLOSE),
  ].filter((cue) => !unsayable.has(cue.text));
}
