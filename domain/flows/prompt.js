// What a screen needs to know to draw a task. Screens hold no rules of their own.
import { NEEDS_SUPERVISOR } from '../messages.js';
import { isMeasuredUnit, SMALLEST_QUANTITY } from '../quantities.js';
import { findFinishConflict } from './blockers.js';
import { FLOWS } from './flows.js';
import { findLine, getRemainingQuantity } from './lines.js';
import { resolveScan } from './scans.js';
import { stepTask } from './step.js';

/**
 * Says what to do next. Every prompt has `step`, `progress`, `finishBlocker` and `undoUuid`;
 * `expectedKind`, `line`, `item` and the flow's own fields are present where they apply.
 */
export function getPrompt(task) {
  const prompt = FLOWS[task.type].getPrompt(task);
  return {
    ...prompt,
    item: prompt.line && task.items[prompt.line.itemId],
    finishBlocker: findFinishConflict(task) ? NEEDS_SUPERVISOR : (prompt.finishBlocker ?? null),
    undoUuid: task.cursor.undo?.uuid ?? null,
  };
}

/** Returns why the task cannot be started yet, or null. */
export function findStartBlocker(task) {
  const { verdict } = stepTask(task, { type: 'start' });
  return verdict.result === 'ok' ? null : verdict.message;
}

export function getOpenConflict(task) {
  return task.conflicts.find(conflict => !conflict.resolved) ?? null;
}

/**
 * Returns `{item, qtyRemaining}` if `code` is a measured item that the task would take, so the
 * phone must ask for the scan's `qty` first; else null. `qtyRemaining` is null on a count.
 */
export function findAmountRequest(task, code, findCode) {
  const item = resolveScan(task, code, findCode);
  // A put-away scan only chooses the line, and a pack barcode carries its own amount.
  if (
    task.type === 'putaway' ||
    item?.kind !== 'item' ||
    item.packQty !== 1 ||
    !isMeasuredUnit(item.unit)
  ) {
    return null;
  }
  const trialScan = { type: 'scan', uuid: 'trial', code, qty: SMALLEST_QUANTITY };
  const { verdict } = stepTask(task, trialScan, findCode);
  if (verdict.result !== 'ok') {
    return null;
  }
  const qtyRemaining =
    task.type === 'count' ? null : getRemainingQuantity(findLine(task, verdict.lineId));
  return { item, qtyRemaining };
}
