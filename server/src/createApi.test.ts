import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { errorSchema } from '@evenbrief/core/contract/fields';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { catalogCovering, createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { sql } from 'drizzle-orm';
import * as fc from 'fast-check';

import { createApi } from './createApi.ts';
import { createServer } from './createServer.ts';
import { createLog } from './log.ts';

const context = await createTestContext({
  catalog: catalogCovering('US'),
  env: { RATE_LIMIT_PER_MINUTE: '100000' },
});
const api = await createApi(context);
after(() => context.close());

const withSettings = (settings) => ({ ...context, settings: { ...context.settings, ...settings } });

async function statuses(count, send) {
  const seen = [];
  for (let index = 0; index < count; index++) seen.push((await send(index)).statusCode);
  return seen;
}

test('a bad parameter gets a 400 that names it', async () => {
  const device = createTestDevice(api);
  const answers = {
    day: await device.request('/stories?day=2027-02-30'),
    tz: await device.request('/stories?tz=Mars/Olympus'),
    scope: await device.request('/stories?scope=local'),
    country: await device.saveProfile({ country: 'USA' }),
    mutes: await device.saveProfile({ mutes: Array(201).fill({ kind: 'keyword', value: 'x' }) }),
    'topics.0': await device.saveProfile({ topics: ['x'] }),
    'X-Device-Id': await api.inject('/stories'),
  };
  for (const [name, answer] of Object.entries(answers)) {
    assert.equal(answer.statusCode, 400, name);
    assert.ok(answer.json().error.message.startsWith(`${name}: `), answer.body);
  }
  assert.equal((await device.saveProfile({ pushToken: 'x'.repeat(200_000) })).statusCode, 413);
});

test("a search is kept out of the phone's HTTP cache", async () => {
  const answer = await createTestDevice(api).request('/headlines?q=beekeeping');
  assert.deepEqual([answer.statusCode, answer.headers['cache-control']], [200, 'no-store']);
});

test('no input to any documented route causes a 500', async () => {
  const { paths } = (await api.inject('/openapi.json')).json();
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [] }]) => ({ path, method, parameters }))
  );
  assert.ok(routes.length >= 12);

  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 30 }),
    fc.string({ unit: fc.constantFrom(...`ab '"\\%_&|!():*<>-,.\0`), maxLength: 12 }),
    fc
      .date({ noInvalidDate: true, min: new Date('0000-01-01'), max: new Date('9999-12-31') })
      .map((date) => date.toISOString().slice(0, 10)),
    fc.constantFrom(
      'US',
      'both',
      'Asia/Kathmandu',
      '+05:30',
      '__proto__',
      '../../etc',
      'x'.repeat(3000)
    )
  );
  const body = fc.oneof(
    fc.json(),
    fc.string(),
    fc
      .record({ value: fc.oneof(text, fc.constant('\ud800')), topic: text })
      .map(({ value, topic }) =>
        JSON.stringify({
          scope: 'both',
          country: 'US',
          pushToken: value,
          mutes: [{ kind: 'keyword', value }],
          topics: [topic],
        })
      )
  );
  const device = createTestDevice(api);

  for (const { path, method, parameters } of routes) {
    const names = parameters.filter((each) => each.in === 'query').map(({ name }) => [name, text]);
    const queries = fc.record(Object.fromEntries(names), { requiredKeys: [] });
    await fc.assert(
      fc.asyncProperty(text, queries, body, async (id, query, payload) => {
        const url = `${path.replace('{id}', encodeURIComponent(id))}?${new URLSearchParams(query)}`;
        const content = method === 'post' && {
          payload,
          headers: { 'content-type': 'application/json' },
        };
        const answer = await device.request(url, { method, ...content });
        assert.ok(answer.statusCode < 500, `${method} ${url}: ${answer.body}`);
        if (answer.statusCode >= 400 && method !== 'head') errorSchema.parse(answer.json());
      }),
      { seed: 7, numRuns: names.length > 0 || /profile|\{/.test(path) ? 80 : 3 }
    );
  }
});

test('invented identifiers and forwarding headers share one allowance', async () => {
  const limited = await createApi(withSettings({ RATE_LIMIT_PER_MINUTE: 3 }));
  const ask = (index) =>
    createTestDevice(limited).request('/stories', {
      headers: { 'x-forwarded-for': `203.0.113.${index}` },
    });
  assert.deepEqual(await statuses(5, ask), [200, 200, 200, 429, 429]);
  assert.ok(Number((await ask(9)).headers['retry-after']) > 0);
});

test('behind a proxy, readers on one carrier address each have an allowance', async () => {
  const limited = await createApi(
    withSettings({ RATE_LIMIT_PER_MINUTE: 3, TRUST_PROXY: ['loopback'] })
  );
  const from = (address) => createTestDevice(limited, { headers: { 'x-forwarded-for': address } });
  for (const device of [from('203.0.113.1'), from('203.0.113.1'), from('203.0.113.1')]) {
    await device.saveProfile();
    assert.deepEqual(await statuses(4, () => device.request('/stories')), [200, 200, 200, 429]);
  }
  assert.equal((await from('198.51.100.7, 203.0.113.1').request('/stories')).statusCode, 429);
  assert.equal((await from('203.0.113.2').request('/stories')).statusCode, 200);
});

test('one address can create only so many profiles in a day', async (t) => {
  const limited = await createApi(withSettings({ RATE_LIMIT_PER_MINUTE: 1 }));
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const register = () => {
    t.mock.timers.tick(61_000);
    return createTestDevice(limited).saveProfile();
  };
  assert.deepEqual(await statuses(6, register), [204, 204, 204, 204, 429, 429]);
});

test('a failed query is logged without the search term, identifier or address', async () => {
  const lines = [];
  const logged = await createApi({
    ...context,
    log: createLog('debug', { write: (line) => lines.push(line) }),
  });
  logged.get('/broken', ({ query }) => context.db.execute(sql`select ${query.q}::int`));
  const device = createTestDevice(logged, { remoteAddress: '203.0.113.9' });
  assert.equal((await device.request('/broken?q=beekeeping')).statusCode, 500);
  assert.equal((await device.request('/missing?q=beekeeping')).statusCode, 404);
  assert.match(lines.join(), /22P02/);
  assert.doesNotMatch(lines.join(), new RegExp(`beekeeping|203\\.0\\.113|${device.id}`));
});

test('metrics stay off the public port, and a busy port gets one line', async (t) => {
  const server = await createServer(withSettings({ ROLE: 'api', METRICS_PORT: 0 }));
  t.after(server.stop);
  assert.equal((await fetch(`http://127.0.0.1:${server.port}/metrics`)).status, 404);
  const metrics = await (await fetch(`http://127.0.0.1:${server.metricsPort}/metrics`)).text();
  assert.match(metrics, /evenbrief_requests_total\{route="unknown",status="404"\} 1/);

  await assert.rejects(createServer(withSettings({ ROLE: 'api', PORT: server.port })), {
    message: `Port ${server.port} is in use. Stop what is using it, or set PORT to another.`,
  });
});
