import { threadSchema } from '@evenbrief/core/contract/story';
import { and, desc, eq, isNull } from 'drizzle-orm';

import { ApiError } from '../http/errors.ts';
import { idParamsSchema } from '../http/route.ts';
import { stories } from '../storage/schema/stories.ts';
import { sourcesQuerySchema } from './storyRoutes.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { LoadPage } from './pageCache.ts';
import type { SendPage } from './sendPage.ts';
import type { z } from 'zod';

/** Ten a day for the 30 days that are kept. A longer thread gives its newest. */
const MAX_STORIES = 300;

async function loadThread(db: Database, id: string): ReturnType<LoadPage> {
  const newest = await db
    .select()
    .from(stories)
    .where(and(eq(stories.threadId, id), isNull(stories.withdrawnAt)))
    .orderBy(desc(stories.publishedAt), desc(stories.id))
    .limit(MAX_STORIES);
  const rows = newest.toReversed();
  const [oldest] = rows;
  if (!oldest) throw new ApiError(404, 'There is no such thread.');
  return { rows, fields: { id, title: oldest.threadTitle ?? '' } };
}

export function registerThreadRoutes(api: Api, { db }: Context, sendPage: SendPage): void {
  api.get<{
    Params: z.output<typeof idParamsSchema>;
    Querystring: z.output<typeof sourcesQuerySchema>;
    Reply: Buffer;
  }>(
    '/threads/:id',
    {
      compress: false,
      schema: {
        summary:
          'The stories of one running subject, oldest first, without what the reader has muted',
        params: idParamsSchema,
        querystring: sourcesQuerySchema,
        response: { 200: threadSchema },
      },
    },
    async ({ params: { id }, query: { sources } }, reply) =>
      sendPage(reply, { name: `thread ${id}`, load: () => loadThread(db, id), sources })
  );
}
