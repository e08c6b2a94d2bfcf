import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@evenbrief/core/contract/time';

const CHECK_EVERY_MS = 50;

/** A figure, and whether it is acceptable. One that is only informative has no verdict. */
export interface Finding {
  measure: string;
  result: string | number;
  passed?: boolean;
}

export type Scenario = (options: { seed: number }) => Promise<Finding[]>;

export function expectNone(measure: string, offenders: string[]): Finding {
  const examples = offenders.length > 0 ? ` (${offenders.slice(0, 3).join('; ')})` : '';
  return { measure, result: `${offenders.length}${examples}`, passed: offenders.length === 0 };
}

export function expectAll(measure: string, found: number, expected: number): Finding {
  return { measure, result: `${found} of ${expected}`, passed: found === expected && found > 0 };
}

export const seconds = (ms: number): string => `${(ms / SECOND_MS).toFixed(1)} s`;

export function tally(values: (string | number)[]): string {
  return [...Map.groupBy(values, String)]
    .map(([value, all]) => `${value}: ${all.length}`)
    .sort()
    .join(', ');
}

/** Resolves to the milliseconds that it took. */
export async function waitUntil(
  what: string,
  isTrue: () => boolean | Promise<boolean>,
  limitMs = 120 * SECOND_MS
): Promise<number> {
  const startedAt = performance.now();
  while (!(await isTrue())) {
    if (performance.now() - startedAt > limitMs) {
      throw new Error(`Waited ${seconds(limitMs)} in vain until ${what}.`);
    }
    await sleep(CHECK_EVERY_MS);
  }
  return performance.now() - startedAt;
}
