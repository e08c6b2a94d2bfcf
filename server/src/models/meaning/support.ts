import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { coverage, readSentence } from '@evenbrief/core/editorial/text/terms';
import { foldText } from '@evenbrief/core/filtering/phrases';

import type { Reading } from '@evenbrief/core/editorial/types';

// docs/scorecard.md says how these were chosen.
const LEAST_ENTAILMENT = 0.75;
const LEAST_ENTAILMENT_TO_PROOFREAD = 0.3;
const LEAST_SUPPORT = 14.75;
const PHRASING_WEIGHT = 8;
const COVERAGE_WEIGHT = 10;

function wordPairsIn(text: string): Set<string> {
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return new Set(words.slice(1).map((word, at) => `${words[at]} ${word}`));
}

/** The log odds of entailment against the model's two other answers. */
export const entailmentOdds = ([
  entailment = 0,
  neutral = 1,
  contradiction = 1,
]: number[]): number => Math.log(entailment / Math.sqrt(neutral * contradiction));

/**
 * Weighs the entailment model's three chances. A claim that brings words of its own, or is pieced
 * together from several sentences, needs the model to be surer than a near copy does.
 */
export function readChances(
  { passage, claim }: { passage: string; claim: string },
  chances: number[]
): Reading {
  const [entailment = 0] = chances;
  const pairs = wordPairsIn(claim);
  const phrasing = Math.max(
    ...splitSentences(passage).map((sentence) => coverage(pairs, wordPairsIn(sentence)))
  );
  const support =
    entailmentOdds(chances) +
    PHRASING_WEIGHT * phrasing +
    COVERAGE_WEIGHT * coverage(readSentence(claim).terms, readSentence(passage).terms);
  if (entailment >= LEAST_ENTAILMENT && support >= LEAST_SUPPORT) return true;
  return entailment >= LEAST_ENTAILMENT_TO_PROOFREAD && 'perhaps';
}
