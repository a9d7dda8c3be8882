import {
  createItem,
  createLocation,
  createSalesOrder,
  releaseReceive,
  stockShelf,
} from '../../support/scenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { attemptWrite, listField, setUpWarehouse } from '../support.js';

const MUG = {
  sku: 'MUG-BL',
  name: 'Blue mug',
  unit: 'each',
  barcode: '9521234500124',
  barcodes: [{ code: '19521234500121', packQty: 12 }],
};

const warehouse = setUpWarehouse();

const attemptCreate = fields =>
  attemptWrite(warehouse.supervisor, 'POST', '/items', { sku: 'NEW', name: 'New', ...fields });
const attemptUpdate = (item, fields) =>
  attemptWrite(warehouse.supervisor, 'PATCH', `/items/${item.id}`, fields);
const listSkus = query => listField(warehouse.supervisor, '/items', 'sku', query);

describe('adding an item', () => {
  test('stores its barcodes with their pack sizes', async () => {
    const { id } = await createItem(warehouse, MUG);
    expect(await warehouse.supervisor.get(`/items/${id}`)).toMatchObject({
      ...MUG,
      active: true,
      qtyAvailable: 0,
    });
  });

  test('defaults the barcode to the SKU and the unit to each', async () => {
    const item = await warehouse.supervisor.post('/items', { sku: ' 000731 ', name: 'Tray' });
    expect(item).toMatchObject({ sku: '000731', barcode: '000731', unit: 'each' });
  });

  test.each([
    ['an empty name', { name: ' ' }, 'name'],
    ['a control character in a code', { barcode: 'A\u0007B' }, 'barcode'],
    ['the code of a reusable tote', { sku: 'tote-1' }, 'sku'],
    ['a barcode that starts like a tote', { barcode: 'TOTE-A' }, 'barcode'],
    ['a pack size of 0', { barcodes: [{ code: 'CASE', packQty: 0 }] }, 'barcodes.0.packQty'],
    [
      'a fractional pack of a counted unit',
      { barcodes: [{ code: 'CASE', packQty: 1.5 }] },
      'barcodes.0.packQty',
    ],
    [
      'one code with two pack sizes',
      { barcode: 'CASE', barcodes: [{ code: 'case', packQty: 6 }] },
      'barcodes.0.code',
    ],
  ])('refuses %s, naming the field', async (_, fields, expectedField) => {
    const refusal = await attemptCreate(fields);
    expect([refusal.status, Object.keys(refusal.fields)]).toEqual([422, [expectedField]]);
  });

  test.each([
    ['another form of a GTIN', { barcode: '09521234500124' }, 'barcode'],
    ['a SKU in another letter case', { sku: 'mug-bl' }, 'sku'],
    ['a case barcode', { barcodes: [{ code: '19521234500121', packQty: 6 }] }, 'barcodes.0.code'],
  ])('refuses %s that another item has, naming that item', async (_, fields, expectedField) => {
    await createItem(warehouse, MUG);
    expect(await attemptCreate(fields)).toMatchObject({
      status: 409,
      fields: { [expectedField]: expect.stringContaining('belongs to item Blue mug (MUG-BL)') },
    });
  });

  test('accepts a SKU such as TOTE-BAG, which then scans as the item', async () => {
    await warehouse.supervisor.post('/items', { sku: 'TOTE-BAG', name: 'Tote bag' });
    expect((await warehouse.operator.get('/lookup?code=TOTE-BAG')).kind).toBe('item');
  });

  test("refuses a location's code", async () => {
    await createLocation(warehouse, { code: 'A-01' });
    expect((await attemptCreate({ barcode: 'a-01' })).message).toBe(
      'a-01 already belongs to location A-01.',
    );
  });

  test('accepts one of several concurrent items with the same barcode', async () => {
    const answers = await Promise.all(
      ['A', 'B', 'C'].map(sku => attemptCreate({ sku, barcode: 'SHARED' })),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409, 409]);
    expect(await listSkus()).toHaveLength(1);
  });

  test('accepts codes that another warehouse uses', async () => {
    await createItem(await createTestWarehouse(warehouse.server), MUG);
    expect(await attemptCreate(MUG)).toEqual({ status: 200 });
  });
});

