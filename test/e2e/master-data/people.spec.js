import { createItem, createLocation, releaseReceive } from '../../support/scenarios.js';
import {
  chooseOption,
  expectText,
  getCard,
  getSheet,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { expect, expectAccessible, signIn, test } from '../support/fixtures.js';
import { openMasterData, saveForm } from './steps.js';

test('a courier is added and renamed', async ({ page, warehouse }) => {
  await openMasterData(page, warehouse, 'Couriers');
  await tapButton(page, 'Add courier');
  await expectAccessible(page);
  await saveForm(page, { Name: 'Kestrel' });
  await tapCard(page, 'Kestrel');
  await tapButton(page, 'Edit');
  await saveForm(page, { Name: 'Kestrel Parcels' });
  await expectAccessible(page);
  await tapButton(page, 'Back');

  await expect(getCard(page, 'Kestrel Parcels')).toBeVisible();
});

test('a user is added and made a supervisor', async ({ page, warehouse }) => {
  await openMasterData(page, warehouse, 'Users');
  await tapButton(page, 'Add user');
  await expectAccessible(page);
  await saveForm(page, { Name: 'Mei Tanaka', 'E-mail': 'Mei@example.com' });
  await tapCard(page, 'Mei Tanaka');
  await tapButton(page, 'Edit');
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
  await tapCard(page, 'Sara Lindqvist');
  await tapButton(page, 'Edit');
  await chooseOption(page, 'Operator');
  await tapButton(page, 'Save');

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
  await tapCard(page, 'Omar Haddad');
  await tapButton(page, 'Deactivate');
  await expect(getSheet(page)).toContainText('their 1 open task will go back to the board');
  await tapButton(getSheet(page), 'Deactivate');

  await expect(operatorPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
