import { getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { MAX_SYNC_ACTIONS } from '@shelfhand/domain/limits.js';
import { waitUntil } from '../support/waitUntil.js';
import { stopAllPhones } from './phone.js';
import { startPick } from './pickFixture.js';

afterEach(stopAllPhones);

/** Picks two mugs and a towel offline while the mugs' shelf is frozen. */
async function pickFrozenStockOffline() {
  const pick = await startPick();
  pick.network.setOnline(false);
  pick.standIn.freezeStock(pick.mugShelf);
  pick.scanMugs(2);
  ['B-01', 'TOWEL'].forEach(code => pick.phone.scan(pick.taskId, code));
  return pick;
}

async function reconnect({ network, phone }) {
  network.setOnline(true);
  await phone.syncNow();
}

test('refuses frozen stock on the phone once the freeze has arrived', async () => {
  const { standIn, phone, taskId, mugShelf, scanMugs } = await startPick();
  standIn.freezeStock(mugShelf);
  await waitUntil(() => phone.getTask(taskId).freezes.length > 0);
  expect(scanMugs(1)).toMatchObject([{ result: 'wrong', message: 'Item frozen for counting.' }]);
});

test('drops the refused change and keeps the other lines', async () => {
  const pick = await pickFrozenStockOffline();
  await reconnect(pick);
  expect(pick.phone.getTask(pick.taskId).lines).toMatchObject([{ qtyDone: 0 }, { qtyDone: 1 }]);
  expect(pick.phone.getQueue()).toEqual([]);
});

test('gives the cause and what to put back', async () => {
  const pick = await pickFrozenStockOffline();
  await reconnect(pick);
  expect(pick.phone.getWork().conflicts).toMatchObject([
    { message: 'Item frozen for counting.', instructions: ['Put 2 × Stoneware mug back on A-01.'] },
  ]);
  expect(getPrompt(pick.phone.getTask(pick.taskId)).finishBlocker).toBe('Needs supervisor');
});

test('shows the conflict even if the network drops right after the refusal', async () => {
  const pick = await pickFrozenStockOffline();
  pick.network.intercept(({ path }, forward) => (path === '/sync' ? forward() : null));
  await reconnect(pick);
  const restarted = await pick.phone.restart();
  expect(restarted.getWork().conflicts).toMatchObject([{ message: 'Item frozen for counting.' }]);
  expect(pick.countMugs(restarted)).toBe(0);
});

test('clears the mark when the supervisor resolves the conflict', async () => {
  const pick = await pickFrozenStockOffline();
  await reconnect(pick);
  pick.standIn.resolveConflicts();
  await waitUntil(() => pick.phone.getWork().conflicts.length === 0);
  expect(getPrompt(pick.phone.getTask(pick.taskId)).finishBlocker).not.toBe('Needs supervisor');
});

test('lists each dropped action until the operator clears the list', async () => {
  const pick = await pickFrozenStockOffline();
  await reconnect(pick);
  pick.standIn.resolveConflicts();
  const restarted = await pick.phone.restart();
  expect(restarted.getRejections()).toHaveLength(2);
  restarted.dismissRejections();
  expect((await restarted.restart()).getRejections()).toEqual([]);
});

test('removes a task that was reassigned meanwhile, and explains it', async () => {
  const pick = await startPick();
  pick.network.setOnline(false);
  pick.scanMugs(1);
  pick.standIn.assignTask(pick.taskId, pick.standIn.addUser());
  await reconnect(pick);
  expect(pick.phone.getWork()).toMatchObject({
    tasks: [],
    conflicts: [{ taskId: pick.taskId, message: 'This task is no longer assigned to you.' }],
  });
});

test('lists every action of a full batch that was refused', async () => {
  const pick = await startPick({ mugQty: 1000 });
  pick.network.setOnline(false);
  pick.scanMugs(MAX_SYNC_ACTIONS);
  pick.standIn.cancelTask(pick.taskId);
  await reconnect(pick);
  expect(pick.phone.getRejections()).toHaveLength(MAX_SYNC_ACTIONS);
});
