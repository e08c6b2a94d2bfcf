import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { rssDocument, startFeedServer } from './feedServer.ts';

import type { FeedServer } from './feedServer.ts';
import type { CatalogPublisher } from '@evenbrief/server/catalog/catalog';
import type { ServerResponse } from 'node:http';

const OPENING = '<?xml version="1.0"?><rss version="2.0"><channel><title>News</title>';
const CLOSING = '</channel></rss>';
const ONE_MEGABYTE = Buffer.alloc(1_000_000, ' ');

function pour(response: ServerResponse, megabytes: number): void {
  function* chunks(): Generator<Buffer> {
    for (let sent = 0; sent < megabytes; sent++) yield ONE_MEGABYTE;
  }
  Readable.from(chunks()).pipe(response);
}

function entityBomb(): string {
  const entities = Array.from(
    { length: 10 },
    (_, level) => `<!ENTITY e${level} "${level ? `&e${level - 1};`.repeat(10) : 'ha'}">`
  );
  return `<!DOCTYPE rss [${entities.join('')}]><rss version="2.0"><channel><item><title>&e9;</title><link>https://bad.example/1</link></item>${CLOSING}`;
}

const FAULTS = {
  hanging: () => undefined,
  trickling(response) {
    response.write(OPENING);
    const drip = setInterval(() => response.write(' '), 200);
    response.on('close', () => clearInterval(drip));
  },
  endless: (response) => pour(response, Infinity),
  huge: (response) => pour(response.writeHead(200, { 'Content-Length': 200_000_000 }), 200),
  'gzip-bomb': (response) =>
    response
      .writeHead(200, { 'Content-Encoding': 'gzip' })
      .end(Buffer.concat(Array<Buffer>(1000).fill(gzipSync(ONE_MEGABYTE)))),
  'entity-bomb': (response) => response.end(entityBomb()),
  'too-many-items': (response) => response.end(OPENING + '<item></item>'.repeat(50_000) + CLOSING),
  malformed: (response) => response.end(`${OPENING}<item><title>Council vot`),
  'cut-off': (response) => response.write(rssDocument([]).slice(0, 60), () => response.destroy()),
  empty: (response) => response.end(),
  challenge: (response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/html' })
      .end('<!DOCTYPE html><title>Just a moment</title><body>Checking your browser.</body>'),
  forbidden: (response) => response.writeHead(403).end(),
  'server-error': (response) => response.writeHead(500).end(),
  'redirect-loop': (response) => response.writeHead(302, { Location: '/redirect-loop' }).end(),
} satisfies Record<string, (response: ServerResponse) => unknown>;

export type FeedFault = keyof typeof FAULTS;

interface BadFeeds extends FeedServer {
  urls: Record<FeedFault, string>;
  /** A catalogue entry that lists them all. */
  publisher: CatalogPublisher;
}

/** A feed server with one feed for each way of misbehaving. Healthy ones can be added to it. */
export async function startBadFeeds(): Promise<BadFeeds> {
  const server = await startFeedServer();
  const urls = Object.fromEntries(
    Object.entries(FAULTS).map(([name, answer]) => [
      name,
      server.serve(`/${name}`, (_request, response) => answer(response)),
    ])
  ) as BadFeeds['urls'];
  const feeds = Object.values(urls).map((url) => ({ url, reach: 'global' as const }));
  return { ...server, urls, publisher: { name: 'The Daily Fault', country: 'US', feeds } };
}
