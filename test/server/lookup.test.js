import {
  createItem,
  createLocation,
  createPurchaseOrder,
  createSalesOrder,
  ensureStaging,
  openCount,
  packOrder,
  releasePick,
  stockShelf,
} from '../support/scenarios.js';
import { startTestServer } from '../support/server.js';
import { completeHandover } from '../support/shipping.js';
import { createTestWarehouse } from '../support/warehouse.js';

const UNKNOWN_ANSWER = { result: 'unknown', kind: 'unknown', message: 'Code not recognised.' };

let server;
let warehouse;
let mug;
let shelf;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  warehouse = await createTestWarehouse(server);
  await ensureStaging(warehouse);
  const barcodes = [{ code: 'MUG-CASE', packQty: 12 }];
  mug = await createItem(warehouse, { sku: 'MUG', barcode: '9521234500124', barcodes });
  shelf = await createLocation(warehouse, { code: 'B-04-2' });
  await stockShelf(warehouse, mug, shelf, 37);
});

function lookUpCode(code, person = warehouse.operator) {
  return person.get(`/lookup?code=${encodeURIComponent(code)}`);
}

function listNumbers(value) {
  if (typeof value === 'object') {
    return Object.values(value ?? {}).flatMap(listNumbers);
  }
  return typeof value === 'number' ? [value] : [];
}

test('a GS1 label gives its item and where it lives', async () => {
  expect(await lookUpCode(']C1010952123450012410B52\u001d17281130')).toMatchObject({
    kind: 'item',
    sku: 'MUG',
    stock: [{ locationCode: 'B-04-2', frozen: false }],
  });
});

test('a location gives what belongs there', async () => {
  expect(await lookUpCode('b-04-2')).toMatchObject({ kind: 'location', stock: [{ sku: 'MUG' }] });
});

test("an operator's answers hold no quantity", async () => {
  expect(listNumbers([await lookUpCode('MUG-CASE'), await lookUpCode('B-04-2')])).toEqual([]);
});

test("a supervisor's answer holds the quantities", async () => {
  await releasePick(warehouse, [[mug, 5]]);
  expect(await lookUpCode('MUG-CASE', warehouse.supervisor)).toMatchObject({
    packQty: 12,
    stock: [{ qtyOnHand: 37, qtyReserved: 5, qtyAvailable: 32 }],
  });
});

test('an emptied shelf looks like a stocked one while it is counted', async () => {
  await packOrder(warehouse, [[mug, 37]]);
  await openCount(warehouse, { items: [mug], locations: [shelf] });
  expect((await lookUpCode('B-04-2')).stock).toMatchObject([{ sku: 'MUG', frozen: true }]);
});

test("a tote gives its order's state and the operator's own task", async () => {
  const task = await releasePick(warehouse, [[mug, 1]]);
  expect(await lookUpCode(task.details.toteCode)).toMatchObject({
    kind: 'tote',
    orders: [{ ref: task.ref, status: 'picking' }],
    tasks: [{ id: task.id, type: 'pick' }],
  });
});

test("another operator's task is left out", async () => {
  const task = await releasePick(warehouse, [[mug, 1]]);
  const answer = await lookUpCode(task.details.toteCode, await warehouse.addUser('operator'));
  expect(answer.tasks).toEqual([]);
});

test('an unused reusable tote has no order', async () => {
  expect(await lookUpCode('tote-007')).toMatchObject({
    kind: 'tote',
    code: 'TOTE-007',
    orders: [],
  });
});

test('a parcel that has gone names its courier and receiver', async () => {
  const task = await packOrder(warehouse, [[mug, 1]]);
  await completeHandover(warehouse, task, 'Dana Reyes');
  expect(await lookUpCode(task.details.parcels[0].label)).toMatchObject({
    kind: 'parcel',
    status: 'handed_over',
    shipment: { parcelCount: 1, courierName: 'Swift Parcels', receiverName: 'Dana Reyes' },
    orders: [{ status: 'shipped' }],
  });
});

test('a reference gives every order that has it, whatever the letter case', async () => {
  await createSalesOrder(warehouse, [[mug, 1]], { ref: 'No-1042' });
  await createPurchaseOrder(warehouse, [[mug, 1]], { ref: 'NO-1042' });
  expect(await lookUpCode(']C0no-1042')).toMatchObject({
    kind: 'order',
    orders: [{ type: 'sales' }, { type: 'purchase' }],
  });
});

test("another warehouse's codes and orders are not recognised", async () => {
  const { ref } = await createSalesOrder(warehouse, [[mug, 1]]);
  const { supervisor } = await createTestWarehouse(server);
  const answers = await Promise.all(['MUG', ref].map(code => lookUpCode(code, supervisor)));
  expect(answers).toEqual([UNKNOWN_ANSWER, UNKNOWN_ANSWER]);
});

test('an empty, oversized or binary code is not recognised', async () => {
  const codes = ['', '9'.repeat(5000), 'MUG\u0000\u0001'];
  const answers = await Promise.all(codes.map(code => lookUpCode(code)));
  expect(answers).toEqual(codes.map(() => UNKNOWN_ANSWER));
});
