import { LONG_INITIALS, RESPELLINGS, SAID_AS_WORDS } from './pronunciations.ts';
import { anyKey, lookUp, pattern, WORD_END, WORD_START } from './rewrite.ts';

import type { Rule } from './rewrite.ts';

/** Expanded only before a name. */
const TITLES: Record<string, string> = {
  Mr: 'Mister',
  Mrs: 'Missus',
  Ms: 'Miz',
  Dr: 'Doctor',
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
  St: 'Saint',
};

const ABBREVIATIONS: Record<string, string> = {
  Jr: 'Junior',
  Sr: 'Senior',
  St: 'Street',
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

const REGNAL_NUMBERS: Record<string, string> = {
  II: 'the Second',
  III: 'the Third',
  IV: 'the Fourth',
  VI: 'the Sixth',
  VII: 'the Seventh',
  VIII: 'the Eighth',
  XIV: 'the Fourteenth',
  XVI: 'the Sixteenth',
};
const ROMAN_NUMBERS: Record<string, string> = { I: 'One', II: 'Two', III: 'Three', IV: 'Four' };

// After another letter, a lone A would be read as the article.
const spell = (letters = ''): string =>
  [...letters.replaceAll('.', '')].join('-').replaceAll('-A', '-eigh');

function sayCapitals(letters = '', plural = ''): string {
  const isWord = letters.length > 4 ? !LONG_INITIALS.has(letters) : SAID_AS_WORDS.has(letters);
  return isWord ? letters + plural : spell(letters) + (plural && "'s");
}

// A voice pauses at a full stop, so only the one that ends the sentence may stay.
const INNER_STOP = String.raw`(?:\.(?!$))?`;

export const WORD_RULES: Rule[] = [
  [pattern`${WORD_START}((?:\p{Lu}\.)+\p{Lu})${WORD_END}${INNER_STOP}`, spell],
  [pattern`(?<=(?:^| )\p{Lu})\.(?= \p{Lu})`, ''],
  [pattern`(?<=(?:Wall|Downing|High|Main|\d(?:st|nd|rd|th)) )St${WORD_END}${INNER_STOP}`, 'Street'],
  [
    pattern`${WORD_START}(?<!Hun )(?!Gen Alpha)(${anyKey(TITLES)})\.?(?= \p{Lu}[\p{L}'’-])`,
    lookUp(TITLES),
  ],
  [pattern`${WORD_START}(${anyKey(ABBREVIATIONS)})${WORD_END}${INNER_STOP}`, lookUp(ABBREVIATIONS)],
  [pattern`(?<= )v\.?(?= \p{Lu})`, 'versus'],
  [pattern`${WORD_START}WW(?=(?:II?|[12])\b)`, 'World War '],
  [
    pattern`(?<=(?:War|[Pp]hase|[Pp]art|[Ss]tage|[Gg]rade|[Cc]lass|Artemis) )(${anyKey(ROMAN_NUMBERS)})${WORD_END}`,
    lookUp(ROMAN_NUMBERS),
  ],
  [pattern`(?<=\p{Lu}\p{Ll}+ )(${anyKey(REGNAL_NUMBERS)})${WORD_END}`, lookUp(REGNAL_NUMBERS)],
  [pattern`${WORD_START}(${anyKey(RESPELLINGS)})${WORD_END}`, lookUp(RESPELLINGS)],
  [pattern`${WORD_START}([A-Z]{2,})(s?)(?!\p{L})`, sayCapitals],
  [pattern`(?<=\p{L})\.(?=(?:com|org|net|gov|co|uk|au|ie)\b)`, ' dot '],
  [pattern` ?& ?`, ' and '],
];
