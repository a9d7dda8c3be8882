import { chooseOption, tapButton } from '../support/controls.js';

/** Returns the card of a line, with its quantities. */
export function getLine(scope, itemName) {
  return scope.getByRole('group', { name: itemName, exact: true });
}

export async function chooseAssignee(page, name) {
  await tapButton(page, /^Assign to:/);
  await chooseOption(page, name);
}
