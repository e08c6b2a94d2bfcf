import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { filterBrief } from '@evenbrief/core/filtering/briefMutes';
import { createMuteFilter } from '@evenbrief/core/filtering/mutes';
import { paperStudio } from '@evenbrief/dev/testing/paperStudio';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import * as fc from 'fast-check';

import { assembleBrief } from './assembleBrief.ts';
import { recordRunningOrder } from './runningOrder.ts';

// A Wednesday.
const slot = { edition: 'GB', date: '2027-01-20' };
const TUESDAY = '2027-01-19T15:00:00.000Z';

const story = (id: string, headline: string, facts: string[], fields = {}) =>
  sampleStory({ id, headline, facts, publishedAt: TUESDAY, ...fields });

/** Each argument is a story, or a thread with its newest story first. */
async function briefOf(...threads) {
  const fresh = threads.map((thread) => [thread].flat());
  return assembleBrief(slot, await recordRunningOrder(paperStudio, slot, { fresh, earlier: [] }));
}

const cup = story('cup', 'Eastvale win the cup', ['They won 2-1.', 'A crowd of 61,000 came.'], {
  category: 'sports',
  significance: 95,
});
const dam = story(
  'dam',
  'Dam bursts near Tamale in Ghana',
  ['A dam near Tamale in Ghana burst on Tuesday, killing 14 people.', 'Troops moved 900 families.'],
  { country: 'GH', significance: 90 }
);
const rates = story(
  'rates',
  'Japan raises interest rates',
  ['Japan raised interest rates for the first time since 2024.', 'Shares fell.'],
  {
    country: 'JP',
    category: 'business',
    significance: 80,
  }
);
const strike = story(
  'strike',
  'Rail workers end strike',
  ['Rail workers ended their strike after a pay offer.', 'Trains ran by noon.'],
  {
    country: 'GB',
    significance: 70,
  }
);
const ferry = story(
  'ferry',
  'Ferry runs aground in Tonga',
  ['All 40 passengers were rescued.', 'The hull was holed.'],
  {
    country: 'TO',
    significance: 60,
  }
);
const cocoa = story(
  'cocoa',
  'Cocoa harvest fails',
  ['Growers picked a third less.', 'Prices have doubled.'],
  {
    country: 'GH',
    significance: 50,
  }
);
const MORNING = [cup, dam, rates, strike, ferry, cocoa];

describe('the script', () => {
  it('opens with three headlines, leads with the top news, keeps places together and ends with sport', async () => {
    assert.deepEqual((await briefOf(...MORNING)).transcript.split('\n\n').slice(1, -1), [
      'The headlines. Dam bursts near Tamale in Ghana. Japan raises interest rates. Rail workers end strike.',
      `We begin in Ghana. ${dam.facts.join(' ')}`,
      `Also in Ghana. Cocoa harvest fails. ${cocoa.facts.join(' ')}`,
      `Now to Japan. ${rates.facts.join(' ')}`,
      `Next, to the United Kingdom. ${strike.facts.join(' ')}`,
      `Turning to Tonga. Ferry runs aground in Tonga. ${ferry.facts.join(' ')}`,
      `Now, sport. Eastvale win the cup. ${cup.facts.join(' ')}`,
    ]);
  });

  it('keeps the headline when the fact that restates it does not say where', async () => {
    const facts = ['The strikes have hit more than 300 targets.', 'A port was closed.'];
    const { transcript } = await briefOf(story('raid', 'Strikes hit 300 targets in Orland', facts));
    assert.match(transcript, /in Orland\. A port was closed\./);
  });

  it("keeps the headline when the fact that restates it leaves out the headline's country", async () => {
    const facts = ['Japan sent rescue boats on Tuesday.', 'A port was closed.'];
    const { transcript } = await briefOf(
      story('aid', 'Japan sends rescue boats to Tonga', facts, { country: 'TO' })
    );
    assert.match(transcript, /boats to Tonga\./);
  });

  it('says nothing twice, even if two stories do', async () => {
    const echo = story('echo', 'Aid reaches flooded villages', [
      'Troops moved 900 families.',
      'Boats brought rice.',
    ]);
    const { transcript, storyIds } = await briefOf(dam, { ...dam, id: 'twin' }, echo);
    assert.deepEqual(storyIds, ['dam', 'echo']);
    assert.equal(transcript.match(/900 families/g)?.length, 1);
  });
});

