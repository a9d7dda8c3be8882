import { getSheet } from '../support/controls.js';
import { expect, expectAccessible, signIn } from '../support/fixtures.js';
import { SMALL_PHONE_VIEWPORT } from '../support/viewports.js';
import { test } from './fixtures.js';
import { TOURS } from './tours.js';

const MIN_TOUCH_SIZE = 48;
const MIN_FLOW_TOUCH_SIZE = 56;

test.use({ viewport: SMALL_PHONE_VIEWPORT });

async function expectStepInViewport(page) {
  const parts = page.getByTestId(/^(instruction|scan-input|verdict)$/).filter({ visible: true });
  for (const part of await parts.all()) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
}

function listSmallTargets(page, minTouchSize) {
  return page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel ?? element.textContent),
      minTouchSize,
    );
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`every screen and sheet of ${name} is accessible and fits a small phone`, async ({
    page,
    warehouse,
    stockedFloor,
  }) => {
    await signIn(page, warehouse.operator, { settings: { scanMode: 'scanner' } });

    async function checkScreen({ hasNotice = false } = {}) {
      await expectAccessible(page);
      const hasSheet = (await getSheet(page).count()) > 0;
      const isFlow = !hasSheet && (await page.getByTestId('scan-input').count()) > 0;
      const minTouchSize = isFlow ? MIN_FLOW_TOUCH_SIZE : MIN_TOUCH_SIZE;
      expect(await listSmallTargets(page, minTouchSize)).toEqual([]);
      if (!hasNotice && !hasSheet) {
        await expectStepInViewport(page);
      }
    }

    const visit = (title, options) => test.step(title, () => checkScreen(options));
    await tour({ page, warehouse, floor: stockedFloor, visit });
  });
}
