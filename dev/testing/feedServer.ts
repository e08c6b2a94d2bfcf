import { once } from 'node:events';
import { createServer } from 'node:http';

import type { IncomingHttpHeaders, RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

interface TestItem {
  title?: string;
  link?: string;
  guid?: string;
  description?: string;
  pubDate?: string;
  category?: string;
}

export interface FeedServer {
  /** Host and port, for FEED_PRIVATE_HOSTS. */
  host: string;
  requests: { path: string; headers: IncomingHttpHeaders }[];
  /** Answers `path` this way from now on, and returns its address. */
  serve(path: string, answer: TestItem[] | RequestListener): string;
  stop(): Promise<void>;
}

export function rssDocument(items: TestItem[]): string {
  const escape = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const elements = (item: TestItem): string =>
    Object.entries(item)
      .map(([name, text]) => (text ? `<${name}>${escape(text)}</${name}>` : ''))
      .join('');
  const body = items.map((item) => `<item>${elements(item)}</item>`).join('\n');
  return `<?xml version="1.0"?>\n<rss version="2.0"><channel><title>News</title>\n${body}\n</channel></rss>`;
}

/** A publisher on loopback whose feeds a test writes. */
export async function startFeedServer(): Promise<FeedServer> {
  const answers = new Map<string, TestItem[] | RequestListener>();
  const requests: FeedServer['requests'] = [];
  const server = createServer((request, response) => {
    const { url: path = '', headers } = request;
    requests.push({ path, headers });
    const answer = answers.get(path);
    if (typeof answer === 'function') answer(request, response);
    else if (answer) response.end(rssDocument(answer));
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    host,
    requests,
    serve(path, answer) {
      answers.set(path, answer);
      return `http://${host}${path}`;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
