import { LIMITS } from '@evenbrief/core/contract/limits';
import { addDays, MINUTE_MS } from '@evenbrief/core/contract/time';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

import { editionZone, lastZoneOf } from './editions.ts';

const DEADLINE = '06:00';
/** About twice what two cores need for 22 editions with one deadline. See `bench/voice.ts`. */
export const VOICING_MS = 75 * MINUTE_MS;
export const LONGEST_WAIT_MS = 15 * MINUTE_MS;
const LEAD_MS = VOICING_MS + LONGEST_WAIT_MS;
const LAST_ZONE_OF_THE_DAY = 'Pacific/Pago_Pago';

/** One edition on one day. It has at most one brief. */
export interface Slot {
  edition: string;
  date: string;
}

export const dateIn = (zone: string, now: Date): string =>
  DateTime.fromJSDate(now, { zone }).toFormat('yyyy-MM-dd');

export const todayOf = (edition: string, now: Date): string => dateIn(editionZone(edition), now);

export const oldestListedDate = (today: string): string => addDays(today, 1 - LIMITS.briefDays);

/** No reader anywhere is offered a brief from before this date. */
export const oldestKeptDate = (now: Date): string =>
  oldestListedDate(dateIn(LAST_ZONE_OF_THE_DAY, now));

// Every slot's deadline is asked for each second, and zone arithmetic is slow.
const deadlines = new LRUCache<string, Date, Slot>({
  max: 4096,
  memoMethod: (_key, _stale, { context: { edition, date } }) =>
    DateTime.fromISO(`${date}T${DEADLINE}`, { zone: editionZone(edition) }).toJSDate(),
});

export const deadlineOf = (slot: Slot): Date =>
  deadlines.memo(`${slot.edition} ${slot.date}`, { context: slot });

/** Counted back in elapsed time, so a clock change during the night takes nothing from it. */
export const startOf = (slot: Slot): Date => new Date(deadlineOf(slot).getTime() - LEAD_MS);

/** When a brief that is wanted from `now` stops waiting for a busy pipeline. */
export function latestStart(slot: Slot, now: Date): Date {
  const remainingMs = deadlineOf(slot).getTime() - now.getTime();
  // The nearer the deadline, the shorter the wait. Once it has passed, haste saves nothing.
  const share = remainingMs > 0 ? Math.min(1, remainingMs / LEAD_MS) : 1;
  return new Date(now.getTime() + share * LONGEST_WAIT_MS);
}

/**
 * The date of an edition's first brief. A world edition's day begins hours before that of its
 * westernmost readers, so with no older news to give them it starts on their date.
 */
export function firstDateOf(edition: string, publishedAts: Date[], now: Date): string {
  const date = dateIn(lastZoneOf(edition), now);
  const hasOlderNews = publishedAts.some((at) => at <= deadlineOf({ edition, date }));
  return hasOlderNews ? todayOf(edition, now) : date;
}

/** A past day's brief tells what was known that morning. A late one today tells the latest. */
export function closingTime(slot: Slot, today: string, now: Date): Date {
  const deadline = deadlineOf(slot);
  const isLateToday = now > deadline && slot.date === today;
  return isLateToday ? new Date(now.getTime() + LEAD_MS) : deadline;
}
