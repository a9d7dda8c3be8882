// Each tour walks one flow through its screens and sheets, and calls `visit(name)` on each.
import {
  openCount,
  packOrder,
  pickOrder,
  receiveGoods,
  releasePick,
  releaseReceive,
} from '../../support/scenarios.js';
import { getButton, tapButton } from '../support/controls.js';
import { scanCode } from '../support/fixtures.js';
import { getCountTask } from './fixtures.js';
import {
  confirmHandover,
  finishTask,
  getTaskCard,
  keyNumber,
  scanCodes,
  startTask,
  submitReason,
  waitForDoneScreen,
  waitForFlow,
} from './steps.js';

async function tourTaskDetail({ page, visit }, task) {
  await getTaskCard(page, task).click();
  await visit('task detail');
  await tapButton(page, 'Start');
  await waitForFlow(page);
  await visit('first step');
}

async function tourMyTasks({ page, warehouse, floor: { mug, towel, shelfB }, visit }) {
  const getDueAt = minutes => new Date(Date.now() + minutes * 60_000).toISOString();
  await page.getByText('No tasks assigned.').waitFor();
  await visit('empty');
  await releasePick(warehouse, [[mug, 1]], { priority: 1, dueAt: getDueAt(90) });
  await releaseReceive(warehouse, [[towel, 1]], { dueAt: getDueAt(30) });
  await pickOrder(warehouse, [[mug, 1]], { dueAt: getDueAt(-30) });
  await receiveGoods(warehouse, [[mug, 1]], { dueAt: getDueAt(240) });
  await openCount(warehouse, { locations: [shelfB] });
  await tapButton(page, 'To do 5');
  await visit('to do');
  await tapButton(page, /^Done today/);
  await visit('done today');
}

async function tourReceive(context) {
  const { page, warehouse, floor, visit } = context;
  const { mug, towel, coffee } = floor;
  await tourTaskDetail(
    context,
    await releaseReceive(warehouse, [
      [mug, 10],
      [towel, 24],
      [coffee, 7.35],
    ]),
  );
  await scanCode(page, coffee.barcode);
  await visit('amount sheet');
  await tapButton(page, 'All 7.35 kg');
  await scanCode(page, mug.barcode);
  await visit('scanned line');
  await tapButton(page, /open keypad$/);
  await keyNumber(page, 12);
  await visit('keypad with a fault');
  await tapButton(page, 'Close');
  await tapButton(page, 'Finish');
  await visit('reasons sheet');
  await submitReason(page, 'To follow', 'Finish receipt');
  await waitForDoneScreen(page);
  await visit('done');
}

async function tourPutaway(context) {
  const { page, warehouse, floor, visit } = context;
  const { mug, towel, shelfB } = floor;
  await tourTaskDetail(
    context,
    await receiveGoods(warehouse, [
      [mug, 8],
      [towel, 24],
    ]),
  );
  await scanCode(page, mug.barcode);
  await visit('location step');
  await scanCode(page, shelfB.barcode);
  await visit('wrong location');
  await tapButton(page, 'Override');
  await visit('override sheet');
  await submitReason(page, 'Location full', 'Place here');
  await tapButton(page, 'Missing');
  await visit('short sheet');
  await submitReason(page, 'Not in staging', 'Report short');
  await visit('finish step');
  await finishTask(page);
  await visit('done');
}

async function tourPick(context) {
  const { page, warehouse, floor, visit } = context;
  const { mug, greenMug, towel, shelfA } = floor;
  await tourTaskDetail(
    context,
    await releasePick(warehouse, [
      [mug, 12],
      [towel, 4],
    ]),
  );
  await scanCodes(page, [shelfA.barcode, greenMug.barcode]);
  await visit('wrong item');
  await scanCode(page, mug.barcode);
  await visit('quantity step');
  await tapButton(page, 'All 12');
  await visit('next line');
  await tapButton(page, /All lines$/);
  await visit('lines sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Report a problem');
  await visit('problem sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Short pick');
  await visit('short sheet');
  await submitReason(page, 'Shelf empty', 'Report short');
  await visit('finish step');
  await finishTask(page);
  await visit('done');
}

