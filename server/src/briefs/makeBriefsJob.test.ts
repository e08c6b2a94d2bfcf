import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { addDays } from '@evenbrief/core/contract/time';
import { openBriefDesk } from '@evenbrief/dev/testing/briefDesk';
import { toneVoice } from '@evenbrief/dev/testing/toneVoice';

import { feeds } from '../storage/schema/feeds.ts';
import { makeBriefsJob } from './makeBriefsJob.ts';

const desk = await openBriefDesk();
const { context, restart, publish, work, list } = desk;
after(desk.close);

// London is on UTC in January.
const NIGHT = '2027-01-20T01:00:00Z';
const MORNING = '2027-01-20T04:30:00Z';
const EVENING_BEFORE = { publishedAt: '2027-01-19T20:00:00Z' };

const latest = async (country: string) => (await list(`country=${country}`))[0];
const problemCodes = async () => (await makeBriefsJob.problems(context)).map(({ code }) => code);
const assertFullLength = ({ durationSec }) =>
  assert.ok(durationSec >= 240 && durationSec < 300, `lasts ${durationSec} s`);

describe('what a brief says', () => {
  it('tells the top world and national stories, in published words', async () => {
    await restart(MORNING, 'GB', 'IN');
    await publish('world', 12, EVENING_BEFORE);
    await publish('gb', 12, { ...EVENING_BEFORE, country: 'GB' });
    await publish('in', 12, { ...EVENING_BEFORE, country: 'IN' });
    const spoken: string[] = [];
    context.voice = { ...toneVoice, speak: (text) => (spoken.push(text), toneVoice.speak(text)) };
    await work();

    const brief = await latest('GB');
    for (const country of ['GB', 'IN', 'ZZ']) assertFullLength(await latest(country));
    assert.ok(['world-0', 'world-1', 'gb-0', 'gb-1'].every((id) => brief.storyIds.includes(id)));
    assert.ok(!brief.storyIds.some((id) => /^in-|-11$/.test(id)));
    assert.ok((await latest('ZZ')).storyIds.every((id) => id.startsWith('world')));
    assert.match(brief.transcript, /^Good morning\. .* Wednesday, 20 January 2027\./);
    assert.doesNotMatch(brief.transcript, /Harbour Times/);
    assert.deepEqual(spoken, [...new Set(spoken)], 'no line is voiced twice, wherever it falls');

    const [first, second] = brief.chapters;
    assert.equal(first.endSec, second.startSec);
    assert.deepEqual(
      first.lines.map(({ kind, role, publishers }) => `${role ?? kind}: ${publishers}`),
      [
        'signpost: Harbour Times,Meridian Wire',
        'fact: Harbour Times',
        'fact: Meridian Wire',
        'signpost: Harbour Times,Meridian Wire',
        'opening: Harbour Times',
      ]
    );
  });

  it('fits the time with a voice of another pace', async () => {
    await restart(MORNING);
    await publish('world', 8, EVENING_BEFORE);
    context.voice = { name: 'slow', speak: (text) => toneVoice.speak(text + text) };
    await work();
    assertFullLength(await latest('ZZ'));
  });

  it('widens a thin day with every fact, then with earlier stories that it marks as such', async () => {
    await restart(MORNING, 'GB');
    await publish('fresh', 3, EVENING_BEFORE);
    await publish('earlier', 8, { publishedAt: '2027-01-17T12:00:00Z', country: 'GB' });
    await work();

    const brief = await latest('GB');
    assertFullLength(brief);
    assert.deepEqual(brief.storyIds.slice(0, 4), ['fresh-0', 'fresh-1', 'fresh-2', 'earlier-0']);
    assert.deepEqual(brief.chapters[0].unspokenFacts, []);
    assert.match(brief.transcript, /last few days\.\n\n.* the United Kingdom\. The harbour board/);
  });

  it('tells a thread by its newest story, and never goes back to an older one', async () => {
    await restart(MORNING);
    await publish('first', 1, EVENING_BEFORE);
    await publish('later', 1, { ...EVENING_BEFORE, follows: 'first-0', significance: 55 });
    await work();
    assert.deepEqual((await latest('ZZ')).storyIds, ['later-0']);

    await publish('other', 1, { publishedAt: '2027-01-20T20:00:00Z' });
    await work('2027-01-21T04:30:00Z');
    assert.deepEqual((await latest('ZZ')).storyIds, ['other-0']);
  });

  it('publishes nothing, once, when the only story is a preview whose day has passed', async () => {
    await restart(MORNING);
    const facts = [
      'Flood defences will be approved in Staleton 0 on Monday.',
      'The cost is secret.',
    ];
    await publish('stale', 1, { publishedAt: '2027-01-18T08:00:00Z', facts });
    await work();
    assert.notEqual((await latest('ZZ'))?.date, '2027-01-20');
  });
});

