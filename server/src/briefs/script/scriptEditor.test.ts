import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { filterBrief } from '@evenbrief/core/filtering/briefMutes';
import { createMuteFilter } from '@evenbrief/core/filtering/mutes';
import { paperStudio } from '@evenbrief/dev/testing/paperStudio';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import * as fc from 'fast-check';

import { assembleBrief } from '../assembleBrief.ts';
import { recordRunningOrder, shortlistOf } from '../runningOrder.ts';
import { editScript } from './scriptEditor.ts';

const slot = { edition: 'GB', date: '2027-01-20' };

const STORIES = [
  [
    'Dam bursts near Tamale in Ghana',
    'A dam near Tamale in Ghana burst on Tuesday.',
    'Water poured through a failed reservoir wall.',
    'Troops moved 900 families.',
  ],
  ['Japan raises interest rates', 'Borrowing in Japan became dearer.', 'Shares fell.'],
  ['Rail workers end strike', 'Rail workers ended their strike.', 'Trains ran by noon.'],
  ['Ferry runs aground in Tonga', 'All 40 passengers were rescued.', 'They were unhurt.'],
  ['Cocoa harvest fails', 'Growers picked a third less.', 'Prices have doubled.'],
  ['Mayor to open bridge', 'The mayor of Lyon is opening a bridge.', 'It took six years.'],
  ['Zoo gets pandas', 'Two pandas arrived at the zoo.', 'Tickets sold out.'],
].map(([headline, ...facts], at) =>
  sampleStory({
    id: `s${at + 1}`,
    headline,
    facts,
    significance: 60 - at,
    publishedAt: '2027-01-19T15:00:00.000Z',
  })
);
const [dam, rates, strike, ferry] = STORIES;
const alone = (stories) => stories.map((story) => [story]);

async function editsBy(answer: string | object[], fresh = alone(STORIES)) {
  const text = typeof answer === 'string' ? answer : JSON.stringify({ stories: answer });
  const model = { complete: async () => ({ text }) };
  return editScript(shortlistOf(slot, { fresh, earlier: [] }), slot, { model });
}
const briefWith = async (edits, fresh = alone(STORIES)) =>
  assembleBrief(slot, await recordRunningOrder(paperStudio, slot, { fresh, earlier: [] }, edits));
const briefBy = async (answer, fresh?) => briefWith(await editsBy(answer, fresh), fresh);
const linesOf = ({ chapters }, id: string) =>
  chapters
    .find(({ storyId }) => storyId === id)
    ?.lines.flatMap(({ role, text }) => (role ? [] : text));
const choice = (story: number, read: number[], opens: number[] = []) => ({ story, read, opens });

const byRule = await briefWith({});

