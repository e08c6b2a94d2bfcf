// "Tomorrow" is true for a day, and a story is read for a week. So our lines name the day instead.
import { DAY_MS } from '../../contract/time.ts';
import { withoutQuotations } from './quotations.ts';
import { remembering } from './remembering.ts';

/** When and where a report was published. */
export interface Dateline {
  publishedAt: string;
  timeZone?: string;
}

export interface Day {
  weekday: string;
  day: string;
  month: string;
  year: string;
  time: string;
}

// With a capital inside a sentence the word is a name, as in "USA Today", unless a title ends on it.
const RELATIVE_DAY =
  /(?:\b(?:today|tonight|tomorrow|yesterday|last night|this (?:morning|afternoon|evening))|^(?:Today|Tonight|Tomorrow|Yesterday|Last night|This (?:morning|afternoon|evening))|\b(?:Tomorrow|Tonight|Yesterday)$)\b/g;
const TITLE_CASE = /^(?!.*\b\p{Ll}{4})/u;
const RELATIVE_DAY_IN_TITLE = /\b(?:Today|Tonight|Tomorrow|Yesterday)\b/g;
const KNOWN_ZONES = 500;

const formatIn = remembering(
  KNOWN_ZONES,
  (timeZone) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    })
);

/** The report's own day, or the one `offset` days from it. Undefined if it has no date. */
export function dayOf({ publishedAt, timeZone = 'UTC' }: Dateline, offset = 0): Day | undefined {
  const instant = Date.parse(publishedAt);
  if (Number.isNaN(instant)) return undefined;
  const read = (at: number): Day => {
    const parts = formatIn(timeZone).formatToParts(at);
    const part = (type: string): string => parts.find((each) => each.type === type)?.value ?? '';
    const time = `${part('hour')}:${part('minute')}`;
    return {
      weekday: part('weekday'),
      day: part('day'),
      month: part('month'),
      year: part('year'),
      time,
    };
  };
  const own = read(instant);
  if (offset === 0) return own;
  // Counted from midday, because a day is an hour shorter or longer when the clocks change.
  return read(instant + (offset + (12 - Number.parseInt(own.time)) / 24) * DAY_MS);
}

/** "Thu 5 Dec 2024 14:05", in UTC, so that a model can put reports of several countries in order. */
export function stampOf({ publishedAt }: Dateline): string {
  const date = dayOf({ publishedAt });
  if (!date) return '';
  return `${date.weekday.slice(0, 3)} ${date.day} ${date.month.slice(0, 3)} ${date.year} ${date.time}`;
}

/** The first word such as "tomorrow" that the text uses in its own voice. */
export function findRelativeDay(text: string): string | undefined {
  const own = withoutQuotations(text);
  const inTitle = TITLE_CASE.test(own) ? own.match(RELATIVE_DAY_IN_TITLE) : null;
  return (own.match(RELATIVE_DAY) ?? inTitle)?.[0];
}

/** Rewrites each word such as "tomorrow". With no zone the day is unknown, and the text stays. */
export function replaceRelativeDays(
  text: string,
  dateline: Dateline,
  rewrite: (day: Day, words: string) => string
): string {
  if (!dateline.timeZone) return text;
  return text.replace(RELATIVE_DAY, (words) => {
    const offset = /tomorrow/i.test(words) ? 1 : /yesterday|last/i.test(words) ? -1 : 0;
    const day = dayOf(dateline, offset);
    return day ? rewrite(day, words) : words;
  });
}

/** "Tomorrow [Friday]": a source's words as a model is shown them. */
export const withWeekdays = (text: string, dateline: Dateline): string =>
  replaceRelativeDays(text, dateline, ({ weekday }, words) => `${words} [${weekday}]`);
