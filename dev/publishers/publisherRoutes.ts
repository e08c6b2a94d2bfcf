import etag from '@fastify/etag';
import { escapeUTF8 as escape } from 'entities';

import { sendPage } from '../server/sendPage.ts';
import { FEED_DOCUMENTS } from './feedDocuments.ts';
import { feedUrl } from './newsstand.ts';

import type { Newsstand } from './newsstand.ts';
import type { FastifyInstance } from 'fastify';

const NOTICE =
  'This article is fiction. The publisher, the organisations and the events were invented for developing Evenbrief.';

export async function publisherRoutes(
  app: FastifyInstance,
  { newsstand }: { newsstand: Newsstand }
): Promise<void> {
  await app.register(etag);

  app.get<{ Params: { id: string } }>('/feeds/:id', (request, reply) => {
    const feed = newsstand.feed(request.params.id);
    if (!feed) return reply.callNotFound();
    const origin = `http://${request.host}`;
    const items = newsstand
      .read(feed.id)
      .map((item) => (item.link.startsWith('/') ? { ...item, link: origin + item.link } : item));
    const { type, write } = FEED_DOCUMENTS[feed.format];
    return reply
      .type(`${type}; charset=utf-8`)
      .send(write({ title: feed.publisher, url: feedUrl(origin, feed.id), items }));
  });

  app.get<{ Params: { '*': string } }>('/articles/*', (request, reply) => {
    const item = newsstand.item(`/articles/${request.params['*']}`);
    const feed = item && newsstand.feed(item.feedId);
    if (!item || !feed) return reply.callNotFound();
    const date = item.publishedAt.toLocaleString('en', { dateStyle: 'long', timeStyle: 'short' });
    return sendPage(reply, {
      site: feed.publisher,
      notice: NOTICE,
      title: item.title,
      html: `<small>${escape(item.byline ?? feed.publisher)}, ${date}</small>${item.html}`,
    });
  });
}
