import { addDays } from '@evenbrief/core/contract/time';
import { getCalendars } from 'expo-localization';

import { t } from '@/i18n';

import { dayOf, wallClock } from './days';
import { deviceRegion } from './deviceRegion';

const LOCALE = ['en', deviceRegion()].filter(Boolean).join('-');

/**
 * A format is slow to make, so it waits for its first use. It runs in UTC on wall-clock dates, so
 * a change of time zone leaves it right.
 */
function createFormat(options: Intl.DateTimeFormatOptions): { format(date: Date): string } {
  let made: Intl.DateTimeFormat | undefined;
  return {
    format: (date) =>
      (made ??= new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' })).format(date),
  };
}

function preferredHours(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return { hour: 'numeric' };
  return uses24hourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
}

const WEEKDAY = createFormat({ weekday: 'long' });
const DATE = createFormat({ day: 'numeric', month: 'long' });
const CLOCK = createFormat({ ...preferredHours(), minute: '2-digit' });

/** "Today", "Yesterday" or the weekday. */
export function formatDayName(day: string, today: string): string {
  if (day === today) return t('timeline.today');
  return day === addDays(today, -1) ? t('timeline.yesterday') : WEEKDAY.format(new Date(day));
}

/** "7 January", in the order of the reader's region. */
export function formatDate(day: string): string {
  return DATE.format(new Date(day));
}

export function formatClock(moment: string | number): string {
  return CLOCK.format(wallClock(moment));
}

/** The time alone for today, and otherwise with its day. */
export function formatMoment(moment: string | number, today: string): string {
  const day = dayOf(moment);
  const time = formatClock(moment);
  if (day === today) return time;
  if (day === addDays(today, -1)) return t('timeline.timeYesterday', { time });
  return t('timeline.timeOnDate', { time, date: formatDate(day) });
}
