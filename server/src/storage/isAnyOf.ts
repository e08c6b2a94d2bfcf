import { sql } from 'drizzle-orm';

import type { Column, SQL } from 'drizzle-orm';

/** `inArray` with one parameter, however long the list. */
export const isAnyOf = (column: Column, values: unknown[]): SQL =>
  sql`${column} = any(${sql.param(values.filter((value) => value !== null))})`;
