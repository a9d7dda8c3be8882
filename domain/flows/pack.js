// Pack: the operator scans the order's tote and then every item in it, matched against what was
// picked. Nothing else can be added. Finish takes the parcels, each with its weight and either
// its own label or a carrier's.
import { getCodeKey, getScanText } from '../barcodes/codeKeys.js';
import { findCodeClash } from '../codeEntries.js';
import { MAX_CODE_LENGTH, MAX_PARCEL_WEIGHT_KG, MAX_PARCELS } from '../limits.js';
import {
  describeAboveLineQuantity,
  describeItemNotOnOrder,
  describeTooMany,
  describeUnfinished,
  describeWrongKind,
  describeWrongTote,
  formatCount,
} from '../messages.js';
import {
  findQuantityFault,
  formatItemQuantity,
  isMeasuredUnit,
  sumQuantities,
} from '../quantities.js';
import {
  fillLines,
  findLine,
  getRemainingQuantity,
  isOpenLine,
  moveCursor,
  replaceLines,
  setLineTotal,
} from './lines.js';
import { acceptAction, refuseAction } from './outcomes.js';
import { formatAddedQuantity, getScanQuantity, resolveScan } from './scans.js';

const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;
const GENERATED_LABEL_PATTERN = /^P\d{6,}-\d+$/i;

/** Returns the order's own label for the parcel at zero-based `index`. */
export function getParcelLabel(task, index) {
  return `${task.details.labelPrefix}-${index + 1}`;
}

export function findWeightFault(weightKg) {
  if (!(weightKg > 0 && weightKg <= MAX_PARCEL_WEIGHT_KG)) {
    return `Enter a weight above 0 and at most ${MAX_PARCEL_WEIGHT_KG} kg.`;
  }
  return findQuantityFault(weightKg, 'kg');
}

/** Returns why `label` cannot go on a parcel beside the parcels with `otherLabels`, or null. */
function findParcelLabelFault(task, label, otherLabels, findCode) {
  if (!PRINTABLE_ASCII_PATTERN.test(label) || label.length > MAX_CODE_LENGTH) {
    return 'That code cannot be used as a parcel label.';
  }
  const clash = findCodeClash(label, resolveScan(task, label, findCode));
  if (clash) {
    return clash;
  }
  const key = getCodeKey(label);
  if (GENERATED_LABEL_PATTERN.test(key) && !key.startsWith(`${task.details.labelPrefix}-`)) {
    return `${label} is a label of another order.`;
  }
  return otherLabels.map(getCodeKey).includes(key)
    ? `${label} is already on another parcel.`
    : null;
}

/** Counts pieces, and a measured line as one piece, since kilograms and pieces do not add up. */
function getPieceProgress(task) {
  const progress = { done: 0, total: 0 };
  for (const line of task.lines) {
    const isMeasured = isMeasuredUnit(task.items[line.itemId].unit);
    progress.done += isMeasured ? Number(!isOpenLine(line)) : line.qtyDone;
    progress.total += isMeasured ? 1 : line.qtyTarget;
  }
  return progress;
}

function getPrompt(task) {
  const progress = getPieceProgress(task);
  const toteCode = task.details.reusableToteCode ?? task.details.toteCode;
  if (!task.cursor.toteScanned) {
    const finishBlocker = 'Tote not scanned';
    return {
      step: 'tote',
      expectedKind: 'tote',
      expectedCode: toteCode,
      toteCode,
      progress,
      finishBlocker,
    };
  }
  const line = findLine(task, task.cursor.lineId);
  const prompt = { expectedKind: 'item', line, maxQty: line?.qtyTarget, toteCode, progress };
  if (task.details.waitingForPick) {
    return { ...prompt, step: 'items', finishBlocker: 'Waiting for a pick' };
  }
  if (progress.done < progress.total) {
    const finishBlocker = `${formatCount(progress.total - progress.done, 'item')} still to scan`;
    return { ...prompt, step: 'items', finishBlocker };
  }
  return { ...prompt, step: 'parcels' };
}

function scanTote(task, tote, prompt) {
  if (tote.id !== task.sourceId) {
    return refuseAction(task, describeWrongTote(tote, prompt.toteCode));
  }
  return acceptAction(moveCursor(task, { toteScanned: true }), {
    message: `Tote ${tote.code} confirmed`,
  });
}

function scanItem(task, action, item) {
  const itemLines = task.lines.filter(line => line.itemId === item.id);
  const wasShort = task.details.shortages.some(shortage => shortage.itemId === item.id);
  if (itemLines.length === 0 && !wasShort) {
    return refuseAction(task, describeItemNotOnOrder(item, task));
  }
  const qty = getScanQuantity(action, item);
  const { lines, lastFilledLine, qtyLeft } = fillLines(itemLines, qty, 'qtyTarget');
  if (qtyLeft > 0) {
    const qtyRemaining = sumQuantities(itemLines.map(getRemainingQuantity));
    return refuseAction(task, describeTooMany({ item, qtyRemaining, packQty: item.packQty }));
  }
  const lineId = lastFilledLine.id;
  const nextTask = moveCursor(replaceLines(task, lines), { lineId });
  return acceptAction(nextTask, { message: formatAddedQuantity(qty, item), lineId });
}

function applyScan(task, action, entry) {
  const prompt = getPrompt(task);
  if (entry.kind === 'tote') {
    return scanTote(task, entry, prompt);
  }
  if (entry.kind === prompt.expectedKind) {
    return scanItem(task, action, entry);
  }
  return refuseAction(task, describeWrongKind(entry, prompt));
}

/** Judges a carrier's label beside `otherLabels`. It changes nothing: Finish names the labels. */
function applyLabelScan(task, action, findCode) {
  const label = getScanText(action.code);
  const message = findParcelLabelFault(task, label, action.otherLabels ?? [], findCode);
  return message
    ? refuseAction(task, { title: 'Not a new label', message })
    : acceptAction(task, { message: `Carrier label ${label}`, label });
}

function applyQuantity(task, { qty }, line) {
  if (qty > line.qtyTarget) {
    return refuseAction(task, describeAboveLineQuantity(line.qtyTarget));
  }
  const nextTask = moveCursor(replaceLines(task, [setLineTotal(line, qty)]), { lineId: line.id });
  const message = `Matched ${formatItemQuantity(qty, task.items[line.itemId])}`;
  return acceptAction(nextTask, { message, lineId: line.id });
}

function applyFinish(task, action, findCode) {
  const parcels = (action.parcels ?? []).map(({ weightKg, label }, index) => ({
    label: label ? getScanText(label) : getParcelLabel(task, index),
    weightKg,
  }));
  if (parcels.length === 0 || parcels.length > MAX_PARCELS) {
    return refuseAction(task, describeUnfinished(`Pack between 1 and ${MAX_PARCELS} parcels.`));
  }
  const labels = parcels.map(parcel => parcel.label);
  for (const [index, { label, weightKg }] of parcels.entries()) {
    const fault =
      findWeightFault(weightKg) ??
      findParcelLabelFault(task, label, labels.slice(0, index), findCode);
    if (fault) {
      return refuseAction(task, describeUnfinished(`Parcel ${index + 1}: ${fault}`));
    }
  }
  const message = `${task.ref} packed in ${formatCount(parcels.length, 'parcel')}`;
  return acceptAction({ ...task, details: { ...task.details, parcels } }, { message });
}

export const packFlow = { getPrompt, applyScan, applyLabelScan, applyQuantity, applyFinish };
