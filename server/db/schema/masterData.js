import { ZONES } from '@shelfhand/domain/vocabulary.js';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAt, defineId, defineSearchIndex } from './columns.js';
import { defineWarehouseId } from './people.js';

export const zoneEnum = pgEnum('zone', ZONES);

// SKUs, location codes and barcodes are kept unique by the primary key of `codes`.

export const items = pgTable(
  'items',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    sku: text().notNull(),
    barcode: text().notNull(),
    // Barcodes besides the main one: [{code, packQty}].
    barcodes: jsonb().notNull().default([]),
    name: text().notNull(),
    unit: text().notNull(),
    active: boolean().notNull().default(true),
    createdAt: defineCreatedAt(),
  },
  table => [
    index('items_sku').on(table.warehouseId, table.sku),
    index('items_inactive')
      .on(table.warehouseId, table.sku)
      .where(sql`not ${table.active}`),
    defineSearchIndex('items_search', [table.sku, table.name]),
  ],
);

export const defineItemId = () => uuid().references(() => items.id);

export const locations = pgTable(
  'locations',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    code: text().notNull(),
    barcode: text().notNull(),
    zone: zoneEnum().notNull(),
    pickSeq: integer().notNull(),
    active: boolean().notNull().default(true),
    createdAt: defineCreatedAt(),
  },
  table => [
    index('locations_code').on(table.warehouseId, table.code),
    index('locations_sequence').on(table.warehouseId, table.zone, table.pickSeq, table.code),
    defineSearchIndex('locations_search', [table.code]),
  ],
);

export const defineLocationId = () => uuid().references(() => locations.id);

export const couriers = pgTable(
  'couriers',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    name: text().notNull(),
    active: boolean().notNull().default(true),
    createdAt: defineCreatedAt(),
  },
  table => [index('couriers_name').on(table.warehouseId, table.name)],
);
