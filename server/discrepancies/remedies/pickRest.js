// "Pick the rest" of a short pick from another shelf, while packing has not started.
import { getRemainingQuantity } from '@shelfhand/domain/flows/lines.js';
import { subtractQuantities, sumQuantities } from '@shelfhand/domain/quantities.js';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { salesOrderLines, salesOrders, taskLines, tasks } from '../../db/schema/index.js';
import { createPickTask, reconcileSalesOrder } from '../../orders/picking.js';
import { loadActiveTasks } from '../../orders/progress.js';
import { addDiscrepancyDetails } from '../resolution.js';

/** Returns `{order, schedule, need}` if the order still lacks what was short, else null. */
async function findRest(db, { type, taskId, lineId, qty: qtyShort }) {
  if (type !== 'short_pick') {
    return null;
  }
  const [row] = await db
    .select({
      order: salesOrders,
      orderLine: salesOrderLines,
      schedule: { priority: tasks.priority, dueAt: tasks.dueAt },
    })
    .from(taskLines)
    .innerJoin(tasks, eq(tasks.id, taskLines.taskId))
    .innerJoin(salesOrderLines, eq(salesOrderLines.id, taskLines.orderLineId))
    .innerJoin(salesOrders, eq(salesOrders.id, salesOrderLines.orderId))
    .where(
      and(
        eq(taskLines.taskId, taskId),
        eq(taskLines.id, lineId),
        ne(tasks.status, 'cancelled'),
        inArray(salesOrders.status, ['open', 'picking', 'picked']),
      ),
    );
  if (!row) {
    return null;
  }
  const { order, orderLine, schedule } = row;
  const activeTasks = await loadActiveTasks(db, order, ['pick', 'pack']);
  const isPacking = activeTasks.some(task => task.type === 'pack' && task.status === 'in_progress');
  const pendingQuantities = activeTasks
    .filter(task => task.type === 'pick')
    .flatMap(task => task.lines.filter(line => line.orderLineId === orderLine.id))
    .map(getRemainingQuantity);
  const qtyCovered = sumQuantities([orderLine.qtyPicked, ...pendingQuantities]);
  const qty = Math.min(qtyShort, subtractQuantities(orderLine.qtyOrdered, qtyCovered));
  const need = { orderLineId: orderLine.id, itemId: orderLine.itemId, qty };
  return qty > 0 && !isPacking ? { order, schedule, need } : null;
}

async function isAvailable(db, discrepancy) {
  return (await findRest(db, discrepancy)) !== null;
}

async function applyRemedy(db, actor, discrepancy, options) {
  const { order, schedule, need } = await findRest(db, discrepancy);
  const pick = { needs: [need], excludedLocationId: discrepancy.locationId, isRemainder: true };
  const restTaskId = await createPickTask(db, actor, order, pick, {
    ...schedule,
    ...options,
    allowPartial: true,
  });
  await reconcileSalesOrder(db, order.warehouseId, order.id);
  await addDiscrepancyDetails(db, discrepancy, { restTaskId });
}

export const pickRestRemedy = {
  isAvailable,
  applyRemedy,
  unavailableMessage:
    'The rest cannot be picked: packing has started, or the order no longer needs it.',
};
