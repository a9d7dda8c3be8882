// "New task": the orders that can be released, and the work left by cancelled tasks.
import { isOpenLine } from '@shelfhand/domain/flows/lines.js';
import { and, eq, or, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { requestRecount } from '../counts/review.js';
import { purchaseOrders, salesOrders, tasks } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createRuleError } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { createPackTask } from '../orders/packTask.js';
import { releaseSalesOrder } from '../orders/picking.js';
import { releasePurchaseOrder } from '../orders/receiving.js';
import { lockSalesOrder } from '../orders/locking.js';
import { formatTaskName } from './assignment.js';
import { createPutawayTask, createTask } from './creation.js';
import { loadTasksWhere } from './snapshots.js';

const HAS_BALANCE = sql`exists (
  select from purchase_order_lines
  where order_id = purchase_orders.id and qty_received < qty_expected
)`;

function getSourceDefinition(type) {
  if (type === 'receive') {
    const { id, status, supplierName } = purchaseOrders;
    const isWaiting = or(eq(status, 'open'), and(eq(status, 'received'), HAS_BALANCE));
    return { table: purchaseOrders, sourceId: id, partyName: supplierName, isWaiting };
  }
  if (type === 'pick') {
    const { id, status, customerName } = salesOrders;
    return {
      table: salesOrders,
      sourceId: id,
      partyName: customerName,
      isWaiting: eq(status, 'open'),
    };
  }
  const isWaiting = and(tasks.awaitsReplacement, eq(tasks.type, type));
  return { table: tasks, sourceId: tasks.sourceId, partyName: tasks.partyName, isWaiting };
}

export function listTaskSources(db, { warehouseId }, query) {
  const { table, sourceId, partyName, isWaiting } = getSourceDefinition(query.type);
  const oldestFirst = [
    [table.createdAt, 'asc'],
    [table.id, 'asc'],
  ];
  return fetchPage(query, oldestFirst, page =>
    db
      .select({
        id: table.id,
        type: sql`${query.type}::text`,
        sourceId,
        ref: table.ref,
        partyName,
        cursor: page.cursor,
      })
      .from(table)
      .where(
        and(
          eq(table.warehouseId, warehouseId),
          isWaiting,
          matchSearch(query.q, [table.ref, partyName]),
          page.condition,
        ),
      ),
  );
}

async function createReplacement(db, warehouseId, cancelledTasks, requestedOptions) {
  const { type, sourceId, ref, partyName, details, priority, dueAt } = cancelledTasks[0];
  const source = { sourceId, ref, partyName };
  const options = { priority, dueAt, ...requestedOptions };
  if (type === 'putaway') {
    const goods = cancelledTasks.flatMap(task => task.lines.filter(isOpenLine));
    // `details` describe the whole load of one put-away, not a part of it or a mix of several.
    const isSameLoad = cancelledTasks.length === 1 && cancelledTasks[0].lines.every(isOpenLine);
    const content = { ...source, goods, details: isSameLoad ? details : {} };
    return createPutawayTask(db, warehouseId, content, options);
  }
  if (type === 'pack') {
    return createPackTask(db, await lockSalesOrder(db, warehouseId, sourceId), options);
  }
  return createTask(db, warehouseId, { ...source, type, details }, options);
}

async function replaceCancelledTasks(db, actor, { type, sourceId, ...options }) {
  const isWaiting = and(
    tasks.awaitsReplacement,
    eq(tasks.type, type),
    eq(tasks.sourceId, sourceId),
  );
  const cancelledTasks = await loadTasksWhere(db, actor.warehouseId, isWaiting);
  if (cancelledTasks.length === 0) {
    throw createRuleError('That order has no such work waiting for a task.');
  }
  await db.update(tasks).set({ awaitsReplacement: false }).where(isWaiting);
  const taskId = await createReplacement(db, actor.warehouseId, cancelledTasks, options);
  const summary = `Created ${formatTaskName(cancelledTasks[0])}`;
  await recordAudit(db, actor, { action: 'task.created', subjectId: taskId, summary });
  return taskId;
}

/** Creates a task of `type` for the order or count `sourceId`, and returns its id. */
export function createTaskFromSource(db, actor, input) {
  switch (input.type) {
    case 'receive':
      return releasePurchaseOrder(db, actor, input.sourceId, input);
    case 'pick':
      return releaseSalesOrder(db, actor, input.sourceId, input);
    case 'count':
      return requestRecount(db, actor, input.sourceId, input);
    default:
      return replaceCancelledTasks(db, actor, input);
  }
}
