import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { attachChildren, listIds } from '../db/relatedRows.js';
import { items } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createNotFoundError } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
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
  const { table, partyColumn } = kind;
  const sortKeys = [
    [table.createdAt, 'desc'],
    [table.id, 'desc'],
  ];
  const { data, next } = await fetchPage(query, sortKeys, page =>
    db
      .select({ ...getTableColumns(table), cursor: page.cursor })
      .from(table)
      .where(
        and(
          eq(table.warehouseId, actor.warehouseId),
          query.status && eq(table.status, query.status),
          matchSearch(query.q, [table.ref, partyColumn]),
          page.condition,
        ),
      ),
  );
  return { data: await attachLines(db, kind, data), next };
}

export async function getOrder(db, actor, kind, orderId) {
  const { table } = kind;
  const rows = await db
    .select()
    .from(table)
    .where(and(eq(table.warehouseId, actor.warehouseId), eq(table.id, orderId)));
  if (rows.length === 0) {
    throw createNotFoundError(kind.noun);
  }
  const [order] = await attachLines(db, kind, rows);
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
