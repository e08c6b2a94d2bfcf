import assert from 'node:assert/strict';
import { test } from 'node:test';

import { atHour, sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import type { Article } from '../storage/schema/articles.ts';

const { context, prompts, receive } = await useTestNewsroom();

const HOMES = ['GB', 'US', 'FR', 'IN', 'JP', 'CA'];

/** Their columns make the press large, and are no news themselves. */
const columnists = (): Article[] =>
  Array.from({ length: 20 }, () => sampleArticle(8, 'A column', '', { kind: 'opinion' }));

/** One report for each line of "title | text", each from another country's newsroom. */
const reports = (hours: number, ...lines: string[]): Article[] =>
  lines.map((line, index) => {
    const [title = '', text = ''] = line.split(' | ');
    return sampleArticle(hours, title, text, { publisherCountry: HOMES[index % HOMES.length] });
  });

const manhunt = (): Article[] =>
  reports(
    8,
    'Police hunt gunman after Lisbon banker Rui Telles is shot | A gunman shot the banker Rui Telles outside a Lisbon hotel. Police closed the avenue for six hours.',
    'Banker Rui Telles shot outside Lisbon hotel | Police in Lisbon are hunting the gunman who shot Rui Telles. Telles had led Banco Douro since 2019.',
    'Gunman shoots banker Telles in Lisbon | The gunman left on a bicycle after shooting Rui Telles, Lisbon police said.'
  );

test('side pieces that agree on nothing make no story, and a turn that several report does', async () => {
  await receive(...columnists(), ...manhunt());
  const calls = prompts.length;
  const unchanged = await receive(
    ...reports(
      22,
      'Lisbon neighbours remember shot banker Rui Telles | Neighbours laid 200 roses outside the Lisbon hotel where the banker Rui Telles was shot. A choir sang at dusk.',
      'Shooting of banker Rui Telles worries Lisbon hoteliers | Bookings at 14 Lisbon hotels fell after the banker Rui Telles was shot. Owners hired more guards.'
    )
  );
  assert.deepEqual([unchanged.length, prompts.length], [1, calls]);

  const [first, second] = await receive(
    ...reports(
      24,
      'Police arrest suspect in shooting of banker Rui Telles | Police arrested a suspect in Faro over the shooting of Rui Telles. Officers found a pistol in his van.',
      'Suspect arrested over Lisbon shooting of Rui Telles | A suspect was arrested in Faro over the shooting of the banker Rui Telles.',
      'Rui Telles shooting: suspect arrested in Faro | The suspect in the Lisbon shooting of Rui Telles was arrested at a campsite.'
    )
  );
  assert.match(second?.headline ?? '', /arrest/);
  assert.equal(second?.follows, first?.id);
});

test('the outcome that previews foresaw is news, takes the headline and can alert', async () => {
  await receive(
    ...columnists(),
    ...reports(
      8,
      'Latvian government faces no-confidence vote | The Latvian parliament will hold a no-confidence vote on the government tonight. The debate began at noon.',
      'Latvian government set to be toppled in no-confidence vote | The Latvian government is expected to lose the no-confidence vote.',
      'No-confidence vote could topple Latvian government | The Latvian government will collapse if it loses the no-confidence vote.',
      'Latvian government on brink ahead of no-confidence vote | The no-confidence vote on the Latvian government was called by two parties.'
    )
  );
  const [story, ...others] = await receive(
    ...reports(
      17,
      'Latvian government toppled in no-confidence vote | Parliament toppled the Latvian government in a no-confidence vote. Ministers stay on as caretakers.',
      'No-confidence vote topples Latvian government | The Latvian government was toppled by a no-confidence vote.',
      'Latvian parliament topples government in no-confidence vote | Lawmakers toppled the Latvian government.'
    )
  );
  assert.deepEqual(others, []);
  assert.match(story?.headline ?? '', /topple[ds] /);
  assert.deepEqual(story?.newsAt, atHour(17));
  assert.doesNotMatch(story.facts.join(), /will|expected/);
});

test('reports that were grouped apart from a story of the same hours update it', async (t) => {
  const [before] = await receive(...columnists(), ...manhunt());
  // An embedder that finds the later reports unlike the first.
  const { embed } = context.embedder;
  t.mock.method(context.embedder, 'embed', async (texts: string[]) =>
    (await embed(texts)).map((vector) => vector.toReversed())
  );
  const after = await receive(
    ...reports(
      10,
      'Lisbon police hunt gunman who shot banker Rui Telles | A gunman shot Rui Telles at a Lisbon hotel, police said.',
      'Gunman at large after shooting Lisbon banker Rui Telles | Lisbon police said that a gunman shot the banker Rui Telles.'
    )
  );
  assert.deepEqual(
    after.map(({ id, independentSources }) => [id, independentSources]),
    [[before?.id, 5]]
  );
});

test('an event that stood back for its twin is drafted when the twin fails', async (t) => {
  const { embed } = context.embedder;
  t.mock.method(context.embedder, 'embed', async (texts: string[]) =>
    (await embed(texts)).map((vector, at) =>
      texts[at]?.includes('Faro') ? vector.map((value) => -value) : vector
    )
  );
  const { complete } = context.model;
  const invented = { headline: 'Banker Rui Telles shot', facts: ['Rui Telles was shot 90 times.'] };
  context.model = {
    complete: async (request) => ({
      ...(await complete(request)),
      ...(request.user.includes('Douro') && { text: JSON.stringify({ stories: [invented] }) }),
    }),
  };
  const found = await receive(
    ...columnists(),
    ...manhunt(),
    ...reports(
      8,
      'Lisbon police hunt gunman who shot banker Rui Telles | A gunman shot Rui Telles at a Lisbon hotel. Officers searched trains to Faro.',
      'Gunman at large after shooting Lisbon banker Rui Telles | A gunman shot the banker Rui Telles, who was born in Faro.'
    )
  );
  assert.doesNotMatch(prompts[0] ?? '', /Faro/);
  assert.deepEqual(
    found.map(({ independentSources }) => independentSources),
    [2]
  );
});

test('a story whose headline had to be a fact is filled out when more newsrooms report', async () => {
  const [thin] = await receive(
    ...columnists(),
    ...reports(
      8,
      'Chile opens Orsa solar farm | The panels cover 900 hectares of desert at Orsa in Chile.',
      'Orsa solar farm opens in Chile'
    )
  );
  const [filled] = await receive(
    ...reports(
      9,
      'Chile opens solar farm at Orsa | Chile opened the Orsa solar farm. Batteries will store its output overnight.',
      'Solar farm opens at Orsa, Chile | The Orsa solar farm opened in Chile.'
    )
  );
  assert.deepEqual(filled?.facts, [
    ...(thin?.facts ?? []),
    'Batteries will store its output overnight.',
  ]);
});

test('world news of an uncovered country stays so when another paper files it elsewhere', async () => {
  const inFolder = (folder: string, title: string, text: string): Article =>
    sampleArticle(8, title, text, {
      publisherCountry: 'US',
      url: `https://paper.example/${folder}/${title.length}`,
    });
  const [before] = await receive(
    ...columnists(),
    inFolder(
      'world',
      'Peru bus crash kills 30',
      'A bus crashed in Peru, killing 30 people. The road was closed.'
    ),
    inFolder('news', 'Bus crash in Peru kills 30', 'Rescuers reached the bus in Peru at dawn.')
  );
  const [after] = await receive(
    inFolder(
      'news',
      'Thirty killed as bus crashes in Peru',
      'A bus crashed in southern Peru, killing 30 people.'
    )
  );
  assert.deepEqual(
    [before?.scope, after?.scope, after?.independentSources],
    ['global', 'global', 3]
  );
});
