import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../http/errors.js';
import { PURCHASE_ORDER, SALES_ORDER } from './kinds.js';

/** Locks an order until the transaction ends, and returns its row with its `lines`. */
export async function lockOrder(db, { table, lineTable, noun }, warehouseId, orderId) {
  const [order] = await db
    .select()
    .from(table)
    .where(and(eq(table.warehouseId, warehouseId), eq(table.id, orderId)))
    .for('update');
  if (!order) {
    throw createNotFoundError(noun);
  }
  const lines = await db
    .select()
    .from(lineTable)
    .where(eq(lineTable.orderId, orderId))
    .orderBy(lineTable.position);
  return { ...order, lines };
}

export function lockPurchaseOrder(db, warehouseId, orderId) {
  return lockOrder(db, PURCHASE_ORDER, warehouseId, orderId);
}

export function lockSalesOrder(db, warehouseId, orderId) {
  return lockOrder(db, SALES_ORDER, warehouseId, orderId);
}
