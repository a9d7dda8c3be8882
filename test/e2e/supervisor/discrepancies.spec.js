import { createLocation, findActiveTask, getStock, stockShelf } from '../../support/scenarios.js';
import {
  causeRefusedHandover,
  pickBowlsShort,
  receiveMugsShort,
  reportBrokenMug,
} from '../../support/supervisorScenarios.js';
import {
  chooseOption,
  expectText,
  getCard,
  getSheet,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { expect, expectAccessible, signIn } from '../support/fixtures.js';
import { openTab, signInToTab } from '../support/navigation.js';
import { test } from './fixtures.js';
import { chooseAssignee, getLine } from './steps.js';

async function openDiscrepancy(page, warehouse, title) {
  await signInToTab(page, warehouse, 'Discrepancies');
  await tapCard(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('the bell and the tab’s badge count a new discrepancy live', async ({ page, warehouse }) => {
  await signIn(page, warehouse.supervisor);
  await expectText(page, 'No work is waiting');

  await pickBowlsShort(warehouse);

  await expect(page.getByRole('tab', { name: 'Discrepancies' })).toContainText('1');
  await tapButton(page, 'Alerts, 1 open');
  await expect(getCard(page, 'Short pick · SO-1042')).toContainText(
    '3 × Cereal bowl · Shelf empty',
  );
  await expectAccessible(page);
});

test('discrepancies are filtered by type', async ({ page, warehouse }) => {
  await pickBowlsShort(warehouse);
  await receiveMugsShort(warehouse);
  await signInToTab(page, warehouse, 'Discrepancies');

  await tapButton(page, 'Type: All types');
  await chooseOption(page, 'Short pick');

  await expect(getCard(page, 'Short')).toHaveText([/SO-1042/]);
});

test('resolving needs a note, which is kept under Resolved', async ({ page, warehouse }) => {
  await receiveMugsShort(warehouse);
  await openDiscrepancy(page, warehouse, 'Short · PO-2207');

  await tapButton(page, 'Resolve with a note');
  await tapButton(page, 'Mark resolved');
  await expectText(page, 'Add a note that says how this was settled.');
  await page.getByLabel('Note', { exact: true }).fill('Two more on Friday.');
  await tapButton(page, 'Supplier told');
  await expectAccessible(page);
  await tapButton(page, 'Mark resolved');
  await expectText(page, 'Resolved by Sara Lindqvist');
  await tapButton(page, 'Back');

  await expectText(page, 'Nothing to settle');
  await openTab(page, 'Resolved');
  await tapCard(page, 'Short · PO-2207');
  await expectText(page, 'Two more on Friday. Supplier told.');
});

test('the location of a short pick is counted', async ({ page, warehouse }) => {
  await pickBowlsShort(warehouse);
  await openDiscrepancy(page, warehouse, 'Short pick · SO-1042');
  await expectAccessible(page);

  await tapCard(page, 'Count this location');
  await tapButton(page, 'Open count');
  await tapCard(page, 'Count of this location');

  await expect(getLine(page, 'Cereal bowl')).toContainText('System8');
  expect(await getStock(warehouse, warehouse.bowl, warehouse.bowlShelf)).toMatchObject({
    frozen: true,
  });
});

test('the rest of a short pick is picked from another location', async ({ page, warehouse }) => {
  const { sourceId } = await pickBowlsShort(warehouse);
  const reserveShelf = await createLocation(warehouse);
  await stockShelf(warehouse, warehouse.bowl, reserveShelf, 5);
  await openDiscrepancy(page, warehouse, 'Short pick · SO-1042');

  await tapCard(page, 'Pick the rest');
  await chooseAssignee(page, 'Omar Haddad');
  await tapButton(page, 'Create pick');

  await expect(getCard(page, 'Pick for the rest')).toBeVisible();
  expect(await findActiveTask(warehouse, 'pick', sourceId)).toMatchObject({
    assigneeId: warehouse.operator.id,
    lines: [{ fromLocationId: reserveShelf.id, qtyTarget: 3 }],
  });
});

for (const [outcome, expectedStatus] of [
  ['Ship short', 'picked'],
  ['Pick it again', 'picking'],
]) {
  test(`an item broken at packing is written off with "${outcome}"`, async ({
    page,
    warehouse,
  }) => {
    const { sourceId } = await reportBrokenMug(warehouse);
    await openDiscrepancy(page, warehouse, 'Problem · SO-1039');
    await expectText(page, 'Handle snapped off');

    await tapCard(page, 'Write off');
    await chooseOption(page, outcome);
    await expectAccessible(page);
    await tapButton(getSheet(page), 'Write off');

    await expectText(page, 'Wrote off 1 × Stoneware mug');
    expect(await warehouse.supervisor.get(`/sales-orders/${sourceId}`)).toMatchObject({
      status: expectedStatus,
      lines: [{ qtyPicked: 3 }],
    });
  });
}

test('a refused handover is accepted with its receiver', async ({ page, warehouse }) => {
  const { sourceId } = await causeRefusedHandover(warehouse);
  await signIn(page, warehouse.supervisor);
  await getCard(page, 'Handover · SO-1036').filter({ hasText: 'Needs supervisor' }).click();
  await tapButton(page, 'Open discrepancy');
  await expectText(page, 'Handed over to Dana Cole');
  await expectAccessible(page);

  await tapCard(page, 'Accept the handover');
  await tapButton(page, 'Accept');

  await expectText(page, 'Accepted the handover to Dana Cole of Swift Parcels.');
  expect(await warehouse.supervisor.get(`/sales-orders/${sourceId}`)).toMatchObject({
    status: 'shipped',
    shipment: { receiverName: 'Dana Cole' },
  });
});
