import { and, eq, inArray } from 'drizzle-orm';
import { attachChildren, listIds, selectMemberName } from '../db/relatedRows.js';
import { couriers, handovers, parcels, salesOrders, shipments } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createNotFoundError } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { selectMatchingShipmentIds } from './queries.js';

const NEWEST_FIRST = [
  [handovers.handedOverAt, 'desc'],
  [handovers.id, 'desc'],
];

/** Matches a parcel label, an order's reference or customer, or the receiver's name. */
function matchHandoverSearch(db, warehouseId, text) {
  const byShipment = db
    .select({ id: shipments.handoverId })
    .from(shipments)
    .where(inArray(shipments.id, selectMatchingShipmentIds(db, warehouseId, text)));
  const byReceiver = db
    .select({ id: handovers.id })
    .from(handovers)
    .where(
      and(eq(handovers.warehouseId, warehouseId), matchSearch(text, [handovers.receiverName])),
    );
  return inArray(handovers.id, byShipment.unionAll(byReceiver));
}

async function attachParcels(db, handoverRows) {
  const parcelRows = await db
    .select({
      parentId: shipments.handoverId,
      label: parcels.label,
      weightKg: parcels.weightKg,
      shipmentId: shipments.id,
      salesOrderId: salesOrders.id,
      orderRef: salesOrders.ref,
      customerName: salesOrders.customerName,
    })
    .from(shipments)
    .innerJoin(parcels, eq(parcels.shipmentId, shipments.id))
    .innerJoin(salesOrders, eq(salesOrders.id, shipments.salesOrderId))
    .where(inArray(shipments.handoverId, listIds(handoverRows)))
    .orderBy(salesOrders.ref, parcels.position);
  return attachChildren(handoverRows, 'parcels', parcelRows);
}

export async function listHandovers(db, { warehouseId }, query) {
  const { data, next } = await fetchPage(query, NEWEST_FIRST, page =>
    db
      .select({
        id: handovers.id,
        courierId: handovers.courierId,
        courierName: couriers.name,
        receiverName: handovers.receiverName,
        operatorId: handovers.operatorId,
        operatorName: selectMemberName(warehouseId, handovers.operatorId),
        handedOverAt: handovers.handedOverAt,
        deviceTime: handovers.deviceTime,
        cursor: page.cursor,
      })
      .from(handovers)
      .innerJoin(couriers, eq(couriers.id, handovers.courierId))
      .where(
        and(
          eq(handovers.warehouseId, warehouseId),
          query.id && eq(handovers.id, query.id),
          query.courierId && eq(handovers.courierId, query.courierId),
          query.q ? matchHandoverSearch(db, warehouseId, query.q) : undefined,
          page.condition,
        ),
      ),
  );
  return { data: await attachParcels(db, data), next };
}

export async function getHandover(db, actor, handoverId) {
  const { data } = await listHandovers(db, actor, { id: handoverId });
  if (data.length === 0) {
    throw createNotFoundError('handover');
  }
  return data[0];
}
