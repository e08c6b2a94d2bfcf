import { bigint, pgTable } from 'drizzle-orm/pg-core';

/** One row, which a trigger raises with every write to `stories`. Caches compare against it. */
export const storyChanges = pgTable('story_changes', {
  count: bigint({ mode: 'number' }).notNull(),
});
