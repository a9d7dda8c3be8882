// Put-away: the operator takes goods from staging, scans the item and then the shelf. The shelf
// scan places the whole line, or the part keyed first, which then becomes a line of its own.
// Another shelf needs an override with a reason. Stock moves to the shelves at Finish; goods
// missing from staging are written off at once.
import {
  describeAboveLineQuantity,
  describeItemNotToPutAway,
  describeUnusableLocation,
  describeWrongKind,
  describeWrongLocation,
  formatCount,
  REFUSALS,
} from '../messages.js';
import { formatItemQuantity, subtractQuantities } from '../quantities.js';
import { isFrozen } from './blockers.js';
import { findCurrentLine, findLineAfter, findLineAfterSkip, getLinePrompt } from './lineOrder.js';
import { appendLine, getLineProgress, isOpenLine, moveCursor, replaceLines } from './lines.js';
import {
  acceptAction,
  createDiscrepancyEffect,
  createMovementEffect,
  refuseAction,
} from './outcomes.js';

/** Lists the movements that take every placed line from staging to its shelf. */
export function listPlacementMovements(task) {
  return task.lines
    .filter(line => line.status === 'done')
    .flatMap(({ itemId, fromLocationId, toLocationId, qtyDone }) => [
      { itemId, locationId: fromLocationId, qty: -qtyDone, reason: 'putaway' },
      { itemId, locationId: toLocationId, qty: qtyDone, reason: 'putaway' },
    ]);
}

function isLineChosen(task, line) {
  return Boolean(task.cursor.itemScanned) && task.cursor.lineId === line.id;
}

function getQuantityToPlace(task, line) {
  return (isLineChosen(task, line) && task.cursor.qty) || line.qtyTarget;
}

/** The whole line or, if its quantity was lowered, only the difference. */
function getShortQuantity(task, line) {
  return subtractQuantities(line.qtyTarget, getQuantityToPlace(task, line)) || line.qtyTarget;
}

function moveToLine(task, line, { itemScanned = false } = {}) {
  return moveCursor(task, { lineId: line?.id ?? null, itemScanned, qty: null });
}

function getPrompt(task) {
  const progress = getLineProgress(task);
  const line = findCurrentLine(task);
  if (!line) {
    return { step: 'finish', progress };
  }
  const location = task.locations[line.toLocationId];
  const step = isLineChosen(task, line) ? 'location' : 'item';
  return {
    ...getLinePrompt(task, line),
    step,
    expectedKind: step,
    expectedCode: step === 'location' ? location.code : task.items[line.itemId].sku,
    location,
    qtyToPlace: getQuantityToPlace(task, line),
    qtyShort: getShortQuantity(task, line),
    progress,
    finishBlocker: `${formatCount(progress.total - progress.done, 'line')} still to place`,
  };
}

/** Closes `qty` of `line` with `fields`. A part becomes a new line, and the rest stays chosen. */
function closeQuantity(task, { line, qty, newLineId, fields }) {
  if (qty === line.qtyTarget) {
    const closedTask = replaceLines(task, [{ ...line, ...fields }]);
    return moveToLine(closedTask, findLineAfter(closedTask, line.id));
  }
  const rest = { ...line, qtyTarget: subtractQuantities(line.qtyTarget, qty) };
  const part = { ...line, ...fields, id: newLineId, qtyTarget: qty };
  return moveToLine(appendLine(replaceLines(task, [rest]), part), rest, { itemScanned: true });
}

function chooseLine(task, action, item, currentLine) {
  const itemLines = task.lines.filter(line => line.itemId === item.id && isOpenLine(line));
  const line = itemLines.find(({ id }) => id === (action.lineId ?? currentLine.id)) ?? itemLines[0];
  if (!line) {
    return refuseAction(task, describeItemNotToPutAway(item, task.items[currentLine.itemId]));
  }
  const nextTask = moveToLine(replaceLines(task, [{ ...line, scanned: true }]), line, {
    itemScanned: true,
  });
  const message = `Take ${item.name} to ${task.locations[line.toLocationId].code}`;
  return acceptAction(nextTask, { message, lineId: line.id });
}

