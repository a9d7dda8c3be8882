// Locators for the app's shared controls. `scope` is a page or a locator.
import { expect } from '@playwright/test';

/** A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope, name) {
  return getButton(scope, name).click();
}

/** Locates the card or menu row whose text starts with `title`. */
export function getCard(scope, title) {
  return getButton(scope, new RegExp(`^${title}`));
}

export function tapCard(scope, title) {
  return getCard(scope, title).click();
}

/** Locates the topmost sheet or dialog. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function chooseOption(page, name) {
  return getSheet(page).getByRole('radio', { name }).click();
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

/** Covered screens stay in the document, so only visible matches count. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function expectText(scope, text) {
  return expect(getVisibleText(scope, text).first()).toBeVisible();
}
