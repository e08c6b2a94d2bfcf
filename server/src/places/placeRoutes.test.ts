import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';

import { DAY_MS } from '@evenbrief/core/contract/time';
import { insertArticles } from '@evenbrief/dev/testing/insertArticles';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';
import * as fc from 'fast-check';

import { clusterArticlesJob } from '../clusters/clusterArticlesJob.ts';
import { createApi } from '../createApi.ts';
import { createLog } from '../log.ts';
import { articles } from '../storage/schema/articles.ts';

import type { Headline, Place } from '@evenbrief/core/contract/places';
import type { ArticleFields } from '@evenbrief/dev/testing/insertArticles';

const paper = (publisher: string, city: string, region: string, publisherCountry: string) => ({
  publisher,
  city,
  region,
  publisherCountry,
});
const LAMAR = paper('Lamar Ledger', 'Paris', 'TX', 'US');
const THAMES = paper('Forest City Press', 'London', 'Ontario', 'CA');
const HUDSON = paper('Hudson Daily', 'New York', 'New York', 'US');
const RHINE = paper('Rhine Bulletin', 'Cologne', 'Nordrhein-Westfalen', 'DE');
const HAMLET = paper('Quillby Crier', 'Quillby', 'Vermont', 'US');

const logged: string[] = [];
const context = await createTestContext({
  env: { RATE_LIMIT_PER_MINUTE: '10000' },
  log: createLog('debug', { write: (line) => void logged.push(line) }),
  catalog: [LAMAR, THAMES, HUDSON, RHINE, HAMLET].map(
    ({ publisher, publisherCountry, ...place }, index) => ({
      name: publisher,
      country: publisherCountry,
      feeds: [{ url: `https://paper.example/${index}`, reach: 'local', ...place }],
    })
  ),
});
const api = await createApi(context);
const device = createTestDevice(api);
after(async () => {
  await api.close();
  await context.close();
});

const get = (path: string, query: Record<string, string>) =>
  device.request(`${path}?${new URLSearchParams(query)}`);
const cities = async (q: string): Promise<Place[]> => (await get('/cities', { q })).json().cities;
const label = ({ name, region, country }: Place) => `${name}/${region}/${country}`;
const headlines = async (q: string, region = '', country = ''): Promise<Headline[]> =>
  (await get('/headlines', { q, region, country })).json().headlines;
const titles = async (...query: Parameters<typeof headlines>) =>
  (await headlines(...query)).map(({ title }) => title);
const store = (...list: ArticleFields[]) => insertArticles(context.db, list);
const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS);

describe('GET /cities', () => {
  const spellings = {
    'São Paulo/São Paulo/BR': ['sao paulo', '  SÃO   PAULO ', 'Sa\u0303o Pau'],
    'Munich/Bavaria/DE': ['München', 'muenchen', 'München, Bayern'],
    'Tokyo/Tokyo/JP': ['東京', 'toky'],
    'New York City/New York/US': ['new yo', 'NYC', 'newyork'],
    'Chicago/Illinois/US': ['Chicgo', 'Chciago', 'Chicagoo', 'Xhicago'],
    'St. Louis/Missouri/US': ['saint louis', 'st louis', 'St.Louis', 'ST.LOUIS,MO'],
    'Fort Worth/Texas/US': ['Ft.Worth', 'ft. worth'],
    'Saint Paul/Minnesota/US': ['St.Paul', 'st. paul'],
    'Shanghai/Shanghai/CN': ['s', 'sh'],
    'San Antonio/Texas/US': ['s, texas'],
    'Paris/Île-de-France/FR': ['paris', 'Paris, France', 'paris,fr', 'Paris,'],
    'Paris/Texas/US': ['Paris, Texas', 'paris tx', 'Paris, Tex', 'Paris, Texas, USA'],
    'London/Ontario/CA': ['London, Canada', 'london, on'],
    'Wyoming/Michigan/US': ['Wyoming, MI'],
  };
  for (const [expected, queries] of Object.entries(spellings)) {
    test(`puts ${expected} first`, async () => {
      for (const query of queries)
        assert.equal((await cities(query)).map(label)[0], expected, query);
    });
  }

  test('tells cities of one name apart, by county where they share a region', async () => {
    const labels = (await cities('Woodlawn')).map(label);
    assert.equal(new Set(labels).size, labels.length);
    assert.ok(labels.includes('Woodlawn/Maryland/US'));
    assert.ok(labels.includes("Woodlawn/Prince George's County, Maryland/US"));
  });

  test('knows which have a local publisher, however the catalogue spells them', async () => {
    const covered = async (q: string) =>
      (await cities(q)).filter((city) => city.hasLocalFeed).map(label);
    assert.deepEqual(await covered('paris'), ['Paris/Texas/US']);
    assert.deepEqual(await covered('new york'), ['New York City/New York/US']);
    assert.deepEqual(await covered('köln'), ['Köln/North Rhine-Westphalia/DE']);
  });

  test('finds nothing for a village, nonsense or no text', async () => {
    for (const q of ['Marfa, Texas', 'zzqqxxjj', '%', ' '])
      assert.deepEqual(await cities(q), [], q);
  });
});

