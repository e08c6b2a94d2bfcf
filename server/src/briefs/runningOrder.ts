import { LIMITS } from '@evenbrief/core/contract/limits';

import { secondsOf } from './audio/mp3.ts';
import { describeEdition } from './editions.ts';
import { editedItem } from './script/applyEdits.ts';
import { closingSectionOf, threadItem } from './script/threadItem.ts';
import { writeScript } from './script/writeScript.ts';
import { TOP_THREADS } from './storyPool.ts';

import type { ScriptEdits } from '../storage/schema/briefs.ts';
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
/** A brief holds about 13 items, and more when their repeats are cut. */
const SHORTLIST_ITEMS = 18;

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

/** The items in the order that they are tried. */
interface Queue {
  top: Item[];
  others: Item[];
  /** Sport and entertainment beyond their share, which only a thin day gets. */
  surplus: Item[];
  older: Item[];
}

function queueOf(
  slot: Slot,
  { fresh, earlier, kept = new Set() }: Candidates,
  edits: ScriptEdits
): Queue {
  const itemsOf = (threads: Story[][], isEarlier: boolean): Item[] =>
    threads.flatMap((stories) => threadItem(stories, slot, isEarlier) ?? []);
  const editedKeptFirst = (items: Item[]): Item[] =>
    items
      .flatMap((item) => editedItem(item, edits) ?? [])
      .sort((a, b) => Number(kept.has(b.main.story.id)) - Number(kept.has(a.main.story.id)));

  const items = itemsOf(fresh, false);
  // The model cannot leave out a top thread.
  const top = items.slice(0, TOP_THREADS).map((item) => editedItem(item, edits) ?? item);
  const waiting = editedKeptFirst(items.slice(TOP_THREADS));
  const others: Item[] = [];
  for (;;) {
    const item = nextItem(waiting, [...top, ...others], describeEdition(slot.edition).country);
    if (!item) break;
    others.push(...waiting.splice(waiting.indexOf(item), 1));
  }
  // Sport from days ago would be read at the end, where nothing marks it as old.
  const older = itemsOf(earlier, true).filter((item) => !closingSectionOf(item));
  return { top, others, surplus: waiting, older: editedKeptFirst(older) };
}

/** The items that a brief is likely to need, with the top threads first. */
export function shortlistOf(slot: Slot, candidates: Candidates): Item[] {
  const { top, others, surplus, older } = queueOf(slot, candidates, {});
  return [...top, ...others, ...surplus, ...older].slice(0, SHORTLIST_ITEMS);
}

/**
 * Adds items until their measured length fills a brief. A thin day gets every fact of its stories,
 * then earlier stories, and is left short if those run out too.
 */
export async function recordRunningOrder(
  studio: Studio,
  slot: Slot,
  candidates: Candidates,
  edits: ScriptEdits = {}
): Promise<Recording[]> {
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

  const queue = queueOf(slot, candidates, edits);
  const top = queue.top.map((item) => ({ ...item, factCount: LIMITS.minFacts }));
  while (!(await adoptIfItFits([...top]))) top.pop();
  for (const item of top) {
    if (item.main.story.significance >= MAJOR_SIGNIFICANCE) await tell(item, FACTS_OF_MAJOR_STORY);
  }
  for (const item of [...queue.top.slice(top.length), ...queue.others]) {
    await tell(item, LIMITS.minFacts);
  }
  for (const item of [...chosen, ...queue.surplus, ...queue.older])
    await tell(item, LIMITS.maxFacts);
  return recordings;
}
