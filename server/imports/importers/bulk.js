// Each statement takes its rows as one parameter. Drizzle's builder would bind every cell
// separately, which costs more than PostgreSQL's own work.
import { and, eq, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { matchAny } from '../../db/statements.js';

/** Maps each of `ids` that is a row of `table` in the warehouse to that row. */
export async function loadRowsById(db, table, warehouseId, ids) {
  const rows = await db
    .select()
    .from(table)
    .where(and(eq(table.warehouseId, warehouseId), matchAny(table.id, ids)));
  return new Map(rows.map(row => [row.id, row]));
}

/** Inserts `rows`, or updates those whose id exists. Only `fields` are written. */
export async function upsertRows(db, table, fields, rows) {
  const joinFields = toSql => sql.join(fields.map(toSql), sql`, `);
  const getColumn = field => sql.identifier(toSnakeCase(field));
  const getDefinition = field =>
    sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`;
  await db.execute(sql`
    insert into ${table} (${joinFields(getColumn)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as input (${joinFields(getDefinition)})
    on conflict (id) do update
    set ${joinFields(field => sql`${getColumn(field)} = excluded.${getColumn(field)}`)}`);
}
