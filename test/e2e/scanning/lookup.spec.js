import { releasePick } from '../../support/scenarios.js';
import { test } from '../operator/fixtures.js';
import { getInstruction, getTaskCard, getVerdict, waitForFlow } from '../operator/steps.js';
import { tapButton } from '../support/controls.js';
import { expect, expectAccessible, scanCode, signIn } from '../support/fixtures.js';

async function openLookup(page, person) {
  await signIn(page, person, { settings: { scanMode: 'scanner' } });
  await tapButton(page, 'Look up a code');
  await waitForFlow(page);
}

const getResult = page => page.getByTestId('lookup-result');

test('an operator sees where an item lives, but not how many', async ({
  page,
  warehouse,
  stockedFloor: { mug, shelfA },
}) => {
  await openLookup(page, warehouse.operator);
  await scanCode(page, mug.barcode);
  await expect(getResult(page)).toContainText(shelfA.code);
  await expect(getResult(page)).not.toContainText('37');
  await expectAccessible(page);
});

test('a supervisor who types a location sees its quantities', async ({
  page,
  warehouse,
  stockedFloor: { shelfA },
}) => {
  await openLookup(page, warehouse.supervisor);
  await page.getByLabel('Code, SKU or order').fill(shelfA.code);
  await page.keyboard.press('Enter');
  await expect(getResult(page)).toContainText('On hand37');
});

test("a tote leads to the operator's task, which then takes the scans", async ({
  page,
  warehouse,
  stockedFloor: { mug, shelfA },
}) => {
  const task = await releasePick(warehouse, [[mug, 1]]);
  await openLookup(page, warehouse.operator);
  await scanCode(page, task.details.toteCode);
  await getTaskCard(page, task).click();
  await tapButton(page, 'Start');
  await getInstruction(page).waitFor();
  await scanCode(page, shelfA.code);
  await expect(getInstruction(page)).toContainText('Scan the item');
});

test('an unknown code is not recognised', async ({ page, warehouse }) => {
  await openLookup(page, warehouse.operator);
  await scanCode(page, 'NOPE-1');
  await expect(getVerdict(page)).toContainText('Code not recognised.');
});

test("offline, a code is named from the phone's catalogue", async ({
  page,
  context,
  warehouse,
  floor: { towel },
}) => {
  const catalogueResponse = page.waitForResponse(/codes\/changes/);
  await openLookup(page, warehouse.operator);
  await (await catalogueResponse).finished();
  await context.setOffline(true);
  await scanCode(page, towel.barcode);
  await expect(getResult(page)).toContainText(/Tea towel.*No connection/);
});
