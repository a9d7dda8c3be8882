import { DISCREPANCY_TYPES } from '@shelfhand/domain/vocabulary.js';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAt, defineId, defineQuantity, defineTimestamp } from './columns.js';
import { defineItemId, defineLocationId } from './masterData.js';
import { defineUserId, defineWarehouseId } from './people.js';
import { defineTaskId } from './tasks.js';

export const discrepancyTypeEnum = pgEnum('discrepancy_type', DISCREPANCY_TYPES);

export const discrepancies = pgTable(
  'discrepancies',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    taskId: defineTaskId().notNull(),
    type: discrepancyTypeEnum().notNull(),
    lineId: uuid(),
    itemId: defineItemId(),
    locationId: defineLocationId(),
    qty: defineQuantity(),
    // On a problem, a key of PROBLEM_REASON_LABELS or free text. On a conflict, the cause.
    reason: text().notNull(),
    // override: {suggestedLocationCode}. problem: {note}. conflict: see domain/conflicts.js.
    details: jsonb().notNull().default({}),
    // The operator action that raised it, so that undoing the action retracts it.
    actionUuid: uuid(),
    reportedBy: defineUserId().notNull(),
    createdAt: defineCreatedAt(),
    resolved: boolean().notNull().default(false),
    // The supervisor's note.
    note: text(),
    resolvedBy: defineUserId(),
    resolvedAt: defineTimestamp(),
  },
  table => [
    index('discrepancies_newest').on(table.warehouseId, table.resolved, table.createdAt, table.id),
    index('discrepancies_all').on(table.warehouseId, table.createdAt, table.id),
    index('discrepancies_type').on(table.warehouseId, table.type, table.createdAt, table.id),
    index('discrepancies_item').on(table.itemId),
    index('discrepancies_task').on(table.taskId, table.type),
    index('discrepancies_open_item')
      .on(table.itemId, table.locationId)
      .where(sql`not ${table.resolved}`),
  ],
);
