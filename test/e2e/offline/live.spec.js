import { openCount, releaseReceive } from '../../support/scenarios.js';
import { getTaskCard, reportProblem } from '../operator/steps.js';
import { getButton, getVisibleText } from '../support/controls.js';
import { expect, signIn } from '../support/fixtures.js';
import { goOffline, goOnline, test } from './fixtures.js';

async function openEmptyTaskList(page, { operator }) {
  await signIn(page, operator);
  await expect(page.getByText('No tasks assigned.')).toBeVisible();
}

test('a new task appears, and a withdrawn one goes, without a refresh', async ({
  page,
  warehouse,
  floor,
}) => {
  await openEmptyTaskList(page, warehouse);
  const task = await releaseReceive(warehouse, [[floor.mug, 1]]);
  await expect(getTaskCard(page, task)).toBeVisible();
  await warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  await expect(page.getByText('No tasks assigned.')).toBeVisible();
});

test('a reconnect catches up on a task assigned meanwhile', async ({ page, warehouse, floor }) => {
  await openEmptyTaskList(page, warehouse);
  await goOffline(page);
  const task = await releaseReceive(warehouse, [[floor.mug, 1]]);
  await goOnline(page);
  await expect(getTaskCard(page, task)).toBeVisible();
});

test('a freeze and its thaw reach the open flow', async ({ page, warehouse, floor, pick }) => {
  const count = await openCount(warehouse, { locations: [floor.shelfA], assigneeId: null });
  const frozenNotice = getVisibleText(page, 'Item frozen for counting');
  await expect(frozenNotice.first()).toBeVisible();
  await warehouse.supervisor.post(`/counts/${count.id}/cancel`);
  await expect(frozenNotice).toHaveCount(0);
  await pick.scanMugs(1);
  await pick.expectMugsBooked(1);
});

test("an operator's problem report reaches the supervisor's bell", async ({
  page,
  warehouse,
  floor,
  openFlow,
  openDevice,
}) => {
  await openFlow(await releaseReceive(warehouse, [[floor.mug, 1]]));
  const supervisorPage = await openDevice();
  await signIn(supervisorPage, warehouse.supervisor);
  await expect(getButton(supervisorPage, 'Alerts')).toBeVisible();
  await reportProblem(page, 'Damaged');
  await expect(getButton(supervisorPage, 'Alerts, 1 open')).toBeVisible();
});
