import { createSalesOrder, pickOrder, postScan, releasePick } from '../../support/scenarios.js';
import { startBowlPick } from '../../support/supervisorScenarios.js';
import {
  chooseOption,
  expectText,
  getCard,
  getSheet,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { expect, expectAccessible, signIn } from '../support/fixtures.js';
import { WIDE_VIEWPORT } from '../support/viewports.js';
import { test } from './fixtures.js';
import { chooseAssignee } from './steps.js';

function releaseMugPick(warehouse, options) {
  return releasePick(warehouse, [[warehouse.mug, 1]], options);
}

function getTaskCards(page) {
  return getCard(page, '(Pick|Receive|Put-away) · ');
}

test('a tile updates live and filters the board', async ({ page, warehouse }) => {
  await startBowlPick(warehouse);
  await signIn(page, warehouse.supervisor);
  await expectText(page, '1 operator working');

  await releaseMugPick(warehouse, { ref: 'SO-1', assigneeId: null });
  await tapButton(page, 'Unassigned 1');

  await expect(getTaskCards(page)).toHaveText([/SO-1/]);
  await expectAccessible(page);
});

test('the board is filtered by assignee, state, type and search', async ({ page, warehouse }) => {
  const colleague = await warehouse.addUser('operator', { displayName: 'Ana Ruiz' });
  await releaseMugPick(warehouse, { ref: 'SO-ANA', assigneeId: colleague.id });
  await releaseMugPick(warehouse, { ref: 'SO-OMAR' });
  await signIn(page, warehouse.supervisor);

  await tapButton(page, 'Assignee: Anyone');
  await chooseOption(page, 'Omar Haddad');
  await expect(getTaskCards(page)).toHaveText([/SO-OMAR/]);

  await tapButton(page, 'State: Active');
  await chooseOption(page, 'Done');
  await tapButton(page, 'Type: All types');
  await chooseOption(page, 'Receive');
  await expect(getTaskCards(page)).toHaveText([/^Receive.*Done/, /^Receive.*Done/]);

  await tapButton(page, 'Search tasks');
  await page.getByRole('textbox').fill('no such supplier');
  await expectText(page, 'Nothing matches');
});

test('a task is assigned from its card, with each operator’s load in view', async ({
  page,
  warehouse,
}) => {
  await startBowlPick(warehouse);
  await releaseMugPick(warehouse, { ref: 'SO-7', assigneeId: null });
  await signIn(page, warehouse.supervisor);

  await tapButton(page, 'Assign Pick · SO-7');
  await expect(getSheet(page)).toContainText('1 task · 1 started · 1 line to go');
  await expectAccessible(page);
  await chooseOption(page, 'Omar Haddad');

  await expect(getCard(page, 'Pick · SO-7')).toContainText('Omar Haddad');
});

test('several tasks are assigned at once', async ({ page, warehouse }) => {
  for (const ref of ['SO-1', 'SO-2', 'SO-3']) {
    await releaseMugPick(warehouse, { ref, assigneeId: null });
  }
  await signIn(page, warehouse.supervisor);

  await tapButton(page, 'Select several tasks');
  await page.getByRole('checkbox', { name: 'SO-1' }).click();
  await page.getByRole('checkbox', { name: 'SO-3' }).click();
  await expectAccessible(page);
  await tapButton(page, 'Assign 2 tasks');
  await chooseOption(page, 'Omar Haddad');

  await expect(getTaskCards(page).filter({ hasText: 'Omar Haddad' })).toHaveText([/SO-1/, /SO-3/]);
});

test('a started task is reassigned to an operator found by search', async ({ page, warehouse }) => {
  await Promise.all(Array.from({ length: 10 }, () => warehouse.addUser('operator')));
  const colleague = await warehouse.addUser('operator', { displayName: 'Zoe Park' });
  const task = await startBowlPick(warehouse);
  await signIn(page, warehouse.supervisor);

  await tapCard(page, 'Pick · SO-1042');
  await tapButton(page, 'Reassign');
  await page.getByLabel('Search people').fill('zoe');
  await chooseOption(page, 'Zoe Park');

  await expectText(page, 'assigned to Zoe Park');
  expect(await warehouse.supervisor.get(`/tasks/${task.id}`)).toMatchObject({
    status: 'assigned',
    assigneeId: colleague.id,
    lines: [{ qtyDone: 1 }],
  });
});

test('cancelling a started pick asks first and returns its goods', async ({ page, warehouse }) => {
  await startBowlPick(warehouse);
  await signIn(page, warehouse.supervisor);

  await tapCard(page, 'Pick · SO-1042');
  await tapButton(page, 'Cancel task');
  await expectText(page, 'Omar Haddad has started this task.');
  await tapButton(getSheet(page), 'Cancel task');
  await expectText(page, 'Pick · SO-1042 cancelled');
  await tapButton(page, 'Back');

  await expect(getTaskCards(page)).toHaveText([/^Put-away · SO-1042/]);
});

test('priority and due time are changed on the task’s page', async ({ page, warehouse }) => {
  const task = await releaseMugPick(warehouse, { ref: 'SO-1' });
  await signIn(page, warehouse.supervisor);

  await tapCard(page, 'Pick · SO-1');
  await tapCard(page, 'Normal priority');
  await chooseOption(page, 'Urgent');
  await tapButton(page, 'Due: No due time');
  await tapButton(page, 'In 2 hours');
  await tapButton(page, 'Save');

  await expectText(page, 'Urgent priority');
  expect(await warehouse.supervisor.get(`/tasks/${task.id}`)).toMatchObject({
    priority: 1,
    dueAt: expect.any(String),
  });
});

test('New task creates the pick of an open order', async ({ page, warehouse }) => {
  await createSalesOrder(warehouse, [[warehouse.mug, 2]], { ref: 'SO-1' });
  await signIn(page, warehouse.supervisor);

  await tapButton(page, 'New task');
  await expect(getCard(page, 'Pick · SO-1')).toBeVisible();
  await expectAccessible(page);
  await tapCard(page, 'Pick · SO-1');
  await chooseAssignee(page, 'Omar Haddad');
  await tapButton(page, 'Create task');

  await expect(getCard(page, 'Pick · SO-1')).toContainText('Assigned');
});

test('New task offers the work of a cancelled pack again', async ({ page, warehouse }) => {
  const packTask = await pickOrder(warehouse, [[warehouse.mug, 2]], { ref: 'SO-1' });
  await warehouse.supervisor.post(`/tasks/${packTask.id}/cancel`);
  await signIn(page, warehouse.supervisor);

  await tapButton(page, 'New task');
  await page.getByRole('radio', { name: 'Pack' }).click();
  await tapCard(page, 'Pack · SO-1');
  await tapButton(page, 'Create task');

  await expect(page.getByRole('button', { name: 'Assign Pack · SO-1' })).toBeVisible();
});

test('a task’s page marks refused and typed scans', async ({ page, warehouse }) => {
  const { operator, mug, bowl } = warehouse;
  const task = await startBowlPick(warehouse);
  await postScan(operator, task, mug.barcode);
  await postScan(operator, task, bowl.sku, { source: 'manual' });
  await signIn(page, warehouse.supervisor);

  await tapCard(page, 'Pick · SO-1042');
  await expectText(page, '2 of 4');
  await page.getByRole('tab', { name: 'Scans' }).click();

  const scans = page.getByRole('group', { name: /^Scan of/ });
  await expect(scans).toHaveCount(4);
  await expect(scans.filter({ hasText: 'Refused' })).toContainText(mug.barcode);
  await expect(scans.filter({ hasText: 'Typed' })).toContainText(bowl.sku);
  await expectAccessible(page);
});

test('Today charts finished work and the share of scans right first time', async ({
  page,
  warehouse,
}) => {
  // Stocking the shelves took 6 accepted scans, and the pick adds 2.
  await postScan(warehouse.operator, await startBowlPick(warehouse), 'NO-SUCH-CODE');
  await signIn(page, warehouse.supervisor);

  await tapButton(page, '4 done today');

  await expect(page.getByRole('img', { name: 'Receive: 2' })).toBeVisible();
  await expectText(page, '88%');
  await expectAccessible(page);
});

test('a wide window shows a task beside the list, also after a reload', async ({
  page,
  warehouse,
}) => {
  await startBowlPick(warehouse);
  await page.setViewportSize(WIDE_VIEWPORT);
  await signIn(page, warehouse.supervisor);
  const heading = page.getByRole('heading', { name: 'Pick · SO-1042' });

  await tapCard(page, 'Pick · SO-1042');
  await expect(heading).toBeVisible();
  await expectAccessible(page);
  await page.reload();

  await expect(heading).toBeVisible();
  await expect(getCard(page, 'Pick · SO-1042')).toBeVisible();
});
