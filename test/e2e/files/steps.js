import { signIn } from '../support/fixtures.js';

/** Taps the card or menu row whose text starts with `title`. */
export function tapRow(page, title) {
  return getRow(page, title).click();
}

export function getRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function openFromMore(page, supervisor, title) {
  await signIn(page, supervisor);
  await page.getByRole('tab', { name: 'More' }).click();
  await tapRow(page, title);
}