describe('a headline', () => {
  const itemOf = async (headline: string, facts: string[], fields = {}) => {
    const { chapters } = await briefOf(story('x', headline, facts, fields));
    return chapters[0].lines.filter((line) => !line.role).map((line) => line.text);
  };

  it('is not read when the facts tell its event, even in other words', async () => {
    for (const [headline, ...facts] of [
      [
        'Ada Lindqvist overtakes Omar Reyes as richest woman',
        'Ada Lindqvist became the richest woman after a share sale.',
        'Shares rose 40%.',
      ],
      [
        "Orland's left bloc narrowly wins election to stay in power",
        "A Labour coalition narrowly held its majority in Orland's election on Monday.",
        'Turnout was 78%.',
      ],
    ]) {
      assert.deepEqual(await itemOf(headline, facts), facts);
    }
  });

  it('is read when they leave out its event, toll, name or person, and no fact then restates it', async () => {
    for (const [headline, ...facts] of [
      [
        '40 killed as army bombs festival in Orland',
        'The army bombed a festival in Orland on Monday.',
        'Clinics ran out of blood.',
      ],
      [
        "Crowds join 'Stop the Clocks' marches across Orland",
        'Crowds joined marches across Orland on Monday.',
        'Clinics ran out of blood.',
      ],
      [
        'Ada Lindqvist sells shipyard',
        'Lindqvist sold the shipyard on Monday.',
        'Clinics ran out of blood.',
      ],
      [
        'Orland on high alert after Varn restricts airspace, deploys 90 ships',
        'Varn restricted airspace off the coast, officials said.',
        'Clinics ran out of blood.',
      ],
    ]) {
      assert.deepEqual(await itemOf(headline, facts), [`${headline}.`, facts[1]]);
    }
  });

  it('is not read beside another toll', async () => {
    const facts = [
      'Three people died off Port Ennis on Tuesday when a dinghy sank.',
      'Two are missing.',
    ];
    assert.deepEqual(await itemOf('Four dead in Sound crossing attempts', facts), facts);
  });

  it('opens the brief only if its item bears it out, and is never heard twice', async () => {
    const facts = [
      'The Supreme Court agreed on Tuesday to hear the tariffs case.',
      'Importers sued.',
    ];
    const fields = { country: 'US', significance: 99 };
    for (const headline of [
      'Supreme Court agrees to hear tariffs case in November',
      'Supreme Court agrees to hear 12 tariffs cases',
      "Supreme Court agrees to hear 'historic' tariffs case",
    ]) {
      const { transcript, chapters } = await briefOf(
        story('court', headline, facts, fields),
        ...MORNING
      );
      const [, first, opening, second] = transcript.split('\n\n');
      assert.equal(chapters[0].storyId, 'court');
      assert.match(first, /^We begin in the United States\. .*Supreme Court/);
      assert.equal(
        opening,
        `Still to come. ${[dam, rates, strike].map((each) => each.headline).join('. ')}.`
      );
      assert.match(second, /^Now to Ghana\./);
      assert.ok(chapters.slice(1).every(({ startSec }) => startSec > chapters[0].endSec));
    }
  });

  it('is followed by facts that are new and need no introduction, before any others', async () => {
    const facts = [
      'Police are hunting a gunman who shot a senator in Port Ennis on Tuesday.',
      'The person of interest was released after questioning.',
      'Police said the gunman shot the senator from a roof.',
      'Flags flew at half mast.',
    ];
    const lines = await itemOf('Police hunt gunman who shot senator in Port Ennis', facts);
    assert.deepEqual(lines.slice(0, 2), [facts[0], facts[3]]);
  });
});

describe('the order', () => {
  it('does not let lesser home news hold up a top story from abroad', async () => {
    const top = { ...strike, significance: 95 };
    const minor = { ...cocoa, country: 'GB' };
    const { storyIds } = await briefOf(top, dam, rates, ferry, minor);
    assert.deepEqual(storyIds, ['strike', 'dam', 'rates', 'ferry', 'cocoa']);
    const close = await briefOf(top, dam, { ...minor, significance: 88 }, rates);
    assert.deepEqual(close.storyIds, ['strike', 'cocoa', 'dam', 'rates']);
  });
});

