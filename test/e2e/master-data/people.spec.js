import { createItem, createLocation, releaseReceive } from '../../support/scenarios.js';
import {
  chooseOption,
  expectText,
  getCard,
  getDialog,
  pressButton,
} from '../supervisor/fixtures.js';
import { expect, expectAccessible, signIn, test } from '../support/fixtures.js';
import { openMasterData, saveForm } from './actions.js';

test('a courier is added and renamed', async ({ page, warehouse }) => {
  await openMasterData(page, warehouse, 'Couriers');
  await pressButton(page, 'Add courier');
  await expectAccessible(page);
  await saveForm(page, { Name: 'Kestrel' });
  await getCard(page, 'Kestrel').click();
  await pressButton(page, 'Edit');
  await saveForm(page, { Name: 'Kestrel Parcels' });
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await expect(getCard(page, 'Kestrel Parcels')).toBeVisible();
});

test('a user is added and made a supervisor', async ({ page, warehouse }) => {
  await openMasterData(page, warehouse, 'Users');
  await pressButton(page, 'Add user');
  await expectAccessible(page);
  await saveForm(page, { Name: 'Mei Tanaka', 'E-mail': 'Mei@example.com' });
  await getCard(page, 'Mei Tanaka').click();
  await pressButton(page, 'Edit');
  await chooseOption(page, 'Supervisor');
  await saveForm(page);

  await expectText(page, 'Supervisor · mei@example.com');
  await expectAccessible(page);
});

test('the only supervisor is told why they cannot become an operator', async ({
  page,
  warehouse,
}) => {
  await openMasterData(page, warehouse, 'Users');
  await getCard(page, 'Sara Lindqvist').click();
  await pressButton(page, 'Edit');
  await chooseOption(page, 'Operator');
  await pressButton(page, 'Save');

  await expect(page.getByText('is the only active supervisor')).toBeInViewport();
});

test('deactivating an operator warns of their task and signs their phone out', async ({
  page,
  warehouse,
  openDevice,
}) => {
  await createLocation(warehouse);
  await releaseReceive(warehouse, [[await createItem(warehouse), 1]]);
  const operatorPage = await openDevice();
  await signIn(operatorPage, warehouse.operator);
  await openMasterData(page, warehouse, 'Users');
  await getCard(page, 'Omar Haddad').click();
  await pressButton(page, 'Deactivate');
  await expect(getDialog(page)).toContainText('their 1 open task will go back to the board');
  await pressButton(getDialog(page), 'Deactivate');

  await expect(operatorPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
