import { expect } from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page) {
  const { violations } = await page.evaluate(
    tags => window.axe.run({ runOnly: tags, resultTypes: ['violations'] }),
    WCAG_AA_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Asserts that axe-core finds no WCAG AA violation. Polls, since a fade lowers contrast. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  await expect.poll(() => listViolations(page)).toEqual([]);
}
