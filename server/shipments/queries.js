import { getScanKeys } from '@shelfhand/domain/barcodes/codeKeys.js';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { attachChildren, listIds, selectMemberName } from '../db/relatedRows.js';
import { codes, couriers, handovers, parcels, salesOrders, shipments } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { fetchPage } from '../http/paging.js';

const NEWEST_FIRST = [
  [shipments.createdAt, 'desc'],
  [shipments.id, 'desc'],
];

/** Selects the ids of shipments whose order matches `text`, or that have it as a parcel label. */
export function selectMatchingShipmentIds(db, warehouseId, text) {
  const byLabel = db
    .select({ id: codes.ownerId })
    .from(codes)
    .where(
      and(
        eq(codes.warehouseId, warehouseId),
        inArray(codes.key, getScanKeys(text)),
        isNotNull(codes.entry),
      ),
    );
  const byOrder = db
    .select({ id: shipments.id })
    .from(shipments)
    .innerJoin(salesOrders, eq(salesOrders.id, shipments.salesOrderId))
    .where(
      and(
        eq(salesOrders.warehouseId, warehouseId),
        matchSearch(text, [salesOrders.ref, salesOrders.customerName]),
      ),
    );
  return byLabel.unionAll(byOrder);
}

async function attachParcels(db, shipmentRows) {
  const parcelRows = await db
    .select({ parentId: parcels.shipmentId, label: parcels.label, weightKg: parcels.weightKg })
    .from(parcels)
    .where(inArray(parcels.shipmentId, listIds(shipmentRows)))
    .orderBy(parcels.position);
  return attachChildren(shipmentRows, 'parcels', parcelRows);
}

export async function listShipments(db, { warehouseId }, query) {
  const { data, next } = await fetchPage(query, NEWEST_FIRST, page =>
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
          query.q
            ? inArray(shipments.id, selectMatchingShipmentIds(db, warehouseId, query.q))
            : undefined,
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
