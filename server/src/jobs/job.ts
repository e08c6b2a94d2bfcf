import type { Context } from '../services.ts';

export interface Problem {
  code: string;
  /** Public, through `/health`. */
  message: string;
  delaysStories: boolean;
}

/**
 * One step of the pipeline. Its work is whatever the tables say is due, never a queue payload, so
 * a run that is lost, cut short or repeated costs nothing. One run of a job is active at a time,
 * across all workers.
 */
export interface Job {
  name: string;
  /** Asked every second or two. True until the work is committed, and false while backing off. */
  isDue(context: Context): Promise<boolean>;
  /** Whether work is being held back for a short while, as for a batch to fill. */
  isWaiting?(context: Context): Promise<boolean>;
  /** Whether work is left, even if it is not due because a model is away. */
  isUnfinished?(context: Context): Promise<boolean>;
  /** `context.signal` aborts at shutdown, and when the job may have passed to another worker. */
  run(context: Context): Promise<void>;
  /** Judged from the tables alone, so that an API process sees them when no worker runs. */
  problems?(context: Context): Promise<Problem[]>;
  /**
   * Deletes what this step stored and no longer needs. Called hourly, with a `context.now()` that is
   * safe to delete by and may lag behind the real time.
   */
  removeExpired?(context: Context): Promise<void>;
}

/** Given jobs in pipeline order, it also sees work that moves on to the next step meanwhile. */
export async function hasWork(context: Context, jobs: Job[]): Promise<boolean> {
  for (const job of jobs) {
    if ((await job.isWaiting?.(context)) || (await job.isDue(context))) return true;
  }
  return false;
}

export async function isIdle(context: Context, jobs: Job[]): Promise<boolean> {
  for (const job of jobs) {
    if ((await job.isUnfinished?.(context)) || (await hasWork(context, [job]))) return false;
  }
  return true;
}
