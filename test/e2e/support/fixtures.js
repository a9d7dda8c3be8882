import { expect, test as base } from '@playwright/test';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { collectPageErrors } from './pageErrors.js';

export { expect };
export { expectAccessible } from './accessibility.js';
export { signIn } from './signIn.js';

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: process.env.E2E_WEB_ROOT });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  warehouse: async ({ server }, provide) => provide(await createTestWarehouse(server)),

  /** A RegExp for console errors that the test provokes on purpose. */
  allowedErrorPattern: [null, { option: true }],

  context: async ({ context, allowedErrorPattern }, provide) => {
    const errors = collectPageErrors(context, allowedErrorPattern);
    await provide(context);
    expect(errors, 'errors logged by the page').toEqual([]);
  },

  /** Opens a page in a new browser context, with storage of its own. */
  openDevice: async ({ browser, allowedErrorPattern }, provide) => {
    const devices = [];
    await provide(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      devices.push({ context, errors: collectPageErrors(context, allowedErrorPattern) });
      return context.newPage();
    });
    await Promise.all(devices.map(device => device.context.close()));
    const errors = devices.flatMap(device => device.errors);
    expect(errors, 'errors logged by the other devices').toEqual([]);
  },
});

/** Sends `code` as a keyboard-style scanner does: a burst of keystrokes, then Enter. */
export async function scanCode(page, code) {
  // keyboard.type() awaits each key, which on a busy machine is as slow as a person typing.
  const keys = [...code, 'Enter'];
  await Promise.all(keys.flatMap(key => [page.keyboard.down(key), page.keyboard.up(key)]));
}
