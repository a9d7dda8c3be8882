// A client with no flow code of its own: it sends no verdict, line hint or `asOf`, and takes
// every code from master data, orders and shipments instead of from the task.
import {
  createItem,
  finishTask,
  getStock,
  listOpenDiscrepancies,
  openCount,
  postScan,
  releasePick,
  releaseReceive,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { setUpCheckedWarehouse } from './support.js';

const warehouse = setUpCheckedWarehouse();

function scanCode(task, kind, code, fields) {
  const deviceTime = new Date().toISOString();
  return postScan(warehouse.operator, task, code, { kind, deviceTime, ...fields });
}

async function startNextTask(type, sourceId) {
  const { operator } = warehouse;
  const { data } = await operator.get(
    `/tasks?assignee=me&type=${type}&status=assigned&sourceId=${sourceId}`,
  );
  return startTask(operator, data[0]);
}

test('a short delivery goes from the dock to its shelf', async () => {
  const { operator, mug, shelfA } = warehouse;
  const { sourceId } = await releaseReceive(warehouse, [[mug, 10]]);

  const receive = await startNextTask('receive', sourceId);
  const lineId = receive.lines[0].id;
  await scanCode(receive, 'item', mug.barcode);
  await operator.post(`/tasks/${receive.id}/quantity`, { lineId, qty: 8 });
  await finishTask(operator, receive, { reasons: [{ lineId, reason: 'Two were broken' }] });

  const putaway = await startNextTask('putaway', sourceId);
  await scanCode(putaway, 'item', mug.barcode);
  await scanCode(putaway, 'location', shelfA.barcode);
  await finishTask(operator, putaway);

  expect((await getStock(warehouse, mug, shelfA)).qtyAvailable).toBe(8);
  expect(await listOpenDiscrepancies(warehouse)).toMatchObject([
    { taskId: receive.id, type: 'short', itemId: mug.id, qty: 2, reason: 'Two were broken' },
  ]);
});

test('an order goes from its shelf to the courier', async () => {
  const { operator, supervisor, mug, shelfA } = warehouse;
  await stockShelf(warehouse, mug, shelfA, 5);
  const { id: courierId } = await supervisor.post('/couriers', { name: 'Swift' });
  const { sourceId } = await releasePick(warehouse, [[mug, 2]]);
  const getOrder = () => supervisor.get(`/sales-orders/${sourceId}`);
  const getShipment = async () => (await supervisor.get('/shipments')).data[0];

  const pick = await startNextTask('pick', sourceId);
  await scanCode(pick, 'location', shelfA.barcode);
  await scanCode(pick, 'item', mug.barcode, { qty: 2 });
  await finishTask(operator, pick);

  const pack = await startNextTask('pack', sourceId);
  await scanCode(pack, 'tote', (await getOrder()).toteCode);
  await scanCode(pack, 'item', mug.barcode, { qty: 2 });
  await finishTask(operator, pack, { parcels: [{ weightKg: 70 }] });

  const handover = await startNextTask('handover', sourceId);
  await scanCode(handover, 'parcel', (await getShipment()).parcels[0].label);
  await finishTask(operator, handover, { courierId, receiverName: 'Dana' });

  expect(await getOrder()).toMatchObject({
    status: 'shipped',
    lines: [{ qtyOrdered: 2, qtyPicked: 2, qtyPacked: 2 }],
  });
  expect(await getShipment()).toMatchObject({
    salesOrderId: sourceId,
    status: 'handed_over',
    courierId,
    receiverName: 'Dana',
    handedOverAt: expect.stringMatching(/Z$/),
  });
});

test('an empty query parameter is the same as none', async () => {
  const task = await releaseReceive(warehouse, [[warehouse.mug, 1]]);
  const path = '/tasks?assignee=me&type=&status=&sourceId=&q=&limit=&cursor=';
  expect((await warehouse.operator.get(path)).data).toMatchObject([{ id: task.id }]);
});

test('a GS1 label counts its item once', async () => {
  const jug = await createItem(warehouse, { name: 'Jug', barcode: '9521234500124' });
  const task = await startTask(warehouse.operator, await releaseReceive(warehouse, [[jug, 10]]));
  const { message } = await scanCode(task, 'item', ']C1010952123450012410B52\u001d17281130');
  expect(message).toBe('+1 Jug');
});

test('a problem reaches the supervisor with its note', async () => {
  const task = await releaseReceive(warehouse, [[warehouse.mug, 1]]);
  await warehouse.operator.post(`/tasks/${task.id}/problem`, { reason: 'other', note: 'Wet box' });
  expect(await listOpenDiscrepancies(warehouse)).toMatchObject([
    { taskId: task.id, type: 'problem', reason: 'other', details: { note: 'Wet box' } },
  ]);
});

test('a frozen item is refused without raising a conflict', async () => {
  const { operator, mug, shelfA } = warehouse;
  await stockShelf(warehouse, mug, shelfA, 5);
  const pick = await startTask(operator, await releasePick(warehouse, [[mug, 1]]));
  await openCount(warehouse, { items: [mug] });
  await scanCode(pick, 'location', shelfA.barcode);
  expect(await scanCode(pick, 'item', mug.barcode)).toMatchObject({
    result: 'wrong',
    message: 'Item frozen for counting.',
  });
  expect(await listOpenDiscrepancies(warehouse)).toEqual([]);
});

test('a scan on a task that was taken back is a 409 that raises no conflict', async () => {
  const { supervisor, mug } = warehouse;
  const task = await releaseReceive(warehouse, [[mug, 1]]);
  await supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  await expect(scanCode(task, 'item', mug.barcode)).rejects.toMatchObject({ status: 409 });
  expect(await listOpenDiscrepancies(warehouse)).toEqual([]);
});
