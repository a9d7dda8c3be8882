import { sql } from 'drizzle-orm';
import { createWarehouse } from '../../../server/auth/accounts.js';
import { createTestSession, createUniqueEmail } from '../../support/warehouse.js';
import { printLabels, saveForm } from '../master-data/steps.js';
import {
  confirmHandover,
  finishTask,
  keyQuantity,
  scanCodes,
  startTask,
  weighParcel,
} from '../operator/steps.js';
import { expectText, tapButton, tapCard } from '../support/controls.js';
import { chooseFile } from '../support/files.js';
import { expect, expectAccessible, signIn, test } from '../support/fixtures.js';
import { openTab } from '../support/navigation.js';
import { chooseAssignee } from './steps.js';

const FILES = {
  Locations: ['Code,Zone', 'DOCK-1,staging', 'A-01-1,storage'],
  Items: ['SKU,Name', 'MUG-BL-350,Stoneware mug'],
  'Purchase orders': ['Order,Supplier,SKU,Quantity', 'PO-1,Kiln & Co.,MUG-BL-350,10'],
  'Sales orders': ['Order,Customer,SKU,Quantity', 'SO-1,Harbour Cafe,MUG-BL-350,2'],
};

async function createEmptyWarehouse(server) {
  const fields = {
    name: 'North Depot',
    timezone: 'Europe/London',
    supervisorEmail: createUniqueEmail('supervisor'),
  };
  return createTestSession(server, await createWarehouse(server.db, fields));
}

async function importFiles(page) {
  await tapCard(page, 'Import from a spreadsheet');
  for (const [kind, lines] of Object.entries(FILES)) {
    await tapCard(page, kind);
    await chooseFile(page, `${kind}.csv`, lines);
    await tapButton(page, 'Import');
    await expectText(page, /^\d+ .* imported$/);
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Back');
}

async function printAndClose(page) {
  const codes = await printLabels(page);
  await tapButton(page, 'Close');
  return codes;
}

/** Follows a set-up step to its list, prints every label, and returns the codes read off them. */
async function printAllLabels(page, stepName) {
  await tapCard(page, stepName);
  await tapButton(page, 'Print labels');
  await tapButton(page, 'Print all');
  const codes = await printAndClose(page);
  await tapButton(page, 'Back');
  return codes;
}

async function addRecord(page, stepName, buttonName, valuesByLabel) {
  await tapCard(page, stepName);
  await tapButton(page, buttonName);
  await saveForm(page, valuesByLabel);
  await tapButton(page, 'Back');
}

async function releaseOrder(page, ref) {
  await tapCard(page, ref);
  await tapButton(page, 'Release');
  await chooseAssignee(page, 'Mei Tanaka');
  await tapButton(page, /^Release for/);
  await expectText(page, `${ref} assigned to Mei Tanaka`);
}

/** Starts `task` from My Tasks, scans `codes`, runs `beforeFinish` and returns to My Tasks. */
async function runTask(phone, task, codes, beforeFinish) {
  await startTask(phone, task);
  await scanCodes(phone, codes);
  await beforeFinish?.();
  await finishTask(phone);
  await tapButton(phone, 'My Tasks');
}

test('a new supervisor goes from an empty warehouse to a shipped order in the SQL views', async ({
  page,
  server,
  openDevice,
}) => {
  test.slow();
  const supervisor = await createEmptyWarehouse(server);
  const phone = await openDevice();

  await test.step('the empty board leads through the set-up', async () => {
    await signIn(page, supervisor);
    await expectText(page, '0 of 5 done');
    await expectAccessible(page);
    await importFiles(page);
    await addRecord(page, 'Add operators', 'Add user', {
      Name: 'Mei Tanaka',
      'E-mail': createUniqueEmail('mei'),
    });
    await addRecord(page, 'Add a courier', 'Add courier', { Name: 'Swift Parcels' });
    await expectText(page, '4 of 5 done');
  });

  // From here on, the operator scans only what was decoded from the printed labels.
  const [shelfCode] = await printAllLabels(page, 'Add locations');
  const [itemCode] = await printAllLabels(page, 'Add items');
  const {
    data: [operator],
  } = await supervisor.get('/users?role=operator');
  await signIn(
    phone,
    await createTestSession(server, { userId: operator.id, warehouseId: supervisor.warehouseId }),
    { settings: { scanMode: 'scanner' } },
  );

  await test.step('the purchase order is released, received and put away', async () => {
    await tapCard(page, 'Release an order');
    await releaseOrder(page, 'PO-1');
    await runTask(phone, { type: 'receive', ref: 'PO-1' }, [itemCode], () =>
      keyQuantity(phone, 10),
    );
    await runTask(phone, { type: 'putaway', ref: 'PO-1' }, [itemCode, shelfCode]);
    await expect(page.getByRole('img', { name: 'Put-away: Done' })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('the sales order is released, picked and packed', async () => {
    await openTab(page, 'Sales');
    await releaseOrder(page, 'SO-1');
    await tapButton(page, 'Tote label');
    const [toteCode] = await printAndClose(page);
    await runTask(phone, { type: 'pick', ref: 'SO-1' }, [shelfCode, itemCode, itemCode]);
    await runTask(phone, { type: 'pack', ref: 'SO-1' }, [toteCode, itemCode, itemCode], () =>
      weighParcel(phone, 1.4),
    );
  });

  await test.step('the parcel is handed over', async () => {
    await tapButton(page, 'Parcel labels');
    const parcelLabels = await printAndClose(page);
    await startTask(phone, { type: 'handover', ref: 'SO-1' });
    await tapButton(phone, 'Swift Parcels');
    await scanCodes(phone, parcelLabels);
    await confirmHandover(phone, 'Dana Cole');
    await expectText(page, /^Shipped$/);
  });

  const readView = async name => {
    const { rows } = await server.db.execute(
      sql`select * from integration.${sql.identifier(name)} where warehouse_id = ${supervisor.warehouseId}`,
    );
    return rows;
  };
  expect(await readView('available_stock')).toMatchObject([
    { sku: 'MUG-BL-350', qty_on_hand: '8.000', qty_reserved: '0.000', qty_available: '8.000' },
  ]);
  expect(await readView('purchase_order_status')).toMatchObject([
    { ref: 'PO-1', status: 'received', qty_received: '10.000' },
  ]);
  expect(await readView('sales_order_status')).toMatchObject([
    { ref: 'SO-1', status: 'shipped', qty_packed: '2.000', qty_short: '0.000' },
  ]);
  expect(await readView('parcel_status')).toMatchObject([
    { status: 'handed_over', courier_name: 'Swift Parcels', weight_kg: '1.400' },
  ]);
});
