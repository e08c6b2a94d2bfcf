import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  agreeingMeaning as meaning,
  sampleReport as report,
  writeScripted,
} from '@evenbrief/dev/testing/scriptedWriter';
import * as fc from 'fast-check';

import { isRefusal, sift } from './sift.ts';

const SERVER = { meaning, isProofread: true };
const PHONE = {};

async function published(source: string, text: string, checking: object, fields = {}) {
  const outcome = await sift(
    { text, kind: 'fact', cited: [] },
    [report('Post', ['', source], fields)],
    checking
  );
  return isRefusal(outcome) ? undefined : outcome.text;
}

describe('a line that would mislead is never published, whatever the models say', () => {
  for (const [source, claim] of [
    ['A youth stabbed a girl in anger, a court has heard.', 'A youth stabbed a girl in anger.'],
    ['The jury was told that Reyl forged the will.', 'Reyl forged the will.'],
    ['Troops shelled the town, state media reported.', 'Troops shelled the town.'],
    [
      'Troops held five men, who had attacked a convoy, the army said.',
      'Five men had attacked a convoy.',
    ],
    ['Reyl stabbed two men, police said.', 'Reyl stabbed two men.'],
    [
      'Velia will study a link between milk and gout, despite a consensus that there is none.',
      'Velia will study a link between milk and gout.',
    ],
    ['Although no test has found a leak, Tarn closed its wells.', 'Tarn closed its wells.'],
    ['Orwen Bank cut 2,000 jobs in 2011.', 'Orwen Bank cut 2,000 jobs.'],
    ['In 2011, Orwen Bank cut 2,000 jobs.', 'Orwen Bank cut 2,000 jobs.'],
    ['Orwen Bank cut 2,000 jobs last year.', 'Orwen Bank cut 2,000 jobs.'],
    ['Orwen Bank cut 2,000 jobs in October.', 'Orwen Bank cut 2,000 jobs.'],
    ['Orwen Bank cut 2,000 jobs six years ago.', 'Orwen Bank cut 2,000 jobs.'],
    ['Rail workers will strike tomorrow.', 'Rail workers will strike tomorrow.'],
    [
      'Please log in or purchase a subscription to continue.',
      'Please log in or purchase a subscription to continue.',
    ],
    [
      'The Norland Press Agency contributed to this report.',
      'The Norland Press Agency contributed.',
    ],
  ]) {
    test(`${claim} from: ${source}`, async () => {
      assert.equal(await published(source, claim, SERVER), undefined);
      assert.notEqual(await published(source, claim, PHONE), claim);
    });
  }
});

test('the phone never cuts off a contrast, and publishes the whole sentence', async () => {
  const source = 'Reyl was charged with fraud, but the case was dropped.';
  assert.equal(await published(source, 'Reyl was charged with fraud.', PHONE), source);
});

test('our code adds no speaker to a line', async () => {
  const source =
    'The senator, who served for decades in Congress, died on Monday, his family said.';
  const claim = 'The senator served for decades in Congress.';
  assert.equal(await published(source, claim, SERVER), claim);
  assert.equal(await published(source, claim, PHONE), source);
  assert.equal(await published(source, claim, { meaning }), undefined);
});

test('a hedge, a speaker or an opposite in another clause does not refuse a true line', async () => {
  for (const [source, line] of [
    [
      'Dockers have threatened to strike as they push for Marot to resign.',
      'Dockers are pushing for Marot to resign.',
    ],
    [
      'Party accused of fraud as opposition pushes for new vote',
      'The opposition is pushing for a new vote.',
    ],
    [
      'Two men are being sought over the fire, which injured one person.',
      'The fire injured one person.',
    ],
    [
      'Ilves believes Reyl, who vanished 12 years ago near Tarn, is alive.',
      'Reyl vanished 12 years ago near Tarn.',
    ],
    ['Oduya wraps her world tour, two years after starting', 'Oduya ends her world tour.'],
  ]) {
    assert.equal(await published(source, line, SERVER), line);
  }
});