describe('a thread', () => {
  const later = { publishedAt: '2027-01-19T22:00:00.000Z', country: 'GH', significance: 50 };
  const arrest = story(
    'arrest',
    'Police arrest dam engineer',
    ['He was held in Accra.', 'No charge is filed.'],
    later
  );

  it('is told by its newest story, after its greatest event since the last brief', async () => {
    const nextDay = { ...arrest, publishedAt: '2027-01-20T04:00:00.000Z' };
    for (const newest of [arrest, nextDay, { ...arrest, significance: 88 }]) {
      assert.deepEqual((await briefOf([newest, dam])).storyIds, ['dam', 'arrest']);
    }
    assert.deepEqual((await briefOf([{ ...arrest, significance: 91 }, dam])).storyIds, ['arrest']);
  });

  it('drops an announcement only for a later story that may be its outcome', async () => {
    const facts = ['The senate in Ghana will vote on a dam budget.', 'It has 348 seats.'];
    const preview = story('preview', 'Ghana senate to vote on budget', facts, { significance: 80 });
    const outcome = story(
      'outcome',
      'Budget is defeated',
      ['It lost by two.', 'Shares fell.'],
      later
    );
    assert.deepEqual((await briefOf([outcome, preview])).storyIds, ['outcome']);
    assert.deepEqual((await briefOf([arrest, preview])).storyIds, ['preview', 'arrest']);
    const order = { ...preview, headline: 'Ghana clears villages ahead of budget vote' };
    assert.deepEqual((await briefOf([outcome, order])).storyIds, ['preview', 'outcome']);
  });

  it('signposts its newest story when that is from another place, or from none', async () => {
    const heard = async (country) => (await briefOf([{ ...arrest, country }, dam])).transcript;
    assert.match(await heard('GH'), /families\.\n\nPolice arrest/);
    assert.match(await heard('TO'), /Now to Tonga\. Police arrest/);
    assert.match(await heard(null), /In other world news\. Police arrest/);
  });

  it('keeps a great event that its newest story only mentions', async () => {
    const facts = [
      'Police held an engineer after the dam burst near Tamale in Ghana.',
      'No charge is filed.',
    ];
    const mention = story('arrest', 'Police arrest engineer', facts, later);
    assert.deepEqual((await briefOf([mention, dam])).storyIds, ['dam', 'arrest']);
  });

  it('keeps its rank when a lesser story has overtaken its greatest', async () => {
    const toll = story(
      'toll',
      'Dam near Tamale in Ghana killed 31',
      ['A dam near Tamale in Ghana burst on Tuesday, killing 31 people.', 'Aid has arrived.'],
      { country: 'GH', significance: 40 }
    );
    const { chapters } = await briefOf([toll, dam], rates, strike);
    assert.deepEqual(
      chapters.map(({ storyId }) => storyId),
      ['toll', 'rates', 'strike']
    );
  });

  it('never gives an older toll beside a newer one', async () => {
    const toll = story(
      'toll',
      'Ghana dam toll rises to 31',
      ['The burst dam near Tamale has killed 31 people.', 'Ten are missing.'],
      later
    );
    const { transcript } = await briefOf([toll, dam]);
    assert.match(transcript, /31/);
    assert.doesNotMatch(transcript, /14/);
  });
});

describe('what has gone stale', () => {
  const written = { publishedAt: '2027-01-18T09:00:00.000Z', country: 'FR' };
  const isHeard = async (fact: string) =>
    (await briefOf(story('x', 'Ministers quit', ['Two left.', fact], written))).transcript.includes(
      fact
    );

  it('leaves out a line that announces a day that is over, or says "today" on another day', async () => {
    for (const fact of [
      'The senate will vote on Tuesday.',
      'On Monday, the senate is due to vote.',
      'A vote is scheduled for 19 January.',
      'The senate is expected to vote on Jan. 19.',
      'The senate voted today.',
      'A curfew is in force until January 20.',
      'Schools are shut until Tuesday.',
      'An aide said before the talks that she will resign.',
    ]) {
      assert.equal(await isHeard(fact), false, fact);
    }
  });

  it('leaves out hours that were counted from another day', async () => {
    const facts = [
      'Tavria has no cabinet.',
      'Reyl must form one in the next 48 hours.',
      'Banks shut.',
    ];
    const { transcript } = await briefOf(story('crisis', 'Tavria’s government falls', facts));
    assert.match(transcript, /Banks shut/);
    assert.doesNotMatch(transcript, /48 hours/);
  });

  it('keeps what is past, and what is still to come', async () => {
    for (const fact of [
      'The senate will vote on Wednesday.',
      'The senate will vote next Monday.',
      'The senate will vote on 2 January.',
      'The senate voted on Monday.',
      'A shell hit the jet as it was preparing to land on 25 December 2025.',
      'The speaker said on Monday that the senate will vote.',
      "The senate will debate Monday's report.",
      'USA Today named them.',
      'A curfew is in force until January 21.',
      'Nobody was told until Monday.',
    ]) {
      assert.equal(await isHeard(fact), true, fact);
    }
  });

  it('does not say that someone arrives for talks on the morning after', async () => {
    const facts = ['Envoys from Orland were greeted in Paris.', 'Crowds booed.'];
    const heard = async (publishedAt: string) =>
      (await briefOf(story('x', 'Prince arrives at palace for talks', facts, { publishedAt })))
        .transcript;
    assert.match(await heard('2027-01-20T03:00:00.000Z'), /arrives/);
    assert.match(await heard(TUESDAY), /story\. Envoys from Orland/);
  });

  it('leaves out a whole story that is a preview of such a day', async () => {
    const facts = ['The French senate will vote on the budget on Tuesday.', 'It has 348 seats.'];
    const preview = story('preview', 'French senate to vote on budget', facts, written);
    assert.deepEqual((await briefOf(preview, dam)).storyIds, ['dam']);
  });
});

