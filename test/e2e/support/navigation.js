import { tapCard } from './controls.js';
import { signIn } from './signIn.js';

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function signInToTab(page, { supervisor }, tabName) {
  await signIn(page, supervisor);
  await openTab(page, tabName);
}

/** Signs the warehouse's supervisor in and opens the entry `title` of the More tab. */
export async function openFromMore(page, warehouse, title) {
  await signInToTab(page, warehouse, 'More');
  await tapCard(page, title);
}
