import { photographLabels } from '../../support/pdf.js';
import { releasePick } from '../../support/scenarios.js';
import { expectStock } from '../operator/fixtures.js';
import { finishTask, getInstruction, getVerdict, startTask } from '../operator/steps.js';
import { getSheet, tapButton } from '../support/controls.js';
import { expect, expectAccessible, signIn } from '../support/fixtures.js';
import { test } from './fakeCamera.js';
import { expectAcceptedScans } from './scanEvents.js';

// At the fake camera's 15 frames a second, long enough for a label to have left the view.
const ONE_SECOND_OF_FRAMES = 15;

/** On an A4 sheet each label has neighbours, which are in the picture too. */
async function photographSheets({ supervisor }) {
  const photographSheet = async path =>
    photographLabels(await supervisor.post(path, { paper: 'a4' }), { dpi: 200 });
  return new Map([
    ...(await photographSheet('/labels/locations')),
    ...(await photographSheet('/labels/items')),
  ]);
}

async function openPick(page, warehouse, lines) {
  const task = await releasePick(warehouse, lines);
  await signIn(page, warehouse.operator);
  await startTask(page, task);
  return task;
}

test('a pick is finished by showing printed labels to the camera', async ({
  page,
  camera,
  warehouse,
  stockedFloor: { mug, towel, shelfA, shelfB },
}) => {
  const pictures = await photographSheets(warehouse);
  const task = await openPick(page, warehouse, [
    [mug, 2],
    [towel, 1],
  ]);
  const codes = [shelfA, mug, mug, shelfB, towel].map(record => record.barcode);

  for (const [index, code] of codes.entries()) {
    if (code === codes[index - 1]) {
      await camera.showBlank();
      await camera.waitForFrames(ONE_SECOND_OF_FRAMES);
    }
    await camera.showPicture(pictures.get(code));
    await expectAcceptedScans(warehouse, task, 'camera', codes.slice(0, index + 1));
    // The label stays in view after its scan.
    await camera.waitForFrames(ONE_SECOND_OF_FRAMES);
  }
  await finishTask(page);

  await expectStock(warehouse, mug, shelfA, { qtyOnHand: 35 });
  await expectAcceptedScans(warehouse, task, 'camera', codes);
});

test('the camera refuses the label of a similar item by name', async ({
  page,
  camera,
  warehouse,
  stockedFloor: { mug, greenMug, shelfA },
}) => {
  const pictures = await photographSheets(warehouse);
  await openPick(page, warehouse, [[mug, 1]]);
  await camera.showPicture(pictures.get(shelfA.barcode));
  await expect(getInstruction(page)).toContainText('Scan the item');
  await camera.showPicture(pictures.get(greenMug.barcode));
  await expect(getVerdict(page)).toContainText(greenMug.name);
  await expectAccessible(page);
});

test('leaving the screen turns the camera off', async ({ page, camera, warehouse }) => {
  await signIn(page, warehouse.operator);
  await tapButton(page, 'Look up a code');
  await camera.waitForFrames(1);
  const stream = await page.locator('video').evaluateHandle(video => video.srcObject);
  await tapButton(page, 'Back');
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('with the camera blocked, a code can be typed', async ({
  page,
  warehouse,
  stockedFloor: { mug },
}) => {
  const task = await openPick(page, warehouse, [[mug, 1]]);
  await tapButton(page, 'Type the code');
  await getSheet(page).getByRole('textbox').fill('a-02-1');
  await page.keyboard.press('Enter');
  await expectAcceptedScans(warehouse, task, 'manual', ['a-02-1']);
});

test('a blocked camera explains how to allow it, and then starts', async ({
  page,
  context,
  warehouse,
}) => {
  await signIn(page, warehouse.operator);
  await tapButton(page, 'Look up a code');
  await tapButton(page, /How to allow it/);
  await context.grantPermissions(['camera']);
  await tapButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Pause the camera' })).toBeVisible();
});