describe('with mutes', () => {
  const mutes = fc.subarray([
    { kind: 'category', value: 'sports' },
    { kind: 'category', value: 'business' },
    { kind: 'keyword', value: 'Tamale' },
    { kind: 'keyword', value: 'trains' },
    { kind: 'publisher', value: 'Harbour Times' },
    { kind: 'publisher', value: 'Meridian Wire' },
  ]);

  it('every item that is heard starts with its subject, and no signpost leads nowhere', async () => {
    const brief = await briefOf(...MORNING);
    const SUBJECTS = {
      cup: /Eastvale/,
      dam: /dam/,
      rates: /Japan/,
      strike: /Rail/,
      ferry: /Ferry/,
      cocoa: /Cocoa/,
    };
    const check = (rules) => {
      const filter = createMuteFilter(rules);
      const { chapters, skipped } = filterBrief(brief, filter);
      for (const { storyId, lines } of chapters) {
        assert.match(lines.find((line) => !line.role).text, SUBJECTS[storyId]);
      }
      const heard = brief.chapters
        .flatMap(({ storyId, lines }) => lines.map((line) => ({ ...line, storyId })))
        .filter(
          ({ startSec }) =>
            !skipped.some((span) => span.startSec <= startSec && startSec < span.endSec)
        )
        .sort((a, b) => a.startSec - b.startSec);
      heard.forEach(({ role, storyId }, at) => {
        if (role === 'signpost') assert.ok(heard[at + 1] && heard[at + 1].role !== 'signpost');
        else assert.ok(filter.apply(MORNING.find(({ id }) => id === storyId)));
      });
    };
    await fc.assert(fc.property(mutes, check), { seed: 4, numRuns: 100 });
  });

  it('version 1.0 of the app can skip all but the greeting and the close, each line with its story', async () => {
    const { chapters } = await briefOf(...MORNING);
    const lines = chapters
      .flatMap((chapter) => chapter.lines)
      .sort((a, b) => a.startSec - b.startSec);
    lines.slice(1).forEach((line, at) => assert.equal(line.startSec, lines[at].endSec));
    for (const chapter of chapters) {
      // It starts a chapter at its first line, and never plays a line that names no publisher.
      assert.equal(chapter.lines[0].startSec, chapter.startSec);
      for (const { role, text, publishers } of chapter.lines) {
        assert.ok(publishers.length > 0);
        if (role === 'opening')
          assert.deepEqual([text, publishers], [`${chapter.headline}.`, ['Harbour Times']]);
      }
    }
  });

  it("skips a muted newsroom's reprints, and a line that needs a muted passage with another", async () => {
    const reprint = {
      ...dam,
      sources: dam.sources.map((source) => ({ ...source, newsroom: 'Orbit Wire' })),
    };
    const joint = {
      ...strike,
      evidence: [strike.evidence.flat().map((each) => ({ ...each, joint: 1 })), strike.evidence[1]],
    };
    const heardWithout = async (value: string, told) =>
      filterBrief(await briefOf(told), createMuteFilter([{ kind: 'publisher', value }])).chapters;
    assert.deepEqual(await heardWithout('Orbit Wire', reprint), []);
    assert.deepEqual(await heardWithout('Meridian Wire', joint), []);
  });
});
