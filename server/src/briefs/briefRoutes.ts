import { hash } from 'node:crypto';

import { briefsSchema } from '@evenbrief/core/contract/brief';
import { countrySchema } from '@evenbrief/core/contract/fields';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import send from '@fastify/send';
import { and, between, desc, eq, gte, inArray } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from '../http/errors.ts';
import { idParamsSchema, timeZoneSchema } from '../http/route.ts';
import { briefs } from '../storage/schema/briefs.ts';
import { audioName, mediaPath } from './audio/mediaFolder.ts';
import { IS_ON_AIR, THREADS } from './briefRows.ts';
import { describeEdition, editionsOf, worldEditionIn } from './editions.ts';
import { dateIn, deadlineOf, oldestKeptDate, oldestListedDate } from './schedule.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';

// The bytes at an address never change, but a cache must soon learn that a brief was pulled.
const AUDIO_FRESH_MS = MINUTE_MS;
// A player that has buffered enough and comes back later asks for the rest as a range.
const STALLED_MS = 30 * SECOND_MS;

function registerListRoute(api: Api, { db, catalog, now }: Context): void {
  const editions = editionsOf(catalog);
  api.get(
    '/briefs',
    {
      schema: {
        summary: "The briefs of the reader's last seven days, newest first",
        querystring: z.object({ country: countrySchema.default(WORLD), tz: timeZoneSchema }),
        response: { 200: briefsSchema, 304: z.null() },
      },
    },
    async ({ query, headers }, reply) => {
      const edition = editions.includes(query.country) ? query.country : worldEditionIn(query.tz);
      const today = dateIn(query.tz, now());
      const listed = and(
        eq(briefs.edition, edition),
        between(briefs.date, oldestListedDate(today), today),
        IS_ON_AIR
      );
      const found = await db
        .select({ id: briefs.id, threads: THREADS })
        .from(briefs)
        .where(listed)
        .orderBy(briefs.date);
      const ids = found.map(({ id }) => id);

      // An id stands for all else in a brief, so most requests end without reading any.
      const etag = `W/"${hash('sha1', JSON.stringify([edition, today, found]), 'base64url')}"`;
      reply.header('etag', etag);
      if (headers['if-none-match'] === etag) return reply.code(304).send(null);

      const rows = await db
        .select()
        .from(briefs)
        .where(and(eq(briefs.edition, edition), inArray(briefs.id, ids)))
        .orderBy(desc(briefs.date));
      const threads = new Map(found.flatMap((each) => Object.entries(each.threads ?? {})));
      const named = describeEdition(edition);
      const readyBy = deadlineOf({ edition, date: today }).toISOString();
      return {
        briefs: rows.map((row) => ({
          ...row,
          ...named,
          audioUrl: `/briefs/${row.id}/audio.mp3`,
          chapters: row.chapters.map((each) => ({ ...each, thread: threads.get(each.storyId) })),
        })),
        edition: { ...named, date: today, readyBy },
      };
    }
  );
}

function registerAudioRoute(api: Api, context: Context, path: string): void {
  api.get(
    path,
    {
      compress: false,
      // A phone's own player fetches this, and cannot be relied on to add a header.
      config: { anonymous: true },
      schema: { summary: 'A brief as MP3, with byte ranges', security: [], params: idParamsSchema },
    },
    async ({ params, raw }, reply) => {
      const isServed = and(
        eq(briefs.id, params.id),
        gte(briefs.date, oldestKeptDate(context.now())),
        IS_ON_AIR
      );
      if ((await context.db.$count(briefs, isServed)) === 0) {
        throw new ApiError(404, 'There is no such brief. It may have expired or been replaced.');
      }

      const { statusCode, headers, stream, type } = await send(raw, audioName(params.id), {
        root: mediaPath(context, 'briefs'),
        maxAge: AUDIO_FRESH_MS,
      });
      if (type === 'file') {
        reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
        return reply.code(statusCode).headers(headers).send(stream);
      }
      if (statusCode !== 416) throw new ApiError(statusCode, "The brief's audio cannot be sent.");
      reply.header('content-range', headers['Content-Range']);
      throw new ApiError(416, 'The range lies outside the audio.');
    }
  );
}

export function registerBriefRoutes(api: Api, context: Context): void {
  registerListRoute(api, context);
  registerAudioRoute(api, context, '/briefs/:id/audio');
  // iOS can refuse an address without an extension.
  registerAudioRoute(api, context, '/briefs/:id/audio.mp3');
}
