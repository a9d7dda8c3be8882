import { TASK_TYPES } from '@shelfhand/domain/vocabulary.js';
import { and, count, countDistinct, desc, eq, exists, gte, or, sql } from 'drizzle-orm';
import {
  couriers,
  items,
  locations,
  memberships,
  purchaseOrders,
  salesOrders,
  scanEvents,
  taskLines,
  tasks,
  warehouses,
} from '../db/schema/index.js';
import { findAttentionByTaskId } from './attention.js';
import { matchActiveTasks, selectStartOfToday } from './conditions.js';

// Bounds the cost of the right-first-time share, which every open board asks for on each change.
const SCAN_SAMPLE_SIZE = 5000;

function countWhere(condition) {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

async function countActiveTasks(db, warehouseId) {
  const isStarted = eq(tasks.status, 'in_progress');
  const [totals] = await db
    .select({
      unassignedCount: countWhere(eq(tasks.status, 'open')),
      inProgressCount: countWhere(isStarted),
      workingOperatorCount: countDistinct(sql`case when ${isStarted} then ${tasks.assigneeId} end`),
    })
    .from(tasks)
    .where(matchActiveTasks(warehouseId));
  return totals;
}

async function countFinishedToday(db, { warehouseId, timezone }) {
  const fields = TASK_TYPES.map(type => [type, countWhere(eq(tasks.type, type))]);
  const [countByType] = await db
    .select(Object.fromEntries(fields))
    .from(tasks)
    .where(
      and(
        eq(tasks.warehouseId, warehouseId),
        eq(tasks.status, 'done'),
        gte(tasks.finishedAt, selectStartOfToday(timezone)),
      ),
    );
  return countByType;
}

async function countScansToday(db, { warehouseId, timezone }) {
  const latestScans = db
    .select({ result: scanEvents.result })
    .from(scanEvents)
    .where(
      and(
        eq(scanEvents.warehouseId, warehouseId),
        gte(scanEvents.at, selectStartOfToday(timezone)),
      ),
    )
    .orderBy(desc(scanEvents.at))
    .limit(SCAN_SAMPLE_SIZE)
    .as('latest_scans');
  const [totals] = await db
    .select({ scanCount: count(), acceptedCount: countWhere(eq(latestScans.result, 'ok')) })
    .from(latestScans);
  return { ...totals, isSample: totals.scanCount === SCAN_SAMPLE_SIZE };
}

/** Tells which of the steps that set a new warehouse up have been taken. */
async function getSetupProgress(db, warehouseId) {
  const hasRow = (table, ...conditions) =>
    exists(
      db
        .select()
        .from(table)
        .where(and(eq(table.warehouseId, warehouseId), ...conditions)),
    );
  const [progress] = await db
    .select({
      hasItems: hasRow(items, items.active),
      hasStagingLocation: hasRow(locations, locations.active, eq(locations.zone, 'staging')),
      hasStorageLocation: hasRow(locations, locations.active, eq(locations.zone, 'storage')),
      hasOperators: hasRow(memberships, memberships.active, eq(memberships.role, 'operator')),
      hasCouriers: hasRow(couriers, couriers.active),
      hasOrders: or(hasRow(purchaseOrders), hasRow(salesOrders)),
      hasTasks: hasRow(tasks),
    })
    .from(warehouses)
    .where(eq(warehouses.id, warehouseId));
  return progress;
}

export async function getBoardSummary(db, actor) {
  const [activeTotals, attentionByTaskId, finishedToday, scansToday, setup] = await Promise.all([
    countActiveTasks(db, actor.warehouseId),
    findAttentionByTaskId(db, actor.warehouseId),
    countFinishedToday(db, actor),
    countScansToday(db, actor),
    getSetupProgress(db, actor.warehouseId),
  ]);
  return {
    ...activeTotals,
    attentionCount: attentionByTaskId.size,
    finishedToday,
    scansToday,
    setup,
  };
}

/** Lists the active operators by name, with their unfinished work. */
export async function listWorkloads(db, { warehouseId }) {
  const openLineCount = db.$count(
    taskLines,
    and(eq(taskLines.taskId, tasks.id), eq(taskLines.status, 'open')),
  );
  const data = await db
    .select({
      id: memberships.userId,
      displayName: memberships.displayName,
      taskCount: count(tasks.id),
      inProgressCount: countWhere(eq(tasks.status, 'in_progress')),
      openLineCount: sql`sum(${openLineCount})`.mapWith(Number),
    })
    .from(memberships)
    .leftJoin(tasks, and(eq(tasks.assigneeId, memberships.userId), matchActiveTasks(warehouseId)))
    .where(
      and(
        eq(memberships.warehouseId, warehouseId),
        eq(memberships.role, 'operator'),
        memberships.active,
      ),
    )
    .groupBy(memberships.warehouseId, memberships.userId)
    .orderBy(memberships.displayName);
  return { data, next: null };
}
