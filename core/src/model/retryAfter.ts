import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../contract/time.ts';

const UNIT_MS: Record<string, number> = { ms: 1, s: SECOND_MS, m: MINUTE_MS, h: HOUR_MS };
const DAILY = /per[ _-]?day|\bdaily\b|\b[RT]PD\b/i;
/** A spent daily quota can come with the short delay of the per-minute one. */
const LEAST_BELIEVABLE_DAILY_WAIT_MS = 5 * MINUTE_MS;

/** Reads a Retry-After header, which holds either seconds or a date. */
export function retryAfterMs(header: string | null | undefined, now: number): number | undefined {
  if (!header?.trim()) return undefined;
  const wait = /[a-z]/i.test(header) ? Date.parse(header) - now : Number(header) * SECOND_MS;
  return Number.isNaN(wait) ? undefined : Math.max(0, wait);
}

/** Reads `"retryDelay":"36s"`, "try again in 7m12.5s" or a reset time in epoch milliseconds. */
function waitInBody(body: string): number | undefined {
  const reset = /X-RateLimit-Reset\W+(\d{13})/i.exec(body)?.[1];
  if (reset) return Math.max(0, Number(reset) - Date.now());
  const duration =
    /(?:retryDelay\W+|(?:try again|retry) (?:in|after) )((?:\d+(?:\.\d+)? ?(?:ms|s|m|h))+)/i.exec(
      body
    )?.[1];
  if (!duration) return undefined;
  return [...duration.toLowerCase().matchAll(/([\d.]+) ?(ms|s|m|h)/g)].reduce(
    (sum, [, amount, unit = '']) => sum + Number(amount) * (UNIT_MS[unit] ?? 0),
    0
  );
}

/** How long a model service asks its caller to wait, in the Retry-After header or in its error. */
export function waitAfterRefusal(
  header: string | undefined,
  body: string,
  isQuota: boolean
): number | undefined {
  const stated = retryAfterMs(header, Date.now()) ?? waitInBody(body);
  if (isQuota && DAILY.test(body) && (stated ?? 0) < LEAST_BELIEVABLE_DAILY_WAIT_MS) return HOUR_MS;
  return stated === undefined ? undefined : Math.min(Math.ceil(stated), DAY_MS);
}
