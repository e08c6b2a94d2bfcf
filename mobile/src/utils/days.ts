import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { getCalendars } from 'expo-localization';

/** A date whose UTC fields show what the reader's clock showed at that moment. */
export function wallClock(moment: string | number): Date {
  const date = new Date(moment);
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** The reader's calendar day at a moment, written YYYY-MM-DD. */
export function dayOf(moment: string | number): string {
  return wallClock(moment).toISOString().slice(0, 10);
}

export function currentDay(): string {
  return dayOf(Date.now());
}

export function currentTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
