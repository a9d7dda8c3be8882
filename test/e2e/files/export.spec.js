import { importCatalogue, importFile } from '../../support/imports.js';
import { getCard, tapCard } from '../support/controls.js';
import { downloadFile } from '../support/files.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { openFromMore } from '../support/navigation.js';
import { SMALL_PHONE_VIEWPORT, WIDE_VIEWPORT } from '../support/viewports.js';

test.beforeEach(async ({ page, warehouse }) => {
  const { supervisor } = warehouse;
  await importCatalogue(supervisor);
  await importFile(supervisor, 'stock', ['sku,location,qty', 'BEANS,A-01,2.5']);
  await openFromMore(page, warehouse, 'Export');
});

test('the screen is accessible on a phone and on a wide window', async ({ page }) => {
  for (const viewport of [SMALL_PHONE_VIEWPORT, WIDE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await expectAccessible(page);
  }
});

test('stock is downloaded as a dated CSV file', async ({ page }) => {
  const { name, bytes } = await downloadFile(getCard(page, 'Stock'));
  expect(name).toMatch(/^stock-\d{4}-\d\d-\d\d\.csv$/);
  expect(bytes.toString()).toContain('BEANS,Espresso beans,kg,A-01,Storage,2.5,0,2.5,No');
});

test('the chosen period limits the movements', async ({ page }) => {
  const exportMovements = async period => {
    await page.getByRole('radio', { name: period }).click();
    return (await downloadFile(getCard(page, 'Movements'))).bytes.toString();
  };
  expect(await exportMovements('Last 7 days')).toContain('Opening stock');
  expect(await exportMovements('Last month')).not.toContain('Opening stock');
});

test('an export without a connection says so', async ({ page, context }) => {
  await context.setOffline(true);
  await tapCard(page, 'Handovers');
  await expect(page.getByText("Can't reach the server.").filter({ visible: true })).toBeVisible();
});
