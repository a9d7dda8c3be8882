import {
  SCAN_KINDS,
  SCAN_RESULTS,
  SCAN_SOURCES,
  TASK_STATUSES,
  TASK_TYPES,
} from '@shelfhand/domain/vocabulary.js';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  smallint,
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

export const taskTypeEnum = pgEnum('task_type', TASK_TYPES);
export const taskStatusEnum = pgEnum('task_status', TASK_STATUSES);
export const lineStatusEnum = pgEnum('line_status', ['open', 'done', 'short']);
export const scanKindEnum = pgEnum('scan_kind', SCAN_KINDS);
export const scanResultEnum = pgEnum('scan_result', SCAN_RESULTS);
export const scanSourceEnum = pgEnum('scan_source', SCAN_SOURCES);

/** The logical clock behind a task's `asOf`. It ticks when a count opens or a conflict is raised. */
export const eventClock = pgSequence('event_clock');

export const tasks = pgTable(
  'tasks',
  {
    id: defineId(),
    warehouseId: defineWarehouseId(),
    type: taskTypeEnum().notNull(),
    // The purchase order, sales order or count. A put-away of returned goods has a sales order.
    sourceId: uuid().notNull(),
    ref: text().notNull(),
    partyName: text(),
    assigneeId: defineUserId(),
    formerAssigneeIds: uuid().array().notNull().default([]),
    status: taskStatusEnum().notNull(),
    priority: smallint().notNull(),
    dueAt: defineTimestamp(),
    cursor: jsonb().notNull().default({}),
    details: jsonb().notNull().default({}),
    lastActionUuid: uuid(),
    // New on every write. Random, so that a write that is rolled back never shares one.
    revision: uuid().notNull().defaultRandom(),
    // True on a cancelled task whose remaining work is offered under New task.
    awaitsReplacement: boolean().notNull().default(false),
    createdAt: defineCreatedAt(),
    startedAt: defineTimestamp(),
    // Set when done or cancelled.
    finishedAt: defineTimestamp(),
  },
  table => [
    index('tasks_listing').on(
      table.warehouseId,
      sql`coalesce(${table.finishedAt}, 'infinity') desc`,
    ),
    index('tasks_type_listing').on(
      table.warehouseId,
      table.type,
      sql`coalesce(${table.finishedAt}, 'infinity') desc`,
    ),
    index('tasks_source').on(table.sourceId),
    index('tasks_status').on(
      table.warehouseId,
      table.status,
      table.priority,
      table.createdAt,
      table.id,
    ),
    index('tasks_assignee').on(table.assigneeId, table.status, table.finishedAt),
    index('tasks_finished').on(table.warehouseId, table.finishedAt, table.id),
    index('tasks_awaiting_replacement')
      .on(table.warehouseId)
      .where(sql`${table.awaitsReplacement}`),
    defineSearchIndex('tasks_search', [table.ref, table.partyName]),
    check('tasks_priority', sql`${table.priority} between 1 and 3`),
  ],
);

export const defineTaskId = () => uuid().references(() => tasks.id);

export const taskLines = pgTable(
  'task_lines',
  {
    taskId: defineTaskId().notNull(),
    // Unique only within the task, because a line added on the phone takes a client's uuid.
    id: uuid().notNull().defaultRandom(),
    position: integer().notNull(),
    itemId: defineItemId().notNull(),
    fromLocationId: defineLocationId(),
    toLocationId: defineLocationId(),
    orderLineId: uuid(),
    // Null on a count, which is blind.
    qtyTarget: defineQuantity(),
    // On a receive: what the over-receipt cap still allows for this order line.
    qtyLimit: defineQuantity(),
    qtyDone: defineQuantity().notNull().default(0),
    reason: text(),
    status: lineStatusEnum().notNull().default('open'),
    scanned: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.taskId, table.id] }),
    check('task_lines_done', sql`${table.qtyDone} >= 0`),
  ],
);

export const scanEvents = pgTable(
  'scan_events',
  {
    taskId: defineTaskId().notNull(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    // The action's client uuid.
    id: uuid().notNull(),
    warehouseId: uuid().notNull(),
    userId: uuid().notNull(),
    code: text().notNull(),
    kind: scanKindEnum().notNull(),
    source: scanSourceEnum().notNull(),
    result: scanResultEnum().notNull(),
    message: text().notNull(),
    at: defineCreatedAt(),
    deviceTime: defineTimestamp(),
  },
  table => [
    primaryKey({ columns: [table.taskId, table.sequence] }),
    index('scan_events_time').on(table.warehouseId, table.at),
  ],
);
