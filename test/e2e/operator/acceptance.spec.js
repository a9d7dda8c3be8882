import {
  findActiveTask,
  listOpenDiscrepancies,
  openCount,
  packOrder,
  pickOrder,
  receiveGoods,
  releasePick,
  releaseReceive,
} from '../../support/scenarios.js';
import { getButton, getSheet, tapButton } from '../support/controls.js';
import { expect, scanCode } from '../support/fixtures.js';
import { expectResource, expectStock, getCountTask, test } from './fixtures.js';
import {
  confirmHandover,
  finishTask,
  getInstruction,
  getVerdict,
  keyQuantity,
  scanCodes,
  submitReason,
} from './steps.js';

const REFUSAL_RED = 'rgb(180, 35, 24)';

/** Lists every `[key, value]` in a JSON document, at any depth. */
function listEntries(value) {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(entry => [entry, ...listEntries(entry[1])])
    : [];
}

test('acceptance check 2: a short receipt needs a reason and makes a put-away for what came', async ({
  page,
  warehouse,
  floor: { mug },
  openFlow,
}) => {
  const task = await openFlow(await releaseReceive(warehouse, [[mug, 10]]));
  await scanCodes(page, Array(8).fill(mug.barcode));
  await tapButton(page, 'Finish');
  await expect(getButton(page, 'Finish receipt · 1 reason needed')).toBeDisabled();

  await submitReason(page, 'Not delivered', 'Finish receipt');

  await expect
    .poll(() => listOpenDiscrepancies(warehouse))
    .toMatchObject([{ type: 'short', qty: 2, reason: 'Not delivered' }]);
  expect(await findActiveTask(warehouse, 'putaway', task.sourceId)).toMatchObject({
    lines: [{ qtyTarget: 8 }],
  });
});

test('acceptance check 3: received stock is available only once its put-away is confirmed', async ({
  page,
  warehouse,
  floor: { mug, staging, shelfA },
  openFlow,
}) => {
  const task = await openFlow(await receiveGoods(warehouse, [[mug, 8]]));
  await scanCodes(page, [mug.barcode, shelfA.barcode]);
  await expectResource(warehouse, `/tasks/${task.id}`, { lines: [{ qtyDone: 8 }] });
  await expectStock(warehouse, mug, staging, { qtyOnHand: 8, qtyAvailable: 0 });
  await expectStock(warehouse, mug, shelfA, { qtyAvailable: 0 });

  await finishTask(page);

  await expectStock(warehouse, mug, shelfA, { qtyOnHand: 8, qtyAvailable: 8 });
});

test('acceptance check 4: a wrong put-away location is refused until overridden with a reason', async ({
  page,
  warehouse,
  floor: { mug, shelfB },
  openFlow,
}) => {
  await openFlow(await receiveGoods(warehouse, [[mug, 8]]));
  await scanCodes(page, [mug.barcode, shelfB.barcode]);
  await expect(getVerdict(page)).toContainText('That is B-04-2. Go to A-02-1.');
  await expect(getButton(page, 'Finish')).toHaveCount(0);
  await tapButton(page, 'Override');
  await expect(getButton(getSheet(page), /^Place here/)).toBeDisabled();

  await submitReason(page, 'Location full', 'Place here');

  await expect(getVerdict(page)).toContainText('placed on B-04-2');
  await expect
    .poll(() => listOpenDiscrepancies(warehouse))
    .toMatchObject([{ type: 'override', qty: 8, reason: 'Location full' }]);
});

test('acceptance check 5: a wrong item in a pick gives a red error and changes nothing', async ({
  page,
  warehouse,
  stockedFloor: { mug, greenMug, shelfA },
  openFlow,
}) => {
  const task = await openFlow(await releasePick(warehouse, [[mug, 12]]));

  await scanCodes(page, [shelfA.barcode, greenMug.barcode]);

  await expect(getVerdict(page)).toContainText(
    'That is Stoneware mug, green. Put it back and scan MUG-BL-350.',
  );
  await expect(getVerdict(page)).toHaveCSS('background-color', REFUSAL_RED);
  await expect(getInstruction(page)).toContainText('0 of 12');
  await expectResource(warehouse, `/tasks/${task.id}/scans`, {
    data: expect.arrayContaining([expect.objectContaining({ result: 'wrong' })]),
  });
  await expectResource(warehouse, `/tasks/${task.id}`, { lines: [{ qtyDone: 0 }] });
});

