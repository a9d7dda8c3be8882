// Count: the operator scans a shelf and then what is on it. The task holds no system quantity.
// A line that was not counted is not zero, so Submit waits for a figure or "None here" on each.
// When whole locations are counted, an item that was not expected adds a line.
import {
  describeInactiveItem,
  describeNotInCount,
  describeQuantityFault,
  describeWrongKind,
  formatCount,
} from '../messages.js';
import { addQuantities, findQuantityFault, formatItemQuantity } from '../quantities.js';
import {
  appendLine,
  createLine,
  findLine,
  getLineProgress,
  isOpenLine,
  moveCursor,
  replaceLines,
} from './lines.js';
import { acceptAction, refuseAction } from './outcomes.js';
import { formatAddedQuantity, getScanQuantity } from './scans.js';

/**
 * Returns the next shelf after the last one left that has uncounted lines, or has no lines and
 * has not been scanned yet. It wraps round, so that last shelf comes last.
 */
function findNextLocationId(task) {
  const { locationId, lastLocationId, emptyLocationIds = [] } = task.cursor;
  const { locationIds } = task.details;
  const finishedIds = new Set([
    ...emptyLocationIds,
    ...task.lines.map(line => line.fromLocationId),
  ]);
  task.lines.filter(isOpenLine).forEach(line => finishedIds.delete(line.fromLocationId));
  const startIndex = locationIds.indexOf(locationId ?? lastLocationId) + 1;
  return [...locationIds.slice(startIndex), ...locationIds.slice(0, startIndex)].find(
    id => id !== locationId && !finishedIds.has(id),
  );
}

function getPrompt(task) {
  const progress = getLineProgress(task);
  const openCount = progress.total - progress.done;
  const nextLocationId = findNextLocationId(task);
  const locationId = task.cursor.locationId ?? nextLocationId;
  const prompt = {
    location: task.locations[locationId],
    locationNumber: task.details.locationIds.indexOf(locationId) + 1,
    locationCount: task.details.locationIds.length,
    locationLines: task.lines.filter(line => line.fromLocationId === locationId),
    progress,
    finishBlocker: openCount > 0 ? `${formatCount(openCount, 'line')} still to count` : null,
  };
  if (task.cursor.locationId) {
    const line = findLine(task, task.cursor.lineId);
    return {
      ...prompt,
      step: 'items',
      expectedKind: 'item',
      line,
      nextLocation: task.locations[nextLocationId],
    };
  }
  const step = locationId ? 'location' : 'submit';
  return { ...prompt, step, expectedKind: 'location', expectedCode: prompt.location?.code };
}

function scanLocation(task, location) {
  if (!task.details.locationIds.includes(location.id)) {
    return refuseAction(task, describeNotInCount(location));
  }
  const emptyLocationIds = new Set(task.cursor.emptyLocationIds);
  if (!task.lines.some(line => line.fromLocationId === location.id)) {
    emptyLocationIds.add(location.id);
  }
  const cursor = { locationId: location.id, lineId: null, emptyLocationIds: [...emptyLocationIds] };
  return acceptAction(moveCursor(task, cursor), { message: `Counting ${location.code}` });
}

function addUnexpectedLine(task, lineId, { id, sku, name, unit, active }) {
  const item = { id, sku, name, unit, barcode: sku, barcodes: [], active };
  const items = task.items[id] ? task.items : { ...task.items, [id]: item };
  const line = createLine({ id: lineId, itemId: id, fromLocationId: task.cursor.locationId });
  return appendLine({ ...task, items }, line);
}

function scanItem(task, action, item) {
  const knownLine = task.lines.find(
    line => line.itemId === item.id && line.fromLocationId === task.cursor.locationId,
  );
  if (!knownLine && !task.details.wholeLocations) {
    return refuseAction(task, describeNotInCount(item));
  }
  if (!knownLine && !item.active) {
    return refuseAction(task, describeInactiveItem(item));
  }
  const qty = getScanQuantity(action, item);
  const qtyDone = addQuantities(knownLine?.qtyDone ?? 0, qty);
  const fault = findQuantityFault(qtyDone, item.unit);
  if (fault) {
    return refuseAction(task, describeQuantityFault(fault));
  }
  const lineId = knownLine?.id ?? action.uuid;
  const taskWithLine = knownLine ? task : addUnexpectedLine(task, lineId, item);
  const line = { ...findLine(taskWithLine, lineId), qtyDone, status: 'done', scanned: true };
  const nextTask = moveCursor(replaceLines(taskWithLine, [line]), { lineId });
  return acceptAction(nextTask, { message: formatAddedQuantity(qty, item), lineId });
}

function applyScan(task, action, entry) {
  if (entry.kind === 'location') {
    return scanLocation(task, entry);
  }
  if (entry.kind === 'item' && task.cursor.locationId) {
    return scanItem(task, action, entry);
  }
  return refuseAction(task, describeWrongKind(entry, getPrompt(task)));
}

function applyQuantity(task, { qty }, line) {
  const item = task.items[line.itemId];
  const message = qty === 0 ? `No ${item.name} here` : `Counted ${formatItemQuantity(qty, item)}`;
  const nextTask = replaceLines(task, [{ ...line, qtyDone: qty, status: 'done' }]);
  return acceptAction(nextTask, { message, lineId: line.id });
}

/** "Next location": leaves the shelf at hand, which comes round again if it is unfinished. */
function applySkip(task) {
  const lastLocationId = getPrompt(task).location?.id ?? null;
  const nextTask = moveCursor(task, { locationId: null, lineId: null, lastLocationId });
  return acceptAction(nextTask, { message: 'On to the next location' });
}

function applyFinish(task) {
  return acceptAction(task, { message: `${task.ref} sent for review` });
}

export const countFlow = {
  getPrompt,
  applyScan,
  applyQuantity,
  applySkip,
  applyFinish,
  allowsUnscannedZero: true,
};
