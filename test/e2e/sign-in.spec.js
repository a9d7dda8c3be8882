import { createUniqueEmail } from '../support/warehouse.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';
import { getCodeField, requestCode } from './support/signInScreen.js';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.js';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

for (const [role, heading] of [
  ['operator', 'My Tasks'],
  ['supervisor', 'Task Board'],
]) {
  test(`a mailed code takes the ${role} to ${heading}`, async ({ page, server, warehouse }) => {
    const code = await requestCode(page, server, warehouse[role].email);

    await getCodeField(page).fill(`Your Shelfhand sign-in code is ${code}`);
    await page.getByRole('button', { name: 'Not now' }).click();

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  });
}

test('a mistyped address is reported beside the field', async ({ page }) => {
  await page.goto('/');

  await page.getByLabel('Work e-mail').fill('omar.example.com');
  await page.getByLabel('Work e-mail').press('Enter');

  await expect(page.getByText('Enter an e-mail address like name@company.com.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use a passkey' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('a wrong code is refused and cleared for the next attempt', async ({
  page,
  server,
  warehouse,
}) => {
  const code = await requestCode(page, server, warehouse.operator.email);

  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');

  await expect(page.getByText('That code is not right.')).toBeVisible();
  await expect(getCodeField(page)).toBeEmpty();
  await expectAccessible(page);
});

test('a new code can be requested after 30 seconds', async ({ page, server, warehouse }) => {
  const { email } = warehouse.operator;
  await page.clock.install();
  await requestCode(page, server, email);
  await expect(page.getByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();

  await page.clock.fastForward(31_000);
  await page.getByRole('button', { name: 'Resend code' }).click();

  await expect(page.getByText('New code sent')).toBeVisible();
  expect(await server.mailbox.waitForCode(email)).toMatch(/^\d{6}$/);
});

test('the code step survives a reload', async ({ page, server, warehouse }) => {
  const code = await requestCode(page, server, warehouse.operator.email);

  await page.reload();
  await getCodeField(page).fill(code);

  await expect(page.getByText('Sign in faster next time')).toBeVisible();
});

test('a person without a membership is told to ask their supervisor', async ({ page, server }) => {
  await getCodeField(page).fill(await requestCode(page, server, createUniqueEmail('stranger')));

  await expect(page.getByText('No warehouse access; ask your supervisor.')).toBeVisible();
});

test('signing in offline says that the server cannot be reached', async ({ page, context }) => {
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill('omar@example.com');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();

  await expect(page.getByText("Can't reach the server.")).toBeVisible();
});

test('an ended session returns to Sign-in with the address filled in', async ({
  page,
  warehouse,
}) => {
  await signIn(page, warehouse.operator);

  await warehouse.operator.post('/auth/sign-out');

  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await expect(page.getByLabel('Work e-mail')).toHaveValue(warehouse.operator.email);
});
