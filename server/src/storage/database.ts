import { resolve } from 'node:path';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { SetupError } from '../setupError.ts';
import { connectionConfig, prepareSession } from './connections.ts';

import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface Storage {
  db: Database;
  /** A pool of its own for the API, which gives up sooner because a reader is waiting. */
  requestDb: Database;
  close(): Promise<void>;
}

const MIGRATIONS = resolve(import.meta.dirname, '../../migrations');
/** How long one query may take. */
const PATIENCE_SECONDS = { request: 8, job: 60, migration: 6 * 3600 };

function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  const inner: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner ? rootCause(inner) : error;
}

/** Whether PostgreSQL is away or overloaded, as opposed to a query being wrong. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message } = rootCause(error);
  return (
    // SQLSTATE classes 08, 53 and 57, a stalled transaction, and too long a wait for a lock.
    /^((08|53|57)...|25P03|55P03)$/.test(code) ||
    /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/.test(code) ||
    // node-postgres gives its own errors no code.
    /^Connection terminated|timeout exceeded when trying to connect|not queryable|^connect ENOENT/.test(
      message
    )
  );
}

function openPool(address: string, log: Logger, patienceSeconds: number): pg.Pool {
  const pool = new pg.Pool({
    ...connectionConfig(address, patienceSeconds),
    // An unused connection leaves the pool before its silence can be taken for a fault.
    idleTimeoutMillis: (patienceSeconds / 2) * SECOND_MS,
    onConnect: (client) => prepareSession(client, { statement_timeout: `${patienceSeconds}s` }),
  });
  // Without listeners, a connection that drops, idle or in use, would end the process.
  const noteLoss = (err: Error): void => log.debug({ err }, 'lost a database connection');
  return pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
}

function toDatabase(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const db: Database = drizzle(pool, options);
  // Drizzle's own never returns a connection on which BEGIN failed, so outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const session: Database = drizzle(client, options);
    return session.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export async function requireUtf8(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8') return;
  throw new SetupError(
    `The database's encoding is ${encoding}, and news needs UTF8. Create one with "createdb --encoding=UTF8 --locale=C.UTF-8 --template=template0", restore any dump into it, and set DATABASE_URL to it.`
  );
}

async function migrateOnce(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await requireUtf8(client);
    // Processes that start together take turns. The lock goes with the session, also of a frozen one.
    await prepareSession(client, { lock_timeout: '0', idle_session_timeout: '25s' });
    await client.query("select pg_advisory_lock(hashtext('evenbrief migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  } finally {
    client.release(true);
  }
}

export function asSetupError(error: unknown): SetupError {
  if (error instanceof SetupError) return error;
  return new SetupError(
    `Cannot use the database (${rootCause(error).message}). Check that PostgreSQL is running and that DATABASE_URL names a database that its role owns.`,
    { cause: error }
  );
}

export async function openDatabase(
  address: string,
  log: Logger,
  patienceSeconds = PATIENCE_SECONDS
): Promise<Storage> {
  const migrations = openPool(address, log, patienceSeconds.migration);
  try {
    await migrateOnce(migrations);
  } catch (error) {
    throw asSetupError(error);
  } finally {
    await migrations.end();
  }

  const jobs = openPool(address, log, patienceSeconds.job);
  const requests = openPool(address, log, patienceSeconds.request);
  return {
    db: toDatabase(jobs),
    requestDb: toDatabase(requests),
    async close() {
      await Promise.all([jobs.end(), requests.end()]);
    },
  };
}
