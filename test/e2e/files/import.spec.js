import { lockWarehouse } from '../../../server/db/locks.js';
import { runTransaction } from '../../../server/db/transaction.js';
import { createWorkbook, importCatalogue } from '../../support/imports.js';
import { getButton, tapButton, tapCard } from '../support/controls.js';
import { chooseFile, downloadFile } from '../support/files.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { openFromMore } from '../support/navigation.js';
import { SMALL_PHONE_VIEWPORT, WIDE_VIEWPORT } from '../support/viewports.js';

const STOCK_FILE = ['SKU;Bin;Qty', 'MUG;A-01;5'];

async function openImport(page, warehouse, title) {
  await importCatalogue(warehouse.supervisor);
  await openFromMore(page, warehouse, 'Import');
  await tapCard(page, title);
}

for (const viewport of [SMALL_PHONE_VIEWPORT, WIDE_VIEWPORT]) {
  test.describe(`at ${viewport.width} wide`, () => {
    test.use({ viewport });

    test('a workbook of items is previewed, imported and then listed', async ({
      page,
      warehouse,
    }) => {
      const rows = [
        ['Item no.', 'Description', 'EAN', 'Price'],
        ['BWL-16', 'Crème brûlée dish', 5012345678900, 4.5],
        ['MUG', 'Stoneware mug, blue'],
        ['BEANS', 'Espresso beans'],
      ];
      await openImport(page, warehouse, 'Items');
      await expectAccessible(page);

      await chooseFile(page, 'Spring range.xlsx', await createWorkbook({ Range: rows }));
      await expect(page.getByText('Ready to import 2 items')).toBeVisible();
      await expect(page.getByText('Row 2 · BWL-16 · 5012345678900 · each')).toBeVisible();
      await expectAccessible(page);
      expect((await warehouse.supervisor.get('/items?q=BWL-16')).data).toEqual([]);

      await tapButton(page, 'Import');
      await expect(page.getByText('2 items imported')).toBeVisible();
      await expectAccessible(page);
      await tapButton(page, 'View');
      await expect(page.getByText('Crème brûlée dish')).toBeVisible();
    });

    test('faults are listed by row and column, and block the import', async ({
      page,
      warehouse,
    }) => {
      await openImport(page, warehouse, 'Opening stock');
      await chooseFile(page, 'stock.csv', [...STOCK_FILE, '4.25E+11;A-01;2', 'MUG;Z-9;1']);

      await expect(page.getByRole('alert')).toContainText('2 faults to fix');
      await expect(page.getByText('Row 3 · SKU')).toBeVisible();
      await expect(page.getByText('There is no location Z-9')).toBeVisible();
      await expect(getButton(page, 'Import')).toBeHidden();
      await expectAccessible(page);
    });
  });
}

test('choosing the decimal mark settles an ambiguous quantity', async ({ page, warehouse }) => {
  await openImport(page, warehouse, 'Opening stock');
  await chooseFile(page, 'stock.csv', ['SKU;Bin;Qty', 'BEANS;A-01;1,250']);
  await expect(page.getByText('1,250 is ambiguous')).toBeVisible();
  await expectAccessible(page);

  await tapCard(page, 'Decimal comma');
  await tapButton(page, 'Import');
  await expect(page.getByText('1 stock line imported')).toBeVisible();
  expect((await warehouse.supervisor.get('/stock')).data).toMatchObject([{ qtyOnHand: 1.25 }]);
});

test('a downloaded template imports once', async ({ page, warehouse }) => {
  await openImport(page, warehouse, 'Locations');
  const { name, bytes } = await downloadFile(getButton(page, 'Download template'));
  await chooseFile(page, name, bytes);
  await tapButton(page, 'Import');
  await tapButton(page, 'Import more');

  await chooseFile(page, name, bytes);
  await expect(page.getByText('Everything in this file is already here.')).toBeVisible();
});

test('imported purchase orders are shown in Orders', async ({ page, warehouse }) => {
  await openImport(page, warehouse, 'Purchase orders');
  await chooseFile(page, 'orders.csv', ['PO,Supplier,SKU,Qty', 'PO-77,Kiln,MUG,4']);
  await tapButton(page, 'Import');
  await tapButton(page, 'View');
  await expect(page.getByRole('button', { name: /PO-77/ })).toBeVisible();
});

test('a running import shows its stage and asks before it is left', async ({
  page,
  server,
  warehouse,
}) => {
  await openImport(page, warehouse, 'Opening stock');
  await chooseFile(page, 'stock.csv', STOCK_FILE);

  // The import cannot commit while this transaction holds the lock.
  await runTransaction(server.db, async tx => {
    await lockWarehouse(tx, warehouse.id, 'exclusive');
    await tapButton(page, 'Import');
    await expect(page.getByRole('progressbar', { name: 'Saving' })).toBeVisible();
    await expectAccessible(page);
    await tapButton(page, 'Back');
    await tapButton(page, 'Stay');
  });
  await expect(page.getByText('1 stock line imported')).toBeVisible();
});

test('an import whose answer was lost is retried without booking twice', async ({
  page,
  warehouse,
}) => {
  await openImport(page, warehouse, 'Opening stock');
  await chooseFile(page, 'stock.csv', STOCK_FILE);
  const dropAnswer = async route => {
    await route.fetch({ postData: STOCK_FILE.join('\n') });
    await route.abort();
  };
  await page.route(/dryRun=false/, dropAnswer, { times: 1 });

  await tapButton(page, 'Import');
  await expect(page.getByText('No answer yet')).toBeVisible();
  await expectAccessible(page);
  await tapButton(page, 'Try again');
  await expect(page.getByText('1 stock line imported')).toBeVisible();
  expect((await warehouse.supervisor.get('/movements')).data).toHaveLength(1);
});

test('a file in another encoding gets a message that names the cause', async ({
  page,
  warehouse,
}) => {
  await openImport(page, warehouse, 'Items');
  await chooseFile(page, 'items.csv', Buffer.from('sku,name\n1,Café', 'latin1'));
  await expect(page.getByText('The file is not UTF-8 text')).toBeVisible();
});
