import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { inspect } from 'node:util';

import * as fc from 'fast-check';

import { HOUR_MS } from '../contract/time.ts';
import { createChatClient } from './chatClient.ts';
import { checkKey } from './checkKey.ts';
import { ModelError } from './modelClient.ts';

import type { ModelClient, ModelFailure, Obstacle } from './modelClient.ts';
import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

interface Payload {
  messages: { role: string; content: string }[];
  response_format?: { type: string };
  [field: string]: unknown;
}
type Reply = [status: number, body: unknown, headers?: Record<string, string>];
type Script = (payload: Payload, response: ServerResponse) => Reply | undefined;

const KEY = crypto.randomUUID();
const REQUEST = {
  system: 'Report the facts.',
  user: 'The bridge reopened.',
  maxTokens: 200,
  jsonSchema: { name: 'stories', schema: { type: 'object' } },
};

let script: Script;
let calls: { path?: string; authorization?: string; payload: Payload }[];
const server = createServer(async (request, response) => {
  const payload = (request.method === 'POST' ? await json(request) : {}) as Payload;
  calls.push({ path: request.url, authorization: request.headers.authorization, payload });
  const [status, body, headers] = script(payload, response) ?? [];
  if (!status) return;
  response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
});
await once(server.listen(0, '127.0.0.1'), 'listening');
after(() => server.close().closeAllConnections());
const { port } = server.address() as AddressInfo;

function service(answer: Reply | Script, { key = KEY, path = '/v1', timeoutMs = 30_000 } = {}) {
  script = typeof answer === 'function' ? answer : () => answer;
  calls = [];
  return createChatClient(
    { url: `http://127.0.0.1:${port}${path}`, model: 'm', key },
    { timeoutMs }
  );
}

const completion = (content: unknown, finish_reason: unknown = 'stop', usage?: object): Reply => [
  200,
  { choices: [{ finish_reason, message: { content } }], usage },
];
const error = (status: number, message: string, more = {}): Reply => [
  status,
  { error: { message, ...more } },
];

async function failureOf(client: ModelClient, signal?: AbortSignal): Promise<ModelError> {
  const outcome = await client.complete({ ...REQUEST, signal }).catch((reason: unknown) => reason);
  assert.ok(outcome instanceof ModelError, inspect(outcome));
  return outcome;
}

test('sends a completion request to the address however it is spelled', async () => {
  for (const path of ['/v1', '/v1/', '/v1/chat/completions ']) {
    const usage = { prompt_tokens: 20, completion_tokens: 5, total_tokens: 60 };
    const client = service(completion('{}', 'stop', usage), { path, key: ` ${KEY}\n` });
    assert.deepEqual(await client.complete(REQUEST), {
      text: '{}',
      usage: { inputTokens: 20, outputTokens: 40 },
    });
    assert.equal(calls[0]?.path, '/v1/chat/completions');
    assert.equal(calls[0].authorization, `Bearer ${KEY}`);
    assert.equal(calls[0].payload.max_tokens, 200);
    assert.equal(calls[0].payload.stream, false);
    assert.equal(calls[0].payload.reasoning_effort, 'low');
    assert.equal(calls[0].payload.response_format?.type, 'json_schema');
  }
});

test('joins content parts, and estimates the usage that a service leaves out', async () => {
  const answer = '{"fact":"The bridge reopened."}';
  for (const content of [
    answer,
    [
      { type: 'thinking', thinking: [] },
      { type: 'text', text: answer.slice(0, 9) },
      { type: 'text', text: answer.slice(9) },
    ],
  ]) {
    const { text, usage } = await service(completion(content)).complete(REQUEST);
    assert.equal(text, answer);
    assert.ok(usage.inputTokens > 0 && usage.outputTokens > 0);
  }
});

