import { Socket } from 'node:net';

import { SECOND_MS } from '@evenbrief/core/contract/time';

import type { ClientBase, ClientConfig } from 'pg';

const CONNECT_SECONDS = 5;

/** Set on every connection, whatever the defaults of the database or the role are. */
const SESSION_SETTINGS = {
  // The driver reads no other spelling of times, text and numbers.
  DateStyle: 'ISO, YMD',
  IntervalStyle: 'postgres',
  TimeZone: 'UTC',
  client_encoding: 'UTF8',
  extra_float_digits: '1',
  // After waiting for a lock, a transaction must see what the last holder wrote.
  default_transaction_isolation: 'read committed',
  // A frozen process loses its locks, whether it stopped between queries or while reading an answer.
  idle_in_transaction_session_timeout: '25s',
  tcp_user_timeout: '25s',
  // Shorter, or the frozen process's other sessions would each inherit the lock in turn.
  lock_timeout: '15s',
};

export async function prepareSession(
  client: ClientBase,
  settings: Record<string, string>
): Promise<void> {
  await client.query('select set_config(key, value, false) from json_each_text($1)', [
    { ...SESSION_SETTINGS, ...settings },
  ]);
}

/**
 * A connection that is closed once it has been silent for `patienceSeconds`. The driver's own
 * `query_timeout` leaves it open, and the pool would hand it out again in mid-transaction.
 */
export function connectionConfig(address: string, patienceSeconds: number): ClientConfig {
  return {
    connectionString: address,
    connectionTimeoutMillis: CONNECT_SECONDS * SECOND_MS,
    keepAlive: true,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(patienceSeconds * SECOND_MS, () => {
        const silence = new Error(`no answer for ${patienceSeconds} s`);
        socket.destroy(Object.assign(silence, { code: 'ETIMEDOUT' }));
      });
    },
  };
}
