import { releasePick, releaseReceive, stockShelf } from '../../support/scenarios.js';
import { getButton, tapButton } from '../support/controls.js';
import { expect, scanCode } from '../support/fixtures.js';
import { SMALL_PHONE_VIEWPORT } from '../support/viewports.js';
import { expectStock, test } from './fixtures.js';
import { getInstruction, getVerdict, scanCodes } from './steps.js';

test('a line of one unit is picked with two scans and no tap', async ({
  page,
  warehouse,
  stockedFloor: { mug, towel, shelfA },
  openFlow,
}) => {
  await openFlow(
    await releasePick(warehouse, [
      [mug, 1],
      [towel, 1],
    ]),
  );

  await scanCodes(page, [shelfA.barcode, mug.barcode]);

  await expect(getInstruction(page)).toContainText('B-04-2');
  await expectStock(warehouse, mug, shelfA, { qtyOnHand: 36, qtyReserved: 0 });
});

test('a line of twelve is picked with two scans and one tap', async ({
  page,
  warehouse,
  stockedFloor: { mug, towel, shelfA },
  openFlow,
}) => {
  await openFlow(
    await releasePick(warehouse, [
      [mug, 12],
      [towel, 1],
    ]),
  );

  await scanCodes(page, [shelfA.barcode, mug.barcode]);
  await tapButton(page, 'All 12');

  await expect(getInstruction(page)).toContainText('B-04-2');
  await expectStock(warehouse, mug, shelfA, { qtyOnHand: 25, qtyReserved: 0 });
});

test('a measured line is picked with two scans and one tap', async ({
  page,
  warehouse,
  floor: { coffee, shelfA },
  openFlow,
}) => {
  await stockShelf(warehouse, coffee, shelfA, 10);
  await openFlow(await releasePick(warehouse, [[coffee, 2.35]]));

  await scanCodes(page, [shelfA.barcode, coffee.barcode]);
  await tapButton(page, 'All 2.35 kg');

  await expectStock(warehouse, coffee, shelfA, { qtyOnHand: 7.65, qtyReserved: 0 });
});

test('a scanner that fires into the open keypad gives a scan, not a quantity', async ({
  page,
  warehouse,
  floor: { mug },
  openFlow,
}) => {
  await openFlow(await releaseReceive(warehouse, [[mug, 10]]));
  await scanCode(page, mug.barcode);
  await tapButton(page, /open keypad$/);
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toBeFocused();

  await scanCode(page, mug.barcode);

  await expect(getButton(page, 'Quantity 2 each, open keypad')).toBeVisible();
});

test("a handheld's own keys type into the keypad", async ({
  page,
  warehouse,
  floor: { coffee },
  openFlow,
}) => {
  await openFlow(await releaseReceive(warehouse, [[coffee, 10]]));
  await scanCode(page, coffee.barcode);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();

  await page.keyboard.type('2,5\n', { delay: 200 });

  await expect(getVerdict(page)).toContainText('+2.5 kg Coffee beans');
});

test('a refusal moves neither the stepper nor the main button', async ({
  page,
  warehouse,
  floor: { mug, greenMug },
  openFlow,
}) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openFlow(await releaseReceive(warehouse, [[mug, 10]]));
  await scanCode(page, mug.barcode);
  const getBoxes = () =>
    Promise.all(['One more', 'Finish'].map(name => getButton(page, name).boundingBox()));
  const boxesBefore = await getBoxes();

  await scanCode(page, greenMug.barcode);

  await expect(getVerdict(page)).toContainText('Not on this order');
  expect(await getBoxes()).toEqual(boxesBefore);
});

test('a double tap on "All 12" does not press Finish, which takes its place', async ({
  page,
  warehouse,
  stockedFloor: { mug, shelfA },
  openFlow,
}) => {
  await page.clock.install();
  await openFlow(await releasePick(warehouse, [[mug, 12]]));
  await scanCodes(page, [shelfA.barcode, mug.barcode]);
  const { x, y, width, height } = await getButton(page, 'All 12').boundingBox();
  const tapFooter = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt(Date.now() + 5000);

  await tapFooter();
  await expect(getButton(page, 'Finish')).toBeVisible();
  await tapFooter();
  await page.clock.resume();
  await scanCode(page, 'TOTE-7');

  await expect(getVerdict(page)).toContainText('Picking into TOTE-7');
});
