import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { catalogAsJson, loadCatalog } from './catalog.ts';
import { importFeeds } from './importFeeds.ts';
import { writeOpml } from './opml.ts';

const folder = await mkdtemp(join(tmpdir(), 'evenbrief-import-'));
const file = join(folder, 'list');
after(() => rm(folder, { recursive: true }));

async function read(content: string | Buffer, options = {}) {
  await writeFile(file, content);
  return JSON.parse(catalogAsJson(await importFeeds(file, options)));
}

const CSV = `name,url,country,city
"Café Post, The",https://cafe.example/rss,GB,
Isle Echo,https://echo.example/rss,IE,Cork
`;
const CATALOG = [
  {
    name: 'Café Post, The',
    country: 'GB',
    feeds: [{ url: 'https://cafe.example/rss', reach: 'national' }],
  },
  {
    name: 'Isle Echo',
    country: 'IE',
    feeds: [{ url: 'https://echo.example/rss', reach: 'local', city: 'Cork' }],
  },
];

test('a spreadsheet reads the same however it was saved', async () => {
  const messy = `sep=;\r\nOur feeds, January;;;;\r\n;;;;\r
 Country ;Notes;Feed URL;PUBLISHER;Town\r
United Kingdom;"two\nlines";cafe.example/rss;Café Post, The;\r
;;;;\r
irl;; feed:https://echo.example/rss ;Isle Echo;Cork\r
IE;again;https://echo.example/rss;Isle Echo;Cork`;
  const tabs = CSV.replace(/,(?! )/g, '\t');
  for (const content of [CSV, `\uFEFF${CSV}`, messy, Buffer.from(`\uFEFF${tabs}`, 'utf16le')]) {
    assert.deepEqual(await read(content), CATALOG);
  }
  await assert.rejects(read(Buffer.from(CSV, 'latin1')), /--encoding windows-1252/);
  assert.deepEqual(await read(Buffer.from(CSV, 'latin1'), { encoding: 'windows-1252' }), CATALOG);
});

test("a feed reader's OPML gives one publisher for the feeds of one site", async () => {
  const opml = `<?xml version="1.0"?><opml version="1.0"><body><outline text="News">
    <outline text="World | Post &amp; Echo" xmlUrl="https://post.example/w?a=1&amp;b=2"/>
    <outline text="Deeper"><outline title="Post &amp; Echo - Sport" xmlurl="https://post.example/s"/></outline>
    <outline text="Isle Echo" type="rss" xmlUrl="https://host.example/echo"/>
    <outline text="Dale News" type="rss" xmlUrl="https://host.example/dale"/>
    <outline text="A bookmark" type="link" url="https://post.example/"/>
  </outline></body></opml>`;
  const catalog = await read(opml, { country: 'uk' });
  assert.deepEqual(
    catalog.map(({ name }) => name),
    ['Post & Echo', 'Isle Echo', 'Dale News']
  );
  assert.deepEqual(catalog[0], {
    name: 'Post & Echo',
    country: 'GB',
    feeds: [
      { url: 'https://post.example/w?a=1&b=2', reach: 'national', section: 'world' },
      { url: 'https://post.example/s', reach: 'national', section: 'sport' },
    ],
  });
  await assert.rejects(read(opml), /names no countries.*--country/);
  await assert.rejects(read(opml.slice(0, 200), { country: 'GB' }), /cut off/);
});

test('the shipped catalogue comes back whole from its export', async () => {
  const catalog = await loadCatalog(join(import.meta.dirname, '../../catalog/publishers.json'));
  assert.deepEqual(await read(writeOpml(catalog)), JSON.parse(catalogAsJson(catalog)));
});

test('each mistake names its row, and a wrong kind of file is named', async () => {
  await assert.rejects(read(`${CSV}Dale News,,GB\n,https://dale.example,Narnia`), {
    message: [
      `${file}: row 4 (Dale News): url is missing`,
      `${file}: row 5: name is missing`,
      `${file}: row 5: country must be a two-letter country code, such as GB`,
    ].join('\n'),
  });
  await assert.rejects(read('Isle Echo,https://echo.example/rss'), /no row of headings/);
  await assert.rejects(read('PK\x03\x04\x14\0\0'), /is a workbook/);
  await assert.rejects(read('<rss></rss>'), /is XML, not OPML or CSV/);
});

test('an OPML or CSV file that is given as the catalogue is named as such', async () => {
  for (const [format, content] of [
    ['CSV', CSV],
    ['OPML', writeOpml(CATALOG)],
  ]) {
    await writeFile(file, content);
    await assert.rejects(loadCatalog(file), new RegExp(`is ${format}, .*feeds import`));
  }
});
