import { SHIPMENT_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineCreatedAt,
  defineId,
  defineQuantity,
  defineSearchIndex,
  defineTimestamp,
} from './columns.js';
import { couriers } from './masterData.js';
import { salesOrders } from './orders.js';
import { defineUserId, defineWarehouseId } from './people.js';

export const shipmentStatusEnum = pgEnum('shipment_status', SHIPMENT_STATUSES);

/** One courier collection, which may hold many shipments. */
export const handovers = pgTable(
  'handovers',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    courierId: uuid()
      .notNull()
      .references(() => couriers.id),
    receiverName: text().notNull(),
    operatorId: defineUserId().notNull(),
    handedOverAt: defineCreatedAt(),
    deviceTime: defineTimestamp(),
  },
  table => [
    index('handovers_newest').on(table.warehouseId, table.handedOverAt, table.id),
    defineSearchIndex('handovers_search', [table.receiverName]),
  ],
);

export const shipments = pgTable(
  'shipments',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    salesOrderId: uuid()
      .notNull()
      .unique()
      .references(() => salesOrders.id),
    status: shipmentStatusEnum().notNull().default('packed'),
    handoverId: uuid().references(() => handovers.id),
    packedBy: defineUserId().notNull(),
    createdAt: defineCreatedAt(),
  },
  table => [
    index('shipments_newest').on(table.warehouseId, table.createdAt, table.id),
    index('shipments_status').on(table.warehouseId, table.status, table.createdAt, table.id),
    index('shipments_handover').on(table.handoverId),
  ],
);

export const parcels = pgTable(
  'parcels',
  {
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    position: integer().notNull(),
    label: text().notNull(),
    weightKg: defineQuantity().notNull(),
  },
  table => [primaryKey({ columns: [table.shipmentId, table.position] })],
);
