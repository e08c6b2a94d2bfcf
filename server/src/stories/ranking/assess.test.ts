import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import * as fc from 'fast-check';

import { toReports } from '../eventReports.ts';
import { assess } from './assess.ts';
import { settleCategory } from './category.ts';
import { consequenceOf } from './consequence.ts';
import { countriesNamed } from './countriesNamed.ts';
import { learnNames } from './press.ts';

import type { Article } from '../../storage/schema/articles.ts';
import type { Assessment } from './assess.ts';

const weigh = (list: Article[], publishers = 12, names = learnNames([])): Assessment =>
  assess(toReports(list), {
    publishers,
    countries: 6,
    covered: ['US', 'GB'],
    names,
    publishersIn: new Map([['US', publishers / 2]]),
  });

/** The same news from a publisher in each of these countries, each in words of its own. */
const carriedIn = (countries: string, title: string, fields?: Partial<Article>): Article[] =>
  countries
    .split(' ')
    .map((publisherCountry, index) =>
      sampleArticle(8, `${title} (${index})`, `Report ${index}.`, { publisherCountry, ...fields })
    );

const WIRE =
  'A dam burst above the town of Orsa in Chile on Wednesday and killed 60 people, the interior ministry said in a statement.';
const original = sampleArticle(8, 'Dam burst kills 60 in Chile', WIRE);

test('ten reprints, or two feeds of one paper, raise neither the count nor significance', () => {
  const reprints = Array.from({ length: 10 }, (_, index) =>
    sampleArticle(9, `Chile dam disaster, edition ${index}`, `ORSA, Chile — ${WIRE}`, {
      publisherCountry: index % 2 ? 'US' : 'IN',
    })
  );
  const otherFeed = sampleArticle(9, 'Sixty dead in Orsa', 'The dam was built in 1950.', {
    publisher: original.publisher,
  });
  const { score, arrivals } = weigh([original]);

  assert.partialDeepStrictEqual(weigh([original, ...reprints]), { score, arrivals });
  assert.partialDeepStrictEqual(weigh([original, otherFeed]), { score, arrivals });
  assert.equal(weigh([original, ...reprints, otherFeed]).arrivals.length, 1);
  assert.deepEqual(
    new Set(toReports([original, ...reprints]).map(({ newsroom }) => newsroom)),
    new Set([original.publisher])
  );
});

test('an agency is credited by byline or dateline, and not for being quoted', () => {
  const credited = toReports([
    sampleArticle(8, 'Dam fails', 'SANTIAGO (AP) — A dam failed.'),
    sampleArticle(8, 'Town flooded', 'Orsa is under water.', { byline: 'Ana Ruiz, Reuters' }),
    sampleArticle(8, 'Mayor speaks', 'The mayor told Reuters that help had come.', {
      publisher: 'Post',
    }),
  ]);
  assert.deepEqual(
    credited.map(({ newsroom }) => newsroom),
    ['Associated Press', 'Reuters', 'Post']
  );
});

test('significance of 80 needs three independent newsrooms whose dates can be trusted', async () => {
  const title = 'President assassinated as army seizes power';
  const holds = fc.property(
    fc.array(fc.boolean(), { minLength: 1, maxLength: 30 }),
    fc.integer({ min: 1, max: 400 }),
    (trusted, publishers) => {
      const list = trusted.map((hasTrustedDate, index) =>
        sampleArticle(8, `${title} (${index})`, '', {
          hasTrustedDate,
          publisherCountry: `C${index}`,
        })
      );
      const { score } = weigh(list, publishers);
      assert.ok(score >= 0 && score < (trusted.filter(Boolean).length < 3 ? 80 : 101));
    }
  );
  await fc.assert(holds, { seed: 3 });
  assert.ok(weigh(carriedIn('US GB FR', title), 3).score >= 80);
  assert.ok(weigh(carriedIn('US GB FR', title), 200).score < 80);
  assert.ok(weigh(carriedIn('US GB FR', 'Minister opens a bridge'), 3).score < 80);
});

test('in a small press, three newsrooms make a grave turn major, and nothing less', () => {
  for (const title of ['Hurricane kills 64 in Florida', 'WHO declares a global health emergency'])
    assert.ok(weigh(carriedIn('US US US', title)).score >= 80, title);
  assert.ok(weigh(carriedIn('US US US GB FR', 'Central bank cuts interest rates'), 5).score < 80);
});

test('a lurid single-source item is unfit, and a national budget outranks a pub fire', () => {
  assert.match(
    weigh(carriedIn('GB', 'Naked man in gruesome attack on neighbour')).unfit ?? '',
    /lurid/
  );
  assert.ok(
    weigh(carriedIn('GB GB', 'Chancellor sets out national budget')).score >
      weigh(carriedIn('GB GB GB', 'Fire damages village pub')).score
  );
});

test('a grave turn counts when it has happened, and not as a prospect or as background', () => {
  const titles = [
    'Soldiers overthrow Varga',
    'Government collapses',
    'Government could be toppled',
    'Schools reopen after fall of Varga regime',
  ];
  assert.deepEqual(
    titles.map((title) => consequenceOf([{ title, text: '' }])),
    [3, 3, 2, 2]
  );
});

test('a toll counts towards consequence, and an age does not', () => {
  const levels = [
    'Blast kills at least 85, toll expected to rise',
    'Nine dead in pile-up',
    'Man, 85, dies in fall',
    'Lorry kills 85-year-old',
  ].map((title) => consequenceOf([{ title, text: '' }]));
  assert.deepEqual(levels, [3, 2, 0, 0]);
});

