import { findQuantityFault } from '@shelfhand/domain/quantities.js';
import { and, eq, inArray } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { getSqlState, SQL_STATE } from '../db/errors.js';
import { items } from '../db/schema/index.js';
import { createConflictError, createRuleError } from '../http/errors.js';
import { lockOrder } from './locking.js';
import { getOrder } from './queries.js';

/** Returns `{field, message}` if `line` cannot stand on an order, else null. */
function findLineFault(kind, line, item) {
  if (!item) {
    return { field: 'itemId', message: 'That item is not in this warehouse.' };
  }
  if (!item.active) {
    return {
      field: 'itemId',
      message: `${item.sku} is deactivated. Reactivate it or remove the line.`,
    };
  }
  const message = findQuantityFault(line[kind.qtyField], item.unit);
  return message ? { field: kind.qtyField, message } : null;
}

async function validateLines(db, actor, kind, lines) {
  const itemIds = lines.map(line => line.itemId);
  const itemRows = await db
    .select({ id: items.id, sku: items.sku, unit: items.unit, active: items.active })
    .from(items)
    .where(and(eq(items.warehouseId, actor.warehouseId), inArray(items.id, itemIds)));
  const itemsById = new Map(itemRows.map(item => [item.id, item]));

  const faults = lines.flatMap((line, index) => {
    const fault = findLineFault(kind, line, itemsById.get(line.itemId));
    return fault ? [{ ...fault, index }] : [];
  });
  if (faults.length > 0) {
    const fields = Object.fromEntries(
      faults.map(fault => [`lines.${fault.index}.${fault.field}`, fault.message]),
    );
    throw createRuleError(`Line ${faults[0].index + 1}: ${faults[0].message}`, { fields });
  }
}

async function insertLines(db, actor, kind, orderId, lines) {
  await validateLines(db, actor, kind, lines);
  await db
    .insert(kind.lineTable)
    .values(lines.map((line, position) => ({ ...line, orderId, position })));
}

/** Runs an insert or update of one order, and reports a duplicate `ref` as a fault of that field. */
async function writeHeader(kind, statement, ref) {
  try {
    const [order] = await statement.returning();
    return order;
  } catch (error) {
    if (getSqlState(error) !== SQL_STATE.uniqueViolation) {
      throw error;
    }
    const message = `There is already a ${kind.noun} ${ref}.`;
    throw createConflictError(message, { fields: { ref: message } });
  }
}

export async function createOrder(db, actor, kind, { lines, ...header }) {
  const insert = db.insert(kind.table).values({ ...header, warehouseId: actor.warehouseId });
  const order = await writeHeader(kind, insert, header.ref);
  await insertLines(db, actor, kind, order.id, lines);
  await recordAudit(db, actor, {
    action: `${kind.auditSubject}.created`,
    subjectId: order.id,
    summary: `Created ${kind.noun} ${order.ref}`,
  });
  return getOrder(db, actor, kind, order.id);
}

/** Changes the given fields of an open order. `lines`, if given, replaces all of its lines. */
export async function updateOrder(db, actor, kind, orderId, { lines, ...header }) {
  const { table, lineTable } = kind;
  const order = await lockOrder(db, kind, actor.warehouseId, orderId);
  if (order.status !== 'open') {
    throw createConflictError(`${order.ref} is no longer open, so it cannot be edited.`);
  }
  const ref = header.ref ?? order.ref;
  const update = db
    .update(table)
    .set({ ...header, ref })
    .where(eq(table.id, orderId));
  await writeHeader(kind, update, ref);
  if (lines) {
    await db.delete(lineTable).where(eq(lineTable.orderId, orderId));
    await insertLines(db, actor, kind, orderId, lines);
  }
  await recordAudit(db, actor, {
    action: `${kind.auditSubject}.edited`,
    subjectId: orderId,
    summary: `Edited ${kind.noun} ${ref}`,
  });
  return getOrder(db, actor, kind, orderId);
}
