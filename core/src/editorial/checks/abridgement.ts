// The same words in another order or with other links can say anything. Without a check of meaning,
// only a sentence that was merely shortened is known to say what its source says.
import { isTitleCase } from '../text/names.ts';
import { inNamesOf, inWordsOf } from '../text/nearMeanings.ts';
import { termsIn } from '../text/terms.ts';
import { endsClause, restOfClause, takeUntil, tokenise } from '../text/tokens.ts';
import { ARTICLES, AUXILIARIES, PREPOSITIONS } from '../text/vocabulary.ts';
import { wordGroups, wordSet } from '../text/wordList.ts';
import { isSaying, statementIn } from './attribution.ts';
import { looksLikeVerb, PASSIVE_MARKS, ROLES } from './names.ts';
import { hasNegation } from './negation.ts';
import { CONCESSIONS, isOldDateAt } from './omissions.ts';

import type { Dateline } from '../text/days.ts';
import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';

const CLOSING_MARKS = new Map(Object.entries({ ',': ',', '(': ')', '—': '—' }));
const SILENT = wordSet(', ( ) — that this these also now');
const CLAUSE_STARTS = wordSet(', ; — but while after as because although');
const POINTERS = wordSet('this these his her its their');
/** Cutting before one of these changes what is left: "called off", "sales to children". */
const PARTICLES = wordSet('off out up against than above below per to for of under');
const CONTRASTS = wordSet('but however whereas without contrary');
const EXCEPTIONS = wordSet('except excluding apart unless barring');
/** Leaving one of these out names something else: "a toy gun", "South Sudan". */
const DEFINING = wordSet(`former ex late vice deputy acting interim assistant shadow incoming future
  non anti pro self half near fake false mock toy replica bogus alleged suspected attempted failed
  proposed planned draft possible potential apparent north south east west northern southern new
  imitation equatorial heart panic asthma`);
