import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { waitUntil } from '../scenario.ts';

import type { Environment } from '../../server/devSettings.ts';

interface LogEntry {
  msg?: string;
  job?: string;
  port?: number;
}

export interface ServerProcess {
  /** Resolves to the API's address, which means nothing for a worker. */
  ready(): Promise<string>;
  /** All that it has written, to either stream. */
  log: string[];
  jobsRunning: Set<string>;
  isAlive(): boolean;
  peakMegabytes(): Promise<number>;
  signal(name: NodeJS.Signals): void;
  /** As `kill -9`. */
  kill(): Promise<unknown>;
}

export function spawnServer(env: Environment): ServerProcess {
  const child = fork(new URL('./serverMain.ts', import.meta.url), { env, silent: true });
  const closed = once(child, 'close');
  const isAlive = (): boolean => child.exitCode === null && child.signalCode === null;
  const log: string[] = [];
  const jobsRunning = new Set<string>();
  let url = '';

  function read(line: string): void {
    log.push(line);
    if (!/^\{"level".*\}$/.test(line)) return;
    const { msg, job = '', port } = JSON.parse(line) as LogEntry;
    if (msg === 'started') url = `http://127.0.0.1:${port}`;
    if (msg === 'a job began') jobsRunning.add(job);
    if (msg === 'a job ended') jobsRunning.delete(job);
  }
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', read);
  }

  return {
    log,
    jobsRunning,
    isAlive,
    async ready() {
      await waitUntil('a server starts', () => url !== '' || !isAlive());
      if (!url) throw new Error(`A server failed to start:\n${log.join('\n')}`);
      return url;
    },
    async peakMegabytes() {
      child.send('usage');
      const [usage] = (await once(child, 'message')) as [NodeJS.ResourceUsage];
      return Math.round(usage.maxRSS / 1024);
    },
    signal: (name) => void child.kill(name),
    kill() {
      child.kill('SIGKILL');
      return closed;
    },
  };
}
