import { LIMITS } from '@evenbrief/core/contract/limits';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';
import { findEvidence } from '@evenbrief/core/editorial/evidence';
import { contentTerms } from '@evenbrief/core/editorial/text/terms';
import { wordingFault } from '@evenbrief/core/editorial/wording/wording';

import type { EventReport } from '../eventReports.ts';
import type { Merged } from './mergeDraft.ts';
import type { Correction } from '@evenbrief/core/contract/story';
import type { MeaningCheck } from '@evenbrief/core/editorial/types';

const TRAILING_CLAUSE =
  /(?:,? (?:killing|leaving|injuring|wounding|after|as|with)|,? (?:and|that|which) (?:killed|left|injured)) .*$/;
const MIN_TERMS = 4;

/**
 * A figure often trails a fact that is still true: "An earthquake struck the coast, killing 12".
 * When such a fact is corrected, its first part stays if it passes the checks on its own.
 */
export async function keepRemainders(
  text: Merged,
  corrections: Correction[],
  reports: EventReport[],
  meaning: MeaningCheck
): Promise<Merged> {
  const facts = [...text.facts];
  for (const { previous, current } of corrections) {
    const remainder = previous.replace(TRAILING_CLAUSE, '.');
    const isWanted =
      current !== null &&
      facts.length < LIMITS.maxFacts &&
      remainder !== previous &&
      contentTerms(remainder).length >= MIN_TERMS &&
      !wordingFault(remainder) &&
      facts.every(
        (fact) =>
          compareFacts(fact.text, remainder) !== 'changed-figure' &&
          !fact.text.includes(remainder.slice(0, -1))
      );
    const [evidence = []] = isWanted ? await findEvidence([remainder], reports, meaning) : [];
    const place = Math.max(
      0,
      facts.findIndex((fact) => fact.text === current)
    );
    if (evidence.length > 0) facts.splice(place, 0, { text: remainder, evidence });
  }
  return { ...text, facts };
}
