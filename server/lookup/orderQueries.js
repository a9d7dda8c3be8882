import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { selectMemberName } from '../db/relatedRows.js';
import { couriers, handovers, parcels, salesOrders, shipments, tasks } from '../db/schema/index.js';
import { PURCHASE_ORDER, SALES_ORDER } from '../orders/kinds.js';

async function listOrders(db, actor, { type, table, partyField }, condition) {
  const rows = await db
    .select({ id: table.id, ref: table.ref, partyName: table[partyField], status: table.status })
    .from(table)
    .where(and(eq(table.warehouseId, actor.warehouseId), condition));
  return rows.map(row => ({ ...row, type }));
}

/** Lists the unfinished tasks of `orders`: all of them for a supervisor, else the actor's own. */
function listActiveTasks(db, actor, orders) {
  const { id, type, ref, status } = tasks;
  const orderIds = orders.map(order => order.id);
  return db
    .select({
      id,
      type,
      ref,
      status,
      assigneeName: selectMemberName(actor.warehouseId, tasks.assigneeId),
    })
    .from(tasks)
    .where(
      and(
        inArray(tasks.sourceId, orderIds),
        inArray(status, ACTIVE_TASK_STATUSES),
        actor.role === 'supervisor' ? undefined : eq(tasks.assigneeId, actor.userId),
      ),
    )
    .orderBy(tasks.createdAt);
}

/** A sales order and a purchase order can share `ref`, so both are returned. */
export async function findOrdersByRef(db, actor, ref) {
  const orderLists = await Promise.all(
    [SALES_ORDER, PURCHASE_ORDER].map(kind =>
      listOrders(db, actor, kind, sql`lower(${kind.table.ref}) = lower(${ref})`),
    ),
  );
  const orders = orderLists.flat();
  return { orders, tasks: await listActiveTasks(db, actor, orders) };
}

export async function getOrderState(db, actor, salesOrderId) {
  const orders = await listOrders(db, actor, SALES_ORDER, eq(salesOrders.id, salesOrderId));
  return { orders, tasks: await listActiveTasks(db, actor, orders) };
}

export async function getShipmentState(db, actor, shipmentId) {
  const [{ salesOrderId, ...shipment }] = await db
    .select({
      salesOrderId: shipments.salesOrderId,
      parcelCount: db.$count(parcels, eq(parcels.shipmentId, shipmentId)),
      courierName: couriers.name,
      receiverName: handovers.receiverName,
      handedOverAt: handovers.handedOverAt,
    })
    .from(shipments)
    .leftJoin(handovers, eq(handovers.id, shipments.handoverId))
    .leftJoin(couriers, eq(couriers.id, handovers.courierId))
    .where(and(eq(shipments.warehouseId, actor.warehouseId), eq(shipments.id, shipmentId)));
  return { shipment, ...(await getOrderState(db, actor, salesOrderId)) };
}
