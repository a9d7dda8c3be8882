import { chooseOption, expectText, fillFields, tapButton, tapCard } from '../support/controls.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { openFromMore } from '../support/navigation.js';

test('the warehouse settings are saved and the header shows the new name', async ({
  page,
  warehouse,
}) => {
  await openFromMore(page, warehouse, 'Warehouse settings');
  await fillFields(page, { 'Warehouse name': 'Pune DC' });
  await tapButton(page, /^Time zone/);
  await fillFields(page, { 'City or country': 'Mumbai' });
  await chooseOption(page, 'Asia / Kolkata');
  await page.getByRole('switch', { name: 'Assign automatically' }).click();
  await expectAccessible(page);
  await tapButton(page, 'Save');

  await expectText(page, 'Pune DC');
  expect(await warehouse.supervisor.get('/warehouse')).toMatchObject({
    timezone: 'Asia/Kolkata',
    assignFollowOnTasks: false,
  });
});

test('leaving with unsaved settings asks first', async ({ page, warehouse }) => {
  await openFromMore(page, warehouse, 'Warehouse settings');
  await fillFields(page, { 'Warehouse name': 'Pune DC' });
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('More leads to the other supervisor screens', async ({ page, warehouse }) => {
  await openFromMore(page, warehouse, 'Tote labels');
  await tapButton(page, 'Cancel');
  for (const name of [
    'Handovers',
    'Import',
    'Export',
    'Connect a phone',
    'Audit trail',
    'Profile',
  ]) {
    await tapCard(page, name);
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
    await tapButton(page, 'Back');
  }
});
