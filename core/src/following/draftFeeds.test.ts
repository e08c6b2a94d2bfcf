import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { ModelError } from '../model/modelClient.ts';
import { asStory } from './builtStory.ts';
import { draftFeeds } from './draftFeeds.ts';

import type { Headline } from '../contract/places.ts';
import type { PromptData } from '../editorial/prompt.ts';
import type { Progress } from './draftFeeds.ts';
import type { BuiltStory } from './types.ts';

type Assignments = PromptData['assignments'];

const NOW = Date.parse('2027-03-10T12:00:00Z');
const THINGS = ['library', 'clinic', 'market', 'depot', 'pool', 'bridge', 'school', 'museum'];

const report = (title: string, excerpt: string, hour = 0): Headline => ({
  title,
  excerpt,
  publisher: 'Harbour Times',
  url: `https://harbour.example/${encodeURIComponent(title)}`,
  publishedAt: new Date(NOW - (12 - hour) * 3_600_000).toISOString(),
});

function grants(place: string, count: number, from = 0): Headline[] {
  return Array.from({ length: count }, (_, index) => {
    const [number, thing] = [from + index + 12, THINGS[(from + index) % THINGS.length]];
    return report(
      `${place} board approves ${number} ${thing} grants`,
      `The ${place} board approved ${number} ${thing} grants on Monday. Builders will hire ${number + 140} workers for the ${thing}.`
    );
  });
}

/** Copies each report's sentences, as far as it is allowed to. */
const copy = (assignments: Assignments, extra = {}) =>
  JSON.stringify({
    stories: assignments.flatMap(({ reports, maxStories }) =>
      reports.slice(0, maxStories).map(({ sentences, idx }) => {
        const [headline, ...facts] = Object.values(sentences);
        return { headline, facts: facts.slice(0, 2), sourceIdx: [idx], ...extra };
      })
    ),
  });

function createPhone(answer: (assignments: Assignments) => string = copy) {
  const phone = {
    stories: [] as BuiltStory[],
    progress: [] as Progress[],
    calls: [] as Assignments[],
    answer,
    refresh(news: Record<string, Headline[]>) {
      phone.calls = [];
      phone.progress = [];
      const backlogs = Object.entries(news).map(([id, waiting]) => ({
        feed: { id, label: id, kind: 'local' as const },
        subject: id,
        waiting,
      }));
      return draftFeeds(backlogs, {
        model: {
          async complete({ user }) {
            const { assignments } = JSON.parse(user);
            phone.calls.push(assignments);
            const text = phone.answer(assignments);
            const usage = { inputTokens: 0, outputTokens: 0 };
            return { text, usage, isCutOff: !text.endsWith(']}') };
          },
        },
        signal: new AbortController().signal,
        isFollowed: () => true,
        shelf: () => ({ built: phone.stories, published: [] }),
        keepStories: (stories) => void (phone.stories = stories),
        record: (progress) => void phone.progress.push(...progress),
        waitForTurn: async () => undefined,
        countCall: () => undefined,
        callsMade: () => phone.calls.length,
        newId: () => crypto.randomUUID(),
        now: () => NOW,
      });
    },
  };
  return phone;
}

const storiesFor = ({ stories }: { stories: BuiltStory[] }, id: string) =>
  stories.filter(({ feedId }) => feedId === id);

test('what one call has no room for gets another, while calls are to spare', async () => {
  const phone = createPhone();
  await phone.refresh({
    Leeds: grants('Leeds', 6),
    Paris: grants('Paris', 4),
    Otley: grants('Otley', 3),
    Ripon: grants('Ripon', 3),
  });
  assert.deepEqual([storiesFor(phone, 'Leeds').length, phone.stories.length], [6, 16]);
  assert.equal(phone.calls.length, 2);
});

