import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleStory } from '@evenbrief/dev/testing/sampleStory';

import { withoutPublishers } from './withoutPublishers.ts';

import type { Story } from '../contract/story.ts';

const BUILT = 'The probe was built by a consortium of six universities.';
const muting = (story: Story, name: string) => withoutPublishers(story, (each) => each === name);

/** The headline and the first fact rest on Alder, and `second` on Birch. */
function lander(title: string, second = BUILT, isPlain?: boolean): Story {
  const story = sampleStory({
    publishers: ['Alder', 'Birch'],
    headline: 'Velian probe lands on the Moon',
    facts: ['A Velian probe landed on the Moon on Monday.', second],
  });
  Object.assign(story.sources[0], { isPlain: true });
  Object.assign(story.sources[1], { title, isPlain });
  return story;
}

test('a muted headline gives way to a remaining source’s plain title', () => {
  const title = 'Velia puts its first lander on the Moon';
  const story = muting(lander(title, BUILT, true), 'Alder');
  assert.deepEqual([story?.headline, story?.facts], [title, [BUILT]]);
  assert.deepEqual(story?.headlineEvidence, [{ url: story?.sources[0].url, quote: title }]);
});

test('with no plain title it gives way to a fact that names its subject, shown once', () => {
  const [teaser, named] = ['Here’s why the lander matters', 'Velia’s lander weighs 300 kg.'];
  const story = muting(lander(teaser, named), 'Alder');
  assert.deepEqual([story?.headline, story?.facts], [named, []]);
});

test('with neither, the story stays under the remaining source’s own title', () => {
  const title = 'Moon shot: Velia’s lander is down';
  const story = muting(lander(title), 'Alder');
  assert.deepEqual([story?.headline, story?.facts], [title, [BUILT]]);
});

test('a title with another toll than the remaining fact is passed over', () => {
  const fact = 'Rebels killed at least 61 people at a Tarn funeral.';
  const story = muting(lander('Rebels kill at least 89 in Tarn', fact, true), 'Alder');
  assert.equal(story?.headline, fact);
});

test('a story stays under a plain title when every fact was muted', () => {
  const story = lander('Velia puts its first lander on the Moon', BUILT, true);
  story.evidence[1] = story.evidence[0];
  assert.deepEqual(muting(story, 'Alder')?.facts, []);
});

test('passages that support a line only together fall together', () => {
  const story = sampleStory({ publishers: ['Alder', 'Birch', 'Cedar'] });
  const [alder, birch, cedar] = story.sources.map(({ url }) => ({ url, quote: url }));
  const together = [alder, birch].map((passage) => ({ ...passage, joint: 1 }));
  story.evidence = [together, [...together, cedar]];
  assert.deepEqual(muting(story, 'Birch')?.evidence, [[cedar]]);
});

test('a mute takes the publisher’s reprints too, and one newsroom from the count', () => {
  const story = sampleStory({ publishers: ['Alder', 'Wire', 'Cedar'], independentSources: 8 });
  story.sources[2].newsroom = 'Wire';
  const withoutWire = muting(story, 'Wire');
  assert.deepEqual(
    withoutWire?.sources.map(({ publisher }) => publisher),
    ['Alder']
  );
  assert.equal(withoutWire?.independentSources, 7);
  assert.equal(muting(story, 'Cedar')?.independentSources, 8);
});
