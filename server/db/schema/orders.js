import { PURCHASE_ORDER_STATUSES, SALES_ORDER_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineCreatedAt, defineId, defineQuantity, defineSearchIndex } from './columns.js';
import { defineItemId } from './masterData.js';
import { defineWarehouseId } from './people.js';

export const purchaseOrderStatusEnum = pgEnum('purchase_order_status', PURCHASE_ORDER_STATUSES);
export const salesOrderStatusEnum = pgEnum('sales_order_status', SALES_ORDER_STATUSES);

function defineOrderIndexes(tableName, table, partyColumn) {
  return [
    uniqueIndex(`${tableName}_ref`).on(table.warehouseId, sql`lower(${table.ref})`),
    index(`${tableName}_newest`).on(table.warehouseId, table.createdAt, table.id),
    index(`${tableName}_status`).on(table.warehouseId, table.status, table.createdAt, table.id),
    defineSearchIndex(`${tableName}_search`, [table.ref, partyColumn]),
  ];
}

function defineLineColumns(orderTable) {
  return {
    id: defineId(),
    orderId: uuid()
      .notNull()
      .references(() => orderTable.id),
    position: integer().notNull(),
    itemId: defineItemId().notNull(),
  };
}

function defineLineIndexes(tableName, table) {
  return [
    index(`${tableName}_order`).on(table.orderId, table.position),
    index(`${tableName}_item`).on(table.itemId),
  ];
}

export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    ref: text().notNull(),
    supplierName: text().notNull(),
    status: purchaseOrderStatusEnum().notNull().default('open'),
    createdAt: defineCreatedAt(),
  },
  table => defineOrderIndexes('purchase_orders', table, table.supplierName),
);

export const purchaseOrderLines = pgTable(
  'purchase_order_lines',
  {
    ...defineLineColumns(purchaseOrders),
    qtyExpected: defineQuantity().notNull(),
    qtyReceived: defineQuantity().notNull().default(0),
  },
  table => [
    ...defineLineIndexes('purchase_order_lines', table),
    check(
      'purchase_order_lines_quantities',
      sql`${table.qtyExpected} > 0 and ${table.qtyReceived} >= 0`,
    ),
  ],
);

export const salesOrders = pgTable(
  'sales_orders',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    ref: text().notNull(),
    customerName: text().notNull(),
    status: salesOrderStatusEnum().notNull().default('open'),
    // Both are set at the first release: T000042 and P000042.
    toteCode: text(),
    labelPrefix: text(),
    // Held from the picker's scan until packing.
    reusableToteCode: text(),
    // The order that "Reorder the balance" made from this one.
    balanceOrderId: uuid(),
    createdAt: defineCreatedAt(),
  },
  table => defineOrderIndexes('sales_orders', table, table.customerName),
);

export const salesOrderLines = pgTable(
  'sales_order_lines',
  {
    ...defineLineColumns(salesOrders),
    qtyOrdered: defineQuantity().notNull(),
    qtyPicked: defineQuantity().notNull().default(0),
    qtyPacked: defineQuantity().notNull().default(0),
  },
  table => [
    ...defineLineIndexes('sales_order_lines', table),
    check('sales_order_lines_picked', sql`${table.qtyPicked} between 0 and ${table.qtyOrdered}`),
    check('sales_order_lines_packed', sql`${table.qtyPacked} between 0 and ${table.qtyPicked}`),
  ],
);
