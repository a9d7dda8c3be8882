import { eq, sql } from 'drizzle-orm';
import { sessions } from '../../../server/db/schema/index.js';
import { expectStock } from '../operator/fixtures.js';
import { getVerdict, waitForFlow } from '../operator/steps.js';
import { getButton, getSheet, getVisibleText, tapButton } from '../support/controls.js';
import { expect, expectAccessible } from '../support/fixtures.js';
import { getCodeField, requestCode } from '../support/signInScreen.js';
import { goOffline, goOnline, openSyncSheet, test, waitUntilSent } from './fixtures.js';

function collectSyncBatches(context) {
  const batches = [];
  context.on('response', response => {
    if (response.url().endsWith('/sync')) {
      batches.push(response.request().postDataJSON().actions);
    }
  });
  return batches;
}

async function signInWithCode(page, server, { email }) {
  const code = await requestCode(page, server, email);
  await getCodeField(page).fill(code);
  await expect(page.getByLabel('Sync status: Synced').last()).toBeAttached();
}

async function tapSignOut(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tapButton(page, 'Sign out');
}

test('acceptance check 11: three items picked offline are queued and sync once', async ({
  page,
  context,
  warehouse,
  floor,
  pick,
}) => {
  await goOffline(page);
  const batches = collectSyncBatches(context);
  await pick.scanMugs(3);
  await expect(getVisibleText(page, 'Offline · 3 queued actions')).toBeVisible();

  await goOnline(page);
  await waitUntilSent(page);
  expect(batches.map(batch => batch.length)).toEqual([3]);
  await pick.expectMugsBooked(3);
  await expectStock(warehouse, floor.mug, floor.shelfA, { qtyOnHand: 34 });
});

test('the sync sheet lists what a captive portal holds up, and Try now sends it', async ({
  page,
  pick,
}) => {
  await page.route('**/sync', route => route.fulfill({ contentType: 'text/html', body: 'Log in' }));
  await pick.scanMugs(2);
  await expect(getVisibleText(page, 'Offline · 2 queued actions')).toBeVisible();
  await openSyncSheet(page);
  await expect(getSheet(page).getByRole('listitem')).toContainText([
    /Stoneware mug/,
    /Stoneware mug/,
  ]);
  await expectAccessible(page);

  // The portal lets go between press and release, so no automatic retry can come first.
  await getButton(page, 'Try now').hover();
  await page.mouse.down();
  await page.unroute('**/sync');
  await page.mouse.up();
  await expect(getSheet(page)).toContainText('Everything is sent');
  await pick.expectMugsBooked(2);
});

test('an answer lost after the server committed doubles nothing', async ({ page, pick }) => {
  await page.route('**/sync', route => route.fetch().then(() => route.abort()));
  await pick.scanMugs(2);
  await pick.expectMugsBooked(2);
  await expect(getVisibleText(page, 'Offline · 2 queued actions')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await waitUntilSent(page);
  await pick.expectMugsBooked(2);
  await expect(getButton(page, /\b2\b.*open keypad$/)).toBeVisible();
});

test('a reload in the same moment as the verdict keeps the scan', async ({ page, floor, pick }) => {
  await getVerdict(page).evaluate(verdict => {
    const observer = new MutationObserver(() => window.location.reload());
    observer.observe(verdict.parentElement, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    // Neither the delayed database write nor the delayed request gets to run on this page.
    IDBObjectStore.prototype.put = () => new Promise(() => {});
    XMLHttpRequest.prototype.send = () => {};
  });
  await Promise.all([page.waitForEvent('load'), page.keyboard.type(`${floor.mug.barcode}\n`)]);
  await pick.expectMugsBooked(1);
});

test('an expired session returns to Sign-in and keeps the queue', async ({
  page,
  server,
  warehouse: { operator },
  pick,
}) => {
  await goOffline(page);
  await pick.scanMugs(2);
  await server.db
    .update(sessions)
    .set({ expiresAt: sql`now()` })
    .where(eq(sessions.userId, operator.id));
  await goOnline(page);
  await expect(page.getByLabel('Work e-mail')).toHaveValue(operator.email);
  await pick.expectMugsBooked(0);

  await signInWithCode(page, server, operator);
  await pick.expectMugsBooked(2);
});

test('someone else who signs in neither sees nor sends the queue', async ({
  page,
  context,
  server,
  warehouse,
  pick,
}) => {
  await goOffline(page);
  await pick.scanMugs(2);
  await tapButton(page, 'Back');
  await tapSignOut(page);
  await expect(getSheet(page)).toContainText('You have 2 queued actions.');
  await tapButton(getSheet(page), 'Sign out');
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  const batches = collectSyncBatches(context);
  await goOnline(page);

  // Signing in by code is followed by the offer of a passkey.
  await page.addLocatorHandler(getButton(page, 'Not now'), button => button.click());
  await signInWithCode(page, server, await warehouse.addUser('operator'));
  await expect(page.getByText('No tasks assigned.')).toBeVisible();
  await waitUntilSent(page);
  expect(batches).toEqual([]);

  await tapSignOut(page);
  await signInWithCode(page, server, warehouse.operator);
  await pick.expectMugsBooked(2);
});

test('two tabs share one queue and send it once', async ({ page, context, pick }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await waitForFlow(secondTab);
  await goOffline(page);
  const batches = collectSyncBatches(context);
  await pick.scanMugs(2);
  await expect(getVisibleText(secondTab, 'Offline · 2 queued actions')).toBeVisible();
  await pick.scanMugs(1, secondTab);
  await expect(getVisibleText(page, 'Offline · 3 queued actions')).toBeVisible();

  await goOnline(page);
  await Promise.all([page, secondTab].map(waitUntilSent));
  expect(batches.map(batch => batch.length)).toEqual([3]);
  await pick.expectMugsBooked(3);
});

test('a storage failure is shown at once, and the scan is still sent', async ({ page, pick }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await pick.scanMugs(1);
  await expect(getVisibleText(page, "This phone can't save your work")).toBeVisible();
  await pick.expectMugsBooked(1);
});
