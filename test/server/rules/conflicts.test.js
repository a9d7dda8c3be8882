import {
  createItem,
  findActiveTask,
  getStock,
  listOpenDiscrepancies,
  openCount,
  packOrder,
  postScan,
  receiveGoods,
  releasePick,
  startTask,
  stockShelf,
  submitCount,
} from '../../support/scenarios.js';
import { createOfflinePhone, setUpCheckedWarehouse } from './support.js';

const warehouse = setUpCheckedWarehouse();

beforeEach(async () => {
  await stockShelf(warehouse, warehouse.mug, warehouse.shelfA, 10);
  await stockShelf(warehouse, warehouse.towel, warehouse.shelfA, 10);
});

/** Queues: start, shelf, one mug, "All 3", one towel, Finish. */
async function pickOffline() {
  const { operator, mug, towel, shelfA } = warehouse;
  const task = await releasePick(warehouse, [
    [mug, 3],
    [towel, 1],
  ]);
  const phone = createOfflinePhone(operator, task);
  phone.queueScan(shelfA);
  phone.queueScan(mug);
  phone.queueAction('quantity', { lineId: task.lines[0].id, qty: 3 });
  phone.queueScan(towel);
  phone.queueAction('finish');
  return { task, phone };
}

async function approveMugCount(qty) {
  const { operator, supervisor, mug, shelfA } = warehouse;
  const count = await openCount(warehouse, { items: [mug] });
  await submitCount(operator, count, qty > 0 ? [[shelfA, mug, qty]] : []);
  await supervisor.post(`/counts/${count.id}/approve`);
}

async function listOperatorConflicts() {
  return (await warehouse.operator.get('/work')).conflicts;
}

async function resolveConflict() {
  const [{ id }] = await listOperatorConflicts();
  await warehouse.supervisor.post(`/discrepancies/${id}/resolve`, { note: 'Put back' });
}

describe('a shelf frozen in the meantime', () => {
  test('refuses that line and Finish, and the other line goes on', async () => {
    const { phone } = await pickOffline();
    await openCount(warehouse, { items: [warehouse.mug] });
    expect(await phone.sendQueue()).toEqual([200, 200, 409, 409, 200, 409]);
  });

  test('gives one conflict that says what to put back, across batches', async () => {
    const { phone } = await pickOffline();
    await openCount(warehouse, { items: [warehouse.mug] });
    await phone.sendQueue(3);
    await phone.sendQueue();
    expect(await listOperatorConflicts()).toMatchObject([
      { message: 'Item frozen for counting.', instructions: ['Put 3 × Mug back on A-01.'] },
    ]);
  });

  test('still refuses what was queued after the conflict has been resolved', async () => {
    const { phone } = await pickOffline();
    const count = await openCount(warehouse, { items: [warehouse.mug] });
    await phone.sendQueue(3);
    await warehouse.supervisor.post(`/counts/${count.id}/cancel`);
    await resolveConflict();
    expect(await phone.sendQueue()).toEqual([409, 200, 409]);
  });

  test('lets the line be picked again once resolved', async () => {
    const { operator, supervisor, mug, shelfA } = warehouse;
    const { task, phone } = await pickOffline();
    const count = await openCount(warehouse, { items: [mug] });
    await phone.sendQueue();
    await supervisor.post(`/counts/${count.id}/cancel`);
    await resolveConflict();
    const refreshedPhone = createOfflinePhone(operator, await operator.get(`/tasks/${task.id}`));
    refreshedPhone.queueScan(shelfA);
    refreshedPhone.queueScan(mug, { qty: 3 });
    refreshedPhone.queueAction('finish');
    expect(await refreshedPhone.sendQueue()).toEqual([200, 200, 200, 200]);
  });

  test('does not book 3 picked offline from 10, since counted as 7, down to 4', async () => {
    const { mug, shelfA } = warehouse;
    const { phone } = await pickOffline();
    await approveMugCount(7);
    await phone.sendQueue();
    expect((await getStock(warehouse, mug, shelfA)).qtyOnHand).toBe(7);
  });

  test('is named as the cause when another shelf is still to be picked', async () => {
    const { operator, mug, towel, shelfA, shelfB } = warehouse;
    const jug = await createItem(warehouse);
    await stockShelf(warehouse, jug, shelfB, 1);
    const lines = [mug, towel, jug].map(item => [item, 1]);
    const phone = createOfflinePhone(operator, await releasePick(warehouse, lines));
    [shelfA, mug, towel].forEach(target => phone.queueScan(target));
    await openCount(warehouse, { items: [towel] });
    await phone.sendQueue();
    expect(await listOperatorConflicts()).toMatchObject([{ message: 'Item frozen for counting.' }]);
  });

  test('can be counted again from the conflict', async () => {
    const { phone } = await pickOffline();
    await approveMugCount(7);
    await phone.sendQueue();
    const [{ id }] = await listOperatorConflicts();
    await warehouse.supervisor.post(`/discrepancies/${id}/count`);
    expect((await getStock(warehouse, warehouse.mug, warehouse.shelfA)).frozen).toBe(true);
  });

  test('says so when the count has left nothing to pick there', async () => {
    const { operator, mug, shelfA } = warehouse;
    const phone = createOfflinePhone(operator, await releasePick(warehouse, [[mug, 10]]));
    phone.queueScan(shelfA);
    phone.queueScan(mug, { qty: 10 });
    await approveMugCount(0);
    await phone.sendQueue();
    expect(await listOperatorConflicts()).toMatchObject([
      { message: 'Nothing is left to pick at A-01.', instructions: ['Put 10 × Mug back on A-01.'] },
    ]);
  });

  test('refuses a placing even after the count has been approved', async () => {
    const { operator, mug, shelfA } = warehouse;
    const phone = createOfflinePhone(operator, await receiveGoods(warehouse, [[mug, 8]]));
    phone.queueScan(mug);
    phone.queueScan(shelfA);
    phone.queueAction('finish');
    await approveMugCount(18);
    expect(await phone.sendQueue()).toEqual([200, 200, 409, 409]);
  });

  test('sends goods placed there back to staging', async () => {
    const { operator, mug, shelfA } = warehouse;
    const phone = createOfflinePhone(operator, await receiveGoods(warehouse, [[mug, 8]]));
    phone.queueScan(mug);
    phone.queueScan(shelfA);
    await openCount(warehouse, { locations: [shelfA] });
    await phone.sendQueue();
    expect(await listOperatorConflicts()).toMatchObject([
      { instructions: ['Take 8 × Mug from A-01 back to staging.'] },
    ]);
  });
});