describe('when a brief is made', () => {
  it('has nothing due without stories', async () => {
    await restart('2027-01-20T12:00:00Z', 'GB');
    assert.equal(await makeBriefsJob.isDue(context), false);
    assert.deepEqual(await problemCodes(), []);
  });

  it("catches up on a missed week, today's first, and tells no story twice", async () => {
    await restart('2027-01-20T09:00:00Z', 'GB');
    for (let back = 1; back <= 8; back++) {
      await publish(`day${back}`, 11, { publishedAt: `${addDays('2027-01-20', -back)}T12:00:00Z` });
    }
    assert.deepEqual(await problemCodes(), ['brief_late']);
    const made: string[] = [];
    await makeBriefsJob.run({
      ...context,
      log: { info: ({ date }) => made.push(date), warn() {} },
    });

    assert.deepEqual(made, made.toSorted().toReversed());
    const week = await list('country=GB');
    assert.deepEqual(
      week.map(({ date }) => date.slice(-2)),
      ['20', '19', '18', '17', '16', '15', '14']
    );
    week.forEach(assertFullLength);
    week.forEach(({ storyIds }, back) =>
      assert.ok(storyIds.every((id) => id.startsWith(`day${back + 1}`)))
    );
    assert.deepEqual(await problemCodes(), []);
  });

  it("waits for its hour, and leaves out yesterday's stories", async () => {
    await restart('2027-01-19T21:00:00Z', 'GB');
    await publish('told', 2, { ...EVENING_BEFORE, country: 'GB' });
    await work();
    await publish('new', 1, { publishedAt: NIGHT, country: 'GB' });

    await work('2027-01-20T04:29:00Z');
    assert.equal((await latest('GB')).date, '2027-01-19');
    await work(MORNING);
    assert.deepEqual((await latest('GB')).storyIds, ['new-0']);
  });

  it('gives a new edition a brief at any hour, and renews it in the morning', async () => {
    await restart(NIGHT, 'GB');
    await publish('gb', 11, { ...EVENING_BEFORE, country: 'GB' });
    await work();
    assert.equal((await latest('GB')).date, '2027-01-20');

    await publish('overnight', 1, { publishedAt: '2027-01-20T03:00:00Z', country: 'GB' });
    await work(MORNING);
    assert.ok((await latest('GB')).storyIds.includes('overnight-0'));
  });

  it("makes the world edition for each part of the world, with that morning's news", async () => {
    await restart('2027-01-19T10:00:00Z');
    await publish('old', 1, { publishedAt: '2027-01-18T12:00:00Z' });
    await work();
    await publish('noon', 1, { publishedAt: '2027-01-19T12:00:00Z' });
    await work('2027-01-19T15:30:00Z');
    await publish('night', 1, { publishedAt: '2027-01-19T23:00:00Z' });
    await work('2027-01-20T00:30:00Z');
    await publish('dawn', 1, { publishedAt: '2027-01-20T07:00:00Z' });
    await work('2027-01-20T09:00:00Z');

    for (const [tz, morning, news] of [
      ['Asia/Tokyo', 'asia', ['noon-0']],
      ['Africa/Lagos', 'europe', ['night-0', 'noon-0']],
      ['America/Los_Angeles', 'americas', ['dawn-0', 'night-0', 'noon-0']],
    ]) {
      const [brief] = await list(`country=ZZ&tz=${tz}`);
      assert.deepEqual(brief.storyIds, news);
      assert.partialDeepStrictEqual(brief, {
        date: '2027-01-20',
        country: 'ZZ',
        morning,
      });
    }
  });

  it('takes in top news of that morning that comes after its making, and no other', async () => {
    await restart(MORNING, 'GB');
    await publish('gb', 11, { ...EVENING_BEFORE, country: 'GB' });
    await work();
    const { id } = await latest('GB');
    await publish('minor', 1, { publishedAt: '2027-01-20T05:00:00Z', significance: 20 });
    await work('2027-01-20T05:10:00Z');
    assert.equal((await latest('GB')).id, id);

    await publish('major', 1, { publishedAt: '2027-01-20T04:20:00Z', significance: 90 });
    await work('2027-01-20T05:40:00Z');
    assert.equal((await latest('GB')).storyIds[0], 'major-0');
  });

  it("gives readers behind Auckland a world brief on the server's first day", async () => {
    await restart('2027-01-19T12:30:00Z');
    await publish('world', 11, { publishedAt: '2027-01-19T12:00:00Z' });
    await work();
    const [brief] = await list('country=FR&tz=Asia/Karachi');
    assert.equal(brief.date, '2027-01-19');
    assertFullLength(brief);
  });

  it('waits for feeds that are still unread, but not so long as to miss 06:00', async () => {
    await restart(MORNING, 'GB');
    await context.db.delete(feeds);
    await publish('gb', 2, { ...EVENING_BEFORE, country: 'GB' });
    await work();
    assert.equal(await latest('GB'), undefined);
    await work('2027-01-20T04:45:00Z');
    assert.equal((await latest('GB')).date, '2027-01-20');
  });

  it('publishes short and says so, then fills up when enough of that news has arrived', async () => {
    await restart('2027-01-20T09:00:00Z');
    await publish('first', 5, EVENING_BEFORE);
    await work();
    const short = await latest('ZZ');
    assert.equal(short.chapters.length, 5);
    assert.deepEqual(await problemCodes(), ['brief_short']);

    await publish('trickle', 1, { ...EVENING_BEFORE, significance: 20 });
    await publish('tomorrow', 5, { publishedAt: '2027-01-20T10:45:00Z' });
    await work('2027-01-20T10:50:00Z');
    assert.equal((await latest('ZZ')).id, short.id);

    await publish('backlog', 9, EVENING_BEFORE);
    await work();
    assertFullLength(await latest('ZZ'));
    assert.deepEqual(await problemCodes(), []);
  });

  it('makes one brief when two workers run at once', async () => {
    await restart(MORNING);
    await publish('world', 11, EVENING_BEFORE);
    await Promise.all([work(), work()]);
    const [brief, ...others] = await list('country=ZZ');
    assert.deepEqual(others, []);
    assert.equal((await desk.api.inject(brief.audioUrl)).rawPayload.length, brief.audioBytes);
  });
});

