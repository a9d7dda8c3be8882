import { decodeBarcodes, renderPdfPages } from '../../support/pdf.js';
import {
  createItem,
  createLocation,
  packOrder,
  releasePick,
  stockShelf,
} from '../../support/scenarios.js';
import { completeHandover } from '../../support/shipping.js';
import { scanCodes, startTask } from '../operator/steps.js';
import { getButton, getSheet, tapButton, tapCard } from '../support/controls.js';
import { downloadFile } from '../support/files.js';
import { expect, expectAccessible, signIn, test } from '../support/fixtures.js';
import { openFromMore } from '../support/navigation.js';
import { SMALL_PHONE_VIEWPORT } from '../support/viewports.js';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

/** Taps Print in the open sheet, and returns the barcodes of each page. */
async function printCodes(page) {
  const { bytes } = await downloadFile(getButton(getSheet(page), 'Print'));
  const pages = await renderPdfPages(bytes);
  return Promise.all(
    pages.map(async ({ image }) => (await decodeBarcodes(image)).map(({ text }) => text)),
  );
}

async function createStockedLines(warehouse) {
  const item = await createItem(warehouse);
  await stockShelf(warehouse, item, await createLocation(warehouse), 1);
  return [[item, 1]];
}

test.describe('reusable tote labels', () => {
  test.beforeEach(({ page, warehouse }) => openFromMore(page, warehouse, 'Tote labels'));

  test('print from the chosen number and position', async ({ page }) => {
    await page.getByLabel('First tote number').fill('7');
    await page.getByLabel('How many').fill('2');
    await page.getByLabel('Start at label').fill('4');
    await expectAccessible(page);
    expect(await printCodes(page)).toEqual([['TOTE-007'], ['TOTE-008']]);
  });

  test('keep the chosen paper for the next time', async ({ page }) => {
    await page.getByRole('radio', { name: 'Thermal roll' }).click();
    await tapButton(page, 'Cancel');
    await tapCard(page, 'Tote labels');
    await expect(page.getByRole('radio', { name: 'Thermal roll' })).toBeChecked();
  });

  test('cannot be printed with a count of 0', async ({ page }) => {
    await page.getByLabel('How many').fill('0');
    await expect(page.getByText('Enter 1 to 5000.')).toBeVisible();
    await expect(getButton(page, 'Print')).toBeDisabled();
  });

  test('show a failure in the sheet', async ({ page, context }) => {
    await context.setOffline(true);
    await tapButton(page, 'Print');
    await expect(getSheet(page).getByRole('alert')).toContainText("Can't reach the server.");
  });
});

test('a picker prints the tote label from the pick', async ({ page, warehouse }) => {
  const task = await releasePick(warehouse, await createStockedLines(warehouse));
  await signIn(page, warehouse.operator, { settings: { scanMode: 'scanner' } });
  await startTask(page, task);
  const [{ itemId, fromLocationId }] = task.lines;
  await scanCodes(page, [task.locations[fromLocationId].barcode, task.items[itemId].barcode]);
  await tapButton(page, 'Print tote label');
  await expectAccessible(page);
  expect(await printCodes(page)).toEqual([[task.details.toteCode]]);
});

test("a supervisor prints a handover's manifest", async ({ page, warehouse }) => {
  const task = await packOrder(warehouse, await createStockedLines(warehouse));
  await completeHandover(warehouse, task, 'Ana Silva');
  await openFromMore(page, warehouse, 'Handovers');
  await tapCard(page, 'Swift Parcels');

  const { bytes } = await downloadFile(getButton(page, 'Print manifest'));
  const [{ text }] = await renderPdfPages(bytes);
  expect(text).toContain(task.details.parcels[0].label);
});
