// Situations that a supervisor has to deal with, in a small stocked warehouse.
import { randomUUID } from 'node:crypto';
import {
  createItem,
  createLocation,
  finishTask,
  openCount,
  packOrder,
  pickOrder,
  postScan,
  releasePick,
  releaseReceive,
  startTask,
  stockShelf,
  submitCount,
} from './scenarios.js';

/** Returns `warehouse` with 9 of `bowl` on `bowlShelf` and 20 of `mug` on `mugShelf`. */
export async function stockWarehouse(warehouse) {
  const bowl = await createItem(warehouse, { sku: 'BWL-WH-16', name: 'Cereal bowl' });
  const mug = await createItem(warehouse, { sku: 'MUG-BL-350', name: 'Stoneware mug' });
  const bowlShelf = await createLocation(warehouse, { code: 'A-01-1' });
  const mugShelf = await createLocation(warehouse, { code: 'A-02-1' });
  await stockShelf(warehouse, bowl, bowlShelf, 9);
  await stockShelf(warehouse, mug, mugShelf, 20);
  return { ...warehouse, bowl, mug, bowlShelf, mugShelf };
}

/** Returns a started pick of 4 bowls, SO-1042, of which 1 has been picked. */
export async function startBowlPick(warehouse) {
  const { operator, bowl, bowlShelf } = warehouse;
  const task = await startTask(
    operator,
    await releasePick(warehouse, [[bowl, 4]], { ref: 'SO-1042' }),
  );
  await postScan(operator, task, bowlShelf.barcode);
  await postScan(operator, task, bowl.barcode);
  return task;
}

/** Finishes the pick of startBowlPick 3 short. */
export async function pickBowlsShort(warehouse) {
  const task = await startBowlPick(warehouse);
  await warehouse.operator.post(`/tasks/${task.id}/short`, {
    lineId: task.lines[0].id,
    reason: 'Shelf empty',
  });
  return finishTask(warehouse.operator, task);
}

/** Receives 8 of the 10 mugs of PO-2207. */
export async function receiveMugsShort(warehouse) {
  const { operator, mug } = warehouse;
  const task = await startTask(
    operator,
    await releaseReceive(warehouse, [[mug, 10]], { ref: 'PO-2207' }),
  );
  await postScan(operator, task, mug.barcode, { qty: 8 });
  return finishTask(operator, task, {
    reasons: [{ lineId: task.lines[0].id, reason: 'To follow' }],
  });
}

/** Starts to pack the 4 mugs of SO-1039 and reports one as damaged. */
export async function reportBrokenMug(warehouse) {
  const { operator, mug } = warehouse;
  const task = await startTask(
    operator,
    await pickOrder(warehouse, [[mug, 4]], { ref: 'SO-1039' }),
  );
  await operator.post(`/tasks/${task.id}/problem`, {
    lineId: task.lines[0].id,
    reason: 'damaged',
    note: 'Handle snapped off',
  });
  return task;
}

/** Returns a count in review that found `countedQty` of the 9 bowls. */
export async function countBowls(warehouse, countedQty) {
  const { operator, bowl, bowlShelf } = warehouse;
  const count = await openCount(warehouse, { items: [bowl] });
  await submitCount(operator, count, [[bowlShelf, bowl, countedQty]]);
  return count;
}

/** Packs an order of 2 parcels and scans both. Returns the task and the body that finishes it. */
async function prepareHandover(warehouse, { ref = 'SO-1036', courierName = 'Swift Parcels' } = {}) {
  const { supervisor, operator, mug } = warehouse;
  const courier = await supervisor.post('/couriers', { name: courierName });
  const parcels = [{ weightKg: 2.4 }, { weightKg: 1.2 }];
  const task = await startTask(operator, await packOrder(warehouse, [[mug, 2]], { ref, parcels }));
  for (const { label } of task.details.parcels) {
    await postScan(operator, task, label);
  }
  return {
    task,
    confirmation: {
      courierId: courier.id,
      receiverName: 'Dana Cole',
      deviceTime: new Date().toISOString(),
    },
  };
}

export async function shipMugs(warehouse, options) {
  const { task, confirmation } = await prepareHandover(warehouse, options);
  return finishTask(warehouse.operator, task, confirmation);
}

/** Confirms a handover on the phone after the supervisor has taken its task back. */
export async function causeRefusedHandover(warehouse, options) {
  const { task, confirmation } = await prepareHandover(warehouse, options);
  await warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  const body = { ...confirmation, uuid: randomUUID(), deviceResult: 'ok', asOf: task.asOf };
  await warehouse.operator.request('POST', `/tasks/${task.id}/finish`, body);
  return task;
}
