// Every refusal that an operator can see: a title, the message, and a hint on what to do next.
import { formatQuantity } from './quantities.js';

export const FROZEN_MESSAGE = 'Item frozen for counting.';
export const UNKNOWN_CODE_MESSAGE = 'Code not recognised.';
export const NEEDS_SUPERVISOR = 'Needs supervisor';

const KIND_NAMES = { item: 'an item', location: 'a location', tote: 'a tote', parcel: 'a parcel' };

export const REFUSALS = {
  notStarted: { title: 'Not started', message: 'Start the task first.' },
  alreadyDone: { title: 'Task finished', message: 'This task is already finished.' },
  cancelled: { title: 'Task cancelled', message: 'This task was cancelled.' },
  reassigned: { title: 'Task reassigned', message: 'This task is no longer assigned to you.' },
  unsupported: { title: 'Not possible', message: 'That cannot be done on this kind of task.' },
  unknownLine: { title: 'Unknown line', message: 'That line is not on this task.' },
  lineClosed: { title: 'Line closed', message: 'That line is already closed.' },
  lineCut: { title: 'Line changed', message: 'This line was cut: no more of it is to be picked.' },
  scanItemFirst: { title: 'Scan first', message: 'Scan the item before you enter a quantity.' },
  zeroQuantity: { title: 'Check the quantity', message: 'Enter a quantity above 0.' },
  packChanged: {
    title: 'Pack size changed',
    message: 'The pack size of that barcode has changed.',
  },
  reasonRequired: { title: 'Reason needed', message: 'Choose a reason.' },
  nothingToUndo: { title: 'Cannot undo', message: 'Only the last scan or quantity can be undone.' },
  nothingLeft: { title: 'All lines done', message: 'There is nothing left to scan. Tap Finish.' },
  frozenPick: { title: 'Frozen', message: FROZEN_MESSAGE, hint: 'Leave it and skip this line.' },
  frozenShelf: { title: 'Frozen', message: FROZEN_MESSAGE, hint: 'Skip it or use another shelf.' },
  waitingForPick: {
    title: 'Not ready',
    message: 'Waiting for the rest of the order to be picked.',
  },
};

/** Formats as "1 line" or "3 lines". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Says what `prompt` expects, as an instruction. */
export function describeExpectedScan({ expectedKind, expectedCode }) {
  if (!expectedKind) {
    return undefined;
  }
  return expectedCode ? `Scan ${expectedCode}.` : `Scan ${KIND_NAMES[expectedKind]}.`;
}

export function describeWrongKind(entry, { expectedKind, expectedCode }) {
  if (!expectedKind) {
    return REFUSALS.nothingLeft;
  }
  const scannedName = entry.name ?? entry.code;
  return {
    title: `Not ${KIND_NAMES[expectedKind]}`,
    message: `That is ${KIND_NAMES[entry.kind]}. Scan the ${expectedKind}.`,
    hint: expectedCode ? `Read ${scannedName}, expected ${expectedCode}.` : `Read ${scannedName}.`,
  };
}

export function describeWrongItem(scanned, expected) {
  return {
    title: 'Wrong item',
    message: `That is ${scanned.name}. Put it back and scan ${expected.sku}.`,
  };
}

export function describeWrongLocation(scanned, expected) {
  return { title: 'Wrong location', message: `That is ${scanned.code}. Go to ${expected.code}.` };
}

export function describeFinishedLocation(scanned, expected) {
  return {
    title: 'Wrong location',
    message: `Nothing is left to pick at ${scanned.code}.`,
    hint: expected ? `Go to ${expected.code}.` : 'Tap Finish.',
  };
}

export function describeWrongTote(scanned, expectedCode) {
  return { title: 'Wrong tote', message: `That is ${scanned.code}. Scan tote ${expectedCode}.` };
}

export function describeToteInUse(tote) {
  return {
    title: 'Tote in use',
    message: `${tote.code} belongs to order ${tote.orderRef}. Use another tote.`,
  };
}

export function describeItemNotOnOrder(item, task) {
  return {
    title: 'Not on this order',
    message: `${item.name} is not on ${task.ref}. Set it aside.`,
  };
}

export function describeItemNotToPutAway(scanned, expected) {
  return {
    title: 'Wrong item',
    message: `${scanned.name} is not waiting on this put-away. Scan ${expected.sku}.`,
  };
}

export function describeUnusableLocation(location) {
  const cause = location.active ? 'is not a storage location' : 'is deactivated';
  return { title: 'Wrong location', message: `${location.code} ${cause}. Scan a storage shelf.` };
}

export function describeNotInCount(entry) {
  return {
    title: 'Not in this count',
    message: `${entry.name ?? entry.code} is not part of this count.`,
  };
}

export function describeInactiveItem(item) {
  return { title: 'Deactivated item', message: `${item.name} is deactivated. Report a problem.` };
}

export function describeQuantityFault(message) {
  return { title: 'Check the quantity', message };
}

function describePack(packQty) {
  return packQty === 1 ? '' : `That is a case of ${formatQuantity(packQty)}. `;
}

export function describeOverCap({ item, qtyLimit, packQty = 1 }) {
  return {
    title: 'Over the 110% limit',
    message: `${describePack(packQty)}The 110% limit for ${item.name} is ${formatQuantity(qtyLimit)}. Set the extra aside.`,
  };
}

export function describeTooMany({ item, qtyRemaining, packQty = 1 }) {
  const need = qtyRemaining > 0 ? `Only ${formatQuantity(qtyRemaining)} more` : 'No more';
  return {
    title: 'Too many',
    message: `${describePack(packQty)}${need} of ${item.name} needed. Put the extra back.`,
  };
}

export function describeAboveLineQuantity(qtyTarget) {
  return { title: 'Too many', message: `This line is for ${formatQuantity(qtyTarget)}, no more.` };
}

export function describeParcelScannedTwice(label) {
  return {
    title: 'Already scanned',
    message: `${label} is already scanned. Scan the next parcel.`,
  };
}

/** Explains a parcel that is not on the handover task at hand. */
export function describeForeignParcel({ code, orderRef, status }) {
  if (status === 'handed_over') {
    return { title: 'Already gone', message: `${code} of ${orderRef} was already handed over.` };
  }
  if (status === 'cancelled') {
    return { title: 'Order cancelled', message: `${orderRef} was cancelled. Keep ${code} back.` };
  }
  return {
    title: 'Not your parcel',
    message: `${code} of ${orderRef} is on somebody else's task. Leave it here.`,
  };
}

export function describeUnfinished(message) {
  return { title: 'Not finished', message };
}

export function describeConflict(conflict) {
  return { title: NEEDS_SUPERVISOR, message: conflict.message, hint: 'Carry on with other lines.' };
}
