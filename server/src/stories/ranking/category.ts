import { tollOf } from './consequence.ts';
import { shareOf } from './shareOf.ts';

import type { Article } from '../../storage/schema/articles.ts';
import type { Category } from '@evenbrief/core/contract/categories';

export type Filed = Pick<Article, 'title' | 'text' | 'url' | 'section'>;

/** What publishers call their desks, in a feed's section or a folder of an article's address. */
const DESK_NAMES: Partial<Record<Category, string>> = {
  sports:
    'sport sports football soccer cricket rugby tennis golf nfl nba mlb nhl afl nrl f1 olympics',
  celebrity: 'celebrity celebrities tvshowbiz showbiz royals royal-family',
  entertainment:
    'entertainment culture arts film films movies music tv television tv-and-radio books stage games gaming',
  business: 'business economy markets money finance companies',
  technology: 'technology tech gadgets cybersecurity',
  science: 'science space',
  health: 'health healthcare',
  environment: 'environment climate',
  politics: 'politics elections',
  crime: 'crime true-crime courts',
  conflict: 'defence defense military',
  disaster: 'weather',
  society: 'education religion transport',
};
const DESKS = new Map(
  Object.entries(DESK_NAMES).flatMap(([category, names]) =>
    names.split(' ').map((name) => [name, category as Category])
  )
);

/** One of these is enough. */
const SPORT_NAMES =
  /\b(?:NFL|NBA|WNBA|MLB|NHL|MLS|NCAA|FIFA|Fifa|UEFA|Uefa|UFC|PGA|ATP|WTA|IPL|NRL|ODI|T20I?|F1|NASCAR|Formula (?:One|1)|Grand (?:Prix|Slam)|(?:Premier|Champions|Europa|Major) League|La ?Liga|Serie A|Bundesliga|(?:World|FA|Ryder|Davis|Stanley) Cup|Super Bowl|World Series|Six Nations|Tour de France|(?:Australian|French|US) Open|(?:Olymp|Paralymp)(?:ics|ian|ic Games))\b/;
const SET_SCORES = /\b(?:[67][-–][0-6]|[0-6][-–][67])(?: ?\([\d/-]+\))?,? [0-7][-–][0-7]\b/;
/** Two of these are needed, because each has other uses. */
const SPORT_WORDS =
  /\b(?:football(?:er)?|soccer|cricket(?:er)?|rugby|tennis|golf(?:er)?|basketball|baseball|hockey|boxing|athletics|athlete|marathon|sprinter|swimmer|quarterback|touchdown|wicket|inning|batsman|midfielder|goalkeeper|striker|winger|head coach|play-?off|semi-?final|quarter-?final|cup final|tournament|championship|league|hat-trick|equali[sz]er|half-?time|extra time|stoppage time|penalty shoot-?out|scored|unbeaten|relegation|stadium|trophy|gold medal|world record|straight sets|home run|rebound(?=s)|beat(?= .{3,30} \d+[-–]\d+))(?=s?\b)/g;

/** An article's section: its feed's if that is a desk, or else the one desk that its tags name. */
export function sectionOf(feedSection: string | undefined, tags: string[]): string | null {
  if (feedSection && DESKS.has(feedSection)) return feedSection;
  const named = tags
    .flatMap((tag) => tag.toLowerCase().split(/ ?[/|>:] ?/))
    .filter((name) => DESKS.has(name));
  const isOneDesk = new Set(named.map((name) => DESKS.get(name))).size === 1;
  return (
    named.find((name) => DESKS.get(name) === 'sports') ??
    (isOneDesk ? named[0] : feedSection) ??
    null
  );
}

export function deskOf({ url, section }: Filed): Category | undefined {
  const folders = url.toLowerCase().split('/').slice(3, -1);
  const desks = [...folders.toReversed(), section?.toLowerCase() ?? ''].flatMap(
    (name) => DESKS.get(name) ?? []
  );
  return desks.includes('sports') ? 'sports' : desks[0];
}

/** Deaths at a stadium are news to those who mute sport too. */
export const isDeadly = (title: string): boolean =>
  tollOf(title.toLowerCase().replace(/\S+ (?:penalties|power.plays)/, '')) > 1 ||
  /\b(?:stampede|crowd crush|deadly crush)\b/i.test(title);

function readsAsSport({ title, text }: Filed): boolean {
  const lead = `${title}. ${text.slice(0, 300)}`;
  return (
    SPORT_NAMES.test(lead) ||
    SET_SCORES.test(lead) ||
    new Set(lead.toLowerCase().match(SPORT_WORDS)).size >= 2
  );
}

/** The category under which the publishers themselves filed an event, if they agree on one. */
export function filedCategory(reports: Filed[]): Category | undefined {
  const desks = reports.map(deskOf);
  const deskShare = (category: Category | undefined): number =>
    shareOf(desks, (desk) => desk === category);
  const sportShare = shareOf(
    reports,
    (report) => deskOf(report) === 'sports' || readsAsSport(report)
  );
  if (deskShare('sports') >= 1 / 3 || sportShare >= 0.5)
    return reports.some(({ title }) => isDeadly(title)) ? undefined : 'sports';
  return desks.find((desk) => desk && deskShare(desk) >= 0.5);
}

/** A sports mute must hold whatever a model says, and whatever the first few reports looked like. */
export function settleCategory(chosen: string, filed: Category | undefined): string {
  return filed === 'sports' ? filed : chosen;
}
