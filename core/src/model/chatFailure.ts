import { tidyText } from '../contract/fields.ts';
import { ModelError } from './modelClient.ts';
import { waitAfterRefusal } from './retryAfter.ts';

import type { ModelFailure, Obstacle } from './modelClient.ts';

const MAX_REASON_LENGTH = 300;
const MAX_EXAMINED_LENGTH = 8000;
const MAX_NESTING = 6;

// The protocol has no error codes of its own. The status decides wherever it can, and these tell
// apart the causes that services put under one status.
const BAD_KEY =
  /api[ _-]?key[^.]{0,60}(not valid|invalid|expired|incorrect|not found|missing|revoked|leaked|disabled)|(valid|incorrect|wrong|bad|expired|missing|revoked|unknown)[ _-](x-)?(api[ _-]?key|auth\w* key|credentials)/i;
const MODERATION = /moderation|flagged|content[ _](filter|policy|management)/i;
const TOO_LARGE =
  /(request|prompt|input|payload)( is)? too (large|long)|context[ _](length|size|window)|_tokens\W? (is too large|must be (less|at most))|reduce the length|max completion tokens reached|too many (input )?tokens\b(?! per)/i;
const NO_CREDIT =
  /insufficient[ _](quota|credit|balance|funds)|credit balance|(\blimit|quota_?(limit_)?value)\W{1,3}0(?![\d.]\d)/i;
const REGION = /\b(region|country|territory|location)\b|unsupported_country/i;
const UNKNOWN_MODEL =
  /model_(not_found|decommissioned)|(invalid|unknown|not a valid|no such)[ _]model|no endpoints found for|\bmodels?\b.{0,120}(not found|not exist|decommissioned|retired|no longer)/i;

/** What a service sent in place of an answer. */
export interface ErrorReply {
  status: number;
  headers?: Record<string, string>;
  /** Parsed JSON, or the text as it came. */
  body: unknown;
}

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

/** Gateways that have already sent 200 put the error in the body, with its real status. */
export function errorInside(body: unknown): ErrorReply | undefined {
  const choices = field(body, 'choices');
  const ending = String(field(choices, 'finish_reason'));
  if (ending.startsWith('content_filter') && !field(choices, 'message')) {
    return { status: 400, body: 'A content filter withheld the answer.' };
  }
  const error = field(body, 'error') || field(choices, 'error');
  if (!error) return undefined;
  const code = Number(field(error, 'code'));
  return { status: code >= 400 && code < 600 ? code : 502, body: error };
}

function classify(status: number, text: string): [ModelFailure, Obstacle?] {
  if (status === 401) return ['invalid-key'];
  if (status === 403 && REGION.test(text)) return ['invalid-key', 'region'];
  if ((status === 400 || status === 403) && BAD_KEY.test(text)) return ['invalid-key'];
  if (status === 403) return ['invalid-key', 'no-permission'];
  if (status === 402 || NO_CREDIT.test(text)) return ['quota', 'no-credit'];
  if (status === 429) return [/request too large/i.test(text) ? 'too-large' : 'quota'];
  if (status === 413 || TOO_LARGE.test(text)) return ['too-large'];
  if (status === 408 || status === 504) return ['timeout'];
  if (status >= 498) return ['unavailable'];
  if (text.includes('json_validate_failed') || MODERATION.test(text)) return ['bad-answer'];
  if (UNKNOWN_MODEL.test(text)) return ['refused', 'unknown-model'];
  return ['refused', REGION.test(text) ? 'region' : undefined];
}

function describe({ status, body }: ErrorReply, key: string | undefined): string {
  if (status < 400) return 'The service redirects elsewhere. Check its address.';
  const message = findMessage(body) ?? `The service answered with status ${status}.`;
  return tidyText(key ? message.split(key).join('[key]') : message).slice(0, MAX_REASON_LENGTH);
}

export function readFailure(reply: ErrorReply, key: string | undefined): ChatFailure {
  const { status, headers, body } = reply;
  const text = JSON.stringify(body ?? '', (name, value: unknown) =>
    // These fields quote the news, which can be about keys, quotas or anything else.
    name.endsWith('input') || (name === 'failed_generation' && String(value).includes('{'))
      ? ''
      : value
  ).slice(0, MAX_EXAMINED_LENGTH);

  const hasNoAllowance = status === 429 && headers?.['x-ratelimit-limit-requests'] === '0';
  const [kind, obstacle] = classify(hasNoAllowance ? 402 : status, text);
  const wait = waitAfterRefusal(headers?.['retry-after'], text, kind === 'quota');
  const flaggedInput = (status === 400 || status === 403) && MODERATION.test(text);
  const error = new ModelError(kind, describe(reply, key), wait, { flaggedInput, obstacle });
  return { status, text, error };
}