test('classifies a failure by its body and gives the reason, in one call', async () => {
  const cases: [Reply, ModelFailure, RegExp][] = [
    [[400, [{ error: { message: 'API key expired. Renew it.' } }]], 'invalid-key', /expired/],
    [error(400, 'Please pass a valid API key'), 'invalid-key', /valid API key/],
    [[401, { detail: 'Unauthorized' }], 'invalid-key', /^Unauthorized$/],
    [[401, { error: 'No entry' }], 'invalid-key', /^No entry$/],
    [error(403, 'Not offered in your region'), 'invalid-key', /your region/],
    [error(400, 'User location is not supported'), 'refused', /location/],
    [error(404, 'The model m was retired'), 'refused', /retired/],
    [error(402, 'Add credit'), 'quota', /credit/],
    [error(200, 'Slow down', { code: 429 }), 'quota', /Slow down/],
    [error(200, 'Upstream failed'), 'unavailable', /Upstream/],
    [[200, { choices: [{ error: { code: 502, message: 'Lost' } }] }], 'unavailable', /Lost/],
    [error(413, 'Request too large', { code: 'rate_limit_exceeded' }), 'too-large', /large/],
    [error(400, 'No room', { type: 'exceed_context_size_error' }), 'too-large', /No room/],
    [error(400, 'max_tokens is too large: 9000'), 'too-large', /9000/],
    [
      error(400, 'Bad JSON', {
        code: 'json_validate_failed',
        failed_generation: '{"An invalid API key',
      }),
      'bad-answer',
      /Bad JSON/,
    ],
    [error(503, 'Loading model'), 'unavailable', /Loading/],
    [[502, '<html>Bad gateway</html>'], 'unavailable', /status 502/],
    [[200, '<html>Sign in to this network</html>'], 'unavailable', /not a chat completion/],
    [completion(null), 'bad-answer', /empty/],
    [[200, { choices: [{ finish_reason: 'content_filter: OTHER' }] }], 'bad-answer', /filter/],
    [completion('x'.repeat(3_000_000)), 'bad-answer', /far longer/],
    [[200, 'data: {"choices":[]}\n\ndata: [DONE]'], 'unavailable', /streams/],
  ];
  for (const [reply, kind, reason] of cases) {
    const failure = await failureOf(service(reply));
    assert.match(failure.message, reason);
    assert.deepEqual([failure.kind, calls.length], [kind, 1], failure.message);
  }
});

test('names the obstacle when waiting would not help', async () => {
  const cases: [Reply, ModelFailure, Obstacle | undefined][] = [
    [error(402, 'Payment required'), 'quota', 'no-credit'],
    [error(429, 'Check your plan', { code: 'insufficient_quota' }), 'quota', 'no-credit'],
    [error(429, 'Quota exceeded for free_tier_requests, limit: 0. Retry'), 'quota', 'no-credit'],
    [error(429, 'Exceeded', { details: [{ quotaValue: '0' }] }), 'quota', 'no-credit'],
    [[429, {}, { 'X-RateLimit-Limit-Requests': '0' }], 'quota', 'no-credit'],
    [error(429, 'Quota exceeded for free_tier_requests, limit: 20'), 'quota', undefined],
    [error(403, 'Country, region, or territory not supported'), 'invalid-key', 'region'],
    [error(400, 'User location is not supported'), 'refused', 'region'],
    [error(403, 'This key may not use this model'), 'invalid-key', 'no-permission'],
    [error(403, 'Your API key was reported as leaked'), 'invalid-key', undefined],
    [error(404, 'No endpoints found for m.'), 'refused', 'unknown-model'],
    [error(404, 'models/m-1.5 is not found for API version v1'), 'refused', 'unknown-model'],
    [error(400, 'Gone', { code: 'model_decommissioned' }), 'refused', 'unknown-model'],
    [error(400, 'm is not a valid model ID'), 'refused', 'unknown-model'],
    [[404, '<html>Not found</html>'], 'refused', undefined],
  ];
  for (const [reply, kind, obstacle] of cases) {
    const failure = await failureOf(service(reply));
    assert.deepEqual([failure.kind, failure.obstacle, calls.length], [kind, obstacle, 1], failure);
  }
});

