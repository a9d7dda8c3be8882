import { stockWarehouse } from '../../support/supervisorScenarios.js';
import { expect, signIn, test as base } from '../support/fixtures.js';

export { expect };
export { expectAccessible, scanCode, signIn } from '../support/fixtures.js';

export const test = base.extend({
  warehouse: async ({ warehouse }, provide) => provide(await stockWarehouse(warehouse)),
});

/** Presses the button of `scope`, a page or a locator, whose name is or matches `name`. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Returns the topmost sheet or dialog. */
export function getDialog(page) {
  return page.getByRole('dialog').last();
}

/** Returns the list card whose text starts with `title`. */
export function getCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Returns the card of a line, with its quantities. */
export function getLine(scope, itemName) {
  return scope.getByRole('group', { name: itemName, exact: true });
}

export function chooseOption(page, name) {
  return getDialog(page).getByRole('radio', { name }).click();
}

export async function chooseAssignee(page, name) {
  await pressButton(page, /^Assign to:/);
  await chooseOption(page, name);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function signInToTab(page, { supervisor }, tabName) {
  await signIn(page, supervisor);
  await openTab(page, tabName);
}

/** Covered screens stay in the document, so this looks only at what is visible. */
export function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
