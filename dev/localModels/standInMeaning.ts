import { closenessFault } from '@evenbrief/core/editorial/checks/closeness';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { allTerms, countShared, readSentence } from '@evenbrief/core/editorial/text/terms';

import type { MeaningCheck } from '@evenbrief/core/editorial/types';

function isClose(pair: { passage: string; claim: string }): boolean {
  const claim = readSentence(pair.claim);
  const sentences = splitSentences(pair.passage)
    .map(readSentence)
    .sort((a, b) => countShared(claim.terms, b.terms) - countShared(claim.terms, a.terms));
  const terms = allTerms(sentences);
  return closenessFault(claim, { sentences, terms, reportTerms: terms }) === null;
}

/** Needs no download and knows no meaning: it holds a claim to its source's words, as phones do. */
export const standInMeaning: MeaningCheck = { supports: async (pairs) => pairs.map(isClose) };
