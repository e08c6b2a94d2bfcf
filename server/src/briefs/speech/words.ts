import { LABEL, MONTHS, WEEKDAYS } from './datesAndTimes.ts';
import { LONG_INITIALS, RESPELLINGS, SAID_AS_WORDS } from './pronunciations.ts';
import { anyKey, lookUp, pattern, WORD_END, WORD_START } from './rewrite.ts';

import type { Rule } from './rewrite.ts';

/** Expanded only before a name. */
const TITLES: Record<string, string> = {
  Mr: 'Mister',
  Mrs: 'Missus',
  Ms: 'Miz',
  Prof: 'Professor',
  Rev: 'Reverend',
  Sen: 'Senator',
  Sens: 'Senators',
  Rep: 'Representative',
  Reps: 'Representatives',
  Gov: 'Governor',
  Gen: 'General',
  Lt: 'Lieutenant',
  Col: 'Colonel',
  Maj: 'Major',
  Capt: 'Captain',
  Sgt: 'Sergeant',
  Adm: 'Admiral',
  Brig: 'Brigadier',
  Det: 'Detective',
  Insp: 'Inspector',
  Supt: 'Superintendent',
  Mt: 'Mount',
  Ft: 'Fort',
};

const ABBREVIATIONS: Record<string, string> = {
  Jr: 'Junior',
  Rd: 'Road',
  Ave: 'Avenue',
  Blvd: 'Boulevard',
  Corp: 'Corporation',
  Ltd: 'Limited',
  Inc: 'Inc',
  Bros: 'Brothers',
  Dept: 'Department',
  dept: 'department',
  Govt: 'Government',
  govt: 'government',
  approx: 'approximately',
  vs: 'versus',
  'e.g': 'for example',
  'i.e': 'that is',
  etc: 'et cetera',
};

/** American newspapers shorten a state after its town. */
const STATES: Record<string, string> = Object.fromEntries(
  `Ala:Alabama Ariz:Arizona Ark:Arkansas Calif:California Colo:Colorado Conn:Connecticut Del:Delaware
  Fla:Florida Ga:Georgia Ill:Illinois Ind:Indiana Kan:Kansas Ky:Kentucky La:Louisiana Md:Maryland
  Mass:Massachusetts Mich:Michigan Minn:Minnesota Miss:Mississippi Mo:Missouri Mont:Montana
  Neb:Nebraska Nev:Nevada Okla:Oklahoma Ore:Oregon Pa:Pennsylvania Tenn:Tennessee Vt:Vermont
  Va:Virginia Wash:Washington Wis:Wisconsin Wyo:Wyoming`
    .split(/\s+/)
    .map((pair) => pair.split(':'))
);

/** Before a name these are a title, and after one a road. Between two names they can be either. */
const TITLES_OR_ROADS: Record<string, [title: string, road: string]> = {
  Dr: ['Doctor', 'Drive'],
  St: ['Saint', 'Street'],
};
const AFTER_A_ROAD = 'Bridge|Station|Market|School|Tunnel|Mall|Jail|Journal|Precinct';

const ROMAN_NUMBERS =
  'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX'.split(' ');
const ORDINALS = `First Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth Eleventh Twelfth
  Thirteenth Fourteenth Fifteenth Sixteenth Seventeenth Eighteenth Nineteenth Twentieth`.split(
  /\s+/
);
const ROMAN = ROMAN_NUMBERS.toReversed().join('|');
const NUMBERED =
  'War|[Pp]hase|[Pp]art|[Ss]tage|[Gg]rade|[Cc]lass|[Tt]ype|[Tt]ier|Category|Schedule|Title|Article|Chapter|Division|Artemis';
const RULER = String.raw`(?:King|Queen|Pope|Emperor|Prince|Tsar|Sultan)(?: \p{Lu}\p{Ll}+){1,2}|Charles|Elizabeth|Henry|George|Edward|Louis|Felipe|Abdullah|Mohammed|Benedict|Leo|John Paul`;

const sayRoman = (numeral = ''): string => String(ROMAN_NUMBERS.indexOf(numeral) + 1);
const sayRegnal = (numeral = ''): string => `the ${ORDINALS[ROMAN_NUMBERS.indexOf(numeral)]}`;

