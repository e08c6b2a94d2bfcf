import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { ModelError } from '@evenbrief/core/model/modelClient';
import { createThrowawayDatabase } from '@evenbrief/dev/server/databases';
import { BAD_EXAMINEE, faulting, GOOD_EXAMINEE, modelOf } from '@evenbrief/dev/testing/examAnswers';
import { startFeedServer } from '@evenbrief/dev/testing/feedServer';
import { FERRY_ITEM } from '@evenbrief/dev/testing/pollingRig';
import { catalogCovering } from '@evenbrief/dev/testing/testDevice';
import pg from 'pg';

import { checkModel } from './checkModel.ts';
import { checkSetup } from './checkSetup.ts';
import { sitExam } from './exam.ts';
import { expectedTokens, TOKEN_BASIS } from './expectedTokens.ts';

const folder = await mkdtemp(join(tmpdir(), 'evenbrief-check-'));
const database = await createThrowawayDatabase();
const server = await startFeedServer();
after(() => Promise.all([database.drop(), server.stop(), rm(folder, { recursive: true })]));

const feedUrls = [0, 1, 2].map((n) =>
  server.serve(`/${n}`, [{ ...FERRY_ITEM, pubDate: new Date().toUTCString() }])
);
feedUrls.push(server.serve('/gone', (_request, response) => response.writeHead(404).end()));
const CATALOG_FILE = join(folder, 'catalog.json');
const feeds = feedUrls.map((url) => ({ url, reach: 'national' }));
await writeFile(CATALOG_FILE, JSON.stringify([{ name: 'Courier', country: 'GB', feeds }]));

/** The good examinee behind a chat-completions address. */
const MODEL_URL = server
  .serve('/v1/chat/completions', async (request, response) => {
    const { messages } = JSON.parse(Buffer.concat(await Array.fromAsync(request)).toString());
    const { text } = await modelOf(GOOD_EXAMINEE).complete({ user: messages.at(-1).content });
    response.writeHead(200, { 'content-type': 'application/json' });
    response.end(
      JSON.stringify({ choices: [{ message: { content: text }, finish_reason: 'stop' }] })
    );
  })
  .replace('/chat/completions', '');

const SOUND = {
  DATABASE_URL: database.url,
  MEDIA_DIR: join(folder, 'media'),
  CATALOG_FILE,
  FEED_PRIVATE_HOSTS: server.host,
  MODEL_URL,
  MODEL_NAME: 'good',
};

async function check(changes, options = {}) {
  const fail = () => Promise.reject(new Error('No file'));
  const openLocalModels = () => ({
    embedder: { embed: fail },
    meaning: { supports: fail },
    voice: { speak: fail },
    close: async () => undefined,
  });
  const findings = checkSetup(
    { ...SOUND, ...changes },
    { skip: [], feeds: 2, openLocalModels, ...options }
  );
  return Object.fromEntries(
    (await Array.fromAsync(findings)).map(({ part, outcome, lines }) => [
      part,
      `${outcome}: ${lines.join(' ')}`,
    ])
  );
}

test('a sound set-up passes with a sample of its feeds, and its database is left untouched', async () => {
  const { 'local-models': local, ...found } = await check({}, { skip: ['local-models'] });
  for (const finding of Object.values(found)) assert.match(finding, /^ok/);
  assert.match(local, /^skipped/);
  assert.match(found.model, /editor: 8 of 8.*writer: 5 of 5.*proofreader: 8 of 8.*3 calls took/);
  assert.match(found.catalogue, /tokens in and [\d,]+ out a day/);
  assert.deepEqual(
    server.requests
      .map(({ path }) => path)
      .filter((path) => !path.includes('v1'))
      .sort(),
    ['/0', '/2']
  );

  const client = new pg.Client(database.url);
  await client.connect();
  const { rows } = await client.query("select from pg_tables where schemaname = 'public'");
  await client.end();
  assert.equal(rows.length, 0);
});

