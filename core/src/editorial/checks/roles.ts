// A claim can keep every word of its source and still turn it round.
import { isTitleCase, namesIn } from '../text/names.ts';
import { termsIn } from '../text/terms.ts';
import { ARTICLES } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';
import { MUTUAL_VERBS, PASSIVE_MARKS } from './names.ts';

import type { Sentence } from '../text/terms.ts';
import type { Passage } from './check.ts';

const LIST_JOINS = wordSet(', and or with');
/** Of the four neighbours that two parts have. A change to the passive alters two. */
const EXCHANGED_NEIGHBOURS = 3;
const EXCHANGE_REACH = 3;
const OPPOSITE_LINKS = new Map(
  ['before after', 'for against', 'to from', 'inside outside', 'more less'].flatMap((pair) => {
    const [one = '', other = ''] = pair.split(' ');
    return [
      [one, other],
      [other, one],
    ];
  })
);

/** A word, a figure or a whole name, which goes by its last word. */
interface Part {
  key: string;
  written: string;
  isNameOrFigure: boolean;
}

function partsOf({ tokens }: Sentence): Part[] {
  const names = isTitleCase(tokens) ? [] : namesIn(tokens);
  const named = new Set(names.flat());
  const lastWords = new Set(names.map((name) => name.at(-1)));
  return tokens
    .filter((token) => !ARTICLES.has(token.word) && (!named.has(token) || lastWords.has(token)))
    .map((token) => ({
      key: token.term || token.word,
      written: token.written,
      isNameOrFigure: named.has(token) || token.kind === 'figure',
    }));
}

const isFigure = (key: string): boolean => key.startsWith('#');
const keysOf = (parts: Part[]): string[] => parts.map(({ key }) => key);

/** Each two words that stand side by side. The start and the end count as words. */
const neighboursIn = (keys: string[]): string[] =>
  [...keys, ''].map((key, at) => `${keys[at - 1] ?? ''} ${key}`);

/** "Finlo agreed to buy Nordbank" fits its source far better with the two exchanged. */
function exchangeFault(claim: Part[], given: ReadonlySet<string>): string | null {
  const fit = (parts: Part[]): number =>
    neighboursIn(keysOf(parts)).filter((pair) => given.has(pair)).length;
  const ownFit = fit(claim);
  const movable = claim.filter(({ isNameOrFigure }) => isNameOrFigure);
  for (const [index, one] of movable.entries()) {
    for (const other of movable.slice(index + 1, index + 1 + EXCHANGE_REACH)) {
      const areEquals = claim
        .slice(claim.indexOf(one) + 1, claim.indexOf(other))
        .every(
          ({ key, isNameOrFigure }) =>
            isNameOrFigure || LIST_JOINS.has(key) || MUTUAL_VERBS.has(key)
        );
      const isScore =
        claim[claim.indexOf(one) + 1] === other && [one.key, other.key].every(isFigure);
      const exchanged = claim.map((part) => (part === one ? other : part === other ? one : part));
      const gain = fit(exchanged) - ownFit;
      if (isScore ? gain > 1 : !areEquals && gain >= EXCHANGED_NEIGHBOURS)
        return `The source has "${one.written}" and "${other.written}" the other way round.`;
    }
  }
  return null;
}

/** The verb and doer of each passive: "question polic" for "was questioned by police". */
function passivesIn(keys: string[]): string[] {
  return keys.flatMap((key, at) => {
    const isAmount = keys.slice(at + 1, at + 4).some(isFigure);
    return key === 'by' && PASSIVE_MARKS.has(keys[at - 2] ?? '') && !isAmount
      ? `${keys[at - 1]} ${keys[at + 1]}`
      : [];
  });
}

/** "After the strike" from "before the strike". */
function linkFault(claim: Part[], given: ReadonlySet<string>): string | null {
  for (const [at, { key }] of claim.entries()) {
    const opposite = OPPOSITE_LINKS.get(key);
    const next = claim[at + 1];
    if (opposite && given.has(`${opposite} ${next?.key}`) && !given.has(`${key} ${next?.key}`))
      return `The source says "${opposite}", not "${key}".`;
  }
  return null;
}

/** "Protesters fired tear gas" from "officers fired tear gas at protesters". */
function takesObjectAsSubject(claim: Sentence, { tokens }: Sentence): boolean {
  const [subject, verb, object] = claim.tokens.filter(({ term }) => term);
  if (!subject || !verb?.word.endsWith('ed') || !object) return false;
  const isPassive = PASSIVE_MARKS.has(claim.tokens[claim.tokens.indexOf(verb) - 1]?.word ?? '');
  const at = tokens.findIndex(({ word }) => word === verb.word);
  const [next, ...later] = termsIn(tokens.slice(at + 1));
  return (
    at > 0 &&
    !MUTUAL_VERBS.has(verb.term) &&
    !isPassive &&
    Boolean(tokens[at - 1]?.term) &&
    next === object.term &&
    later.includes(subject.term) &&
    !termsIn(tokens.slice(0, at)).includes(subject.term)
  );
}

export function roleFault(claim: Sentence, passage: Passage): string | null {
  const parts = partsOf(claim);
  const sentences = passage.sentences.map((sentence) => keysOf(partsOf(sentence)));
  const given = new Set(sentences.flatMap(neighboursIn));
  const claimed = neighboursIn(keysOf(parts));
  const changesVoice =
    passivesIn(keysOf(parts)).some((pair) => given.has(pair)) ||
    sentences.flatMap(passivesIn).some((pair) => claimed.includes(pair) && !given.has(pair));
  if (
    changesVoice ||
    passage.sentences.slice(0, 1).some((each) => takesObjectAsSubject(claim, each))
  )
    return 'The source has who did this to whom the other way round.';
  return exchangeFault(parts, given) ?? linkFault(parts, given);
}
