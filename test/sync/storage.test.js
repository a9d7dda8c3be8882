import { jest } from '@jest/globals';
import { createMemoryStorage } from '../stand-in/device.js';
import { waitUntil } from '../support/waitUntil.js';
import { stopAllPhones } from './phone.js';
import { startPick } from './pickFixture.js';

afterEach(() => {
  stopAllPhones();
  jest.restoreAllMocks();
});

function failStorage(storage, methods = ['setItem', 'setMany']) {
  methods.forEach(method => jest.spyOn(storage, method).mockRejectedValue(new Error('Disk full')));
}

function listActionKeys({ storage }) {
  return [...storage.state.records.keys()].filter(key => key.includes('/actions/'));
}

test('restores the queue and the step after a restart without a network', async () => {
  const { phone, network, taskId, scanMugs } = await startPick();
  network.setOnline(false);
  scanMugs(3);
  const expectedTask = phone.getTask(taskId);
  const restarted = await phone.restart();
  expect(restarted.getTask(taskId)).toEqual(expectedTask);
  expect(restarted.getStatus().queuedCount).toBe(3);
});

test('restores acknowledged scans without queueing them again', async () => {
  const { phone, network, scanMugs, countMugs } = await startPick();
  scanMugs(2);
  await waitUntil(() => phone.getQueue().length === 0);
  network.setOnline(false);
  const restarted = await phone.restart();
  expect(countMugs(restarted)).toBe(2);
  expect(restarted.getQueue()).toEqual([]);
});

test('writes only the action itself for a scan and its answer', async () => {
  const { phone, platform, scanMugs } = await startPick();
  const write = jest.spyOn(platform.storage.state.records, 'set');
  scanMugs(1);
  const [{ id }] = phone.getQueue();
  await waitUntil(() => phone.getQueue().length === 0);
  const actionKey = expect.stringMatching(new RegExp(`^v1/.*/actions/${id}$`));
  expect(write.mock.calls.map(([key]) => key)).toEqual([actionKey, actionKey]);
});

test('removes answered actions from storage at a checkpoint', async () => {
  const { phone, platform, scanMugs } = await startPick();
  scanMugs(3);
  expect(listActionKeys(platform)).toHaveLength(3);
  await phone.syncNow();
  await waitUntil(() => listActionKeys(platform).length === 0);
});

test('applies nothing twice after a crash in the middle of a checkpoint', async () => {
  const { standIn, phone, platform, network, taskId, scanMugs, countMugs } = await startPick();
  failStorage(platform.storage.state, ['removeMany']);
  scanMugs(2);
  await waitUntil(() => phone.getQueue().length === 0);
  standIn.updateTask(taskId, { lastActionUuid: 'action-of-another-phone' });
  await phone.syncNow();
  network.setOnline(false);
  expect(countMugs(await phone.restart())).toBe(2);
});

test('keeps the order of the queue when the clock is set back between restarts', async () => {
  const { phone, network, taskId, scanMugs } = await startPick();
  network.setOnline(false);
  scanMugs(1);
  jest.spyOn(Date, 'now').mockReturnValue(0);
  const restarted = await phone.restart();
  restarted.scan(taskId, 'B-01');
  restarted.scan(taskId, 'TOWEL');
  const queue = (await restarted.restart()).getQueue();
  expect(queue.map(({ body }) => body.code)).toEqual(['MUG', 'B-01', 'TOWEL']);
});

test('replays a scan that needed the catalogue before the catalogue has loaded', async () => {
  const { standIn, phone, platform, network, mugShelf } = await startPick();
  const plate = standIn.addItem({ sku: 'PLATE' });
  standIn.addItem({ sku: 'STRAY' });
  const count = standIn.addTask({ type: 'count', lines: [{ item: plate, from: mugShelf }] });
  await waitUntil(() => phone.getTask(count.id) && phone.findCode('STRAY'));
  network.setOnline(false);
  phone.perform(count.id, { type: 'start' });
  ['A-01', 'STRAY'].forEach(code => phone.scan(count.id, code));
  platform.storage.catalogue = createMemoryStorage();
  const restarted = await phone.restart();
  expect(restarted.getTask(count.id).lines).toMatchObject([{ qtyDone: 0 }, { qtyDone: 1 }]);
});

test('reports a failed write at once and still sends the action', async () => {
  const { standIn, phone, platform, network, scanMugs, countMugs } = await startPick();
  network.setOnline(false);
  failStorage(platform.storage.state);
  scanMugs(1);
  await waitUntil(() => phone.getStatus().storageFailed);
  network.setOnline(true);
  await phone.syncNow();
  expect(countMugs(standIn)).toBe(1);
});

test('stores the missed actions with the next scan once storage works again', async () => {
  const { phone, platform, network, scanMugs, countMugs } = await startPick();
  network.setOnline(false);
  failStorage(platform.storage.state);
  scanMugs(2);
  await waitUntil(() => phone.getStatus().storageFailed);
  jest.restoreAllMocks();
  scanMugs(1);
  await waitUntil(() => !phone.getStatus().storageFailed);
  expect(countMugs(await phone.restart())).toBe(3);
});

test('leaves a queue that could not be read for the next start', async () => {
  const { phone, platform, network, scanMugs, countMugs } = await startPick();
  network.setOnline(false);
  scanMugs(2);
  phone.stop();
  network.setOnline(true);
  failStorage(platform.storage.state, ['getMany']);
  const degraded = await phone.restart();
  await degraded.syncNow();
  expect(degraded.getStatus().storageFailed).toBe(true);
  jest.restoreAllMocks();
  expect(countMugs(await degraded.restart())).toBe(2);
});