/** These only add weight, so they can go even where no article shows that a noun follows. */
const EMPHATIC = wordSet('big huge large massive mass major key sharp heavy severe fierce global');
const TENSES = wordGroups('is are, was were');
const QUOTED_LABEL = /^['"‘“].+['"’”](?::| [-–—]) /;
const SHORT_SPANS = wordSet('moments minutes hours days');
const LONGEST_MODIFIER = 3;
const LONGEST_DESCRIPTION = 4;

const keyOf = ({ term, word }: Token): string => term || word;

/** Whether a word can come or go with no change of meaning, as in "[on] Monday" or "five [people]". */
function isSilentAt(tokens: Token[], at: number): boolean {
  const word = tokens[at]?.word ?? '';
  if (word === 'on') return tokens[at + 1]?.kind === 'date';
  if (word === 'people') return tokens[at - 1]?.kind === 'figure';
  return SILENT.has(word) || ARTICLES.has(word) || AUXILIARIES.has(word);
}

/** Whether all that comes before the name at `at` only describes it. */
function isDescribedName(tokens: Token[], at: number): boolean {
  const description = tokens.slice(0, at).filter(({ word }) => !ARTICLES.has(word));
  const describes = (token: Token): boolean =>
    token.term !== '' && !looksLikeVerb(token) && !/ing$|^police$|men$/.test(token.word);
  return (
    tokens[at]?.kind === 'capitalised' &&
    ROLES.has(tokens[at - 1]?.word ?? '') &&
    description.length <= LONGEST_DESCRIPTION &&
    description.every(describes)
  );
}

function canStartAt(tokens: Token[], at: number): boolean {
  const previous = tokens[at - 1];
  if (!previous || CLAUSE_STARTS.has(previous.word) || isSaying(previous)) return true;
  return isDescribedName(tokens, at);
}

function canEndAt(tokens: Token[], at: number): boolean {
  const next = tokens[at];
  if (EXCEPTIONS.has(tokens[at + 1]?.word ?? '')) return false;
  if (!next || endsClause(next) || next.word === 'that') return true;
  // "…minutes after a judge ruled", but not "…waited days after a judge ruled".
  if (SHORT_SPANS.has(next.word) && tokens[at + 1]?.word === 'after')
    return Boolean(tokens[at - 1]?.term) && !/(?:ed|ing)$/.test(tokens[at - 1]?.word ?? '');
  return PREPOSITIONS.has(next.word) && !PARTICLES.has(next.word);
}

/** "Reyl, 54, was arrested". What follows must not belong to the aside, as ", who" would. */
function pastAside(tokens: Token[], at: number): number[] {
  const closing = CLOSING_MARKS.get(tokens[at]?.word ?? '');
  const end = tokens.findIndex(({ word }, place) => place > at && word === closing) + 1;
  const next = end > 0 ? tokens[end] : undefined;
  const resumes =
    next && (closing === ')' || !(canEndAt(tokens, end) || next.word.endsWith('ing')));
  const qualifies = (token: Token): boolean =>
    isSaying(token) || [EXCEPTIONS, CONCESSIONS, CONTRASTS].some((words) => words.has(token.word));
  return resumes && !tokens.slice(at, end).some(qualifies) ? [end] : [];
}

/** "A new tram line" as "a line", and "Anton Reyl" as "Reyl". */
function pastModifiers(tokens: Token[], at: number): number[] {
  const lead = tokens[at - 1]?.word ?? '';
  const opensPhrase = ARTICLES.has(lead) || POINTERS.has(lead);
  // "Not a major threat" is still a threat.
  const isDenied = hasNegation(takeUntil(tokens.slice(0, at).reverse(), endsClause).reverse());
  if (isDenied && tokens[at]?.kind === 'word') return [];
  if (EMPHATIC.has(tokens[at]?.written ?? '') && tokens[at + 1]?.term) {
    if (PREPOSITIONS.has(lead) || tokens[at - 1]?.figure) return [at + 1];
  }
  const isPart = ({ kind, term }: Token): boolean =>
    kind === 'capitalised' || (opensPhrase && kind === 'word' && term !== '');
  const phrase = takeUntil(tokens.slice(at, at + LONGEST_MODIFIER + 1), (token) => !isPart(token));
  return takeUntil(
    phrase.slice(0, -1),
    ({ word, written }) => (DEFINING.has(word) && written !== 'new') || word.endsWith('ed')
  ).map((_, skipped) => at + skipped + 1);
}

/** The places at which reading can go on from `at` with nothing of weight left out. */
function shortcutsFrom(tokens: Token[], at: number): number[] {
  const token = tokens[at];
  if (!token) return [];
  return [
    ...(isSilentAt(tokens, at) || token.kind === 'date' ? [at + 1] : []),
    ...pastAside(tokens, at),
    ...(isTitleCase(tokens) ? [] : pastModifiers(tokens, at)),
  ];
}

/** "Died" counts as one, because it shares its term with "was killed". */
function isPassiveAt(tokens: Token[], at: number): boolean {
  const lead = tokens[at - (SILENT.has(tokens[at - 1]?.word ?? '') ? 2 : 1)];
  const word = tokens[at]?.word ?? '';
  return word === 'died' || (PASSIVE_MARKS.has(lead?.word ?? '') && !word.endsWith('ing'));
}

const tenseBefore = (tokens: Token[], at: number): string | undefined =>
  TENSES.get(tokens.slice(0, at).findLast(({ word }) => !ARTICLES.has(word))?.word ?? '');

/** The stretch that a cut must keep: every contrast in the sentence, and an old date of its clause. */
function mustKeep(
  tokens: Token[],
  dateline?: Dateline
): { isLostBefore(at: number): boolean; isLostAfter(at: number): boolean } {
  const isOldDate = (at: number): boolean =>
    dateline !== undefined && isOldDateAt(tokens, at, dateline);
  return {
    isLostBefore: (at) =>
      tokens.slice(0, at).some(({ word }) => CONCESSIONS.has(word)) || (at > 0 && isOldDate(0)),
    isLostAfter: (at) =>
      tokens.slice(at).some(({ word }) => CONCESSIONS.has(word) || CONTRASTS.has(word)) ||
      takeUntil(tokens.slice(at), endsClause).some((_, place) => isOldDate(at + place)),
  };
}

function shortens(
  claimed: Token[],
  given: Token[],
  showsVoice: boolean,
  dateline?: Dateline
): boolean {
  const { isLostBefore, isLostAfter } = mustKeep(given, dateline);
  let places = new Set(
    [...given.keys()].filter((at) => canStartAt(given, at) && !isLostBefore(at))
  );
  const reachable = (): number[] => {
    for (const at of places) for (const next of shortcutsFrom(given, at)) places.add(next);
    return [...places];
  };
  for (const [index, token] of claimed.entries()) {
    if (isSilentAt(claimed, index)) continue;
    const tense = tenseBefore(claimed, index);
    const isSame = (at: number): boolean =>
      given[at] !== undefined &&
      keyOf(given[at]) === keyOf(token) &&
      (!tense || (tenseBefore(given, at) ?? tense) === tense) &&
      !(showsVoice && isPassiveAt(given, at) !== isPassiveAt(claimed, index));
    places = new Set(
      reachable()
        .filter(isSame)
        .map((at) => at + 1)
    );
  }
  return reachable().some((at) => canEndAt(given, at) && !isLostAfter(at));
}

/** "In May, prices rose" as "prices rose in May". */
function withOpeningLast(tokens: Token[]): Token[][] {
  const opening = takeUntil(tokens, endsClause);
  const clause = restOfClause(tokens, opening.length);
  const isPhrase = PREPOSITIONS.has(tokens[0]?.word ?? '') && tokens[opening.length]?.word === ',';
  return isPhrase ? [[...clause, ...opening]] : [];
}

/** "…to Anton Reyl, 54, who died in May" as "Anton Reyl died in May". */
function relativeClauses(tokens: Token[]): Token[][] {
  return tokens.flatMap(({ word }, at) => {
    if (word !== 'who' || tokens[at - 1]?.word !== ',') return [];
    const before = tokens.slice(0, tokens[at - 2]?.figure ? at - 3 : at - 1).reverse();
    const name = takeUntil(before, ({ kind }) => kind !== 'capitalised');
    // In "the son of Reyl, who died", either may have died.
    const isClear = name.length > 0 && before[name.length]?.word !== 'of';
    return isClear ? [[...name.reverse(), ...tokens.slice(at + 1)]] : [];
  });
}

/** "The mill, which employs 40, was hit" as "The mill employs 40". */
function subjectWithAside(tokens: Token[]): Token[][] {
  const subject = takeUntil(tokens, endsClause);
  const [end] = pastAside(tokens, subject.length);
  const isLoneSubject = subject.every(
    (token) =>
      ARTICLES.has(token.word) ||
      token.kind === 'capitalised' ||
      (token.term && !looksLikeVerb(token))
  );
  const opener = tokens[subject.length + 1]?.word ?? '';
  return end && isLoneSubject && /^(?:which|who)$/.test(opener)
    ? [[...subject, ...tokens.slice(subject.length + 2, end - 1)]]
    : [];
}

/** Headlines write "Reyl will open" as "Reyl to open". */
const inHeadlineStyle = (tokens: Token[]): Token[] =>
  tokens.map((token) => (token.word === 'will' ? { ...token, word: 'to' } : token));

/** What each says, if both give it as the word of the same speaker. */
function statementsOfOneSpeaker(claim: Sentence, sentence: Sentence): [Token[], Token[]][] {
  const [claimed, given] = [statementIn(claim), statementIn(sentence)];
  if (!claimed?.speaker[0] || !given) return [];
  const around = ({ tokens }: Sentence, content: Token[]): string[] =>
    termsIn(tokens.filter((token) => !content.includes(token) && !isSaying(token)));
  const claimedCredit = around(claim, claimed.content);
  const givenCredit = around(sentence, given.content);
  const isSameSpeaker =
    termsIn(given.speaker).every((term) => claimedCredit.includes(term)) &&
    claimedCredit.every((term) => givenCredit.includes(term));
  return isSameSpeaker ? [[claimed.content, given.content]] : [];
}

/**
 * Whether the claim is the sentence less whole clauses, asides and modifiers. Only the speaker and
 * an opening phrase may have moved.
 */
export function isAbridgementOf(
  written: Sentence,
  sentence: Sentence,
  dateline?: Dateline
): boolean {
  const claim = inWordsOf(sentence.terms, inNamesOf(sentence.terms, written));
  // Headlines leave out the "was" of a passive, so theirs cannot be compared.
  const isWhole = ({ text }: Sentence): boolean => /\.["”’']?$/.test(text);
  const showsVoice = [written, sentence].every(isWhole);
  const pairs: [Token[], Token[]][] = [
    [claim.tokens, sentence.tokens],
    ...statementsOfOneSpeaker(claim, sentence),
  ];
  if (!isWhole(written)) pairs.push([claim.tokens, inHeadlineStyle(sentence.tokens)]);
  // "'It was lies': Reyl quits" is the reporter's own account from the colon on.
  const unlabelled = sentence.text.replace(QUOTED_LABEL, '');
  if (unlabelled !== sentence.text) pairs.push([claim.tokens, tokenise(unlabelled)]);
  return pairs.some(([claimed, given]) =>
    [given, ...withOpeningLast(given), ...relativeClauses(given), ...subjectWithAside(given)].some(
      (order) => shortens(claimed, order, showsVoice, dateline)
    )
  );
}
