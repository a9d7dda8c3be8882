import { EXPORT_KINDS } from '@shelfhand/domain/exports.js';
import Papa from 'papaparse';
import { movements } from '../../server/db/schema/index.js';
import { formatCsvRows } from '../../server/exports/csv.js';
import { importFile } from '../support/imports.js';
import {
  createItem,
  createLocation,
  openCount,
  packOrder,
  releasePick,
  startTask,
  submitCount,
} from '../support/scenarios.js';
import { completeHandover } from '../support/shipping.js';
import { createTestWarehouse } from '../support/warehouse.js';
import { setUpWarehouse } from './support.js';

const warehouse = setUpWarehouse({ timezone: 'Asia/Tokyo' });
let item;
let location;

beforeEach(async () => {
  item = await createItem(warehouse, { sku: '-MUG', name: '=Café, "large"' });
  location = await createLocation(warehouse, { code: 'A-01' });
  await importFile(warehouse.supervisor, 'stock', ['sku,location,qty', '-MUG,A-01,9']);
});

async function exportRows(path, { supervisor } = warehouse) {
  const text = await supervisor.get(`/exports/${path}`);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function insertMovements(rows) {
  const fields = {
    warehouseId: warehouse.id,
    itemId: item.id,
    locationId: location.id,
    userId: warehouse.operator.id,
    reason: 'count',
  };
  return warehouse.server.db
    .insert(movements)
    .values(rows.map(row => ({ ...fields, qty: 1, ...row })));
}

test('stock has each figure by item and location', async () => {
  await releasePick(warehouse, [[item, 2]]);
  await openCount(warehouse, { locations: [location] });
  expect(await exportRows('stock')).toEqual([
    {
      SKU: "'-MUG",
      Name: '\'=Café, "large"',
      Unit: 'each',
      Location: 'A-01',
      Zone: 'Storage',
      'On hand': '9',
      Reserved: '2',
      Available: '7',
      Frozen: 'Yes',
    },
  ]);
});

test('the stock export can be imported again', async () => {
  const file = await warehouse.supervisor.get('/exports/stock');
  expect(await importFile(warehouse.supervisor, 'stock', file)).toMatchObject({
    unchangedCount: 1,
  });
});

test('movements say who moved what and why, with negative numbers left as numbers', async () => {
  const task = await packOrder(warehouse, [[item, 2]]);
  expect(await exportRows('movements')).toMatchObject([
    { Change: '9', Reason: 'Opening stock', Task: '', By: 'Sara Lindqvist' },
    { Change: '-2', Reason: 'Picked', Task: 'Pick', Reference: task.ref, By: 'Omar Haddad' },
  ]);
});

test("a period covers whole days in the warehouse's time zone", async () => {
  const times = ['01T14:59:59', '01T15:00:00', '02T14:59:59', '02T15:00:00'];
  await insertMovements(times.map(time => ({ createdAt: new Date(`2020-03-${time}Z`) })));
  const rows = await exportRows('movements?from=2020-03-02&to=2020-03-02');
  expect(rows.map(row => row.Time)).toEqual(['2020-03-02 00:00:00', '2020-03-02 23:59:59']);
});

test('an export of several batches has every row once, in order', async () => {
  const quantities = Array.from({ length: 1200 }, (_, index) => index + 0.125);
  await insertMovements(quantities.map(qty => ({ qty })));
  const rows = await exportRows('movements');
  expect(rows.map(row => Number(row.Change))).toEqual([9, ...quantities]);
});

test('variances list every round and mark the one that was booked', async () => {
  const { supervisor, operator } = warehouse;
  const count = await openCount(warehouse, { locations: [location] });
  await submitCount(operator, count, [[location, item, 6]]);
  const recount = await supervisor.post(`/counts/${count.id}/recount`, { assigneeId: operator.id });
  await submitCount(operator, recount, [[location, item, 7]]);
  await supervisor.post(`/counts/${count.id}/approve`);
  expect(await exportRows('variances')).toMatchObject([
    { Round: '1', System: '9', Counted: '6', Variance: '-3', Booked: 'No' },
    { Round: '2', System: '9', Counted: '7', Variance: '-2', Booked: 'Yes' },
  ]);
});

test("discrepancies carry the operator's and the supervisor's notes", async () => {
  const { supervisor, operator } = warehouse;
  const task = await startTask(operator, await releasePick(warehouse, [[item, 1]]));
  await operator.post(`/tasks/${task.id}/problem`, { reason: 'location_blocked', note: 'Pallet' });
  const { data } = await supervisor.get('/discrepancies');
  await supervisor.post(`/discrepancies/${data[0].id}/resolve`, { note: 'Moved' });
  expect(await exportRows('discrepancies')).toMatchObject([
    {
      Type: 'Problem',
      Reason: 'Location blocked',
      'Operator note': 'Pallet',
      'Resolution note': 'Moved',
    },
  ]);
});

test('handovers have one row for each parcel', async () => {
  const task = await packOrder(warehouse, [[item, 1]], {
    parcels: [{ weightKg: 1.5 }, { weightKg: 2 }],
  });
  await completeHandover(warehouse, task, 'Ana');
  const expected = { Courier: 'Swift Parcels', Receiver: 'Ana', Order: task.ref };
  expect(await exportRows('handovers')).toMatchObject([
    { ...expected, 'Weight (kg)': '1.5' },
    { ...expected, 'Weight (kg)': '2' },
  ]);
});

test('no export has rows of another warehouse', async () => {
  const otherWarehouse = await createTestWarehouse(warehouse.server);
  for (const kind of Object.keys(EXPORT_KINDS)) {
    expect(await exportRows(kind, otherWarehouse)).toEqual([]);
  }
});

test('an operator cannot export', async () => {
  await expect(warehouse.operator.get('/exports/stock')).rejects.toMatchObject({ status: 403 });
});

test('text that a spreadsheet would run as a formula is escaped', () => {
  for (const text of ['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '＝1']) {
    expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
  }
});
