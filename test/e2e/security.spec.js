import { eq, sql } from 'drizzle-orm';
import { sessions } from '../../server/db/schema/index.js';
import { createTestSession } from '../support/warehouse.js';
import { getSheet, tapButton, tapCard } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';
import { openTab } from './support/navigation.js';
import { getCodeField, requestCode } from './support/signInScreen.js';

async function addVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function openMenuEntry(page, tabName, entryName) {
  await openTab(page, tabName);
  await tapCard(page, entryName);
}

test('a passkey added after the first sign-in by code signs in the next time', async ({
  page,
  server,
  warehouse,
}) => {
  await addVirtualAuthenticator(page);
  await getCodeField(page).fill(await requestCode(page, server, warehouse.operator.email));
  await tapButton(page, 'Add passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await warehouse.operator.post('/auth/sessions/end-others');

  await tapButton(page, 'Use a passkey');

  await expect(page.getByRole('heading', { name: 'My Tasks' })).toBeVisible();
  expect((await warehouse.operator.get('/auth/sessions')).data[0].method).toBe('passkey');
});

test('a passkey removed in Profile no longer signs in', async ({ page, warehouse }) => {
  await addVirtualAuthenticator(page);
  await signIn(page, warehouse.operator);
  await openMenuEntry(page, 'Profile', 'Passkeys');
  await tapButton(page, 'Add a passkey');
  await tapButton(page, 'Add passkey');

  await tapButton(page, 'Remove Zebra TC52');
  await tapButton(getSheet(page), 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await warehouse.operator.post('/auth/sign-out');
  await tapButton(page, 'Use a passkey');

  await expect(page.getByText('That passkey was not accepted.')).toBeVisible();
});

test('adding a passkey later in the shift asks for a mailed code', async ({
  page,
  server,
  warehouse,
}) => {
  const { operator } = warehouse;
  await server.db
    .update(sessions)
    .set({ createdAt: sql`now() - interval '1 hour'` })
    .where(eq(sessions.userId, operator.id));
  await addVirtualAuthenticator(page);
  await signIn(page, operator);
  await openMenuEntry(page, 'Profile', 'Passkeys');

  await tapButton(page, 'Add a passkey');
  await tapButton(page, 'Add passkey');
  await getCodeField(page).fill(await server.mailbox.waitForCode(operator.email));

  await expect(page.getByRole('button', { name: 'Remove Zebra TC52' })).toBeVisible();
});

test('a person signs out their other device', async ({ page, server, warehouse }) => {
  const otherDevice = await createTestSession(server, {
    userId: warehouse.operator.id,
    warehouseId: warehouse.id,
    deviceName: 'Safari on iOS',
  });
  await signIn(page, warehouse.operator);
  await openMenuEntry(page, 'Profile', 'Sessions');
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await tapButton(page, 'Sign out Safari on iOS');
  await tapButton(getSheet(page), 'Sign out');

  await expect(page.getByText('Safari on iOS', { exact: true })).toBeHidden();
  expect((await otherDevice.request('GET', '/auth/session')).status).toBe(401);
});

test('a supervisor signs out a lost phone, which returns to Sign-in at once', async ({
  page,
  openDevice,
  warehouse,
}) => {
  const lostPhone = await openDevice();
  await signIn(lostPhone, warehouse.operator);
  await signIn(page, warehouse.supervisor);
  await openMenuEntry(page, 'More', 'Master Data');
  await page.getByRole('tab', { name: 'Users' }).click();
  await tapCard(page, 'Omar Haddad');

  await tapButton(page, 'Sign out Zebra TC52');
  await tapButton(getSheet(page), 'Sign out');

  await expect(lostPhone.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test.describe('the audit trail', () => {
  const getRevocation = page => page.getByText('Signed out Omar Haddad (Zebra TC52)');

  test.beforeEach(async ({ page, warehouse }) => {
    await warehouse.supervisor.post('/couriers', { name: 'Swift Parcels' });
    await warehouse.supervisor.post(`/users/${warehouse.operator.id}/sessions/revoke`);
    await signIn(page, warehouse.supervisor);
    await openMenuEntry(page, 'More', 'Audit trail');
    await expect(getRevocation(page)).toBeVisible();
  });

  test('is searched by text', async ({ page }) => {
    await page.getByLabel('Search by person, order or item').fill('swift');

    await expect(getRevocation(page)).toBeHidden();
    await expect(page.getByText('Swift Parcels')).toBeVisible();
    await expectAccessible(page);
  });

  test('is filtered by category', async ({ page }) => {
    await tapButton(page, 'Activity: All activity');
    await page.getByRole('dialog').getByText('Sign-ins').click();

    await expect(page.getByText('Swift Parcels')).toBeHidden();
    await expect(getRevocation(page)).toBeVisible();
  });
});
