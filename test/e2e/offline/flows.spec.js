import {
  listOpenDiscrepancies,
  openCount,
  packOrder,
  pickOrder,
  receiveGoods,
  releasePick,
  releaseReceive,
} from '../../support/scenarios.js';
import { listStockViolations } from '../../support/stockEquations.js';
import { expectResource, getCountTask } from '../operator/fixtures.js';
import {
  confirmHandover,
  finishReceipt,
  finishTask,
  getTaskCard,
  getVerdict,
  keyQuantity,
  overrideLocation,
  scanCodes,
  startTask,
  waitForFlow,
  weighParcel,
} from '../operator/steps.js';
import { tapButton } from '../support/controls.js';
import { expect, scanCode, signIn } from '../support/fixtures.js';
import { goOffline, goOnline, test, waitForServiceWorker } from './fixtures.js';

test.use({ serviceWorkers: 'allow' });

// Each flow gives its task, the work before and after the reload, and the task that must result.
const FLOWS = {
  receive: async (page, warehouse, { mug }) => ({
    task: await releaseReceive(warehouse, [[mug, 10]]),
    begin: () => scanCodes(page, [mug.barcode, mug.barcode]),
    async complete() {
      await scanCode(page, mug.barcode);
      await finishReceipt(page);
    },
    expectedTask: { lines: [{ qtyDone: 3, status: 'short' }] },
  }),

  'put-away with an override': async (page, warehouse, { mug, shelfB }) => ({
    task: await receiveGoods(warehouse, [[mug, 8]]),
    begin: () => scanCode(page, mug.barcode),
    async complete() {
      await scanUntilRecognised(page, shelfB.barcode, 'Wrong location');
      await overrideLocation(page);
      await finishTask(page);
    },
    expectedTask: { lines: [{ qtyDone: 8, toLocationId: shelfB.id }] },
  }),

  'pick with a wrong item': async (page, warehouse, { mug, greenMug, shelfA }) => ({
    task: await releasePick(warehouse, [[mug, 2]]),
    begin: () => scanCodes(page, [shelfA.barcode, mug.barcode]),
    async complete() {
      await scanUntilRecognised(page, greenMug.barcode, greenMug.name);
      await scanCode(page, mug.barcode);
      await finishTask(page);
    },
    expectedTask: { lines: [{ qtyDone: 2 }] },
  }),

  async pack(page, warehouse, { mug }) {
    const task = await pickOrder(warehouse, [[mug, 2]]);
    return {
      task,
      begin: () => scanCodes(page, [task.details.toteCode, mug.barcode]),
      async complete() {
        await scanCode(page, mug.barcode);
        await weighParcel(page, 2.4);
        await finishTask(page);
      },
      expectedTask: { details: { parcels: [{ weightKg: 2.4 }] } },
    };
  },

  async handover(page, warehouse, { mug, courier }) {
    const parcels = [{ weightKg: 2 }, { weightKg: 3 }];
    const task = await packOrder(warehouse, [[mug, 2]], { parcels });
    return {
      task,
      async begin() {
        await tapButton(page, courier.name);
        await scanCode(page, task.details.parcels[0].label);
      },
      async complete() {
        await scanCode(page, task.details.parcels[1].label);
        await confirmHandover(page, 'Dana Reyes');
      },
      expectedTask: { details: { courierId: courier.id, receiverName: 'Dana Reyes' } },
    };
  },

  count: async (page, warehouse, { mug, shelfA }) => ({
    task: await getCountTask(warehouse, await openCount(warehouse, { locations: [shelfA] })),
    begin: () => scanCodes(page, [shelfA.barcode, mug.barcode]),
    async complete() {
      await keyQuantity(page, 35);
      await finishTask(page);
    },
    expectedTask: { lines: [{ qtyDone: 35 }] },
  }),
};

/** The app opens without waiting for the catalogue, so a test can scan before it has loaded. */
function scanUntilRecognised(page, code, verdictText) {
  return expect(async () => {
    await scanCode(page, code);
    await expect(getVerdict(page)).toContainText(verdictText, { timeout: 500 });
  }).toPass({ timeout: 15_000 });
}

for (const [name, prepareFlow] of Object.entries(FLOWS)) {
  test(`${name} starts, survives a reload and finishes with no network`, async ({
    page,
    server,
    warehouse,
    stockedFloor,
  }) => {
    const { task, begin, complete, expectedTask } = await prepareFlow(
      page,
      warehouse,
      stockedFloor,
    );
    const catalogueResponse = page.waitForResponse('**/codes/changes');
    await signIn(page, warehouse.operator, { settings: { scanMode: 'scanner' } });
    await expect(getTaskCard(page, task)).toBeVisible();
    await (await catalogueResponse).finished();
    await waitForServiceWorker(page);
    await goOffline(page);

    await startTask(page, task);
    await begin();
    await page.reload();
    await waitForFlow(page);
    await complete();
    await expectResource(warehouse, `/tasks/${task.id}`, { status: 'assigned' });

    await goOnline(page);
    await expectResource(warehouse, `/tasks/${task.id}`, { ...expectedTask, status: 'done' });
    const discrepancies = await listOpenDiscrepancies(warehouse);
    expect(discrepancies.map(({ type }) => type)).not.toContain('conflict');
    expect(await listStockViolations(server.db, warehouse.id)).toEqual([]);
  });
}
