// Turns a finished pack into a shipment, and keeps its parcel labels registered as codes.
import { eq } from 'drizzle-orm';
import { saveCodes } from '../codes/registry.js';
import { parcels, shipments } from '../db/schema/index.js';
import { lockSalesOrder } from '../orders/locking.js';
import {
  addPackedQuantities,
  getTaskSource,
  listDoneQuantities,
  updateSalesOrder,
} from '../orders/progress.js';
import { setReusableTote } from '../orders/totes.js';
import { createTask, getFollowOnOptions } from '../tasks/creation.js';

async function registerParcelLabels(db, order, { id, status }) {
  const rows = await db.select().from(parcels).where(eq(parcels.shipmentId, id));
  const codes = rows.map(({ label: code }) => ({
    code,
    entry: { kind: 'parcel', id, code, orderRef: order.ref, status },
  }));
  await saveCodes(db, order.warehouseId, [{ ownerId: id, codes }]);
}

export async function setShipmentStatus(db, order, { status, handoverId }) {
  const [shipment] = await db
    .update(shipments)
    .set({ status, handoverId })
    .where(eq(shipments.salesOrderId, order.id))
    .returning();
  await registerParcelLabels(db, order, shipment);
}

export async function completePack(db, { warehouseId, userId }, task) {
  const order = await lockSalesOrder(db, warehouseId, task.sourceId);
  const [shipment] = await db
    .insert(shipments)
    .values({ warehouseId, salesOrderId: order.id, packedBy: userId })
    .returning();
  const details = { shipmentId: shipment.id, parcels: task.details.parcels };
  await db
    .insert(parcels)
    .values(
      details.parcels.map((parcel, position) => ({ ...parcel, position, shipmentId: shipment.id })),
    );
  await registerParcelLabels(db, order, shipment);
  await addPackedQuantities(db, listDoneQuantities(task));
  await setReusableTote(db, order, null);
  await updateSalesOrder(db, order, { status: 'packed' });
  const options = await getFollowOnOptions(db, task);
  await createTask(
    db,
    warehouseId,
    { ...getTaskSource(order), type: 'handover', details },
    options,
  );
}
