import { LIMITS } from '@evenbrief/core/contract/limits';
import { addDays } from '@evenbrief/core/contract/time';

import { currentDay } from '@/utils/days';

import { dayPageSchema } from '../savedSchemas';
import { readSlot, removeStored, storedNames, writeSlot } from '../storage';

import type { Slot } from '../storage';
import type { Story } from '@evenbrief/core/contract/story';
import type { z } from 'zod';

const PREFIX = 'cache/day/';
// Android allows 6 MB in all and about 2 MB a key. A usual day is under half of this.
const MAX_DAY_CHARACTERS = 450_000;

/** The server's last answer for one day. */
export type DayPage = z.infer<typeof dayPageSchema>;

const slotFor = (day: string): Slot<DayPage> => ({
  name: PREFIX + day,
  version: 1,
  schema: () => dayPageSchema,
});

/**
 * The first day of the week that the phone keeps. The week ends on the newest day that it holds,
 * so that time spent offline takes nothing away.
 */
export function keptSince(heldDays: string[], today: string): string {
  const newest = heldDays
    .filter((day) => day <= today)
    .sort()
    .pop();
  return addDays(newest ?? today, 1 - LIMITS.phoneDays);
}

/** Whether a day is worth downloading for offline use. */
export function isKeptOffline(day: string): boolean {
  return day >= keptSince([], currentDay());
}

/** An outsized day keeps its most significant stories, and no longer matches its ETag. */
function withinBudget(page: DayPage): DayPage {
  let characters = 0;
  const fits = (story: Story): boolean =>
    (characters += JSON.stringify(story).length) <= MAX_DAY_CHARACTERS;
  const kept = [...page.stories].sort((a, b) => b.significance - a.significance).filter(fits);
  return kept.length === page.stories.length ? page : { ...page, stories: kept, etag: null };
}

export function saveDay(day: string, page: DayPage): void {
  if (isKeptOffline(day)) void writeSlot(slotFor(day), withinBudget(page));
}

export async function readSavedDay(day: string): Promise<DayPage | undefined> {
  return (await readSlot(slotFor(day))).value;
}

/** The saved days, newest first, after removing those that newer ones have pushed out. */
export async function pruneSavedDays(): Promise<string[]> {
  const days = (await storedNames(PREFIX)).map((name) => name.slice(PREFIX.length));
  const since = keptSince(days, currentDay());
  await removeStored(days.filter((day) => day < since).map((day) => PREFIX + day));
  return days.filter((day) => day >= since).reverse();
}

export async function readSavedStories(): Promise<Story[]> {
  const pages = await Promise.all((await pruneSavedDays()).map(readSavedDay));
  return pages.flatMap((page) => page?.stories ?? []);
}