// After another letter, a lone A would be read as the article.
const spell = (letters = ''): string =>
  [...letters.replaceAll('.', '')].join('-').replaceAll('-A', '-eigh');

function sayCapitals(letters = '', plural = ''): string {
  if (ROMAN_NUMBERS.includes(letters) && letters !== 'IV') return letters + plural;
  const isWord = letters.length > 4 ? !LONG_INITIALS.has(letters) : SAID_AS_WORDS.has(letters);
  return isWord ? letters + plural : spell(letters) + (plural && "'s");
}

// A voice pauses at a full stop, so only the one that ends the sentence may stay.
const INNER_STOP = String.raw`(?:\.(?!$))?`;

const CALENDAR_WORD = String.raw`(?:${[...WEEKDAYS, ...MONTHS].join('|')})\b`;
const BEFORE_NAME = String.raw`(?= (?!${CALENDAR_WORD})\p{Lu}[\p{L}'’-])`;
const AFTER_NAME = String.raw`(?<=${WORD_START}(?:${LABEL}|\d+(?:st|nd|rd|th)) )`;
const TITLE_OR_ROAD = anyKey(TITLES_OR_ROADS);
const sayTitle = (short = ''): string => TITLES_OR_ROADS[short]?.[0] ?? short;
const sayRoad = (short = ''): string => TITLES_OR_ROADS[short]?.[1] ?? short;

export const WORD_RULES: Rule[] = [
  [pattern`${WORD_START}((?:\p{Lu}\.)+\p{Lu})${WORD_END}${INNER_STOP}`, spell],
  [pattern`(?<=(?:^| )\p{Lu})\.(?= \p{Lu})`, ''],
  [pattern`(?<=(?:Wall|Downing|High|Main|\d(?:st|nd|rd|th)) )St${WORD_END}${INNER_STOP}`, 'Street'],
  [
    pattern`${AFTER_NAME}(${TITLE_OR_ROAD})${WORD_END}(?:(?=\.? (?:${AFTER_A_ROAD})\b)|(?!\.?${BEFORE_NAME}))${INNER_STOP}`,
    sayRoad,
  ],
  [pattern`(?<!${WORD_START}${LABEL} )${WORD_START}(${TITLE_OR_ROAD})\.?${BEFORE_NAME}`, sayTitle],
  [
    pattern`${WORD_START}(?<!Hun |Next )(?!Gen Alpha)(${anyKey(TITLES)})\.?${BEFORE_NAME}`,
    lookUp(TITLES),
  ],
  [pattern`${AFTER_NAME}Sr${WORD_END}${INNER_STOP}`, 'Senior'],
  [pattern`${WORD_START}(${anyKey(ABBREVIATIONS)})${WORD_END}${INNER_STOP}`, lookUp(ABBREVIATIONS)],
  [pattern`(?<=\p{Lu}\p{Ll}+, )(${anyKey(STATES)})(?=\.)${INNER_STOP}`, lookUp(STATES)],
  [pattern`(?<= )v\.?(?= \p{Lu})`, 'versus'],
  [pattern`${WORD_START}WW(?=(?:II?|[12])\b)`, 'World War '],
  [pattern`(?<=\b(?:${RULER}) )(?![IVX]\b)(${ROMAN})${WORD_END}`, sayRegnal],
  // In "the part I played", the I is no numeral.
  [pattern`(?<=\b(?:${NUMBERED}) )(?!(?<=\b\p{Ll}+ )I\b)(${ROMAN})${WORD_END}`, sayRoman],
  [pattern`(?<=\p{Lu}\p{Ll}+ )(?![IVX]\b|IV\b)(${ROMAN})${WORD_END}`, sayRoman],
  [pattern`${WORD_START}(${anyKey(RESPELLINGS)})${WORD_END}`, lookUp(RESPELLINGS)],
  [pattern`${WORD_START}([A-Z]{2,})(s?)(?!\p{L})`, sayCapitals],
  [pattern`(?<=\p{L})\.(?=(?:com|org|net|gov|co|uk|au|ie)\b)`, ' dot '],
  [pattern` ?& ?`, ' and '],
];
