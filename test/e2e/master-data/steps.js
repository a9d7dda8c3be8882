import { decodeBarcodes, renderPdfPages } from '../../support/pdf.js';
import { fillFields, getSheet, tapButton } from '../support/controls.js';
import { downloadFile } from '../support/files.js';
import { expect } from '../support/fixtures.js';
import { openFromMore, openTab } from '../support/navigation.js';

export async function openMasterData(page, warehouse, tabName) {
  await openFromMore(page, warehouse, 'Master Data');
  await openTab(page, tabName);
}

/** Fills the open form, saves it, and waits for it to close. */
export async function saveForm(page, valuesByLabel = {}) {
  await fillFields(page, valuesByLabel);
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function deactivateRecord(page) {
  await tapButton(page, 'Deactivate');
  await tapButton(getSheet(page), 'Deactivate');
}

/** Prints from the open label sheet, and returns the sorted codes on the first page. */
export async function printLabels(page) {
  const { bytes } = await downloadFile(
    getSheet(page).getByRole('button', { name: 'Print', exact: true }),
  );
  const [{ image }] = await renderPdfPages(bytes);
  return (await decodeBarcodes(image)).map(barcode => barcode.text).sort();
}
