import { threadSchema } from '@evenbrief/core/contract/story';
import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { and, desc, eq, isNull } from 'drizzle-orm';

import { ApiError } from '../http/errors.ts';
import { createMutesLookup } from '../http/readers.ts';
import { idParamsSchema } from '../http/route.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyFromRow } from '../storage/storyRows.ts';
import { sourcesQuerySchema } from './storyRoutes.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';

/** Ten a day for the 30 days that are kept. A longer thread gives its newest. */
const MAX_STORIES = 300;

export function registerThreadRoutes(api: Api, { db, now }: Context): void {
  const mutesOf = createMutesLookup(db);
  api.get(
    '/threads/:id',
    {
      schema: {
        summary:
          'The stories of one running subject, oldest first, without what the reader has muted',
        params: idParamsSchema,
        querystring: sourcesQuerySchema,
        response: { 200: threadSchema },
      },
    },
    async ({ params, query, reader }) => {
      const rows = await db
        .select()
        .from(stories)
        .where(and(eq(stories.threadId, params.id), isNull(stories.withdrawnAt)))
        .orderBy(desc(stories.publishedAt), desc(stories.id))
        .limit(MAX_STORIES);
      const told = rows.toReversed().map((row) => storyFromRow(row, now()));
      const thread = told[0]?.thread;
      if (!thread) throw new ApiError(404, 'There is no such thread.');
      const { filter } = await mutesOf(reader);
      const unmuted =
        query.sources === 'all'
          ? told.filter((story) => filter.apply(story))
          : applyMutes(told, filter);
      return { ...thread, stories: unmuted };
    }
  );
}
