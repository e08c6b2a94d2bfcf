import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { SQL } from 'drizzle-orm';

/** For an upsert of many rows: sets these columns to the values that each row offered. */
export function excluded<Column extends string>(...columns: Column[]): Record<Column, SQL> {
  const values = columns.map((column) => [
    column,
    sql`excluded.${sql.identifier(toSnakeCase(column))}`,
  ]);
  return Object.fromEntries(values) as Record<Column, SQL>;
}
