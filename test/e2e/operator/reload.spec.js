import {
  openCount,
  packOrder,
  pickOrder,
  receiveGoods,
  releasePick,
  releaseReceive,
} from '../../support/scenarios.js';
import { getButton, tapButton } from '../support/controls.js';
import { expect, scanCode } from '../support/fixtures.js';
import { expectResource, expectStock, getCountTask, test } from './fixtures.js';
import {
  getInstruction,
  getVerdict,
  keyQuantity,
  scanCodes,
  waitForDoneScreen,
  waitForFlow,
  weighParcel,
} from './steps.js';

async function reloadFlow(page) {
  await page.reload();
  await waitForFlow(page);
}

test('Receive resumes with its reasons and note', async ({
  page,
  warehouse,
  floor: { mug },
  openFlow,
}) => {
  const task = await openFlow(await releaseReceive(warehouse, [[mug, 10]]));
  await scanCodes(page, [mug.barcode, mug.barcode]);
  await tapButton(page, 'Finish');
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await page.getByLabel('Note (optional)').fill('Crushed carton');

  await reloadFlow(page);
  await tapButton(page, 'Finish receipt');

  await expectResource(warehouse, `/tasks/${task.id}`, {
    status: 'done',
    lines: [{ qtyDone: 2, reason: 'Damaged: Crushed carton' }],
  });
});

test('Put-away resumes at the location with its lowered quantity', async ({
  page,
  warehouse,
  floor: { mug, shelfA },
  openFlow,
}) => {
  await openFlow(await receiveGoods(warehouse, [[mug, 8]]));
  await scanCode(page, mug.barcode);
  await keyQuantity(page, 5);

  await reloadFlow(page);
  await scanCode(page, shelfA.barcode);

  await expect(getVerdict(page)).toContainText('5 × Stoneware mug, blue placed on A-02-1');
});

test('Pick resumes at the quantity, and can still undo its last scan', async ({
  page,
  warehouse,
  stockedFloor: { mug, shelfA },
  openFlow,
}) => {
  await openFlow(await releasePick(warehouse, [[mug, 12]]));
  await scanCodes(page, [shelfA.barcode, mug.barcode, mug.barcode, mug.barcode]);
  await expect(getButton(page, 'Quantity 3 of 12, open keypad')).toBeVisible();

  await reloadFlow(page);
  await tapButton(page, 'Undo');

  await expect(getButton(page, 'Quantity 2 of 12, open keypad')).toBeVisible();
  await expectStock(warehouse, mug, shelfA, { qtyOnHand: 35 });
});

test('Pack resumes at the parcels with their weights', async ({
  page,
  warehouse,
  stockedFloor: { mug },
  openFlow,
}) => {
  const task = await openFlow(await pickOrder(warehouse, [[mug, 1]]));
  await scanCodes(page, [task.details.toteCode, mug.barcode]);
  await weighParcel(page, 2.4);

  await reloadFlow(page);

  await expect(getInstruction(page)).toContainText('Label it and pack');
  await expect(getButton(page, 'Parcel 1 weight: 2.4 kg')).toBeVisible();
});

test("Handover resumes with its courier, parcels and receiver's name", async ({
  page,
  warehouse,
  stockedFloor: { mug, courier },
  openFlow,
}) => {
  const task = await openFlow(await packOrder(warehouse, [[mug, 1]]));
  await tapButton(page, courier.name);
  await scanCode(page, task.details.parcels[0].label);
  await tapButton(page, 'Hand over 1 parcel');
  await page.getByLabel("Receiver's name").fill('Dana Reyes');

  await reloadFlow(page);
  await tapButton(page, 'Confirm handover');

  await expect(page.getByText('Taken by Dana Reyes for Swift Parcels.')).toBeVisible();
});

test('Count resumes on the same shelf and item', async ({
  page,
  warehouse,
  stockedFloor: { mug, shelfA, shelfB },
  openFlow,
}) => {
  const count = await openCount(warehouse, { locations: [shelfA, shelfB] });
  await openFlow(await getCountTask(warehouse, count));
  await scanCodes(page, [shelfA.barcode, mug.barcode]);
  await keyQuantity(page, 7);

  await reloadFlow(page);
  await scanCode(page, mug.barcode);

  await expect(getButton(page, 'Quantity 8 each, open keypad')).toBeVisible();
});

test('the done screen survives a reload after its task has synced', async ({
  page,
  warehouse,
  floor: { mug },
  openFlow,
}) => {
  const task = await openFlow(await releaseReceive(warehouse, [[mug, 1]]));
  await scanCode(page, mug.barcode);
  await tapButton(page, 'Finish');
  await expect(page.getByText('Next for this order')).toBeVisible();

  await page.reload();

  await waitForDoneScreen(page);
  await expect(page.getByRole('heading', { name: `${task.ref} received` })).toBeVisible();
});
