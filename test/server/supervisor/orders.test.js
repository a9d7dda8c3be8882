import {
  createItem,
  createPurchaseOrder,
  createSalesOrder,
  releasePick,
} from '../../support/scenarios.js';
import { stockWarehouse } from '../../support/supervisorScenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { listField, setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse({ populate: stockWarehouse });

function createFieldFault(status, field, message) {
  return { status, body: { error: { fields: { [field]: message } } } };
}

describe('creating an order', () => {
  test('a purchase order starts open with nothing received', async () => {
    const order = await createPurchaseOrder(warehouse, [[warehouse.mug, 10]], { ref: ' PO-1 ' });

    expect(order).toMatchObject({
      ref: 'PO-1',
      status: 'open',
      lines: [{ itemId: warehouse.mug.id, qtyExpected: 10, qtyReceived: 0 }],
    });
  });

  test('a sales order shows the available stock of each line', async () => {
    const { bowl, mug } = warehouse;
    await releasePick(warehouse, [[mug, 5]]);

    const order = await createSalesOrder(warehouse, [
      [mug, 1],
      [bowl, 12],
    ]);

    expect(order.lines).toMatchObject([
      { qtyOrdered: 1, qtyPicked: 0, qtyPacked: 0, qtyAvailable: 15 },
      { qtyOrdered: 12, qtyAvailable: 9 },
    ]);
  });

  test('a reference that differs only in letter case is a duplicate', async () => {
    await createSalesOrder(warehouse, [[warehouse.mug, 1]], { ref: 'SO-1' });

    await expect(
      createSalesOrder(warehouse, [[warehouse.mug, 1]], { ref: 'so-1' }),
    ).rejects.toMatchObject(createFieldFault(409, 'ref', 'There is already a sales order so-1.'));
  });

  test('a measured item takes a fraction', async () => {
    const beans = await createItem(warehouse, { unit: 'kg' });

    const order = await createPurchaseOrder(warehouse, [[beans, 7.35]]);

    expect(order.lines[0].qtyExpected).toBe(7.35);
  });

  test.each([
    [1.5, 'Enter a whole number.'],
    [0, 'Enter a quantity above 0.'],
  ])('a quantity of %p pieces is refused and saves nothing', async (qty, message) => {
    await expect(createSalesOrder(warehouse, [[warehouse.mug, qty]])).rejects.toMatchObject(
      createFieldFault(422, 'lines.0.qtyOrdered', message),
    );

    expect(await listField(warehouse.supervisor, '/sales-orders', 'ref')).toEqual([]);
  });

  test('an order needs a line', async () => {
    await expect(createSalesOrder(warehouse, [])).rejects.toMatchObject(
      createFieldFault(422, 'lines', 'Add at least one item.'),
    );
  });

  test('an item of another warehouse is refused', async () => {
    const foreignItem = await createItem(await createTestWarehouse(warehouse.server));

    await expect(createSalesOrder(warehouse, [[foreignItem, 1]])).rejects.toMatchObject(
      createFieldFault(422, 'lines.0.itemId', 'That item is not in this warehouse.'),
    );
  });

  test('a deactivated item is refused', async () => {
    const item = await createItem(warehouse);
    await warehouse.supervisor.patch(`/items/${item.id}`, { active: false });

    await expect(createSalesOrder(warehouse, [[item, 1]])).rejects.toMatchObject(
      createFieldFault(422, 'lines.0.itemId', expect.stringContaining('is deactivated')),
    );
  });
});

describe('editing an order', () => {
  test('new lines replace the old ones', async () => {
    const { id } = await createSalesOrder(warehouse, [[warehouse.mug, 1]]);
    const lines = [{ itemId: warehouse.bowl.id, qtyOrdered: 3 }];

    const order = await warehouse.supervisor.patch(`/sales-orders/${id}`, { lines });

    expect(order.lines).toMatchObject(lines);
  });

  test('fields that are left out keep their values', async () => {
    const order = await createPurchaseOrder(warehouse, [[warehouse.mug, 1]]);

    const editedOrder = await warehouse.supervisor.patch(`/purchase-orders/${order.id}`, {
      supplierName: 'Linen Mill',
    });

    expect(editedOrder).toEqual({ ...order, supplierName: 'Linen Mill' });
  });

  test('a refused edit leaves the order as it was', async () => {
    const { supervisor, mug } = warehouse;
    const order = await createSalesOrder(warehouse, [[mug, 1]]);
    const change = { ref: 'SO-NEW', lines: [{ itemId: mug.id, qtyOrdered: 0.5 }] };

    await expect(supervisor.patch(`/sales-orders/${order.id}`, change)).rejects.toMatchObject({
      status: 422,
    });

    expect(await supervisor.get(`/sales-orders/${order.id}`)).toEqual(order);
  });

  test('a released order is refused', async () => {
    const { sourceId } = await releasePick(warehouse, [[warehouse.mug, 1]]);
    const lines = [{ itemId: warehouse.mug.id, qtyOrdered: 2 }];

    await expect(
      warehouse.supervisor.patch(`/sales-orders/${sourceId}`, { lines }),
    ).rejects.toMatchObject({ status: 409 });
  });
});

describe('listing orders', () => {
  beforeEach(async () => {
    const lines = [[warehouse.mug, 1]];
    await createSalesOrder(warehouse, lines, { ref: 'SO-1', customerName: '100% Coffee' });
    await releasePick(warehouse, lines, { ref: 'SO-2' });
    await createSalesOrder(warehouse, lines, { ref: 'SO-3' });
  });

  test.each([
    ['', ['SO-3', 'SO-2', 'SO-1']],
    ['?q=', ['SO-3', 'SO-2', 'SO-1']],
    ['?status=picking', ['SO-2']],
    ['?q=so-3', ['SO-3']],
    ['?q=%25', ['SO-1']],
  ])('GET /sales-orders%s returns %j', async (query, expectedRefs) => {
    expect(await listField(warehouse.supervisor, `/sales-orders${query}`, 'ref')).toEqual(
      expectedRefs,
    );
  });
});
