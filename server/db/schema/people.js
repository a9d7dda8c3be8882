import { ROLES } from '@shelfhand/domain/vocabulary.js';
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
import { defineCreatedAt, defineId } from './columns.js';

export const roleEnum = pgEnum('role', ROLES);

export const warehouses = pgTable('warehouses', {
  id: defineId(),
  name: text().notNull(),
  timezone: text().notNull(),
  // False leaves follow-on tasks open for a supervisor to assign.
  assignFollowOnTasks: boolean().notNull().default(true),
  lastOrderNumber: integer().notNull().default(0),
  lastCountNumber: integer().notNull().default(0),
  // The value of event_clock at which the latest count opened.
  lastCountClock: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: defineCreatedAt(),
});

export const defineWarehouseId = () =>
  uuid()
    .notNull()
    .references(() => warehouses.id);

export const users = pgTable('users', {
  id: defineId(),
  // Trimmed and lower-cased.
  email: text().notNull().unique(),
  createdAt: defineCreatedAt(),
});

export const defineUserId = () => uuid().references(() => users.id);

/** Name, role and access belong to the membership, so one warehouse cannot change another's. */
export const memberships = pgTable(
  'memberships',
  {
    warehouseId: defineWarehouseId(),
    userId: defineUserId().notNull(),
    displayName: text().notNull(),
    role: roleEnum().notNull(),
    active: boolean().notNull().default(true),
    createdAt: defineCreatedAt(),
  },
  table => [
    primaryKey({ columns: [table.warehouseId, table.userId] }),
    index('memberships_user').on(table.userId, table.createdAt),
  ],
);
