import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { after, beforeEach, describe, it } from 'node:test';
import { promisify } from 'node:util';

import { openBriefDesk } from '@evenbrief/dev/testing/briefDesk';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { eq } from 'drizzle-orm';

import { feeds } from '../storage/schema/feeds.ts';
import { stories } from '../storage/schema/stories.ts';
import { audioPath, mediaPath, writeMedia } from './audio/mediaFolder.ts';
import { makeBriefsJob } from './makeBriefsJob.ts';

import type { Brief } from '@evenbrief/core/contract/brief';

const desk = await openBriefDesk();
const { context, api, publish, work, list } = desk;
after(desk.close);

const NOW = '2027-01-20T07:00:00Z';
const LAST_NIGHT = { publishedAt: '2027-01-19T22:00:00Z' };

let brief: Brief;
beforeEach(async () => {
  await desk.restart(NOW, 'GB');
  await publish('world', 3, LAST_NIGHT);
  await work();
  [brief] = await list('country=GB');
});

const getAudio = (headers = {}, method = 'GET') =>
  api.inject({ url: brief.audioUrl, method, headers });
const factsOf = ({ chapters }: Brief) =>
  chapters[0].lines.filter((line) => line.kind === 'fact').map((line) => line.text);
const changeStory = (id: string, change) =>
  context.db.update(stories).set(change).where(eq(stories.id, id));

describe('GET /briefs', () => {
  it('gives the world edition to a country without coverage', async () => {
    for (const query of ['country=pt', 'country=', '']) {
      assert.equal((await list(query))[0].country, 'ZZ');
    }
  });

  it("lists the reader's own days 0 to 6", async () => {
    assert.deepEqual(await list('country=GB&tz=America/Los_Angeles'), []);
    context.setTime('2027-01-27T03:00:00Z');
    assert.equal((await list('country=GB&tz=America/Los_Angeles')).length, 1);
    assert.deepEqual(await list('country=GB&tz=Europe/London'), []);
  });

  it("names the edition, and when the reader's brief of the day is promised", async () => {
    const answer = await createTestDevice(api).request('/briefs?tz=America/Chicago');
    assert.deepEqual(answer.json().edition, {
      country: 'ZZ',
      morning: 'americas',
      date: '2027-01-20',
      readyBy: '2027-01-20T09:00:00.000Z',
    });
  });

  it('leads from a chapter to a thread that its story joined later, with the same audio', async () => {
    const { request } = createTestDevice(api);
    const headers = { 'if-none-match': (await request('/briefs?country=GB')).headers.etag };
    await changeStory('world-0', { threadId: 'wall', threadTitle: 'The sea wall' });
    await work();
    const [{ id, chapters }] = (await request('/briefs?country=GB', { headers })).json().briefs;
    assert.deepEqual([id, chapters[0].thread], [brief.id, { id: 'wall', title: 'The sea wall' }]);
  });

  it('answers 304 until the list changes', async () => {
    const { request } = createTestDevice(api);
    const headers = { 'if-none-match': (await request('/briefs?country=GB')).headers.etag };
    assert.equal((await request('/briefs?country=GB', { headers })).statusCode, 304);
    await changeStory('world-0', { withdrawnAt: context.now() });
    assert.equal((await request('/briefs?country=GB', { headers })).statusCode, 200);
  });
});

