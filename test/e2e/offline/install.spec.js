import { appendFile, cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from '../../support/server.js';
import { waitForFlow } from '../operator/steps.js';
import { getVisibleText } from '../support/controls.js';
import { expect } from '../support/fixtures.js';
import { test as base, waitForServiceWorker } from './fixtures.js';

// These tests change the build, so they serve a copy of it.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const webRoot = await mkdtemp(path.join(tmpdir(), 'shelfhand-update-'));
      await cp(process.env.E2E_WEB_ROOT, webRoot, { recursive: true });
      const server = await startTestServer({ webRoot });
      await provide({ ...server, webRoot });
      await server.stop();
      await rm(webRoot, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test.use({ serviceWorkers: 'allow' });

function hasWaitingWorker(page) {
  return page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
}

test('the manifest describes an app for the home screen', async ({ page, context }) => {
  await page.goto('/app/');
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Shelfhand', display: 'standalone', start_url: '/app/' });
  for (const { src } of manifest.icons) {
    await expect(await page.request.get(`/app/${src}`)).toBeOK();
  }
});

test('every asset loads with no network, the decoder and fonts included', async ({
  page,
  context,
  server,
}) => {
  const assets = await readdir(path.join(server.webRoot, 'assets'));
  expect(assets.map(name => path.extname(name))).toContain('.wasm');
  await page.goto('/app/');
  await waitForServiceWorker(page);
  await context.setOffline(true);
  const missingAssets = await page.evaluate(async names => {
    const loads = names.map(name =>
      fetch(`/app/assets/${name}`).then(
        () => [],
        () => name,
      ),
    );
    return (await Promise.all(loads)).flat();
  }, assets);
  expect(missingAssets).toEqual([]);
});

test('an update waits for the app to close, and keeps the queue', async ({
  page,
  context,
  server,
  pick,
}) => {
  await waitForServiceWorker(page);
  await page.route('**/sync', route => route.abort());
  await pick.scanMugs(1);
  const loadTime = await page.evaluate(() => performance.timeOrigin);
  await appendFile(path.join(server.webRoot, 'sw.js'), '\n// The next version.\n');
  await page.evaluate(async () => Boolean(await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => hasWaitingWorker(page)).toBe(true);

  await pick.scanMugs(1);
  await expect(getVisibleText(page, '2 queued actions')).toBeVisible();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadTime);

  await page.close();
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/app/');
  await waitForFlow(reopenedPage);
  await expect.poll(() => hasWaitingWorker(reopenedPage)).toBe(false);
  await pick.expectMugsBooked(2);
});
