import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { standInEmbedder } from '@evenbrief/dev/localModels/standInEmbedder';
import { atHour, sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';
import * as fc from 'fast-check';

import { openDatabase } from '../storage/database.ts';
import { articles } from '../storage/schema/articles.ts';
import { developments, eventArticles, events } from '../storage/schema/events.ts';
import { draftStoriesJob } from './draftStoriesJob.ts';
import { groupArticlesJob } from './groupArticlesJob.ts';
import { clustersOf } from './grouping/cluster.ts';
import { EventIndex } from './grouping/eventIndex.ts';

import type { Article } from '../storage/schema/articles.ts';

const { context, receive, wait } = await useTestNewsroom();

const FERRY = [
  [
    'Ferry runs aground off Skarvik with 212 on board',
    'The ferry Nordlys ran aground near Skarvik in Norway on Wednesday with 212 people on board. The coastguard took all passengers ashore.',
  ],
  [
    'Passengers taken off stranded Norwegian ferry',
    'Coastguard boats evacuated 212 people from the Nordlys after the ferry struck rocks outside Skarvik harbour.',
  ],
  [
    'Nordlys hits rocks near Skarvik',
    'A passenger ferry hit rocks near the Norwegian town of Skarvik in thick fog. Nobody on the Nordlys was hurt.',
  ],
  [
    'Norway coastguard evacuates grounded vessel',
    'All passengers left the ferry Nordlys safely after it grounded off Skarvik, the coastguard said.',
  ],
  [
    'Fog blamed as ship strikes reef in Norway',
    'The operator of the Nordlys said the ferry struck a reef near Skarvik in fog. Passengers were taken to a school.',
  ],
  [
    '212 brought ashore after Skarvik ferry accident',
    'Rescue crews brought 212 people ashore at Skarvik when the Nordlys became stuck on rocks.',
  ],
] as const;
const ferry = (hoursApart: number, from = 8): Article[] =>
  FERRY.map(([title, text], index) => sampleArticle(from + index * hoursApart, title, text));

const insert = (list: Article[]) =>
  context.db.insert(articles).values(list.map(({ id, ...fields }) => fields));

test('five unrelated events in one country on one day stay five', async () => {
  const found = await receive(
    sampleArticle(
      8,
      'Kenya raises fuel tax by 4 percent',
      'The government of Kenya raised the tax on petrol by 4 percent on Wednesday. The money will pay for road repairs, officials in Nairobi said.'
    ),
    sampleArticle(
      9,
      'Kenya police arrest three over ivory haul',
      'Police in Kenya arrested three men at a Nairobi warehouse on Wednesday. Officers found 90 elephant tusks, officials said.'
    ),
    sampleArticle(
      10,
      'Floods close schools in western Kenya',
      'Floods closed 40 schools in western Kenya on Wednesday, the government said. Two bridges were washed away.'
    ),
    sampleArticle(
      11,
      'Kenya doctors end strike after pay deal',
      'Doctors in Kenya ended their strike on Wednesday after a pay deal with the government. Hospitals in Nairobi reopen on Monday.'
    ),
    sampleArticle(
      12,
      'Bus crash kills six in Kenya',
      'Six people died when a bus overturned near Nairobi on Wednesday, police in Kenya said. The driver was taken to hospital.'
    )
  );
  assert.deepEqual(
    found.map(({ sources }) => sources.length),
    [1, 1, 1, 1, 1]
  );
});

test('other news of the same town stays out of a widely reported event', async () => {
  const found = await receive(
    ...ferry(0.1),
    sampleArticle(
      9,
      'Skarvik council approves new library',
      'The council in Skarvik approved a new library. Building work starts in May.'
    )
  );
  assert.deepEqual(found.map(({ headline }) => /library/.test(headline)).sort(), [false, true]);
});

test('two earthquakes in two countries stay two', async () => {
  const quake = (country: string, toll: number): Article =>
    sampleArticle(
      8,
      `Earthquake kills ${toll} in ${country}`,
      `An earthquake killed ${toll} people in northern ${country} on Wednesday. Rescue teams are searching collapsed buildings.`
    );
  assert.deepEqual(
    (await receive(quake('Chile', 12), quake('Nepal', 30))).map(({ country }) => country).sort(),
    ['CL', 'NP']
  );
});

test('the same kind of news about two firms, or in two towns, stays two stories', async () => {
  const cuts = (firm: string, jobs: number): Article =>
    sampleArticle(
      8,
      `${firm} cuts ${jobs} jobs`,
      `${firm} cut ${jobs} jobs on Wednesday. Unions were told by letter.`
    );
  const fire = (town: string): Article =>
    sampleArticle(
      8,
      `Fire at ${town} warehouse`,
      `Crews put out a fire at a warehouse in ${town}. The ring road was closed overnight.`
    );
  const stories = await receive(
    cuts('Norvik', 400),
    cuts('Halden', 90),
    fire('Leeds'),
    fire('Bristol')
  );
  assert.equal(stories.length, 4);
});

for (const [name, expected, reports] of [
  [
    'two bills of one parliament',
    2,
    [
      [
        'Dutch parliament passes fishing bill',
        'The Dutch parliament passed a fishing bill on Wednesday. It now goes to the senate.',
      ],
      [
        'Dutch parliament passes rent bill',
        'The Dutch parliament passed a rent bill on Wednesday. It now goes to the senate.',
      ],
    ],
  ],
  [
    'two sets of figures from one office',
    2,
    [
      [
        'Swedish inflation rises to 2.3%',
        'The inflation rate in Sweden rose to 2.3% in June, the statistics office said.',
      ],
      [
        'Swedish unemployment rises to 8.1%',
        'The unemployment rate in Sweden rose to 8.1% in June, the statistics office said.',
      ],
    ],
  ],
  [
    'two orders of one leader',
    2,
    [
      [
        'Okoro signs order on timber',
        'President Ada Okoro signed an order on timber on Wednesday.',
      ],
      ['Okoro signs order on visas', 'President Ada Okoro signed an order on visas on Wednesday.'],
    ],
  ],
  [
    'one bill under two names, with the same sum and vote',
    1,
    [
      [
        'US Senate passes defence bill',
        'The US Senate passed the $895 billion bill by 85 votes to 14 on Wednesday.',
      ],
      [
        'US Senate approves military bill',
        'Senators voted 85 to 14 on Wednesday for a bill worth $895 billion.',
      ],
    ],
  ],
  [
    'reports of a line each that share only a name, a figure or a theme',
    1,
    [
      [
        'Data breach exposes 40 million Telvia customers',
        'Names and addresses were copied from Telvia.',
      ],
      [
        'Hackers steal records from mobile operator',
        'Staff at Telvia found the intrusion last week.',
      ],
      ['Phone company admits cyberattack', 'Details of 40 million subscribers were taken.'],
    ],
  ],
  [
    'loosely worded reports of one coup',
    1,
    [
      [
        'Army seizes power in Gabon',
        'Soldiers detained the president and suspended the constitution.',
      ],
      ['Gabonese generals oust government', 'A curfew starts at dusk.'],
      ['Junta closes borders', 'Troops hold the broadcaster in Libreville.'],
    ],
  ],
] as const) {
  test(`${expected === 1 ? 'one event' : 'two events'}: ${name}`, async () => {
    const given = reports.map(([title, text]) => sampleArticle(8, title, text));
    const { changed } = await new EventIndex(standInEmbedder).group(
      await clustersOf(given, standInEmbedder)
    );
    assert.equal(changed.length, expected);
  });
}

test('six differently worded reports of one event give one story, whose id and time stay', async () => {
  const seen = new Set<string>();
  for (const article of ferry(0.5)) {
    for (const { id, publishedAt } of await receive(article))
      seen.add(`${id} ${publishedAt.toISOString()}`);
  }
  assert.equal(seen.size, 1);
  assert.equal((await wait())[0]?.independentSources, 6);
});

test('reports at 23:50 and 00:10 share a story, filed under the first day', async () => {
  const found = await receive(...ferry(20 / 60, 23 + 50 / 60).slice(0, 2));
  assert.deepEqual(
    found.map((story) => [story.publishedAt.toISOString(), story.independentSources]),
    [['2027-03-10T23:50:00.000Z', 2]]
  );
});

test('a worker sees what another grouped in between, and two at once store everything once', async (t) => {
  const storage = await openDatabase(context.settings.DATABASE_URL, context.log);
  t.after(storage.close);
  const other = { ...context, db: storage.db };
  const [first, second, ...rest] = ferry(0);
  assert.ok(first && second);

  await receive(
    sampleArticle(
      8,
      'Lisbon opens fifth metro line',
      'Lisbon opened its fifth metro line on Wednesday. The tunnel cost 400 million euros.'
    )
  );
  await insert([first]);
  await groupArticlesJob.run(other);
  await insert([second]);
  await groupArticlesJob.run(context);
  assert.equal(await context.db.$count(events), 2);

  await insert(rest);
  for (const job of [groupArticlesJob, draftStoriesJob])
    await Promise.all([job.run(context), job.run(other)]);
  const sizes = await context.db.select({ size: events.size }).from(events).orderBy(events.size);
  assert.deepEqual(sizes, [{ size: 1 }, { size: 6 }]);
  assert.equal((await wait()).length, 2);
});

test('articles wait while the embedder cannot run, and health says so', async () => {
  context.embedder = { ...standInEmbedder, embed: () => Promise.reject(new Error('no download')) };
  assert.deepEqual(await receive(...ferry(0)), []);
  assert.deepEqual(
    (await groupArticlesJob.problems?.(context))?.map(({ code }) => code),
    ['embedder_unavailable']
  );

  context.embedder = standInEmbedder;
  assert.equal((await wait(2 * SECOND_MS)).length, 1);
  assert.deepEqual(await groupArticlesJob.problems?.(context), []);
});

test('stories and events are kept for 30 days', async () => {
  async function keptAfter(ms: number): Promise<number[]> {
    await wait(ms);
    for (const job of [draftStoriesJob, groupArticlesJob]) await job.removeExpired?.(context);
    const counts = [events, developments, eventArticles].map((table) => context.db.$count(table));
    return [(await wait()).length, ...(await Promise.all(counts))];
  }
  await receive(...ferry(0));
  assert.deepEqual(await keptAfter(30 * DAY_MS), [1, 1, 1, 6]);
  assert.deepEqual(await keptAfter(MINUTE_MS), [0, 0, 0, 0]);
});

test('every article is in exactly one event, and no chain of them lasts over four days', async () => {
  const reports = fc.array(fc.tuple(fc.constantFrom(...FERRY), fc.nat(300)), {
    maxLength: 40,
    size: 'max',
  });
  const holds = fc.asyncProperty(reports, async (list) => {
    const given = list.map(([[title, text], hours], id) => ({
      id,
      title,
      text,
      publishedAt: atHour(hours),
    }));
    const { changed, eventOf, absorbed } = await new EventIndex(standInEmbedder).group(
      await clustersOf(given, standInEmbedder)
    );

    assert.equal(
      changed.reduce((sum, { size }) => sum + size, 0),
      given.length
    );
    for (const event of changed) {
      const times = given
        .filter(({ id }) => eventOf.get(id) === event.id)
        .map(({ publishedAt }) => publishedAt.getTime());
      assert.equal(times.length, event.size);
      assert.ok(Math.max(...times) - Math.min(...times) <= 96 * HOUR_MS);
      assert.ok(!absorbed.has(event.id));
    }
  });
  await fc.assert(holds, { seed: 7, numRuns: 20 });
});
