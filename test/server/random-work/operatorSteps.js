// Chooses an operator's next action at random: mostly the right one, often not.
import { getRemainingQuantity, isOpenLine } from '@shelfhand/domain/flows/lines.js';
import { getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { listVariances } from '@shelfhand/domain/flows/receive.js';

function createScan(code, fields) {
  return { type: 'scan', code, ...fields };
}

function createFinish({ courier }, task) {
  const variances = task.type === 'receive' ? listVariances(task) : [];
  return {
    type: 'finish',
    reasons: variances.map(({ line }) => ({ lineId: line.id, reason: 'Damaged' })),
    parcels: [{ weightKg: 1 }, { weightKg: 2 }],
    courierId: courier.id,
    receiverName: 'Dana',
  };
}

function chooseCountAction({ random }, task, prompt) {
  const line = prompt.locationLines.find(isOpenLine);
  if (!line) {
    return { type: 'skip' };
  }
  const qty = random.getInteger(0, 12);
  return qty === 0
    ? { type: 'quantity', lineId: line.id, qty }
    : createScan(task.items[line.itemId].barcode, { qty });
}

function chooseExpectedAction(context, task, prompt) {
  const line = ['pick', 'putaway'].includes(task.type) ? prompt.line : task.lines.find(isOpenLine);
  if (!prompt.finishBlocker && !line) {
    return createFinish(context, task);
  }
  if (prompt.step === 'location' || prompt.step === 'tote') {
    return createScan(prompt.expectedCode);
  }
  if (task.type === 'handover') {
    return createScan(prompt.parcels.find(parcel => !parcel.scanned).label);
  }
  if (task.type === 'count') {
    return chooseCountAction(context, task, prompt);
  }
  if (!line) {
    return createFinish(context, task);
  }
  const qtyRemaining = getRemainingQuantity(line);
  return createScan(task.items[line.itemId].barcode, {
    qty: context.random.pickOne([1, qtyRemaining, qtyRemaining]),
  });
}

function chooseOtherAction(context, task, prompt) {
  const { random, items, shelves } = context;
  const lineId = prompt.line?.id ?? task.lines[0]?.id ?? task.id;
  return random.pickOne([
    createScan(random.pickOne(items).barcode),
    createScan(random.pickOne(shelves).barcode, { overrideReason: 'Location full' }),
    createScan(`TOTE-${random.getInteger(1, 2)}`),
    { type: 'quantity', lineId, qty: random.getInteger(0, 4) },
    { type: 'short', lineId, reason: 'Damaged' },
    { type: 'skip', lineId },
    { type: 'undo', targetUuid: prompt.undoUuid ?? task.id },
    { type: 'problem', lineId, reason: 'damaged' },
    createFinish(context, task),
  ]);
}

export function chooseOperatorAction(context, task) {
  if (task.status === 'assigned') {
    return { type: 'start' };
  }
  const chooseAction =
    context.random.getInteger(1, 4) === 1 ? chooseOtherAction : chooseExpectedAction;
  return chooseAction(context, task, getPrompt(task));
}
