import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { standInEmbedder } from '@evenbrief/dev/localModels/standInEmbedder';
import { atHour, sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { ferry as sinking, otherNews } from '@evenbrief/dev/testing/sampleNews';
import { runNewsroom, useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';
import * as fc from 'fast-check';

import { hasWork } from '../jobs/job.ts';
import { directionOf, likeness, nearest } from '../models/vectors.ts';
import { NEWSROOM } from '../publishing/newsroom.ts';
import { articles, UNCLUSTERED } from '../storage/schema/articles.ts';
import { clusterArticles, clusters } from '../storage/schema/clusters.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { clusterArticlesJob } from './clusterArticlesJob.ts';
import { CLUSTER_SPAN_MS, placeArticle } from './openClusters.ts';
import { creditNewsrooms, independentReports } from './reprints.ts';

const { context, receive, wait, delays } = await useTestNewsroom();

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
const ferry = (hoursApart: number, from = 8) =>
  FERRY.map(([title, text], index) => sampleArticle(from + index * hoursApart, title, text));

const insert = (list) =>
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
      'Skarvik teachers begin strike',
      'Teachers in Skarvik walked out over pay. Their union wants 6 percent more.'
    )
  );
  assert.deepEqual(found.map(({ headline }) => /teachers/i.test(headline)).sort(), [false, true]);
});

test('reports that come one by one give one story, whose id and time stay', async () => {
  const [first, ...later] = sinking(8, 1);
  const [story] = await receive(first);
  for (const report of later) await receive(report);
  assert.deepEqual(
    (await wait()).map(({ id, publishedAt, sources }) => [id, publishedAt, sources.length]),
    [[story.id, atHour(8), 6]]
  );
});

test('reports at 23:50 and 00:10 share a story, filed under the first day', async () => {
  const [first, second] = sinking(23 + 5 / 6, 1 / 3);
  await receive(first);
  const found = await receive(second);
  assert.deepEqual(
    found.map(({ publishedAt }) => publishedAt),
    [first.publishedAt]
  );
});

test('two workers at once store everything once', async () => {
  context.setTime(atHour(9));
  await insert([...sinking(8), ...otherNews(8, 5)]);
  await Promise.all([runNewsroom(context), runNewsroom(context)]);
  assert.equal(await context.db.$count(clusterArticles), 11);
  assert.equal((await wait()).length, 6);
});

test('articles wait while the embedder cannot run, and health says so', async () => {
  context.embedder = { name: 'broken', embed: () => Promise.reject(new Error('no model')) };
  assert.deepEqual(await receive(...sinking(8)), []);
  assert.deepEqual(await delays(), ['embedder_unavailable']);
  context.embedder = standInEmbedder;
  assert.equal((await wait(MINUTE_MS)).length, 1);
  assert.deepEqual(await delays(), []);
});

test('an older day that gives way to today’s stories still counts as work in hand', async () => {
  context.setTime(atHour(60));
  await insert([...otherNews(8, 1), ...sinking(59)]);
  const [clustering] = NEWSROOM;
  await clustering.run(context);
  assert.deepEqual(
    [await clustering.isDue(context), await hasWork(context, [clustering])],
    [false, true]
  );
});

test('news that no worker reads makes health say so', async () => {
  await insert(sinking(8));
  context.setTime(atHour(9));
  assert.deepEqual(await delays(), ['articles_waiting']);
});

test('another embedder’s vectors are never compared with stored ones, and repeat no story', async () => {
  const reports = sinking(8);
  await receive(...reports.slice(0, 3));
  context.embedder = {
    name: 'reversed',
    embed: async (texts) => (await standInEmbedder.embed(texts)).map((each) => each.toReversed()),
  };
  const found = await receive(...reports.slice(3));
  assert.deepEqual(
    found.map(({ sources }) => sources.length),
    [6]
  );
  const stored = await context.db.selectDistinct({ name: clusters.embedder }).from(clusters);
  assert.equal(stored.length, 2);
});

