import { negotiate } from '@fastify/accept-negotiator';

import { createBodyCache } from './pageBodies.ts';
import { createPageCache } from './pageCache.ts';

import type { Context } from '../services.ts';
import type { Encoding } from './pageBodies.ts';
import type { LoadPage } from './pageCache.ts';
import type { FastifyReply } from 'fastify';

interface PageRequest {
  /** Equal names must mean equal pages. */
  name: string;
  load: LoadPage;
  sources: 'unmuted' | 'all';
}

/** Sets the reply's headers and gives its body. The route must not compress it again. */
export type SendPage = (
  reply: Pick<FastifyReply, 'request' | 'header' | 'headers'>,
  page: PageRequest
) => Promise<Buffer>;

/** Days and threads share these caches, and so their limits on memory. */
export function createPageSender(context: Context): SendPage {
  const pageFor = createPageCache(context);
  const bodyFor = createBodyCache(context.db);

  return async (reply, { name, load, sources }) => {
    const { reader, headers } = reply.request;
    const cached = await pageFor(name, reader.storyChanges, load);
    const offered: Encoding[] = reader.mutesKey ? ['gzip'] : ['br', 'gzip'];
    const encoding = negotiate(headers['accept-encoding'] ?? '', offered) ?? 'identity';
    const { etag, bytes } = await bodyFor(cached, reader, encoding, sources === 'all');
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    reply.headers({
      'content-type': 'application/json; charset=utf-8',
      vary: 'accept-encoding',
      etag,
    });
    return bytes;
  };
}