test('30 feeds take at most 6 calls, and no headline is given up unread', async () => {
  const feed = fc.record({ count: fc.integer({ min: 0, max: 20 }), isShared: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(feed, { minLength: 30, maxLength: 30 }), async (feeds) => {
      const phone = createPhone();
      // The second refresh also has recent stories to show.
      for (const from of [0, 20]) {
        const news = feeds.map(({ count, isShared }, index) => [
          `Town${index}`,
          grants(isShared ? 'Shire' : `Town${index}`, count, from),
        ]);
        assert.equal(await phone.refresh(Object.fromEntries(news)), undefined);
        assert.ok(phone.calls.length <= 6, `${phone.calls.length} calls`);
        const served = phone.progress.filter(({ isServed }) => isServed);
        assert.equal(new Set(served.map(({ feed }) => feed.id)).size, 30);
        const told = new Set(phone.stories.flatMap(({ sources }) => sources.map(({ url }) => url)));
        const handled = phone.progress.flatMap(({ handled = [] }) => handled);
        assert.ok(handled.every(({ url }) => told.has(url)));
      }
    }),
    { seed: 17, numRuns: 4 }
  );
});

test('a crash keeps one story as its toll rises, and a late report brings no old toll back', async () => {
  const crash = (toll: string, hour: number) =>
    report(
      `${toll} people killed in Leeds coach crash`,
      `${toll} people died when a coach overturned on the Leeds ring road. Police closed the ring road near Armley for ${hour + 2} hours.`,
      hour
    );
  const phone = createPhone((assignments) => {
    const earlier = assignments[0]?.recent?.[0];
    return copy(assignments, earlier && { updates: earlier.id, outdated: [earlier.facts[0]] });
  });
  await phone.refresh({ Leeds: [crash('Four', 1), ...grants('Leeds', 1)] });
  const first = asStory(phone.stories.find(({ headline }) => /crash/.test(headline)) as BuiltStory);
  await phone.refresh({ Leeds: [crash('Seven', 6)] });
  assert.equal(phone.calls[0]?.[0]?.recent?.length, 1, 'an unrelated story is not shown');
  await phone.refresh({ Leeds: [crash('Six', 3)] });

  const crashes = phone.stories.filter(({ headline }) => /crash/.test(headline)).map(asStory);
  assert.deepEqual(
    crashes.map(({ id, headline, publishedAt }) => [id, headline, publishedAt]),
    [[first.id, crash('Seven', 6).title, first.publishedAt]]
  );
  assert.equal(crashes[0]?.sources.length, 3);
  assert.equal(crashes[0].evidence[0]?.[0]?.url, crash('Seven', 6).url);
  assert.ok(crashes[0].corrections.some(({ previous }) => previous === first.facts[0]));
});

test('a headline that moderation refuses costs only itself', async () => {
  const news = { Leeds: grants('Leeds', 5), Otley: grants('Otley', 5) };
  const phone = createPhone((assignments) => {
    if (!JSON.stringify(assignments).includes('Otley board approves 14')) return copy(assignments);
    throw new ModelError('invalid-key', 'Flagged', undefined, { flaggedInput: true });
  });
  assert.equal(await phone.refresh(news), undefined);
  assert.equal(phone.stories.length, 9);
  assert.deepEqual(
    phone.progress.flatMap(({ withheld = [] }) => withheld),
    [news.Otley[2]]
  );
});

test('a service that refuses every call is given up on', async () => {
  const phone = createPhone(() => {
    throw new ModelError('bad-answer', 'Flagged', undefined, { flaggedInput: true });
  });
  const failure = await phone.refresh({ Leeds: grants('Leeds', 20) });
  assert.deepEqual([failure?.error.message, phone.calls.length], ['Flagged', 12]);
});

test('the whole stories of a cut-off answer stand, and the rest are asked for again', async () => {
  const phone = createPhone((assignments) =>
    phone.calls.length === 1 ? copy(assignments).slice(0, -60) : copy(assignments)
  );
  await phone.refresh({ Leeds: grants('Leeds', 3) });
  assert.equal(phone.stories.length, 3);
  assert.equal(phone.calls[1]?.[0]?.reports.length, 1);
});

test('what the model had room for and passed over is not sent again', async () => {
  const phone = createPhone(() => '{"stories":[]}');
  await phone.refresh({ Leeds: grants('Leeds', 20) });
  assert.equal(phone.calls.length, 1);
  assert.equal(phone.progress.flatMap(({ handled = [] }) => handled).length, 20);
});
