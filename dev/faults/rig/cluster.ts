import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { SetupError } from '@evenbrief/server/setupError';

import { findFreePort } from '../../server/ports.ts';
import { waitUntil } from '../scenario.ts';

import type { ThrowawayDatabase } from '../../server/databases.ts';

/** PostgreSQL's "fast" and "immediate" shutdowns. The second leaves it to recover as from a crash. */
const STOP_SIGNALS = { restart: 'SIGINT', crash: 'SIGQUIT' } as const;

export type Outage = keyof typeof STOP_SIGNALS;

export interface Cluster extends ThrowawayDatabase {
  start(): Promise<void>;
  stop(outage: Outage): Promise<void>;
}

export const run = promisify(execFile);

export async function postgresProgram(name: string): Promise<string> {
  const { stdout } = await run('pg_config', ['--bindir']).catch(() => {
    throw new SetupError("The fault suite needs PostgreSQL's programs. Put pg_config on the PATH.");
  });
  return join(stdout.trim(), name);
}

/** PostgreSQL refuses to run as root. */
async function unprivileged(folder: string): Promise<{ cwd: string; uid?: number; gid?: number }> {
  if (process.getuid?.() !== 0) return { cwd: folder };
  const uid = Number((await run('id', ['-u', 'postgres'])).stdout);
  const gid = Number((await run('id', ['-g', 'postgres'])).stdout);
  await chown(folder, uid, gid);
  return { cwd: folder, uid, gid };
}

/** A running PostgreSQL server of the suite's own, so that restarting it disturbs nobody. */
export async function createCluster(): Promise<Cluster> {
  const [initdb, postgres] = [await postgresProgram('initdb'), await postgresProgram('postgres')];
  const folder = await mkdtemp(join(tmpdir(), 'evenbrief-cluster-'));
  const user = await unprivileged(folder);
  const port = await findFreePort('127.0.0.1', 0, 'PORT');
  await run(initdb, '-D data -U faults -A trust -E UTF8 --no-locale --no-sync'.split(' '), user);

  let end: (outage: Outage) => Promise<unknown>;
  const cluster: Cluster = {
    url: `postgres://faults@127.0.0.1:${port}/postgres`,
    async start() {
      const options = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', ''];
      const server = spawn(postgres, options, user);
      const exited = once(server, 'exit');
      end = (outage) => {
        server.kill(STOP_SIGNALS[outage]);
        return exited;
      };
      let log = '';
      server.stderr.on('data', (chunk: Buffer) => (log += chunk.toString()));
      await waitUntil('PostgreSQL starts', () => log.includes('ready to accept connections'));
    },
    async stop(outage) {
      await end(outage);
    },
    async drop() {
      await end('crash');
      await rm(folder, { recursive: true });
    },
  };
  await cluster.start();
  return cluster;
}
