import { eq, inArray, sql } from 'drizzle-orm';

import { developments, eventArticles, events } from '../../storage/schema/events.ts';

import type { Database } from '../../storage/database.ts';
import type { Development } from '../../storage/schema/events.ts';

/** Moves a development's reports to the event of a story, whose next review gives them to it. */
export async function adoptReports(
  db: Database,
  from: Development,
  storyId: string
): Promise<void> {
  const eventId = sql`(select event_id from ${developments} where id = ${storyId})`;
  await db
    .update(eventArticles)
    .set({ eventId })
    .where(inArray(eventArticles.articleId, Object.keys(from.reports).map(Number)));
  await db.update(events).set({ needsReview: true }).where(eq(events.id, eventId));
  await db.delete(developments).where(eq(developments.id, from.id));
}
