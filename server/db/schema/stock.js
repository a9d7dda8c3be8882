import { MOVEMENT_REASONS } from '@shelfhand/domain/vocabulary.js';
import { sql } from 'drizzle-orm';
import { bigint, check, index, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAt, defineId, defineQuantity } from './columns.js';
import { defineItemId, defineLocationId } from './masterData.js';
import { defineWarehouseId } from './people.js';

export const movementReasonEnum = pgEnum('movement_reason', MOVEMENT_REASONS);

/** Available and frozen are derived; see stock/expressions.js. */
export const stock = pgTable(
  'stock',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    itemId: defineItemId().notNull(),
    locationId: defineLocationId().notNull(),
    qtyOnHand: defineQuantity().notNull().default(0),
    qtyReserved: defineQuantity().notNull().default(0),
    updatedAt: defineCreatedAt(),
  },
  table => [
    uniqueIndex('stock_item_location').on(table.itemId, table.locationId),
    index('stock_location').on(table.locationId),
    index('stock_warehouse').on(table.warehouseId, table.id),
    check(
      'stock_reserved_within_on_hand',
      sql`${table.qtyReserved} between 0 and ${table.qtyOnHand}`,
    ),
  ],
);

/**
 * The append-only ledger. It has no foreign keys: each would share-lock a row that every scan
 * in the warehouse touches, and the stock row written in the same statement already has them.
 */
export const movements = pgTable(
  'movements',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    warehouseId: uuid().notNull(),
    itemId: uuid().notNull(),
    locationId: uuid().notNull(),
    qty: defineQuantity().notNull(),
    reason: movementReasonEnum().notNull(),
    userId: uuid().notNull(),
    taskId: uuid(),
    createdAt: defineCreatedAt(),
  },
  table => [
    index('movements_warehouse').on(table.warehouseId, table.id),
    index('movements_item').on(table.itemId, table.id),
    index('movements_location').on(table.locationId, table.id),
  ],
);