describe('GET /headlines', () => {
  beforeEach(() => context.db.delete(articles).execute());

  test('ranks a topic by relevance and age, without opinion or old news', async () => {
    await store(
      { title: 'Grants open for homes', text: 'The grants cover a heat pump.' },
      { title: 'Heat pumps outsell boilers' },
      { title: 'Heat-pump factory opens', publishedAt: daysAgo(0.5) },
      { title: 'Why I love my heat pump', kind: 'opinion' },
      { title: 'Heat pump rules drafted', publishedAt: daysAgo(8) },
      { title: 'Heat wave closes schools' }
    );
    const found = await titles('Heat-pumps');
    assert.equal(found[0], 'Heat pumps outsell boilers');
    assert.deepEqual(found.slice(1).sort(), ['Grants open for homes', 'Heat-pump factory opens']);
  });

  test('reaches back a whole week, and finds nothing for stop words alone', async () => {
    await store(
      { title: 'The kite fair opens', publishedAt: daysAgo(6.99) },
      { title: 'The kite club meets', publishedAt: daysAgo(7.01) }
    );
    assert.deepEqual(await titles('kites'), ['The kite fair opens']);
    assert.deepEqual(await titles('the'), []);
  });

  test('finds a city however the news writes its saint or its hyphens', async () => {
    await store({ title: 'Depot opens in St. Paul' }, { title: 'Kiln relit in Stoke-on-Trent' });
    assert.deepEqual(await titles('Saint Paul', 'Minnesota', 'US'), ['Depot opens in St. Paul']);
    assert.deepEqual(await titles('Stoke on Trent', '', 'GB'), ['Kiln relit in Stoke-on-Trent']);
  });

  test('a topic means its own words, however much news shares their stem', async () => {
    await store(
      ...Array.from({ length: 160 }, (_, bill) => ({ title: `Bill ${bill} heads to House` })),
      { title: 'City approves housing plan', publishedAt: daysAgo(3) },
      { title: 'Rhinos and other animals counted' },
      { title: 'Animation studio opens' },
      { title: 'Trains delayed by snow' },
      { title: 'Nurses get more training' }
    );
    assert.deepEqual(await titles('housing'), ['City approves housing plan']);
    assert.deepEqual(await titles('animation'), ['Animation studio opens']);
    assert.deepEqual(await titles('training'), ['Nurses get more training']);
  });

  test('an abbreviation is found, and the pronoun of the same letters is not', async () => {
    await store(
      { title: 'WHO approves a vaccine' },
      { title: 'Hospital IT fails' },
      { title: 'Man who found a vaccine vial says it was empty', text: 'A WHOLE UNIT was lost.' }
    );
    for (const topic of ['WHO', 'who', 'WHO vaccines'])
      assert.deepEqual(await titles(topic), ['WHO approves a vaccine'], topic);
    assert.deepEqual(await titles('IT'), ['Hospital IT fails']);
  });

  test('news of the place comes before newer news that only names it', async () => {
    await store(
      { title: 'Paris Wildcats player grades', ...LAMAR },
      { title: 'Late goal lifts Paris', url: 'https://paper.example/sports/1', ...LAMAR },
      { title: 'Paris council raises its tax', publishedAt: daysAgo(2), ...LAMAR }
    );
    assert.equal((await titles('Paris', 'Texas', 'US'))[0], 'Paris council raises its tax');
  });

  test('keeps the symbols of a topic', async () => {
    await store({ title: 'Committee adopts new C++ standard' }, { title: 'Vitamin C trial ends' });
    assert.deepEqual(await titles('c++'), ['Committee adopts new C++ standard']);
  });

  test('lists a reprinted report once, and a second newsroom’s too', async () => {
    const text =
      'The ferry operator will add two daily crossings from May, its director said on Monday.';
    await store(
      { title: 'Ferry adds crossings', text },
      { title: 'Ferry Adds Crossings - Coast Post', publisher: 'Coast Post' },
      { title: 'More sailings from May', text: `(AP) ${text}`, publisher: 'Bay Times' },
      { title: 'Islanders get a later ferry', text: 'The last boat will leave at nine.' }
    );
    const found = await titles('ferry');
    assert.equal(found.length, 2);
    assert.ok(found.includes('Islanders get a later ferry'));
  });

  test('gives whole sentences, word for word, as the excerpt', async () => {
    const text = 'The “Alder” farms of Dr. Moss picked 1,200 crates this year. '.repeat(20);
    await store({ title: 'Orchard ends harvest', text });
    const [{ excerpt }] = await headlines('orchard');
    assert.ok(text.startsWith(excerpt) && excerpt.endsWith('year.'));
    assert.ok(excerpt.length > 500 && excerpt.length <= 600);
  });

  test('leaves out muted publishers, so that their reprint does not hide another', async () => {
    await store(
      { title: 'Chess final drawn', publisher: 'Bay Times' },
      { title: 'Chess final drawn', publishedAt: daysAgo(1) }
    );
    const reader = createTestDevice(api);
    await reader.saveProfile({ mutes: [{ kind: 'publisher', value: 'Bay Times' }] });
    const { headlines: found, mutedCount } = (await reader.request('/headlines?q=chess')).json();
    assert.equal(mutedCount, 1);
    assert.deepEqual(
      found.map(({ publisher }) => publisher),
      ['Meridian Wire']
    );
  });

  test('Paris, Texas does not get France, nor France Texas', async () => {
    await store(
      { title: 'Paris council repaves the square', ...LAMAR },
      { title: 'Storm damages homes', text: 'Hail fell in Paris, Texas, on Monday.' },
      { title: 'Metro line opens in Paris' },
      { title: 'Talks end', text: 'After a meeting in Paris, U.S. officials flew home.' },
      { title: 'Paris Hilton opens a hotel in Texas' }
    );
    assert.deepEqual(await titles('Paris', 'Texas', 'US'), [
      'Paris council repaves the square',
      'Storm damages homes',
    ]);
    assert.deepEqual(await titles('paris', 'Ile-de-France', 'fr'), [
      'Metro line opens in Paris',
      'Talks end',
    ]);
  });

  test('a large city with no feed gets the news that names it, and not its namesake’s', async () => {
    await store(
      { title: 'London adds night buses', publisherCountry: 'GB' },
      { title: 'London library extends its hours', ...THAMES },
      { title: 'Plant to open in London, Ont.', publisherCountry: 'CA' }
    );
    assert.deepEqual(await titles('London', 'England', 'GB'), ['London adds night buses']);
    assert.deepEqual(await titles('London', 'Ontario', 'CA'), [
      'London library extends its hours',
      'Plant to open in London, Ont.',
    ]);
  });

  test('a word, a person, a country or a longer name is not the city', async () => {
    await store(
      { title: 'Reading scores fall', publisherCountry: 'GB' },
      { title: 'Station reopens in Reading', publisherCountry: 'GB' },
      { title: 'Austin visits troops', text: 'Lloyd Austin landed on Monday.' },
      { title: 'Banks reopen in Lebanon' },
      { title: 'Rents rise in New York' }
    );
    assert.deepEqual(await titles('Reading', 'England', 'GB'), ['Station reopens in Reading']);
    assert.deepEqual(await titles('Austin', 'Texas', 'US'), []);
    assert.deepEqual(await titles('Lebanon', 'Tennessee', 'US'), []);
    assert.deepEqual(await titles('York', 'England', 'GB'), []);
  });

  test('the catalogue’s and the gazetteer’s spellings meet', async () => {
    await store(
      { title: 'Ferry pier reopens', ...HUDSON },
      { title: 'Rents rise in New York' },
      { title: 'Bridge closes for repairs', ...RHINE }
    );
    assert.deepEqual(await titles('New York City', 'New York', 'US'), [
      'Ferry pier reopens',
      'Rents rise in New York',
    ]);
    assert.deepEqual(await titles('Köln', 'North Rhine-Westphalia', 'DE'), [
      'Bridge closes for repairs',
    ]);
  });

  test('a one-paper town gets its news, even if it is too small for the gazetteer', async () => {
    await store({ title: 'School roof mended', ...HAMLET });
    assert.deepEqual(await titles('quillby', 'Vermont', 'US'), ['School roof mended']);
  });

  test('a city that is given in the query alone gets its own paper’s news too', async () => {
    await store({ title: 'School roof mended', ...HAMLET }, { title: 'Pool reopens', ...LAMAR });
    assert.deepEqual(await titles('quillby'), ['School roof mended']);
    assert.deepEqual(await titles('Paris, Texas'), ['Pool reopens']);
    assert.deepEqual(await titles('Paris'), []);
  });

  test('a national item in a local feed is not the city’s', async () => {
    const recall = 'Norvik Motors recalled 410,000 pickup trucks over a faulty brake hose.';
    await store(
      { title: 'Library adds Sunday hours', ...LAMAR },
      { title: 'Congress funds a bypass for Paris', ...LAMAR },
      { title: 'Senate passes farm bill', ...LAMAR },
      { title: 'Earthquake shakes northern Japan', ...LAMAR },
      { title: 'Airline cuts routes', text: 'ATLANTA (AP) — An airline cut routes.', ...LAMAR },
      { title: 'Lottery prize unclaimed', url: 'https://paper.example/nation-world/1', ...LAMAR },
      { title: 'Chain to close 90 shops', ...LAMAR },
      { title: 'Chain to close 90 shops', ...HUDSON },
      { title: 'Norvik recalls pickup trucks', text: recall, ...LAMAR },
      { title: 'Norvik Motors recalls 410,000 pickup trucks', text: recall }
    );
    while (await clusterArticlesJob.isDue(context)) await clusterArticlesJob.run(context);
    assert.deepEqual(await titles('Paris', 'Texas', 'US'), [
      'Congress funds a bypass for Paris',
      'Library adds Sunday hours',
    ]);
  });
});

test('any text is a safe query, and none is logged', async () => {
  await store({ title: 'Rents rise in New York' });
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom("'; --", '\0', ':*', '& | ! <->', '\\', '(', '%', ',', 'New York', 'wombat')
  );
  const text = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(' '));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('/cities', '/headlines'),
      text,
      text,
      async (path, q, region) => {
        assert.equal((await get(path, { q, region })).statusCode, 200);
      }
    ),
    { seed: 5, numRuns: 150 }
  );

  const tooLong = await get('/headlines', { q: 'wombat '.repeat(40) });
  assert.equal(tooLong.statusCode, 400);
  assert.match(tooLong.json().error.message, /^q: .*200/);
  assert.doesNotMatch(logged.join(''), /wombat/);
});
