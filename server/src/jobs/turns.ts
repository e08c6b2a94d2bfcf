import { SECOND_MS } from '@evenbrief/core/contract/time';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import pg from 'pg';

import { connectionConfig, prepareSession } from '../storage/connections.ts';

import type { Database } from '../storage/database.ts';

const SESSION_NAME = 'evenbrief worker';
const HEARTBEAT_SECONDS = 2;
/** A worker that is cut off gives up its jobs before PostgreSQL hands them to another. */
const PATIENCE_SECONDS = 15;
const TAKEOVER_SECONDS = 20;

/** A worker's right to run jobs that no other worker is running. */
export interface Turns {
  /** Runs `work` unless another worker has that job's turn. */
  ifFree(job: string, work: () => Promise<void>): Promise<void>;
  /** Aborted when the connection has ended, and every turn with it. */
  lost: AbortSignal;
  close(): Promise<void>;
}

/**
 * A turn is an advisory lock on one session, which PostgreSQL ends when its worker dies or stops
 * sending heartbeats. No time is stored, so a wrong clock cannot keep a turn from passing on.
 */
export async function openTurns(address: string): Promise<Turns> {
  const client = new pg.Client(connectionConfig(address, PATIENCE_SECONDS));
  const ended = new AbortController();
  client.on('error', (error) => ended.abort(error)).on('end', () => ended.abort());
  try {
    await client.connect();
    await prepareSession(client, {
      application_name: SESSION_NAME,
      idle_session_timeout: `${TAKEOVER_SECONDS}s`,
    });
  } catch (error) {
    await client.end();
    throw error;
  }

  const oneAtATime = pLimit(1);
  /** After a failed query, only ending the session makes sure of which locks are held. */
  const ask = (question: string, ...values: string[]): Promise<boolean> =>
    oneAtATime(() =>
      client.query<{ answer: boolean }>(`select ${question} as answer`, values)
    ).then(
      ({ rows }) => rows[0]?.answer === true,
      (error: unknown) => {
        ended.abort(error);
        return false;
      }
    );
  const heartbeat = setInterval(() => void ask('true'), HEARTBEAT_SECONDS * SECOND_MS);

  return {
    lost: ended.signal,
    async ifFree(job, work) {
      const lock = `evenbrief job ${job}`;
      if (!(await ask('pg_try_advisory_lock(hashtext($1))', lock))) return;
      try {
        await work();
      } finally {
        await ask('pg_advisory_unlock(hashtext($1))', lock);
      }
    },
    close() {
      clearInterval(heartbeat);
      return client.end();
    },
  };
}

export async function isAnyWorkerRunning(db: Database): Promise<boolean> {
  const { rows } = await db.execute(sql`select from pg_stat_activity
    where datname = current_database() and application_name = ${SESSION_NAME}`);
  return rows.length > 0;
}
