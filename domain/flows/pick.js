// Pick: the operator walks the lines in pick sequence, scanning the shelf and then the item.
// Stock leaves the shelf with each scan. A line can be skipped, and comes round again, or be
// reported short, which releases its reservation. A reusable tote can be scanned at any time.
import {
  describeAboveLineQuantity,
  describeFinishedLocation,
  describeTooMany,
  describeToteInUse,
  describeWrongItem,
  describeWrongKind,
  describeWrongLocation,
  describeWrongTote,
  formatCount,
  REFUSALS,
} from '../messages.js';
import { addQuantities, formatItemQuantity, subtractQuantities } from '../quantities.js';
import { findLineBlocker, isFrozen } from './blockers.js';
import { findCurrentLine, findLineAfter, findLineAfterSkip, getLinePrompt } from './lineOrder.js';
import {
  findLine,
  getLineProgress,
  getRemainingQuantity,
  isOpenLine,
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

function isLineFrozen(task, line, asOf) {
  return isFrozen(task, { itemId: line.itemId, locationId: line.fromLocationId, asOf });
}

/** The scanned location stays confirmed only if `line` is on it too. */
function moveToLine(task, line) {
  const { locationId } = task.cursor;
  const isSameLocation = line !== undefined && line.fromLocationId === locationId;
  return moveCursor(task, {
    lineId: line?.id ?? null,
    locationId: isSameLocation ? locationId : null,
  });
}

function getStep(task, line) {
  if (task.cursor.locationId !== line.fromLocationId) {
    return 'location';
  }
  return line.scanned ? 'quantity' : 'item';
}

function getPrompt(task) {
  const progress = getLineProgress(task);
  const toteCode = task.details.reusableToteCode ?? task.details.toteCode;
  const line = findCurrentLine(task);
  if (!line) {
    return { step: 'finish', toteCode, progress };
  }
  const location = task.locations[line.fromLocationId];
  const step = getStep(task, line);
  return {
    ...getLinePrompt(task, line),
    step,
    expectedKind: step === 'location' ? 'location' : 'item',
    expectedCode: step === 'location' ? location.code : task.items[line.itemId].sku,
    location,
    qtyShort: getRemainingQuantity(line),
    toteCode,
    progress,
    finishBlocker: `${formatCount(progress.total - progress.done, 'line')} still to pick`,
  };
}

function listOpenLinesAt(task, locationId) {
  return task.lines.filter(line => line.fromLocationId === locationId && isOpenLine(line));
}

function scanTote(task, tote) {
  if (tote.id !== null && tote.id !== task.sourceId) {
    return refuseAction(task, describeToteInUse(tote));
  }
  // Another tote would free the one that still holds the goods of the first pick.
  const { isRemainder, reusableToteCode: heldToteCode } = task.details;
  if (isRemainder && heldToteCode && tote.code !== heldToteCode) {
    return refuseAction(task, describeWrongTote(tote, heldToteCode));
  }
  const reusableToteCode = tote.code === task.details.toteCode ? null : tote.code;
  const nextTask = { ...task, details: { ...task.details, reusableToteCode } };
  return acceptAction(nextTask, { message: `Picking into ${tote.code}` });
}

function scanLocation(task, location, { line: currentLine, location: expectedLocation }) {
  const linesHere = listOpenLinesAt(task, location.id);
  if (linesHere.length === 0) {
    const isFinished = !currentLine || task.lines.some(line => line.fromLocationId === location.id);
    const describeRefusal = isFinished ? describeFinishedLocation : describeWrongLocation;
    return refuseAction(task, describeRefusal(location, expectedLocation));
  }
  const line = linesHere.includes(currentLine)
    ? currentLine
    : (linesHere.find(candidate => !findLineBlocker(task, candidate)) ?? linesHere[0]);
  const cursor = { lineId: line.id, locationId: location.id, lastLocationId: location.id };
  return acceptAction(moveCursor(task, cursor), { message: `At ${location.code}` });
}

/**
 * Only the current line takes an item, with two exceptions at the shelf scanned last: the line
 * that the phone chose, and a blocked line, which neither hides its neighbours nor passes as a
 * wrong item.
 */
function findLineForItem(task, action, item, currentLine) {
  const { locationId, lastLocationId } = task.cursor;
  const itemLines = listOpenLinesAt(task, locationId ?? lastLocationId).filter(
    line => line.itemId === item.id,
  );
  if (action.lineId) {
    return itemLines.find(line => line.id === action.lineId);
  }
  if (locationId && itemLines.includes(currentLine)) {
    return currentLine;
  }
  return locationId && findLineBlocker(task, currentLine)
    ? itemLines[0]
    : itemLines.find(line => findLineBlocker(task, line));
}

function setPickedTotal(task, line, qtyDone, partialMessage) {
  const pickedLine = setLineTotal(line, qtyDone);
  const pickedTask = replaceLines(task, [pickedLine]);
  if (isOpenLine(pickedLine)) {
    return acceptAction(moveToLine(pickedTask, line), { message: partialMessage, lineId: line.id });
  }
  const lineNumber = task.lines.indexOf(line) + 1;
  const message = `Line ${lineNumber} picked: ${formatItemQuantity(qtyDone, task.items[line.itemId])}`;
  const nextTask = moveToLine(pickedTask, findLineAfter(pickedTask, line.id));
  return acceptAction(nextTask, { message, lineId: line.id });
}

function scanItem(task, action, item, prompt) {
  const line = findLineForItem(task, action, item, prompt.line);
  if (!line && prompt.step === 'location') {
    return refuseAction(task, describeWrongKind(item, prompt));
  }
  if (!line) {
    return refuseAction(task, describeWrongItem(item, task.items[prompt.line.itemId]));
  }
  const qty = getScanQuantity(action, item);
  const qtyRemaining = getRemainingQuantity(line);
  if (qty > qtyRemaining) {
    const refusal = describeTooMany({ item, qtyRemaining, packQty: item.packQty });
    return refuseAction(task, { ...refusal, lineId: line.id });
  }
  return setPickedTotal(
    task,
    line,
    addQuantities(line.qtyDone, qty),
    formatAddedQuantity(qty, item),
  );
}

function applyScan(task, action, entry) {
  if (entry.kind === 'tote') {
    return scanTote(task, entry);
  }
  const phoneLine = action.lineId && findLine(task, action.lineId);
  if (phoneLine && !isOpenLine(phoneLine)) {
    return refuseAction(task, REFUSALS.lineCut);
  }
  const prompt = getPrompt(task);
  if (entry.kind === 'location') {
    return scanLocation(task, entry, prompt);
  }
  if (prompt.line && entry.kind === 'item') {
    return scanItem(task, action, entry, prompt);
  }
  return refuseAction(task, describeWrongKind(entry, prompt));
}

function applyQuantity(task, { qty }, line) {
  if (qty > line.qtyTarget) {
    return refuseAction(task, describeAboveLineQuantity(line.qtyTarget));
  }
  return setPickedTotal(
    task,
    line,
    qty,
    `Picked ${formatItemQuantity(qty, task.items[line.itemId])}`,
  );
}

function applyShort(task, { reason }, line) {
  const qty = getRemainingQuantity(line);
  const closedTask = replaceLines(task, [{ ...line, status: 'short', reason }]);
  return acceptAction(
    moveToLine(closedTask, findLineAfter(closedTask, line.id)),
    { message: `Short by ${formatItemQuantity(qty, task.items[line.itemId])}`, lineId: line.id },
    [createDiscrepancyEffect('short_pick', line, { qty, reason })],
  );
}

function applySkip(task, action) {
  const nextTask = moveToLine(task, findLineAfterSkip(task, action.lineId));
  return acceptAction(nextTask, { message: 'Line skipped for now' });
}

function applyFinish(task) {
  return acceptAction(task, { message: `${task.ref} picked` });
}

/**
 * Derives the stock movement from how a line changed, so that a scan, a keyed quantity, a short
 * pick and an undo all obey the freeze and book stock in the same way.
 */
function applyLineChange(task, action, outcome, { before, after }) {
  const qty = subtractQuantities(before.qtyDone, after.qtyDone);
  if (qty !== 0 && isLineFrozen(task, before, action.asOf)) {
    return refuseAction(task, { ...REFUSALS.frozenPick, lineId: before.id });
  }
  const movement = createMovementEffect({
    itemId: before.itemId,
    locationId: before.fromLocationId,
    qty,
    reservedQty: subtractQuantities(getRemainingQuantity(after), getRemainingQuantity(before)),
    reason: 'pick',
  });
  return { ...outcome, effects: [...outcome.effects, movement] };
}

export const pickFlow = {
  getPrompt,
  applyScan,
  applyQuantity,
  applyShort,
  applySkip,
  applyFinish,
  applyLineChange,
};
