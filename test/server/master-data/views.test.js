import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { withConnection } from '../../../server/db/connection.js';
import {
  completeTask,
  createItem,
  createLocation,
  createSalesOrder,
  finishTask,
  openCount,
  packOrder,
  postScan,
  receiveGoods,
  releasePick,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { setUpWarehouse } from '../support.js';

const manual = readFileSync(new URL('../../../docs/integration.md', import.meta.url), 'utf8');
const [grantScript, exampleScript] = [...manual.matchAll(/```sql\n(.*?)```/gs)].map(
  match => match[1],
);

const warehouse = setUpWarehouse();

/** Runs `statement` as a role granted as the manual says. The rollback removes the role again. */
function queryAsBusinessSystem(statement, values) {
  const roleName = `business_system_${randomBytes(4).toString('hex')}`;
  return withConnection(warehouse.server.db, async ({ $client: client }) => {
    await client.query('begin');
    try {
      await client.query(grantScript.replaceAll('business_system', roleName));
      await client.query(`grant ${roleName} to current_user; set local role ${roleName}`);
      return await client.query(statement, values);
    } finally {
      await client.query('rollback');
    }
  });
}

/** Reads through JSON, which turns `numeric` values into numbers. */
async function readView(name) {
  const statement = `select to_json(record) as record from integration.${name} record where warehouse_id = $1`;
  const { rows } = await queryAsBusinessSystem(statement, [warehouse.id]);
  return rows.map(row => row.record);
}

function listDocumentedColumns() {
  const viewRows = manual.matchAll(/^\| `(\w+)` +\|[^|\n]+\|([^|\n]+)\|$/gm);
  return Object.fromEntries(
    [...viewRows].map(([, name, columns]) => [
      `integration.${name}`,
      ['warehouse_id', ...columns.match(/\w+/g)],
    ]),
  );
}

describe('the documented role', () => {
  test('has privileges on the documented views and columns, and on nothing else', async () => {
    // The information schema lists only what the current role has some privilege on.
    const { rows } = await queryAsBusinessSystem(`
      select table_schema || '.' || table_name as name,
        json_agg(column_name order by ordinal_position) as columns
      from information_schema.columns
      where table_schema not in ('pg_catalog', 'information_schema')
      group by 1`);
    expect(Object.fromEntries(rows.map(row => [row.name, row.columns]))).toEqual(
      listDocumentedColumns(),
    );
  });

  test.each(['select * from sessions', 'select * from stock', "update items set name = 'x'"])(
    'is denied "%s"',
    async statement => {
      await expect(queryAsBusinessSystem(statement)).rejects.toThrow(/permission denied/);
    },
  );

  test('can run the example queries', async () => {
    const results = await queryAsBusinessSystem(exampleScript);
    expect(results.map(result => result.command)).toEqual(['SELECT', 'SELECT']);
  });
});

describe('the views', () => {
  let mug;
  let shelf;

  beforeEach(async () => {
    mug = await createItem(warehouse, { sku: 'MUG' });
    shelf = await createLocation(warehouse, { code: 'A-01' });
  });

  test('list an item without stock with zeros', async () => {
    expect(await readView('available_stock')).toMatchObject([
      { sku: 'MUG', qty_on_hand: 0, qty_reserved: 0, qty_available: 0, qty_frozen: 0 },
    ]);
  });

  test('show received goods as available only after their put-away', async () => {
    const putaway = await receiveGoods(warehouse, [[mug, 8]]);
    expect(await readView('available_stock')).toMatchObject([{ qty_on_hand: 8, qty_available: 0 }]);
    await completeTask(warehouse.operator, putaway);
    expect(await readView('available_stock')).toMatchObject([{ qty_on_hand: 8, qty_available: 8 }]);
  });

  test('show reservations and freezes by location', async () => {
    await stockShelf(warehouse, mug, shelf, 8);
    await releasePick(warehouse, [[mug, 3]]);
    await openCount(warehouse, { items: [mug] });
    expect(await readView('stock_by_location')).toMatchObject([
      { location_code: 'A-01', qty_reserved: 3, qty_available: 5, frozen: true },
    ]);
  });

  test('show what a purchase order has received', async () => {
    await receiveGoods(warehouse, [[mug, 8]], { ref: 'PO-1' });
    expect(await readView('purchase_order_status')).toMatchObject([
      { ref: 'PO-1', status: 'received', line_number: 1, qty_received: 8 },
    ]);
  });

  test('show no shortage on an order that has not been picked', async () => {
    await createSalesOrder(warehouse, [[mug, 5]]);
    expect(await readView('sales_order_status')).toMatchObject([
      { status: 'open', qty_short: null, shipped_at: null },
    ]);
  });

  test('show an order that shipped short, with its parcel', async () => {
    await stockShelf(warehouse, mug, shelf, 3);
    const courier = await warehouse.supervisor.post('/couriers', { name: 'Kestrel' });
    const handover = await packOrder(warehouse, [[mug, 5]], { allowPartial: true });
    await startTask(warehouse.operator, handover);
    await postScan(warehouse.operator, handover, handover.details.parcels[0].label);
    await finishTask(warehouse.operator, handover, { courierId: courier.id, receiverName: 'Dev' });
    expect(await readView('sales_order_status')).toMatchObject([
      { status: 'shipped', qty_packed: 3, qty_short: 2, shipped_at: expect.any(String) },
    ]);
    expect(await readView('parcel_status')).toMatchObject([
      { status: 'handed_over', courier_name: 'Kestrel', weight_kg: 2.4 },
    ]);
  });
});
