import { LEAST_COVERAGE } from '@evenbrief/core/editorial/passages';
import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';

import type { MeaningCheck } from '@evenbrief/core/editorial/types';

const termsOf = (text: string): Set<string> => new Set(contentTerms(text));

/** Needs no download. It asks for as many shared words as the phone does, and knows no meaning. */
export const standInMeaning: MeaningCheck = {
  supports: async (pairs) =>
    pairs.map(
      ({ passage, claim }) => coverage(termsOf(claim), termsOf(passage)) >= LEAST_COVERAGE.exactOnly
    ),
};
