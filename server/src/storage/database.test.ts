import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createThrowawayDatabase, databaseUrl } from '@evenbrief/dev/server/databases';
import { sql } from 'drizzle-orm';

import { createLog } from '../log.ts';
import { isDatabaseUnavailable, openDatabase } from './database.ts';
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
