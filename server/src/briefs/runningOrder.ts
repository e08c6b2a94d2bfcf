import { LIMITS } from '@evenbrief/core/contract/limits';

import { secondsOf } from './audio/mp3.ts';
import { describeEdition } from './editions.ts';
import { closingSectionOf, threadItem } from './script/threadItem.ts';
import { writeScript } from './script/writeScript.ts';
import { TOP_THREADS } from './storyPool.ts';

import type { Studio } from './audio/studio.ts';
import type { Slot } from './schedule.ts';
import type { Item } from './script/threadItem.ts';
import type { Cue, Telling } from './script/writeScript.ts';
import type { Story } from '@evenbrief/core/contract/story';

export const SHORTEST_SEC = 240;
const ENOUGH_SEC = 250;
// A second short of the limit, since tools round the last frames differently.
const LONGEST_SEC = 299;
/** The share of the items that goes to world news, whose lines all editions have in common. */
const WORLD_SHARE = 0.6;
const MAJOR_SIGNIFICANCE = 70;
const FACTS_OF_MAJOR_STORY = 3;
/** Of sport and entertainment, unless there is no other news. */
const MOST_CLOSING_ITEMS = 2;

export type Recording = Cue & { audio: Uint8Array };

/** Threads, the most significant first, each as its untold stories with the newest first. */
export interface Candidates {
  fresh: Story[][];
  earlier: Story[][];
  /** Stories of the brief that is being repaired. They keep their places, so little is voiced anew. */
  kept?: ReadonlySet<string>;
}

const lengthOf = (recordings: Recording[]): number =>
  recordings.reduce((seconds, { audio }) => seconds + secondsOf(audio), 0);

/** Records the script of these items. One with a line that the voice fails on is written again. */
async function recordScript(
  studio: Studio,
  slot: Slot,
  tellings: Telling[],
  unsayable: Set<string>
): Promise<Recording[]> {
  const recordings: Recording[] = [];
  for (const cue of writeScript(slot, tellings, unsayable)) {
    // Our own words are read alike in every country.
    const country = cue.story && cue.line.role !== 'signpost' ? cue.story.country : null;
    const audio = await studio.record({ ...cue, country });
    if (!audio) return recordScript(studio, slot, tellings, unsayable.add(cue.text));
    recordings.push({ ...cue, audio });
  }
  return recordings;
}

/** The next item to try: world or home news, whichever is behind its share. */
function nextItem(waiting: Item[], chosen: Item[], home: string): Item | undefined {
  const isHome = (item: Item): boolean => item.main.story.country === home;
  const hasRoomAtEnd = chosen.filter(closingSectionOf).length < MOST_CLOSING_ITEMS;
  const allowed = waiting.filter((item) => hasRoomAtEnd || !closingSectionOf(item));
  const wantsHome = chosen.filter((item) => !isHome(item)).length > chosen.length * WORLD_SHARE;
  return allowed.find((item) => isHome(item) === wantsHome) ?? allowed[0];
}

/**
 * Adds items until their measured length fills a brief. A thin day gets every fact of its stories,
 * then earlier stories, and is left short if those run out too.
 */
export async function recordRunningOrder(
  studio: Studio,
  slot: Slot,
  { fresh, earlier, kept = new Set() }: Candidates
): Promise<Recording[]> {
  const itemsOf = (threads: Story[][], isEarlier: boolean): Item[] =>
    threads.flatMap((stories) => threadItem(stories, slot, isEarlier) ?? []);
  const keptFirst = (items: Item[]): Item[] =>
    items.toSorted((a, b) => Number(kept.has(b.main.story.id)) - Number(kept.has(a.main.story.id)));
  const unsayable = new Set<string>();
  let chosen: Telling[] = [];
  let recordings: Recording[] = [];
  const isFull = (): boolean => lengthOf(recordings) >= ENOUGH_SEC;

  async function adoptIfItFits(tellings: Telling[]): Promise<boolean> {
    const recorded = await recordScript(studio, slot, tellings, unsayable);
    if (lengthOf(recorded) > LONGEST_SEC) return false;
    [chosen, recordings] = [tellings, recorded];
    return true;
  }

  /** Adds the item, or tells more of one that is there already. */
  async function tell(item: Item, factCount: number): Promise<void> {
    if (isFull()) return;
    const at = chosen.findIndex(({ main }) => main === item.main);
    const telling = { ...item, factCount };
    await adoptIfItFits(at < 0 ? [...chosen, telling] : chosen.with(at, telling));
  }

  const items = itemsOf(fresh, false);
  const top = items.slice(0, TOP_THREADS).map((item) => ({ ...item, factCount: LIMITS.minFacts }));
  while (!(await adoptIfItFits([...top]))) top.pop();
  for (const item of top) {
    if (item.main.story.significance >= MAJOR_SIGNIFICANCE) await tell(item, FACTS_OF_MAJOR_STORY);
  }

  let waiting = keptFirst(items.slice(top.length));
  while (!isFull()) {
    const item = nextItem(waiting, chosen, describeEdition(slot.edition).country);
    if (!item) break;
    waiting = waiting.filter((other) => other !== item);
    await tell(item, LIMITS.minFacts);
  }

  for (const item of [...chosen, ...waiting]) await tell(item, LIMITS.maxFacts);
  if (isFull()) return recordings;
  // Sport from days ago would be read at the end, where nothing marks it as old.
  const older = itemsOf(earlier, true).filter((item) => !closingSectionOf(item));
  for (const item of keptFirst(older)) await tell(item, LIMITS.maxFacts);
  return recordings;
}
