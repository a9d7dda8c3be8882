import { jest } from '@jest/globals';
import { createCatalogue } from '../../src/store/sync/catalogue.js';
import { createMemoryStorage } from '../stand-in/device.js';
import { waitUntil } from '../support/waitUntil.js';
import { stopAllPhones } from './phone.js';
import { startPick } from './pickFixture.js';

afterEach(stopAllPhones);

function buildChange(key, name = key) {
  return { key, entry: name && { kind: 'item', name } };
}

/** Opens a catalogue on `storage` whose feed answers with `pages` in turn and then fails. */
async function openCatalogue(storage, pages = []) {
  const request = jest.fn().mockRejectedValue(new Error('Unreachable'));
  pages.forEach(page => request.mockResolvedValueOnce({ cursor: 'end', hasMore: false, ...page }));
  const catalogue = createCatalogue({ storage, warehouseId: 'north', request });
  await catalogue.load();
  return { ...catalogue, request };
}

async function storeChanges(changes, storage = createMemoryStorage()) {
  await (await openCatalogue(storage, [{ changes }])).pullChanges();
  return storage;
}

test('names a wrong item offline after a restart', async () => {
  const { standIn, phone, network, taskId } = await startPick();
  standIn.addItem({ sku: 'MUG-GR', name: 'Green mug' });
  await waitUntil(() => phone.findCode('MUG-GR'));
  network.setOnline(false);
  const restarted = await phone.restart();
  await waitUntil(() => restarted.findCode('MUG-GR'));
  expect(restarted.scan(taskId, 'MUG-GR').message).toContain('Green mug');
});

test('opens the app and accepts scans while the catalogue is still loading', async () => {
  const { phone, platform, scanMugs } = await startPick();
  platform.storage.catalogue.getMany = () => new Promise(() => {});
  expect(scanMugs(1, await phone.restart())).toMatchObject([{ result: 'ok' }]);
});

test('applies changed and removed codes', async () => {
  const storage = await storeChanges([buildChange('A'), buildChange('B')]);
  await storeChanges([buildChange('A', 'Renamed'), buildChange('B', null)], storage);
  const { findCode } = await openCatalogue(storage);
  expect([findCode('A').name, findCode('B')]).toEqual(['Renamed', undefined]);
});

test('rewrites one bucket for one change', async () => {
  const changes = Array.from({ length: 5000 }, (_, index) => buildChange(`SKU-${index}`));
  const storage = await storeChanges(changes);
  const setMany = jest.spyOn(storage, 'setMany');
  await storeChanges([buildChange('SKU-7', 'Renamed')], storage);
  expect(setMany.mock.calls.flatMap(([records]) => Object.keys(records))).toHaveLength(1);
});

test('resumes an interrupted download from the last page received', async () => {
  const storage = createMemoryStorage();
  const firstPage = { changes: [buildChange('A')], cursor: 'page-2', hasMore: true };
  await expect((await openCatalogue(storage, [firstPage])).pullChanges()).rejects.toThrow();
  const resumed = await openCatalogue(storage, [{ changes: [buildChange('B')] }]);
  await resumed.pullChanges();
  expect(resumed.request.mock.calls[0][0].params.cursor).toBe('page-2');
  expect(['A', 'B'].map(key => resumed.findCode(key).name)).toEqual(['A', 'B']);
});

test('forgets every code when the server resets the feed', async () => {
  const storage = await storeChanges([buildChange('A')]);
  await (
    await openCatalogue(storage, [{ changes: [buildChange('B')], isReset: true }])
  ).pullChanges();
  expect((await openCatalogue(storage)).findCode('A')).toBeUndefined();
});

test('carries on in memory when its storage fails', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  const catalogue = await openCatalogue(storage, [{ changes: [buildChange('A')] }]);
  await catalogue.pullChanges();
  expect(catalogue.findCode('A').name).toBe('A');
  expect(storage.records.size).toBe(0);
});
