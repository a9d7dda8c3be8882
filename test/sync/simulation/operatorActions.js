import { getRemainingQuantity, isOpenLine } from '@shelfhand/domain/flows/lines.js';
import { getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { listVariances } from '@shelfhand/domain/flows/receive.js';

const buildScan = (code, fields) => ({ type: 'scan', source: 'scanner', code, ...fields });
const buildItemScan = (task, line) => buildScan(task.items[line.itemId].barcode);

function chooseLineAction({ task, random }, line) {
  return line.scanned && random.hasChance(0.1)
    ? { type: 'quantity', lineId: line.id, qty: random.getInteger(1, line.qtyTarget) }
    : buildItemScan(task, line);
}

const ACTION_CHOOSERS = {
  receive(context) {
    const { task, random } = context;
    const line = random.pickOne(task.lines.filter(getRemainingQuantity));
    if (line && random.hasChance(0.99)) {
      return chooseLineAction(context, line);
    }
    const reasons = listVariances(task).map(({ line: { id } }) => ({ lineId: id, reason: 'Late' }));
    return { type: 'finish', reasons };
  },

  putaway({ task, prompt: { step, line, location, lineBlocker }, random, shelves }) {
    if (step === 'finish') {
      return { type: 'finish' };
    }
    if (step === 'item') {
      return buildItemScan(task, line);
    }
    if (random.hasChance(0.1)) {
      return { type: 'quantity', lineId: line.id, qty: random.getInteger(1, line.qtyTarget) };
    }
    return lineBlocker || random.hasChance(0.1)
      ? buildScan(random.pickOne(shelves).barcode, { overrideReason: 'Location full' })
      : buildScan(location.barcode);
  },

  pick(context) {
    const { step, line, location, lineBlocker } = context.prompt;
    if (step === 'finish') {
      return { type: 'finish' };
    }
    if (lineBlocker || context.random.hasChance(0.03)) {
      return { type: 'skip', lineId: line.id };
    }
    if (context.random.hasChance(0.01)) {
      return { type: 'short', lineId: line.id, reason: 'Shelf empty' };
    }
    return step === 'location' ? buildScan(location.barcode) : chooseLineAction(context, line);
  },

  pack(context) {
    const { task, prompt, random } = context;
    const line = task.lines.find(isOpenLine);
    if (prompt.step === 'tote') {
      return buildScan(prompt.toteCode);
    }
    const parcels = Array.from({ length: random.getInteger(1, 3) }, () => ({ weightKg: 2.5 }));
    return line ? chooseLineAction(context, line) : { type: 'finish', parcels };
  },

  handover({ prompt, courier }) {
    const parcel = prompt.parcels.find(({ scanned }) => !scanned);
    return parcel
      ? buildScan(parcel.label)
      : { type: 'finish', courierId: courier.id, receiverName: 'Dee Walker' };
  },

  count({ task, prompt, random, items }) {
    if (prompt.step !== 'items') {
      return prompt.location ? buildScan(prompt.location.barcode) : { type: 'finish' };
    }
    if (prompt.line?.qtyDone === 1) {
      return { type: 'quantity', lineId: prompt.line.id, qty: random.getInteger(2, 60) };
    }
    if (random.hasChance(0.1)) {
      return buildScan(random.pickOne(items).barcode);
    }
    const line = prompt.locationLines.find(isOpenLine);
    return line ? buildItemScan(task, line) : { type: 'skip' };
  },
};

/** Chooses what an operator does next on `task`: mostly what the prompt asks, sometimes not. */
export function chooseAction(task, random, masterData) {
  if (task.status === 'assigned') {
    return { type: 'start' };
  }
  const prompt = getPrompt(task);
  if (random.hasChance(0.05)) {
    const { items, shelves } = masterData;
    return buildScan(random.pickOne([...items, ...shelves, { barcode: 'UNKNOWN' }]).barcode);
  }
  if (prompt.undoUuid && random.hasChance(0.04)) {
    return { type: 'undo', targetUuid: prompt.undoUuid };
  }
  if (random.hasChance(0.005)) {
    return { type: 'problem', reason: 'damaged' };
  }
  return ACTION_CHOOSERS[task.type]({ task, prompt, random, ...masterData });
}
