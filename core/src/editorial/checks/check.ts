import { coverage } from '../text/terms.ts';

import type { Dateline } from '../text/days.ts';
import type { Sentence } from '../text/terms.ts';

/** The sentences that are offered in support of a claim, the closest first. */
export interface Passage {
  sentences: Sentence[];
  terms: ReadonlySet<string>;
  /** The terms of the whole reports that they come from. */
  reportTerms: ReadonlySet<string>;
  /** When the closest sentence was published. */
  dateline?: Dateline;
}

/** Says why the passage does not support the claim, in words that a model can act on. */
export type Check = (claim: Sentence, passage: Passage) => string | null;

const MAIN_SHARE = 0.4;

/** The sentences that the claim retells, without those that only lend it a name or a date. */
export function mainSentences<Each extends Sentence>(
  claim: Sentence,
  { sentences }: { sentences: Each[] }
): Each[] {
  return sentences.filter(
    ({ terms }, at) => at === 0 || coverage(claim.terms, terms) >= MAIN_SHARE
  );
}
