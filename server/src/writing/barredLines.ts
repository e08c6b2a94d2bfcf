import { LIMITS } from '@evenbrief/core/contract/limits';
import { everyFactOf } from '@evenbrief/core/editorial/cards';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';

import { cardSoFar } from './dossier.ts';

import type { Draft } from './dossier.ts';

/** Takes out of a draft what the operator has taken back, in whatever words it returns. */
export function withoutBarredLines(draft: Draft): Draft {
  const { dossier, checked } = draft;
  const soFar = cardSoFar(dossier);
  // The operator left these standing. If they counted, every update would be refused.
  const standing = soFar ? [soFar.headline, ...soFar.facts] : [];
  const isBarred = (line: string): boolean =>
    !standing.includes(line) &&
    dossier.record.barredLines.some((barred) => compareFacts(barred, line) === 'same');
  const refused = checked ? [checked.headline, ...everyFactOf(checked)].filter(isBarred) : [];
  if (!checked || refused.length === 0) return draft;

  const facts = checked.facts.filter((fact) => !refused.includes(fact));
  const evidence = checked.evidence.filter((_, index) =>
    facts.includes(checked.facts[index] ?? '')
  );
  const spareLines = checked.spareLines?.filter(({ text }) => !refused.includes(text));
  const replaced = checked.replaced.map(({ previous, current }) => ({
    previous,
    current: current && refused.includes(current) ? null : current,
  }));
  const stands = facts.length >= LIMITS.minFacts && !refused.includes(checked.headline);
  return {
    dossier,
    checked: stands ? { ...checked, facts, evidence, spareLines, replaced } : undefined,
    refusals: [
      ...draft.refusals,
      ...refused.map((text) => ({ text, reason: 'The operator took it back.' })),
    ],
  };
}
