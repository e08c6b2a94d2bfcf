import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { rssDocument } from '@evenbrief/dev/testing/feedServer';
import { FERRY_ITEM, startPollingRig } from '@evenbrief/dev/testing/pollingRig';

const { context, addFeed, pollAfter, stop } = await startPollingRig();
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
