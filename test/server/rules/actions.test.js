import { randomUUID } from 'node:crypto';
import {
  getStock,
  listOpenDiscrepancies,
  packOrder,
  postScan,
  releasePick,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { createOfflinePhone, setUpCheckedWarehouse } from './support.js';

const warehouse = setUpCheckedWarehouse();
let task;

beforeEach(async () => {
  const { operator, mug, shelfA } = warehouse;
  await stockShelf(warehouse, mug, shelfA, 10);
  task = await startTask(operator, await releasePick(warehouse, [[mug, 5]]));
  await postScan(operator, task, shelfA.barcode);
});

function createMugScan(fields) {
  return { uuid: randomUUID(), taskId: task.id, code: warehouse.mug.barcode, ...fields };
}

function sendScan(body, person = warehouse.operator) {
  return person.request('POST', '/scans', body);
}

async function syncScans(bodies) {
  const actions = bodies.map(body => ({ endpoint: '/scans', body }));
  const { results } = await warehouse.operator.post('/sync', { actions });
  return results.map(result => result.status);
}

async function getMugsOnHand() {
  return (await getStock(warehouse, warehouse.mug, warehouse.shelfA)).qtyOnHand;
}

describe('a repeated uuid', () => {
  test('is applied once when the repeats arrive together', async () => {
    const scan = createMugScan();
    const answers = await Promise.all([sendScan(scan), sendScan(scan), sendScan(scan)]);
    expect(answers.map(answer => answer.body.result)).toEqual(['ok', 'ok', 'ok']);
    expect(await getMugsOnHand()).toBe(9);
  });

  test('is applied once across the single route and a batch', async () => {
    const scan = createMugScan();
    await sendScan(scan);
    expect(await syncScans([scan, scan])).toEqual([200, 200]);
    expect(await getMugsOnHand()).toBe(9);
  });

  test('with another body is a 422', async () => {
    const scan = createMugScan();
    await sendScan(scan);
    expect((await sendScan({ ...scan, qty: 2 })).status).toBe(422);
  });
});

test('concurrent scans never take more than the line', async () => {
  await Promise.all(Array.from({ length: 12 }, () => sendScan(createMugScan())));
  expect(await getMugsOnHand()).toBe(5);
});

test("a scan on a task that was never the caller's is a 403", async () => {
  expect((await sendScan(createMugScan(), await warehouse.addUser('operator'))).status).toBe(403);
});

test("a scan on a task that is no longer the caller's is a 409", async () => {
  await warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  expect((await sendScan(createMugScan())).status).toBe(409);
});

test('a scan that the phone refused is not applied', async () => {
  expect((await sendScan(createMugScan({ deviceResult: 'unknown' }))).body.result).toBe('unknown');
  expect(await getMugsOnHand()).toBe(10);
});

test('a binary code is logged as an unknown scan, with its source', async () => {
  await sendScan(createMugScan({ code: 'A\0\ud800', source: 'camera' }));
  const { data } = await warehouse.supervisor.get(`/tasks/${task.id}/scans`);
  expect(data).toContainEqual(expect.objectContaining({ result: 'unknown', source: 'camera' }));
});

test('a barcode that was taken off its item between two scans is no longer accepted', async () => {
  await sendScan(createMugScan());
  await warehouse.supervisor.patch(`/items/${warehouse.mug.id}`, { barcode: 'NEW-BARCODE' });
  expect((await sendScan(createMugScan())).body.result).toBe('unknown');
});

describe('a batch goes on past', () => {
  test('a malformed action, which the supervisor hears of', async () => {
    const malformedScan = createMugScan({ qty: 'many', deviceResult: 'ok' });
    expect(await syncScans([malformedScan, createMugScan()])).toEqual([409, 200]);
    expect(await listOpenDiscrepancies(warehouse)).toMatchObject([{ type: 'conflict' }]);
  });

  test.each([
    ['a code that PostgreSQL cannot store', { code: 'A\ud800' }],
    ['a quantity that no column holds', { qty: 9_999_999, packQty: 9_999_999 }],
  ])('a conflict with %s', async (_cause, fields) => {
    const towelScan = createMugScan({ code: warehouse.towel.barcode });
    const refusedScan = createMugScan({ ...fields, deviceResult: 'ok' });
    expect(await syncScans([refusedScan, towelScan])).toEqual([409, 200]);
  });

  test('an action on an unknown task', async () => {
    expect(
      await syncScans([
        createMugScan({ taskId: randomUUID() }),
        createMugScan({ taskId: 7 }),
        createMugScan(),
      ]),
    ).toEqual([404, 404, 200]);
  });

  test('an action that fails while it is being stored', async () => {
    const handover = await packOrder(warehouse, [[warehouse.mug, 1]]);
    const phone = createOfflinePhone(warehouse.operator, handover);
    phone.queueScan(handover.details.parcels[0].label);
    phone.queueAction('finish', { courierId: randomUUID(), receiverName: 'Dana' });
    phone.queueAction('problem', { reason: 'other' });
    expect(await phone.sendQueue()).toEqual([200, 200, 409, 200]);
  });
});
