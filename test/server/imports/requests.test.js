import { randomUUID } from 'node:crypto';
import { IMPORT_KINDS, MAX_IMPORT_BYTES } from '@shelfhand/domain/imports.js';
import { eq } from 'drizzle-orm';
import { lockWarehouse } from '../../../server/db/locks.js';
import { auditEvents, items, locations, movements } from '../../../server/db/schema/index.js';
import { runTransaction } from '../../../server/db/transaction.js';
import {
  createWorkbook,
  importCatalogue,
  importFile,
  requestImport,
} from '../../support/imports.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { setUpWarehouse } from '../support.js';

const ITEM_FILE = ['sku,name', 'CUP,Cup'];
const STOCK_FILE = ['sku,location,qty', 'MUG,A-01,5'];

const warehouse = setUpWarehouse();
let supervisor;

beforeEach(async () => {
  ({ supervisor } = warehouse);
});

const countRows = table => warehouse.server.db.$count(table, eq(table.warehouseId, warehouse.id));

/** Starts a stock import, and calls `work(tx, progress)` while the import waits to commit. */
async function interruptStockImport(work) {
  const uuid = randomUUID();
  const getProgress = () => supervisor.get(`/imports/${uuid}/progress`);
  let response;
  await importCatalogue(supervisor);
  await runTransaction(warehouse.server.db, async tx => {
    await lockWarehouse(tx, warehouse.id, 'exclusive');
    response = requestImport(supervisor, 'stock', STOCK_FILE, { uuid });
    await waitUntil(async () => (await getProgress()).stage === 'saving');
    await work(tx, await getProgress());
  });
  return response;
}

test('a dry run previews the rows and saves nothing', async () => {
  const answer = await importFile(supervisor, 'items', ['sku,name,Price', 'CUP,Cup,3'], {
    dryRun: true,
  });
  expect(answer).toEqual({
    dryRun: true,
    rowCount: 1,
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    ignoredColumns: ['Price'],
    preview: [{ row: 2, action: 'create', title: 'Cup', details: ['CUP', 'each'] }],
  });
  expect(await countRows(items)).toBe(0);
});

test('a workbook is imported', async () => {
  const file = await createWorkbook({
    Range: [
      ['SKU', 'Name'],
      ['CUP', 'Cup'],
    ],
  });
  expect(await importFile(supervisor, 'items', file)).toMatchObject({
    sheetName: 'Range',
    createdCount: 1,
  });
});

test('each template imports, and changes nothing the second time', async () => {
  for (const kind of Object.keys(IMPORT_KINDS)) {
    const template = await supervisor.get(`/imports/${kind}/template`);
    const first = await importFile(supervisor, kind, template);
    expect(first).toMatchObject({ rowCount: 2, unchangedCount: 0, ignoredColumns: [] });
    expect(await importFile(supervisor, kind, template)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: first.createdCount,
    });
  }
});

test('a file of several batches is saved in full', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => `SKU-${index},Item`);
  await importFile(supervisor, 'items', ['sku,name', ...rows]);
  expect(await countRows(items)).toBe(2500);
});

test('a fault after the first batch saves nothing', async () => {
  const rows = Array.from({ length: 1500 }, (_, index) => `SKU-${index},Item`);
  const { status, body } = await requestImport(supervisor, 'items', ['sku,name', ...rows, rows[0]]);
  expect(status).toBe(422);
  expect(body.error.faults).toMatchObject([{ row: 1502, message: 'SKU-0 is also on row 2.' }]);
  expect(await countRows(items)).toBe(0);
});

test('the first 200 faults are listed and all are counted', async () => {
  const { body } = await requestImport(supervisor, 'items', ['sku,name', ...Array(300).fill('A,')]);
  expect(body.error.faults).toHaveLength(200);
  expect(body.error.faultCount).toBe(300);
});

test('two concurrent uploads of one stock file book it once', async () => {
  await importCatalogue(supervisor);
  await Promise.all([1, 2].map(() => importFile(supervisor, 'stock', STOCK_FILE)));
  expect(await countRows(movements)).toBe(1);
});

test('a repeated uuid gets the first answer', async () => {
  const query = { uuid: randomUUID() };
  const first = await importFile(supervisor, 'items', ITEM_FILE, query);
  expect(await importFile(supervisor, 'items', ITEM_FILE, query)).toEqual(first);
});

test('a repeated uuid with another file is refused', async () => {
  const query = { uuid: randomUUID() };
  await importFile(supervisor, 'items', ITEM_FILE, query);
  const { body } = await requestImport(supervisor, 'items', ['sku,name', 'JUG,Jug'], query);
  expect(body.error.code).toBe('uuid_reused');
});

test('the uuid of a dry run can be used for the import', async () => {
  const uuid = randomUUID();
  await importFile(supervisor, 'items', ITEM_FILE, { uuid, dryRun: true });
  await importFile(supervisor, 'items', ITEM_FILE, { uuid });
  expect(await countRows(items)).toBe(1);
});

test('an import without a uuid is refused', async () => {
  const { status } = await supervisor.request('POST', '/imports/items', ITEM_FILE.join('\n'));
  expect(status).toBe(400);
});

test('progress can be read while an import runs', async () => {
  let progress;
  await interruptStockImport((_tx, current) => {
    progress = current;
  });
  expect(progress).toEqual({ stage: 'saving', doneCount: 0, totalCount: 1 });
});

test('a stock import rolls back if its location is deactivated before it commits', async () => {
  const { status } = await interruptStockImport(tx =>
    tx.update(locations).set({ active: false }).where(eq(locations.warehouseId, warehouse.id)),
  );
  expect(status).toBe(409);
  expect(await countRows(movements)).toBe(0);
});

test('an import is recorded in the audit trail', async () => {
  await importFile(supervisor, 'items', ITEM_FILE);
  const events = await warehouse.server.db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.warehouseId, warehouse.id));
  expect(events.map(event => event.summary)).toContain('Imported 1 item: 1 new, 0 updated');
});

test('a file past the size limit is refused', async () => {
  const { status, body } = await requestImport(
    supervisor,
    'items',
    Buffer.alloc(MAX_IMPORT_BYTES + 1),
  );
  expect(status).toBe(413);
  expect(body.error.message).toContain('larger than 50 MB');
});

test('an operator cannot import', async () => {
  expect((await requestImport(warehouse.operator, 'items', ITEM_FILE)).status).toBe(403);
});

test("another warehouse's item is unknown, by SKU and by id", async () => {
  const other = await createTestWarehouse(warehouse.server);
  const item = await other.supervisor.post('/items', { sku: 'CUP', name: 'Cup' });
  const file = ['ref,customer,sku,qty', 'N-1,Kiln,CUP,1', `N-1,Kiln,${item.id},1`];
  const { body } = await requestImport(supervisor, 'sales-orders', file);
  expect(body.error.faults.map(fault => fault.cell)).toEqual(['C2', 'C3']);
});
