import { termsIn } from '../text/terms.ts';
import { restOfClause } from '../text/tokens.ts';
import { termSet } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';
import { mainSentences } from './check.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

const NEGATORS = wordSet('not no never without nobody none nothing neither nor');
const NEGATING_VERBS = termSet('deny refuse reject unable');
const LOSSES = termSet('lose lack cut');
const NEGATING_PAIR = /^(?:(?:fail|declin)\w* to|yet to|rul\w+ out)$/;
const NOT_A_DENIAL = /^(?:not (?:only|just)|no (?:more|fewer|less))$/;
/** Words that deny without "not", and may be retold with one: "unhurt", "lacks", "cleared". */
const IMPLIED_DENIAL =
  /\b(?:un(?!der|ion|it|til|iver)\w{3,}|non-?\w+|\w{3,}less|in(?:sufficient|eligible|valid|nocent)|il(?:legal)\w*|impossible|lack\w*|fail\w*|miss\w*|absen\w+|ban(?:s|ned)?|bar(?:s|red)|block\w*|stop\w*|halt\w*|suspend\w*|ignor\w+|skip\w*|withh\w+|end(?:s|ed)?|cancel\w*|clear(?:s|ed)|acquit\w*|avoid\w*|free|out|instead|rather|zero|only)\b/i;

function negates(tokens: Token[], at: number): boolean {
  const { word = '', term = '' } = tokens[at] ?? {};
  const pair = `${word} ${tokens[at + 1]?.word}`;
  if (NEGATORS.has(word)) return !NOT_A_DENIAL.test(pair);
  // "Its rejection of the deal" denies the deal. "Signs of rejection in a patient" denies nothing.
  const isBareNoun = word.endsWith('ion') && tokens[at + 1]?.word !== 'of';
  return (NEGATING_VERBS.has(term) && !isBareNoun) || NEGATING_PAIR.test(pair);
}

export const hasNegation = (tokens: Token[]): boolean =>
  tokens.some((_, at) => negates(tokens, at));

/** For each negation, the content words that it governs, the nearest first. */
function denialsIn({ tokens }: Sentence): Token[][] {
  return tokens.flatMap(({ word }, at) => {
    if (!negates(tokens, at)) return [];
    // "Found no trace" denies the finding too.
    const verb = word === 'no' ? tokens.slice(Math.max(0, at - 1), at) : [];
    return [[...restOfClause(tokens, at), ...verb].filter(({ term }) => term)];
  });
}

/** The first word that one side denies and the other states with no denial. */
function contested(deniers: Sentence[], own: Sentence[], others: Sentence[]): Token | undefined {
  const states = (sentences: Sentence[], term: string): boolean =>
    sentences.some((sentence) => {
      const denied = denialsIn(sentence).flat();
      return sentence.tokens.some((token) => token.term === term && !denied.includes(token));
    });
  const alsoDenies = (term: string): boolean =>
    termsIn(others.flatMap(denialsIn).flat()).includes(term);
  return deniers
    .flatMap(denialsIn)
    .flatMap((denial) => denial.slice(0, 1))
    .find(({ term }) => states(others, term) && !states(own, term) && !alsoDenies(term));
}

export function negationFault(claim: Sentence, passage: Passage): string | null {
  const retold = mainSentences(claim, passage);
  const dropped = contested(retold, passage.sentences, [claim]);
  // "Lost power" keeps the denial of "without power".
  const isLost = claim.tokens.some(
    ({ term }, at) => LOSSES.has(term) && claim.tokens[at + 1]?.term === dropped?.term
  );
  if (dropped && !isLost) return `The source negates "${dropped.written}".`;
  const added =
    contested([claim], [claim], retold) ?? contested([claim], [claim], passage.sentences);
  if (added) return `The source does not negate "${added.written}".`;
  // A passage that leaves out the denied word cannot support the denial either.
  const denies = claim.tokens.some(
    ({ word }, at) => NEGATORS.has(word) && negates(claim.tokens, at)
  );
  const isDenied = passage.sentences.some(
    ({ text, tokens }) => hasNegation(tokens) || IMPLIED_DENIAL.test(text)
  );
  return denies && !isDenied ? 'The source does not negate this.' : null;
}
