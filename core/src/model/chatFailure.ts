import { tidyText } from '../contract/fields.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../contract/time.ts';
import { ModelError } from './modelClient.ts';
import { retryAfterMs } from './retryAfter.ts';

import type { ChatReply } from './chatTransport.ts';
import type { ModelFailure } from './modelClient.ts';

const MAX_REASON_LENGTH = 300;
const MAX_EXAMINED_LENGTH = 8000;
const MAX_NESTING = 6;
/** A spent daily quota can come with the short delay of the per-minute one. */
const LEAST_BELIEVABLE_DAILY_WAIT_MS = 5 * MINUTE_MS;
const UNIT_MS: Record<string, number> = { ms: 1, s: SECOND_MS, m: MINUTE_MS, h: HOUR_MS };

const BAD_KEY =
  /api[ _-]?key[^.]{0,60}(not valid|invalid|expired|incorrect|not found|missing|revoked|leaked|disabled)|(valid|incorrect|wrong|bad|expired|missing|revoked|unknown)[ _-](x-)?(api[ _-]?key|auth\w* key|credentials)/i;
const MODERATION = /moderation|flagged|content[ _](filter|policy|management)/i;
const TOO_LARGE =
  /(request|prompt|input|payload)( is)? too (large|long)|context[ _](length|size|window)|_tokens\W? (is too large|must be (less|at most))|reduce the length|max completion tokens reached|too many (input )?tokens\b(?! per)/i;
const NO_CREDIT = /insufficient[ _](quota|credit|balance|funds)|credit balance|RESOURCE_EXHAUSTED/i;
const RATE_LIMIT = /rate[ _]limit|quota/i;
const DAILY = /per[ _-]?day|\bdaily\b|\b[RT]PD\b/i;

/** A service's account of what went wrong. */
export interface ChatFailure {
  status: number;
  /** The whole error as text, since the telling word may be in any field. It may hold the key. */
  text: string;
  error: ModelError;
}

function field(value: unknown, name: string): unknown {
  const holder: unknown = Array.isArray(value) ? value[0] : value;
  return holder && typeof holder === 'object' ? Reflect.get(holder, name) : undefined;
}

function findMessage(value: unknown, depth = 0): string | undefined {
  if (typeof value === 'string') return /^\s*(<|$)/.test(value) ? undefined : value;
  if (!value || depth > MAX_NESTING) return undefined;
  return ['message', 'error', 'detail', 'msg', 'errors']
    .map((name) => findMessage(field(value, name), depth + 1))
    .find(Boolean);
}

/** Gateways that have already sent 200 put the real status inside the error. */
function statusInside(error: unknown, text: string): number {
  const code = Number(field(error, 'code'));
  if (code >= 400 && code < 600) return code;
  if (BAD_KEY.test(text)) return 401;
  if (TOO_LARGE.test(text)) return 413;
  return RATE_LIMIT.test(text) ? 429 : 502;
}

function classify(status: number, text: string): ModelFailure {
  if (status === 401 || status === 403) return 'invalid-key';
  if (status === 400 && BAD_KEY.test(text)) return 'invalid-key';
  if (status === 429) return /request too large/i.test(text) ? 'too-large' : 'quota';
  if (status === 402 || NO_CREDIT.test(text)) return 'quota';
  if (status === 413 || TOO_LARGE.test(text)) return 'too-large';
  if (status === 408 || status === 504) return 'timeout';
  if (status >= 498) return 'unavailable';
  return /json_validate_failed/.test(text) || MODERATION.test(text) ? 'bad-answer' : 'refused';
}

/** Reads `"retryDelay":"36s"`, "try again in 7m12.5s" or a reset time in epoch milliseconds. */
function waitInBody(text: string): number | undefined {
  const reset = /X-RateLimit-Reset\W+(\d{13})/i.exec(text)?.[1];
  if (reset) return Math.max(0, Number(reset) - Date.now());
  const duration =
    /(?:retryDelay\W+|(?:try again|retry) (?:in|after) )((?:\d+(?:\.\d+)? ?(?:ms|s|m|h))+)/i.exec(
      text
    )?.[1];
  if (!duration) return undefined;
  return [...duration.toLowerCase().matchAll(/([\d.]+) ?(ms|s|m|h)/g)].reduce(
    (sum, [, amount, unit = '']) => sum + Number(amount) * (UNIT_MS[unit] ?? 0),
    0
  );
}

function waitFor(reply: ChatReply, kind: ModelFailure, text: string): number | undefined {
  const stated = retryAfterMs(reply.retryAfter, Date.now()) ?? waitInBody(text);
  if (kind === 'quota' && DAILY.test(text) && (stated ?? 0) < LEAST_BELIEVABLE_DAILY_WAIT_MS) {
    return HOUR_MS;
  }
  return stated === undefined ? undefined : Math.min(Math.ceil(stated), DAY_MS);
}

function describe(body: unknown, status: number, key: string | undefined): string {
  if (status < 400) return `The service redirects elsewhere (${status}). Check its address.`;
  const message = findMessage(body) ?? `The service answered with status ${status}.`;
  return tidyText(key ? message.split(key).join('[key]') : message).slice(0, MAX_REASON_LENGTH);
}

/** Undefined when the reply reports no error. */
export function readFailure(reply: ChatReply, key: string | undefined): ChatFailure | undefined {
  const succeeded = reply.status < 300;
  const body = succeeded
    ? field(reply.body, 'error') || field(field(reply.body, 'choices'), 'error')
    : reply.body;
  if (succeeded && !body) return undefined;

  const text = JSON.stringify(body, (name, value: unknown) =>
    // These fields quote the news, which can be about keys, quotas or anything else.
    name.endsWith('input') || (name === 'failed_generation' && String(value).includes('{'))
      ? ''
      : value
  ).slice(0, MAX_EXAMINED_LENGTH);
  const status = succeeded ? statusInside(body, text) : reply.status;
  const kind = classify(status, text);
  const error = new ModelError(kind, describe(body, status, key), waitFor(reply, kind, text), {
    flaggedInput: (status === 400 || status === 403) && MODERATION.test(text),
  });
  return { status, text, error };
}
