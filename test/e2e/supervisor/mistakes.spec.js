import { createSalesOrder, releasePick } from '../../support/scenarios.js';
import { countBowls, startBowlPick } from '../../support/supervisorScenarios.js';
import {
  chooseOption,
  expectText,
  fillFields,
  getButton,
  getField,
  getSheet,
  getVisibleText,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { expect, signIn } from '../support/fixtures.js';
import { openFromMore, signInToTab } from '../support/navigation.js';
import { WIDE_VIEWPORT } from '../support/viewports.js';
import { test } from './fixtures.js';

async function openMugOrder(page, warehouse) {
  const order = await createSalesOrder(warehouse, [[warehouse.mug, 2]], { ref: 'SO-1' });
  await signInToTab(page, warehouse, 'Orders');
  await tapCard(page, 'SO-1');
  return `/sales-orders/${order.id}`;
}

async function clickAtPointer({ mouse }) {
  await mouse.down();
  await mouse.up();
}

async function editMug(page, warehouse) {
  await openFromMore(page, warehouse, 'Master Data');
  await tapCard(page, 'Stoneware mug');
  await tapButton(page, 'Edit');
  return `/items/${warehouse.mug.id}`;
}

test('a double tap on Approve does not also confirm', async ({ page, warehouse }) => {
  const count = await countBowls(warehouse, 7);
  await signInToTab(page, warehouse, 'Counts');
  await tapCard(page, count.ref);
  await getButton(page, 'Approve').hover();
  // A paused clock keeps the taps 200 ms apart however slow the machine is.
  await page.clock.pauseAt(Date.now() + 10_000);

  await clickAtPointer(page);
  await getSheet(page).waitFor();
  await page.clock.runFor(200);
  await clickAtPointer(page);
  await page.clock.resume();
  await tapButton(getSheet(page), 'Go back');

  expect(await warehouse.supervisor.get(`/counts/${count.id}`)).toMatchObject({ status: 'review' });
});

test('a save whose response was lost is repeated without a second order', async ({
  page,
  warehouse,
}) => {
  await signInToTab(page, warehouse, 'Orders');
  await tapButton(page, 'New order');
  await fillFields(page, { Reference: 'SO-1', Customer: 'Harbour Cafe' });
  await tapButton(page, 'Add item');
  await chooseOption(page, 'Cereal bowl');
  await page.route('/sales-orders', route => route.fetch().then(() => route.abort()));
  await tapButton(page, 'Save order');
  await expectText(page, "Can't reach the server");
  await page.unrouteAll({ behavior: 'wait' });

  await tapButton(page, 'Save order');

  await expectText(page, 'SO-1 saved');
  expect((await warehouse.supervisor.get('/sales-orders')).data).toHaveLength(1);
});

test("the browser's Back in a changed form asks, and Keep editing keeps the text", async ({
  page,
  warehouse,
}) => {
  await editMug(page, warehouse);
  await fillFields(page, { Name: 'Blue mug' });

  await page.goBack();
  await tapButton(page, 'Keep editing');

  await expect(getField(page, 'Name')).toHaveValue('Blue mug');
});

test("the browser's Back ends a selection on the board", async ({ page, warehouse }) => {
  await releasePick(warehouse, [[warehouse.mug, 1]]);
  await signIn(page, warehouse.supervisor);
  await tapButton(page, 'Select several tasks');
  await page.getByRole('checkbox').click();

  await page.goBack();

  await expect(getButton(page, 'New task')).toBeVisible();
});

test('the return key moves to the next field', async ({ page, warehouse }) => {
  await editMug(page, warehouse);

  await getField(page, 'Name').press('Enter');

  await expect(getField(page, 'SKU')).toBeFocused();
});

test('a due time in the past is pointed out', async ({ page, warehouse }) => {
  await openMugOrder(page, warehouse);
  await tapButton(page, 'Release');
  await tapButton(page, /^Due:/);
  await fillFields(page, { Time: '0000' });

  await tapButton(page, 'Set time');

  await expectText(page, 'This time has already passed.');
});

test('a barcode that was left empty follows a new SKU', async ({ page, warehouse }) => {
  await warehouse.supervisor.patch(`/items/${warehouse.mug.id}`, { barcode: '' });
  const path = await editMug(page, warehouse);
  await fillFields(page, { SKU: 'MUG-2' });

  await tapButton(page, 'Save');

  await expectText(page, 'Stoneware mug saved');
  expect(await warehouse.supervisor.get(path)).toMatchObject({ sku: 'MUG-2', barcode: 'MUG-2' });
});

test('reassigning warns that the task has been started', async ({ page, warehouse }) => {
  await startBowlPick(warehouse);
  await signIn(page, warehouse.supervisor);
  await tapCard(page, 'Pick · SO-1042');

  await tapButton(page, 'Reassign');

  await expect(getSheet(page)).toContainText('Started by Omar Haddad');
});

test('a list beside its detail says once that it is offline', async ({ page, warehouse }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openMugOrder(page, warehouse);
  await getButton(page, 'Release').waitFor();

  await page.context().setOffline(true);

  await expect(getVisibleText(page, 'Offline')).toHaveCount(1);
});

test.describe('two supervisors at once', () => {
  test('edits to different fields of an item are both kept', async ({ page, warehouse }) => {
    const colleague = await warehouse.addUser('supervisor');
    const path = await editMug(page, warehouse);
    await fillFields(page, { Name: 'Blue mug' });
    await colleague.patch(path, { barcode: '9521234500124' });

    await tapButton(page, 'Save');

    await expectText(page, 'Blue mug saved');
    expect(await colleague.get(path)).toMatchObject({ name: 'Blue mug', barcode: '9521234500124' });
  });

  test("a colleague's change to the lines is announced and kept", async ({ page, warehouse }) => {
    const colleague = await warehouse.addUser('supervisor');
    const path = await openMugOrder(page, warehouse);
    await tapButton(page, 'Edit order');
    await fillFields(page, { Customer: 'Corner Bakery' });
    const lines = [{ itemId: warehouse.mug.id, qtyOrdered: 7 }];

    await colleague.patch(path, { lines });
    await expectText(page, 'Somebody else has just changed this order’s lines.');
    await tapButton(page, 'Save order');

    await expectText(page, 'SO-1 saved');
    expect(await colleague.get(path)).toMatchObject({ customerName: 'Corner Bakery', lines });
  });

  test('the second release of an order is refused', async ({ page, warehouse }) => {
    const colleague = await warehouse.addUser('supervisor');
    const path = await openMugOrder(page, warehouse);
    await tapButton(page, 'Release');
    await colleague.post(`${path}/release`);

    await tapButton(page, 'Release for picking');

    await expect(getSheet(page).getByRole('alert')).toContainText('SO-1');
    expect((await colleague.get('/tasks?type=pick')).data).toHaveLength(1);
  });
});
