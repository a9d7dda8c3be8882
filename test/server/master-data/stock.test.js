import {
  createItem,
  createLocation,
  openCount,
  postScan,
  receiveGoods,
  releasePick,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { listField, setUpWarehouse } from '../support.js';

let supervisor;
let beans;
let shelf;
const warehouse = setUpWarehouse();

beforeEach(async () => {
  supervisor = warehouse.supervisor;
  beans = await createItem(warehouse, { sku: 'BEANS', unit: 'kg' });
  shelf = await createLocation(warehouse, { code: 'A-01' });
  await stockShelf(warehouse, beans, shelf, 7.35);
});

test("an item's totals count staging as on hand but not as available", async () => {
  await receiveGoods(warehouse, [[beans, 0.1]]);
  await releasePick(warehouse, [[beans, 0.2]]);
  expect((await supervisor.get('/items')).data).toMatchObject([
    { qtyOnHand: 7.45, qtyReserved: 0.2, qtyAvailable: 7.15, qtyFrozen: 0 },
  ]);
});

test('inStockOnly leaves out a location that has been emptied', async () => {
  const listCodes = query =>
    listField(supervisor, '/stock', 'locationCode', { itemId: beans.id, limit: 1, ...query });
  expect(await listCodes()).toEqual(['A-01', 'DOCK-1']);
  expect(await listCodes({ inStockOnly: true })).toEqual(['A-01']);
});

test('movements are paged newest first', async () => {
  await receiveGoods(warehouse, [[beans, 1]]);
  const quantities = await listField(supervisor, '/movements', 'qty', { q: 'dock', limit: 2 });
  expect(quantities).toEqual([1, -7.35, 7.35]);
});

test('a movement says who made it and in which task', async () => {
  expect((await supervisor.get(`/movements?locationId=${shelf.id}`)).data).toMatchObject([
    { sku: 'BEANS', qty: 7.35, reason: 'putaway', taskType: 'putaway', userName: 'Omar Haddad' },
  ]);
});

test('a reservation is what its pick line still needs', async () => {
  const task = await startTask(
    warehouse.operator,
    await releasePick(warehouse, [[beans, 3]], { ref: 'SO-1' }),
  );
  await postScan(warehouse.operator, task, shelf.barcode);
  await postScan(warehouse.operator, task, beans.barcode, { qty: 1.1 });
  expect((await supervisor.get(`/stock/reservations?itemId=${beans.id}`)).data).toMatchObject([
    { ref: 'SO-1', locationCode: 'A-01', qty: 1.9 },
  ]);
});

describe('while a whole location is being counted', () => {
  let count;

  beforeEach(async () => {
    await createItem(warehouse, { sku: 'NONE' });
    await createLocation(warehouse, { code: 'A-02' });
    count = await openCount(warehouse, { locations: [shelf] });
  });

  test('its stock is frozen and stays available', async () => {
    expect(await supervisor.get(`/items/${beans.id}`)).toMatchObject({
      frozen: true,
      qtyFrozen: 7.35,
      qtyAvailable: 7.35,
    });
  });

  test("the count is among the item's freezes until it is cancelled", async () => {
    const listRefs = () => listField(supervisor, '/stock/freezes', 'ref', { itemId: beans.id });
    expect(await listRefs()).toEqual([count.ref]);
    await supervisor.post(`/counts/${count.id}/cancel`);
    expect(await listRefs()).toEqual([]);
  });

  test.each([
    ['in_stock', ['BEANS'], ['A-01']],
    ['empty', ['NONE'], ['A-02', 'DOCK-1']],
    ['frozen', ['BEANS'], ['A-01']],
  ])('?stock=%s filters items and locations', async (stock, expectedSkus, expectedCodes) => {
    expect(await listField(supervisor, '/items', 'sku', { stock })).toEqual(expectedSkus);
    expect(await listField(supervisor, '/locations', 'code', { stock })).toEqual(expectedCodes);
  });
});
