// Handover: the operator scans every parcel of a shipment to the courier's driver and records who
// took them. One task covers one shipment; a collection finishes several with one `handoverId`.
import { getScanKeys } from '../barcodes/codeKeys.js';
import {
  describeForeignParcel,
  describeParcelScannedTwice,
  describeUnfinished,
  describeWrongKind,
  formatCount,
} from '../messages.js';
import { moveCursor } from './lines.js';
import { acceptAction, refuseAction } from './outcomes.js';
import { findTaskCode } from './scans.js';

/** Returns the unfinished handover task among `tasks` that has the parcel `rawScan`, if any. */
export function findParcelTask(tasks, rawScan) {
  const keys = getScanKeys(rawScan);
  return tasks.find(
    task =>
      task.type === 'handover' &&
      task.status !== 'done' &&
      keys.some(key => findTaskCode(task, key)?.kind === 'parcel'),
  );
}

function getScannedLabels(task) {
  return task.cursor.scannedLabels ?? [];
}

function getPrompt(task) {
  const scannedLabels = new Set(getScannedLabels(task));
  const parcels = task.details.parcels.map(parcel => ({
    ...parcel,
    scanned: scannedLabels.has(parcel.label),
  }));
  const missingCount = parcels.length - scannedLabels.size;
  return {
    step: missingCount > 0 ? 'parcels' : 'confirm',
    expectedKind: 'parcel',
    parcels,
    progress: { done: scannedLabels.size, total: parcels.length },
    finishBlocker: missingCount > 0 ? `${formatCount(missingCount, 'parcel')} still to scan` : null,
  };
}

function applyScan(task, action, entry) {
  if (entry.kind !== 'parcel') {
    return refuseAction(task, describeWrongKind(entry, getPrompt(task)));
  }
  if (entry.id !== task.details.shipmentId) {
    return refuseAction(task, describeForeignParcel(entry));
  }
  if (getScannedLabels(task).includes(entry.code)) {
    return refuseAction(task, describeParcelScannedTwice(entry.code));
  }
  const scannedLabels = [...getScannedLabels(task), entry.code];
  const message = `${task.ref}: parcel ${scannedLabels.length} of ${task.details.parcels.length}`;
  return acceptAction(moveCursor(task, { scannedLabels }), { message });
}

function applyFinish(task, { uuid, courierId, receiverName, handoverId = uuid }) {
  if (!courierId) {
    return refuseAction(task, describeUnfinished('Choose the courier.'));
  }
  if (!receiverName?.trim()) {
    return refuseAction(task, describeUnfinished("Enter the name of the courier's receiver."));
  }
  const details = { ...task.details, handoverId, courierId, receiverName: receiverName.trim() };
  return acceptAction(
    { ...task, details },
    { message: `${task.ref} handed to ${details.receiverName}` },
  );
}

export const handoverFlow = { getPrompt, applyScan, applyFinish };
