import { sql } from 'drizzle-orm';
import { index, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export const defineId = () => uuid().primaryKey().defaultRandom();

export const defineQuantity = () => numeric({ precision: 15, scale: 3, mode: 'number' });

/** Millisecond precision, so that a JavaScript Date is an exact paging cursor. */
export const defineTimestamp = () => timestamp({ withTimezone: true, precision: 3 });

export const defineCreatedAt = () =>
  defineTimestamp()
    .notNull()
    .default(sql`clock_timestamp()`);

/** Serves `ILIKE '%text%'` on any of `columns`. */
export function defineSearchIndex(name, columns) {
  return index(name).using('gin', ...columns.map(column => column.op('gin_trgm_ops')));
}