test('a title in Title Case, and two reports that each name one actor, support a line', async () => {
  const title = 'Ilves Personally Granted Asylum to Marot, Aide Says';
  assert.ok(await published(title, 'Ilves granted asylum to Marot, aide says', SERVER));
  const reports = ['Velia pauses asylum claims', 'Norland has halted asylum claims'].map((each) =>
    report(each, [each])
  );
  const line = {
    text: 'Velia and Norland pause asylum claims',
    kind: 'headline' as const,
    cited: [],
  };
  assert.ok(!isRefusal(await sift(line, reports, SERVER)));
});

test('a legal limit and a legal term are published', async () => {
  for (const line of [
    'Former executives could face up to 10 years in prison.',
    'A convicted murderer escaped from Tarn prison.',
  ]) {
    for (const checking of [SERVER, PHONE])
      assert.equal(await published(line, line, checking), line);
  }
});

test('"tomorrow" becomes the right day in the report’s own country, and no other', async () => {
  const source = 'Rail workers will strike tomorrow.';
  const accepted = async (checking: object, timeZone?: string) => {
    const days = ['on Thursday', 'on Friday', 'on Saturday', 'on 6 March', 'on 7 March'];
    const fields = { timeZone, publishedAt: '2026-03-05T20:00:00Z' };
    const lines = await Promise.all(
      days.map((day) => published(source, `Rail workers will strike ${day}.`, checking, fields))
    );
    return days.filter((_, at) => lines[at]);
  };
  for (const checking of [SERVER, PHONE]) {
    assert.deepEqual(await accepted(checking, 'Europe/London'), ['on Friday', 'on 6 March']);
    assert.deepEqual(await accepted(checking, 'Australia/Sydney'), ['on Saturday', 'on 7 March']);
    assert.deepEqual(await accepted(checking), []);
    assert.equal(
      await published(source, 'Rail workers will strike.', checking),
      'Rail workers will strike.'
    );
  }
});

test('a turned claim is refused however many reports are loose enough to let it by', async () => {
  const ORDER =
    'An evacuation order has been issued after a plane crashed in Tarn, officials said.';
  const loose = fc.subarray([
    'Plane crashes in Tarn, officials say, with an evacuation order in place.',
    'Officials said an evacuation order followed the Tarn plane crash, and no cause is known.',
    'Tarn officials said the crashed plane did not catch fire before the evacuation order.',
    'Officials issued a statement on the Tarn plane crash.',
  ]);
  await fc.assert(
    fc.asyncProperty(loose, async (others) => {
      const reports = [ORDER, ...others].map((text, at) => report(`Paper ${at}`, ['', text]));
      const text = ORDER.replace('has been', 'has not been');
      return isRefusal(await sift({ text, kind: 'fact', cited: [] }, reports, SERVER));
    }),
    { seed: 14, numRuns: 20 }
  );
});

const SHOPS = 'Orla runs 300 shops in Velia.';
const BUYER = 'Nordbank will be the buyer of the stake.';

test('a headline may rest on a report that supports none of the facts', async () => {
  const headline = 'Chain to sell stake in $4bn deal';
  const reports = [report('Post', ['Orla sale', SHOPS, BUYER]), report('Herald', [headline])];
  const { stories } = await writeScripted({ reports }, [{ headline, facts: [SHOPS, BUYER] }]);
  assert.deepEqual([stories[0]?.headline, stories[0]?.sources.length], [headline, 2]);
});

test('a headline may rest on two titles together, cited or not', async () => {
  const facts = [
    'Anton Reyl led the treasury for nine years.',
    'A state funeral will be held in Tarn.',
  ];
  const reports = [
    report('Post', ['Former US minister dies', ...facts]),
    report('Herald', ['Former minister dies at 84']),
  ];
  const headline = 'Former US minister dies at 84';
  for (const headlineCites of [[], [1, 2], [99]]) {
    const { stories } = await writeScripted({ reports }, [{ headline, facts, headlineCites }], {
      meaning,
    });
    assert.equal(stories[0]?.headline, headline);
    assert.deepEqual(
      new Set(stories[0].headlineEvidence),
      new Set(reports.map(({ url, title }) => ({ url, quote: title, joint: 1 })))
    );
  }
});

