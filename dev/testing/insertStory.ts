import { stories } from '@evenbrief/server/storage/schema/stories';

import type { Story } from '@evenbrief/core/contract/story';
import type { Database } from '@evenbrief/server/storage/database';
import type { StoryRow } from '@evenbrief/server/storage/schema/stories';

/** Publishes a story without the pipeline. */
export async function insertStory(
  db: Database,
  story: Story,
  columns: Partial<StoryRow> = {}
): Promise<void> {
  const updatedAt = new Date(story.updatedAt);
  await db.insert(stories).values({
    ...story,
    scope: story.scope === 'national' ? 'national' : 'global',
    publishedAt: new Date(story.publishedAt),
    updatedAt,
    threadId: story.thread?.id,
    threadTitle: story.thread?.title,
    newsAt: updatedAt,
    developedAt: story.developing ? updatedAt : null,
    ...columns,
  });
}
