import { reportSchema } from '@evenbrief/core/contract/report';
import { HOUR_MS } from '@evenbrief/core/contract/time';
import { everyFactOf } from '@evenbrief/core/editorial/cards';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from '../http/errors.ts';
import { createLimit } from '../http/gate.ts';
import { idParamsSchema } from '../http/route.ts';
import { mistakeReports, storyReviews } from '../storage/schema/mistakes.ts';
import { stories } from '../storage/schema/stories.ts';
import { survivorId } from '../storage/survivorId.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { Report } from '@evenbrief/core/contract/report';

export const REPORTS_PER_DEVICE_HOUR = 20;

/** Words come before the index, which a mute or an update shifts. Words that we never published are not kept. */
function reportedLine(story: StoryRow, { fact, factText }: Report): string {
  if (factText === undefined) return story.facts[fact ?? -1] ?? '';
  const corrected = story.corrections.map(({ previous }) => previous);
  return [story.headline, ...everyFactOf(story), ...corrected].includes(factText) ? factText : '';
}

function fileReport({ db, now }: Context, story: StoryRow, report: Report): Promise<void> {
  const storyId = story.id;
  const hour = new Date(Math.floor(now().getTime() / HOUR_MS) * HOUR_MS);
  return db.transaction(async (transaction) => {
    await transaction
      .insert(mistakeReports)
      .values({ storyId, reason: report.reason, line: reportedLine(story, report), lastHour: hour })
      .onConflictDoUpdate({
        target: [mistakeReports.storyId, mistakeReports.reason, mistakeReports.line],
        set: { count: sql`${mistakeReports.count} + 1`, lastHour: hour },
      });
    const { dueAt, readAt } = storyReviews;
    await transaction
      .insert(storyReviews)
      .values({ storyId, dueAt: hour })
      .onConflictDoUpdate({
        target: storyReviews.storyId,
        set: { dueAt: sql`coalesce(${dueAt}, greatest(${hour}, ${readAt} + interval '1 hour'))` },
      });
  });
}

export function registerReportRoutes(api: Api, context: Context): void {
  const limitReports = createLimit(api, 'reports', {
    max: REPORTS_PER_DEVICE_HOUR,
    timeWindow: HOUR_MS,
    keyGenerator: (request) => request.reader.deviceHash,
  });
  api.post(
    '/stories/:id/reports',
    {
      schema: {
        summary: 'Report a mistake, which has the story proofread again',
        params: idParamsSchema,
        body: reportSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const [story] = await context.db
        .select()
        .from(stories)
        .where(eq(stories.id, survivorId(request.params.id)));
      if (!story) throw new ApiError(404, 'There is no such story.');
      if (story.withdrawnAt)
        throw new ApiError(404, 'This story was withdrawn.', 'story_withdrawn');

      await limitReports(request, reply);
      await fileReport(context, story, request.body);
      return reply.code(204).send();
    }
  );
}
