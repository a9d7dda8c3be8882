import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { defineCreatedAt, defineSearchIndex } from './columns.js';
import { defineUserId, defineWarehouseId } from './people.js';

/** Append-only: a trigger rejects UPDATE, DELETE and TRUNCATE. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    warehouseId: defineWarehouseId(),
    // Null for the admin command.
    userId: defineUserId(),
    // Copied, so that renaming a person does not rewrite history.
    actorName: text().notNull(),
    action: text().notNull(),
    category: text().notNull(),
    subjectId: text(),
    summary: text().notNull(),
    createdAt: defineCreatedAt(),
  },
  table => [
    index('audit_events_warehouse').on(table.warehouseId, table.id),
    index('audit_events_category').on(table.warehouseId, table.category, table.id),
    index('audit_events_user').on(table.warehouseId, table.userId, table.id),
    defineSearchIndex('audit_events_search', [table.summary, table.actorName]),
  ],
);