describe('GET /briefs/{id}/audio', () => {
  it('serves plain constant-bitrate MP3 of the stated length, to anyone, at both addresses', async () => {
    const { statusCode, headers, rawPayload } = await getAudio({ 'accept-encoding': 'gzip' });
    assert.equal(statusCode, 200);
    assert.equal(headers['content-type'], 'audio/mpeg');
    assert.equal(headers['content-encoding'], undefined);
    assert.equal(headers['accept-ranges'], 'bytes');
    assert.deepEqual((await api.inject(`/briefs/${brief.id}/audio`)).rawPayload, rawPayload);

    // At 8 kHz and 48 kbit/s, a frame has 432 bytes and lasts 72 ms.
    const frames = rawPayload.length / 432;
    const starts = Array.from({ length: frames }, (_, frame) =>
      rawPayload.readUIntBE(frame * 432, 3)
    );
    assert.deepEqual([...new Set(starts)], [0xffe368]);
    assert.equal(Math.floor(frames * 0.072), brief.durationSec);
  });

  it('serves ranges', async () => {
    const whole = (await getAudio()).rawPayload;
    const part = await getAudio({ range: 'bytes=100-199' });
    assert.equal(part.statusCode, 206);
    assert.equal(part.headers['content-range'], `bytes 100-199/${brief.audioBytes}`);
    assert.deepEqual(part.rawPayload, whole.subarray(100, 200));
    assert.deepEqual((await getAudio({ range: 'bytes=-10' })).rawPayload, whole.subarray(-10));

    const beyond = await getAudio({ range: `bytes=${brief.audioBytes}-` });
    assert.equal(beyond.statusCode, 416);
    assert.equal(beyond.headers['content-range'], `bytes */${brief.audioBytes}`);
  });

  it('drops a download that has stalled', async () => {
    // More than the system's buffers take, and with the socket's timers sped up.
    await writeFile(audioPath(context, brief.id), Buffer.alloc(32_000_000));
    const { port } = new URL(await api.listen({ host: '127.0.0.1', port: 0 }));
    const accepted = once(api.server, 'connection');
    const reader = connect(Number(port), '127.0.0.1').pause();
    const [socket] = await accepted;
    const { setTimeout } = socket;
    socket.setTimeout = (ms: number) => setTimeout.call(socket, ms / 300);

    reader.write(`GET ${brief.audioUrl} HTTP/1.1\r\nHost: localhost\r\n\r\n`);
    await once(socket, 'close', { signal: AbortSignal.timeout(10_000) }).finally(() =>
      reader.destroy()
    );
    assert.ok(socket.bytesWritten > 0 && socket.bytesWritten < 32_000_000);
  });

  it('answers HEAD and conditional requests', async () => {
    const { headers, body } = await getAudio({}, 'HEAD');
    assert.equal(Number(headers['content-length']), brief.audioBytes);
    assert.equal(headers['cache-control'], 'public, max-age=60');
    assert.equal(body, '');
    assert.equal((await getAudio({ 'if-none-match': headers.etag })).statusCode, 304);
  });
});

