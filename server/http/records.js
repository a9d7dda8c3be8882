// Turns a request's id or filter into a row or a condition.
import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from './errors.js';

/** The condition that `column` equals `value`; undefined if `value` is. */
export function matchFilter(column, value) {
  return value === undefined ? undefined : eq(column, value);
}

/** Returns the row `id` of `table` in the actor's warehouse, or throws a 404 that names `noun`. */
export async function getRecord(db, actor, { table, noun, id }) {
  const [record] = await db
    .select()
    .from(table)
    .where(and(eq(table.warehouseId, actor.warehouseId), eq(table.id, id)));
  if (!record) {
    throw createNotFoundError(noun);
  }
  return record;
}
