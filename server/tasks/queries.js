import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import { attachChildren, listIds, selectMemberName } from '../db/relatedRows.js';
import {
  parcels,
  salesOrders,
  scanEvents,
  shipments,
  taskLines,
  tasks,
} from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createForbiddenError, createNotFoundError } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { findAttentionByTaskId } from './attention.js';

const BY_URGENCY = [
  [tasks.priority, 'asc'],
  [tasks.createdAt, 'asc'],
  [tasks.id, 'asc'],
];

// Unfinished tasks by urgency, then finished ones, latest first. Matches the index tasks_listing.
const UNFINISHED_FIRST = [[sql`coalesce(${tasks.finishedAt}, 'infinity')`, 'desc'], ...BY_URGENCY];

/** Returns the condition and the sort order for a `status` filter. */
function planStatusFilter(status, attentionTaskIds) {
  const needsAttention = sql`(${tasks.id} = any(${sql.param(attentionTaskIds)}::uuid[]))`;
  if (status === 'attention') {
    return { condition: needsAttention, sortKeys: BY_URGENCY };
  }
  if (status === 'active') {
    return {
      condition: or(inArray(tasks.status, ACTIVE_TASK_STATUSES), needsAttention),
      sortKeys: [[needsAttention, 'desc'], ...BY_URGENCY],
    };
  }
  return { condition: status && eq(tasks.status, status), sortKeys: UNFINISHED_FIRST };
}

/** Operators are confined to their own tasks, whatever `assignee` is. */
function matchAssignee(actor, assignee) {
  const assigneeId = assignee === 'me' ? actor.userId : assignee;
  if (actor.role !== 'supervisor') {
    if (assigneeId && assigneeId !== actor.userId) {
      throw createForbiddenError('You can only see your own tasks.');
    }
    return eq(tasks.assigneeId, actor.userId);
  }
  if (assigneeId === 'none') {
    return isNull(tasks.assigneeId);
  }
  return assigneeId && eq(tasks.assigneeId, assigneeId);
}

function getTaskFields(db, warehouseId) {
  const orderShipmentId = db
    .select({ id: shipments.id })
    .from(shipments)
    .where(eq(shipments.salesOrderId, tasks.sourceId));
  return {
    id: tasks.id,
    warehouseId: tasks.warehouseId,
    type: tasks.type,
    sourceId: tasks.sourceId,
    // A put-away follows either a receipt or a cancelled pick, so its type does not tell.
    sourceType: sql`case
      when ${tasks.type} = 'count' then 'count'
      when ${db.$count(salesOrders, eq(salesOrders.id, tasks.sourceId))} = 0 then 'purchase_order'
      else 'sales_order' end`,
    ref: tasks.ref,
    partyName: tasks.partyName,
    assigneeId: tasks.assigneeId,
    assigneeName: selectMemberName(warehouseId, tasks.assigneeId),
    status: tasks.status,
    priority: tasks.priority,
    dueAt: tasks.dueAt,
    createdAt: tasks.createdAt,
    startedAt: tasks.startedAt,
    finishedAt: tasks.finishedAt,
    parcelCount: db.$count(parcels, eq(parcels.shipmentId, orderShipmentId)),
  };
}

async function attachLines(db, taskRows) {
  const lines = await db
    .select({
      parentId: taskLines.taskId,
      id: taskLines.id,
      itemId: taskLines.itemId,
      fromLocationId: taskLines.fromLocationId,
      toLocationId: taskLines.toLocationId,
      qtyTarget: taskLines.qtyTarget,
      qtyDone: taskLines.qtyDone,
      reason: taskLines.reason,
      status: taskLines.status,
    })
    .from(taskLines)
    .where(inArray(taskLines.taskId, listIds(taskRows)))
    .orderBy(taskLines.position);
  return attachChildren(taskRows, 'lines', lines);
}

/** A submitted figure would give a recount away, and once approved it is the stock level. */
export function hideSubmittedFigures(task) {
  const isSubmittedCount = task.type === 'count' && task.finishedAt !== null;
  return isSubmittedCount
    ? { ...task, lines: task.lines.map(line => ({ ...line, qtyDone: null })) }
    : task;
}

export async function listTasks(db, actor, query) {
  const { warehouseId } = actor;
  const assigneeCondition = matchAssignee(actor, query.assignee);
  const attentionByTaskId = await findAttentionByTaskId(db, warehouseId);
  const statusFilter = planStatusFilter(query.status, [...attentionByTaskId.keys()]);

  const { data, next } = await fetchPage(query, statusFilter.sortKeys, page =>
    db
      .select({ ...getTaskFields(db, warehouseId), cursor: page.cursor })
      .from(tasks)
      .where(
        and(
          eq(tasks.warehouseId, warehouseId),
          assigneeCondition,
          statusFilter.condition,
          query.type && eq(tasks.type, query.type),
          query.sourceId && eq(tasks.sourceId, query.sourceId),
          matchSearch(query.q, [tasks.ref, tasks.partyName]),
          page.condition,
        ),
      ),
  );
  const rows = data.map(task => ({ ...task, attention: attentionByTaskId.get(task.id) ?? null }));
  const listedTasks = await attachLines(db, rows);
  return {
    data: actor.role === 'supervisor' ? listedTasks : listedTasks.map(hideSubmittedFigures),
    next,
  };
}

const SCAN_FILTERS = {
  refused: ne(scanEvents.result, 'ok'),
  typed: eq(scanEvents.source, 'manual'),
};

export const SCAN_FILTER_NAMES = Object.keys(SCAN_FILTERS);

/** Lists a task's scans in the order in which they were made, refused ones included. */
export async function listTaskScans(db, { warehouseId }, taskId, query) {
  const taskCount = await db.$count(
    tasks,
    and(eq(tasks.warehouseId, warehouseId), eq(tasks.id, taskId)),
  );
  if (taskCount === 0) {
    throw createNotFoundError('task');
  }
  return fetchPage(query, [[scanEvents.sequence, 'asc']], page =>
    db
      .select({
        id: scanEvents.id,
        sequence: scanEvents.sequence,
        taskId: scanEvents.taskId,
        userId: scanEvents.userId,
        userName: selectMemberName(warehouseId, scanEvents.userId),
        code: scanEvents.code,
        kind: scanEvents.kind,
        source: scanEvents.source,
        result: scanEvents.result,
        message: scanEvents.message,
        at: scanEvents.at,
        deviceTime: scanEvents.deviceTime,
        cursor: page.cursor,
      })
      .from(scanEvents)
      .where(and(eq(scanEvents.taskId, taskId), SCAN_FILTERS[query.only], page.condition)),
  );
}
