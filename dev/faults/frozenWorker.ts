import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { stories } from '@evenbrief/server/storage/schema/stories';
import { sql } from 'drizzle-orm';

import { createRig } from './rig/createRig.ts';
import { createPhone } from './rig/phone.ts';
import { seconds, waitUntil } from './scenario.ts';

import type { Scenario } from './scenario.ts';

/** Stops a worker with SIGSTOP while it holds a job's turn and a lock that all ingestion needs. */
export const frozenWorker: Scenario = async () => {
  await using rig = await createRig();
  const { db } = rig;
  const observer = createPhone(await rig.spawn('api').ready());
  const frozen = rig.spawn('worker');
  await frozen.ready();
  await waitUntil('the pipeline is idle', async () => (await observer.health()).idle);

  const hasSession = async (state: string): Promise<boolean> => {
    const { rows } = await db.execute(sql`
      select from pg_locks join pg_stat_activity using (pid)
      where datname = current_database() and locktype = 'advisory' and granted
        and application_name = '' and ${sql.raw(state)}`);
    return rows.length > 0;
  };
  // Holding the table keeps the worker inside its transaction for as long as it takes to stop it.
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${articles} in exclusive mode`);
    await rig.breakStory();
    await waitUntil('the worker waits with its lock', () => hasSession("wait_event_type = 'Lock'"));
    frozen.signal('SIGSTOP');
  });
  await waitUntil('the frozen session idles', () => hasSession("state = 'idle in transaction'"));

  const other = rig.spawn('worker');
  const takeoverMs = await waitUntil(
    'articles arrive',
    async () => (await db.$count(articles)) > 0
  );
  const hasStory = async (): Promise<boolean> => (await db.$count(stories)) > 0;
  const storyMs = takeoverMs + (await waitUntil('a story appears', hasStory, 5 * MINUTE_MS));

  await other.kill();
  const isDelayed = async (): Promise<boolean> => (await observer.health()).status === 'delayed';
  const delayedMs = await waitUntil('the delay is reported', isDelayed);

  const [published, stored] = [await db.$count(stories), await db.$count(articles)];
  frozen.signal('SIGCONT');
  await rig.breakStory();
  const resumedMs = await waitUntil('the thawed worker has done its work', async () => {
    if (!frozen.isAlive()) throw new Error(`It died:\n${frozen.log.slice(-30).join('\n')}`);
    const { idle, status } = await observer.health();
    return (await db.$count(articles)) > stored && idle && status === 'ok';
  });
  return [
    {
      measure: 'Another worker took over',
      result: seconds(takeoverMs),
      passed: takeoverMs < MINUTE_MS,
    },
    { measure: 'The held-up story appeared', result: seconds(storyMs) },
    { measure: 'With only the frozen worker left, `delayed` after', result: seconds(delayedMs) },
    { measure: 'Stories for that event', result: published, passed: published === 1 },
    { measure: 'Once thawed, it had taken in further news after', result: seconds(resumedMs) },
  ];
};
