import { chooseOption, expectText, getCard, pressButton } from '../supervisor/fixtures.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { fillFields, openFromMore } from './actions.js';

test('the warehouse settings are saved and the header shows the new name', async ({
  page,
  warehouse,
}) => {
  await openFromMore(page, warehouse, 'Warehouse settings');
  await fillFields(page, { 'Warehouse name': 'Pune DC' });
  await pressButton(page, /^Time zone/);
  await fillFields(page, { 'City or country': 'Mumbai' });
  await chooseOption(page, 'Asia / Kolkata');
  await page.getByRole('switch', { name: 'Assign automatically' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await expectText(page, 'Pune DC');
  expect(await warehouse.supervisor.get('/warehouse')).toMatchObject({
    timezone: 'Asia/Kolkata',
    assignFollowOnTasks: false,
  });
});

test('leaving with unsaved settings asks first', async ({ page, warehouse }) => {
  await openFromMore(page, warehouse, 'Warehouse settings');
  await fillFields(page, { 'Warehouse name': 'Pune DC' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('More leads to the other supervisor screens', async ({ page, warehouse }) => {
  await openFromMore(page, warehouse, 'Tote labels');
  await pressButton(page, 'Cancel');
  for (const name of [
    'Handovers',
    'Import',
    'Export',
    'Connect a phone',
    'Audit trail',
    'Profile',
  ]) {
    await getCard(page, name).click();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
    await pressButton(page, 'Back');
  }
});
