// Small writes and reads that record how far an order has come.
import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { salesOrders, tasks } from '../db/schema/index.js';
import { definePreparedStatement, selectRecords } from '../db/statements.js';
import { loadTasksWhere } from '../tasks/snapshots.js';
import { PURCHASE_ORDER, SALES_ORDER } from './kinds.js';

/** Returns `(db, changes)`, which adds `[{orderLineId, qty}]` to `field` of those order lines. */
function defineLineIncrement({ lineTable }, field) {
  const incrementLines = definePreparedStatement(`increment_${field}`, db =>
    db
      .update(lineTable)
      .set({ [field]: sql`${lineTable[field]} + total.qty` })
      .from(
        sql`(
        select "orderLineId", sum(qty) as qty
        from ${selectRecords(sql.placeholder('changes'), '"orderLineId" uuid, qty numeric')} as change
        group by 1
      ) as total`,
      )
      .where(eq(lineTable.id, sql`total."orderLineId"`)),
  );
  return async (db, changes) => {
    if (changes.some(({ qty }) => qty !== 0)) {
      await incrementLines(db, { changes: JSON.stringify(changes) });
    }
  };
}

export const addReceivedQuantities = defineLineIncrement(PURCHASE_ORDER, 'qtyReceived');
export const addPickedQuantities = defineLineIncrement(SALES_ORDER, 'qtyPicked');
export const addPackedQuantities = defineLineIncrement(SALES_ORDER, 'qtyPacked');

/** Lists what `task` has done as `[{orderLineId, itemId, qty}]`. */
export function listDoneQuantities(task) {
  return task.lines
    .filter(line => line.qtyDone > 0)
    .map(({ orderLineId, itemId, qtyDone }) => ({ orderLineId, itemId, qty: qtyDone }));
}

/** Returns the fields that tie a task to `order`. */
export function getTaskSource(order) {
  return {
    sourceId: order.id,
    ref: order.ref,
    partyName: order.supplierName ?? order.customerName,
  };
}

export async function updateSalesOrder(db, order, changes) {
  await db.update(salesOrders).set(changes).where(eq(salesOrders.id, order.id));
  return { ...order, ...changes };
}

export function loadActiveTasks(db, order, types) {
  const condition = and(
    eq(tasks.sourceId, order.id),
    inArray(tasks.type, types),
    inArray(tasks.status, ACTIVE_TASK_STATUSES),
  );
  return loadTasksWhere(db, order.warehouseId, condition);
}

/** Stops offering the order's cancelled pack or handover under New task. */
export async function withdrawReplacements(db, order) {
  await db
    .update(tasks)
    .set({ awaitsReplacement: false })
    .where(
      and(
        eq(tasks.sourceId, order.id),
        tasks.awaitsReplacement,
        inArray(tasks.type, ['pack', 'handover']),
      ),
    );
}
