import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR_MS } from '@evenbrief/core/contract/time';
import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { createChatClient } from '@evenbrief/core/model/chatClient';
import { checkKey } from '@evenbrief/core/model/checkKey';

import { startStandIns } from '../server/standIns.ts';
import { guessCategory } from './guessCategory.ts';
import { STAND_IN_MODEL_NAME, TEST_KEYS } from './testKeys.ts';

import type { Assignment, Report } from '@evenbrief/core/editorial/types';
import type { ModelError } from '@evenbrief/core/model/modelClient';

const standIns = await startStandIns();
after(() => standIns.stop());

const clientFor = (key?: string, timeoutMs?: number) =>
  createChatClient({ url: standIns.modelUrl, model: STAND_IN_MODEL_NAME, key }, { timeoutMs });

const report = (title: string, text: string): Report => ({
  title,
  text,
  publisher: 'Aireside Chronicle',
  url: `https://aireside.example/${encodeURIComponent(title)}`,
  publishedAt: '2027-03-10T09:00:00.000Z',
});
const BRIDGE_FACTS = [
  'A 70-metre bridge for walkers and cyclists now links Fuller Wharf with Leeds city centre.',
  'The Fuller Wharf crossing cost £6.2 million and took 16 months to build.',
];
const bridge = report('Leeds opens footbridge over the River Aire', BRIDGE_FACTS.join(' '));

async function write(assignment: Partial<Assignment>, key: string = TEST_KEYS.valid) {
  const [result] = await writeStories([{ reports: [bridge], maxStories: 1, ...assignment }], {
    model: clientFor(key),
    repair: false,
  });
  return result?.stories ?? [];
}

test('the real client reads each failing key as the failure that it stands for', async () => {
  for (const [key, kind] of [
    ['a-key-that-nobody-issued', 'invalid-key'],
    [TEST_KEYS.unauthorized, 'invalid-key'],
    [TEST_KEYS.forbidden, 'invalid-key'],
    [TEST_KEYS.badKeyBody, 'invalid-key'],
    [TEST_KEYS.errorInside200, 'unavailable'],
  ]) {
    await assert.rejects(checkKey(clientFor(key)), { kind }, key);
  }
  await assert.rejects(checkKey(clientFor(TEST_KEYS.timeout, 50)), { kind: 'timeout' });
  await assert.rejects(checkKey(clientFor(TEST_KEYS.minuteQuota)), {
    kind: 'quota',
    retryAfterMs: 20_000,
  });
  await assert.rejects(
    checkKey(clientFor(TEST_KEYS.dayQuota)),
    ({ kind, retryAfterMs = 0 }: ModelError) => kind === 'quota' && retryAfterMs >= HOUR_MS
  );
});

test('fenced and canned answers give a story, and an invalid one gives none', async () => {
  for (const key of [TEST_KEYS.valid, TEST_KEYS.fencedJson, TEST_KEYS.canned]) {
    assert.deepEqual((await write({}, key))[0]?.facts, BRIDGE_FACTS, key);
  }
  assert.deepEqual(await write({}, TEST_KEYS.invalidJson), []);
});

test('calls are recorded, and a working key can be made to fail', async () => {
  const { behaveAs, calls } = standIns.modelService;
  behaveAs('mine', TEST_KEYS.valid);
  await checkKey(clientFor('mine'));
  behaveAs('mine', TEST_KEYS.forbidden);
  await assert.rejects(checkKey(clientFor('mine')), { kind: 'invalid-key' });
  assert.equal(calls.filter(({ key }) => key === 'mine').length, 2);
});

test('a browser may send a key', async () => {
  const { headers } = await fetch(`${standIns.modelUrl}/chat/completions`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'authorization',
    },
  });
  assert.equal(headers.get('access-control-allow-headers'), 'authorization');
});

test('a draft takes the plain title and leaves out what cannot stand alone', async () => {
  const [story] = await write({
    reports: [
      report(
        "'We had no choice': why Kirkbeck Hospital is closing its maternity ward",
        'She said patients had been told. Our health correspondent has more.'
      ),
      report(
        'Kirkbeck Hospital closes maternity ward',
        'Kirkbeck Hospital has closed its maternity ward. Inspectors found mould in 12 rooms. Patients will be moved to a clinic in Otley.'
      ),
    ],
  });
  assert.equal(story?.headline, 'Kirkbeck Hospital closes maternity ward');
  assert.deepEqual(story.facts, [
    'Inspectors found mould in 12 rooms.',
    'Patients will be moved to a clinic in Otley.',
  ]);
  assert.equal(story.category, 'health');
});

test("a city's reports become one story for each event that is about it", async () => {
  const stories = await write({
    subject: 'Leeds, England',
    maxStories: 4,
    reports: [
      report(
        'Rail fares rise across Britain',
        'Season tickets cost 4 percent more. Railcards are unchanged this year.'
      ),
      bridge,
      report(
        'Fuller Wharf footbridge over the River Aire opens in Leeds',
        'Walkers and cyclists crossed the bridge at noon.'
      ),
      report(
        'Leeds market hall reopens',
        'Builders replaced 2,300 panes of glass. Traders paid half rent during the work.'
      ),
    ],
  });
  assert.deepEqual(
    stories.map(({ headline }) => /footbridge|market|fares/.exec(headline)?.[0]),
    ['footbridge', 'market']
  );
});

test('the stand-in proofreader sends a loaded line back, and the writer leaves it out', async () => {
  const loaded = report(bridge.title, `The stunning footbridge drew 4,100 walkers. ${bridge.text}`);
  const [result] = await writeStories([{ reports: [loaded], maxStories: 1 }], {
    model: clientFor(TEST_KEYS.valid),
    repair: true,
    proofread: true,
  });
  assert.deepEqual(result?.stories[0]?.facts, BRIDGE_FACTS);
  assert.match(result.refusals[0]?.reason ?? '', /^loaded/);
});

test('the title decides the category', () => {
  assert.equal(
    guessCategory('Drone strike hits port', 'Police said that police and more police came.'),
    'conflict'
  );
  assert.equal(guessCategory('Nine killed in crush at football cup match'), 'disaster');
  assert.equal(guessCategory('Royal commission questions former minister'), 'politics');
});
