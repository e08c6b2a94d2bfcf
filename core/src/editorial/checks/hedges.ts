import { isTitleCase } from '../text/names.ts';
import { coverage, termsIn } from '../text/terms.ts';
import { isClauseWithAs, restOfClause, takeUntil } from '../text/tokens.ts';
import { AUXILIARIES, IRREGULAR_VERB_FORMS, termOf } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';
import { hasSameSpeaker, isSaying } from './attribution.ts';
import { mainSentences } from './check.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

type Hedge = 'an allegation' | 'a possibility' | 'a proposal' | 'a plan' | 'still to come';

const CUES: [Hedge, ReadonlySet<string>][] = [
  [
    'an allegation',
    wordSet(`allege alleges alleged allegedly alleging allegation allegations accuse accuses accused
      accusing accusations suspected suspicion claim claims claimed claiming charged_with charges_of charges_against
      reportedly purported purportedly apparent apparently believed thought_to said_to feared
      rumoured rumored rumour rumours rumor rumors falsely hoax unconfirmed`),
  ],
  [
    'a possibility',
    wordSet(`may might could possible possibly potential potentially likely probably perhaps
      appears_to appeared_to if unless whether unclear uncertain concerned worried concern_that concerns_that fears_that`),
  ],
  [
    'a proposal',
    wordSet(`propose proposes proposed proposing proposal proposals consider considers considering
      mulls weighs seek seeks seeking sought want wants wanted hopes_to aims_to aim_to threaten
      threatens threatened threatening urge urges urged urging call_for calls_for called_for calling_for
      calls_on called_on demands demanded recommends recommended should bid_to tried_to tries_to
      trying_to working_to work_to efforts_to attempt_to attempted attempting offered_to talks_to talks_for in_talks looking_to`),
  ],
  [
    'a plan',
    wordSet(`plan plans planned planning intends intend intention expected expects expect forecast
      forecasts predicted predicts projected set_to due_to poised_to course_to scheduled slated prepares_to
      preparing_to vow vows vowed promised promises pledged pledges commits_to committed_to
      committing_to`),
  ],
  [
    'still to come',
    wordSet(
      'will would going_to is_to are_to needs_approval requires_approval must_still awaits awaiting'
    ),
  ],
];

/** The hedges with which a claim may report each hedge of its source. */
const KEPT_BY: Record<Hedge, Hedge[]> = {
  'an allegation': ['an allegation', 'a possibility'],
  'a possibility': ['a possibility', 'an allegation', 'a proposal'],
  'a proposal': ['a proposal', 'a possibility', 'a plan'],
  'a plan': ['a plan', 'still to come', 'a proposal', 'a possibility'],
  'still to come': ['still to come', 'a plan', 'a proposal', 'a possibility'],
};
const HEDGE_BY_CUE = new Map(CUES.flatMap(([hedge, cues]) => [...cues].map((cue) => [cue, hedge])));
const NO_HEDGE =
  /^(?:could not|(?:concerned|worried) (?:about|at|by|over|with)|will (?:remain|continue|keep)|would (?:prefer|rather)|(?:seek\w*|sought) (?:shelter|refuge|cover))$/;
const NO_HEDGE_AFTER = /^(?:as possible|a call|(?:being|is|are|was|were) (?:sought|wanted))$/;
const DOUBTED_REPORTS =
  /^(?:(?:den(?:y|ie[sd])|dismiss\w*|reject\w*|false) reports \w+| reports that)$/;
const CLAIMING = wordSet('claim claims claimed');
const CONDITIONS = wordSet('if unless');
const FUTURES = wordSet('will would');
const PURPOSES = wordSet('bid attempt efforts');
const RESTRICTIONS = wordSet('that who with where');
const HEADLINE_SUBJECT_WORDS = 4;

/** Headlines write the future as "Council to close library". */
function isHeadlineFuture({ text, tokens }: Sentence, at: number): boolean {
  if (at === 0 || at > HEADLINE_SUBJECT_WORDS || text.endsWith('.')) return false;
  const isVerb = ({ word, kind }: Token): boolean =>
    AUXILIARIES.has(word) ||
    (kind === 'word' && word.endsWith('s')) ||
    ((kind === 'word' || isTitleCase(tokens)) &&
      (word.endsWith('ed') || IRREGULAR_VERB_FORMS.has(word)));
  const next = tokens[at + 1];
  return !tokens.slice(1, at).some(isVerb) && Boolean(next?.term) && !next?.figure;
}

function hedgeAt(sentence: Sentence, at: number): Hedge | undefined {
  const { [at]: token, [at + 1]: next, [at - 1]: previous } = sentence.tokens;
  if (!token || token.kind === 'date') return undefined;
  if (token.word === 'to') return isHeadlineFuture(sentence, at) ? 'still to come' : undefined;
  if (NO_HEDGE.test(`${token.word} ${next?.word}`)) return undefined;
  if (NO_HEDGE_AFTER.test(`${previous?.word} ${token.word}`)) return undefined;
  if (DOUBTED_REPORTS.test(`${previous?.word ?? ''} ${token.word} ${next?.word}`))
    return 'an allegation';
  // "Closed due to snow" gives a cause, and "is due to close" a plan.
  if (token.word === 'due' && !AUXILIARIES.has(previous?.word ?? '')) return undefined;
  return HEDGE_BY_CUE.get(token.word) ?? HEDGE_BY_CUE.get(`${token.word}_${next?.word}`);
}

