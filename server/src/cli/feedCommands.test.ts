import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { rssDocument } from '@evenbrief/dev/testing/feedServer';
import { FERRY_ITEM, startPollingRig } from '@evenbrief/dev/testing/pollingRig';

import { loadCatalog } from '../catalog/catalog.ts';

const { context, server, addFeed, pollAfter, stop } = await startPollingRig();
after(stop);
const { MEDIA_DIR: folder, DATABASE_URL } = context.settings;
const CATALOG_FILE = join(folder, 'publishers.json');
const working = addFeed('/rss', [FERRY_ITEM]);
const failing = addFeed('/barred', (_request, response) => response.writeHead(403).end());
await writeFile(CATALOG_FILE, JSON.stringify(context.catalog));

function admin(args: string[], settings = {}): Promise<{ code: unknown; output: string }> {
  const env = { CATALOG_FILE, FEED_PRIVATE_HOSTS: '127.0.0.1', ...settings };
  const command = [join(import.meta.dirname, 'admin.ts'), 'feeds', ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr })
    );
  });
}

test('preview prints a line for each input, with no database', async () => {
  const file = join(folder, 'feed.xml');
  await writeFile(file, rssDocument([{ title: 'Bridge reopens', link: FERRY_ITEM.link }]));
  const { code, output } = await admin(['preview', failing, working, 'none.xml', file, '--json']);
  assert.deepEqual(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    [
      { error: 'The feed answered 403 Forbidden.' },
      {
        items: [
          { title: FERRY_ITEM.title, url: FERRY_ITEM.link, publishedAt: '2025-03-04T09:30:00Z' },
        ],
      },
      { error: 'The feed is neither a file nor an http(s) address.' },
      { items: [{ title: 'Bridge reopens', url: FERRY_ITEM.link, publishedAt: null }] },
    ]
  );
  assert.equal(code, 1);
});

test('check and health list failing and silent feeds', async () => {
  const check = await admin(['check']);
  assert.match(check.output, /failing.*\/barred\n {2}answered 403.*\nsilent.*\/rss\n/);
  assert.equal(check.code, 1);

  await pollAfter(0);
  const { output } = await admin(['health'], { DATABASE_URL });
  assert.match(output, /failing.*\/barred\n {2}answered 403.*\n {2}last success: never/);
  assert.match(output, /silent.*\/rss\n {2}last success: 2025-03-04T12:00/);
});

test('check writes a catalogue without the dead feeds, and with the moved ones followed', async () => {
  const status =
    (code: number, headers = {}) =>
    (_request, response) =>
      response.writeHead(code, headers).end();
  const fresh = [{ ...FERRY_ITEM, pubDate: new Date().toUTCString() }];
  const [current, moved] = [server.serve('/current', fresh), server.serve('/moved', fresh)];
  const urls = [
    server.serve('/merged', status(301, { Location: current })),
    current,
    server.serve('/old', status(301, { Location: moved })),
    failing,
    server.serve('/frozen', [FERRY_ITEM]),
    server.serve('/gone', status(404)),
    server.serve('/page', (_request, response) =>
      response.end('<html><body>Welcome</body></html>')
    ),
  ];
  const [list, given, mended] = ['list.csv', 'given.json', 'mended.json'].map((name) =>
    join(folder, name)
  );
  await writeFile(
    list,
    ['name,url', ...urls.map((url, index) => `Paper ${index},${url}`)].join('\n')
  );
  await writeFile(given, (await admin(['import', list, '--country', 'GB'])).output);

  const { output } = await admin(['check', '--write', mended], { CATALOG_FILE: given });
  assert.match(output, /\/frozen\n.*\n {2}dead: frozen/);
  assert.deepEqual(
    (await loadCatalog(mended)).map(({ name, feeds }) => [name, feeds[0].url]),
    [
      ['Paper 1', current],
      ['Paper 2', moved],
      ['Paper 3', failing],
    ]
  );
  assert.ok(
    (await admin(['export'], { CATALOG_FILE: mended })).output.includes(`xmlUrl="${moved}"`)
  );

  const offline = await admin(['check', '--write', mended], {
    CATALOG_FILE: given,
    FEED_PRIVATE_HOSTS: '',
  });
  assert.match(offline.output, /nothing was written/);
  assert.equal((await loadCatalog(mended)).length, 3);
});
