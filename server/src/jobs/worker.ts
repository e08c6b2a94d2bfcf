import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { Histogram } from 'prom-client';

import { openTurns } from './turns.ts';

import type { Context } from '../services.ts';
import type { Job } from './job.ts';
import type { Turns } from './turns.ts';

const CHECK_EVERY_MS = SECOND_MS;
const PAUSE_AFTER_FAILURE_MS = 5 * SECOND_MS;
const LONGEST_RUN_MS = 6 * HOUR_MS;
/** How long a run that has been told to stop is waited for. */
const GRACE_MS = 15 * SECOND_MS;

type Task = Pick<Job, 'name' | 'run'>;

const jobSeconds = new Histogram({
  name: 'evenbrief_job_seconds',
  help: 'How long each run of a job took',
  labelNames: ['job', 'outcome'],
  buckets: [0.1, 1, 10, 60, 600],
});

const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  sleep(ms, undefined, { signal }).catch(() => undefined);

/** Rejects if the job fails, or outlasts its time or the worker and then does not stop. */
async function runWithinLimit(context: Context, job: Task): Promise<void> {
  const [outOfTime, over] = [new AbortController(), new AbortController()];
  const signal = AbortSignal.any([context.signal, outOfTime.signal]);
  async function giveUp(): Promise<never> {
    await pause(LONGEST_RUN_MS, AbortSignal.any([context.signal, over.signal]));
    if (!over.signal.aborted) outOfTime.abort();
    await pause(GRACE_MS, over.signal);
    throw new Error('The job did not stop when it was told to.');
  }
  await Promise.race([job.run({ ...context, signal }), giveUp()]).finally(() => over.abort());
}

async function run(context: Context, job: Task): Promise<void> {
  const { log, signal } = context;
  if (signal.aborted) return;
  const stopTimer = jobSeconds.startTimer({ job: job.name });
  log.debug({ job: job.name }, 'a job began');
  try {
    await runWithinLimit(context, job);
    stopTimer({ outcome: 'done' });
  } catch (err) {
    if (signal.aborted) return;
    stopTimer({ outcome: 'failed' });
    log.error({ err, job: job.name }, 'a job failed and will run again');
    await pause(PAUSE_AFTER_FAILURE_MS, signal);
  } finally {
    log.debug({ job: job.name }, 'a job ended');
  }
}

/** Runs each job whenever it is due and its turn is free, until `context.signal` aborts. */
async function work(context: Context, turns: Turns, pipeline: Job[], hourly: Task): Promise<void> {
  const { log, signal } = context;
  const prompts = new EventEmitter();
  const promptAll = (jobs: Job[]): void => jobs.forEach(({ name }) => prompts.emit(name));
  const ticker = setInterval(promptAll, CHECK_EVERY_MS, pipeline);

  async function attend(job: Job, step: number): Promise<void> {
    while (!signal.aborted) {
      // Listening starts first, so that a prompt that comes during the run is not missed.
      const prompted = once(prompts, job.name, { signal }).catch(() => undefined);
      const isDue = await job.isDue(context).catch((err: unknown) => {
        if (!signal.aborted) log.warn({ err, job: job.name }, 'cannot tell whether a job is due');
      });
      if (isDue) {
        await turns.ifFree(job.name, async () => {
          await run(context, job);
          promptAll(pipeline.slice(step + 1));
        });
      }
      await prompted;
    }
  }

  async function attendHourly(): Promise<void> {
    while (!signal.aborted) {
      await turns.ifFree(hourly.name, () => run(context, hourly));
      await pause(HOUR_MS, signal);
    }
  }

  await Promise.all([...pipeline.map(attend), attendHourly()]);
  clearInterval(ticker);
}

/** Runs the pipeline until `context.signal` aborts. Returns a function that waits for the end. */
export async function startWorker(
  context: Context,
  pipeline: Job[],
  hourly: Task
): Promise<() => Promise<void>> {
  const { log, settings, signal } = context;

  async function keepWorking(first: Turns): Promise<void> {
    let turns: Turns | undefined = first;
    while (turns || !signal.aborted) {
      try {
        turns ??= await openTurns(settings.DATABASE_URL);
        const whileConnected = { ...context, signal: AbortSignal.any([signal, turns.lost]) };
        await work(whileConnected, turns, pipeline, hourly);
        if (!signal.aborted) turns.lost.throwIfAborted();
      } catch (err) {
        log.warn({ err }, 'the worker has lost the database and will connect again');
      }
      await turns?.close();
      turns = undefined;
      await pause(CHECK_EVERY_MS, signal);
    }
  }

  const working = keepWorking(await openTurns(settings.DATABASE_URL));
  return () => working;
}