function hedgesIn(sentence: Sentence): { hedge: Hedge; cue: Token; scope: Token[] }[] {
  return sentence.tokens.flatMap((cue, at) => {
    const hedge = hedgeAt(sentence, at);
    if (!hedge) return [];
    const rest = restOfClause(sentence.tokens, at);
    const opensClause = (token: Token): boolean =>
      isClauseWithAs(sentence.tokens, sentence.tokens.indexOf(token));
    const clause = takeUntil(rest, opensClause).filter(({ term }) => term);
    const deeds = clause.filter(({ kind }) => kind === 'word' || kind === 'figure');
    return { hedge, cue, scope: deeds.length > 0 ? deeds : clause };
  });
}

/** "Workers will strike" from "workers will strike if talks fail". */
function dropsCondition(
  claim: Sentence,
  given: ReturnType<typeof hedgesIn>,
  { sentences }: Passage
): boolean {
  const tokens = sentences[0]?.tokens ?? [];
  const setsCondition = (token: Token): boolean =>
    (CONDITIONS.has(token.word) || token.word === 'should') &&
    tokens[tokens.indexOf(token) - 1]?.word !== 'even';
  return given.some(({ cue, scope: [verb] }) => {
    if (!FUTURES.has(cue.word) || !tokens.includes(cue)) return false;
    const clause = restOfClause(tokens, tokens.indexOf(cue));
    const foretold = new Set(termsIn(takeUntil(clause, setsCondition)));
    const isRetold = claim.terms.has(verb?.term ?? '') || coverage(foretold, claim.terms) > 1 / 2;
    return isRetold && [...tokens.slice(0, 1), ...clause].some(setsCondition);
  });
}

/** "Phones that have the app" keeps "if they have the app", and a headline's "to sell" its "will". */
function keepsInOtherWords(
  { text, tokens }: Sentence,
  hedge: Hedge,
  cue: Token,
  retoldAt: number
): boolean {
  const before = tokens.slice(0, Math.max(retoldAt, 0));
  const lead = before.filter(({ word }) => !AUXILIARIES.has(word)).at(-1)?.word ?? '';
  if (CONDITIONS.has(cue.word))
    return cue.word === 'if' && RESTRICTIONS.has(lead) && !before.some(isSaying);
  const isAhead = hedge === 'still to come' || hedge === 'a plan';
  return (
    isAhead &&
    lead === 'to' &&
    !text.endsWith('.') &&
    !before.some(({ word }) => word.endsWith('ed'))
  );
}

/** Whether the claim has the source's "to" after the same word, as in "firms struggle to pay". */
function copiesInfinitive(claim: Sentence, { tokens }: Sentence, cue: Token): boolean {
  const lead = tokens[tokens.indexOf(cue) - 1]?.word;
  return (
    cue.word === 'to' &&
    claim.tokens.some(({ word }, at) => word === 'to' && claim.tokens[at - 1]?.word === lead)
  );
}

/** Catches an allegation, a possibility or a plan that is retold as something that happened. */
export function hedgeFault(claim: Sentence, passage: Passage): string | null {
  const given = mainSentences(claim, passage).flatMap((sentence) =>
    hedgesIn(sentence).filter(
      ({ cue }) =>
        !(CLAIMING.has(cue.word) && hasSameSpeaker(claim, sentence, cue)) &&
        !copiesInfinitive(claim, sentence, cue)
    )
  );
  if (given.length === 0) return null;
  const kept = hedgesIn(claim);
  const isCertain = kept.every(
    ({ hedge, cue }) => hedge === 'still to come' || PURPOSES.has(cue.word)
  );
  if (isCertain && dropsCondition(claim, given, passage))
    return 'In the source this has a condition. Keep its "if" or "unless".';
  const hedged = new Set(given.flatMap(({ scope }) => scope));
  const plainTerms = new Set(
    passage.sentences[0]?.tokens.filter((token) => !hedged.has(token)).map(({ term }) => term)
  );
  const isRetold = ({ term }: Token): boolean => claim.terms.has(term) && !plainTerms.has(term);

  for (const { hedge, cue, scope } of given) {
    const keepsCue = cue.term && claim.tokens.some(({ word }) => termOf(word) === cue.term);
    const retold = scope.filter(isRetold);
    // "Is selling in a bid to save jobs" hedges the saving, and not the selling.
    const retoldAt = claim.tokens.findIndex(({ term }) => term === retold[0]?.term);
    const isAnother = (own: (typeof kept)[number]): boolean =>
      PURPOSES.has(own.cue.word)
        ? !own.scope.some(({ term }) => term === retold[0]?.term)
        : claim.tokens.indexOf(own.cue) > retoldAt &&
          scope.some(({ word }) => word === own.cue.word);
    const isKept = kept.some((own) => KEPT_BY[hedge].includes(own.hedge) && !isAnother(own));
    if (keepsCue || isKept || keepsInOtherWords(claim, hedge, cue, retoldAt)) continue;
    // "Will miss the final" casts no doubt on the final, so a future binds only its verb.
    const retellsMost = hedge !== 'still to come' && retold.length > scope.length / 2;
    if (retellsMost || scope.slice(0, 1).some(isRetold)) {
      return `In the source this is ${hedge}. Keep its "${cue.written}".`;
    }
  }
  return null;
}
