import { NEWER_MODEL_NAME, STAND_IN_MODEL_NAME, TEST_KEYS } from './testKeys.ts';

import type { ModelAnswer } from '@evenbrief/core/model/modelClient';

export type TestKey = (typeof TEST_KEYS)[keyof typeof TEST_KEYS];

interface Reply {
  status: number;
  headers?: Record<string, string>;
  body: unknown;
}

export interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
  max_tokens?: number;
  stream?: boolean;
  reasoning_effort?: string;
}

interface Behaviour {
  description: string;
  /** Given what a working service would have answered. Null means no reply at all. */
  reply(answer: ModelAnswer, request: ChatRequest): Reply | null;
}

/** It agrees with a report in the Leeds feed, so it passes the checks there and nowhere else. */
const CANNED_STORY = {
  headline: 'Leeds opens footbridge over the River Aire',
  facts: [
    'A 70-metre bridge for walkers and cyclists now links Fuller Wharf with Leeds city centre.',
    'The Fuller Wharf crossing cost £6.2 million and took 16 months to build.',
  ],
  category: 'society',
  sourceIdx: [0],
};

const REASONING_TOKENS = 3000;
const CUT_CHARACTERS = 60;
const MODERATED_WORD = /footbridge/i;

function completion({ usage }: ModelAnswer, content: string, finishReason = 'stop'): Reply {
  return {
    status: 200,
    body: {
      id: `chatcmpl-${crypto.randomUUID()}`,
      object: 'chat.completion',
      created: Math.floor(Date.now() / 1000),
      model: STAND_IN_MODEL_NAME,
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
      usage: {
        prompt_tokens: usage.inputTokens,
        completion_tokens: usage.outputTokens,
        total_tokens: usage.inputTokens + usage.outputTokens,
      },
    },
  };
}

export function failure(status: number, code: string | number, message: string): Reply {
  return { status, body: { error: { code, message } } };
}

export const BEHAVIOURS: Record<TestKey, Behaviour> = {
  [TEST_KEYS.valid]: {
    description: 'Works, and drafts from the text that it is sent',
    reply: (answer) => completion(answer, answer.text),
  },
  [TEST_KEYS.unauthorized]: {
    description: '401, as does any key not listed here',
    reply: () => failure(401, 'invalid_api_key', 'Incorrect API key provided.'),
  },
  [TEST_KEYS.forbidden]: {
    description: '403',
    reply: () => failure(403, 'permission_denied', 'This key may not use this model.'),
  },
  [TEST_KEYS.badKeyBody]: {
    description: '400 with a body that says the key is bad',
    reply() {
      const message = 'API key not valid. Please pass a valid API key.';
      return { status: 400, body: [{ error: { code: 400, message, status: 'INVALID_ARGUMENT' } }] };
    },
  },
  [TEST_KEYS.minuteQuota]: {
    description: '429 for a limit per minute, with Retry-After',
    reply: () => ({
      ...failure(
        429,
        'rate_limit_exceeded',
        'Rate limit reached on requests per minute. Please try again in 20s.'
      ),
      headers: { 'retry-after': '20' },
    }),
  },
  [TEST_KEYS.dayQuota]: {
    description: '429 for a limit per day, with a misleadingly short delay in the body',
    reply() {
      const message = 'You exceeded your current quota of 20 requests.';
      const details = [
        { violations: [{ quotaId: 'GenerateRequestsPerDayPerProjectPerModel-FreeTier' }] },
        { retryDelay: '36s' },
      ];
      return {
        status: 429,
        body: [{ error: { code: 429, message, status: 'RESOURCE_EXHAUSTED', details } }],
      };
    },
  },
  [TEST_KEYS.noCredit]: {
    description: '402, for an account with no credit',
    reply: () => failure(402, 402, 'Insufficient credits.'),
  },
  [TEST_KEYS.zeroQuota]: {
    description: '429 for a model that the free tier leaves out',
    reply: () => failure(429, 429, 'Quota exceeded for free_tier_requests, limit: 0. Retry in 9s.'),
  },
  [TEST_KEYS.wrongRegion]: {
    description: '403 for the caller’s country',
    reply: () => failure(403, 'forbidden', 'Country, region, or territory not supported.'),
  },
  [TEST_KEYS.retiredModel]: {
    description: `404 for every model but ${NEWER_MODEL_NAME}`,
    reply: (answer, { model }) =>
      model === NEWER_MODEL_NAME
        ? completion(answer, answer.text)
        : failure(404, 'model_not_found', `The model ${model} does not exist.`),
  },
  [TEST_KEYS.moderated]: {
    description: 'Works, but its moderation refuses any call that mentions a footbridge',
    reply: (answer, { messages }) =>
      messages.some(({ content }) => MODERATED_WORD.test(content))
        ? failure(403, 403, 'Your input was flagged by moderation.')
        : completion(answer, answer.text),
  },
  [TEST_KEYS.longReasoning]: {
    description: 'Works, but first spends 3,000 tokens of its limit on hidden reasoning',
    reply({ text, usage }, { max_tokens: limit = Infinity }) {
      const needed = REASONING_TOKENS + usage.outputTokens;
      const spent = { text, usage: { ...usage, outputTokens: Math.min(needed, limit) } };
      if (needed <= limit) return completion(spent, text);
      const share = Math.max(0, limit - REASONING_TOKENS) / usage.outputTokens;
      return completion(spent, text.slice(0, text.length * share), 'length');
    },
  },
  [TEST_KEYS.streamsByDefault]: {
    description: 'Works, but streams unless it is told not to',
    reply(answer, { stream }) {
      if (stream === false) return completion(answer, answer.text);
      const chunk = JSON.stringify({ choices: [{ delta: { content: answer.text } }] });
      const headers = { 'content-type': 'text/event-stream' };
      return { status: 200, headers, body: `data: ${chunk}\n\ndata: [DONE]\n\n` };
    },
  },
  [TEST_KEYS.noSystemMessage]: {
    description: 'Works, but refuses a system message and any reasoning effort',
    reply(answer, { messages, reasoning_effort: effort }) {
      if (effort) return failure(400, 400, 'Thinking is not enabled for this model.');
      return messages.some(({ role }) => role === 'system')
        ? failure(400, 400, 'Developer instruction is not enabled for this model.')
        : completion(answer, answer.text);
    },
  },
  [TEST_KEYS.timeout]: { description: 'Never answers', reply: () => null },
  [TEST_KEYS.errorInside200]: {
    description: 'An error inside a 200',
    reply: () => failure(200, 502, 'The upstream provider is unavailable.'),
  },
  [TEST_KEYS.fencedJson]: {
    description: 'Works, but wraps its JSON in reasoning, chatter and a code fence',
    reply: (answer) =>
      completion(
        answer,
        `<think>The reader wants facts only.</think>\nHere you are:\n\`\`\`json\n${answer.text}\n\`\`\``
      ),
  },
  [TEST_KEYS.cutJson]: {
    description: 'Runs out of tokens just before the end of its last story',
    reply: (answer) => completion(answer, answer.text.slice(0, -CUT_CHARACTERS), 'length'),
  },
  [TEST_KEYS.invalidJson]: {
    description: 'Answers in prose',
    reply: (answer) => completion(answer, 'Certainly! Here is a summary of the {latest news.'),
  },
  [TEST_KEYS.canned]: {
    description: 'Always answers with the same lone story, about Leeds',
    reply: (answer) => completion(answer, JSON.stringify(CANNED_STORY)),
  },
};
