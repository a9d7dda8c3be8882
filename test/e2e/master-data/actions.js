import { decodeBarcodes, renderPdfPages } from '../../support/pdf.js';
import { getCard, getDialog, openTab, pressButton, signInToTab } from '../supervisor/fixtures.js';
import { downloadFile } from '../support/files.js';
import { expect } from '../support/fixtures.js';

export async function openFromMore(page, warehouse, screenName) {
  await signInToTab(page, warehouse, 'More');
  await getCard(page, screenName).click();
}

export async function openMasterData(page, warehouse, tabName) {
  await openFromMore(page, warehouse, 'Master Data');
  await openTab(page, tabName);
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

/** Fills the open form, saves it, and waits for it to close. */
export async function saveForm(page, valuesByLabel = {}) {
  await fillFields(page, valuesByLabel);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function deactivateRecord(page) {
  await pressButton(page, 'Deactivate');
  await pressButton(getDialog(page), 'Deactivate');
}

/** Prints from the open label sheet, and returns the sorted codes on the first page. */
export async function printLabels(page) {
  const { bytes } = await downloadFile(
    getDialog(page).getByRole('button', { name: 'Print', exact: true }),
  );
  const [{ image }] = await renderPdfPages(bytes);
  return (await decodeBarcodes(image)).map(barcode => barcode.text).sort();
}
