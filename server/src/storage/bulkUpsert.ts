import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { bulkInsert } from './bulkInsert.ts';

import type { Database } from './database.ts';
import type { Table } from 'drizzle-orm';

/** Writes whole rows, each in the place of any that has its `id`. */
export async function bulkUpsert(db: Database, table: Table, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map((key) => sql.identifier(toSnakeCase(key)));
  const assignments = sql.join(
    columns.map((column) => sql`${column} = excluded.${column}`),
    sql`, `
  );
  await db.execute(sql`${bulkInsert(table, rows)} on conflict (id) do update set ${assignments}`);
}
