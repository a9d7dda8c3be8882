// A sales order's own tote code and parcel label prefix, and the reusable tote that holds it.
import { eq, sql } from 'drizzle-orm';
import { findCodeEntries, saveCodes } from '../codes/registry.js';
import { warehouses } from '../db/schema/index.js';
import { updateSalesOrder } from './progress.js';

const ORDER_NUMBER_DIGITS = 6;

async function updateToteCodes(db, order, changes) {
  const updatedOrder = await updateSalesOrder(db, order, changes);
  const codes = [updatedOrder.toteCode, updatedOrder.reusableToteCode]
    .filter(Boolean)
    .map(code => ({ code, entry: { kind: 'tote', id: order.id, code, orderRef: order.ref } }));
  await saveCodes(db, order.warehouseId, [{ ownerId: order.id, codes }]);
  return updatedOrder;
}

/** Skips any number whose codes the warehouse already uses, for instance as a SKU. */
async function generateOrderCodes(db, warehouseId) {
  for (;;) {
    const [{ lastOrderNumber }] = await db
      .update(warehouses)
      .set({ lastOrderNumber: sql`${warehouses.lastOrderNumber} + 1` })
      .where(eq(warehouses.id, warehouseId))
      .returning();
    const digits = String(lastOrderNumber).padStart(ORDER_NUMBER_DIGITS, '0');
    const takenEntries = await findCodeEntries(db, warehouseId, [`T${digits}`, `P${digits}-1`]);
    if (takenEntries.size === 0) {
      return { toteCode: `T${digits}`, labelPrefix: `P${digits}` };
    }
  }
}

/** An order that is released again keeps its codes, so a label already printed still works. */
export async function assignOrderCodes(db, order) {
  const { toteCode, labelPrefix } = order.toteCode
    ? order
    : await generateOrderCodes(db, order.warehouseId);
  return updateToteCodes(db, order, { toteCode, labelPrefix });
}

/** Puts the order in the tote `reusableToteCode`, or frees its tote if that is null. */
export async function setReusableTote(db, order, reusableToteCode) {
  if (reusableToteCode !== order.reusableToteCode) {
    await updateToteCodes(db, order, { reusableToteCode });
  }
}
