import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import pg from 'pg';

import { FICTIONAL_FEEDS } from '../../news/feeds.ts';
import { createNewsstand } from '../../publishers/newsstand.ts';
import { createThrowawayDatabase } from '../../server/databases.ts';
import { createTestContext } from '../testContext.ts';

import type { TestContext } from '../testContext.ts';

/** What the dump cannot say about itself. */
export const RELEASED = {
  dumpedAt: new Date('2026-03-11T12:15:00Z'),
  /** Where its stand-in publishers were. Nothing answers there now. */
  publishersUrl: 'http://127.0.0.1:4451',
  /** In the United States, mutes sports and "tuna", and was alerted to the earthquake. */
  alertedDevice: '11111111-1111-4111-8111-111111111111',
  /** In the United Kingdom, mutes a publisher, and has alerts off. */
  quietDevice: '22222222-2222-4222-8222-222222222222',
};

type Row = Record<string, unknown>;

export interface ReleasedContext extends TestContext {
  /** Each table's rows as they were before today's migrations, by the table's name in SQL. */
  rowsBefore: Record<string, Row[]>;
}

async function load(url: string): Promise<ReleasedContext['rowsBefore']> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(await readFile(join(import.meta.dirname, 'database.sql'), 'utf8'));
    const tables = await client.query<{ tablename: string }>(
      "select tablename from pg_tables where schemaname = 'public'"
    );
    const rows: ReleasedContext['rowsBefore'] = {};
    for (const { tablename } of tables.rows) {
      const table = pg.escapeIdentifier(tablename);
      rows[tablename] = (await client.query<Row>(`select * from public.${table}`)).rows;
    }
    return rows;
  } finally {
    await client.end();
  }
}

/**
 * A throwaway copy of the released database after today's migrations, with the clock at the time
 * of the dump. No job has run on it, and its briefs have no audio files.
 */
export async function openReleasedDatabase(
  options: Parameters<typeof createTestContext>[0] = {}
): Promise<ReleasedContext> {
  const database = await createThrowawayDatabase();
  await using onFailure = new AsyncDisposableStack();
  onFailure.defer(database.drop);
  const rowsBefore = await load(database.url);
  const catalog = createNewsstand(FICTIONAL_FEEDS).catalog(RELEASED.publishersUrl);
  const context = await createTestContext({ catalog, ...options, database });
  context.setTime(RELEASED.dumpedAt);
  onFailure.move();
  return Object.assign(context, { rowsBefore });
}
