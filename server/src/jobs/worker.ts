import { setTimeout as sleep } from 'node:timers/promises';

import { PgBoss } from 'pg-boss';
import { Histogram } from 'prom-client';

import type { Context } from '../services.ts';
import type { Job } from './job.ts';

const CHECK_EVERY_MS = 1000;
const PAUSE_AFTER_FAILURE_MS = 5000;
const SHUTDOWN_GRACE_MS = 15_000;

const QUEUE_OPTIONS = {
  // One run active and one waiting, however many workers ask.
  policy: 'stately',
  // A worker that dies stops sending heartbeats, and its turn passes to another.
  heartbeatSeconds: 10,
  expireInSeconds: 6 * 3600,
  // Unfinished work is still due, so it is asked for again.
  retryLimit: 0,
  deleteAfterSeconds: 3600,
} as const;

const jobSeconds = new Histogram({
  name: 'evenbrief_job_seconds',
  help: 'How long each run of a job took',
  labelNames: ['job', 'outcome'],
  buckets: [0.1, 1, 10, 60, 600],
});

/** Runs the pipeline until `context.signal` aborts. Returns a function that waits for the end. */
export async function startWorker(
  context: Context,
  pipeline: Job[],
  hourly: Pick<Job, 'name' | 'run'>
): Promise<() => Promise<void>> {
  const { log, signal } = context;
  const pause = (ms: number): Promise<void> =>
    sleep(ms, undefined, { signal }).catch(() => undefined);

  const boss = new PgBoss({
    connectionString: context.settings.DATABASE_URL,
    max: 3,
    superviseIntervalSeconds: 3,
    monitorIntervalSeconds: 3,
    maintenanceIntervalSeconds: 3600,
  });
  boss.on('error', (err) => log.warn({ err }, 'the job queue met an error'));
  await boss.start();

  const workerIds = new Map<string, string>();

  async function requestDueJobs(jobs: Job[]): Promise<void> {
    for (const job of jobs) {
      try {
        if (signal.aborted || !(await job.isDue(context))) continue;
        const workerId = workerIds.get(job.name);
        if (workerId && (await boss.send(job.name))) boss.notifyWorker(workerId);
      } catch (err) {
        log.warn({ err, job: job.name }, 'cannot tell whether a job is due');
      }
    }
  }

  async function run(job: Pick<Job, 'name' | 'run'>, turnEnded: AbortSignal): Promise<void> {
    const stopTimer = jobSeconds.startTimer({ job: job.name });
    log.debug({ job: job.name }, 'a job began');
    try {
      await job.run({ ...context, signal: AbortSignal.any([signal, turnEnded]) });
      stopTimer({ outcome: 'done' });
    } catch (err) {
      if (signal.aborted) return;
      stopTimer({ outcome: 'failed' });
      log.error({ err, job: job.name }, 'a job failed and will run again');
      await pause(PAUSE_AFTER_FAILURE_MS);
    } finally {
      log.debug({ job: job.name }, 'a job ended');
    }
  }

  for (const [step, job] of [...pipeline, hourly].entries()) {
    await boss.createQueue(job.name, QUEUE_OPTIONS);
    const workerId = await boss.work(job.name, { pollingIntervalSeconds: 1 }, async ([turn]) => {
      if (turn && !signal.aborted) await run(job, turn.signal);
      await requestDueJobs(pipeline.slice(step + 1));
    });
    workerIds.set(job.name, workerId);
  }
  await boss.schedule(hourly.name, '17 * * * *');
  await boss.send(hourly.name);

  const checking = (async (): Promise<void> => {
    while (!signal.aborted) {
      await requestDueJobs(pipeline);
      await pause(CHECK_EVERY_MS);
    }
  })();

  return async () => {
    await checking;
    await boss.stop({ timeout: SHUTDOWN_GRACE_MS });
  };
}
