import { LIMITS } from '@evenbrief/core/contract/limits';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';

import type { Draft } from './dossier.ts';

/** Takes out of a draft what the operator has taken back, in whatever words it returns. */
export function withoutBarredLines(draft: Draft): Draft {
  const { dossier, checked } = draft;
  const isBarred = (line: string): boolean =>
    dossier.record.barredLines.some((barred) => compareFacts(barred, line) === 'same');
  const refused = checked ? [checked.headline, ...checked.facts].filter(isBarred) : [];
  if (!checked || refused.length === 0) return draft;

  const facts = checked.facts.filter((fact) => !refused.includes(fact));
  const evidence = checked.evidence.filter((_, index) =>
    facts.includes(checked.facts[index] ?? '')
  );
  const stands = facts.length >= LIMITS.minFacts && !refused.includes(checked.headline);
  return {
    dossier,
    checked: stands ? { ...checked, facts, evidence } : undefined,
    refusals: [
      ...draft.refusals,
      ...refused.map((text) => ({ text, reason: 'The operator took it back.' })),
    ],
  };
}
