import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import * as fc from 'fast-check';

import { createMuteFilter } from './mutes.ts';
import { matchesTopic } from './topics.ts';

const muting = (kind, ...values) => createMuteFilter(values.map((value) => ({ kind, value })));

test('keywords match whole words, punctuation included, in any case or accent', () => {
  const cases = [
    ['art', 'Party leaders start talks', false],
    ['art', 'Museum returns “art”, says minister', true],
    ['C++', 'Committee approves C++ standard', true],
    ['C++', 'Vitamin C trial ends', false],
    ['AT&T', 'AT&T’s network fails', true],
    ['U.S.', 'U.S. ports reopen', true],
    ['U.S.', 'UPS ports reopen', false],
    ['.*', 'Anything at all.', false],
    ['sao  paulo', 'Rain floods São Paulo.', true],
    ['covid 19', 'COVID-19 cases fall', true],
    ["o'neill", 'O’Neill wins seat', true],
    ['royal family', 'Family buys royal yacht', false],
  ];
  for (const [keyword, headline, isMuted] of cases) {
    const filter = muting('keyword', keyword);
    assert.equal(
      filter.apply(sampleStory({ headline })) === null,
      isMuted,
      `${keyword}: ${headline}`
    );
    assert.equal(filter.mutesText(headline), isMuted);
  }
});

test('a fact that sets two publishers side by side goes when either is muted', () => {
  const story = sampleStory({
    facts: ['Harbour Times counted 12 boats, and Meridian Wire 14.', 'The port has closed.'],
  });
  story.evidence[0].push(...story.evidence[1]);
  assert.deepEqual(muting('publisher', 'Harbour Times').apply(story).facts, [
    'The port has closed.',
  ]);
});

test('a publisher mute leaves no trace of it, and muting twice changes nothing more', async () => {
  const names = ['Alder Post', 'Birch Mail', 'Cedar News', 'Damson Star'];
  await fc.assert(
    fc.property(
      fc.shuffledSubarray(names, { minLength: 1 }),
      fc.subarray(names),
      (publishers, muted) => {
        const filter = muting('publisher', ...muted);
        const story = filter.apply(
          sampleStory({ publishers, facts: publishers.map((name) => `From ${name}.`) })
        );
        const kept = publishers.filter((name) => !muted.includes(name));
        if (kept.length === 0) return assert.equal(story, null);

        assert.deepEqual(
          story.sources.map((source) => source.publisher),
          kept
        );
        assert.deepEqual(
          story.facts,
          kept.map((name) => `From ${name}.`)
        );
        for (const { url } of [...story.headlineEvidence, ...story.evidence.flat()]) {
          assert.ok(story.sources.some((source) => source.url === url));
        }
        assert.equal(filter.apply(story), story);
      }
    ),
    { seed: 3 }
  );
});

test('a topic needs all of its words, in any order or number', () => {
  const story = sampleStory({
    headline: 'U.S. cities order electric buses',
    facts: ['The vehicles cost $2m.'],
  });
  for (const label of [
    'Electric vehicle',
    'bus',
    'city',
    'US buses',
    'the cost of buses',
    'society',
  ]) {
    assert.ok(matchesTopic(story, label), label);
  }
  for (const label of ['electric cars', 'business', 'the'])
    assert.ok(!matchesTopic(story, label), label);
});
