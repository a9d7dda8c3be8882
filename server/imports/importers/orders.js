// Rows with one reference form one order. An order that exists is never changed by an import.
import { randomUUID } from 'node:crypto';
import { MAX_ORDER_LINES } from '@shelfhand/domain/limits.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import { findQuantityFault, formatItemQuantity } from '@shelfhand/domain/quantities.js';
import { itemSchema } from '@shelfhand/domain/schemas/masterData.js';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { splitIntoBatches } from '../../db/batches.js';
import { upsertRows } from './bulk.js';
import { filterValidRecords, resolveReferences } from './validation.js';

const DESCRIBED_LINE_COUNT = 3;

function createRowSchema({ schema: { shape }, partyField, qtyField }) {
  return z.object({
    ref: shape.ref,
    [partyField]: shape[partyField].optional(),
    sku: itemSchema.shape.sku,
    [qtyField]: shape.lines.element.shape[qtyField],
  });
}

/** Returns the order that `record` belongs to; its first row starts it and names its party. */
function getOrder({ faults, kind, ordersByRef }, record) {
  const { ref, [kind.partyField]: partyName } = record.values;
  const key = ref.toLowerCase();
  if (!ordersByRef.has(key)) {
    filterValidRecords({ faults }, [record], kind.headerSchema);
    ordersByRef.set(key, {
      id: randomUUID(),
      rowNumber: record.rowNumber,
      ref,
      partyName,
      lines: [],
    });
  }
  const order = ordersByRef.get(key);
  if (partyName && order.partyName && partyName.toLowerCase() !== order.partyName.toLowerCase()) {
    faults.add(
      record,
      kind.partyField,
      `Row ${order.rowNumber} gives ${order.partyName} for ${ref}.`,
    );
  }
  return order;
}

async function checkRecords(context, uncheckedRecords) {
  const { faults, kind } = context;
  const records = filterValidRecords(context, uncheckedRecords, kind.rowSchema);
  const itemsByRecord = await resolveReferences(context, records, 'sku', 'item');
  for (const record of records) {
    const item = itemsByRecord.get(record);
    const qty = record.values[kind.qtyField];
    const quantityFault = item && findQuantityFault(qty, item.unit);
    if (quantityFault) {
      faults.add(record, kind.qtyField, quantityFault);
    }
    if (getOrder(context, record).lines.push({ item, qty }) === MAX_ORDER_LINES + 1) {
      faults.add(record, 'ref', `An order has at most ${MAX_ORDER_LINES} lines.`);
    }
  }
}

/** Equal for two orders with the same party and the same lines in any sequence. */
function computeSignature({ partyName, lines }) {
  const lineKeys = lines.map(({ item, qty }) => `${item.id} ${qty}`);
  return JSON.stringify([partyName.toLowerCase(), lineKeys.sort()]);
}

/** Maps each of `refs` that is in use to the stored order's `{partyName, lines}`. */
async function loadStoredOrders({ db, actor, kind }, refs) {
  const { table, lineTable } = kind;
  // Compared by PostgreSQL's lower(), as the unique index on references does.
  const isSameRef = sql`lower(${table.ref}) = lower(input.ref)`;
  const rows = await db
    .select({
      ref: sql`input.ref`,
      partyName: table[kind.partyField],
      item: { id: lineTable.itemId },
      qty: lineTable[kind.qtyField],
    })
    .from(sql`unnest(${sql.param(refs)}::text[]) as input (ref)`)
    .innerJoin(table, and(eq(table.warehouseId, actor.warehouseId), isSameRef))
    .innerJoin(lineTable, eq(lineTable.orderId, table.id));
  const orders = new Map(rows.map(({ ref, partyName }) => [ref, { partyName, lines: [] }]));
  rows.forEach(line => orders.get(line.ref).lines.push(line));
  return orders;
}

async function listChanges(context) {
  const { faults, kind, ordersByRef } = context;
  // An order that lacks its faulty rows would seem to differ from the stored one.
  faults.assertEmpty();
  const orders = [...ordersByRef.values()];
  for (const batch of splitIntoBatches(orders)) {
    const storedOrders = await loadStoredOrders(
      context,
      batch.map(order => order.ref),
    );
    for (const order of batch) {
      const { ref, rowNumber } = order;
      const stored = storedOrders.get(ref);
      order.action = stored ? 'none' : 'create';
      if (stored && computeSignature(stored) !== computeSignature(order)) {
        const message = `There is already a different ${kind.noun} ${ref}. Edit it in Orders, or use another reference.`;
        faults.add({ rowNumber, values: { ref } }, 'ref', message);
      }
    }
  }
  return orders;
}

async function saveChanges({ db, actor: { warehouseId }, kind }, orders) {
  const { partyField, qtyField } = kind;
  const headers = orders.map(({ id, ref, partyName }) => ({
    id,
    warehouseId,
    ref,
    [partyField]: partyName,
  }));
  await upsertRows(db, kind.table, Object.keys(headers[0]), headers);
  const lines = orders.flatMap(order =>
    order.lines.map(({ item, qty }, position) => ({
      orderId: order.id,
      position,
      itemId: item.id,
      [qtyField]: qty,
    })),
  );
  for (const batch of splitIntoBatches(lines)) {
    await upsertRows(db, kind.lineTable, Object.keys(batch[0]), batch);
  }
}

function describeChange({ ref, partyName, lines }) {
  const details = lines
    .slice(0, DESCRIBED_LINE_COUNT)
    .map(line => formatItemQuantity(line.qty, line.item));
  if (lines.length > DESCRIBED_LINE_COUNT) {
    details.push(formatCount(lines.length - DESCRIBED_LINE_COUNT, 'more line'));
  }
  return { title: `${ref} · ${partyName}`, details };
}

/** `orderKind` is from orders/kinds.js. */
export function createOrderImporter(importContext, orderKind) {
  const kind = {
    ...orderKind,
    headerSchema: orderKind.schema.omit({ lines: true }),
    rowSchema: createRowSchema(orderKind),
  };
  const context = { ...importContext, kind, ordersByRef: new Map() };
  return {
    tables: [kind.table, kind.lineTable],
    checkRecords: records => checkRecords(context, records),
    listChanges: () => listChanges(context),
    describeChange,
    saveChanges: orders => saveChanges(context, orders),
  };
}
