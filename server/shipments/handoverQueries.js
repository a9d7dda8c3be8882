import { and, eq, inArray } from 'drizzle-orm';
import { attachChildren, listIds, selectMemberName } from '../db/relatedRows.js';
import { couriers, handovers, parcels, salesOrders, shipments } from '../db/schema/index.js';
import { createNotFoundError } from '../http/errors.js';
import { fetchPage, sortNewestFirst } from '../http/paging.js';
import { matchHandoverSearch } from './search.js';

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
  const sortKeys = sortNewestFirst(handovers, handovers.handedOverAt);
  const { data, next } = await fetchPage(query, sortKeys, page =>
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
