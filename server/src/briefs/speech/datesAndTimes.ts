import { anyKey, lookUp, pattern, WORD_END, WORD_START } from './rewrite.ts';

import type { Rule } from './rewrite.ts';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );
const MONTH = MONTHS.join('|');
const SHORT_MONTH = 'Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec';
const DAY = String.raw`0?(3[01]|[12]\d|[1-9])(?:st|nd|rd|th)?`;
const NOT_MORE_DIGITS = String.raw`(?![\p{L}\d%]|[.,:]\d)`;
const YEAR = String.raw`1[5-9]\d\d|20\d\d`;
const BEFORE_A_YEAR = `[Ii]n|[Ss]ince|[Uu]ntil|[Dd]uring|[Tt]he|early|late|mid|fiscal|year|${MONTH}`;
const COUNTED = String.raw`people|men|women|children|staff|police|personnel|feet|yen|yuan|(?!(?:was|is|has|as|its|his|this|across|says|shows)\b)\p{Ll}+s`;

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

const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };
const ordinal = (day = ''): string => day + (ORDINAL_ENDINGS[ordinals.select(Number(day))] ?? 'th');

const fullMonth = (short = ''): string => MONTHS.find((month) => month.startsWith(short)) ?? short;

const sayDayFirst = (first = '', day = '', month = ''): string =>
  `${first && `the ${ordinal(first)} to `}the ${ordinal(day)} of ${month}`;

const sayMonthFirst = (month = '', day = '', last = ''): string =>
  `${month} ${ordinal(day)}${last && ` to ${ordinal(last)}`}`;

/** The second half of a time or a year, where 05 is "oh 5". */
const pair = (digits: string): string => digits.replace(/^0/, 'oh ');

function sayTime(hour = '', minutes = '', half = ''): string {
  const past = Number(minutes) === 0 ? '' : ` ${pair(minutes)}`;
  return `${Number(hour)}${past} ${half.toUpperCase()}-M`;
}

function sayClock(hour = '', minutes = ''): string {
  const hours = Number(hour);
  // Only the 24-hour form tells the half of the day. A plain 9:30 could be either.
  if (hours > 12 || /^0\d/.test(hour)) {
    return sayTime(String(hours % 12 || 12), minutes, hours > 12 ? 'p' : 'a');
  }
  return `${hours} ${minutes === '00' ? "o'clock" : pair(minutes)}`;
}

function sayYear(year = '', plural = ''): string {
  if (/^200/.test(year)) return `2 thousand${year.endsWith('0') ? plural : ` ${year.slice(3)}`}`;
  const rest = year.slice(2);
  return `${year.slice(0, 2)} ${rest === '00' ? 'hundred' : pair(rest)}${plural}`;
}

export const DATE_AND_TIME_RULES: Rule[] = [
  [pattern`(?<=(?:\d|[ap]\.?m\.?|[AP]M) )(${anyKey(ZONES)})${WORD_END}`, lookUp(ZONES)],
  [
    pattern`${WORD_START}(\d\d?)(?:[:.]([0-5]\d))? ?([apAP])(?:\.[mM](?:\.(?!$))?|[mM])${WORD_END}`,
    sayTime,
  ],
  [pattern`${WORD_START}([01]\d|2[0-3])([0-5]\d)(?= (?:GMT|UTC))`, '$1:$2'],
  [pattern`(?<![\d:.])([01]?\d|2[0-3]):([0-5]\d)${NOT_MORE_DIGITS}`, sayClock],

  [pattern`${WORD_START}(${SHORT_MONTH})\.?(?= \d)`, fullMonth],
  [pattern`(?<=\d(?:st|nd|rd|th)? )(${SHORT_MONTH})(?:\.(?!$))?${WORD_END}`, fullMonth],
  [
    pattern`${WORD_START}(?:[Tt]he )?(?<![.,:\p{L}]-?)(?:${DAY}[-–])?${DAY} (${MONTH})${WORD_END}`,
    sayDayFirst,
  ],
  [pattern`${WORD_START}(${MONTH}) ${DAY}(?:[-–]${DAY})?${NOT_MORE_DIGITS}`, sayMonthFirst],
];

/** These come last, when sums and measures already have a noun that marks them as counts. */
export const YEAR_RULES: Rule[] = [
  [pattern`(?<!(?:${BEFORE_A_YEAR}|[’']s) |[\p{L}\d.,])(\d)(\d{3})(?= (?:${COUNTED})\b)`, '$1,$2'],
  [pattern`(?<![\d.,])(${YEAR})(s?)${NOT_MORE_DIGITS}`, sayYear],
  // A voice takes any other four digits for a year too, unless they have a comma.
  [pattern`(?<![\p{L}\d.,])([1-9])(\d{3})(?!\d)`, '$1,$2'],
];
