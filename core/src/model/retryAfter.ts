import { SECOND_MS } from '../contract/time.ts';

/** Reads a Retry-After header, which holds either seconds or a date. */
export function retryAfterMs(header: string | null | undefined, now: number): number | undefined {
  if (!header?.trim()) return undefined;
  const wait = /[a-z]/i.test(header) ? Date.parse(header) - now : Number(header) * SECOND_MS;
  return Number.isNaN(wait) ? undefined : Math.max(0, wait);
}
