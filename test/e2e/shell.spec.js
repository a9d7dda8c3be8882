import { gzipSync } from 'node:zlib';
import { decodeBarcodes } from '../support/pdf.js';
import { createItem, createSalesOrder } from '../support/scenarios.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';
import { WIDE_VIEWPORT } from './support/viewports.js';

const FIRST_LOAD_LIMIT_BYTES = 400_000;

test("an operator's first load is at most 400 kB of gzipped JavaScript", async ({
  page,
  warehouse,
}) => {
  const scriptResponses = [];
  page.on('response', response => response.url().endsWith('.js') && scriptResponses.push(response));
  await signIn(page, warehouse.operator);
  const scripts = await Promise.all(scriptResponses.map(response => response.body()));
  const byteCount = scripts.reduce((total, script) => total + gzipSync(script).length, 0);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(FIRST_LOAD_LIMIT_BYTES);
});

test("the browser's Back button closes the top sheet, and then the screen", async ({
  page,
  warehouse,
}) => {
  await createSalesOrder(warehouse, [[await createItem(warehouse), 1]]);
  await signIn(page, warehouse.supervisor);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'Any status' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Orders', selected: true })).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Board', selected: true })).toBeVisible();
});

test('a list keeps its scroll position while a row is open', async ({ page, warehouse }) => {
  const item = await createItem(warehouse);
  const oldestOrder = await createSalesOrder(warehouse, [[item, 1]]);
  await Promise.all(Array.from({ length: 30 }, () => createSalesOrder(warehouse, [[item, 1]])));
  await signIn(page, warehouse.supervisor);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'SO-' }).first().hover();
  await page.mouse.wheel(0, 5000);

  const lastRow = page.getByRole('button', { name: oldestOrder.ref });
  await lastRow.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(lastRow).toBeInViewport();
});

test('the QR code on Connect a phone decodes to the address of the app', async ({
  page,
  server,
  warehouse,
}) => {
  await signIn(page, warehouse.supervisor);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Connect a phone' }).click();
  const picture = await page.getByRole('img', { name: 'QR code' }).screenshot();
  expect(await decodeBarcodes(picture)).toMatchObject([{ text: `${server.url}/app/` }]);
});

test.describe('in a wide window with the dark theme', () => {
  test.use({ viewport: WIDE_VIEWPORT, colorScheme: 'dark' });

  test("the side rail stays beside a supervisor's page", async ({ page, warehouse }) => {
    await signIn(page, warehouse.supervisor);
    await page.getByRole('button', { name: 'Your account' }).click();
    await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
    await expectAccessible(page);
  });
});
