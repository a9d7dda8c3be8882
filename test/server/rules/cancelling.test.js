import {
  findActiveTask,
  getStock,
  listOpenDiscrepancies,
  openCount,
  packOrder,
  pickOrder,
  postScan,
  receiveGoods,
  releasePick,
  releaseReceive,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { completeHandover } from '../../support/shipping.js';
import { setUpCheckedWarehouse } from './support.js';

const warehouse = setUpCheckedWarehouse();

beforeEach(() => stockShelf(warehouse, warehouse.mug, warehouse.shelfA, 10));

async function takeBackAndCancel(task) {
  await warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  return warehouse.supervisor.post(`/tasks/${task.id}/cancel`);
}

async function pickTwoOfFive() {
  const { operator, mug, shelfA } = warehouse;
  const task = await startTask(operator, await releasePick(warehouse, [[mug, 5]]));
  await postScan(operator, task, shelfA.barcode);
  await postScan(operator, task, mug.barcode, { qty: 2 });
  return task;
}

test('a started task must be taken back before it is cancelled', async () => {
  const task = await pickTwoOfFive();
  await expect(warehouse.supervisor.post(`/tasks/${task.id}/cancel`)).rejects.toThrow(
    'Take it back',
  );
});

test('a reassigned task keeps its quantities and must be scanned afresh', async () => {
  const { id } = await pickTwoOfFive();
  const colleague = await warehouse.addUser('operator');
  const task = await warehouse.supervisor.post(`/tasks/${id}/assign`, { assigneeId: colleague.id });
  expect(task).toMatchObject({ status: 'assigned', lines: [{ qtyDone: 2 }] });
  await startTask(colleague, task);
  expect((await postScan(colleague, task, warehouse.mug.barcode)).message).toBe(
    'That is an item. Scan the location.',
  );
});

test('a cancelled receive leaves its order open', async () => {
  const { sourceId } = await takeBackAndCancel(
    await releaseReceive(warehouse, [[warehouse.mug, 1]]),
  );
  expect((await warehouse.supervisor.get(`/purchase-orders/${sourceId}`)).status).toBe('open');
});

test('a cancelled receive books nothing, and its order can be released in full again', async () => {
  const { operator, supervisor, mug, dock } = warehouse;
  const task = await startTask(operator, await releaseReceive(warehouse, [[mug, 5]]));
  await postScan(operator, task, mug.barcode, { qty: 3 });
  await takeBackAndCancel(task);
  expect((await getStock(warehouse, mug, dock)).qtyOnHand).toBe(0);
  expect(await supervisor.post(`/purchase-orders/${task.sourceId}/release`)).toMatchObject({
    lines: [{ qtyTarget: 5, qtyDone: 0 }],
  });
});

test('a cancelled count task cancels its count and thaws the scope', async () => {
  const { supervisor, mug, shelfA } = warehouse;
  const count = await openCount(warehouse, { items: [mug] });
  await takeBackAndCancel({ id: count.taskId });
  expect((await supervisor.get(`/counts/${count.id}`)).status).toBe('cancelled');
  expect((await getStock(warehouse, mug, shelfA)).frozen).toBe(false);
});

describe('a cancelled put-away', () => {
  async function cancelAfterPlacingMugs() {
    const { operator, mug, towel, shelfA } = warehouse;
    const task = await startTask(
      operator,
      await receiveGoods(warehouse, [
        [mug, 3],
        [towel, 4],
      ]),
    );
    await postScan(operator, task, mug.barcode);
    await postScan(operator, task, shelfA.barcode);
    return takeBackAndCancel(task);
  }

  test('books the lines already placed', async () => {
    await cancelAfterPlacingMugs();
    expect((await getStock(warehouse, warehouse.mug, warehouse.shelfA)).qtyOnHand).toBe(13);
  });

  test('offers the rest under New task, once', async () => {
    const { sourceId } = await cancelAfterPlacingMugs();
    const createPutaway = () => warehouse.supervisor.post('/tasks', { type: 'putaway', sourceId });
    expect((await createPutaway()).lines).toMatchObject([
      { itemId: warehouse.towel.id, qtyTarget: 4 },
    ]);
    await expect(createPutaway()).rejects.toThrow('no such work');
  });
});

describe('a cancelled pick', () => {
  test('releases its reservation and sends what it picked to staging', async () => {
    const { sourceId } = await takeBackAndCancel(await pickTwoOfFive());
    expect(await getStock(warehouse, warehouse.mug, warehouse.shelfA)).toMatchObject({
      qtyOnHand: 8,
      qtyReserved: 0,
    });
    expect((await findActiveTask(warehouse, 'putaway', sourceId)).lines).toMatchObject([
      { qtyTarget: 2 },
    ]);
  });

  test('offers no pick of what was short, which would ship as the whole order', async () => {
    const task = await pickTwoOfFive();
    const shortLine = { lineId: task.lines[0].id, reason: 'Shelf empty' };
    await warehouse.operator.post(`/tasks/${task.id}/short`, shortLine);
    await takeBackAndCancel(task);
    const [{ id }] = await listOpenDiscrepancies(warehouse);
    expect((await warehouse.supervisor.get(`/discrepancies/${id}`)).remedies).toEqual(['count']);
  });

  test('leaves the order as before the release', async () => {
    const { sourceId } = await takeBackAndCancel(await pickTwoOfFive());
    expect(await warehouse.supervisor.get(`/sales-orders/${sourceId}`)).toMatchObject({
      status: 'open',
      lines: [{ qtyPicked: 0 }],
    });
  });
});

test.each([
  ['pack', pickOrder],
  ['handover', packOrder],
])('a cancelled %s is offered under New task', async (type, prepareTask) => {
  const { sourceId } = await takeBackAndCancel(await prepareTask(warehouse, [[warehouse.mug, 1]]));
  expect((await warehouse.supervisor.get(`/task-sources?type=${type}`)).data).toMatchObject([
    { sourceId },
  ]);
  expect(await warehouse.supervisor.post('/tasks', { type, sourceId })).toMatchObject({
    type,
    status: 'open',
  });
});

test('the task that replaces a cancelled one keeps its priority and due time', async () => {
  const schedule = { priority: 1, dueAt: '2027-03-01T12:00:00.000Z' };
  const pack = await pickOrder(warehouse, [[warehouse.mug, 1]], schedule);
  const { type, sourceId } = await takeBackAndCancel(pack);
  expect(await warehouse.supervisor.post('/tasks', { type, sourceId })).toMatchObject(schedule);
});

test('cancelling a sales order cancels its started pick and returns the goods', async () => {
  const { supervisor, mug, dock } = warehouse;
  const task = await pickTwoOfFive();
  await supervisor.post(`/sales-orders/${task.sourceId}/cancel`);
  expect((await supervisor.get(`/tasks/${task.id}`)).status).toBe('cancelled');
  expect((await getStock(warehouse, mug, dock)).qtyOnHand).toBe(2);
});

test('a shipped order cannot be cancelled', async () => {
  const task = await packOrder(warehouse, [[warehouse.mug, 1]]);
  await completeHandover(warehouse, task, 'Dana');
  const cancellation = warehouse.supervisor.post(`/sales-orders/${task.sourceId}/cancel`);
  await expect(cancellation).rejects.toThrow('has shipped');
});

describe('a cancelled sales order that was packed', () => {
  async function cancelPackedOrder() {
    const task = await startTask(
      warehouse.operator,
      await packOrder(warehouse, [[warehouse.mug, 3]]),
    );
    await warehouse.supervisor.post(`/sales-orders/${task.sourceId}/cancel`);
    return task;
  }

  test('sends its goods to staging', async () => {
    await cancelPackedOrder();
    expect((await getStock(warehouse, warehouse.mug, warehouse.dock)).qtyOnHand).toBe(3);
  });

  test('has its parcel labels refused', async () => {
    const { details, ref } = await cancelPackedOrder();
    const otherTask = await startTask(
      warehouse.operator,
      await packOrder(warehouse, [[warehouse.mug, 1]]),
    );
    const { message } = await postScan(warehouse.operator, otherTask, details.parcels[0].label);
    expect(message).toContain(`${ref} was cancelled`);
  });
});
