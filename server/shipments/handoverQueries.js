import { and, eq, exists, inArray, or } from 'drizzle-orm';
import { attachChildren, listIds, selectMemberName } from '../db/relatedRows.js';
import { couriers, handovers, parcels, salesOrders, shipments } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createNotFoundError } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { matchShipmentSearch } from './queries.js';

const NEWEST_FIRST = [
  [handovers.handedOverAt, 'desc'],
  [handovers.id, 'desc'],
];

/** Matches a parcel label, an order's reference or customer, or the receiver's name. */
async function matchHandoverSearch(db, warehouseId, text) {
  const matchingShipments = db
    .select({ id: shipments.id })
    .from(shipments)
    .innerJoin(salesOrders, eq(salesOrders.id, shipments.salesOrderId))
    .where(
      and(eq(shipments.handoverId, handovers.id), await matchShipmentSearch(db, warehouseId, text)),
    );
  return or(matchSearch(text, [handovers.receiverName]), exists(matchingShipments));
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
  const searchCondition = query.q ? await matchHandoverSearch(db, warehouseId, query.q) : undefined;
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
          searchCondition,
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
