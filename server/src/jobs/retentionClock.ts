import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { lt, max } from 'drizzle-orm';

import { articles } from '../storage/schema/articles.ts';
import { profiles } from '../storage/schema/profiles.ts';
import { retentionClock } from '../storage/schema/retentionClock.ts';
import { stories } from '../storage/schema/stories.ts';

import type { Clocked } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { RetentionClock } from '../storage/schema/retentionClock.ts';
import type { Problem } from './job.ts';

/** The clock is read hourly, so a longer step is either a stop or a wrong clock. */
const LONGEST_STEP_MS = 3 * HOUR_MS;
/** Workers on different machines disagree a little. */
const SKEW_MS = 10 * MINUTE_MS;
/** A wrong clock may well last a weekend. */
const PROBATION_MS = 3 * DAY_MS;
const CATCH_UP_SPEED = 2;
const REPORTED_LAG_DAYS = 7;

/**
 * Nothing can tell a long stop from a wrong clock, so the trusted time never jumps. It moves on by
 * the time that passes between readings, and makes up for a jump only gradually, once the clock has
 * run steadily for days.
 */
export function advance(clock: RetentionClock, reading: Date): RetentionClock {
  const [now, trusted] = [reading.getTime(), clock.trustedTime.getTime()];
  const step = now - clock.lastReading.getTime();
  if (step > LONGEST_STEP_MS || step < -SKEW_MS) {
    return { ...clock, lastReading: reading, steadySince: reading };
  }
  if (step <= 0) return clock;
  const next =
    now - clock.steadySince.getTime() > PROBATION_MS
      ? Math.min(now, trusted + CATCH_UP_SPEED * step)
      : Math.max(trusted, Math.min(now, trusted + step));
  return { ...clock, lastReading: reading, trustedTime: new Date(next) };
}

/** The first reading may be the wrong one, so the clock starts from what was stored before it. */
async function startClock(db: Database, reading: Date): Promise<RetentionClock> {
  const thisStart = new Date(reading.getTime() - SKEW_MS);
  const times: number[] = [];
  for (const column of [articles.firstSeenAt, stories.publishedAt, profiles.lastSeenAt]) {
    const [latest] = await db
      .select({ at: max(column) })
      .from(column.table)
      .where(lt(column, thisStart));
    if (latest?.at) times.push(latest.at.getTime());
  }
  const trustedTime = times.length > 0 ? new Date(Math.max(...times)) : reading;
  return { trustedTime, lastReading: reading, steadySince: reading };
}

/** The time to delete by. It is never later than the system clock, and may be well behind it. */
export async function readRetentionClock(db: Database, reading: Date): Promise<Date> {
  const [stored] = await db.select().from(retentionClock);
  const clock = stored ? advance(stored, reading) : await startClock(db, reading);
  await db
    .insert(retentionClock)
    .values(clock)
    .onConflictDoUpdate({ target: retentionClock.id, set: clock });
  return clock.trustedTime < reading ? clock.trustedTime : reading;
}

export async function retentionProblems({ db, now }: Clocked): Promise<Problem[]> {
  const [clock] = await db.select().from(retentionClock);
  const days = clock ? Math.floor((now().getTime() - clock.trustedTime.getTime()) / DAY_MS) : 0;
  if (days < REPORTED_LAG_DAYS) return [];
  const message = `Deletion of old records is ${days} days behind the clock. Check the clock. After a long stop, it catches up by itself.`;
  return [{ code: 'retention_behind', message, delaysStories: false }];
}
