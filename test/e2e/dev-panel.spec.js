import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createTestDatabase } from '../support/database.js';
import { expect, expectAccessible, test as base } from './support/fixtures.js';
import { WIDE_VIEWPORT } from './support/viewports.js';

const DEV_ENTRY_POINT = fileURLToPath(new URL('../../dev/main.js', import.meta.url));
// A first start bundles the dependencies and seeds the demo warehouse.
const COLD_START = { timeout: 150_000 };

const test = base.extend({
  devServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      // Dropped at once, to leave the URL of a database that the dev server has to create.
      const database = await createTestDatabase({ isEmpty: true });
      await database.drop();
      const child = spawn(process.execPath, [DEV_ENTRY_POINT], {
        env: { ...process.env, DATABASE_URL: database.url, PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exit = once(child, 'exit');
      let output = '';
      child.stdout.on('data', chunk => (output += chunk));

      /** Resolves with the first capture group of `pattern` once the output matches it. */
      async function waitForOutput(pattern) {
        await expect.poll(() => output, COLD_START).toMatch(pattern);
        return output.match(pattern)[1];
      }

      try {
        await provide({ url: await waitForOutput(/running at (\S+)/), waitForOutput });
      } finally {
        child.kill();
        await exit;
        await database.drop();
      }
    },
    { scope: 'worker', ...COLD_START },
  ],
  baseURL: ({ devServer }, provide) => provide(devServer.url),
});

test.describe.configure(COLD_START);

test('a newcomer finishes a first pick by clicking labels, partly without signal', async ({
  page,
}) => {
  const app = page.frameLocator('iframe');
  const clickLabel = (group, name) =>
    page.getByRole('region', { name: group }).getByRole('button', { name }).click();
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto('/', COLD_START);
  await page.getByRole('button', { name: 'Omar Haddad' }).click(COLD_START);
  await expect(page.getByRole('status', { name: 'Mailed code' })).toContainText(/^\d{6}/);
  await app.getByText('Pick · SO-1042').click();
  await app.getByRole('button', { name: 'Start' }).click();

  await clickLabel('Scan next', 'A-01-1');
  await clickLabel('Try a wrong one', 'Stoneware mug, green');
  await expect(app.getByTestId('verdict')).toContainText('Wrong item');
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'No signal' }).check();
  for (const name of ['mug, blue', 'mug, blue', 'A-03-2', 'Glass jar', 'A-04-2', 'Tea towel']) {
    await clickLabel('Scan next', name);
  }
  await app.getByRole('button', { name: 'All 4' }).click();
  await app.getByRole('button', { name: 'Finish' }).click();
  await expect(app.getByText(/queued actions/).last()).toBeVisible();
  await page.getByRole('switch', { name: 'No signal' }).uncheck();

  // The server makes the pack task, so it shows that the pick has arrived.
  await expect(app.getByText('Pack · SO-1042').last()).toBeVisible();
});

test('the wide screen gives a supervisor the side rail', async ({ page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto('/', COLD_START);
  await page.getByRole('button', { name: 'Sara Lindqvist' }).click(COLD_START);
  await page.getByRole('switch', { name: 'Wide screen' }).check();

  const tabList = page.frameLocator('iframe').getByRole('tablist', { name: 'Main' });
  await expect(tabList).toHaveAttribute('aria-orientation', 'vertical', COLD_START);
});

test('the app on its own signs in with the code from the terminal', async ({ page, devServer }) => {
  await page.goto('/app/', COLD_START);
  await page.getByRole('textbox').fill('mei@example.com', COLD_START);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  const code = await devServer.waitForOutput(/code for mei@example\.com: (\d{6})/);
  await page.getByRole('textbox', { name: /code/i }).fill(code);

  await expect(page.getByText('Pick · SO-1043')).toBeVisible();
});
