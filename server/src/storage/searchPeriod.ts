import { sql } from 'drizzle-orm';

export const SEARCH_PERIOD_SECONDS = 12 * 60 * 60;

/**
 * A word such as `@41652` that an article's search vector gains for the half day it was published
 * in. The text index can then find recent matches by itself, however many older ones there are.
 */
export const PERIOD_WORD = sql.raw(
  `array_to_tsvector(array['@' || floor(extract(epoch from published_at at time zone 'UTC') / ${SEARCH_PERIOD_SECONDS})::text])`
);