test('hands over an answer that was cut off, and gives the next call more room', async () => {
  const text = `{"stories":[${'{"headline":"Bridge reopens"},'.repeat(25)}`;
  const client = service(completion(text, 'length'));
  const answer = await client.complete(REQUEST);
  assert.deepEqual([answer.text, answer.isCutOff, calls.length], [text, true, 1]);
  await client.complete(REQUEST);
  assert.equal(calls[1]?.payload.max_tokens, 300);
});

test('makes room for a model that reasons at length, and remembers how much', async () => {
  for (const crowded of [null, `<think>${'Hmm. '.repeat(200)}`]) {
    const usage = { prompt_tokens: 10, completion_tokens: 200 };
    const client = service(({ max_tokens }) =>
      Number(max_tokens) > 5000
        ? completion('{}', 'stop', usage)
        : completion(crowded, 'length', usage)
    );
    assert.deepEqual(await client.complete(REQUEST), {
      text: '{}',
      usage: { inputTokens: 30, outputTokens: 600 },
    });
    await client.complete({ ...REQUEST, maxTokens: 100 });
    assert.deepEqual(
      calls.map(({ payload }) => payload.max_tokens),
      [200, 4200, 12_200, 12_100]
    );
  }
  assert.equal((await failureOf(service(completion(null, 'length')))).kind, 'too-large');
});

test('keeps the cut-off answer when the service has no more room to give', async () => {
  const client = service(({ max_tokens }) =>
    max_tokens === 200 ? completion('{"stories":[', 'length') : error(413, 'Request too large')
  );
  assert.equal((await client.complete(REQUEST)).text, '{"stories":[');
  assert.equal((await client.complete(REQUEST)).text, '{"stories":[');
});

test('lists the models that the service offers', async () => {
  const client = service([200, { data: [{ id: 'small' }, { id: 'large' }, { id: 'small' }] }]);
  assert.deepEqual(await client.listModels(), ['large', 'small']);
  assert.deepEqual([calls[0]?.path, calls[0]?.authorization], ['/v1/models', `Bearer ${KEY}`]);
  await assert.rejects(service(error(401, 'No')).listModels(), { kind: 'invalid-key' });
  await assert.rejects(service([200, '<html>']).listModels(), { kind: 'refused' });
});

test('marks a prompt that moderation refused', async () => {
  assert.ok((await failureOf(service(error(403, 'Your input was flagged')))).flaggedInput);
  assert.ok(!(await failureOf(service(error(403, 'Access denied')))).flaggedInput);
});

test('says how long to wait, and a long time for a daily quota', async () => {
  const quota = (quotaId: string) =>
    error(429, 'Quota exceeded', {
      details: [{ violations: [{ quotaId }] }, { retryDelay: '36s' }],
    });
  const cases: [Reply, number | undefined][] = [
    [[429, {}, { 'Retry-After': '7' }], 7000],
    [[503, '', { 'Retry-After': '99999999' }], 24 * HOUR_MS],
    [quota('RequestsPerMinute'), 36_000],
    [quota('RequestsPerDay'), HOUR_MS],
    [error(429, 'Rate limit exceeded: free-models-per-day'), HOUR_MS],
    [error(429, 'Tokens per day (TPD). Please try again in 7m12.5s.'), 432_500],
    [error(429, 'Please try again in 250ms. Upgrade today.'), 250],
    [error(429, 'Slow down'), undefined],
  ];
  for (const [reply, wait] of cases)
    assert.equal((await failureOf(service(reply))).retryAfterMs, wait);
});

test('falls back to what the service accepts, and remembers it', async () => {
  const client = service((payload) => {
    if (payload.max_tokens) return error(400, "Use 'max_completion_tokens' with this model.");
    if (payload.temperature) return error(400, "This model does not support 'temperature'.");
    if (payload.response_format) return error(400, 'This model has no such response_format.');
    return completion('{}');
  });
  await client.complete(REQUEST);
  await client.complete(REQUEST);
  assert.deepEqual(
    calls.slice(2).map(({ payload }) => payload.response_format?.type),
    ['json_schema', 'json_object', undefined, undefined]
  );
  assert.match(calls[3]?.payload.messages[0]?.content ?? '', /JSON/);
  assert.equal(calls.at(-1)?.payload.max_completion_tokens, 200);
});