describe('after publication', () => {
  it('pulls the brief at once when a story is withdrawn, and makes it again without', async () => {
    await changeStory('world-1', { withdrawnAt: context.now() });
    assert.deepEqual(await list('country=GB'), []);
    assert.equal((await getAudio()).statusCode, 404);

    await work();
    const [remade] = await list('country=GB');
    assert.deepEqual(remade.storyIds, ['world-0', 'world-2']);
    assert.notEqual(remade.audioUrl, brief.audioUrl);
    assert.equal((await getAudio()).statusCode, 404);
  });

  it('replaces a corrected fact', async () => {
    const [previous, current] = [factsOf(brief)[0], 'The vote was put off.'];
    await changeStory('world-0', {
      facts: [current],
      corrections: [{ correctedAt: NOW, previous, current }],
    });
    assert.equal((await getAudio()).statusCode, 404);

    await work();
    const [{ transcript }] = await list('country=GB');
    assert.ok(transcript.includes(current) && !transcript.includes(previous));
  });

  it('stays on the air while it drops a fact that newer ones pushed out of the story', async () => {
    const [first, second] = factsOf(brief);
    await changeStory('world-0', { facts: [first, 'Work began on Tuesday.'] });
    assert.equal((await getAudio()).statusCode, 200);

    await work();
    const [{ transcript }] = await list('country=GB');
    assert.ok(transcript.includes('Work began on Tuesday.') && !transcript.includes(second));
  });

  it('follows a new label at once, even while the newsroom is busy', async () => {
    await context.db.delete(feeds);
    await changeStory('world-0', { category: 'sports' });
    await changeStory('world-1', { scope: 'national', country: 'FR' });
    await work();
    const [{ chapters }] = await list('country=GB');
    assert.deepEqual(
      chapters.map(({ storyId, category }) => `${storyId} ${category}`),
      ['world-2 society', 'world-0 sports']
    );
  });

  it("follows a new headline, and a publisher's new name, which mutes go by", async () => {
    await changeStory('world-0', { headline: 'Quay plan passes' });
    await work();
    assert.match((await list('country=GB'))[0].transcript, /Quay plan passes/);

    await context.db.execute(
      `update stories set sources = replace(sources::text, 'Harbour Times', 'Quay News')::jsonb`
    );
    await work();
    assert.deepEqual((await list('country=GB'))[0].chapters[0].headlinePublishers, ['Quay News']);
  });

  it('leaves the brief alone when a story only grows', async () => {
    await changeStory('world-0', { significance: 90, independentSources: 5 });
    await work();
    assert.deepEqual(await list('country=GB'), [brief]);
  });

  it('has no brief and nothing due once every story is withdrawn', async () => {
    await context.db.update(stories).set({ withdrawnAt: context.now() });
    await work();
    assert.deepEqual(await list('country=GB'), []);
  });

  it("rebuilds at the operator's command, and refuses an edition that does not exist", async () => {
    const CATALOG_FILE = join(context.settings.MEDIA_DIR, 'catalog.json');
    await writeFile(CATALOG_FILE, JSON.stringify(context.catalog));
    const admin = (...words: string[]) =>
      promisify(execFile)(
        process.execPath,
        [join(import.meta.dirname, '../cli/admin.ts'), ...words],
        {
          env: { DATABASE_URL: context.settings.DATABASE_URL, CATALOG_FILE },
        }
      );
    // The command reads the real clock.
    const now = new Date().toISOString();
    await desk.restart(now, 'GB');
    await publish('first', 3, { publishedAt: now });
    await work();
    await publish('missed', 1, { publishedAt: now });
    const today = async () => (await list('country=GB&tz=Europe/London'))[0];

    await admin('briefs', 'rebuild', 'gb', (await today()).date);
    await work();
    assert.ok((await today()).storyIds.includes('missed-0'));
    await assert.rejects(admin('briefs', 'rebuild', 'FR'), /no FR edition\. Choose from GB, ZZ/);
    const said = await admin('briefs', 'say', '-5C, and N950 a litre', '--country', 'ng');
    assert.equal(said.stdout, 'minus 5 degrees Celsius, and 950 naira a litre\n');
  });
});

describe('retention', () => {
  it('reports a lost audio file and makes it again at once, even while the newsroom is busy', async () => {
    await context.db.delete(feeds);
    await rm(audioPath(context, brief.id));
    assert.ok((await makeBriefsJob.problems(context)).some(({ code }) => code === 'brief_lost'));
    await work();
    assert.equal((await getAudio()).statusCode, 200);
  });

  it('makes a file that was cut short again at the hourly sweep', async () => {
    await writeFile(audioPath(context, brief.id), 'cut');
    await makeBriefsJob.removeExpired(context);
    await work();
    assert.equal((await getAudio()).rawPayload.length, brief.audioBytes);
  });

  it('sweeps up after a crash, and keeps audio until no reader can list it', async () => {
    await writeMedia(context, mediaPath(context, 'unfinished', 'cut'), Buffer.from('half'));
    context.setTime('2027-01-27T10:00:00Z');
    await makeBriefsJob.removeExpired(context);
    assert.deepEqual(await readdir(mediaPath(context, 'unfinished')), []);
    assert.equal((await getAudio()).statusCode, 200);

    context.setTime('2027-01-27T12:00:00Z');
    await makeBriefsJob.removeExpired(context);
    assert.ok(!(await readdir(mediaPath(context, 'briefs'))).includes(`${brief.id}.mp3`));
    assert.equal((await getAudio()).statusCode, 404);
  });
});
