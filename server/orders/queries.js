import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { attachChildren, listIds } from '../db/relatedRows.js';
import { items } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { fetchPage, sortNewestFirst } from '../http/paging.js';
import { getRecord } from '../http/records.js';
import { findOrderShipment } from '../shipments/queries.js';
import { attachItemTotals } from '../stock/totals.js';
import { PURCHASE_ORDER, SALES_ORDER } from './kinds.js';

async function attachLines(db, { lineTable }, orders) {
  const { orderId, position, ...lineColumns } = getTableColumns(lineTable);
  const lines = await db
    .select({
      parentId: orderId,
      ...lineColumns,
      sku: items.sku,
      name: items.name,
      unit: items.unit,
    })
    .from(lineTable)
    .innerJoin(items, eq(items.id, lineTable.itemId))
    .where(inArray(orderId, listIds(orders)))
    .orderBy(position);
  return attachChildren(orders, 'lines', lines);
}

async function attachAvailability(db, lines) {
  const totals = await attachItemTotals(
    db,
    lines.map(line => ({ id: line.itemId })),
  );
  return lines.map((line, index) => ({ ...line, qtyAvailable: totals[index].qtyAvailable }));
}

/** Lists orders of one kind, newest first. */
export async function listOrders(db, actor, kind, query) {
  const { table, partyField } = kind;
  const { data, next } = await fetchPage(query, sortNewestFirst(table), page =>
    db
      .select({ ...getTableColumns(table), cursor: page.cursor })
      .from(table)
      .where(
        and(
          eq(table.warehouseId, actor.warehouseId),
          query.status && eq(table.status, query.status),
          matchSearch(query.q, [table.ref, table[partyField]]),
          page.condition,
        ),
      ),
  );
  return { data: await attachLines(db, kind, data), next };
}

export async function getOrder(db, actor, kind, orderId) {
  const row = await getRecord(db, actor, { ...kind, id: orderId });
  const [order] = await attachLines(db, kind, [row]);
  const lines = await attachAvailability(db, order.lines);
  if (kind === SALES_ORDER) {
    return { ...order, lines, shipment: await findOrderShipment(db, actor, orderId) };
  }
  return { ...order, lines };
}

export function getPurchaseOrder(db, actor, orderId) {
  return getOrder(db, actor, PURCHASE_ORDER, orderId);
}

export function getSalesOrder(db, actor, orderId) {
  return getOrder(db, actor, SALES_ORDER, orderId);
}
