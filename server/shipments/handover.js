// Records that a shipment left with a courier.
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { couriers, handovers } from '../db/schema/index.js';
import { createRuleError } from '../http/errors.js';
import { lockSalesOrder } from '../orders/locking.js';
import { updateSalesOrder } from '../orders/progress.js';
import { setShipmentStatus } from './packing.js';

/** Joins the collection `handover.id` if it is the same collection, else starts a new record. */
async function findOrCreateHandover(db, handover) {
  await db.insert(handovers).values(handover).onConflictDoNothing();
  const [stored] = await db.select().from(handovers).where(eq(handovers.id, handover.id));
  const isSameCollection = ['warehouseId', 'operatorId', 'courierId', 'receiverName'].every(
    field => stored[field] === handover[field],
  );
  return isSameCollection ? stored : findOrCreateHandover(db, { ...handover, id: randomUUID() });
}

export async function getCourier(db, warehouseId, courierId) {
  const [courier] = await db
    .select()
    .from(couriers)
    .where(and(eq(couriers.warehouseId, warehouseId), eq(couriers.id, courierId)));
  if (!courier) {
    throw createRuleError('That courier is not in this warehouse.');
  }
  return courier;
}

export async function recordHandover(
  db,
  order,
  { handoverId, courierId, receiverName, operatorId, deviceTime },
) {
  const handover = await findOrCreateHandover(db, {
    id: handoverId,
    warehouseId: order.warehouseId,
    courierId,
    receiverName,
    operatorId,
    deviceTime: deviceTime ? new Date(deviceTime) : null,
  });
  await setShipmentStatus(db, order, { status: 'handed_over', handoverId: handover.id });
  await updateSalesOrder(db, order, { status: 'shipped' });
}

export async function completeHandover(db, { warehouseId, userId }, task, { deviceTime }) {
  const courier = await getCourier(db, warehouseId, task.details.courierId);
  if (!courier.active) {
    throw createRuleError(`${courier.name} is no longer an active courier.`);
  }
  const order = await lockSalesOrder(db, warehouseId, task.sourceId);
  await recordHandover(db, order, { ...task.details, operatorId: userId, deviceTime });
}
