import { isTitleCase, namesIn } from '../text/names.ts';
import { termsIn } from '../text/terms.ts';
import { takeUntil } from '../text/tokens.ts';
import { PREPOSITIONS, termSet } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

/** The passage must mention each name, though the rest of the report may spell it out. */
export function nameFault(claim: Sentence, passage: Passage): string | null {
  for (const name of namesIn(claim.tokens)) {
    const unknown = name.find(({ term }) => !passage.reportTerms.has(term));
    if (unknown) return `The source does not mention "${unknown.written}".`;
    if (!name.some(({ term }) => passage.terms.has(term))) {
      return `The source does not say this of "${name.map(({ written }) => written).join(' ')}".`;
    }
  }
  return null;
}

const BETWEEN_ACTOR_AND_VERB = wordSet('has have had will also on');
export const PASSIVE_MARKS = wordSet('is are was were be been');
/** Headlines leave out the "is" of a passive: "Norway beaten in final". */
const PARTICIPLES = wordSet('beaten taken given chosen driven overtaken overthrown thrown shown');
export const MUTUAL_VERBS = termSet('meet marry play face join agree sign speak talk draw');

interface Act {
  verb: Token;
  actor: string[];
  isPassive: boolean;
}

/** Each word that directly follows a name, as the verb does in "Norway has beaten Spain". */
function actsIn({ tokens }: Sentence): Act[] {
  if (isTitleCase(tokens)) return [];
  return tokens.flatMap((verb, at) => {
    if (verb.kind !== 'word' || !verb.term || MUTUAL_VERBS.has(verb.term)) return [];
    const before = tokens.slice(0, at).reverse();
    const gap = takeUntil(
      before,
      ({ word, kind }) =>
        kind !== 'date' && !BETWEEN_ACTOR_AND_VERB.has(word) && !PASSIVE_MARKS.has(word)
    );
    const name = takeUntil(
      before.slice(gap.length),
      ({ kind, word }, place, rest) =>
        kind !== 'capitalised' &&
        !(word === 'and' && place > 0 && rest[place + 1]?.kind === 'capitalised')
    );
    const lead = before.slice(gap.length + name.length).find(({ word }) => word !== 'the');
    // In "sent a note to Reyl saying", the name before the participle is not who acts.
    const isObject =
      (PREPOSITIONS.has(lead?.word ?? '') && lead?.word !== 'after') ||
      (gap.length === 0 && verb.word.endsWith('ing'));
    const isPassive =
      tokens[at + 1]?.word === 'by' ||
      (gap.length === 0 && PARTICIPLES.has(verb.word)) ||
      (gap.some(({ word }) => PASSIVE_MARKS.has(word)) && !verb.word.endsWith('ing'));
    return { verb, actor: isObject ? [] : termsIn(name), isPassive };
  });
}

/** Catches a deed or a statement that was moved from one name to another. */
export function actorFault(claim: Sentence, passage: Passage): string | null {
  const claimed = actsIn(claim).filter(({ actor }) => actor.length > 0);
  const given = claimed.length > 0 ? passage.sentences.flatMap(actsIn) : [];
  const names = new Set(termsIn(namesIn(claim.tokens).flat()));
  const givenNames = new Set(
    passage.sentences.flatMap(({ tokens }) => termsIn(namesIn(tokens).flat()))
  );
  const isName = (term: string): boolean => names.has(term) || givenNames.has(term);

  for (const { verb, actor, isPassive } of claimed) {
    const sameDeed = given.filter((act) => act.verb.term === verb.term);
    const isAnothers = (act: Act): boolean =>
      act.isPassive === isPassive &&
      act.actor.some(isName) &&
      !act.actor.some((term) => actor.includes(term));
    if (actor.some(isName) && sameDeed.length > 0 && sameDeed.every(isAnothers)) {
      return `In the source, "${verb.written}" belongs to another name.`;
    }
  }
  return null;
}