async function tourPack(context) {
  const { page, warehouse, floor, visit } = context;
  const { mug, towel } = floor;
  const task = await pickOrder(warehouse, [
    [mug, 4],
    [towel, 1],
  ]);
  await tourTaskDetail(context, task);
  await scanCode(page, task.details.toteCode);
  await visit('items step');
  await scanCodes(page, [towel.barcode, mug.barcode]);
  await visit('scanned line');
  await tapButton(page, 'All 4');
  await visit('parcels step');
  await tapButton(page, /^Parcel 1 weight/);
  await visit('weight sheet');
  await keyNumber(page, 2.4);
  await tapButton(page, 'Add parcel');
  await keyNumber(page, 11);
  await tapButton(page, 'Parcel 2 options');
  await visit('parcel sheet');
  await tapButton(page, "Scan a carrier's label");
  await visit('carrier label step');
  await scanCode(page, 'JD014600006281230704');
  await visit('weighed parcels');
  await tapButton(page, 'Print labels');
  await visit('labels sheet');
  await tapButton(page, 'Close');
  await finishTask(page);
  await visit('done');
}

async function tourHandover(context) {
  const { page, warehouse, floor, visit } = context;
  const parcels = [{ weightKg: 2.4 }, { weightKg: 11 }];
  const task = await packOrder(warehouse, [[floor.mug, 1]]);
  const otherTask = await packOrder(warehouse, [[floor.towel, 2]], { parcels });
  await tourTaskDetail(context, task);
  await tapButton(page, floor.courier.name);
  await visit('parcels step');
  await scanCode(page, task.details.parcels[0].label);
  await visit('receiver step');
  await scanCode(page, otherTask.details.parcels[0].label);
  await visit('second order');
  await tapButton(page, 'Hand over 1 parcel');
  await tapButton(page, 'Confirm handover');
  await visit('receiver sheet with a fault');
  await tapButton(page, 'Close');
  await confirmHandover(page, 'Dana Reyes');
  await visit('done');
}

async function tourCount(context) {
  const { page, warehouse, floor, visit } = context;
  const { mug, greenMug, towel, shelfA, shelfB } = floor;
  const count = await openCount(warehouse, { locations: [shelfA, shelfB] });
  await tourTaskDetail(context, await getCountTask(warehouse, count));
  await scanCode(page, shelfA.barcode);
  await visit('items step');
  await scanCode(page, greenMug.barcode);
  await visit('scanned line');
  await scanCodes(page, [mug.barcode, shelfB.barcode, towel.barcode]);
  await visit('all counted');
  await finishTask(page);
  await visit('done');
}

async function tourConflict({ page, warehouse, floor: { mug, towel, shelfA }, visit }) {
  const task = await releasePick(warehouse, [
    [mug, 2],
    [towel, 1],
  ]);
  await startTask(page, task);
  await page.context().setOffline(true);
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await openCount(warehouse, { locations: [shelfA], assigneeId: null });
  await scanCodes(page, [shelfA.barcode, mug.barcode]);
  await visit('offline');
  await page.context().setOffline(false);
  await getButton(page, 'Got it').waitFor();
  await visit('new conflict', { hasNotice: true });
  await tapButton(page, 'Got it');
  await visit('read conflict');
  await warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  await getButton(page, 'Back to My Tasks').waitFor();
  await visit('task taken away');
  await tapButton(page, 'Back to My Tasks');
  await visit('conflict on My Tasks');
}

export const TOURS = {
  'My Tasks': tourMyTasks,
  Receive: tourReceive,
  'Put-away': tourPutaway,
  Pick: tourPick,
  Pack: tourPack,
  Handover: tourHandover,
  Count: tourCount,
  'a conflict': tourConflict,
};
