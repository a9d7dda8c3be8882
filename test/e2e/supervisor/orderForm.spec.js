import { createItem, createSalesOrder } from '../../support/scenarios.js';
import {
  chooseOption,
  expectText,
  getCard,
  getSheet,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { expect, expectAccessible, scanCode } from '../support/fixtures.js';
import { openTab, signInToTab } from '../support/navigation.js';
import { WIDE_VIEWPORT } from '../support/viewports.js';
import { test } from './fixtures.js';
import { getLine } from './steps.js';

async function addItem(page, name) {
  await tapButton(page, 'Add item');
  await chooseOption(page, name);
}

async function startSalesOrder(page, warehouse) {
  await signInToTab(page, warehouse, 'Orders');
  await tapButton(page, 'New order');
  await page.getByLabel('Reference').fill('SO-1');
  await page.getByLabel('Customer').fill('Harbour Cafe');
}

test('a sales order is created by search, with available stock in view', async ({
  page,
  warehouse,
}) => {
  await startSalesOrder(page, warehouse);

  await addItem(page, 'Cereal bowl');
  await page.getByLabel('Quantity of Cereal bowl').fill('12');
  await expectText(page, '9 available');
  await expectText(page, '3 short');
  await expectAccessible(page);
  await tapButton(page, 'Save order');

  await expect(getLine(page, 'Cereal bowl')).toContainText('Ordered12Available9');
  await expectAccessible(page);
});

test('scans add up on one line of a purchase order, by pack size', async ({ page, warehouse }) => {
  const barcodes = [{ code: '19521234500121', packQty: 12 }];
  await createItem(warehouse, { name: 'Tea towel', barcode: '9521234500124', barcodes });
  await signInToTab(page, warehouse, 'Orders');
  await openTab(page, 'Purchase');
  await tapButton(page, 'New order');
  await page.getByLabel('Reference').fill('PO-1');
  await page.getByLabel('Supplier').fill('Linen Mill');

  await scanCode(page, '19521234500121');
  await scanCode(page, '9521234500124');
  await expect(page.getByLabel('Quantity of Tea towel')).toHaveValue('13');
  await expect(page.getByLabel('Supplier')).toHaveValue('Linen Mill');
  await tapButton(page, 'Save order');

  await expect(getLine(page, 'Tea towel')).toContainText('Expected13');
});

test('in a wide window a saved order opens beside the list', async ({ page, warehouse }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await startSalesOrder(page, warehouse);
  await addItem(page, 'Cereal bowl');

  await tapButton(page, 'Save order');

  await expect(getCard(page, 'SO-1')).toBeVisible();
  await expect(getLine(page, 'Cereal bowl')).toContainText('Ordered1');
  await expectAccessible(page);
});

test('a scanned location adds no line', async ({ page, warehouse }) => {
  await startSalesOrder(page, warehouse);

  await scanCode(page, warehouse.bowlShelf.barcode);

  await expectText(page, 'That is not the code of any item.');
  await expect(page.getByLabel(/^Quantity of/)).toHaveCount(0);
});

test('an empty form says what each field needs', async ({ page, warehouse }) => {
  await signInToTab(page, warehouse, 'Orders');
  await tapButton(page, 'New order');

  await tapButton(page, 'Save order');

  await expect(page.getByRole('alert')).toHaveText([
    'Enter the order’s reference.',
    'Enter the customer’s name.',
    'Add at least one item.',
  ]);
});

test('a refused save shows the fault and keeps what was typed', async ({ page, warehouse }) => {
  await createSalesOrder(warehouse, [[warehouse.mug, 1]], { ref: 'SO-1' });
  await startSalesOrder(page, warehouse);
  await addItem(page, 'Cereal bowl');

  await tapButton(page, 'Save order');

  await expectText(page, 'There is already a sales order SO-1.');
  await expect(page.getByLabel('Customer')).toHaveValue('Harbour Cafe');
  await expect(page.getByLabel('Quantity of Cereal bowl')).toHaveValue('1');
});

test('leaving a changed form asks first', async ({ page, warehouse }) => {
  await startSalesOrder(page, warehouse);

  await tapButton(page, 'Back');

  await expect(getSheet(page)).toContainText('Discard');
});

test('an open order is edited', async ({ page, warehouse }) => {
  const { supervisor, bowl, mug } = warehouse;
  const order = await createSalesOrder(
    warehouse,
    [
      [bowl, 1],
      [mug, 2],
    ],
    { ref: 'SO-1' },
  );
  await signInToTab(page, warehouse, 'Orders');

  await tapCard(page, 'SO-1');
  await tapButton(page, 'Edit order');
  await tapButton(page, 'Remove Cereal bowl');
  await expect(page.getByLabel('Quantity of Stoneware mug')).toHaveValue('2');
  await page.getByLabel('Quantity of Stoneware mug').fill('5');
  await tapButton(page, 'Save order');

  await expect(getLine(page, 'Stoneware mug')).toContainText('Ordered5');
  const { lines } = await supervisor.get(`/sales-orders/${order.id}`);
  expect(lines).toMatchObject([{ itemId: mug.id, qtyOrdered: 5 }]);
});

test('an edit survives scrolling through a long order', async ({ page, warehouse }) => {
  const { supervisor, bowl, mug } = warehouse;
  const quantities = Array.from({ length: 40 }, (_, index) => index + 1);
  const order = await createSalesOrder(
    warehouse,
    quantities.map(qty => [mug, qty]),
    { ref: 'SO-1' },
  );
  await signInToTab(page, warehouse, 'Orders');
  await tapCard(page, 'SO-1');
  await tapButton(page, 'Edit order');

  await page.getByLabel('Quantity of Stoneware mug').first().fill('99');
  await scanCode(page, bowl.barcode);
  await expect(page.getByLabel('Quantity of Cereal bowl')).toBeInViewport();
  await tapButton(page, 'Save order');

  await expectText(page, 'SO-1 saved');
  const { lines } = await supervisor.get(`/sales-orders/${order.id}`);
  expect(lines.map(line => line.qtyOrdered)).toEqual([99, ...quantities.slice(1), 1]);
});
