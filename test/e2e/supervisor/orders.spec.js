import {
  createPurchaseOrder,
  createSalesOrder,
  findActiveTask,
  getStock,
  packOrder,
  releasePick,
} from '../../support/scenarios.js';
import { receiveMugsShort, shipMugs } from '../../support/supervisorScenarios.js';
import {
  chooseOption,
  expectText,
  getCard,
  getSheet,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { downloadFile } from '../support/files.js';
import { expect, expectAccessible, scanCode } from '../support/fixtures.js';
import { openTab, signInToTab } from '../support/navigation.js';
import { test } from './fixtures.js';
import { chooseAssignee, getLine } from './steps.js';

async function openOrder(page, warehouse, ref) {
  await signInToTab(page, warehouse, 'Orders');
  await openTab(page, ref.startsWith('PO') ? 'Purchase' : 'Sales');
  await tapCard(page, ref);
}

test('orders are searched and filtered by status', async ({ page, warehouse }) => {
  const lines = [[warehouse.mug, 1]];
  await createSalesOrder(warehouse, lines, { ref: 'SO-1', customerName: 'Corner Deli' });
  await releasePick(warehouse, lines, { ref: 'SO-2', customerName: 'Corner Deli' });
  await releasePick(warehouse, lines, { ref: 'SO-3' });
  await signInToTab(page, warehouse, 'Orders');

  await page.getByLabel('Search orders').fill('deli');
  await tapButton(page, 'Status: Any status');
  await chooseOption(page, 'Picking');

  await expect(getCard(page, 'SO-')).toHaveText([/SO-2/]);
  await expectAccessible(page);
});

test('a purchase order is released with an assignee, a priority and a due time', async ({
  page,
  warehouse,
}) => {
  const order = await createPurchaseOrder(warehouse, [[warehouse.mug, 10]], { ref: 'PO-2207' });
  await openOrder(page, warehouse, 'PO-2207');

  await tapButton(page, 'Release');
  await chooseAssignee(page, 'Omar Haddad');
  await chooseOption(page, 'Urgent');
  await tapButton(page, 'Due: No due time');
  await tapButton(page, 'In 1 hour');
  await expectAccessible(page);
  await tapButton(page, 'Release for receiving');

  await expect(page.getByRole('img', { name: 'Receive: Now' })).toBeVisible();
  expect(await findActiveTask(warehouse, 'receive', order.id)).toMatchObject({
    assigneeId: warehouse.operator.id,
    priority: 1,
    dueAt: expect.any(String),
  });
});

test('a shortage is shown by line, and what there is can be released', async ({
  page,
  warehouse,
}) => {
  const order = await createSalesOrder(warehouse, [[warehouse.bowl, 12]], { ref: 'SO-1' });
  await openOrder(page, warehouse, 'SO-1');

  await tapButton(page, 'Release');
  await chooseAssignee(page, 'Omar Haddad');
  await tapButton(page, 'Release for picking');
  await expect(getLine(getSheet(page), 'Cereal bowl')).toContainText('Ordered12Available9Short3');
  await expectAccessible(page);
  await tapButton(page, 'Release what there is');

  await expect(page.getByRole('img', { name: 'Pick: Now' })).toBeVisible();
  expect(await findActiveTask(warehouse, 'pick', order.id)).toMatchObject({
    assigneeId: warehouse.operator.id,
    lines: [{ qtyTarget: 9 }],
  });
});

test('the balance of a short delivery is released', async ({ page, warehouse }) => {
  const { sourceId } = await receiveMugsShort(warehouse);
  await openOrder(page, warehouse, 'PO-2207');
  await expect(getLine(page, 'Stoneware mug')).toContainText('Expected10Received8Variance−2');
  await expectAccessible(page);

  await tapButton(page, 'Release balance');
  await tapButton(page, 'Release for receiving');

  await expectText(page, 'Receive · PO-2207 is on the board');
  expect((await findActiveTask(warehouse, 'receive', sourceId)).lines).toMatchObject([
    { qtyTarget: 2 },
  ]);
});

test('a short delivery is closed', async ({ page, warehouse }) => {
  await receiveMugsShort(warehouse);
  await openOrder(page, warehouse, 'PO-2207');

  await tapButton(page, 'Close order');
  await tapButton(getSheet(page), 'Close order');

  await expectText(page, /^Closed$/);
});

test('cancelling a released order cancels its task and frees its stock', async ({
  page,
  warehouse,
}) => {
  const { mug, mugShelf } = warehouse;
  await releasePick(warehouse, [[mug, 5]], { ref: 'SO-1' });
  await openOrder(page, warehouse, 'SO-1');
  await openTab(page, 'Tasks');

  await tapButton(page, 'Cancel order');
  await tapButton(getSheet(page), 'Cancel order');

  await expect(getCard(page, 'Pick · SO-1')).toContainText('Cancelled');
  expect(await getStock(warehouse, mug, mugShelf)).toMatchObject({ qtyAvailable: 20 });
});

test('the balance of an order packed short is reordered', async ({ page, warehouse }) => {
  await packOrder(warehouse, [[warehouse.bowl, 12]], { ref: 'SO-1', allowPartial: true });
  await openOrder(page, warehouse, 'SO-1');

  await tapButton(page, 'Reorder the balance');
  await tapButton(page, 'Create order');
  await tapButton(page, 'Open the balance order');

  await expect(page.getByRole('heading', { name: 'SO-1-B' })).toBeVisible();
  await expect(getLine(page, 'Cereal bowl')).toContainText('Ordered3');
});

test('a shipped order shows its handover and parcels, and prints the manifest', async ({
  page,
  warehouse,
}) => {
  const { details } = await shipMugs(warehouse);
  await openOrder(page, warehouse, 'SO-1036');

  await expectText(page, 'Dana Cole');
  await openTab(page, 'Parcels');
  await expectText(page, details.parcels[0].label);
  await expectAccessible(page);

  const manifest = await downloadFile(page.getByRole('button', { name: 'Print manifest' }));
  expect(manifest.name).toMatch(/manifest.*\.pdf$/);
});

test('a scanned parcel label finds its handover', async ({ page, warehouse }) => {
  const { details } = await shipMugs(warehouse);
  await shipMugs(warehouse, { ref: 'SO-2', courierName: 'City Cargo' });
  await signInToTab(page, warehouse, 'More');
  await tapCard(page, 'Handovers');
  await expect(getCard(page, 'City Cargo')).toBeVisible();
  await expectAccessible(page);

  await scanCode(page, details.parcels[1].label);
  await expect(getCard(page, 'City Cargo')).toBeHidden();
  await tapCard(page, 'Swift Parcels');

  await expectText(page, '2 parcels · 3.6 kg');
  await expectAccessible(page);
});