test('stories and clusters are kept for 30 days', async () => {
  await receive(...sinking(8));
  for (const [days, kept] of [
    [29, true],
    [2, false],
  ]) {
    context.setTime(context.now().getTime() + days * DAY_MS);
    for (const job of NEWSROOM) await job.removeExpired?.(context);
    const counts = [clusters, storyRecords].map((table) => context.db.$count(table));
    for (const count of [...(await Promise.all(counts)), (await wait()).length]) {
      assert.equal(count > 0, kept);
    }
  }
});

test('a backlog of local reports lets the day’s stories go first, for ten minutes at most', async () => {
  const local = (hours, title) =>
    sampleArticle(hours, title, '', { reach: 'local', firstSeenAt: atHour(12) });
  const arrivals = [...sinking(8), local(2, 'Library shuts'), local(11, 'Bypass approved')];
  context.setTime(atHour(12));
  await context.db.insert(articles).values(arrivals.slice(0, -2).map(({ id, ...row }) => row));
  await clusterArticlesJob.run(context);
  await context.db.insert(articles).values(arrivals.slice(-2).map(({ id, ...row }) => row));
  async function leftAfter(minutes) {
    context.setTime(+atHour(12) + minutes * MINUTE_MS);
    await clusterArticlesJob.run(context);
    return (await context.db.select().from(articles).where(UNCLUSTERED)).map(({ title }) => title);
  }
  assert.deepEqual(await leftAfter(0), ['Library shuts']);
  assert.deepEqual(await leftAfter(11), []);
});

test('copies of an agency’s report count as one newsroom', () => {
  const [wire, own] = sinking(8);
  const copies = [
    { ...wire, publisher: 'Post' },
    { ...wire, publisher: 'Herald', title: 'Twelve lost at sea', byline: 'By Reuters' },
  ];
  const credited = creditNewsrooms([...copies, own]);
  assert.deepEqual(
    independentReports(credited).map(({ newsroom }) => newsroom),
    ['Reuters', own.publisher]
  );
});

test('two newsrooms that quote the same words have not copied one another', () => {
  const quote =
    '“for a patient and generous body of work that finds the whole world in one small harbour”';
  const reports = [
    { publisher: 'Post', title: 'Ines Corvo wins Tarn Prize', text: `She was honoured ${quote}.` },
    {
      publisher: 'Herald',
      title: 'Tarn Prize goes to Corvo',
      text: `Judges chose Corvo ${quote}.`,
    },
  ];
  const copy = { ...reports[0], publisher: 'Courier', title: 'Corvo honoured' };
  assert.equal(independentReports(creditNewsrooms([...reports, copy])).length, 2);
});

const WORDS = 'ferry skarvik rocks police rescue budget housing comet museum painting'.split(' ');
const texts = fc.subarray(WORDS, { minLength: 2 }).map((words) => words.join(' '));

test('no cluster lasts over a day, in whatever order its articles come', async () => {
  const article = fc.record({ text: texts, at: fc.integer({ min: 0, max: 96 * HOUR_MS }) });
  const holds = fc.asyncProperty(fc.array(article, { maxLength: 40 }), async (list) => {
    const vectors = await standInEmbedder.embed(list.map(({ text }) => text));
    const open = [];
    for (const [id, { at }] of list.entries()) {
      const cluster = placeArticle(open, { id, at, vector: vectors[id] });
      assert.ok(cluster.firstAt <= at && at <= cluster.lastAt);
    }
    assert.ok(open.every(({ firstAt, lastAt }) => lastAt - firstAt <= CLUSTER_SPAN_MS));
  });
  await fc.assert(holds, { seed: 13, numRuns: 40 });
});

test('the quick search finds what comparing every vector finds', async () => {
  const holds = fc.asyncProperty(fc.array(texts, { minLength: 2, maxLength: 30 }), async (list) => {
    const [target, ...items] = (await standInEmbedder.embed(list)).map((vector) => ({
      direction: directionOf(vector),
    }));
    assert.deepEqual(
      new Set(nearest(items, target.direction, 0.6).map(({ item }) => item)),
      new Set(items.filter(({ direction }) => likeness(direction, target.direction) >= 0.6))
    );
  });
  await fc.assert(holds, { seed: 13, numRuns: 40 });
});