function findPlacementRefusal(task, action, location, line) {
  // The phone placed another line, so its item scan was refused before this one arrived.
  if (action.lineId && action.lineId !== line.id) {
    return REFUSALS.lineClosed;
  }
  if (location.zone !== 'storage' || !location.active) {
    return describeUnusableLocation(location);
  }
  if (isFrozen(task, { itemId: line.itemId, locationId: location.id, asOf: action.asOf })) {
    return REFUSALS.frozenShelf;
  }
  if (location.id !== line.toLocationId && !action.overrideReason) {
    return {
      ...describeWrongLocation(location, task.locations[line.toLocationId]),
      canOverride: true,
    };
  }
  return null;
}

function addLocation(task, { id, code, zone, active }) {
  const location = { id, code, barcode: code, zone, active };
  return task.locations[id] ? task : { ...task, locations: { ...task.locations, [id]: location } };
}

function placeLine(task, action, location, line) {
  const refusal = findPlacementRefusal(task, action, location, line);
  if (refusal) {
    return refuseAction(task, { ...refusal, lineId: line.id });
  }
  const qty = getQuantityToPlace(task, line);
  const reason = location.id === line.toLocationId ? null : action.overrideReason;
  const fields = { toLocationId: location.id, qtyDone: qty, status: 'done', reason };
  const nextTask = closeQuantity(addLocation(task, location), {
    line,
    qty,
    newLineId: action.uuid,
    fields,
  });
  const details = { suggestedLocationCode: task.locations[line.toLocationId].code };
  const effects = reason
    ? [createDiscrepancyEffect('override', line, { locationId: location.id, qty, reason, details })]
    : [];
  const message = `${formatItemQuantity(qty, task.items[line.itemId])} placed on ${location.code}`;
  return acceptAction(nextTask, { message, lineId: line.id }, effects);
}

function applyScan(task, action, entry) {
  const prompt = getPrompt(task);
  if (prompt.line && entry.kind === 'item') {
    return chooseLine(task, action, entry, prompt.line);
  }
  if (prompt.step === 'location' && entry.kind === 'location') {
    return placeLine(task, action, entry, prompt.line);
  }
  return refuseAction(task, describeWrongKind(entry, prompt));
}

function applyQuantity(task, { qty }, line) {
  if (!isLineChosen(task, line)) {
    return refuseAction(task, isOpenLine(line) ? REFUSALS.scanItemFirst : REFUSALS.lineClosed);
  }
  if (qty === 0) {
    return refuseAction(task, REFUSALS.zeroQuantity);
  }
  if (qty > line.qtyTarget) {
    return refuseAction(task, describeAboveLineQuantity(line.qtyTarget));
  }
  const message = `Placing ${formatItemQuantity(qty, task.items[line.itemId])}`;
  return acceptAction(moveCursor(task, { qty }), { message, lineId: line.id });
}

function applyShort(task, { uuid, reason }, line) {
  const qty = getShortQuantity(task, line);
  const { itemId, fromLocationId: locationId } = line;
  return acceptAction(
    closeQuantity(task, { line, qty, newLineId: uuid, fields: { status: 'short', reason } }),
    { message: `${formatItemQuantity(qty, task.items[itemId])} reported missing`, lineId: line.id },
    [
      createMovementEffect({ itemId, locationId, qty: -qty, reason: 'write_off' }),
      createDiscrepancyEffect('short', line, { locationId, qty, reason }),
    ],
  );
}

function applySkip(task, action) {
  const nextTask = moveToLine(task, findLineAfterSkip(task, action.lineId));
  return acceptAction(nextTask, { message: 'Line skipped for now' });
}

function applyFinish(task) {
  const effects = listPlacementMovements(task).map(createMovementEffect);
  return acceptAction(task, { message: `${task.ref} put away` }, effects);
}

export const putawayFlow = {
  getPrompt,
  applyScan,
  applyQuantity,
  applyShort,
  applySkip,
  applyFinish,
};