for (const [name, list, scope, country] of [
  [
    'US news in many US world feeds',
    carriedIn('US US US US US US US GB', 'Ohio raises its minimum wage'),
    'national',
    'US',
  ],
  [
    'home news that names no place',
    carriedIn('US US US', 'Senate passes farm bill', { reach: 'national' }),
    'national',
    'US',
  ],
  [
    'the same in feeds marked global',
    carriedIn('US US US', 'Senate passes farm bill'),
    'national',
    'US',
  ],
  [
    'home news that the world carries',
    carriedIn('US US GB FR IN', 'US closes its airspace'),
    'global',
    'US',
  ],
  [
    'foreign news in national feeds',
    carriedIn('US US', 'Volcano erupts in Iceland', { reach: 'national' }),
    'global',
    'IS',
  ],
  [
    'home news that one other country carries',
    carriedIn('US US US GB GB', 'Ohio senator retires'),
    'national',
    'US',
  ],
  [
    'foreign news that only its address places',
    carriedIn('GB', 'Premier opens a tram line', {
      reach: 'national',
      url: 'https://post.example/australia-news/tram-line',
    }),
    'global',
    'AU',
  ],
  [
    'a world body in a national feed',
    carriedIn('US', 'NATO picks a new commander', { reach: 'national' }),
    'global',
    null,
  ],
  [
    'what another country does to this one',
    carriedIn('US US', 'China bars three US firms', { reach: 'national' }),
    'global',
    'US',
  ],
  ['news of two countries', carriedIn('US GB', 'India and Nepal open a railway'), 'global', null],
  ['news of no country', carriedIn('US', 'Astronomers find a new comet'), 'global', null],
  [
    'a town paper’s item',
    carriedIn('GB', 'Leeds library reopens', { reach: 'local', city: 'Leeds' }),
    'local',
    'GB',
  ],
] as const) {
  test(`scope: ${name}`, () => assert.partialDeepStrictEqual(weigh(list), { scope, country }));
}

test('in a large press, a few foreign papers do not make home news global', () => {
  const title = 'Ohio court upholds a fine';
  assert.partialDeepStrictEqual(weigh(carriedIn('GB FR IN', title), 40), {
    scope: 'national',
    country: 'US',
  });
  assert.equal(weigh(carriedIn('US US GB GB FR IN JP CA', title), 40).scope, 'global');

  const url = 'https://post.example/australia-news/tram-fares';
  assert.match(
    weigh(carriedIn('GB GB', 'Sydney tram fares rise', { url }), 40).unfit ?? '',
    /home news/
  );
});

test('in a large press, a lone item is slight unless it is an affair of the nation', () => {
  const titles = ['Senate passes farm bill', 'Ohio diner reopens', 'Astronomers find a comet'];
  assert.deepEqual(
    titles.map((title) => weigh(carriedIn('US', title), 40).isSlight),
    [false, true, true]
  );
  assert.equal(weigh(carriedIn('GB', 'Leeds diner reopens'), 40).isSlight, false);
});

test('a name that fills one country’s news places another country’s report there', () => {
  const abroad = carriedIn('GB', 'Aides say Harlow will pick a judge', { reach: 'national' });
  const names = learnNames(
    carriedIn('US US US US US US US US', 'President Harlow signs an order', { reach: 'national' })
  );
  assert.deepEqual([weigh(abroad).country, weigh(abroad, 12, names).country], ['GB', 'US']);
});

test('a point of the compass is not learned as one country’s name', () => {
  const names = learnNames(carriedIn('US US US US US US US US', 'Crisis deepens in South Korea'));
  const home = carriedIn('GB', 'Trains stop in South West', { reach: 'national' });
  assert.equal(weigh(home, 12, names).country, 'GB');
});

test('in a large press, a stray report in an event is not counted', () => {
  const stray = sampleArticle(8, 'Chile wine exports grow', 'Sales to Japan rose by a tenth.');
  assert.equal(
    weigh([...carriedIn('US GB FR', 'Dam bursts in Chile'), stray], 40).arrivals.length,
    3
  );
});

test('a name inside a longer one, or a common word, is no country', () => {
  assert.deepEqual(
    [...countriesNamed('Tell us about turkey farms in New Mexico and Latin America')],
    ['US']
  );
  assert.deepEqual(
    [...countriesNamed('U.K. and São Paulo officials met South Koreans')],
    ['GB', 'BR', 'KR']
  );
});

test('a sports story is sports whatever the model says', () => {
  const categoryOf = (title: string, fields?: Partial<Article>): string =>
    settleCategory('business', weigh(carriedIn('GB', title, fields)).filed);
  assert.equal(categoryOf('Rovers sell Okafor', { section: 'sports' }), 'sports');
  assert.equal(
    categoryOf('Rovers sell Okafor', { url: 'https://post.example/sport/rovers-sell' }),
    'sports'
  );
  assert.equal(categoryOf('Rovers sell striker Okafor before cup final'), 'sports');
  assert.equal(categoryOf('Alcott beats Lindt 6-4, 7-5 in Brisbane'), 'sports');
  assert.equal(categoryOf('Court rules 6-3 on tariffs'), 'business');
  assert.equal(categoryOf('Arab League agrees on tariffs'), 'business');
});

test('a widely reported turn of world news stays world news', () => {
  const press = {
    publishers: 38,
    countries: 6,
    covered: ['US', 'GB'],
    names: learnNames([]),
    publishersIn: new Map([['US', 19]]),
  };
  const turn = toReports(carriedIn(`${'US '.repeat(11)}GB`, 'Man arrested over Texas dam blast'));
  const scopeAfter = (countries: string) =>
    assess(turn, press, toReports(carriedIn(countries, 'Blast destroys Texas dam'))).scope;
  assert.equal(scopeAfter('US US GB GB FR DE IN IN'), 'global');
  assert.equal(scopeAfter('US US US US US US US GB'), 'national');
});
