import { isTitleCase } from '../text/names.ts';
import { withoutQuotations } from '../text/quotations.ts';
import { tokenise } from '../text/tokens.ts';
import { COLOURED_PHRASE, COLOURED_WORDS, LOADED_PHRASE, LOADED_WORDS } from './loadedWords.ts';

const REPORTED_SPEECH =
  /\b(?:said|says?|saying|told|warn(?:s|ed)?|argue[sd]?|claim(?:s|ed)|wrote|(?<!so.)call(?:s|ed|ing)|describe[sd]|accuse[sd]|urge[sd]|ruled)\b(?= \S+ \S)/i;
const TRAILING_SPEAKER =
  /, (?:according to [^,]+|[^,]{2,60} (?:said|says?|warn(?:s|ed)?)(?: on \w+)?)\.?$/;
const WRITERS_ASIDE = /, (?:just|after|amid|in an?|an?|sparking|marking) .*/;
const COLOURED_WEIGHT = 0.4;
const LEGAL_TERM = /reckless (?:driving|endangerment|conduct|homicide)|disturbing the peace/g;
const NAME = /(?:^\p{Lu}\p{L}*)? \p{Lu}\p{Ll}*\b/gu;
const OPENING_ADJECTIVE = /^\p{Lu}\p{Ll}{3,}(?:ary|ous|ing|ed|ic|ial|ful|ive)\b/u;
const ENDINGS: [RegExp, string][] = [
  [/(?:ally|ness|es|ed|ing)$/, ''],
  [/(?:ly|s|d)$/, ''],
  [/(?:y|ing)$/, 'e'],
];

/** The part of a sentence for which the writer answers: no quotations and no reported speech. */
function ownVoice(text: string): string {
  const unquoted = withoutQuotations(text);

  const speech = REPORTED_SPEECH.exec(unquoted);
  if (!speech || TRAILING_SPEAKER.test(unquoted)) return unquoted;
  const aside = WRITERS_ASIDE.exec(unquoted.slice(speech.index))?.[0] ?? '';
  return unquoted.slice(0, speech.index) + aside;
}

/** A capital marks a name, as in "Great Britain", but not in "Legendary Tarn pool" or Title Case. */
function withoutNames(text: string): string {
  if (isTitleCase(tokenise(text))) return text;
  return text.replace(OPENING_ADJECTIVE, (word) => word.toLowerCase()).replace(NAME, ' _');
}

/** 1 for each loaded word or phrase in the writer's own voice, and less for each coloured one. */
export function judgementScore(text: string): number {
  const voice = withoutNames(ownVoice(text))
    .replace(/-\p{Lu}\p{Ll}+/gu, ' _')
    .toLowerCase()
    .replace(LEGAL_TERM, '_');
  let score =
    Number(LOADED_PHRASE.test(voice)) + Number(COLOURED_PHRASE.test(voice)) * COLOURED_WEIGHT;
  for (const word of new Set(voice.match(/\p{L}+/gu))) {
    const forms = [word, ...ENDINGS.map(([ending, base]) => word.replace(ending, base))];
    if (forms.some((form) => LOADED_WORDS.has(form))) score += 1;
    else if (forms.some((form) => COLOURED_WORDS.has(form))) score += COLOURED_WEIGHT;
  }
  return score;
}
