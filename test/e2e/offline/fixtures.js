import { releasePick } from '../../support/scenarios.js';
import { test as base } from '../operator/fixtures.js';
import { getButton, getSheet, tapButton } from '../support/controls.js';
import { expect, scanCode } from '../support/fixtures.js';

export const test = base.extend({
  /** A pick of 5 mugs and 1 towel, open at the mugs' shelf, with nothing queued. */
  pick: async ({ page, warehouse, stockedFloor: { mug, towel, shelfA }, openFlow }, provide) => {
    const task = await openFlow(
      await releasePick(warehouse, [
        [mug, 5],
        [towel, 1],
      ]),
    );
    await scanCode(page, shelfA.barcode);
    await waitUntilSent(page);
    await provide({
      ...task,
      async scanMugs(count, tab = page) {
        for (let index = 0; index < count; index += 1) {
          await scanCode(tab, mug.barcode);
        }
      },
      /** Waits until the server has booked exactly `count` mugs, from exactly as many scans. */
      async expectMugsBooked(count) {
        const getTask = () => warehouse.supervisor.get(`/tasks/${task.id}`);
        await expect.poll(async () => (await getTask()).lines[0].qtyDone).toBe(count);
        const { data: scans } = await warehouse.supervisor.get(`/tasks/${task.id}/scans`);
        expect(scans.filter(({ code }) => code === mug.barcode)).toHaveLength(count);
      },
    });
  },
});

export function openSyncSheet(page) {
  return tapButton(page, /^Sync status/);
}

export async function waitUntilSent(page) {
  await openSyncSheet(page);
  await expect(getSheet(page)).toContainText('Everything is sent');
  await tapButton(getSheet(page), 'Close');
}

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(getButton(page, 'Sync status: Offline')).toBeVisible();
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

/** Resolves once the whole build is cached. The test must allow service workers. */
export function waitForServiceWorker(page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
