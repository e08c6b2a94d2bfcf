import { stemmer } from 'stemmer';

import { remembering } from './remembering.ts';
import { wordGroups, wordSet } from './wordList.ts';

export const ARTICLES = wordSet('a an the');

export const AUXILIARIES = wordSet(
  'am is are was were be been being has have had having do does did'
);

export const PREPOSITIONS = wordSet(`about above across after against along amid among around as at
  before behind below between by despite during following for from in including inside into near of
  off on onto out outside over per since than through to toward towards under until up upon via
  with within`);

const OTHER_STOP_WORDS = wordSet(`a an the this that these those and or but nor so yet if because
  while whereas although though however when where which who whom whose what why how whether i me my
  we us our you your he him his she her it its they them their himself herself itself themselves
  there here then also too very just still now already both each either any some such other others
  another own same not no will would shall should can could may might must more most less least
  many much several all one people person mr mrs ms dr according nobody none nothing`);

const IRREGULAR_VERBS = `say said says, tell told, take took taken, give gave given, make made,
  go went gone goes, come came, get got, find found, hold held, leave left, lead led, meet met,
  pay paid, sell sold, buy bought, send sent, spend spent, build built, bring brought, seek sought,
  catch caught, fight fought, shoot shot, strike struck, break broke broken, speak spoke spoken,
  steal stole stolen, choose chose chosen, write wrote written, drive drove driven, fly flew flown,
  flee fled, see saw seen, show shown, know knew known, throw threw thrown, run ran, sink sank sunk,
  withdraw withdrew withdrawn, overthrow overthrew overthrown, uphold upheld, swear swore sworn,
  freeze froze frozen, keep kept, think thought, stand stood, win won, lose lost loss, beat beaten,
  try tried tries, sue sued`;

const IRREGULAR_NOUNS = 'man men, woman women, child children kid kids, wife wives, life lives';

/** "Made" and "taken", but not "make" and "take". */
export const IRREGULAR_VERB_FORMS: ReadonlySet<string> = new Set(
  [...wordGroups(IRREGULAR_VERBS)].filter(([form, base]) => form !== base).map(([form]) => form)
);

const SAME_MEANING = `kill die died dies dying dead death deadly fatal fatally fatality,
  injure injury hurt wound, rise rose risen increase climb grow grew grown growth,
  fall fell fallen drop decrease, begin began begun start, close shut closure, home house,
  fire blaze, earthquake quake, official authorities, resign resignation quit, arrest detain,
  former ex, worker employee staff, defence defense, labour labor, centre center, harbour harbor,
  programme program, offence offense, licence license, jail prison imprison, decide decision,
  explode explosion blast, cut reduce reduction, film movie, christmas xmas, lawyer attorney,
  allege allegedly allegation accuse accusation`;

const PEOPLES = `usa america american americans, uk britain british briton britons, france french,
  germany german, china chinese, japan japanese, russia russian, ukraine ukrainian, israel israeli,
  palestine palestinian, syria syrian, iran iranian, iraq iraqi, lebanon lebanese, turkey turkish,
  india indian, pakistan pakistani, korea korean, canada canadian, mexico mexican, italy italian,
  spain spanish, ireland irish, scotland scottish, wales welsh, england english, poland polish,
  australia australian, brazil brazilian, egypt egyptian, greece greek, netherlands dutch,
  sweden swedish, norway norwegian, denmark danish, finland finnish, switzerland swiss,
  europe european, africa african, asia asian, nigeria nigerian, kenya kenyan, sudan sudanese,
  georgia georgian, romania romanian, hungary hungarian, taiwan taiwanese, vietnam vietnamese,
  thailand thai, philippines philippine filipino, afghanistan afghan, bangladesh bangladeshi,
  indonesia indonesian, malaysia malaysian, venezuela venezuelan, cuba cuban, yemen yemeni,
  argentina argentine, belgium belgian, portugal portuguese, austria austrian, ghana ghanaian`;

export const CALENDAR_WORDS = wordGroups(`january jan, february feb, march, april apr, may, june,
  july, august aug, september sep sept, october oct, november nov, december dec, monday, tuesday,
  wednesday, thursday, friday, saturday, sunday, yesterday, today, tonight, tomorrow`);

const stem = (word: string): string =>
  stemmer(word.replace(/(...)is(e|ed|es|ing|ation)$/, '$1iz$2'));

const SHARED_STEMS = new Map(
  [...wordGroups([IRREGULAR_VERBS, IRREGULAR_NOUNS, SAME_MEANING, PEOPLES].join())].map(
    ([word, first]) => [stem(word), stem(first)]
  )
);

/** About the vocabulary of a fortnight's news. */
export const REMEMBERED_WORDS = 50_000;

/** What a lower-case word shares with its other forms and plain synonyms. Empty for a stop word. */
export const termOf = remembering(REMEMBERED_WORDS, (word): string => {
  if (AUXILIARIES.has(word) || PREPOSITIONS.has(word) || OTHER_STOP_WORDS.has(word)) return '';
  const root = stem(word);
  return SHARED_STEMS.get(root) ?? root;
});

export function termSet(words: string): ReadonlySet<string> {
  return new Set([...wordSet(words)].map(termOf).filter(Boolean));
}
