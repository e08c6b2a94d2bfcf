import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { SetupError } from '../setupError.ts';
import { catalogFeeds, coveredCountries, loadCatalog } from './catalog.ts';

const folder = await mkdtemp(join(tmpdir(), 'evenbrief-catalog-'));
const file = join(folder, 'publishers.json');
after(() => rm(folder, { recursive: true }));

async function load(content: string | Buffer) {
  await writeFile(file, content);
  return loadCatalog(file);
}

test('a messy catalogue loads like a clean one', async () => {
  const catalog = await load(`\uFEFF[
    // Our papers
    {"Name": " Harbour  Post ", "country": "uk", "owner": "ignored",
     "feeds": [{"URL": " HTTPS://Harbour.example/rss ", "reach": "National"},]},
    {"name": "harbour post", "country": "GB", "commentary": true,
     "feeds": [{"url": "https://harbour.example/views", "reach": "global"}]}]`);
  const feeds = [
    { url: 'https://harbour.example/rss', reach: 'national' },
    { url: 'https://harbour.example/views', reach: 'global', commentary: true },
  ];
  assert.deepEqual(catalog, [{ name: 'Harbour Post', country: 'GB', feeds }]);
  assert.deepEqual(coveredCountries(catalog), ['GB']);
});

test('each mistake gets one line that says where it is', async () => {
  const feeds = [{ url: 'ftp://harbour.example', reach: 'regional' }];
  const error = await load(
    JSON.stringify([
      { name: 'Post', country: 'Wales', feeds },
      { country: 'GB', feeds: [] },
    ])
  ).catch((reason: unknown) => reason);
  assert.ok(error instanceof SetupError);
  assert.deepEqual(error.message.replaceAll(`CATALOG_FILE ${file}: `, '').split('\n'), [
    'publisher 1 (Post): country must be a two-letter country code, such as GB',
    'publisher 1 (Post), feed 1: url must be an http(s) address with no user name or password',
    'publisher 1 (Post), feed 1: reach must be global, national or local',
    'publisher 2: name is missing',
  ]);
  await assert.rejects(load('[\n{"name" "Post"}]'), /not valid JSON .* at 2:9/);
  await assert.rejects(load('{}'), /must be a JSON array/);
  await assert.rejects(load(Buffer.from('["Café"]', 'latin1')), /Save it as UTF-8/);
  await assert.rejects(loadCatalog(join(folder, 'none.json')), /no such file/);
});

test('the shipped catalogue has three publishers or more in every covered country', async () => {
  const catalog = await loadCatalog(join(import.meta.dirname, '../../catalog/publishers.json'));
  const countries = coveredCountries(catalog);
  assert.ok(countries.length >= 20);
  for (const code of countries) {
    assert.ok(catalog.filter(({ country }) => country === code).length >= 3, code);
  }
  const feeds = catalog.flatMap((publisher) => publisher.feeds);
  assert.equal(catalogFeeds(catalog).length, feeds.length, 'no address is listed twice');
  assert.deepEqual(
    feeds.filter(({ reach, city }) => reach === 'local' && !city),
    []
  );
});
