import {
  findActiveTask,
  getStock,
  packOrder,
  pickOrder,
  postScan,
  receiveGoods,
  releasePick,
  releaseReceive,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { setUpWarehouse } from './support.js';

const warehouse = setUpWarehouse();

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