describe('when the voice fails', () => {
  it('leaves out the one line that it cannot say', async () => {
    await restart(MORNING);
    await publish('odd', 1, {
      ...EVENING_BEFORE,
      facts: ['A ferry sank.', 'Unsayable.', 'Silent.'],
    });
    context.voice = {
      ...toneVoice,
      speak: (text) =>
        text === 'Unsayable.'
          ? Promise.reject(new Error('no'))
          : toneVoice.speak(text.replace('Silent.', '')),
    };
    await work();
    assert.match((await latest('ZZ')).transcript, /A ferry sank\.\n\nThat is all/);
  });

  it('backs off while it is down, says so, and recovers unaided', async () => {
    await restart(MORNING, 'GB');
    await publish('gb', 11, { ...EVENING_BEFORE, country: 'GB' });
    context.voice = { name: 'absent', speak: () => Promise.reject(new Error('no model')) };
    await work();
    assert.equal(await latest('GB'), undefined);
    assert.deepEqual(await problemCodes(), ['brief_failed']);

    context.voice = toneVoice;
    await work('2027-01-20T04:31:00Z');
    assertFullLength(await latest('GB'));
  });

  it('publishes nothing from a run that is stopped, and the next run finishes the work', async () => {
    await restart(MORNING);
    await publish('world', 2, EVENING_BEFORE);
    const shutdown = new AbortController();
    const speak = (text: string) => (shutdown.abort(), toneVoice.speak(text));
    await makeBriefsJob.run({ ...context, voice: { name: 'cut', speak }, signal: shutdown.signal });
    assert.equal(await latest('ZZ'), undefined);

    await work();
    assert.equal((await latest('ZZ')).chapters.length, 2);
  });
});