describe("the model's choice", () => {
  it('cuts a paraphrase and an undated preview that the rules let through', async () => {
    assert.match(byRule.transcript, /reservoir wall[^]*opening a bridge/);
    const brief = await briefBy([choice(1, [1, 3]), choice(6, [])]);
    assert.deepEqual(linesOf(brief, 's1'), [dam.facts[0], dam.facts[2]]);
    assert.doesNotMatch(brief.transcript, /reservoir|bridge/);
  });

  it('lets a spare headline open the brief when the item starts with its own', async () => {
    const text = 'Reservoir gives way in northern Ghana';
    const spareLines = [{ text, evidence: dam.headlineEvidence, isHeadline: true }];
    const fresh = alone(STORIES.with(0, { ...dam, spareLines }));
    const brief = await briefBy([choice(1, [0, 3], [0, 9])], fresh);
    assert.ok(brief.transcript.includes(`The headlines. ${text}. `));
    assert.deepEqual(linesOf(brief, 's1'), [`${dam.headline}.`, dam.facts[2]]);

    const { chapters } = filterBrief(
      brief,
      createMuteFilter([{ kind: 'keyword', value: 'northern' }])
    );
    assert.equal(linesOf({ chapters }, 's1'), undefined);
    assert.ok(!(await briefBy([choice(1, [0, 3], [0])], fresh)).transcript.includes(text));
  });

  it('has no opening when only the top story could be in it', async () => {
    const others = STORIES.slice(1).map((_, at) => choice(at + 2, [0, 1], [0]));
    const { transcript } = await briefBy([choice(1, [1], [0, 1]), ...others]);
    assert.doesNotMatch(transcript, /The headlines|Still to come/);
  });

  it('says which line starts an item, and which headlines may open the brief', async () => {
    const brief = await briefBy([
      choice(1, [1], [0, 1]),
      choice(2, [1, 2], [0, 1]),
      choice(3, [0, 2], [0]),
      choice(7, [1, 2], [1]),
    ]);
    assert.deepEqual(linesOf(brief, 's2'), rates.facts);
    assert.deepEqual(linesOf(brief, 's3'), [`${strike.headline}.`, strike.facts[1]]);
    assert.ok(brief.transcript.includes(`headlines. ${dam.headline}. ${rates.headline}.`));
    assert.equal(brief.transcript.split(strike.headline).length, 2);
    assert.doesNotMatch(brief.transcript, /Zoo gets/);
  });

  it("can leave a top thread to its newest story, which then gets the thread's time", async () => {
    const outcome = { ...rates, significance: 40, publishedAt: '2027-01-19T20:00:00.000Z' };
    const brief = await briefBy([choice(1, []), choice(2, [1, 2])], [[outcome, dam]]);
    assert.deepEqual([brief.storyIds, linesOf(brief, 's2')], [['s2'], rates.facts]);
  });

  it('leaves no item without its subject after a mute', async () => {
    const muted = createMuteFilter([{ kind: 'publisher', value: 'Harbour Times' }]);
    const heard = async (opens) =>
      linesOf(filterBrief(await briefBy([choice(1, [1, 2], opens)]), muted), 's1');
    assert.equal(await heard([1]), undefined);
    assert.deepEqual(await heard([1, 2]), [dam.facts[1]]);
  });

  it('lapses for a story that has changed, and for no other', async () => {
    const edits = await editsBy([choice(1, [1]), choice(3, [1])]);
    const corrected = { ...dam, facts: dam.facts.with(2, 'Troops moved 90 families.') };
    const brief = await briefWith(edits, alone(STORIES.with(0, corrected)));
    assert.match(brief.transcript, /90 families/);
    assert.deepEqual(linesOf(brief, 's3'), [strike.facts[0]]);
  });
});

describe('a poor answer', () => {
  it('changes nothing if it is junk, strikes most stories or cannot be aired', async () => {
    for (const answer of [
      '',
      'Sounds good to me.',
      '{"stories":[{"story":1,"read":[1,',
      STORIES.map((_, at) => choice(at + 1, [])),
      [choice(1, [1, 9]), choice(99, [1])],
      [choice(4, [2, 1])],
    ]) {
      assert.equal((await briefBy(answer)).transcript, byRule.transcript);
    }
    assert.equal(linesOf(byRule, 's4')[0], `${ferry.headline}.`);
  });

  it('never drops a top thread, adds a word or has a line read twice', async () => {
    const numbers = fc.array(fc.integer({ min: -1, max: 4 }), { maxLength: 4 });
    const answers = fc.array(
      fc.record({ story: fc.integer({ min: 0, max: 8 }), read: numbers, opens: numbers }),
      { maxLength: 12, size: 'max' }
    );
    const published = STORIES.flatMap(({ headline, facts }) => [`${headline}.`, ...facts]);
    const check = async (answer) => {
      const { storyIds, chapters } = await briefBy(answer);
      assert.deepEqual(storyIds.slice(0, 5), ['s1', 's2', 's3', 's4', 's5']);
      const said = chapters.flatMap(({ lines }) => lines.filter(({ role }) => role !== 'signpost'));
      assert.ok(said.every(({ text }) => published.includes(text)));
      assert.equal(new Set(said.map(({ text }) => text)).size, said.length);
      assert.ok(chapters.every(({ lines }) => lines.some(({ kind }) => kind === 'fact')));
    };
    await fc.assert(fc.asyncProperty(answers, check), { seed: 4, numRuns: 60 });
  });
});
