import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';

import { createThrowawayDatabase, databaseUrl } from '@evenbrief/dev/server/databases';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { sql } from 'drizzle-orm';
import pg from 'pg';

import { createApi } from '../createApi.ts';
import { createLog } from '../log.ts';
import { isDatabaseUnavailable, openDatabase } from './database.ts';
import { catalogEntries } from './schema/publishers.ts';
import { storyChanges } from './schema/storyChanges.ts';

const log = createLog('silent');

test('processes that start together migrate once, and outlive a dropped connection', async (t) => {
  const database = await createThrowawayDatabase();
  t.after(database.drop);
  const opened = await Promise.all([1, 2, 3, 4].map(() => openDatabase(database.url, log)));
  t.after(() => Promise.all(opened.map((storage) => storage.close())));
  const [{ db }] = opened;

  const dropOwnConnection = sql`select pg_terminate_backend(pg_backend_pid())`;
  await assert.rejects(
    db.transaction((inner) => inner.execute(dropOwnConnection)),
    isDatabaseUnavailable
  );
  await assert.rejects(db.execute(sql`select 1 / 0`), (error) => !isDatabaseUnavailable(error));
  assert.equal(await db.$count(storyChanges), 1);
});

test('a missing database gets one line that says what to check', async () => {
  await assert.rejects(openDatabase(databaseUrl('evenbrief_missing'), log), {
    message: /^Cannot use the database \(.*evenbrief_missing.*DATABASE_URL.*$/,
  });
});

async function throwawayDatabase(t) {
  const database = await createThrowawayDatabase();
  t.after(database.drop);
  return { url: database.url, name: new URL(database.url).pathname.slice(1) };
}

async function onServer(...statements: string[]) {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

test("times and text are read rightly whatever the database's own defaults", async (t) => {
  const { url, name } = await throwawayDatabase(t);
  const defaults = [
    "DateStyle = 'SQL, DMY'",
    "TimeZone = 'Asia/Kolkata'",
    'client_encoding = LATIN1',
  ];
  await onServer(...defaults.map((setting) => `alter database ${name} set ${setting}`));
  const { db, requestDb, close } = await openDatabase(url, log);
  t.after(close);

  const entry = { url: '/', publisher: 'Łódź’s Post', addedAt: new Date('2027-01-02T03:04:05Z') };
  await db.insert(catalogEntries).values(entry);
  assert.deepEqual(await requestDb.select().from(catalogEntries), [entry]);
  assert.equal(await db.$count(catalogEntries, sql`length(publisher) = 11`), 1);
});

test('a database in LATIN1 is refused at the start', async (t) => {
  const { url, name } = await throwawayDatabase(t);
  await onServer(
    `drop database ${name}`,
    `create database ${name} encoding 'LATIN1' locale 'C' template template0`
  );
  await assert.rejects(openDatabase(url, log), /encoding is LATIN1.*createdb --encoding=UTF8/);
});

test('while the database hangs, requests get 503, and every connection comes back', async (t) => {
  const target = new URL((await throwawayDatabase(t)).url);
  let isHanging = false;
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => isHanging || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  t.after(() => relay.close());
  const relayed = Object.assign(new URL(target), { host: `127.0.0.1:${relay.address().port}` });
  const { requestDb, close } = await openDatabase(relayed.href, log, {
    request: 2,
    job: 60,
    migration: 60,
  });
  const context = await createTestContext();
  t.after(context.close);
  const device = createTestDevice(await createApi({ ...context, db: requestDb }));
  const fillPool = () =>
    Array.from({ length: 10 }, () =>
      requestDb.transaction((inner) => inner.execute(sql`select 1`))
    );

  await Promise.all(fillPool());
  isHanging = true;
  const answer = await device.request('/stories');
  assert.deepEqual([answer.statusCode, answer.json().error.code], [503, 'service_unavailable']);

  isHanging = false;
  await Promise.all(fillPool());
  isHanging = true;
  await Promise.all(fillPool().map((attempt) => assert.rejects(attempt, isDatabaseUnavailable)));
  isHanging = false;
  await Promise.all(fillPool());
  assert.equal((await device.request('/stories')).statusCode, 200);
  await close();
});
