import { createDeviceAdapters } from '../stand-in/device.js';
import { createStandIn } from '../stand-in/standIn.js';
import { waitUntil } from '../support/waitUntil.js';
import { startPhone } from './phone.js';

/** A signed-in phone at the first shelf of a started pick: 5 MUG from A-01, then 2 TOWEL from B-01. */
export async function startPick({ mugQty = 5, ...adapters } = {}) {
  const standIn = createStandIn();
  const mug = standIn.addItem({ sku: 'MUG', name: 'Stoneware mug' });
  const towel = standIn.addItem({ sku: 'TOWEL', name: 'Tea towel' });
  const mugShelf = standIn.addLocation({ code: 'A-01' });
  const { id: taskId } = standIn.addTask({
    type: 'pick',
    lines: [
      { item: mug, from: mugShelf, qty: mugQty },
      { item: towel, from: standIn.addLocation({ code: 'B-01' }), qty: 2 },
    ],
  });
  const platform = { ...createDeviceAdapters(standIn), ...adapters };
  const phone = await startPhone(platform);
  await phone.signIn(standIn.createSession());
  await waitUntil(() => phone.findCode('MUG'));
  phone.perform(taskId, { type: 'start' });
  phone.scan(taskId, 'A-01');
  await phone.syncNow();

  const { network } = platform;
  network.requests.length = 0;
  return {
    standIn,
    platform,
    network,
    phone,
    taskId,
    mugShelf,
    scanMugs(count, device = phone) {
      return Array.from({ length: count }, () => device.scan(taskId, 'MUG'));
    },
    /** `source` is a phone or the stand-in. */
    countMugs: source => source.getTask(taskId).lines[0].qtyDone,
    listBatches: () =>
      network.requests.filter(({ path }) => path === '/sync').map(({ body }) => body.actions),
    interceptSync: handle =>
      network.intercept((request, forward) =>
        request.path === '/sync' ? handle(request, forward) : forward(),
      ),
  };
}
