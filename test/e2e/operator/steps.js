// What an operator does on the screens, for any test that needs work done through them.
import { TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { getSheet, tapButton } from '../support/controls.js';
import { expect, scanCode } from '../support/fixtures.js';

export function getVerdict(page) {
  return page.getByTestId('verdict');
}

export function getInstruction(page) {
  return page.getByTestId('instruction');
}

/** Locates the card of `task`, which is `{type, ref}`, on My Tasks or the done screen. */
export function getTaskCard(page, task) {
  const title = page.getByText(`${TASK_TYPE_LABELS[task.type]} · ${task.ref}`, { exact: true });
  return page.getByRole('button').filter({ has: title });
}

/** Waits until a flow is on screen and takes scans, also after a reload. */
export async function waitForFlow(page) {
  await expect(page.getByTestId('scan-input')).toBeAttached();
}

/** Opens `task` from its card and starts or continues it. */
export async function startTask(page, task) {
  await getTaskCard(page, task).click();
  await tapButton(page, /^(Start|Continue)$/);
  await waitForFlow(page);
}

export async function scanCodes(page, codes) {
  for (const code of codes) {
    await scanCode(page, code);
  }
}

/** Keys `value` on the open keypad and submits it. */
export async function keyNumber(page, value) {
  for (const character of String(value)) {
    await tapButton(getSheet(page), character === '.' ? 'Decimal point' : character);
  }
  await tapButton(getSheet(page), /^(Save|Add)$/);
}

/** Keys the total of the line that shows a stepper. */
export async function keyQuantity(page, qty) {
  await tapButton(page, /open keypad$/);
  await keyNumber(page, qty);
}

/** Chooses the chip `reason` in the open sheet and taps `submitLabel`. */
export async function submitReason(page, reason, submitLabel) {
  await getSheet(page).getByRole('radio', { name: reason }).first().click();
  await tapButton(getSheet(page), submitLabel);
}

export async function reportProblem(page, reason) {
  await tapButton(page, 'Report a problem');
  await submitReason(page, reason, 'Send report');
}

/** Accepts the location that a put-away has just refused. */
export async function overrideLocation(page, reason = 'Location full') {
  await tapButton(page, 'Override');
  await submitReason(page, reason, 'Place here');
}

export async function weighParcel(page, weightKg, parcelNumber = 1) {
  await tapButton(page, new RegExp(`^Parcel ${parcelNumber} weight`));
  await keyNumber(page, weightKg);
}

export async function waitForDoneScreen(page) {
  await expect(page.getByTestId('task-summary')).toBeVisible();
}

/** Finishes a put-away, a pick, a weighed pack, a count, or a receipt with no variance. */
export async function finishTask(page) {
  await tapButton(page, /^(Finish|Pack|Submit)$/);
  await waitForDoneScreen(page);
}

/** Finishes a receipt whose variances all take `reason`. */
export async function finishReceipt(page, reason = 'Not delivered') {
  await tapButton(page, 'Finish');
  await submitReason(page, reason, 'Finish receipt');
  await waitForDoneScreen(page);
}

export async function confirmHandover(page, receiverName) {
  await tapButton(page, /^Hand over \d+ parcel/);
  await page.getByLabel("Receiver's name").fill(receiverName);
  await tapButton(page, 'Confirm handover');
  await waitForDoneScreen(page);
}
