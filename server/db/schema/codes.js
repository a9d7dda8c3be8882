import { sql } from 'drizzle-orm';
import { customType, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineWarehouseId } from './people.js';

const transactionId = customType({ dataType: () => 'xid8' });

/** Everything scannable in a warehouse, by canonical key. */
export const codes = pgTable(
  'codes',
  {
    warehouseId: defineWarehouseId(),
    key: text().notNull(),
    ownerId: uuid().notNull(),
    // Null once removed: the row stays so that phones learn of the removal.
    entry: jsonb(),
    changedXid: transactionId()
      .notNull()
      .default(sql`pg_current_xact_id()`),
  },
  table => [
    primaryKey({ columns: [table.warehouseId, table.key] }),
    index('codes_owner').on(table.ownerId),
    index('codes_changes').on(table.warehouseId, table.changedXid, table.key),
  ],
);