describe('a task reassigned in the meantime', () => {
  async function reassignAndSync() {
    const { task, phone } = await pickOffline();
    const colleague = await warehouse.addUser('operator');
    await warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: colleague.id });
    await phone.sendQueue();
    return colleague.get(`/tasks/${task.id}`);
  }

  test('tells the former operator all that they must put back', async () => {
    await reassignAndSync();
    expect(await listOperatorConflicts()).toMatchObject([
      { instructions: ['Put 3 × Mug back on A-01.', 'Put 1 × Tea towel back on A-01.'] },
    ]);
  });

  test('does not hold up the new operator', async () => {
    expect((await reassignAndSync()).conflicts).toEqual([]);
  });
});

test('a pack size changed in the meantime is a conflict, not another quantity', async () => {
  const { operator, supervisor, mug, shelfA } = warehouse;
  const setPackSize = packQty =>
    supervisor.patch(`/items/${mug.id}`, { barcodes: [{ code: 'MUG-CASE', packQty }] });
  await setPackSize(6);
  const phone = createOfflinePhone(operator, await releasePick(warehouse, [[mug, 8]]));
  phone.queueScan(shelfA);
  phone.queueScan('MUG-CASE');
  await setPackSize(4);
  await phone.sendQueue();
  expect(await listOperatorConflicts()).toMatchObject([
    { instructions: ['Put 6 × Mug back on A-01.'] },
  ]);
});

test('a tote taken in the meantime refuses only that scan', async () => {
  const { operator, mug, shelfA } = warehouse;
  const phone = createOfflinePhone(operator, await releasePick(warehouse, [[mug, 1]]));
  phone.queueScan('TOTE-7');
  phone.queueScan(shelfA);
  phone.queueScan(mug);
  phone.queueAction('finish');
  await postScan(
    operator,
    await startTask(operator, await releasePick(warehouse, [[mug, 1]])),
    'TOTE-7',
  );
  expect(await phone.sendQueue()).toEqual([200, 409, 200, 200, 200]);
});

function cancelTask(task) {
  return warehouse.supervisor.post(`/tasks/${task.id}/cancel`);
}

function cancelOrder({ sourceId }) {
  return warehouse.supervisor.post(`/sales-orders/${sourceId}/cancel`);
}

async function cancelOrderAndReplacePutaway({ sourceId }) {
  await cancelOrder({ sourceId });
  await cancelTask(await findActiveTask(warehouse, 'putaway', sourceId));
  await warehouse.supervisor.post('/tasks', { type: 'putaway', sourceId });
}

describe.each([
  ['its task was cancelled', cancelTask],
  ['its order was cancelled', cancelOrder],
  ['its order was cancelled and the put-away replaced', cancelOrderAndReplacePutaway],
])('a handover refused because %s', (_cause, withdrawHandover) => {
  test('can be accepted, with its receiver and time', async () => {
    const { operator, supervisor, mug } = warehouse;
    const courier = await supervisor.post('/couriers', { name: 'Swift' });
    const task = await packOrder(warehouse, [[mug, 2]]);
    const phone = createOfflinePhone(operator, task);
    phone.queueScan(task.details.parcels[0].label);
    phone.queueAction('finish', { courierId: courier.id, receiverName: 'Dana' });
    await withdrawHandover(task);
    await phone.sendQueue();

    const [{ id }] = await listOpenDiscrepancies(warehouse);
    await supervisor.post(`/discrepancies/${id}/accept-handover`);

    expect((await supervisor.get('/handovers')).data).toMatchObject([
      { receiverName: 'Dana', deviceTime: '2027-01-07T10:00:00.000Z' },
    ]);
    expect(await supervisor.get(`/sales-orders/${task.sourceId}`)).toMatchObject({
      status: 'shipped',
      lines: [{ qtyPacked: 2 }],
    });
  });
});
