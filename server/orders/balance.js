// An order ships once, so what was short is reordered as an order of its own.
import { subtractQuantities } from '@shelfhand/domain/quantities.js';
import { and, eq, sql } from 'drizzle-orm';
import { salesOrders } from '../db/schema/index.js';
import { createConflictError } from '../http/errors.js';
import { createOrder } from './editing.js';
import { SALES_ORDER } from './kinds.js';
import { lockSalesOrder } from './locking.js';
import { updateSalesOrder } from './progress.js';

/** Returns the first unused one of SO-1042-B, SO-1042-B2, SO-1042-B3 and so on. */
async function generateBalanceRef(db, order) {
  for (let attempt = 1; ; attempt += 1) {
    const ref = `${order.ref}-B${attempt === 1 ? '' : attempt}`;
    const hasRef = and(
      eq(salesOrders.warehouseId, order.warehouseId),
      sql`lower(${salesOrders.ref}) = lower(${ref})`,
    );
    if ((await db.$count(salesOrders, hasRef)) === 0) {
      return ref;
    }
  }
}

export async function reorderBalance(db, actor, orderId) {
  const order = await lockSalesOrder(db, actor.warehouseId, orderId);
  if (!['packed', 'shipped'].includes(order.status)) {
    throw createConflictError(`The balance of ${order.ref} can be reordered once it is packed.`);
  }
  if (order.balanceOrderId) {
    throw createConflictError(`The balance of ${order.ref} has already been reordered.`);
  }
  const lines = order.lines
    .map(line => ({
      itemId: line.itemId,
      qtyOrdered: subtractQuantities(line.qtyOrdered, line.qtyPacked),
    }))
    .filter(line => line.qtyOrdered > 0);
  if (lines.length === 0) {
    throw createConflictError(`Nothing on ${order.ref} was short.`);
  }
  const ref = await generateBalanceRef(db, order);
  const balanceOrder = await createOrder(db, actor, SALES_ORDER, {
    ref,
    customerName: order.customerName,
    lines,
  });
  await updateSalesOrder(db, order, { balanceOrderId: balanceOrder.id });
  return balanceOrder;
}
