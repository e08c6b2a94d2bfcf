// With no check of meaning, a paraphrase cannot be told from an invention. These checks then keep
// a claim close to the words of its passage.
import { namesIn } from '../text/names.ts';
import { inNamesOf, inWordsOf } from '../text/nearMeanings.ts';
import { coverage, termsIn } from '../text/terms.ts';
import { termSet } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';
import { ROLES } from './names.ts';
import { areOnSameSide, isOwnOutcome } from './outcomes.ts';
import { roleFault } from './roles.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

export const NO_PASSAGE = 'No passage of the sources says this. Stay close to their words.';

const LEAST_COVERAGE = 0.75;
const LIGHT_TERMS = termSet(`say tell state announce report occur happen take place make get go come
  receive include locate new total remain currently roughly approximately nearly almost give
  called named titled aged available afterwards`);

const MANNER = /(?:ous|al|ate|ing|ent|ed)ly$/;
const BACK_REFERENCES = wordSet('he she it they his her its their the');

function looseFault(claim: Sentence, passage: Passage): string | null {
  const isNew = ({ term }: Token): boolean =>
    !LIGHT_TERMS.has(term) && !passage.reportTerms.has(term);
  const words = claim.tokens.filter(({ term }) => term);
  const addsPhrase = words.some(
    (word, at) => isNew(word) && words.slice(at + 1, at + 2).some(isNew)
  );
  // One such word is a claim of its own: "unanimously", "reopens".
  const addsClaim = words
    .filter(isNew)
    .some(({ word, term }) => MANNER.test(word) || isOwnOutcome(term, passage.reportTerms));
  const weighty = new Set([...claim.terms].filter((term) => !LIGHT_TERMS.has(term)));
  return addsPhrase || addsClaim || coverage(weighty, passage.terms) < LEAST_COVERAGE
    ? NO_PASSAGE
    : null;
}

/** Catches a word of the source that was exchanged for another between the same neighbours. */
function swapFault(claim: Sentence, passage: Passage): string | null {
  const claimed = claim.tokens.filter(({ term }) => term);
  const given = passage.sentences[0]?.tokens.filter(({ term }) => term) ?? [];
  for (const [at, { term, written }] of claimed.entries()) {
    if (passage.reportTerms.has(term) || LIGHT_TERMS.has(term)) continue;
    const replaced = given.find(
      (token, place) =>
        !claim.terms.has(token.term) &&
        [-1, 1].every(
          (side) => !claimed[at + side] || claimed[at + side]?.term === given[place + side]?.term
        )
    );
    if (replaced && !areOnSameSide(term, replaced.term)) {
      return `The source says "${replaced.written}", not "${written}".`;
    }
  }
  return null;
}

/** Catches a name from one sentence that is made the subject of another, which has its own. */
function stitchFault(claim: Sentence, { sentences }: Passage): string | null {
  const [name] = namesIn(claim.tokens);
  const words = claim.tokens.filter(({ term }) => term);
  const deed = name && name[0] === words[0] ? words[name.length] : undefined;
  if (!name || deed?.kind !== 'word') return null;
  // In "Orla chief Anton Reyl said", the word after the first name is no deed.
  if (ROLES.has(deed.word)) return null;

  const tellings = sentences.filter(({ terms }) => terms.has(deed.term));
  const isLinked = ({ tokens, terms }: Sentence): boolean =>
    termsIn(name).some((term) => terms.has(term)) ||
    tokens
      .slice(
        0,
        tokens.findIndex(({ term }) => term === deed.term)
      )
      .some(({ word }) => BACK_REFERENCES.has(word));
  return tellings.length > 0 && !tellings.some(isLinked)
    ? `In the source, "${deed.written}" is not about "${name.at(-1)?.written}".`
    : null;
}

export function closenessFault(claim: Sentence, passage: Passage): string | null {
  const read = inWordsOf(passage.terms, inNamesOf(passage.reportTerms, claim));
  return (
    looseFault(read, passage) ??
    swapFault(read, passage) ??
    stitchFault(read, passage) ??
    roleFault(read, passage)
  );
}
