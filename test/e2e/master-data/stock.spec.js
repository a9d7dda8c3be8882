import { openCount, receiveGoods } from '../../support/scenarios.js';
import { startBowlPick } from '../../support/supervisorScenarios.js';
import { test } from '../supervisor/fixtures.js';
import { chooseOption, expectText, getCard, tapButton, tapCard } from '../support/controls.js';
import { expect, expectAccessible } from '../support/fixtures.js';
import { openFromMore, openTab } from '../support/navigation.js';
import { WIDE_VIEWPORT } from '../support/viewports.js';
import { openMasterData } from './steps.js';

function expectTotals(page, [onHand, reserved, available, frozen]) {
  return expect(page.getByRole('group', { name: 'Totals' })).toHaveText(
    `On hand${onHand}Reserved${reserved}Available${available}Frozen${frozen}`,
  );
}

test('a reserved figure leads to its pick', async ({ page, warehouse }) => {
  await startBowlPick(warehouse);
  await openFromMore(page, warehouse, 'Stock');
  await tapCard(page, 'Cereal bowl');
  await expectTotals(page, [8, 3, 5, 0]);
  await openTab(page, 'Reserved');
  await expect(getCard(page, 'Pick · SO-1042')).toHaveText(/A-01-1.*3$/);
  await expectAccessible(page);
  await tapCard(page, 'Pick · SO-1042');

  await expect(page.getByRole('heading', { name: 'Pick · SO-1042' })).toBeVisible();
});

test("an item's figure at one location is explained by the movements there", async ({
  page,
  warehouse,
}) => {
  await startBowlPick(warehouse);
  await receiveGoods(warehouse, [[warehouse.bowl, 6]]);
  await openMasterData(page, warehouse, 'Items');
  await tapCard(page, 'Cereal bowl');
  await tapButton(page, 'Where it is');
  await expectTotals(page, [14, 3, 5, 0]);
  await tapCard(page, 'A-01-1');

  await expectTotals(page, [8, 3, 5, 0]);
  await expect(getCard(page, '(Picked|Put away|Received)')).toHaveText([
    /^Picked.*Omar Haddad−1$/s,
    /^Put away.*\+9$/s,
  ]);
  await expectAccessible(page);
});

test('a count that opens shows live as the freeze of its location', async ({ page, warehouse }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openFromMore(page, warehouse, 'Stock');
  await openTab(page, 'By location');
  await tapButton(page, /All locations/);
  await chooseOption(page, 'Frozen');
  await expectText(page, 'Nothing matches');

  const count = await openCount(warehouse, { locations: [warehouse.mugShelf] });
  await tapCard(page, 'A-02-1');
  await expect(getCard(page, 'Stoneware mug')).toContainText('Frozen');
  await expectAccessible(page);
  await openTab(page, 'Frozen');
  await tapCard(page, `Count · ${count.ref}`);

  await expect(page.getByRole('heading', { name: count.ref })).toBeVisible();
});

test('a count is started from the stock of an item', async ({ page, warehouse }) => {
  await openFromMore(page, warehouse, 'Stock');
  await expect(getCard(page, 'Stoneware mug')).toContainText('Available20');
  await expectAccessible(page);
  await tapCard(page, 'Stoneware mug');
  await tapButton(page, 'Count this');

  await expect(page.getByRole('heading', { name: 'New count' })).toBeVisible();
  await expectText(page, 'A-02-1');
});
