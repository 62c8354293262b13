import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './connection.js';

/** Bulk-inserts rows that all have the same keys, as one JSON parameter rather than one parameter per value. */
export async function insertRows<Table extends PgTable>(
  database: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNamesByKey = new Map(Object.keys(firstRow).map((key) => [key, toSnakeCase(key)]));
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [columnNamesByKey.get(key), value])),
  );
  const columns = sql.join([...columnNamesByKey.values()].map(sql.identifier), sql`, `);
  await database.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})
  `);
}
