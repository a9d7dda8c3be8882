import { COUNT_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineCreatedAt,
  defineId,
  defineQuantity,
  defineSearchIndex,
  defineTimestamp,
} from './columns.js';
import { defineItemId, defineLocationId } from './masterData.js';
import { defineUserId, defineWarehouseId } from './people.js';
import { defineTaskId } from './tasks.js';

export const countStatusEnum = pgEnum('count_status', COUNT_STATUSES);

export const counts = pgTable(
  'counts',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    ref: text().notNull(),
    status: countStatusEnum().notNull().default('open'),
    itemIds: uuid().array().notNull(),
    locationIds: uuid().array().notNull(),
    // The current round and its task. Each round's task has `details.round`.
    round: integer().notNull().default(1),
    taskId: defineTaskId().notNull(),
    createdBy: defineUserId().notNull(),
    createdAt: defineCreatedAt(),
    // Set when approved or cancelled.
    closedBy: defineUserId(),
    closedAt: defineTimestamp(),
  },
  table => [
    index('counts_newest').on(table.warehouseId, table.createdAt, table.id),
    defineSearchIndex('counts_search', [table.ref]),
    index('counts_status').on(table.warehouseId, table.status, table.createdAt, table.id),
  ],
);

const defineCountId = () =>
  uuid()
    .notNull()
    .references(() => counts.id);

export const countLines = pgTable(
  'count_lines',
  {
    countId: defineCountId(),
    round: integer().notNull(),
    itemId: defineItemId().notNull(),
    locationId: defineLocationId().notNull(),
    systemQty: defineQuantity().notNull(),
    // Null until the round is submitted.
    countedQty: defineQuantity(),
    variance: defineQuantity().generatedAlwaysAs(sql`counted_qty - system_qty`),
  },
  table => [primaryKey({ columns: [table.countId, table.round, table.locationId, table.itemId] })],
);

/**
 * A count's scope. Approval clears `active` but keeps the row, so that an action made before
 * the phone heard of the count (`asOf` < `clock`) is still refused. Cancellation deletes it.
 */
export const freezes = pgTable(
  'freezes',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    countId: defineCountId(),
    locationId: defineLocationId().notNull(),
    // Null freezes every item at the location.
    itemId: defineItemId(),
    clock: bigint({ mode: 'number' }).notNull(),
    active: boolean().notNull().default(true),
  },
  table => [
    index('freezes_count').on(table.countId),
    index('freezes_clock').on(table.warehouseId, table.clock),
    index('freezes_active_location')
      .on(table.locationId, table.itemId)
      .where(sql`${table.active}`),
    index('freezes_active_warehouse')
      .on(table.warehouseId)
      .where(sql`${table.active}`),
  ],
);
