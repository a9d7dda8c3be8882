import { getStock, openCount, releasePick, submitCount } from '../../support/scenarios.js';
import { countBowls } from '../../support/supervisorScenarios.js';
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
import { test } from './fixtures.js';
import { chooseAssignee, getLine } from './steps.js';

function getBowlStock(warehouse) {
  return getStock(warehouse, warehouse.bowl, warehouse.bowlShelf);
}

async function openCountPage(page, warehouse, count) {
  await signInToTab(page, warehouse, 'Counts');
  await tapCard(page, count.ref);
}

async function startNewCount(page, warehouse) {
  await signInToTab(page, warehouse, 'Counts');
  await tapButton(page, 'New count');
  await expect(page.getByRole('button', { name: 'Choose what to count' })).toBeDisabled();
}

async function addToScope(page, buttonName, recordName) {
  await tapButton(page, buttonName);
  await page.getByRole('checkbox', { name: recordName }).click();
  await tapButton(page, 'Done');
}

test('acceptance check 10: approving 7 counted against 9 stores −2, sets stock to 7 and unfreezes', async ({
  page,
  warehouse,
}) => {
  const count = await countBowls(warehouse, 7);
  await openCountPage(page, warehouse, count);
  await expect(getLine(page, 'Cereal bowl')).toContainText('System9Counted7Variance−2');
  expect(await getBowlStock(warehouse)).toMatchObject({ qtyOnHand: 9, frozen: true });
  await expectAccessible(page);

  await tapButton(page, 'Approve');
  await tapButton(getSheet(page), 'Approve');

  await expectText(page, 'Approved by Sara Lindqvist');
  expect(await warehouse.supervisor.get(`/counts/${count.id}`)).toMatchObject({
    status: 'approved',
    lines: [{ variance: -2 }],
  });
  expect(await getBowlStock(warehouse)).toMatchObject({ qtyOnHand: 7, frozen: false });
});

test('a new count shows beforehand what it freezes and which picks it holds up', async ({
  page,
  warehouse,
}) => {
  await releasePick(warehouse, [[warehouse.bowl, 2]], { ref: 'SO-1' });
  await startNewCount(page, warehouse);

  await addToScope(page, 'Add items', 'Cereal bowl');
  await expectText(page, 'A-01-1 · Cereal bowl');
  await expectText(page, 'SO-1 (Omar Haddad)');
  await expectAccessible(page);
  expect(await getBowlStock(warehouse)).toMatchObject({ frozen: false });
  await tapButton(page, 'Open count');

  await expect(getLine(page, 'Cereal bowl')).toContainText('System9Counted–');
  expect(await getBowlStock(warehouse)).toMatchObject({ frozen: true });
});

test('operators who hold no pick in the scope are offered first', async ({ page, warehouse }) => {
  await warehouse.addUser('operator', { displayName: 'Zoe Park' });
  await releasePick(warehouse, [[warehouse.bowl, 2]]);
  await startNewCount(page, warehouse);
  await scanCode(page, warehouse.bowlShelf.barcode);
  await expectText(page, 'Holds up 1 pick');

  await tapButton(page, /^Assign to:/);

  await expect(getSheet(page).getByRole('radio')).toHaveText([
    /^Zoe Park/,
    /^Omar Haddad.*Has a pick here/,
    /^Leave unassigned/,
  ]);
});

test('a scope that overlaps an open count is refused by name', async ({ page, warehouse }) => {
  const count = await openCount(warehouse, { items: [warehouse.bowl] });
  await startNewCount(page, warehouse);

  await addToScope(page, 'Add locations', 'A-01-1');

  await expect(page.getByRole('alert')).toContainText(count.ref);
  await expect(page.getByRole('button', { name: 'Change what to count' })).toBeDisabled();
});

test('an unassigned count is assigned from its page', async ({ page, warehouse }) => {
  await openCountPage(
    page,
    warehouse,
    await openCount(warehouse, { items: [warehouse.bowl], assigneeId: null }),
  );

  await tapButton(page, 'Assign');
  await chooseOption(page, 'Omar Haddad');

  await expectText(page, 'Round 1 · Omar Haddad');
});

test('a recount goes to another operator and keeps the earlier round in view', async ({
  page,
  warehouse,
}) => {
  const { supervisor, bowl, bowlShelf } = warehouse;
  const colleague = await warehouse.addUser('operator', { displayName: 'Zoe Park' });
  const count = await countBowls(warehouse, 7);
  await signInToTab(page, warehouse, 'Board');
  await tapCard(page, `Count · ${count.ref}`);

  await tapButton(page, 'Recount');
  await chooseAssignee(page, 'Zoe Park');
  await tapButton(page, 'Start recount');
  await expectText(page, 'Round 2 · Zoe Park');
  await submitCount(colleague, await supervisor.get(`/counts/${count.id}`), [[bowlShelf, bowl, 9]]);

  await expect(getLine(page, 'Cereal bowl')).toContainText('Counted9Variance0');
  await expect(getLine(page, 'Cereal bowl')).toContainText('Round 1 · Omar Haddad7 (−2)');
});

test('a count in review is cancelled without changing stock', async ({ page, warehouse }) => {
  const count = await countBowls(warehouse, 7);
  await openCountPage(page, warehouse, count);

  await tapButton(page, 'Cancel count');
  await tapButton(getSheet(page), 'Cancel count');
  await expectText(page, 'Cancelled by Sara Lindqvist');
  await tapButton(page, 'Back');
  await openTab(page, 'Finished');

  await expect(getCard(page, count.ref)).toContainText('Cancelled');
  await expectAccessible(page);
  expect(await getBowlStock(warehouse)).toMatchObject({ qtyOnHand: 9, frozen: false });
});
