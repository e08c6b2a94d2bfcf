import { resolve } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { SetupError } from '../setupError.ts';

import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface Storage {
  db: Database;
  close(): Promise<void>;
}

const MIGRATIONS = resolve(import.meta.dirname, '../../migrations');

function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner ? rootCause(inner) : error;
}

/** Whether PostgreSQL is away or overloaded, as opposed to a query being wrong. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message } = rootCause(error);
  // SQLSTATE classes 08, 53 and 57, then socket errors. node-postgres gives its own errors no code.
  return (
    /^(08|53|57)...$|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/.test(code) ||
    /^Connection terminated|timeout exceeded when trying to connect|not queryable|^connect ENOENT/.test(
      message
    )
  );
}

async function migrateOnce(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Processes that start together take turns. Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('evenbrief migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  } finally {
    client.release(true);
  }
}

export async function openDatabase(address: string, log: Logger): Promise<Storage> {
  const pool = new pg.Pool({
    connectionString: address,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // Without listeners, a connection that drops, idle or in use, would end the process.
  const noteLoss = (err: Error): void => log.debug({ err }, 'lost a database connection');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  try {
    await migrateOnce(pool);
  } catch (error) {
    await pool.end();
    throw new SetupError(
      `Cannot use the database (${rootCause(error).message}). Check that PostgreSQL is running and that DATABASE_URL names a database that its role owns.`,
      { cause: error }
    );
  }
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}
