import { and, eq, inArray } from 'drizzle-orm';
import { attachChildren, listIds, selectMemberName } from '../db/relatedRows.js';
import { couriers, handovers, parcels, salesOrders, shipments } from '../db/schema/index.js';
import { fetchPage, sortNewestFirst } from '../http/paging.js';
import { matchShipmentSearch } from './search.js';

async function attachParcels(db, shipmentRows) {
  const parcelRows = await db
    .select({ parentId: parcels.shipmentId, label: parcels.label, weightKg: parcels.weightKg })
    .from(parcels)
    .where(inArray(parcels.shipmentId, listIds(shipmentRows)))
    .orderBy(parcels.position);
  return attachChildren(shipmentRows, 'parcels', parcelRows);
}

export async function listShipments(db, { warehouseId }, query) {
  const searchCondition = query.q ? await matchShipmentSearch(db, warehouseId, query.q) : undefined;
  const { data, next } = await fetchPage(query, sortNewestFirst(shipments), page =>
    db
      .select({
        id: shipments.id,
        salesOrderId: shipments.salesOrderId,
        orderRef: salesOrders.ref,
        customerName: salesOrders.customerName,
        status: shipments.status,
        packedAt: shipments.createdAt,
        packedByName: selectMemberName(warehouseId, shipments.packedBy),
        handoverId: shipments.handoverId,
        courierId: handovers.courierId,
        courierName: couriers.name,
        receiverName: handovers.receiverName,
        operatorName: selectMemberName(warehouseId, handovers.operatorId),
        handedOverAt: handovers.handedOverAt,
        cursor: page.cursor,
      })
      .from(shipments)
      .innerJoin(salesOrders, eq(salesOrders.id, shipments.salesOrderId))
      .leftJoin(handovers, eq(handovers.id, shipments.handoverId))
      .leftJoin(couriers, eq(couriers.id, handovers.courierId))
      .where(
        and(
          eq(shipments.warehouseId, warehouseId),
          query.salesOrderId && eq(shipments.salesOrderId, query.salesOrderId),
          query.status && eq(shipments.status, query.status),
          searchCondition,
          page.condition,
        ),
      ),
  );
  return { data: await attachParcels(db, data), next };
}

/** An order ships once, so it has at most one shipment. */
export async function findOrderShipment(db, actor, salesOrderId) {
  const { data } = await listShipments(db, actor, { salesOrderId });
  return data[0] ?? null;
}
