import assert from 'node:assert/strict';
import dns from 'node:dns';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, mock, test } from 'node:test';

import { rssDocument, startFeedServer } from '@evenbrief/dev/testing/feedServer';

import { readSettings } from '../../settings.ts';
import { fetchFeed } from './fetchFeed.ts';

// No name is really looked up, and the proxy answers by itself, so nothing leaves this machine.
const ADDRESSES = {
  '127.0.0.1': '127.0.0.1',
  'harbour.example': '172.32.0.1',
  'inside.example': '127.0.0.1',
};
mock.method(dns, 'lookup', (name, { all }, done) => {
  const address = ADDRESSES[name];
  if (!address) done(Object.assign(new Error('no such name'), { code: 'ENOTFOUND' }));
  else process.nextTick(done, null, all ? [{ address, family: 4 }] : address, 4);
});

const asked: string[] = [];
const proxy = createServer(({ url = '' }, response) => {
  asked.push(url);
  const Location = new URL(url).searchParams.get('to');
  if (Location) response.writeHead(302, { Location }).end();
  else response.end(rssDocument([]));
}).on('connect', ({ url, headers }, socket) => {
  asked.push(`CONNECT ${url} ${headers['proxy-authorization']}`);
  socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
});
await once(proxy.listen(0, '127.0.0.1'), 'listening');
const own = await startFeedServer();
beforeEach(() => void (asked.length = own.requests.length = 0));
after(() => Promise.all([proxy.close().closeAllConnections(), own.stop()]));

const proxyHost = `127.0.0.1:${proxy.address().port}`;
const settingsWith = (env) => readSettings({ DATABASE_URL: 'postgres://', ...env });

test('feeds go through the proxy, also where only it can resolve names', async () => {
  const settings = settingsWith({ https_proxy: `reader:secret@${proxyHost}` });
  const addresses = ['http://harbour.example/rss', 'http://unresolved.example/rss'];
  for (const address of addresses) assert.ok((await fetchFeed(address, settings)).feed);
  await assert.rejects(
    fetchFeed('https://harbour.example/rss', settings),
    /Proxy response \(403\)/
  );
  assert.deepEqual(asked, [
    ...addresses,
    `CONNECT harbour.example:443 Basic ${btoa('reader:secret')}`,
  ]);
});

test('the proxy is never asked for a private address', async () => {
  const settings = settingsWith({ HTTPS_PROXY: `http://${proxyHost}` });
  const byNumber = own.serve('/rss', []);
  const redirected = `http://harbour.example/?to=${byNumber}`;
  const byName = ['localhost', 'inside.example', 'wiki', 'wiki.internal.'].map((name) =>
    byNumber.replace('127.0.0.1', name)
  );
  for (const address of [byNumber, ...byName, redirected]) {
    await assert.rejects(fetchFeed(address, settings), /private address/, address);
  }
  assert.deepEqual([asked, own.requests], [[redirected], []]);
});

test('NO_PROXY hosts are reached directly, and only if they may be reached at all', async () => {
  const env = { HTTPS_PROXY: proxyHost, NO_PROXY: '127.0.0.1' };
  const address = own.serve('/rss', []);
  await assert.rejects(fetchFeed(address, settingsWith(env)), /private address/);
  await fetchFeed(address, settingsWith({ ...env, FEED_PRIVATE_HOSTS: own.host }));
  assert.deepEqual([asked, own.requests.length], [[], 1]);
});
