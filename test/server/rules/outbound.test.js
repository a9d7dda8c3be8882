import { randomUUID } from 'node:crypto';
import {
  completeTask,
  createSalesOrder,
  findActiveTask,
  finishTask,
  getStock,
  listOpenDiscrepancies,
  openCount,
  packOrder,
  pickOrder,
  postScan,
  releasePick,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { setUpCheckedWarehouse } from './support.js';

const warehouse = setUpCheckedWarehouse();
const ONE_PARCEL = { parcels: [{ weightKg: 1 }] };

beforeEach(() => stockShelf(warehouse, warehouse.mug, warehouse.shelfA, 6));

function getOrder(task) {
  return warehouse.supervisor.get(`/sales-orders/${task.sourceId}`);
}

/** Picks `qtyPicked` of 4 mugs, reports the rest short, and returns the discrepancy. */
async function pickShort(qtyPicked) {
  const { operator, mug, shelfA } = warehouse;
  const task = await startTask(operator, await releasePick(warehouse, [[mug, 4]]));
  if (qtyPicked > 0) {
    await postScan(operator, task, shelfA.barcode);
    await postScan(operator, task, mug.barcode, { qty: qtyPicked });
  }
  await operator.post(`/tasks/${task.id}/short`, {
    lineId: task.lines[0].id,
    reason: 'Shelf empty',
  });
  await finishTask(operator, task);
  return (await listOpenDiscrepancies(warehouse))[0];
}

describe('release', () => {
  test('reserves stock', async () => {
    await releasePick(warehouse, [[warehouse.mug, 4]]);
    expect(await getStock(warehouse, warehouse.mug, warehouse.shelfA)).toMatchObject({
      qtyOnHand: 6,
      qtyReserved: 4,
      qtyAvailable: 2,
    });
  });

  test('of two orders of 4 at once, with 6 in stock, tells one that it is 2 short', async () => {
    const lines = [[warehouse.mug, 4]];
    const orders = [
      await createSalesOrder(warehouse, lines),
      await createSalesOrder(warehouse, lines),
    ];
    const results = await Promise.allSettled(
      orders.map(({ id }) => warehouse.supervisor.post(`/sales-orders/${id}/release`)),
    );
    const errors = results.flatMap(result => result.reason?.body.error ?? []);
    expect(errors).toMatchObject([
      { message: 'Not enough stock: Mug (MUG) is 2 short.', shortages: [{ qtyShort: 2 }] },
    ]);
  });

  test('can take what there is', async () => {
    const task = await releasePick(
      warehouse,
      [
        [warehouse.mug, 9],
        [warehouse.towel, 1],
      ],
      { allowPartial: true },
    );
    expect(task.lines).toMatchObject([{ qtyTarget: 6 }]);
  });

  test('takes from a frozen shelf only what the others lack', async () => {
    const { mug, shelfA, shelfB } = warehouse;
    await stockShelf(warehouse, mug, shelfB, 2);
    await openCount(warehouse, { locations: [shelfA] });
    expect((await releasePick(warehouse, [[mug, 3]])).lines).toMatchObject([
      { fromLocationId: shelfA.id, qtyTarget: 1 },
      { fromLocationId: shelfB.id, qtyTarget: 2 },
    ]);
  });

  test('avoids a shelf with an unresolved short pick', async () => {
    await stockShelf(warehouse, warehouse.mug, warehouse.shelfB, 1);
    await pickShort(1);
    const task = await releasePick(warehouse, [[warehouse.mug, 1]]);
    expect(task.lines).toMatchObject([{ fromLocationId: warehouse.shelfB.id }]);
  });
});

describe('after a short pick', () => {
  test('an order with nothing picked is open again', async () => {
    expect(await getOrder(await pickShort(0))).toMatchObject({ status: 'open' });
  });

  test('the pack matches what was picked and shows what was short', async () => {
    const { sourceId } = await pickShort(3);
    expect(await findActiveTask(warehouse, 'pack', sourceId)).toMatchObject({
      lines: [{ qtyTarget: 3 }],
      details: { shortages: [{ name: 'Mug', qty: 1 }] },
    });
  });

  test('the pack waits for a pick of the rest and then includes it', async () => {
    const { supervisor, operator, mug, shelfB } = warehouse;
    const { id, sourceId } = await pickShort(3);
    await stockShelf(warehouse, mug, shelfB, 5);
    await supervisor.post(`/discrepancies/${id}/pick-rest`, { assigneeId: operator.id });
    const pack = await findActiveTask(warehouse, 'pack', sourceId);
    await expect(startTask(operator, pack)).rejects.toThrow('Waiting for the rest');
    await completeTask(operator, await findActiveTask(warehouse, 'pick', sourceId));
    expect((await startTask(operator, pack)).lines).toMatchObject([{ qtyTarget: 4 }]);
  });

  test('its location can be counted', async () => {
    const { id } = await pickShort(3);
    const { details } = await warehouse.supervisor.post(`/discrepancies/${id}/count`);
    const count = await warehouse.supervisor.get(`/counts/${details.countId}`);
    expect(count.locationIds).toEqual([warehouse.shelfA.id]);
  });

  test('the rest cannot be picked once packing has started', async () => {
    const { id, sourceId } = await pickShort(3);
    await startTask(warehouse.operator, await findActiveTask(warehouse, 'pack', sourceId));
    await expect(warehouse.supervisor.post(`/discrepancies/${id}/pick-rest`)).rejects.toThrow(
      'packing has started',
    );
  });

  test('the balance is reordered once', async () => {
    const { sourceId } = await pickShort(3);
    await completeTask(
      warehouse.operator,
      await findActiveTask(warehouse, 'pack', sourceId),
      ONE_PARCEL,
    );
    const reorderBalance = () => warehouse.supervisor.post(`/sales-orders/${sourceId}/reorder`);
    expect(await reorderBalance()).toMatchObject({ status: 'open', lines: [{ qtyOrdered: 1 }] });
    await expect(reorderBalance()).rejects.toThrow('already been reordered');
  });
});

test('a reusable tote is taken until its order is packed', async () => {
  const { operator, mug } = warehouse;
  const first = await startTask(operator, await releasePick(warehouse, [[mug, 1]]));
  const second = await startTask(operator, await releasePick(warehouse, [[mug, 1]]));
  await postScan(operator, first, 'TOTE-7');
  await completeTask(operator, first);
  expect((await postScan(operator, second, 'TOTE-7')).result).toBe('wrong');
  await completeTask(operator, await findActiveTask(warehouse, 'pack', first.sourceId), ONE_PARCEL);
  expect((await postScan(operator, second, 'TOTE-7')).result).toBe('ok');
});

describe('an item broken at the bench', () => {
  async function writeOffOne(pickAgain) {
    const pack = await startTask(
      warehouse.operator,
      await pickOrder(warehouse, [[warehouse.mug, 3]]),
    );
    await warehouse.operator.post(`/tasks/${pack.id}/problem`, {
      lineId: pack.lines[0].id,
      reason: 'damaged',
    });
    const [{ id }] = await listOpenDiscrepancies(warehouse);
    await warehouse.supervisor.post(`/discrepancies/${id}/write-off`, { qty: 1, pickAgain });
    return pack;
  }

  async function finishPack({ sourceId }) {
    return completeTask(
      warehouse.operator,
      await findActiveTask(warehouse, 'pack', sourceId),
      ONE_PARCEL,
    );
  }

  test('can be written off, and the order ships short', async () => {
    const pack = await finishPack(await writeOffOne(false));
    expect((await getOrder(pack)).lines).toMatchObject([{ qtyOrdered: 3, qtyPacked: 2 }]);
  });

  test('can be picked again', async () => {
    const pack = await writeOffOne(true);
    await completeTask(warehouse.operator, await findActiveTask(warehouse, 'pick', pack.sourceId));
    await finishPack(pack);
    expect((await getOrder(pack)).lines).toMatchObject([{ qtyOrdered: 3, qtyPacked: 3 }]);
  });
});

test('pack and handover inherit the priority and due time of the pick', async () => {
  const schedule = { priority: 1, dueAt: '2027-03-01T12:00:00.000Z' };
  expect(await packOrder(warehouse, [[warehouse.mug, 1]], schedule)).toMatchObject(schedule);
});

describe('a parcel label', () => {
  async function packMug(options) {
    const { details } = await packOrder(warehouse, [[warehouse.mug, 1]], options);
    return details.parcels[0].label;
  }

  test('is unique and plain ASCII, whatever the reference', async () => {
    const labels = [await packMug({ ref: '注文 1' }), await packMug({ ref: 'Заказ 1' })];
    expect(labels).toEqual(['P000001-1', 'P000002-1']);
  });

  test('from a carrier cannot go on a second order', async () => {
    const parcels = [{ weightKg: 1, label: '1Z999AA1' }];
    await packMug({ parcels });
    await expect(packMug({ parcels })).rejects.toThrow('already belongs to a parcel');
  });
});

test('one handover record covers a whole collection', async () => {
  const { supervisor, operator, mug } = warehouse;
  const courier = await supervisor.post('/couriers', { name: 'Swift' });
  const collection = { courierId: courier.id, receiverName: 'Dana', handoverId: randomUUID() };
  for (const task of [
    await packOrder(warehouse, [[mug, 1]]),
    await packOrder(warehouse, [[mug, 2]]),
  ]) {
    await startTask(operator, task);
    await postScan(operator, task, task.details.parcels[0].label);
    await finishTask(operator, task, collection);
  }
  const expectedShipment = { status: 'handed_over', ...collection };
  expect((await supervisor.get('/shipments')).data).toMatchObject([
    expectedShipment,
    expectedShipment,
  ]);
});
