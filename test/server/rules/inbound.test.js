import {
  completeTask,
  createItem,
  createPurchaseOrder,
  findActiveTask,
  finishTask,
  getStock,
  openCount,
  postScan,
  receiveGoods,
  releaseReceive,
  startTask,
  stockShelf,
  listOpenDiscrepancies,
} from '../../support/scenarios.js';
import { createOfflinePhone, setUpCheckedWarehouse } from './support.js';

const warehouse = setUpCheckedWarehouse();

async function receiveShort(qtyExpected, qtyReceived) {
  const { operator, mug } = warehouse;
  const task = await startTask(operator, await releaseReceive(warehouse, [[mug, qtyExpected]]));
  if (qtyReceived > 0) {
    await postScan(operator, task, mug.barcode, { qty: qtyReceived });
  }
  return finishTask(operator, task, {
    reasons: [{ lineId: task.lines[0].id, reason: 'To follow' }],
  });
}

describe('receiving', () => {
  test('received goods are on hand in staging but not available', async () => {
    await receiveShort(10, 8);
    expect(await getStock(warehouse, warehouse.mug, warehouse.dock)).toMatchObject({
      qtyOnHand: 8,
      qtyAvailable: 0,
    });
  });

  test('if nothing came there is no put-away', async () => {
    const { sourceId } = await receiveShort(10, 0);
    expect(await findActiveTask(warehouse, 'putaway', sourceId)).toBeUndefined();
  });

  test('a second release is for the balance, under the cap of the whole line', async () => {
    const { sourceId } = await receiveShort(10, 8);
    const task = await warehouse.supervisor.post(`/purchase-orders/${sourceId}/release`);
    expect(task.lines).toMatchObject([{ qtyTarget: 2, qtyLimit: 3 }]);
  });

  test('a closed order cannot be released', async () => {
    const { sourceId } = await receiveShort(10, 8);
    await warehouse.supervisor.post(`/purchase-orders/${sourceId}/close`);
    await expect(warehouse.supervisor.post(`/purchase-orders/${sourceId}/release`)).rejects.toThrow(
      'already closed',
    );
  });

  test('release names a missing staging location', async () => {
    const { supervisor, dock, mug } = warehouse;
    await supervisor.patch(`/locations/${dock.id}`, { active: false });
    const order = await createPurchaseOrder(warehouse, [[mug, 1]]);
    await expect(supervisor.post(`/purchase-orders/${order.id}/release`)).rejects.toThrow(
      'no active staging location',
    );
  });
});

describe('the follow-on put-away', () => {
  test('inherits operator, priority and due time', async () => {
    const schedule = { priority: 1, dueAt: '2027-01-07T10:30:00.000Z' };
    const putaway = await receiveGoods(warehouse, [[warehouse.mug, 1]], schedule);
    expect(putaway).toMatchObject({
      ...schedule,
      assigneeId: warehouse.operator.id,
      status: 'assigned',
    });
  });

  test('stays open if the warehouse is set that way', async () => {
    await warehouse.supervisor.patch('/warehouse', { assignFollowOnTasks: false });
    expect(await receiveGoods(warehouse, [[warehouse.mug, 1]])).toMatchObject({
      assigneeId: null,
      status: 'open',
    });
  });

  test('makes the stock available on its shelf', async () => {
    const { operator, mug, shelfA } = warehouse;
    await completeTask(operator, await receiveGoods(warehouse, [[mug, 8]]));
    expect(await getStock(warehouse, mug, shelfA)).toMatchObject({ qtyOnHand: 8, qtyAvailable: 8 });
  });

  test('retracts the discrepancy of an override that is undone', async () => {
    const { operator, mug, towel, shelfB } = warehouse;
    const phone = createOfflinePhone(
      operator,
      await receiveGoods(warehouse, [
        [mug, 8],
        [towel, 1],
      ]),
    );
    phone.queueScan(mug);
    const override = phone.queueScan(shelfB, { overrideReason: 'Location full' });
    await phone.sendQueue();
    expect(await listOpenDiscrepancies(warehouse)).toMatchObject([{ type: 'override' }]);
    phone.queueAction('undo', { targetUuid: override.uuid });
    await phone.sendQueue();
    expect(await listOpenDiscrepancies(warehouse)).toEqual([]);
  });
});

test('release names a missing storage location', async () => {
  const { supervisor, mug, shelfA, shelfB } = warehouse;
  for (const { id } of [shelfA, shelfB]) {
    await supervisor.patch(`/locations/${id}`, { active: false });
  }
  await expect(releaseReceive(warehouse, [[mug, 1]])).rejects.toThrow('no active storage location');
});

test.each(['update movements set qty = 1', 'delete from movements'])(
  'the ledger refuses "%s"',
  async statement => {
    await receiveGoods(warehouse, [[warehouse.mug, 2]]);
    await expect(warehouse.server.db.$client.query(statement)).rejects.toThrow(/append-only/);
  },
);

describe('the suggested shelf', () => {
  async function getSuggestion(item) {
    const { lines, locations } = await receiveGoods(warehouse, [[item, 1]]);
    return locations[lines[0].toLocationId].code;
  }

  test('is one that already holds the item', async () => {
    await stockShelf(warehouse, warehouse.mug, warehouse.shelfB, 1);
    expect(await getSuggestion(warehouse.mug)).toBe('B-02');
  });

  test('is else the first empty one that no other item is on its way to', async () => {
    expect(await getSuggestion(warehouse.mug)).toBe('A-01');
    expect(await getSuggestion(warehouse.towel)).toBe('B-02');
    expect(await getSuggestion(warehouse.mug)).toBe('A-01');
  });

  test('is else the one with the fewest items, counting one on its way there once', async () => {
    const { mug, towel, shelfA, shelfB } = warehouse;
    await stockShelf(warehouse, mug, shelfA, 1);
    await stockShelf(warehouse, towel, shelfB, 1);
    await receiveGoods(warehouse, [[mug, 1]]);
    expect(await getSuggestion(await createItem(warehouse))).toBe('A-01');
    expect(await getSuggestion(await createItem(warehouse))).toBe('B-02');
  });

  test('is not a frozen one', async () => {
    await stockShelf(warehouse, warehouse.mug, warehouse.shelfA, 1);
    await stockShelf(warehouse, warehouse.towel, warehouse.shelfB, 1);
    await openCount(warehouse, { locations: [warehouse.shelfA] });
    expect(await getSuggestion(warehouse.mug)).toBe('B-02');
  });

  test('is a frozen one if all are, so that a count never stops a receipt', async () => {
    await openCount(warehouse, { locations: [warehouse.shelfA, warehouse.shelfB] });
    expect(await getSuggestion(warehouse.mug)).toBe('A-01');
  });
});