test('does without low effort or a system message, whether or not a refusal says why', async () => {
  for (const isExplained of [true, false]) {
    const refuse = (why: string) => error(400, isExplained ? why : 'Bad request');
    const client = service(({ reasoning_effort, messages }) => {
      if (reasoning_effort) return refuse('`reasoning_effort` is not supported with this model');
      if (messages[0]?.role === 'system') return refuse('Developer instruction is not enabled');
      return completion('OK');
    });
    await client.complete({ ...REQUEST, jsonSchema: undefined });
    assert.equal(calls.length, 3);
    assert.deepEqual(calls[2]?.payload.messages, [
      { role: 'user', content: 'Report the facts.\n\nThe bridge reopened.' },
    ]);
  }
});

test('does not remember a fallback that did not help', async () => {
  const client = service(() => (calls.length <= 5 ? error(400, 'Bad request') : completion('{}')));
  assert.equal((await failureOf(client)).kind, 'refused');
  await client.complete(REQUEST);
  assert.equal(calls[5]?.payload.response_format?.type, 'json_schema');
});

test('times out on an answer that keeps trickling, and stops when cancelled', async () => {
  const trickle: Script = (_payload, response) => {
    const drip = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(drip));
    return undefined;
  };
  assert.equal((await failureOf(service(trickle, { timeoutMs: 300 }))).kind, 'timeout');

  const caller = new AbortController();
  const cancelled = await failureOf(
    service(() => void caller.abort()),
    caller.signal
  );
  assert.match(cancelled.message, /cancelled/);
});

test('keeps the key out of errors and away from other hosts', async () => {
  for (const answer of [
    error(401, `Incorrect API key provided: ${KEY}`),
    ((_payload, response) => void response.destroy()) satisfies Script,
    [307, '', { Location: `http://localhost:${port}/elsewhere` }] satisfies Reply,
  ]) {
    const failure = await failureOf(service(answer));
    assert.ok(!inspect(failure, { depth: null, showHidden: true }).includes(KEY));
    assert.equal(calls.length, 1);
  }
  const misPasted = await failureOf(service(completion('{}'), { key: `${KEY}…` }));
  assert.deepEqual([misPasted.kind, calls.length], ['invalid-key', 0]);
});

test('a key is good once the model has run, even if reasoning used up the budget', async () => {
  await checkKey(service(completion(null, 'length')));
  assert.equal(calls.length, 1);
  await checkKey(
    service(({ max_tokens }) =>
      Number(max_tokens) > 1024 ? completion('OK') : error(400, 'The limit is below the budget')
    )
  );
  await assert.rejects(checkKey(service(error(401, 'No'))), { kind: 'invalid-key' });
  await assert.rejects(checkKey(service([200, '<html>Sign in</html>'])), { kind: 'unavailable' });
});

test('text is an answer, whatever the service calls its end', async () => {
  for (const reason of [null, 'eos']) {
    assert.equal((await service(completion('{}', reason)).complete(REQUEST)).text, '{}');
  }
});

test('any reply gives an answer or a ModelError', async () => {
  const any = fc.jsonValue({ maxDepth: 2 });
  const choice = fc.record({
    finish_reason: fc.oneof(fc.constant('stop'), any),
    message: fc.record({ content: any }),
  });
  const body = fc.oneof(
    any,
    fc.record({ error: any }),
    fc.record({ choices: fc.array(fc.oneof(choice, any)), usage: any })
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(200, 200, 204, 302, 400, 429, 500),
      body,
      async (status, sent) => {
        const outcome = await service([status, sent])
          .complete(REQUEST)
          .then(
            ({ text }) => text,
            (reason: unknown) => reason
          );
        assert.ok(outcome instanceof ModelError || (typeof outcome === 'string' && outcome));
      }
    ),
    { seed: 14, numRuns: 150 }
  );
});
