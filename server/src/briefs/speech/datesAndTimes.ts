import { anyKey, lookUp, pattern, WORD_END, WORD_START } from './rewrite.ts';

import type { Rule } from './rewrite.ts';

export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );
export const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

const MONTH = MONTHS.join('|');
const WEEKDAY = WEEKDAYS.join('|');
const SHORT_MONTH = 'Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec';
const DAY = String.raw`0?(3[01]|[12]\d|[1-9])(?:st|nd|rd|th)?`;
const NOT_MORE_DIGITS = String.raw`(?![\p{L}\d%]|[.,:]\d)`;
/** A number after such a word is a name's, as in "Apollo 11" or "Flight 2216". */
export const LABEL = String.raw`(?:(?!(?:${WEEKDAY}|${MONTH}|On|In|By|From|Since|Until|Between|After|Before|The|An?|About|Around|Some|Nearly|Almost|Over|Only|Another)\b)\p{Lu}[\p{L}.]*|flight|number|article|section|room|route|gate|seat)`;
export const NO_LABEL = String.raw`(?<!${WORD_START}${LABEL} )`;

const ZONES: Record<string, string> = {
  ET: 'Eastern time',
  EST: 'Eastern time',
  EDT: 'Eastern time',
  CT: 'Central time',
  PT: 'Pacific time',
  PDT: 'Pacific time',
  CET: 'Central European time',
  CEST: 'Central European summer time',
  AEST: 'Australian Eastern time',
  AEDT: 'Australian Eastern daylight time',
};
const ZONE = `(?:${anyKey(ZONES)}|GMT|UTC|BST|local time)${WORD_END}`;

const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };
const ordinal = (number = ''): string =>
  number + (ORDINAL_ENDINGS[ordinals.select(Number(number))] ?? 'th');

const fullMonth = (short = ''): string => MONTHS.find((month) => month.startsWith(short)) ?? short;

const sayDayFirst = (first = '', day = '', month = ''): string =>
  `${first && `the ${ordinal(first)} to `}the ${ordinal(day)} of ${month}`;

const sayMonthFirst = (month = '', day = '', last = ''): string =>
  `${month} ${ordinal(day)}${last && ` to ${ordinal(last)}`}`;

const sayMinutes = (digits: string): string => digits.replace(/^0/, 'oh ');

function sayTime(hour = '', minutes = '', half = ''): string {
  const past = Number(minutes) === 0 ? '' : ` ${sayMinutes(minutes)}`;
  return `${Number(hour)}${past} ${half.toUpperCase()}-M`;
}

const sayTimeOfDay = (hour = '', minutes = ''): string =>
  sayTime(String(Number(hour) % 12 || 12), minutes, Number(hour) >= 12 ? 'p' : 'a');

/** Right for a time of day and for a runner's time alike. */
const sayPair = (first = '', second = ''): string =>
  `${Number(first)} ${second === '00' ? 'hundred' : sayMinutes(second)}`;

// Only these hours show that a time is on the 24-hour clock. A plain 9:30 could be either half.
const HOUR_OF_24 = String.raw`0\d|1[3-9]|2[0-3]`;

export const DATE_AND_TIME_RULES: Rule[] = [
  [pattern`${WORD_START}([01]\d|2[0-3])([0-5]\d)(?= (?:GMT|UTC))`, sayTimeOfDay],
  [pattern`(?<![\d:.])(${HOUR_OF_24}):([0-5]\d)(?= ${ZONE})`, sayTimeOfDay],
  [
    pattern`(?<![\p{L}\d.,:])(0?[1-9]|1[0-2])(?:[:.]([0-5]\d))? ?([apAP])(?:\.[mM](?:\.(?!$))?|[mM])${WORD_END}`,
    sayTime,
  ],
  [pattern`(?<=(?:\d|[AP]-M) )(${anyKey(ZONES)})${WORD_END}`, lookUp(ZONES)],
  [pattern`(?<![\d:.])(1[3-9]|2[0-3]|0[1-9]):([0-5]\d)${NOT_MORE_DIGITS}`, sayPair],

  [pattern`${WORD_START}(${SHORT_MONTH})\.?(?= \d)`, fullMonth],
  [pattern`(?<=\d(?:st|nd|rd|th)? )(${SHORT_MONTH})(?:\.(?!$))?${WORD_END}`, fullMonth],
  [
    pattern`${WORD_START}(?:[Tt]he )?(?<![.,:/–\p{L}\d]-?)${NO_LABEL}(?:${DAY}[-–])?${DAY} (${MONTH})${WORD_END}`,
    sayDayFirst,
  ],
  // In "Since March 12 people have died" the number is a count, so a date needs more to show it.
  [
    pattern`(?<=${WORD_START}(?:[Oo]n|${WEEKDAY}),? )(${MONTH}) ${DAY}(?:[-–]${DAY})?${NOT_MORE_DIGITS}`,
    sayMonthFirst,
  ],
  [
    pattern`(?<!${WORD_START}[Ii]n )${WORD_START}(${MONTH}) ${DAY}(?:[-–]${DAY})?${NOT_MORE_DIGITS}(?=[.,;)]|$| (?:19|20)\d\d\b| (?:at|after|when|and|but|with|for)\b)`,
    sayMonthFirst,
  ],
];

/**
 * A voice reads any four digits as a year unless they have a comma. Those that could be a year stay
 * as written: "won 2024 elections" does not say which it is.
 */
export const COUNT_RULES: Rule[] = [
  [pattern`(?<![\p{L}\d.,])${NO_LABEL}(?!1\d|20)([2-9])(\d{3})(?![\p{L}\d])`, '$1,$2'],
];
