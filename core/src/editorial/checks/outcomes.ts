import { countShared, termsIn } from '../text/terms.ts';
import { clausesOf } from '../text/tokens.ts';
import { termSet } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';
import { mainSentences } from './check.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

/** Words too grave to be a paraphrase of anything else: a warrant is not an arrest. */
export const GRAVE_TERMS =
  termSet(`kill injure murder manslaughter rape kidnap assassinate arrest charge
  indict convict guilty acquit sentence jail execute deport extradite pardon impeach resign sack
  bankrupt terrorist genocide suicide confess former`);

const OPPOSITES = [
  'rise raise gain higher boost surge jump / fall cut lower plunge slump shrink decline',
  'win victory / lose',
  'approve pass accept uphold grant allow back support endorse / reject block veto overturn oppose ban prohibit',
  'admit confirm / deny',
  'convict / acquit',
  'open reopen / close',
  'begin resume restart launch / end halt suspend cancel scrap stop',
  'defend praise welcome / condemn criticise denounce slam apologise',
  'impose / lift',
  'buy / sell',
  'import / export',
  'hire appoint / dismiss',
  'arrest / release',
  'profit surplus / loss deficit',
  'highest largest biggest / lowest smallest',
  'strengthen improve / weaken worsen',
  'succeed success / fail failure',
  'legal lawful / illegal unlawful',
  'safe / unsafe',
  'north northern / south southern',
  'east eastern / west western',
].flatMap((pair) => {
  const [one = '', other = ''] = pair.split('/');
  return [
    { side: termSet(one), opposite: termSet(other) },
    { side: termSet(other), opposite: termSet(one) },
  ];
});

/** These are mostly written about before they happen: "faces impeachment". */
const PROCEEDINGS = termSet('impeach extradite deport execute');
const LOOKS_BACK = wordSet('after following since');
/** With no check of meaning, one of these that the source lacks is taken for a claim of its own. */
const WEIGHTY_TERMS = termSet(`destroy damage collapse sink crash attack bomb shoot stab invade
  capture seize oust topple overthrow evacuate rescue escape flee steal elect choose fake`);

function isOnlyProceeding({ term, word }: Token, { sentences }: Passage): boolean {
  if (!PROCEEDINGS.has(term) || !word.endsWith('ed')) return false;
  return !sentences.some(({ tokens }) =>
    tokens.some(
      (token, at) =>
        token.term === term &&
        (!/(?:ion|ment|ive)s?$/.test(token.word) ||
          tokens.slice(Math.max(0, at - 2), at).some((lead) => LOOKS_BACK.has(lead.word)))
    )
  );
}

export function outcomeFault(claim: Sentence, passage: Passage): string | null {
  // In "wraps her tour, a year after starting", the start is in a clause that the claim leaves out.
  const retold = new Set(
    mainSentences(claim, passage)
      .flatMap(({ tokens }) => clausesOf(tokens).map(termsIn))
      .filter((terms) => countShared(terms, claim.terms) > 0)
      .flat()
  );
  for (const token of claim.tokens) {
    const { term, written } = token;
    if (isOnlyProceeding(token, passage)) return `The source does not say "${written}".`;
    if (!term || passage.terms.has(term)) continue;
    if (GRAVE_TERMS.has(term)) return `The source does not say "${written}".`;
    const isReversed = OPPOSITES.some(
      ({ side, opposite }) =>
        side.has(term) &&
        countShared(side, passage.terms) === 0 &&
        countShared(opposite, retold) > countShared(opposite, claim.terms)
    );
    if (isReversed) return `The source says the opposite of "${written}".`;
  }
  return null;
}

/** Whether a term that `given` lacks is an outcome of its own, such as "reopen" or "destroy". */
export function isOwnOutcome(term: string, given: ReadonlySet<string>): boolean {
  return (
    WEIGHTY_TERMS.has(term) ||
    OPPOSITES.some(({ side }) => side.has(term) && countShared(side, given) === 0)
  );
}

/** Whether a claim tells of a crime, a death or an act of force. */
export const isGrave = ({ terms }: Sentence): boolean =>
  countShared(terms, GRAVE_TERMS) + countShared(terms, WEIGHTY_TERMS) > 0;

export function areOnSameSide(term: string, other: string): boolean {
  return OPPOSITES.some(({ side }) => side.has(term) && side.has(other));
}
