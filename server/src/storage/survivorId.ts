import { sql } from 'drizzle-orm';

import type { SQL } from 'drizzle-orm';

/** The id of the story that this one was merged into, or else its own. */
export const survivorId = (id: string): SQL<string> =>
  sql`coalesce((select merged_into from story_records as merged where merged.id = ${id}), ${id})`;
