import { createItem, createLocation, stockShelf } from '../../support/scenarios.js';
import {
  chooseOption,
  expectText,
  fillFields,
  getCard,
  getField,
  getSheet,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { expect, expectAccessible, scanCode, signIn, test } from '../support/fixtures.js';
import { openTab, signInToTab } from '../support/navigation.js';
import { WIDE_VIEWPORT } from '../support/viewports.js';
import { deactivateRecord, openMasterData, printLabels, saveForm } from './steps.js';

const MUG = { sku: 'MUG-BL', name: 'Blue mug', barcode: '9521234500124' };
const CASE_BARCODE = { code: '19521234500121', packQty: 12 };

test('acceptance check 1: an item and two locations are added to an empty warehouse', async ({
  page,
  warehouse,
  openDevice,
}) => {
  await signInToTab(page, warehouse, 'More');
  await expectAccessible(page);
  await tapCard(page, 'Master Data');
  await expectText(page, 'No items yet');
  await tapButton(page, 'Add item');
  await saveForm(page, { Name: MUG.name, SKU: MUG.sku, Barcode: MUG.barcode });
  await expect(getCard(page, MUG.name)).toBeVisible();

  await openTab(page, 'Locations');
  for (const [code, zone] of [
    ['DOCK-1', 'Staging'],
    ['A-01-1', 'Storage'],
  ]) {
    await tapButton(page, 'Add location');
    await chooseOption(page, zone);
    await saveForm(page, { Code: code });
  }

  await expect(getCard(page, 'DOCK-1')).toContainText('Staging');
  await expect(getCard(page, 'A-01-1')).toContainText('Storage');
  await expectAccessible(page);
  const operatorPage = await openDevice();
  await signIn(operatorPage, warehouse.operator);
  await expectText(operatorPage, 'No tasks assigned.');
});

test('scans fill in the barcodes of a new item, and leave the focused field alone', async ({
  page,
  warehouse,
}) => {
  await openMasterData(page, warehouse, 'Items');
  await tapButton(page, 'Add item');
  await tapButton(page, 'Scan barcode');
  await expectText(page, 'Scan the barcode');
  await scanCode(page, ']C1010952123450012410B52');
  await expect(getField(page, 'Barcode')).toHaveValue(/9521234500124$/);
  await fillFields(page, { SKU: MUG.sku, Name: MUG.name });
  await scanCode(page, CASE_BARCODE.code);
  await expect(getField(page, 'Barcode 2')).toHaveValue(CASE_BARCODE.code);
  await expectAccessible(page);
  await saveForm(page, { 'Pack size of barcode 2': '12' });

  const { data } = await warehouse.supervisor.get(`/items?q=${MUG.barcode}`);
  expect(data).toMatchObject([{ sku: MUG.sku, name: MUG.name, barcodes: [CASE_BARCODE] }]);
});

test('a barcode in use is refused beside its field', async ({ page, warehouse }) => {
  await createItem(warehouse, MUG);
  await openMasterData(page, warehouse, 'Items');
  await tapButton(page, 'Add item');
  await tapButton(page, 'Add a barcode');
  await fillFields(page, {
    Name: 'Green mug',
    SKU: 'MUG-GR',
    'Barcode 2': MUG.barcode,
    'Pack size of barcode 2': '6',
  });
  await tapButton(page, 'Save');

  await expect(page.getByText('already belongs to item Blue mug (MUG-BL)')).toBeInViewport();
  await expect(getField(page, 'Barcode 2')).toHaveAttribute('aria-invalid', 'true');
});

test('a save that fails offline keeps what was typed for another try', async ({
  page,
  context,
  warehouse,
}) => {
  await openMasterData(page, warehouse, 'Items');
  await tapButton(page, 'Add item');
  await fillFields(page, { Name: 'Coffee beans', SKU: 'BEANS' });
  await chooseOption(page, 'kg');
  await context.setOffline(true);
  await tapButton(page, 'Save');
  await expect(getSheet(page).getByRole('alert')).toBeInViewport();

  await context.setOffline(false);
  await saveForm(page);
  await expect(getCard(page, 'Coffee beans')).toContainText('BEANS · kg');
});

test('an item that is found by a scan is edited beside the list', async ({ page, warehouse }) => {
  const mug = await createItem(warehouse, { ...MUG, barcodes: [CASE_BARCODE] });
  await createItem(warehouse, { name: 'Tray' });
  await page.setViewportSize(WIDE_VIEWPORT);
  await openMasterData(page, warehouse, 'Items');
  await expect(getCard(page, 'Tray')).toBeVisible();
  await scanCode(page, CASE_BARCODE.code);
  await expect(getCard(page, 'Tray')).toBeHidden();
  await tapCard(page, MUG.name);
  await expectText(page, 'Pack of 12');
  await expectAccessible(page);

  await tapButton(page, 'Edit');
  await tapButton(page, 'Remove barcode 2');
  await saveForm(page, { Name: 'Navy mug' });

  await expect(page.getByRole('heading', { name: 'Navy mug' })).toBeVisible();
  expect((await warehouse.supervisor.get(`/items/${mug.id}`)).barcodes).toEqual([]);
});

test('a deactivated item is found by status and reactivated', async ({ page, warehouse }) => {
  await createItem(warehouse, MUG);
  await createItem(warehouse, { name: 'Tray' });
  await openMasterData(page, warehouse, 'Items');
  await tapCard(page, MUG.name);
  await deactivateRecord(page);
  await expectText(page, 'This item is inactive.');
  await tapButton(page, 'Back');
  await tapButton(page, /Any status/);
  await chooseOption(page, 'Inactive');
  await expect(getCard(page, 'Tray')).toBeHidden();

  await tapCard(page, MUG.name);
  await tapButton(page, 'Reactivate');
  await expect(page.getByRole('button', { name: 'Deactivate' })).toBeVisible();
});

test('deactivating an item in stock says what holds it', async ({ page, warehouse }) => {
  const shelf = await createLocation(warehouse, { code: 'A-01' });
  await stockShelf(warehouse, await createItem(warehouse, MUG), shelf, 8);
  await openMasterData(page, warehouse, 'Items');
  await tapCard(page, MUG.name);
  await deactivateRecord(page);

  await expect(getSheet(page)).toContainText('held by stock of 8 × Blue mug at A-01');
});

test('labels are printed for the selected items only', async ({ page, warehouse }) => {
  for (const name of ['Bowl', 'Mug', 'Tray']) {
    await createItem(warehouse, { name, barcode: name.toUpperCase() });
  }
  await openMasterData(page, warehouse, 'Items');
  await tapButton(page, 'Print labels');
  await page.getByRole('checkbox', { name: 'Bowl' }).click();
  await page.getByRole('checkbox', { name: 'Tray' }).click();
  await expectAccessible(page);
  await tapButton(page, 'Print 2');

  expect(await printLabels(page)).toEqual(['BOWL', 'TRAY']);
});
