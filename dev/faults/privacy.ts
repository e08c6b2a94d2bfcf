import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { hashDeviceId } from '@evenbrief/server/storage/profiles';
import { sql } from 'drizzle-orm';

import { fictionalNews } from '../news/fictionalNews.ts';
import { postgresProgram, run } from './rig/cluster.ts';
import { createRig } from './rig/createRig.ts';
import { createPhone } from './rig/phone.ts';
import { expectAll, expectNone, tally, waitUntil } from './scenario.ts';

import type { Rig } from './rig/createRig.ts';
import type { Phone } from './rig/phone.ts';
import type { Scenario } from './scenario.ts';

/** From the range kept for documentation. They only ever appear in a proxy's header. */
const ADDRESSES = { stays: '203.0.113.77', leaves: '203.0.113.201' };
/** Words that no fictional article has, so finding one can only mean a leak. */
const SEARCHES = ['lepidoptery', 'zzyzxville'];
const CHOICES = {
  stays: { keyword: 'harpsichords', topic: 'falconry', token: 'token-of-one-who-stays' },
  leaves: { keyword: 'quokkas', topic: 'campanology', token: 'token-of-one-who-leaves' },
};

/** Uses every route, rightly and wrongly, and returns the statuses. */
async function walkThrough(phone: Phone, choices: typeof CHOICES.stays): Promise<number[]> {
  const mutes = [{ kind: 'keyword' as const, value: choices.keyword }];
  const answers = [
    // A topic narrows alerts, so it is followed only once the alert is on record.
    await phone.register({ mutes }),
    await phone.request('/alerts/check', 'POST'),
    await phone.register({ mutes, topics: [choices.topic], pushToken: choices.token }),
    await phone.request('/profile', 'POST', { scope: choices.topic }),
  ];
  const searches = SEARCHES.flatMap((term) => [
    `/headlines?q=${term}`,
    `/cities?q=${term}`,
    `/headlines?q=${term}&country=${term}`,
    `/no-such-route?q=${term}`,
    `/%zz?q=${term}`,
  ]);
  const reads = ['/stories?country=US', '/stories/none', '/briefs', '/publishers', '/health'];
  for (const path of [...reads, ...searches]) answers.push(await phone.request(path));
  return answers.map(({ status }) => status);
}

/** Failed queries are what gets logged, and a database error can quote the query's values. */
async function whileQueriesFail<Result>(rig: Rig, task: () => Promise<Result>): Promise<Result> {
  await rig.db.execute(sql`alter table articles rename to articles_away;
    alter table profiles add constraint refuses_all check (false) not valid`);
  const result = await task();
  await rig.db.execute(sql`alter table articles_away rename to articles;
    alter table profiles drop constraint refuses_all`);
  return result;
}

async function dump({ databaseUrl }: Rig): Promise<string> {
  return (await run(await postgresProgram('pg_dump'), [databaseUrl], { maxBuffer: Infinity }))
    .stdout;
}

const foundIn = (text: string, secrets: string[]): string[] =>
  secrets.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()));

export const privacy: Scenario = async () => {
  await using rig = await createRig();
  rig.publish((await fictionalNews(new Date(), 1)).postings);
  await rig.breakStory();
  const server = rig.spawn('all', { TRUST_PROXY: 'loopback' });
  const apiUrl = await server.ready();
  const stays = createPhone(apiUrl, { address: ADDRESSES.stays });
  const leaves = createPhone(apiUrl, { address: ADDRESSES.leaves });
  await waitUntil('the pipeline is idle', async () => (await stays.health()).idle, 3 * MINUTE_MS);

  const walkBoth = async (): Promise<number[]> => [
    ...(await walkThrough(stays, CHOICES.stays)),
    ...(await walkThrough(leaves, CHOICES.leaves)),
  ];
  const statuses = [...(await whileQueriesFail(rig, walkBoth)), ...(await walkBoth())];

  const traces = [hashDeviceId(leaves.id), ...Object.values(CHOICES.leaves)];
  const dumpBefore = await dump(rig);
  await leaves.request('/profile', 'DELETE');
  const dumpAfter = await dump(rig);
  await server.kill();

  const log = server.log.join('\n');
  const failures = server.log.filter((line) => line.includes('a request failed')).length;
  const neverKept = [stays.id, leaves.id, ...Object.values(ADDRESSES), ...SEARCHES];
  const profiles = [...traces, hashDeviceId(stays.id), ...Object.values(CHOICES.stays)];
  const rowsBefore = dumpBefore.split(hashDeviceId(leaves.id)).length - 1;
  return [
    { measure: 'Answers', result: tally(statuses) },
    {
      measure: 'Log searched, at debug level',
      result: `${server.log.length} lines, ${failures} of them failed requests`,
      passed: failures > 0,
    },
    { measure: 'Dump searched', result: `${Math.round(dumpAfter.length / 1000)} kB` },
    expectNone('Identifiers, addresses and search terms in the log', foundIn(log, neverKept)),
    expectNone('Hashed identifiers and preferences in the log', foundIn(log, profiles)),
    expectNone(
      'Identifiers, addresses and search terms in the dump',
      foundIn(dumpBefore + dumpAfter, neverKept)
    ),
    expectAll(
      'Traces of a profile before deletion',
      foundIn(dumpBefore, traces).length,
      traces.length
    ),
    {
      measure: 'Its rows before deletion, with its alert',
      result: rowsBefore,
      passed: rowsBefore > 1,
    },
    expectNone('Traces of it afterwards', foundIn(dumpAfter, traces)),
  ];
};
