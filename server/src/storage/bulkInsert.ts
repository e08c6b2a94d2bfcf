import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { SQL, Table } from 'drizzle-orm';

/** Sends all the rows as one parameter, which is several times quicker than one for each value. */
export function bulkInsert(table: Table, rows: object[]): SQL {
  const names = Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)] as const);
  const columns = sql.join(
    names.map(([, column]) => sql.identifier(column)),
    sql`, `
  );
  const records = rows.map((row) =>
    Object.fromEntries(names.map(([key, column]) => [column, Reflect.get(row, key)]))
  );
  return sql`insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}
