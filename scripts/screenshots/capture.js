// `npm run screenshots`: retakes the README's pictures from the demo warehouse.
import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { OPERATOR, SUPERVISOR } from '../../dev/demo/people.js';
import { seedDemoWarehouse } from '../../dev/demo/seed.js';
import { users } from '../../server/db/schema/index.js';
import { toWallTime } from '../../src/utils/dates.js';
import {
  getInstruction,
  getTaskCard,
  getVerdict,
  scanCodes,
  startTask,
} from '../../test/e2e/operator/steps.js';
import { test } from '../../test/e2e/scanning/fakeCamera.js';
import { expectText, tapButton, tapCard } from '../../test/e2e/support/controls.js';
import { expect, signIn } from '../../test/e2e/support/fixtures.js';
import { WIDE_VIEWPORT } from '../../test/e2e/support/viewports.js';
import { createTestSession } from '../../test/support/warehouse.js';
import { createLabelPicture } from './labelPicture.js';

const OUTPUT_DIRECTORY = new URL('../../docs/screenshots/', import.meta.url);
const LOCAL_HOUR = 9;
const PICK = { type: 'pick', ref: 'SO-1042' };
const RECEIVE = { type: 'receive', ref: 'PO-2207' };

let supervisor;
let operator;

async function saveScreenshot(page, name) {
  await page.mouse.move(0, 0);
  await page.evaluate('document.fonts.ready');
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)));
}

async function showLabel(camera, sku) {
  await camera.showPicture(await createLabelPicture(supervisor, sku));
}

/** Puts the demo's due times in working hours, whenever the script runs. */
function findMorningTimeZone() {
  return Intl.supportedValuesOf('timeZone').find(
    timeZone => toWallTime(Date.now(), timeZone).getUTCHours() === LOCAL_HOUR,
  );
}

// Later pictures show the work that earlier ones did.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ server }) => {
  const warehouseId = await seedDemoWarehouse(server);
  async function createSession({ email }) {
    const [user] = await server.db.select().from(users).where(eq(users.email, email));
    return createTestSession(server, { userId: user.id, warehouseId });
  }
  supervisor = await createSession(SUPERVISOR);
  operator = await createSession(OPERATOR);
  await supervisor.patch('/warehouse', { timezone: findMorningTimeZone() });
});

test('pick-refused, pick and my-tasks', async ({ page, camera }) => {
  await signIn(page, operator);
  await startTask(page, PICK);
  await scanCodes(page, ['A-01-1', 'MUG-BL-350']);
  await showLabel(camera, 'MUG-GR-350');
  await expect(getVerdict(page)).toContainText('Wrong item');
  await saveScreenshot(page, 'pick-refused');

  await showLabel(camera, 'MUG-BL-350');
  await expect(getInstruction(page)).toContainText('A-03-2');
  await saveScreenshot(page, 'pick');

  await tapButton(page, 'Back');
  await expect(getTaskCard(page, PICK)).toBeVisible();
  await expectText(page, 'Synced');
  await saveScreenshot(page, 'my-tasks');
});

test('receive', async ({ page, camera }) => {
  await signIn(page, operator);
  await startTask(page, RECEIVE);
  await scanCodes(page, [...Array(4).fill('POT-TE-09'), ...Array(7).fill('VAS-BD-12')]);
  await showLabel(camera, 'VAS-BD-12');
  await expectText(page, '2 to go');
  await saveScreenshot(page, 'receive');
});

test('count-review', async ({ page }) => {
  await signIn(page, supervisor);
  await tapCard(page, 'Count · CC-0001');
  await expectText(page, 'Cereal bowl');
  await saveScreenshot(page, 'count-review');
});

test('task-board', async ({ page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await signIn(page, supervisor);
  await expectText(page, 'Pick · SO-1042');
  await expectText(page, 'lines to go');
  await saveScreenshot(page, 'task-board');
});
