import { openCount, releasePick, releaseReceive } from '../../support/scenarios.js';
import { listStockViolations } from '../../support/stockEquations.js';
import { getButton, tapButton } from '../support/controls.js';
import { expect, scanCode } from '../support/fixtures.js';
import { expectResource, expectStock, getCountTask, test } from './fixtures.js';
import {
  confirmHandover,
  finishReceipt,
  finishTask,
  getTaskCard,
  getVerdict,
  keyQuantity,
  scanCodes,
  startTask,
  waitForFlow,
  weighParcel,
} from './steps.js';

async function startNextTask(page, task) {
  await expect(getTaskCard(page, task)).toBeVisible();
  await tapButton(page, 'Start next');
  await waitForFlow(page);
}

test('an operator takes goods from the dock to the courier and counts the shelf', async ({
  page,
  server,
  warehouse,
  floor,
  openFlow,
}) => {
  const { mug, staging, shelfA, courier } = floor;

  async function runStep(title, work) {
    const result = await test.step(title, work);
    expect(await listStockViolations(server.db, warehouse.id)).toEqual([]);
    return result;
  }

  const receipt = await runStep('receive a short delivery', async () => {
    const task = await openFlow(await releaseReceive(warehouse, [[mug, 10]]));
    await scanCode(page, mug.barcode);
    await keyQuantity(page, 8);
    await finishReceipt(page, 'To follow');
    await expectStock(warehouse, mug, staging, { qtyOnHand: 8, qtyAvailable: 0 });
    await expectResource(warehouse, `/purchase-orders/${task.sourceId}`, {
      lines: [{ qtyReceived: 8 }],
    });
    return task;
  });

  await runStep('put it away', async () => {
    await startNextTask(page, { type: 'putaway', ref: receipt.ref });
    await scanCodes(page, [mug.barcode, shelfA.barcode]);
    await finishTask(page);
    await expectStock(warehouse, mug, shelfA, { qtyOnHand: 8, qtyAvailable: 8 });
    await expectStock(warehouse, mug, staging, { qtyOnHand: 0 });
  });

  const pick = await releasePick(warehouse, [[mug, 3]]);
  const orderPath = `/sales-orders/${pick.sourceId}`;

  await runStep('pick an order', async () => {
    await expectStock(warehouse, mug, shelfA, { qtyReserved: 3, qtyAvailable: 5 });
    await startNextTask(page, pick);
    await scanCodes(page, [shelfA.barcode, mug.barcode]);
    await tapButton(page, 'All 3');
    await finishTask(page);
    await expectResource(warehouse, orderPath, { status: 'picked', lines: [{ qtyPicked: 3 }] });
    await expectStock(warehouse, mug, shelfA, { qtyOnHand: 5, qtyReserved: 0 });
  });

  await runStep('pack it', async () => {
    await startNextTask(page, { type: 'pack', ref: pick.ref });
    await scanCodes(page, [pick.details.toteCode, mug.barcode, mug.barcode, mug.barcode]);
    await weighParcel(page, 2.4);
    await finishTask(page);
    await expectResource(warehouse, orderPath, { status: 'packed', lines: [{ qtyPacked: 3 }] });
  });

  await runStep('hand it over', async () => {
    const { data: shipments } = await warehouse.supervisor.get('/shipments');
    expect(shipments).toMatchObject([{ status: 'packed', parcels: [{ weightKg: 2.4 }] }]);
    await startNextTask(page, { type: 'handover', ref: pick.ref });
    await tapButton(page, courier.name);
    await scanCode(page, shipments[0].parcels[0].label);
    await expect(getVerdict(page)).toContainText('parcel 1 of 1');
    await confirmHandover(page, 'Dana Reyes');
    await expectResource(warehouse, orderPath, { status: 'shipped' });
  });

  await runStep('count the shelf', async () => {
    const count = await openCount(warehouse, { locations: [shelfA] });
    await tapButton(page, 'My Tasks');
    await startTask(page, await getCountTask(warehouse, count));
    await scanCodes(page, [shelfA.barcode, mug.barcode]);
    await keyQuantity(page, 4);
    await finishTask(page);
    await expectResource(warehouse, `/counts/${count.id}`, {
      status: 'review',
      lines: [{ systemQty: 5, countedQty: 4, variance: -1 }],
    });
    await expectStock(warehouse, mug, shelfA, { qtyOnHand: 5, frozen: true });
  });

  await tapButton(page, 'My Tasks');
  await expect(page.getByText('No tasks assigned.')).toBeVisible();
  await expect(getButton(page, 'Done today 6')).toBeVisible();
});