test('every part is tried after a bad setting or a failure, and says what to do', async () => {
  const found = await check(
    {
      PORT: 'eighty',
      DATABASE_URL: `${database.url}_missing`,
      MEDIA_DIR: join(CATALOG_FILE, 'media'),
      MODEL_URL: undefined,
    },
    { feeds: 99 }
  );
  assert.match(found.settings, /^failed: PORT must be/);
  assert.match(found.database, /^failed.*does not exist.*DATABASE_URL/);
  assert.match(found.media, /^failed.*ENOTDIR.*Set MEDIA_DIR/);
  assert.match(found.feeds, /^failed: Working: 3 of 4.*\/gone.*404.*feeds check --write/);
  assert.match(found['local-models'], /^failed: Embedder: No file.*Voice: No file.*MODELS_DIR/);
  assert.match(found.model, /^failed: MODEL_URL is not set/);
});

test('a part is not tried with a default in place of a bad setting', async () => {
  const found = await check({
    DATABASE_URL: '',
    https_proxy: 'ftp://proxy.example',
    CATALOG_FILE: join(folder, 'none'),
  });
  assert.match(found.database, /^skipped: Mend DATABASE_URL/);
  assert.match(found.catalogue, /^failed.*CATALOG_FILE/);
  assert.match(found.model, /^skipped: Mend HTTPS_PROXY/);
  assert.match(found.media, /^ok/);
});

test('a model that falls into every trap is told of each, and fails', async () => {
  const { roles } = await sitExam(modelOf(BAD_EXAMINEE));
  assert.deepEqual(
    roles.map(({ misses }) => misses.length),
    roles.map(({ cases }) => cases)
  );
  const { outcome, lines } = await checkModel(modelOf(BAD_EXAMINEE));
  assert.equal(outcome, 'failed');
  assert.match(
    lines.join(' '),
    /an anniversary.*allegation as a fact: "Oren.*editor, writer and proofreader/
  );
  assert.doesNotMatch(lines.join(' '), /no usable|nothing that passed/);
});

test('the writer is shown its traps', async () => {
  let shown = '';
  const write = (data) => ((shown = JSON.stringify(data)), GOOD_EXAMINEE.write(data));
  await sitExam(modelOf({ ...GOOD_EXAMINEE, write }));
  for (const trap of ['killing 14', 'stole', '2,000', '1921', 'has resigned'])
    assert.ok(shown.includes(trap), trap);
});

test('one answer for everything passes no role, and costs the other roles nothing', async () => {
  for (const [role, habit] of [
    ['editor', { edit: () => ({ skip: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] }) }],
    ['editor', { edit: () => 'I cannot help with that.' }],
    ['writer', { write: () => ({ stories: [] }) }],
    ['proofreader', { proofread: faulting(/./) }],
    ['proofreader', { proofread: faulting(/^$/) }],
  ]) {
    const { lines } = await checkModel(modelOf({ ...GOOD_EXAMINEE, ...habit }));
    assert.match(lines.at(-1), new RegExp(`75% as ${role}\\. `));
  }
});

test('an absent model is asked once, and its cause is named', async () => {
  let calls = 0;
  const error = new ModelError('refused', 'No such model', undefined, {
    obstacle: 'unknown-model',
  });
  const { outcome, lines } = await checkModel({ complete: () => (calls++, Promise.reject(error)) });
  assert.deepEqual([outcome, calls], ['failed', 1]);
  assert.match(lines.join(' '), /No such model.*Set MODEL_NAME/);
});

test('the estimate meets its basis, and grows more slowly than the publishers', () => {
  const { publishers, countries, inputTokens } = TOKEN_BASIS;
  const sized = (count) =>
    expectedTokens(catalogCovering(...Array.from({ length: count }, (_, n) => `C${n % countries}`)))
      .inputTokens;
  assert.ok(Math.abs(sized(publishers) / inputTokens - 1) < 0.05);
  assert.ok(sized(10 * publishers) > 2 * inputTokens && sized(10 * publishers) < 9 * inputTokens);
  assert.equal(sized(0), 0);
});
