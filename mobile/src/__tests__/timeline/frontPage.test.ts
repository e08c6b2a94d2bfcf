import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import * as fc from 'fast-check';

import { findMissed, findUpdates } from '@/utils/timeline/catchUp';
import { bulletsFor, frontPage } from '@/utils/timeline/frontPage';

const threadNamed = (id: string | null) => (id ? { id, title: id } : null);
const at = (hour: number) => new Date(Date.UTC(2027, 2, 10, hour)).toISOString();

const anyDay = fc
  .array(
    fc.record({
      significance: fc.integer({ min: 0, max: 5 }).map((step) => 20 * step),
      thread: fc.constantFrom(null, null, 'war', 'trial', 'storm').map(threadNamed),
      publishedAt: fc.integer({ min: 0, max: 23 }).map(at),
    }),
    { maxLength: 40 }
  )
  .map((all) => all.map((fields, index) => sampleStory({ id: `s${index}`, ...fields })));

const holds = (check) => fc.assert(fc.property(anyDay, check), { seed: 15 });
const ofThread = (stories, { thread }) =>
  stories.filter((story) => thread && story.thread?.id === thread.id);

test('a front page holds every story once, and the same top stories in whatever order they came', () =>
  holds((stories) => {
    const { top, rest } = frontPage(stories);
    expect([...top, ...rest].map(({ id }) => id).sort()).toEqual(
      stories.map(({ id }) => id).sort()
    );
    expect(frontPage([...stories].reverse()).top).toEqual(top);
  }));

test('a story misses the top only to seven as weighty, or to two of its own thread', () =>
  holds((stories) => {
    const { top, rest } = frontPage(stories);
    expect(top.length).toBeLessThanOrEqual(7);
    expect(top[0]?.significance ?? 0).toBe(Math.max(0, ...stories.map((s) => s.significance)));
    expect(top.filter((story) => ofThread(top, story).length > 2)).toEqual([]);
    for (const story of rest) {
      const asWeighty = top.filter(({ significance }) => significance >= story.significance);
      expect(asWeighty.length === 7 || ofThread(asWeighty, story).length === 2).toBe(true);
    }
  }));

test('a catch-up has at most ten stories of the absence, and the weightiest of each thread', () =>
  holds((stories) => {
    const ofAbsence = stories.filter(({ publishedAt }) => publishedAt > at(6));
    const missed = findMissed(stories, Date.parse(at(6)), () => true);
    const subjects = new Set(ofAbsence.map(({ id, thread }) => thread?.id ?? id));
    expect(missed).toHaveLength(Math.min(10, subjects.size));
    for (const story of missed) {
      expect(ofAbsence).toContain(story);
      expect(ofThread(missed, story).length).toBeLessThanOrEqual(1);
      expect(ofThread(ofAbsence, story).filter((s) => s.significance > story.significance)).toEqual(
        []
      );
    }
  }));

test('cards have two bullets below the top stories, and up to four short ones in them', () => {
  const short = sampleStory({ facts: ['One.', 'Two.', 'Three.', 'Four.'] });
  const long = sampleStory({ facts: short.facts.map((fact) => fact.repeat(60)) });
  const counts = (story) =>
    ['lead', 'top', 'rest', 'headline'].map((size) => bulletsFor(story, size).length);
  expect(counts(short)).toEqual([4, 4, 2, 0]);
  expect(counts(long)).toEqual([2, 2, 2, 0]);
});

test('updates are an opened story’s new facts, and one entry for a followed thread', () => {
  const [latest, earlier, other, opened] = ['war', 'war', 'trial', null].map((thread, index) =>
    sampleStory({ id: `s${index}`, thread: threadNamed(thread) })
  );
  const updates = findUpdates([latest, earlier, other, opened], {
    factsRead: (id) => (id === opened.id ? opened.facts.slice(0, 1) : undefined),
    isFollowed: (id) => id === 'war',
    isKnown: () => false,
  });
  expect(updates).toEqual([
    { story: latest, facts: latest.facts, others: [earlier] },
    { story: opened, facts: opened.facts.slice(1), others: [] },
  ]);
});
