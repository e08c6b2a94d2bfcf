import { anyPhrase } from '@evenbrief/core/editorial/text/wordList';

import { PROSPECT } from '../prospects.ts';

import type { Article } from '../../storage/schema/articles.ts';

/** 0: none that the words show. 1: public affairs. 2: a nation is affected. 3: a grave turn. */
type Consequence = 0 | 1 | 2 | 3;

type Worded = Pick<Article, 'title' | 'text'>;

const LEAD_LENGTH = 200;
const GRAVE_TOLL = 40;
const NATIONAL_TOLL = 5;

const LEADER =
  '(?<!(?:former|ex|vice|deputy|club|university|company)[ -])(?:president|prime minister|pm|pope|monarch|supreme leader)';
const RULERS = '(?:government|regime)';
const NEARBY = '(?: \\S+){0,4} ';

const GRAVE = anyPhrase(
  '(?:declar|impos)\\w+ (?:\\S+ ){0,3}(?:martial law|national emergency|state of emergency)',
  '(?:martial law|state of emergency|war) (?:is )?declared|declares? war|(?:military|attempted|in|in a) coup|coup attempt|seizes? power',
  'invades|launch\\w* (?:\\S+ ){0,2}invasion|nuclear (?:strike|attack|test|accident|meltdown)',
  `${LEADER}${NEARBY}(?:dies|has died|assassinated|shot dead|resigns|has resigned|steps down|impeached|ousted|toppled|overthrown|deposed|flees|fled)`,
  `${RULERS} (?:\\S+ ){0,2}(?:falls|fallen|collapses|collapsed|toppled|overthrown|ousted)`,
  `(?:topples?|overthrows?|ousts?)${NEARBY}(?:${RULERS}|${LEADER})`,
  `(?:rebels|insurgents|army|troops|forces)${NEARBY}(?:seize|capture|take|enter)\\w*${NEARBY}capital`,
  `(?:fall|collapse|overthrow|toppling|ouster|end) of${NEARBY}(?:${RULERS}|rule|dictatorship)`,
  `(?:rebels|insurgents|army|military|soldiers|protesters)${NEARBY}(?:toppl|overthr|oust|depos)\\w*`,
  'wins (?:\\S+ ){0,2}(?:presidency|(?:presidential|general) election)|elected (?:president|pope)',
  '(?:agree|sign|reach)\\w* (?:\\S+ ){0,2}(?:cease-?fire|peace (?:deal|treaty|agreement))',
  'magnitude[ -][7-9](?:\\.\\d)?|[7-9]\\.\\d[ -]magnitude|tsunami|(?:airliner|passenger (?:plane|jet)) crash\\w*',
  'declar\\w+ (?:\\S+ ){0,6}(?:pandemic|famine|health emergency)'
);
const NATIONAL = anyPhrase(
  'budget|interest rates?|central bank|inflation|recession|unemployment|tariffs?|sanctions?|trade deal',
  'elections?|referendum|impeach\\w*|no[ -]confidence|martial law|supreme court|constitutional court|shutdown',
  '(?:parliament|senate|congress|house|mps|lawmakers) (?:passe|approve|reject|vote|back)\\w*',
  'war|cease-?fire|truce|air ?strikes?|missiles?|offensive|rebels?|hostages?|genocide|terror\\w*|regime',
  '(?:earth)?quake|hurricane|typhoon|cyclone|floods?|flooding|wildfires?|eruption|erupts|outbreak|epidemic',
  'nationwide|blackout|general strike|evacuat\\w+ thousands|thousands evacuated'
);
const PUBLIC = anyPhrase(
  'government|ministers?|ministry|president|parliament|senate|congress|lawmakers?|mps?|governor|cabinet',
  'laws?|bill|courts?|judges?|regulators?|watchdog|inquiry|bans?|tax(?:es)?|policy|treaty|summit',
  'econom\\w+|jobs|prices|wages|pensions?|exports?|merger|bankruptcy|strikes?|recalls?|cyber\\w+',
  'military|troops|protests?|protesters|migrants?|asylum|hospitals?|schools|vaccines?|disease|storm',
  'climate|emissions|scientists|researchers|study'
);

const COUNT =
  '(\\d[\\d,]*|five|six|seven|eight|nine|ten|eleven|twelve|dozens|scores|hundreds|thousands)';
const ABOUT = '(?:at least |more than |over |nearly |about |some )?';
/** "Man, 45, dies" and "kills 80-year-old" give ages, not tolls. */
const TOLL = new RegExp(
  `(?:kill(?:s|ed|ing)?|toll (?:\\S+ ){0,4}?(?:to|at|hits|reaches|passes|tops)) ${ABOUT}${COUNT}\\b(?![ -](?:year|month|day|per)|%)` +
    `|(?<!aged |, )\\b${COUNT} (?:people |passengers |civilians |soldiers )?(?:are |were |have been |have |feared )?(?:dead|killed|die|died)\\b`
);
const VAGUE_COUNTS: Record<string, number> = {
  dozens: 24,
  scores: 40,
  hundreds: 200,
  thousands: 2000,
};

const NOT_NOW = anyPhrase(
  'looms?|plot|drill|anniversary|years ago|(?:killed|dead|died)(?: (?!worst|deadliest|strongest|biggest)\\w+)* since'
);

/** For days after a grave turn, reports of other things mention it in such a clause. */
const BACKGROUND = /\b(?:after|following|amid|over|(?<!^|the )who|whose)\b[^,]*/g;

export function tollOf(text: string): number {
  const [, after, before] = TOLL.exec(text) ?? [];
  const count = after ?? before;
  if (!count) return 0;
  return /\d/.test(count)
    ? Number(count.replaceAll(',', ''))
    : (VAGUE_COUNTS[count] ?? NATIONAL_TOLL);
}

function lineConsequence(line: string): Consequence {
  const [happened = ''] = line.split(PROSPECT);
  const toll = tollOf(happened);
  const isGrave = toll >= GRAVE_TOLL || GRAVE.test(happened.replace(BACKGROUND, ''));
  if (isGrave && !NOT_NOW.test(line)) return 3;
  if (toll >= NATIONAL_TOLL || GRAVE.test(line) || NATIONAL.test(line)) return 2;
  return PUBLIC.test(line) ? 1 : 0;
}

function reportConsequence({ title, text }: Worded): Consequence {
  const inTitle = lineConsequence(title.toLowerCase());
  const inText = lineConsequence(
    text
      .slice(0, LEAD_LENGTH)
      .split(/(?<=[a-z]{3}\.)\s/)[0]
      ?.toLowerCase() ?? ''
  );
  // Any text may mention a war or an election in passing.
  return Math.max(inTitle, inText === 2 ? 1 : inText) as Consequence;
}

/**
 * The level that a third of the reports reach, so that one excited headline changes nothing. Of
 * many, a sixth will do, because a turn late in a story is outnumbered by the reports before it.
 */
export function consequenceOf(reports: Worded[]): Consequence {
  const levels = reports.map(reportConsequence).sort((a, b) => b - a);
  const { length } = reports;
  return levels[Math.floor(Math.min(length / 3, Math.max(3, length / 6)))] ?? 0;
}
