import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { sql } from 'drizzle-orm';

import { createLog } from '../log.ts';
import { isAnyWorkerRunning } from './turns.ts';
import { startWorker } from './worker.ts';

const context = await createTestContext({ log: createLog('silent') });
after(context.close);

const noUpkeep = { name: 'upkeep', run: async () => {} };

async function start(t, pipeline, hourly = noUpkeep) {
  const shutdown = new AbortController();
  const ended = await startWorker({ ...context, signal: shutdown.signal }, pipeline, hourly);
  const stop = () => (shutdown.abort(), ended());
  t.after(stop);
  return stop;
}

async function until(isTrue) {
  while (!(await isTrue())) await sleep(20);
}

/** Runs until it is told to stop, and notes who is running it. */
const endlessJob = (worker: string, running: string[]) => ({
  name: 'endless',
  isDue: async () => true,
  async run({ signal }) {
    running.push(worker);
    await once(signal, 'abort');
    running.splice(running.indexOf(worker), 1);
  },
});

test('a job runs on one worker at a time, and passes on when that one stops', async (t) => {
  const running: string[] = [];
  const stopFirst = await start(t, [endlessJob('first', running)]);
  await until(() => running.length > 0);
  let checks = 0;
  await start(t, [{ ...endlessJob('second', running), isDue: async () => ++checks > 0 }]);
  await until(() => checks >= 2);
  assert.deepEqual(running, ['first']);

  await stopFirst();
  await until(() => running.length > 0);
  assert.deepEqual(running, ['second']);
});

test('a worker whose session is ended stops its run, and then connects again', async (t) => {
  const signals: AbortSignal[] = [];
  const run = ({ signal }) => (signals.push(signal), once(signal, 'abort'));
  const stop = await start(t, [{ name: 'endless', isDue: async () => true, run }]);
  await until(() => signals.length === 1);
  await context.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'evenbrief worker'`);
  await until(() => signals.length === 2);
  assert.deepEqual(
    signals.map(({ aborted }) => aborted),
    [true, false]
  );

  assert.equal(await isAnyWorkerRunning(context.db), true);
  await stop();
  await until(async () => !(await isAnyWorkerRunning(context.db)));
});

test('a step that fails holds up neither the others nor the hourly job', async (t) => {
  const ran = new Set<string>();
  const step = (name: string, isDue = async () => true) => ({
    name,
    isDue,
    run: async () => void ran.add(name),
  });
  const fail = () => Promise.reject(new Error('broken'));
  await start(
    t,
    [step('unsure', fail), { ...step('failing'), run: fail }, step('sound')],
    step('hourly')
  );
  await until(() => ran.size === 2);
  assert.deepEqual([...ran].sort(), ['hourly', 'sound']);
});
