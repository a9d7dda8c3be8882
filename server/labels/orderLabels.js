import { getParcelLabel } from '@shelfhand/domain/flows/pack.js';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { and, eq } from 'drizzle-orm';
import { parcels, salesOrders, shipments, tasks } from '../db/schema/index.js';
import { createForbiddenError, createRuleError } from '../http/errors.js';

/** Returns the id of the order that `actor` asks for. An operator must name their own task. */
async function resolveOrderId(db, actor, { taskId, salesOrderId }) {
  if (Boolean(taskId) === Boolean(salesOrderId)) {
    throw createRuleError('Name either a task or a sales order.');
  }
  const [task] = taskId
    ? await db
        .select({ sourceId: tasks.sourceId, assigneeId: tasks.assigneeId })
        .from(tasks)
        .where(and(eq(tasks.warehouseId, actor.warehouseId), eq(tasks.id, taskId)))
    : [];
  if (actor.role !== 'supervisor' && task?.assigneeId !== actor.userId) {
    throw createForbiddenError('You can print labels only for your own tasks.');
  }
  if (taskId && !task) {
    throw createRuleError('That task was not found.');
  }
  return salesOrderId ?? task.sourceId;
}

async function loadReleasedOrder(db, actor, input) {
  const orderId = await resolveOrderId(db, actor, input);
  const [order] = await db
    .select()
    .from(salesOrders)
    .where(and(eq(salesOrders.warehouseId, actor.warehouseId), eq(salesOrders.id, orderId)));
  if (!order) {
    throw createRuleError('That sales order was not found.');
  }
  if (order.status === 'cancelled') {
    throw createRuleError(`${order.ref} is cancelled, so its labels are no longer valid.`);
  }
  if (!order.toteCode) {
    throw createRuleError(`${order.ref} gets its labels when it is released.`);
  }
  return order;
}

function buildOrderLabel(order, fields) {
  return { title: order.ref, hasCodeTitle: true, subtitle: order.customerName, ...fields };
}

export async function listOrderToteLabels(db, actor, input) {
  const order = await loadReleasedOrder(db, actor, input);
  return [buildOrderLabel(order, { code: order.toteCode, category: 'Order tote', facts: [] })];
}

export async function listParcelLabels(db, actor, input) {
  const order = await loadReleasedOrder(db, actor, input);
  const packedParcels = await db
    .select({ label: parcels.label, weightKg: parcels.weightKg })
    .from(parcels)
    .innerJoin(shipments, eq(shipments.id, parcels.shipmentId))
    .where(eq(shipments.salesOrderId, order.id))
    .orderBy(parcels.position);
  const plannedParcels = Array.from({ length: input.parcelCount }, (_, index) => ({
    label: getParcelLabel({ details: order }, index),
  }));
  const orderParcels = packedParcels.length > 0 ? packedParcels : plannedParcels;
  return orderParcels.map(({ label, weightKg }, index) => {
    const facts = [{ name: 'Parcel', value: `${index + 1} of ${orderParcels.length}` }];
    if (weightKg) {
      facts.push({ name: 'Weight', value: formatQuantity(weightKg, 'kg') });
    }
    return buildOrderLabel(order, { code: label, category: 'Parcel', facts });
  });
}