const EARLY = report('Post', [
  'Tarn mill fire leaves 4 dead',
  'A fire at the Tarn mill left 4 people dead at dawn.',
  'Twelve engines fought the flames.',
  'The mill was built in 1902.',
]);
const LATE = report(
  'Herald',
  ['Six dead in Tarn mill fire', 'Six people died in the fire at the Tarn mill on Thursday.'],
  { publishedAt: '2026-03-05T12:00:00Z', isNew: true }
);
const [FOUR, ENGINES, BUILT] = EARLY.text.split(/(?<=\.) /);

test('a card gives the present toll, or both with who gave them', async () => {
  const factsOf = async (facts: string[], options = {}, answers: object[] = []) =>
    (
      await writeScripted(
        { reports: [EARLY, LATE] },
        [{ headline: LATE.title, facts }, ...answers],
        options
      )
    ).stories[0]?.facts;
  const approving = [{ cards: [{ card: 1, faults: [] }] }];
  assert.deepEqual(await factsOf([FOUR, LATE.text, ENGINES]), [LATE.text, ENGINES]);
  assert.deepEqual(
    await factsOf([FOUR, LATE.text, ENGINES], { meaning, proofread: true }, approving),
    [LATE.text, ENGINES]
  );
  const both = 'Post reported 4 dead, while Herald reported six dead.';
  assert.deepEqual(await factsOf([both, ENGINES], { meaning }), [both, ENGINES]);
});

test('an update keeps sound lines unchecked, and tells a replaced line from a crowded-out one', async () => {
  const first = await writeScripted({ reports: [EARLY] }, [
    { headline: EARLY.title, facts: [FOUR, ENGINES, BUILT] },
  ]);
  const soFar = first.stories[0];
  const never = { supports: () => Promise.reject(new Error('Asked')) };
  const { stories, requests } = await writeScripted(
    { reports: [EARLY, LATE], soFar },
    [{ headline: LATE.title, facts: [LATE.text, ENGINES] }],
    { meaning: never }
  );
  assert.deepEqual(stories[0]?.evidence[1], soFar.evidence[1]);
  assert.deepEqual(stories[0].replaced, [
    { previous: EARLY.title, current: LATE.title },
    { previous: FOUR, current: LATE.text },
  ]);
  const [shown] = JSON.parse(requests[0].user).assignments;
  assert.deepEqual(shown.soFar, { headline: EARLY.title, facts: soFar.facts });
  assert.deepEqual(
    [shown.reports.at(-1).date, shown.reports.at(-1).new],
    ['Thu 5 Mar 2026 12:00', true]
  );
});

test('on the phone a draft may update a recent story', async () => {
  const recent = [{ id: 'mill', headline: EARLY.title, facts: [FOUR, BUILT] }];
  const draft = {
    headline: LATE.title,
    facts: [LATE.text, ENGINES],
    updates: 'r1',
    sourceIdx: [0, 1],
  };
  const { stories } = await writeScripted(
    { reports: [LATE, EARLY], subject: 'Tarn', maxStories: 2, recent },
    [draft]
  );
  assert.deepEqual(
    [stories[0]?.updates, stories[0]?.replaced.map(({ previous }) => previous)],
    ['mill', [EARLY.title, FOUR]]
  );
});

test('twenty retellings are shown once, and the one report with more to say is not lost', async () => {
  const retellings = Array.from({ length: 20 }, (_, at) =>
    report(`Paper ${at}`, [EARLY.title, FOUR])
  );
  const { requests } = await writeScripted(
    { reports: retellings.toSpliced(10, 0, report('Herald', [EARLY.title, BUILT])) },
    ['']
  );
  assert.ok(requests[0].user.includes(BUILT));
  assert.equal(requests[0].user.split(FOUR).length - 1, 1);
});

test('a topic’s story never takes the title of a report that it does not quote', async () => {
  const facts = [
    'About 900 patients await evacuation from Tarn hospital.',
    'Only 70 have left since May.',
  ];
  const reports = [
    report('Post', ['Tarn hospital patients hurt in evacuation bus crash']),
    report('Herald', ['Here’s why the Tarn hospital evacuation is slow', ...facts]),
  ];
  const draft = { headline: reports[1].title, facts, sourceIdx: [1] };
  assert.deepEqual(
    (await writeScripted({ reports, subject: 'Health', maxStories: 2 }, [draft])).stories,
    []
  );
});
