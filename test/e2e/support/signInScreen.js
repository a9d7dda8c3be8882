export function getCodeField(page) {
  return page.getByLabel('6-digit code');
}

/** Submits `email` on the Sign-in screen and returns the code that arrives by SMTP. */
export async function requestCode(page, server, email) {
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await getCodeField(page).waitFor();
  return server.mailbox.waitForCode(email);
}
