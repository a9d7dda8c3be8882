// Receive: the operator scans a delivery at the dock, in any order, against its purchase order.
// Up to 110% of a line is taken. Nothing is booked until Finish, which needs a reason for every
// line that is short or over and puts the goods into staging.
import {
  describeItemNotOnOrder,
  describeOverCap,
  describeUnfinished,
  describeWrongKind,
} from '../messages.js';
import {
  floorQuantity,
  formatItemQuantity,
  multiplyQuantities,
  subtractQuantities,
  sumQuantities,
} from '../quantities.js';
import {
  fillLines,
  findLine,
  getLineProgress,
  moveCursor,
  replaceLines,
  setLineTotal,
} from './lines.js';
import {
  acceptAction,
  createDiscrepancyEffect,
  createMovementEffect,
  refuseAction,
} from './outcomes.js';
import { formatAddedQuantity, getScanQuantity } from './scans.js';

const OVER_RECEIPT_CAP = 1.1;

/** Returns the most that all receipts of an order line may add up to. */
export function getReceiptLimit(qtyExpected, unit) {
  return floorQuantity(multiplyQuantities(qtyExpected, OVER_RECEIPT_CAP), unit);
}

/** Lists the lines that need a reason at Finish. `variance` is negative when short. */
export function listVariances(task) {
  return task.lines
    .filter(line => line.qtyDone !== line.qtyTarget)
    .map(line => ({ line, variance: subtractQuantities(line.qtyDone, line.qtyTarget) }));
}

function getPrompt(task) {
  const line = findLine(task, task.cursor.lineId);
  return {
    step: 'item',
    expectedKind: 'item',
    line,
    maxQty: line?.qtyLimit,
    progress: getLineProgress(task),
  };
}

function applyScan(task, action, entry) {
  if (entry.kind !== 'item') {
    return refuseAction(task, describeWrongKind(entry, getPrompt(task)));
  }
  const itemLines = task.lines.filter(line => line.itemId === entry.id);
  if (itemLines.length === 0) {
    return refuseAction(task, describeItemNotOnOrder(entry, task));
  }
  // Every line of the item reaches its expected quantity before any of them goes over.
  const qty = getScanQuantity(action, entry);
  const expected = fillLines(itemLines, qty, 'qtyTarget');
  const over = fillLines(expected.lines, expected.qtyLeft, 'qtyLimit');
  if (over.qtyLeft > 0) {
    const qtyLimit = sumQuantities(itemLines.map(line => line.qtyLimit));
    return refuseAction(task, describeOverCap({ item: entry, qtyLimit, packQty: entry.packQty }));
  }
  const lineId = (over.lastFilledLine ?? expected.lastFilledLine).id;
  const nextTask = moveCursor(replaceLines(task, over.lines), { lineId });
  return acceptAction(nextTask, { message: formatAddedQuantity(qty, entry), lineId });
}

function applyQuantity(task, { qty }, line) {
  const item = task.items[line.itemId];
  if (qty > line.qtyLimit) {
    return refuseAction(task, describeOverCap({ item, qtyLimit: line.qtyLimit }));
  }
  const nextTask = moveCursor(replaceLines(task, [setLineTotal(line, qty)]), { lineId: line.id });
  return acceptAction(nextTask, {
    message: `Received ${formatItemQuantity(qty, item)}`,
    lineId: line.id,
  });
}

function applyFinish(task, { reasons = [] }) {
  const reasonByLineId = new Map(reasons.map(({ lineId, reason }) => [lineId, reason]));
  const variances = listVariances(task);
  const unexplained = variances.find(({ line }) => !reasonByLineId.get(line.id));
  if (unexplained) {
    const { name } = task.items[unexplained.line.itemId];
    const direction = unexplained.variance < 0 ? 'short' : 'over';
    return refuseAction(task, describeUnfinished(`Give a reason why ${name} is ${direction}.`));
  }
  const discrepancies = variances.map(({ line, variance }) =>
    createDiscrepancyEffect(variance < 0 ? 'short' : 'over', line, {
      qty: Math.abs(variance),
      reason: reasonByLineId.get(line.id),
    }),
  );
  const movements = task.lines
    .filter(line => line.qtyDone > 0)
    .map(({ itemId, toLocationId, qtyDone }) =>
      createMovementEffect({ itemId, locationId: toLocationId, qty: qtyDone, reason: 'receipt' }),
    );
  const explainedLines = variances.map(({ line, variance }) => ({
    ...line,
    reason: reasonByLineId.get(line.id),
    status: variance < 0 ? 'short' : 'done',
  }));
  const verdict = { message: `${task.ref} received` };
  return acceptAction(replaceLines(task, explainedLines), verdict, [
    ...movements,
    ...discrepancies,
  ]);
}

export const receiveFlow = { getPrompt, applyScan, applyQuantity, applyFinish };
