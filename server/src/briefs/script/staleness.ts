import { DateTime } from 'luxon';

import { countryZone } from '../../catalog/countryZone.ts';
import { deadlineOf } from '../schedule.ts';
import { MONTHS, WEEKDAYS } from '../speech/datesAndTimes.ts';

import type { Slot } from '../schedule.ts';
import type { Evidence, Story } from '@evenbrief/core/contract/story';

/** What was announced for a day has most likely happened by this hour of it. */
const DAY_IS_OVER_AT = 18;

const MONTH = MONTHS.map((month) => `${month.slice(0, 3)}(?:${month.slice(3)}|t?\\.?)`).join('|');
// "Monday's fire" and "since Monday" do not say when the announced thing happens.
const DAY_NAMED = new RegExp(
  String.raw`(?<!\b(?:after|following|since|last) )\b(?:(?<day>\d\d?)(?:st|nd|rd|th)? (?<month>${MONTH})(?!\w)|(?<month>${MONTH}) (?<day>\d\d?)(?:st|nd|rd|th)?\b|(?<next>next )?(?<weekday>${WEEKDAYS.join('|')})\b(?!['’]s|,? (?:\d|${MONTH})))(?:,? (?<year>20\d\d))?`
);
const LOOKS_AHEAD =
  /\b(?:will|would|(?:is|are) to|(?:set|due|expected|scheduled|slated|planned|poised|forecast) (?:to|for|on)|(?:plans?|prepares?|preparing|heads?) (?:to|for)|ahead of|braces? for)\b/;
// Headlines leave out the verb: "Parliament to vote on Friday".
const HEADLINE_LOOKS_AHEAD = /^(?:(?!\S+ed )\S+ ){0,3}\S*[^\sd] to \p{Ll}/u;
// "Envoy arrives for talks" is true for some hours. By the next day, the talks have been held.
const HEADLINE_UNDER_WAY =
  /\b(?:arrives?|lands?|travels?|flies|gathers?|meets?|joins?) (?:\S+ ){0,5}(?:for|ahead of)\b/;
const SAID_BEFOREHAND = /\b(?:said|says) (?:before|ahead of)\b.*\bwill\b/;
// "Was not found until Monday" tells of the past.
const LASTS_UNTIL = /(?<!\b(?:not|was|were|had)\b[^,]*)\b(?:until|till|through) (?:\S+ ?){1,3}/;
const ENDS_THE_CLAUSE = /\b(?:said|says|announced|told|after|following)\b/;
const RELATIVE_DAY =
  /(?:^|[ (])(?:today|tonight|tomorrow|yesterday|last night|this (?:morning|afternoon|evening)|the (?:next|coming|past|last) (?:\S+ )?hours)\b|^(?:Today|Tonight|Tomorrow|Yesterday)\b/;

/** The day that the text names, taking a weekday or a date to be the first from `written` on. */
function dayNamed(text: string, written: DateTime): DateTime | undefined {
  const { weekday, next, month, day, year } = DAY_NAMED.exec(text)?.groups ?? {};
  if (weekday) {
    const ahead = (WEEKDAYS.indexOf(weekday) + 8 - written.weekday) % 7;
    return written.plus({ days: next ? ahead || 7 : ahead });
  }
  if (!month) return undefined;
  const date = written.set({
    year: Number(year ?? written.year),
    month: MONTHS.findIndex((name) => name.startsWith(month.slice(0, 3))) + 1,
    day: Number(day),
  });
  return !year && date < written ? date.plus({ years: 1 }) : date;
}

export interface Freshness {
  /** It announces something for a day that is over by the time the brief airs. */
  isExpired: boolean;
  /** Its words held only on an earlier day: "today", "the next 48 hours", "arrives for talks". */
  isMisdated: boolean;
  /** Its news is something still to come, as "troops mass ahead of vote" is not. */
  looksAhead: boolean;
}

/** How a headline or fact will sound on the slot's morning. */
export function judgeFreshness(
  story: Story,
  text: string,
  passages: Evidence[],
  slot: Slot
): Freshness {
  const cited = story.sources.filter(({ url }) => passages.some((each) => each.url === url));
  const writtenAt = cited.map((source) => source.publishedAt).sort()[0] ?? story.publishedAt;
  const zone = countryZone(story.country ?? '');
  const written = DateTime.fromISO(writtenAt, { zone }).startOf('day');

  const cue =
    LOOKS_AHEAD.exec(text) ?? (text === story.headline && HEADLINE_LOOKS_AHEAD.exec(text));
  // In "He said on Monday that he will go", Monday is not the day of going.
  const [announced = ''] = cue ? text.slice(cue.index).split(ENDS_THE_CLAUSE) : [];
  const opener = cue && !ENDS_THE_CLAUSE.test(text) ? (/^On [^,]+,/.exec(text)?.[0] ?? '') : '';
  const named = dayNamed(`${announced} ${opener}`, written);
  // A day that was long past when the line was written makes it history, and no announcement.
  const day = named && named >= written.minus({ weeks: 1 }) ? named : undefined;
  const isFromAnotherDay = written.toISODate() !== slot.date;
  const lastDay = dayNamed(LASTS_UNTIL.exec(text)?.[0] ?? '', written)?.toISODate();
  const hasRunOut = Boolean(lastDay && lastDay <= slot.date);
  const isUnderWay =
    SAID_BEFOREHAND.test(text) || (text === story.headline && HEADLINE_UNDER_WAY.test(text));
  return {
    isExpired: day
      ? day.set({ hour: DAY_IS_OVER_AT }).toJSDate() <= deadlineOf(slot)
      : isFromAnotherDay && RELATIVE_DAY.test(announced),
    isMisdated: isFromAnotherDay && (RELATIVE_DAY.test(text) || isUnderWay || hasRunOut),
    looksAhead: cue ? cue[0] !== 'ahead of' : false,
  };
}
