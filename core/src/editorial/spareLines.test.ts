import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  agreeingMeaning as meaning,
  sampleReport as report,
  writeScripted,
} from '@evenbrief/dev/testing/scriptedWriter';
import * as fc from 'fast-check';

import { withoutPublishers } from '../filtering/withoutPublishers.ts';
import { toSource } from './cards.ts';
import { renewEvidence } from './renewEvidence.ts';

const HEADLINE = 'Fire destroys Tarn paper mill';
const BEGAN = 'The Tarn paper mill fire began in a boiler room.';
const JOBS = 'The mill employs 300 people.';
const ROAD = 'Smoke closed the coast road for six hours.';
const CREWS = 'Crews from three towns fought the flames.';
const OWNER = 'Norrskog Group has owned the site since 1998.';
const reports = [
  report('Alder', [HEADLINE, BEGAN, JOBS]),
  report('Birch', ['Tarn paper mill burns down', ROAD, OWNER]),
  report('Cedar', ['Blaze guts paper mill in Tarn', CREWS]),
];
const draft = (spareFacts, facts = [BEGAN, JOBS]) => ({ headline: HEADLINE, facts, spareFacts });
const proof = (...faults) => ({ cards: [{ card: 1, faults }] });
const spareTexts = ({ spareLines = [] }) => spareLines.map(({ text }) => text);

const muting = (card, name) =>
  withoutPublishers(
    { ...card, sources: reports.map(toSource), independentSources: 3 },
    (each) => each === name
  );

test('spare facts take the place of muted ones, and only those that a mute needs are kept', async () => {
  const { stories } = await writeScripted({ reports }, [draft([ROAD, CREWS, OWNER])], { meaning });
  assert.deepEqual(spareTexts(stories[0]), [ROAD, CREWS]);
  assert.deepEqual(muting(stories[0], 'Alder').facts, [ROAD, CREWS]);
  assert.deepEqual(muting(stories[0], 'Birch').facts, [BEGAN, JOBS]);
  assert.ok(!JSON.stringify(muting(stories[0], 'Birch')).includes('Birch'));
});

test('a spare fact passes the same checks as any other', async () => {
  const invented = 'Smoke closed the coast road for nine hours.';
  const { stories } = await writeScripted({ reports }, [draft([invented, CREWS])], { meaning });
  assert.deepEqual(spareTexts(stories[0]), [CREWS]);
});

test('the proofreader reads spare facts, and a story that it leaves short is sent back', async () => {
  const { stories, requests } = await writeScripted(
    { reports },
    [
      draft([ROAD, CREWS]),
      proof({ line: 4, fault: 'unclear', reason: 'Which flames?' }),
      draft([ROAD, CREWS, OWNER]),
      proof(),
    ],
    { meaning, proofread: true, repair: true }
  );
  assert.deepEqual(JSON.parse(requests[1].user).cards[0].lines[3].insteadOf, [0, 1, 2]);
  assert.match(requests[2].user, /reader who hides Alder/);
  assert.deepEqual(spareTexts(stories[0]), [ROAD, OWNER]);
});

test('a muted headline gives way to the spare one, unless the proofreader refused that', async () => {
  const spareHeadline = 'Blaze guts paper mill';
  const answer = { ...draft([ROAD, CREWS]), spareHeadline };
  const muted = async (verdict) => {
    const options = { meaning: meaning, proofread: true };
    const { stories } = await writeScripted({ reports }, [answer, verdict], options);
    const { headline, facts } = muting(stories[0], 'Alder');
    return [headline, ...facts];
  };
  assert.deepEqual(await muted(proof()), [spareHeadline, ROAD, CREWS]);
  const [title] = await muted(proof({ line: 3, fault: 'loaded', reason: '"Guts"' }));
  assert.ok(reports.slice(1).some((each) => each.title === title));
});

