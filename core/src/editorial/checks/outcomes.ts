import { allTerms, countShared } from '../text/terms.ts';
import { termSet } from '../text/vocabulary.ts';
import { mainSentences } from './check.ts';

import type { Sentence } from '../text/terms.ts';
import type { Passage } from './check.ts';

/** Words too grave to be a paraphrase of anything else: a warrant is not an arrest. */
export const GRAVE_TERMS =
  termSet(`kill injure murder manslaughter rape kidnap assassinate arrest charge
  indict convict guilty acquit sentence jail execute deport extradite pardon impeach resign sack
  bankrupt terrorist genocide suicide confess former`);

const OPPOSITES = [
  'rise raise gain higher boost surge jump / fall cut lower plunge slump shrink decline',
  'win victory / lose',
  'approve pass accept uphold grant allow back support / reject block veto overturn oppose ban',
  'admit confirm / deny',
  'convict / acquit',
  'open reopen / close',
  'begin resume launch / end halt suspend cancel stop',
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

export function outcomeFault(claim: Sentence, passage: Passage): string | null {
  const retold = allTerms(mainSentences(claim, passage));
  for (const { term, written } of claim.tokens) {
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

/** Whether a term gives an outcome, such as "reopen", that none of `given` comes near. */
export function isOwnOutcome(term: string, given: ReadonlySet<string>): boolean {
  return OPPOSITES.some(({ side }) => side.has(term) && countShared(side, given) === 0);
}

export function areOnSameSide(term: string, other: string): boolean {
  return OPPOSITES.some(({ side }) => side.has(term) && side.has(other));
}
