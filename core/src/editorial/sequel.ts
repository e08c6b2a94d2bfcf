import { weighClaims } from './evidence.ts';
import { readReport } from './readReport.ts';
import { coverage, readSentence } from './text/terms.ts';
import { judgeWording, wordingFault } from './wording/wording.ts';

import type { Verdict } from './evidence.ts';
import type { MeaningCheck, Report } from './types.ts';

const PRONOUN =
  /^(?:He|She|It|They|His|Her|Its|Their|(?:This|These)(?! (?:is|are|was|were|comes?|came)\b))\b/;
/** A fact with less of its sentence may have left out whoever the pronoun means. */
const RETOLD_SHARE = 0.7;

export const isSequel = (fact: string): boolean =>
  PRONOUN.test(fact) && wordingFault(fact) !== null;

/**
 * A fact such as "It cost $50 million" cannot be read alone. It can follow `lead`, though, if its
 * source has the two in that order.
 */
export async function findSequel(
  lead: string,
  facts: string[],
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Verdict | undefined> {
  const { terms } = readSentence(lead);
  const following = reports.flatMap((report) => {
    const { body } = readReport(report);
    return body.flatMap((sentence, at) =>
      coverage(sentence.terms, terms) >= RETOLD_SHARE ? `${report.url} ${body[at + 1]?.text}` : []
    );
  });

  const retold = meaning ? [] : await weighClaims(facts, reports);
  const candidates = [...facts, ...retold.flatMap(({ originals = [] }) => originals)].filter(
    isSequel
  );
  for (const verdict of await weighClaims(candidates, reports, meaning)) {
    if (verdict.originals) continue;
    const evidence = verdict.evidence.filter(({ url }) =>
      verdict.evidence.some(({ quote }) => following.includes(`${url} ${quote}`))
    );
    const named = verdict.text.replace(PRONOUN, 'Someone');
    if (evidence.length > 0 && !(await judgeWording(named, 'fact', meaning)))
      return { ...verdict, evidence };
  }
  return undefined;
}
