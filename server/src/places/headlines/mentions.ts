import { withoutAccents } from '@evenbrief/core/filtering/phrases';

/**
 * How an article uses a name. `place`: unmistakably as a place, as in "in Reading". `name`: on its
 * own, which may be the place. `none`: not at all, or as something else, as in "Paris Hilton".
 */
export type Mention = 'none' | 'name' | 'place';

const words = (list: string): string => `(?:${list.trim().split(/\s+/).join('|')})`;

const PLACE_BEFORE = new RegExp(
  `\\b${words(`in near across outside throughout downtown central greater suburban
    (?:city|town|mayor|port|university|streets|residents|north|south|east|west)\\sof
    (?:north|south|east|west)ern`)} $`,
  'i'
);
const COMPASS_BEFORE = /\b(?:north|south)?-?(?:north|south|east|west) $/;
const PLACE_AFTER = new RegExp(
  `^(?:'s)? ${words(`(?:city\\s|town\\s|borough\\s)?(?:council|councillor|mayor|hall|cent(?:re|er))s?
    police officials? residents? m[ae]n wom[ae]n teens? teenagers? family couple firefighters?
    (?:crown\\s|high\\s|magistrates'?\\s)?court (?:international\\s)?airport hospitals? schools?
    university college library museum zoo cathedral station harbou?r port bridge metro subway
    underground trams? bus(?:es)? streets? suburbs? neighbou?rhoods? area marathon`)}\\b`,
  'i'
);
/** People speak, and so do capitals when they stand for a government. Teams play. */
const ACTS_AFTER = new RegExp(
  `^ (?:has |had )?${words(`says said told warns warned accuses accused denies denied insists claims
    claimed announced beats? defeats? defeated signs? signed scored`)}\\b`,
  'i'
);
const CAPITAL_BEFORE =
  /(?<![\p{L}'])(?!(?:The|An?|At|To|From|For|Of|On|As|But|And) )\p{Lu}[\p{L}.]*(?<![a-z]{3}\.)[ -]$/u;
const CAPITAL_AFTER = /^[ -](?!(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day)\p{Lu}/u;
/** Beside these, even "in York" or "York police" is about another place. */
const OTHER_PLACE_BEFORE = /\b(?:New|Port|Fort|Lake|Mount|San|Santa|St\.?|Saint) $/;
const OTHER_PLACE_AFTER = /^ (?:[Ss]tate|Times|Post)\b/;

/** Text without accents or curly apostrophes, in its own case. */
export const plainLetters = (text: string): string => withoutAccents(text).replaceAll('’', "'");

/** Matches any of the names as whole words, with their capitals. */
export function namePattern(names: string[], flags = ''): RegExp {
  const spellings = names.filter(Boolean).map((name) =>
    plainLetters(name)
      .split(/[ -]/)
      .map((word) => (/^(St\.?|Saint)$/.test(word) ? '(?:St\\.?|Saint)' : RegExp.escape(word)))
      .join('[ -]')
  );
  return new RegExp(`(?<![A-Za-z0-9])(?:${spellings.join('|') || '(?!)'})(?![A-Za-z0-9])`, flags);
}

/** `pattern` is a global `namePattern`, and `text` is in plain letters. */
export function findMention(text: string, pattern: RegExp): Mention {
  let standsAlone = false;
  let isSomethingElse = false;
  for (const { 0: name, index } of text.matchAll(pattern)) {
    const before = text.slice(Math.max(0, index - 30), index);
    const after = text.slice(index + name.length, index + name.length + 30);
    if (OTHER_PLACE_BEFORE.test(before) || OTHER_PLACE_AFTER.test(after)) continue;
    if (PLACE_BEFORE.test(before) || COMPASS_BEFORE.test(before) || PLACE_AFTER.test(after))
      return 'place';
    if (CAPITAL_BEFORE.test(before) || CAPITAL_AFTER.test(after) || ACTS_AFTER.test(after)) {
      isSomethingElse = true;
    } else {
      standsAlone = true;
    }
  }
  // After "Lloyd Austin", a lone "Austin" is the same man.
  return standsAlone && !isSomethingElse ? 'name' : 'none';
}
