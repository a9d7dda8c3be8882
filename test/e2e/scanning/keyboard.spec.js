import { setTimeout as delay } from 'node:timers/promises';
import { releasePick, stockShelf } from '../../support/scenarios.js';
import { test } from '../operator/fixtures.js';
import { finishTask, getInstruction } from '../operator/steps.js';
import { getButton, getSheet, tapButton } from '../support/controls.js';
import { expect, expectAccessible, scanCode, signIn } from '../support/fixtures.js';
import { expectAcceptedScans } from './scanEvents.js';

const SCAN_INTERVAL_MS = 20;
const SUFFIXES = [['Enter'], ['Tab'], ['Enter', 'Control+j'], ['Control+j']];

/** Presses `keys` as a scanner does, without waiting for the page between them. */
function sendKeys({ keyboard }, keys) {
  return Promise.all(
    keys.flatMap(key => {
      const chord = key.split('+');
      return [
        ...chord.map(name => keyboard.down(name)),
        ...chord.reverse().map(name => keyboard.up(name)),
      ];
    }),
  );
}

test('a pick is finished by 200 scans 20 ms apart, none lost, joined or doubled', async ({
  page,
  warehouse,
  openFlow,
  floor: { mug, towel, shelfA, shelfB },
}) => {
  await stockShelf(warehouse, mug, shelfA, 99);
  await stockShelf(warehouse, towel, shelfB, 99);
  const task = await openFlow(
    await releasePick(warehouse, [
      [mug, 99],
      [towel, 99],
    ]),
  );
  const listItemScans = item =>
    Array.from({ length: 99 }, (_, index) => (index % 3 ? item.barcode : item.sku));
  const codes = [shelfA.code, ...listItemScans(mug), shelfB.code, ...listItemScans(towel)];

  const sentScans = [];
  for (const [index, code] of codes.entries()) {
    sentScans.push(sendKeys(page, [...code, ...SUFFIXES[index % SUFFIXES.length]]));
    await delay(SCAN_INTERVAL_MS);
  }
  await Promise.all(sentScans);
  await finishTask(page);

  await expectAcceptedScans(warehouse, task, 'scanner', codes);
});

test("a scan's suffix does not press the focused button", async ({
  page,
  warehouse,
  openFlow,
  stockedFloor: { mug, shelfA },
}) => {
  await openFlow(await releasePick(warehouse, [[mug, 1]]));
  await getButton(page, 'Short pick').focus();
  await sendKeys(page, [...shelfA.code, 'Enter', 'Enter']);
  await expect(getInstruction(page)).toContainText('Scan the item');
  await expect(getSheet(page)).toHaveCount(0);
});

test.describe('the test pad', () => {
  test.beforeEach(async ({ page, warehouse }) => {
    await signIn(page, warehouse.operator);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await tapButton(page, /^Scan settings/);
    await page.getByRole('radio', { name: /^Scanner/ }).click();
  });

  test('it shows a group separator that was sent as Ctrl+]', async ({ page }) => {
    await tapButton(page, 'Open the test pad');
    await sendKeys(page, [...'10B52', 'Control+]', ...'17281130', 'Enter']);
    await expect(page.getByTestId('test-pad-read')).toContainText('10B52<GS>17281130');
    await expectAccessible(page);
  });

  test('it leaves out the prefix that was set', async ({ page }) => {
    await page.getByLabel('Scanner prefix').fill('~');
    await expectAccessible(page);
    await tapButton(page, 'Open the test pad');
    await scanCode(page, '~TOTE-7');
    await expect(page.getByTestId('test-pad-read')).toHaveText(/^TOTE-7That is a reusable tote/);
  });
});
