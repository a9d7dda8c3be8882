import { createTabFactory } from '../stand-in/device.js';
import { waitUntil } from '../support/waitUntil.js';
import { startPhone, stopAllPhones } from './phone.js';
import { startPick } from './pickFixture.js';

afterEach(stopAllPhones);

async function startTwoTabs() {
  const createTab = createTabFactory();
  const pick = await startPick({ tabs: createTab() });
  const secondTab = await startPhone({ ...pick.platform, tabs: createTab() });
  await secondTab.syncNow();
  return { ...pick, firstTab: pick.phone, secondTab };
}

test('shows a scan made in one tab in the other', async () => {
  const { firstTab, secondTab, network, taskId, scanMugs, countMugs } = await startTwoTabs();
  network.setOnline(false);
  scanMugs(2, firstTab);
  await waitUntil(() => countMugs(secondTab) === 2);
  expect(secondTab.getTask(taskId)).toEqual(firstTab.getTask(taskId));
});

test('keeps the actions that two tabs queue at the same moment', async () => {
  const { firstTab, secondTab, network, scanMugs, countMugs } = await startTwoTabs();
  network.setOnline(false);
  scanMugs(2, firstTab);
  scanMugs(2, secondTab);
  secondTab.stop();
  expect(countMugs(await firstTab.restart())).toBe(4);
});

test('sends the shared queue from one tab only', async () => {
  const { firstTab, secondTab, network, scanMugs, countMugs, listBatches } = await startTwoTabs();
  network.setOnline(false);
  scanMugs(2, firstTab);
  scanMugs(1, secondTab);
  await waitUntil(() => countMugs(firstTab) === 3 && countMugs(secondTab) === 3);
  network.setOnline(true);
  await Promise.all([firstTab.syncNow(), secondTab.syncNow()]);
  expect(listBatches().map(batch => batch.length)).toEqual([3]);
  expect([countMugs(firstTab), countMugs(secondTab)]).toEqual([3, 3]);
});

test('sends what a closed tab left in the queue', async () => {
  const { standIn, firstTab, secondTab, scanMugs, countMugs } = await startTwoTabs();
  scanMugs(1, firstTab);
  firstTab.stop();
  await waitUntil(() => countMugs(standIn) === 1);
  expect(secondTab.getQueue()).toEqual([]);
});

test('signs out of every tab', async () => {
  const { firstTab, secondTab } = await startTwoTabs();
  await firstTab.signOut();
  await waitUntil(() => !secondTab.getSession().isSignedIn);
  expect(secondTab.getWork().tasks).toEqual([]);
});
