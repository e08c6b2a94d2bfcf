import assert from 'node:assert/strict';
import { it } from 'node:test';

import { sampleBrief } from '@evenbrief/dev/testing/sampleBrief';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import * as fc from 'fast-check';

import { filterBrief } from './briefMutes.ts';
import { applyMutes, createMuteFilter } from './mutes.ts';

const stories = [
  sampleStory(),
  sampleStory({ id: 'cup', category: 'sports', publishers: ['Harbour Times'] }),
  sampleStory({ id: 'tax', headline: 'Tax vote', facts: ['Fuel duty rose.', 'It passed by six.'] }),
];
const brief = sampleBrief({ stories });

it('lets a reader hear exactly the facts that their timeline shows', async () => {
  const mutes = fc.subarray([
    { kind: 'category', value: 'sports' },
    { kind: 'publisher', value: 'harbour times' },
    { kind: 'publisher', value: 'Meridian Wire' },
    { kind: 'keyword', value: 'fuel duty' },
    { kind: 'keyword', value: 'ridge' },
    { kind: 'keyword', value: 'reported' },
  ]);
  const agreesWithTimeline = (rules) => {
    const filter = createMuteFilter(rules);
    assert.deepEqual(
      filterBrief(brief, filter).chapters.map(({ lines }) =>
        lines.filter(({ kind }) => kind === 'fact').map(({ text }) => text)
      ),
      applyMutes(stories, filter).map(({ facts }) => facts)
    );
  };
  await fc.assert(fc.property(mutes, agreesWithTimeline), { seed: 4, numRuns: 300 });
});

it("skips a muted publisher's facts and name, in as few jumps as it can", () => {
  const filter = createMuteFilter([{ kind: 'publisher', value: 'Harbour Times' }]);
  assert.deepEqual(filterBrief(brief, filter).skipped, [
    { startSec: 10, endSec: 20 },
    { startSec: 30, endSec: 80 },
    { startSec: 90, endSec: 100 },
  ]);
});

it('skips a story whose muted word is in a fact that is not read out', () => {
  const chapters = [{ ...brief.chapters[0], unspokenFacts: ['The mayor cut the ribbon.'] }];
  const filter = createMuteFilter([{ kind: 'keyword', value: 'mayor' }]);
  assert.deepEqual(filterBrief({ chapters }, filter).chapters, []);
});
