import { and, eq, isNotNull, or } from 'drizzle-orm';
import { findScannedEntry } from '../codes/registry.js';
import { listIds } from '../db/relatedRows.js';
import { handovers, salesOrders, shipments } from '../db/schema/index.js';
import { findRareMatchIds, matchSearch } from '../db/search.js';
import { matchAny } from '../db/statements.js';

/** Returns a `condition` on shipments joined to their orders, and whether few can meet it. */
async function planShipmentSearch(db, warehouseId, text) {
  const entry = await findScannedEntry(db, warehouseId, text);
  const hasText = matchSearch(text, [salesOrders.ref, salesOrders.customerName]);
  const orderIds = await findRareMatchIds(db, warehouseId, salesOrders, hasText);
  const condition = or(
    entry?.kind === 'parcel' ? eq(shipments.id, entry.id) : undefined,
    orderIds ? matchAny(shipments.salesOrderId, orderIds) : hasText,
  );
  return { condition, isRare: orderIds !== null };
}

/** Matches a whole parcel label, or the order's reference or customer. The query joins the order. */
export async function matchShipmentSearch(db, warehouseId, text) {
  return (await planShipmentSearch(db, warehouseId, text)).condition;
}

/** Matches the receiver's name, or whatever finds one of the handover's shipments. */
export async function matchHandoverSearch(db, warehouseId, text) {
  const { condition, isRare } = await planShipmentSearch(db, warehouseId, text);
  const selectHandoverIds = extraCondition =>
    db
      .select({ id: shipments.handoverId })
      .from(shipments)
      .innerJoin(salesOrders, eq(salesOrders.id, shipments.salesOrderId))
      .where(and(condition, extraCondition));
  // A scalar subquery runs row by row. For EXISTS, PostgreSQL would collect every match first.
  const hasMatchingShipment = isRare
    ? matchAny(handovers.id, listIds(await selectHandoverIds()))
    : isNotNull(selectHandoverIds(eq(shipments.handoverId, handovers.id)).limit(1));
  return or(matchSearch(text, [handovers.receiverName]), hasMatchingShipment);
}
