import { countrySchema, daySchema } from '@evenbrief/core/contract/fields';
import { readerScopeSchema } from '@evenbrief/core/contract/profile';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { storiesPageSchema, storySchema } from '@evenbrief/core/contract/story';
import { availableCoverage } from '@evenbrief/core/filtering/scope';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { z } from 'zod';

import { coveredCountries } from '../catalog/catalog.ts';
import { ApiError } from '../http/errors.ts';
import { createMutesLookup } from '../http/readers.ts';
import { idParamsSchema, timeZoneSchema } from '../http/route.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyFromRow } from '../storage/storyRows.ts';
import { survivorId } from '../storage/survivorId.ts';
import { loadDay } from './dayPages.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';
import type { SendPage } from './sendPage.ts';

export const sourcesQuerySchema = z.object({
  sources: z
    .enum(['unmuted', 'all'])
    .default('unmuted')
    .describe("`all` leaves a muted publisher's lines in a story that others report too"),
});

const storiesQuerySchema = sourcesQuerySchema.extend({
  day: daySchema.pipe(z.string().regex(/^[12]/, 'must be in the years 1000 to 2999')).optional(),
  scope: z.string().trim().toLowerCase().pipe(readerScopeSchema).default('both'),
  country: countrySchema.default(WORLD),
  tz: timeZoneSchema,
});

export function registerStoryRoutes(api: Api, context: Context, sendPage: SendPage): void {
  const { db } = context;
  const countries = coveredCountries(context.catalog);
  const mutesOf = createMutesLookup(db);

  api.get<{ Querystring: z.output<typeof storiesQuerySchema>; Reply: Buffer }>(
    '/stories',
    {
      compress: false,
      schema: {
        summary: "One day's stories, newest first, without what the reader has muted",
        querystring: storiesQuerySchema,
        response: { 200: storiesPageSchema },
      },
    },
    async ({ query }, reply) => {
      const day =
        query.day ?? DateTime.fromJSDate(context.now(), { zone: query.tz }).toFormat('yyyy-MM-dd');
      const choice = { ...availableCoverage(query, countries), day, zone: query.tz };
      const name = `day ${day} ${choice.zone} ${choice.scope} ${choice.country}`;
      return sendPage(reply, { name, load: () => loadDay(db, choice), sources: query.sources });
    }
  );

  api.get(
    '/stories/:id',
    {
      schema: {
        summary: 'One story, or the story that it was merged into',
        params: idParamsSchema,
        querystring: sourcesQuerySchema,
        response: { 200: storySchema },
      },
    },
    async ({ params, query, reader }) => {
      const [row] = await db
        .select()
        .from(stories)
        .where(eq(stories.id, survivorId(params.id)));
      if (!row) throw new ApiError(404, 'There is no such story.');
      if (row.withdrawnAt) throw new ApiError(404, 'This story was withdrawn.', 'story_withdrawn');

      const { filter } = await mutesOf(reader);
      const whole = storyFromRow(row, context.now());
      const story = filter.apply(whole);
      if (!story)
        throw new ApiError(404, "This story is hidden by the reader's mutes.", 'story_muted');
      return query.sources === 'all' ? whole : story;
    }
  );
}
