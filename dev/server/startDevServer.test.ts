import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';
import { storiesPageSchema } from '@evenbrief/core/contract/story';
import { DAY_MS, HOUR_MS } from '@evenbrief/core/contract/time';

import { LATEST_SPAN_MS } from '../news/fictionalNews.ts';
import { createThrowawayDatabase } from './databases.ts';
import { readDevSettings } from './devSettings.ts';
import { startDevServer } from './startDevServer.ts';

import type { Environment } from './devSettings.ts';
import type { Story } from '@evenbrief/core/contract/story';

const database = await createThrowawayDatabase();
const folder = await mkdtempDisposable(join(tmpdir(), 'evenbrief-dev-'));
let daysLater = 0;
const now = () => new Date(Date.now() + daysLater * DAY_MS);

const start = (env: Environment = {}) =>
  startDevServer({
    now,
    // Recording a week of briefs would cost more than all else here.
    voice: { name: 'none', speak: () => Promise.reject(new Error('No voice')) },
    env: {
      DATABASE_URL: database.url,
      MEDIA_DIR: folder.path,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
      ...env,
    },
  });

let dev = await start();
after(async () => {
  await dev.stop();
  await database.drop();
  await folder.remove();
});

async function timeline(country = 'US'): Promise<Story[]> {
  await dev.storiesReady();
  const stories: Story[] = [];
  for (let day: string | null = ''; day !== null;) {
    const response = await fetch(`${dev.apiUrl}/stories?country=${country}&day=${day}`, {
      headers: { [DEVICE_ID_HEADER]: randomUUID() },
    });
    const page = storiesPageSchema.parse(await response.json());
    stories.push(...page.stories);
    day = page.olderDay;
  }
  return stories;
}

const ageOf = ({ publishedAt }: { publishedAt: string }) =>
  now().getTime() - Date.parse(publishedAt);

test('each of ten days has enough world news for a brief, and national news', async () => {
  for (const country of ['US', 'GB']) {
    const days = Map.groupBy(await timeline(country), (story) =>
      Math.floor((ageOf(story) - LATEST_SPAN_MS) / DAY_MS)
    );
    for (let age = 0; age < 10; age++) {
      const { global = [], national = [] } = Object.groupBy(
        days.get(age) ?? [],
        (story) => story.scope
      );
      const words = global.flatMap((story) =>
        [story.headline, ...story.facts].join(' ').split(' ')
      );
      assert.ok(
        global.length >= 14 && words.length >= 750,
        `day ${age}: ${global.length} stories, ${words.length} words`
      );
      assert.ok(national.length >= 2, `day ${age} in ${country}`);
    }
  }
});

test('the news shows a development, a correction and a reprint, and no column', async () => {
  const stories = await timeline();
  const about = (pattern: RegExp) => stories.find(({ headline }) => pattern.test(headline));

  assert.equal(about(/Tarsund/)?.developing, true);
  assert.match(about(/Tarsund/)?.facts.join() ?? '', /refloat/);
  assert.match(about(/Orumo/)?.corrections[0]?.current ?? '', /165 megawatts/);
  assert.deepEqual([about(/tuna/)?.sources.length, about(/tuna/)?.independentSources], [5, 3]);
  assert.doesNotMatch(JSON.stringify(stories.map((story) => story.sources)), /-opinion/);
});

test('a source opens a page that has its passage and says that it is fiction', async () => {
  const passage = (await timeline())[0]?.evidence[0]?.[0];
  assert.ok(passage);
  const page = await (await fetch(passage.url)).text();
  assert.ok(page.replaceAll('&apos;', "'").includes(passage.quote));
  assert.match(page, /This article is fiction/);
});

test('each broken story arrives once and is major', async () => {
  const before = await timeline();
  for (let count = 0; count < 3; count++) await dev.publishers.breakStory();
  await fetch(`${dev.publishers.url}/break`, { method: 'POST' });

  const added = (await timeline()).filter((story) => !before.some(({ id }) => id === story.id));
  assert.deepEqual(
    added.map(({ headline }) => /Halvane|Kessara|Maravu|Teyuca/.exec(headline)?.[0]).sort(),
    ['Halvane', 'Kessara', 'Maravu', 'Teyuca']
  );
  assert.ok(added.every((story) => story.significance >= LIMITS.alertSignificance));
});

test('days later and on another port, the same stories are current and their links work', async () => {
  const before = await timeline();
  await dev.stop();
  daysLater = 40;
  dev = await start();

  const stories = await timeline();
  const texts = (all: Story[]) => new Map(all.map(({ id, facts }) => [id, facts]));
  assert.deepEqual(texts(stories), texts(before));
  const sources = stories.flatMap((story) => story.sources);
  for (const dated of [stories, sources]) {
    const newest = Math.min(...dated.map(ageOf));
    assert.ok(newest >= 0 && newest < HOUR_MS);
  }
  assert.ok(sources.every(({ url }) => url.startsWith(dev.publishers.url)));
  await assert.rejects(dev.publishers.breakStory(), /has been broken/);
});

test('an archive is refused a database that holds the fictional news', async () => {
  const item = { publisher: 'Harbour Times', country: 'GB', title: 'Bridge reopens' };
  const line = { ...item, url: 'https://harbour.example/1', publishedAt: '2020-01-01T00:00:00Z' };
  await writeFile(join(folder.path, 'day.jsonl'), JSON.stringify(line));
  await assert.rejects(start({ NEWS_ARCHIVE: folder.path }), /already holds other news/);

  const databases = [{}, { NEWS_ARCHIVE: 'a' }, { NEWS_ARCHIVE: 'b' }, { CATALOG_FILE: 'a' }].map(
    (env) => readDevSettings(env).server.DATABASE_URL
  );
  assert.equal(new Set(databases).size, 4);
});

test('a mistake in set-up gets one line that names the setting', async () => {
  for (const [env, message] of [
    [{ STANDIN_PORT: new URL(dev.modelUrl).port }, /^Port \d+ is in use.*STANDIN_PORT.*$/],
    [{ STANDIN_PORT: 'eighty' }, /^STANDIN_PORT must be a whole number.*$/],
    [{ LOCAL_MODELS: 'please' }, /^LOCAL_MODELS must be 1 or 0$/],
    [{ CATALOG_FILE: 'a.json', NEWS_ARCHIVE: 'b' }, /^CATALOG_FILE and NEWS_ARCHIVE.*$/],
  ] as const) {
    await assert.rejects(start(env), { message });
  }
});
