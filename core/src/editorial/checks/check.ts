import type { Sentence } from '../text/terms.ts';

/** The sentences of one report that are offered in support of a claim, the closest first. */
export interface Passage {
  sentences: Sentence[];
  terms: ReadonlySet<string>;
  /** The terms of the whole report. */
  reportTerms: ReadonlySet<string>;
}

/** Says why the passage does not support the claim, in words that a model can act on. */
export type Check = (claim: Sentence, passage: Passage) => string | null;
