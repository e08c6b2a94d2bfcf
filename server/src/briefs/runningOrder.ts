import { LIMITS } from '@evenbrief/core/contract/limits';

import { secondsOf } from './audio/mp3.ts';
import { CLOSE, creditLine, greeting, SECTION_OPENINGS, storyLines } from './script.ts';

import type { Studio } from './audio/studio.ts';
import type { Slot } from './schedule.ts';
import type { ScriptLine, ScriptStory, Section } from './script.ts';

export const SHORTEST_SEC = 240;
const ENOUGH_SEC = 250;
// A second short of the limit, since tools round the last frames differently.
const LONGEST_SEC = 299;
/** The share of the time that goes to the world's top stories, which all editions have in common. */
const WORLD_SHARE = 0.6;
const MAJOR_SIGNIFICANCE = 70;
const FACTS_OF_MAJOR_STORY = 3;
// A phone needs this long to notice, at double speed, that a muted line is about to start.
const LINE_PAUSE_SEC = 0.5;
const STORY_PAUSE_SEC = 1.1;

interface Recorded {
  text: string;
  audio: Uint8Array;
}

export interface RecordedChapter {
  story: ScriptStory;
  section: Section;
  lines: (ScriptLine & Recorded)[];
}

/** An announcement, such as the greeting, or a story. */
export type Item = Recorded | RecordedChapter;

/** Both lists start with the story that most deserves a place. */
interface Candidates {
  fresh: ScriptStory[];
  earlier: ScriptStory[];
}

export const recordingsOf = (item: Item): Recorded[] => ('lines' in item ? item.lines : [item]);

const lengthOf = (items: Item[]): number =>
  items.flatMap(recordingsOf).reduce((seconds, { audio }) => seconds + secondsOf(audio), 0);

async function recordAnnouncement(studio: Studio, text: string, pauseSec: number): Promise<Item[]> {
  const audio = await studio.record(text, pauseSec);
  return audio ? [{ text, audio }] : [];
}

async function recordChapter(
  studio: Studio,
  story: ScriptStory,
  section: Section,
  factCount: number
): Promise<RecordedChapter | null> {
  const record = async (line: ScriptLine, place: number): Promise<RecordedChapter['lines']> => {
    const audio = await studio.record(line.text, place === 0 ? STORY_PAUSE_SEC : LINE_PAUSE_SEC);
    return audio ? [{ ...line, audio }] : [];
  };
  const lines = (await Promise.all(storyLines(story, factCount).map(record))).flat();
  if (!lines.some((line) => line.kind === 'fact')) return null;
  return { story, section, lines: [...lines, ...(await record(creditLine(lines), lines.length))] };
}

/** Puts chapters in their sections, the most significant first, between greeting and close. */
async function arrange(studio: Studio, slot: Slot, chapters: RecordedChapter[]): Promise<Item[]> {
  const ranked = chapters.toSorted(
    (a, b) =>
      Number(a.section === 'earlier') - Number(b.section === 'earlier') ||
      b.story.significance - a.story.significance
  );
  const items = await recordAnnouncement(studio, greeting(slot.date), LINE_PAUSE_SEC);
  for (const [section, members] of Map.groupBy(ranked, (chapter) => chapter.section)) {
    items.push(...(await recordAnnouncement(studio, SECTION_OPENINGS[section], STORY_PAUSE_SEC)));
    items.push(...members);
  }
  return [...items, ...(await recordAnnouncement(studio, CLOSE, STORY_PAUSE_SEC))];
}

/**
 * Voices stories until their measured length fills a brief. A thin day gets every fact of its
 * stories, then earlier stories, and is left short if those run out too.
 */
export async function recordRunningOrder(
  studio: Studio,
  slot: Slot,
  candidates: Candidates
): Promise<Item[]> {
  let chapters: RecordedChapter[] = [];
  let items: Item[] = [];
  const isFull = (): boolean => lengthOf(items) >= ENOUGH_SEC;

  /** Adds or lengthens the story's chapter if it fits. Returns the seconds gained. */
  async function tell(story: ScriptStory, section: Section, factCount: number): Promise<number> {
    const chapter = isFull() ? null : await recordChapter(studio, story, section, factCount);
    if (!chapter) return 0;
    const withChapter = [...chapters.filter((other) => other.story !== story), chapter];
    const arranged = await arrange(studio, slot, withChapter);
    if (lengthOf(arranged) > LONGEST_SEC) return 0;

    const gained = lengthOf(arranged) - lengthOf(items);
    [chapters, items] = [withChapter, arranged];
    return gained;
  }

  let waiting = candidates.fresh;
  let worldSec = 0;
  while (!isFull()) {
    const world = waiting.find((story) => story.scope === 'global');
    const home = waiting.find((story) => story.country === slot.country);
    const story = worldSec <= lengthOf(items) * WORLD_SHARE ? (world ?? home) : (home ?? world);
    if (!story) break;
    waiting = waiting.filter((other) => other !== story);

    const section = story.country === slot.country ? 'national' : 'world';
    const isMajor = story.significance >= MAJOR_SIGNIFICANCE;
    const gained = await tell(story, section, isMajor ? FACTS_OF_MAJOR_STORY : LIMITS.minFacts);
    if (story.scope === 'global') worldSec += gained;
  }
  for (const { story, section } of chapters) await tell(story, section, LIMITS.maxFacts);
  for (const story of candidates.earlier) await tell(story, 'earlier', LIMITS.maxFacts);
  return items;
}
