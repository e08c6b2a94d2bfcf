import { isTitleCase, namesIn } from '../text/names.ts';
import { termsIn } from '../text/terms.ts';
import { restOfClause, takeUntil } from '../text/tokens.ts';
import {
  ARTICLES,
  AUXILIARIES,
  IRREGULAR_VERB_FORMS,
  PREPOSITIONS,
  termSet,
} from '../text/vocabulary.ts';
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

/** Before a name, one of these ends a description of it: "rocket maker Orla". */
export const ROLES =
  wordSet(`minister president secretary senator mayor leader chair chief boss director
  executive owner founder spokesman spokeswoman spokesperson star presenter singer actor author player coach
  captain startup firm company maker giant provider retailer lender`);
const SHORT_NAME = 5;
/** Verbs whose past is spelled as their present is. */
const UNCHANGING_VERBS = wordSet('beat cut hit hurt put quit set shut split');

/** Whether a word has the form of a verb that follows a singular subject. */
export const looksLikeVerb = ({ word }: Token): boolean =>
  /(?:ed|[^s]s)$/.test(word) || IRREGULAR_VERB_FORMS.has(word) || UNCHANGING_VERBS.has(word);

/** The word after a name is no verb in "the Tarn airport", "Tarn's airport" or "Tarn riders voted". */
function isNounAt({ text, tokens }: Sentence, at: number, nameLength: number): boolean {
  const { [at - 1]: name, [at]: word, [at + 1]: next } = tokens;
  if (!name || !word || word.word.endsWith('ed') || IRREGULAR_VERB_FORMS.has(word.word))
    return false;
  const isOwned = ["'", '’'].some((mark) =>
    text.includes(`${name.written}${mark}s ${word.written}`)
  );
  const isSubject =
    AUXILIARIES.has(next?.word ?? '') ||
    (word.word.endsWith('ers') && next?.kind === 'word' && next.word.endsWith('ed'));
  const followsArticle = ARTICLES.has(tokens[at - nameLength - 1]?.word ?? '');
  return (
    isOwned ||
    isSubject ||
    ROLES.has(word.word) ||
    (followsArticle && !name.word.endsWith('s') && !looksLikeVerb(word))
  );
}

/** Newsrooms spell a name from another alphabet differently: "Marosky" and "Maroskyy". */
const isSameName = (a: string, b: string): boolean =>
  a === b || (a.length > SHORT_NAME && a.replace(/[iy]+$/, '') === b.replace(/[iy]+$/, ''));

/** A headline's "Tarn named as host by Fifa", but not "Tarn slipped to third by 4 points". */
function hasAgentAt(tokens: Token[], at: number): boolean {
  const clause = restOfClause(tokens, at);
  const by = clause.findIndex(({ word }) => word === 'by');
  return (
    by > 0 &&
    tokens[at]?.word.endsWith('ed') === true &&
    PREPOSITIONS.has(clause[0]?.word ?? '') &&
    clause[by + 1]?.kind === 'capitalised'
  );
}

interface Act {
  verb: Token;
  actor: string[];
  isPassive: boolean;
}

/** Each word that directly follows a name, as the verb does in "Norway has beaten Spain". */
function actsIn(sentence: Sentence): Act[] {
  const { text, tokens } = sentence;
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
    if (gap.length === 0 && name.length > 0 && isNounAt(sentence, at, name.length)) return [];
    const lead = before.slice(gap.length + name.length).find(({ word }) => word !== 'the');
    // In "sent a note to Reyl saying", the name before the participle is not who acts.
    const isObject =
      (PREPOSITIONS.has(lead?.word ?? '') && lead?.word !== 'after') ||
      (gap.length === 0 && verb.word.endsWith('ing'));
    const isPassive =
      tokens[at + 1]?.word === 'by' ||
      (gap.length === 0 && !text.endsWith('.') && hasAgentAt(tokens, at)) ||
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
      !act.actor.some((term) => actor.some((own) => isSameName(own, term)));
    if (actor.some(isName) && sameDeed.length > 0 && sameDeed.every(isAnothers)) {
      return `In the source, "${verb.written}" belongs to another name.`;
    }
  }
  return null;
}
