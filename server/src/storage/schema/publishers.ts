import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

/** The catalogue as the latest start found it, by which the next start tells what was renamed. */
export const catalogEntries = pgTable('catalog_entries', {
  url: text().primaryKey(),
  publisher: text().notNull(),
  /** When the feed first appeared in the catalogue. */
  addedAt: instant().notNull(),
});

/** Kept for good, because a phone may come back with a mute on the old name at any time. */
export const publisherRenames = pgTable('publisher_renames', {
  formerName: text().primaryKey(),
  name: text().notNull(),
});