test('a spare line is never a copy of the card’s own', async () => {
  const copied = [reports[0], report('Birch', [reports[1].title, JOBS, ROAD])];
  const { requests } = await writeScripted({ reports: copied }, ['']);
  const shown = JSON.parse(requests[0].user).assignments[0].reports;
  const cite = (name) =>
    Object.entries(shown.find(({ publisher }) => publisher === name).sentences)
      .filter(([, text]) => text === JOBS)
      .map(([number]) => number);
  const answer = { ...draft([JOBS]), factCites: [[], cite('Alder')], spareCites: [cite('Birch')] };
  const { stories } = await writeScripted({ reports: copied }, [answer], { meaning });
  assert.deepEqual(spareTexts(stories[0]), []);
});

test('an answer with no list of spare facts is published as it is', async () => {
  const { stories } = await writeScripted({ reports }, [draft(undefined)], {
    meaning,
    repair: true,
  });
  assert.deepEqual([stories[0].facts, stories[0].spareLines], [[BEGAN, JOBS], undefined]);
});

test('a spare fact is dropped like any other when its publisher takes it back', async () => {
  const { stories } = await writeScripted({ reports }, [draft([ROAD, CREWS])], { meaning });
  const edited = reports.with(1, { ...reports[1], text: OWNER });
  const { card, dropped } = await renewEvidence(stories[0], edited);
  assert.deepEqual([spareTexts(card), dropped], [[CREWS], [ROAD]]);
});

test('a second try for spare facts loses neither the first card nor its sound ones', async () => {
  const options = { meaning, proofread: true, repair: true };
  const first = [draft([ROAD]), proof()];
  const mended = await writeScripted({ reports }, [...first, draft([CREWS]), proof()], options);
  assert.deepEqual(spareTexts(mended.stories[0]), [CREWS, ROAD]);

  const unclear = proof({ line: 1, fault: 'unclear', reason: 'Which mill?' });
  const worse = draft([CREWS], [JOBS, BEGAN]);
  const kept = await writeScripted({ reports }, [...first, worse, unclear], options);
  assert.deepEqual(kept.stories[0].facts, [BEGAN, JOBS]);
});

test('an update keeps its spare facts until the story moves on', async () => {
  const [soFar] = (await writeScripted({ reports }, [draft([ROAD, CREWS])], { meaning })).stories;
  const update = async (answer) =>
    spareTexts((await writeScripted({ reports, soFar }, [answer], { meaning })).stories[0]);
  assert.deepEqual(await update(draft()), [ROAD, CREWS]);
  assert.deepEqual(await update({ ...draft(), headline: reports[1].title }), []);
});

test('spare facts never give two tolls, and an old one is corrected', async () => {
  const [four, six] = ['Four', 'Six'].map((toll) => `${toll} people were killed in the Tarn fire.`);
  const early = [reports[0], report('Birch', [reports[1].title, four])];
  const late = [
    ...early,
    report('Cedar', [HEADLINE, six], { publishedAt: '2026-03-05T10:00:00Z' }),
  ];
  const write = async (assignment, answer) =>
    (await writeScripted(assignment, [answer], { meaning })).stories[0];
  const soFar = await write({ reports: early }, draft([four]));
  const updated = await write({ reports: late, soFar }, draft([four, six], [BEGAN, JOBS, six]));
  assert.deepEqual(spareTexts(updated), []);
  assert.deepEqual(updated.replaced, [{ previous: four, current: six }]);
  assert.deepEqual(spareTexts(await write({ reports: late }, draft([four, six]))), [six]);
});

test('whichever facts lead, the others as spares leave two under any one mute', async () => {
  const all = [BEGAN, JOBS, ROAD, CREWS, OWNER];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(all, { minLength: 2, maxLength: 4 }), async (facts) => {
      const others = all.filter((fact) => !facts.includes(fact));
      const { stories } = await writeScripted({ reports }, [draft(others, facts)], { meaning });
      for (const { publisher, url } of reports) {
        const shown = muting(stories[0], publisher);
        assert.ok(new Set(shown.facts).size >= 2);
        assert.ok(shown.evidence.flat().every((passage) => passage.url !== url));
      }
    }),
    { seed: 14, numRuns: 30 }
  );
});