test('acceptance check 6: Pack stays disabled until all is matched, and blocks a foreign item', async ({
  page,
  warehouse,
  stockedFloor: { mug, towel, greenMug },
  openFlow,
}) => {
  const task = await openFlow(
    await pickOrder(warehouse, [
      [mug, 1],
      [towel, 1],
    ]),
  );

  await scanCodes(page, [task.details.toteCode, mug.barcode, greenMug.barcode]);

  await expect(getVerdict(page)).toContainText(`Stoneware mug, green is not on ${task.ref}.`);
  await expect(getVerdict(page).getByRole('button')).toHaveCount(0);
  await expect(getButton(page, 'Pack · 1 item still to scan')).toBeDisabled();
});

test('acceptance check 7: a handover stamps the shipment and ships the order', async ({
  page,
  warehouse,
  stockedFloor: { mug, courier },
  openFlow,
}) => {
  const task = await openFlow(await packOrder(warehouse, [[mug, 2]]));
  await tapButton(page, courier.name);
  await scanCode(page, task.details.parcels[0].label);

  await confirmHandover(page, 'Dana Reyes');

  await expectResource(warehouse, '/shipments', {
    data: [
      {
        status: 'handed_over',
        courierId: courier.id,
        receiverName: 'Dana Reyes',
        handedOverAt: expect.stringMatching(/^\d{4}-.+Z$/),
      },
    ],
  });
  await expectResource(warehouse, `/sales-orders/${task.sourceId}`, { status: 'shipped' });
});

test('acceptance check 8: a counted item is frozen for picks while another is picked', async ({
  page,
  warehouse,
  stockedFloor: { mug, towel, shelfA, shelfB },
  openFlow,
}) => {
  const task = await releasePick(warehouse, [
    [mug, 1],
    [towel, 1],
  ]);
  await openCount(warehouse, { items: [mug], locations: [shelfA] });
  await openFlow(task);

  await scanCodes(page, [shelfA.barcode, mug.barcode]);
  await expect(getVerdict(page)).toContainText('Item frozen for counting.');
  await scanCodes(page, [shelfB.barcode, towel.barcode]);

  await expect(getVerdict(page)).toContainText('Line 2 picked: 1 × Tea towel');
  await expectStock(warehouse, towel, shelfB, { qtyOnHand: 22 });
  await expectStock(warehouse, mug, shelfA, { qtyOnHand: 37, frozen: true });
});

test('acceptance check 9: a count neither shows nor returns the system quantity', async ({
  page,
  warehouse,
  stockedFloor: { mug, shelfA },
  openFlow,
}) => {
  const count = await openCount(warehouse, { locations: [shelfA] });
  const responseBodies = [];
  page.on('response', response => {
    if (
      response.headers()['content-type']?.includes('json') &&
      response.request().resourceType() !== 'document'
    ) {
      responseBodies.push(response.json());
    }
  });
  await openFlow(await getCountTask(warehouse, count));

  await scanCodes(page, [shelfA.barcode, mug.barcode]);
  await keyQuantity(page, 30);
  await expect(page.getByText(/\b37\b/).filter({ visible: true })).toHaveCount(0);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await finishTask(page);
  await expect(page.getByText('That was your last task for now.')).toBeVisible();

  await page.removeAllListeners('response', { behavior: 'wait' });
  const entries = listEntries(await Promise.all(responseBodies));
  expect(entries).toContainEqual(['qtyTarget', null]);
  expect(
    entries.filter(
      ([key, value]) =>
        /systemQty|variance|qtyOnHand/.test(key) || (/qty/i.test(key) && value === 37),
    ),
  ).toEqual([]);
});

test("acceptance check 12: another operator's task is refused with 403", async ({
  page,
  warehouse,
  stockedFloor: { mug },
  openFlow,
}) => {
  const colleague = await warehouse.addUser('operator');
  const foreignTask = await releasePick(warehouse, [[mug, 1]], { assigneeId: colleague.id });
  await openFlow(await releasePick(warehouse, [[mug, 1]]));
  await tapButton(page, 'Back');

  const response = await warehouse.operator.request('GET', `/tasks/${foreignTask.id}`);

  expect(response.status).toBe(403);
  await expect(getButton(page, 'To do 1')).toBeVisible();
  await expect(page.getByText(foreignTask.ref)).toHaveCount(0);
});
