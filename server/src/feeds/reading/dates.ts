import { SECOND_MS } from '@evenbrief/core/contract/time';
import { foldText } from '@evenbrief/core/filtering/phrases';
import { DateTime, FixedOffsetZone, IANAZone, Info } from 'luxon';

import type { Zone } from 'luxon';

const MAX_LENGTH = 100;
/** Earlier dates are placeholders, such as the epoch or year 1. */
const EARLIEST_YEAR = 1980;

// Where an abbreviation is shared, this is its meaning in most English-language feeds.
const ZONE_NAMES: [hours: number, names: string][] = [
  [-10, 'HST'],
  [-9, 'AKST'],
  [-8, 'PST AKDT'],
  [-7, 'MST PDT'],
  [-6, 'CST MDT'],
  [-5, 'EST CDT'],
  [-4, 'AST EDT'],
  [-3.5, 'NST'],
  [-3, 'ADT ART BRT'],
  [-2.5, 'NDT'],
  [1, 'BST CET MET MEZ WAT WEST'],
  [2, 'CAT CEST EET MEST MESZ SAST'],
  [3, 'EAT EEST IDT MSK TRT'],
  [4, 'GST'],
  [5, 'PKT'],
  [5.5, 'IST'],
  [5.75, 'NPT'],
  [7, 'ICT WIB'],
  [8, 'AWST HKT MYT PHT SGT'],
  [9, 'JST KST'],
  [9.5, 'ACST'],
  [10, 'AEST'],
  [10.5, 'ACDT'],
  [11, 'AEDT'],
  [12, 'NZST'],
  [13, 'NZDT'],
];
const ZONES = new Map<string, Zone | string>([
  ...ZONE_NAMES.flatMap(([hours, names]) =>
    names.split(' ').map((name) => [name, FixedOffsetZone.instance(hours * 60)] as const)
  ),
  ['ET', 'America/New_York'],
  ['CT', 'America/Chicago'],
  ['MT', 'America/Denver'],
  ['PT', 'America/Los_Angeles'],
]);

// Publishing systems write month names in the server's language, whatever the feed's.
const MONTH_NAMES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'sv', 'tr', 'ru'].flatMap((locale) =>
  Info.monthsFormat('long', { locale }).map(foldText)
);

const CLOCK =
  /(?<![\d:.])(\d{1,2})(?::(\d\d?)(?::(\d\d?)(?:[.,](\d+))?)?|(?= ?[ap]\.?m\b))(?: ?([ap])\.?m\b\.?)?/i;

interface CalendarDay {
  year: number;
  month: number;
  day: number;
}

function readZone(text: string): Zone | string {
  const offset = /^\s*(?:[A-Z]{1,4} ?)?([+-])(\d{1,2}?):?(\d\d)?(?!\d)/i.exec(text);
  if (offset) {
    const minutes = Number(offset[2]) * 60 + Number(offset[3] ?? 0);
    return FixedOffsetZone.instance(offset[1] === '-' ? -minutes : minutes);
  }
  const name = /^[\s([]*([\w/]+)/.exec(text)?.[1] ?? '';
  if (name.includes('/') && IANAZone.isValidZone(name)) return name;
  return ZONES.get(name.toUpperCase()) ?? 'utc';
}

function readNumericDay(text: string): CalendarDay | undefined {
  const [, first, mark, second, third] = /(\d{1,4})([-/.])(\d\d?)\2(\d{1,4})/.exec(text) ?? [];
  const [a, b, c] = [Number(first), Number(second), Number(third)];
  if (first?.length === 4) return { year: a, month: b, day: c };
  if (third?.length !== 4) return undefined;
  if (b > 12) return { year: c, month: a, day: b };
  // 01/02/2024 could be either day, so it counts as unreadable.
  return a > 12 || a === b || mark === '.' ? { year: c, month: b, day: a } : undefined;
}

function readNamedDay(text: string): CalendarDay | undefined {
  // The last such word, because a weekday comes first and "mar" is also Tuesday.
  const index = (foldText(text).match(/\p{L}{3,}/gu) ?? [])
    .map((word) => MONTH_NAMES.findIndex((name) => name.startsWith(word)))
    .findLast((found) => found >= 0);
  const numbers = text.replace(/(?<=\s|GMT|UTC)[+-]\d[\d:]*/, '').match(/\d+/g) ?? [];
  const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  if (index === undefined || !day || !year) return undefined;
  const century = year.length > 2 ? 0 : Number(year) < 69 ? 2000 : 1900;
  return { year: century + Number(year), month: (index % 12) + 1, day: Number(day) };
}

function readMoment(text: string): DateTime | undefined {
  if (/^\d{10}$/.test(text)) return DateTime.fromMillis(Number(text) * SECOND_MS);
  if (/^\d{13}$/.test(text)) return DateTime.fromMillis(Number(text));
  if (/^\d{8}(T|$)/.test(text)) return DateTime.fromISO(text, { zone: 'utc' });

  const clock = CLOCK.exec(text);
  const rest = text.replace(CLOCK, ' ');
  const day = readNumericDay(rest) ?? readNamedDay(rest.replace(/\(.*\)/, ''));
  if (!day) return undefined;
  if (!clock) return DateTime.fromObject(day, { zone: 'utc' });

  const [whole, hour, minute = 0, second = 0, fraction = '', half] = clock;
  return DateTime.fromObject(
    {
      ...day,
      hour:
        half && Number(hour) <= 12
          ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)
          : Number(hour),
      minute: Number(minute),
      second: Math.min(Number(second), 59),
      millisecond: Number(fraction.padEnd(3, '0').slice(0, 3)),
    },
    { zone: readZone(text.slice(clock.index + whole.length)) }
  );
}

/** Reads a date as publishers spell it. A time with no zone is UTC, wherever the server is. */
export function readDate(text: string | undefined): Date | null {
  const tidy = text?.replace(/\s+/g, ' ').replace('−', '-').trim();
  const moment = tidy && tidy.length <= MAX_LENGTH ? readMoment(tidy) : undefined;
  return moment?.isValid && moment.year >= EARLIEST_YEAR && moment.year <= 9999
    ? moment.toJSDate()
    : null;
}