describe('listing items', () => {
  test('pages by SKU', async () => {
    await Promise.all(['C', 'A', 'E', 'B', 'D'].map(sku => createItem(warehouse, { sku })));
    expect(await listSkus({ limit: 2 })).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  test.each([
    'blue',
    'mug-b',
    '09521234500124',
    '19521234500121',
    ']C1010952123450012410B52\u001d17281130',
    'https://example.com/01/09521234500124/10/B52',
  ])('finds the item by %j', async q => {
    await createItem(warehouse, MUG);
    await createItem(warehouse);
    expect(await listSkus({ q })).toEqual(['MUG-BL']);
  });

  test('reads % in a search as text', async () => {
    await createItem(warehouse, { sku: 'COTTON', name: '100% cotton' });
    await createItem(warehouse);
    expect(await listSkus({ q: '%' })).toEqual(['COTTON']);
  });

  test('filters by active', async () => {
    await createItem(warehouse, { sku: 'KEPT' });
    await attemptUpdate(await createItem(warehouse, { sku: 'OLD' }), { active: false });
    expect(await listSkus({ active: true })).toEqual(['KEPT']);
    expect(await listSkus({ active: false })).toEqual(['OLD']);
  });
});

describe('editing an item', () => {
  test('keeps the fields that are left out', async () => {
    const item = await createItem(warehouse, { ...MUG, unit: 'kg' });
    expect(await warehouse.supervisor.patch(`/items/${item.id}`, { name: 'Navy mug' })).toEqual({
      ...item,
      name: 'Navy mug',
    });
  });

  test('frees a barcode that it no longer has', async () => {
    await attemptUpdate(await createItem(warehouse, MUG), { barcode: 'REPLACED' });
    expect(await attemptCreate({ barcode: MUG.barcode })).toEqual({ status: 200 });
  });

  test('refuses deactivation while it has stock, saying where', async () => {
    const item = await createItem(warehouse, MUG);
    await stockShelf(warehouse, item, await createLocation(warehouse, { code: 'A-01' }), 8);
    expect(await attemptUpdate(item, { active: false })).toMatchObject({
      status: 422,
      message: 'MUG-BL cannot be deactivated. It is held by stock of 8 × Blue mug at A-01.',
    });
  });

  test('refuses deactivation while it is on a task', async () => {
    const item = await createItem(warehouse);
    await createLocation(warehouse);
    await releaseReceive(warehouse, [[item, 1]], { ref: 'PO-7' });
    expect((await attemptUpdate(item, { active: false })).message).toContain('receive task PO-7');
  });

  test('refuses deactivation until its open order is cancelled', async () => {
    const item = await createItem(warehouse);
    const order = await createSalesOrder(warehouse, [[item, 1]], { ref: 'SO-7' });
    expect((await attemptUpdate(item, { active: false })).message).toContain('sales order SO-7');
    await warehouse.supervisor.post(`/sales-orders/${order.id}/cancel`);
    expect(await attemptUpdate(item, { active: false })).toEqual({ status: 200 });
  });

  test.each([
    ['kg', 'g', 422],
    ['kg', 'each', 422],
    ['each', 'piece', 200],
  ])(
    'with stock, answers a change of unit from %s to %s with %i',
    async (oldUnit, unit, expectedStatus) => {
      const item = await createItem(warehouse, { unit: oldUnit });
      await stockShelf(warehouse, item, await createLocation(warehouse), 2);
      expect((await attemptUpdate(item, { unit })).status).toBe(expectedStatus);
    },
  );
});
