// A conflict collects the actions that a phone accepted and the server refused, on one task, and
// works out what the operator has to put back. It is stored in a discrepancy's `details`:
// {refusals: [{uuid, type, summary, message, deviceTime, …}], lineIds, blocksFinish, instructions}.
import { getScanText } from './barcodes/codeKeys.js';
import { findLine } from './flows/lines.js';
import { getScanQuantity, resolveScan } from './flows/scans.js';
import {
  formatItemQuantity,
  formatQuantity,
  subtractQuantities,
  sumQuantities,
} from './quantities.js';
import { PROBLEM_REASON_LABELS } from './vocabulary.js';

const INSTRUCTION_BUILDERS = {
  receive: goods => `Leave ${goods} at the dock: not booked.`,
  putaway: (goods, locationCode) => `Take ${goods} from ${locationCode} back to staging.`,
  pick: (goods, locationCode) => `Put ${goods} back on ${locationCode}.`,
  pack: goods => `Put ${goods} back in the tote.`,
};

const HANDOVER_INSTRUCTION =
  'Nothing to put back. Tell your supervisor that the parcels have left.';

function summariseAction(action, entry, item) {
  const itemSuffix = item ? ` for ${item.name}` : '';
  switch (action.type) {
    case 'scan':
      return `Scanned ${entry?.name ?? entry?.code ?? getScanText(action.code)}`;
    case 'quantity':
      return `Entered ${formatQuantity(action.qty)}${itemSuffix}`;
    case 'short':
      return `Reported short${itemSuffix}: ${action.reason}`;
    case 'problem': {
      const reason = PROBLEM_REASON_LABELS[action.reason] ?? action.reason;
      return `Reported a problem${itemSuffix}: ${[reason, action.note].filter(Boolean).join('. ')}`;
    }
    case 'skip':
      return 'Skipped a line';
    case 'undo':
      return `Undid the last step${itemSuffix}`;
    case 'start':
      return 'Started the task';
    case 'finish':
      return action.receiverName ? `Handed over to ${action.receiverName}` : 'Finished the task';
    default:
      return 'An action that could not be read';
  }
}

function findRefusedLine(task, action, verdict, entry) {
  const lineId = action.lineId ?? verdict.lineId;
  return lineId ? findLine(task, lineId) : task.lines.find(line => line.itemId === entry?.id);
}

/** Returns how much a refused shelf scan placed: the quantity keyed before it, or the rest. */
function getPlacedQuantity(task, line, lineRefusals) {
  const previous = lineRefusals.at(-1);
  const keyedQty = previous ? previous.keyedQty : task.cursor.lineId === line.id && task.cursor.qty;
  return (
    keyedQty ||
    subtractQuantities(line.qtyTarget, sumQuantities(lineRefusals.map(({ qty }) => qty)))
  );
}

/** Returns `{qty, location}`: the goods that the operator moved with the refused `action`. */
function getMovedGoods({ task, action, entry, line, refusals }) {
  const lineRefusals = refusals.filter(refusal => refusal.lineId === line.id);
  const location = task.locations[line.fromLocationId];
  if (action.type === 'undo') {
    const target = refusals.find(refusal => refusal.uuid === action.targetUuid);
    if (target) {
      return { qty: subtractQuantities(0, target.qty), location: target.location };
    }
    const restoredLine = task.cursor.undo?.lines.find(({ id }) => id === line.id) ?? line;
    return { qty: subtractQuantities(restoredLine.qtyDone, line.qtyDone), location };
  }
  if (task.type === 'putaway') {
    const isPlacement = entry?.kind === 'location';
    return isPlacement
      ? { qty: getPlacedQuantity(task, line, lineRefusals), location: entry }
      : { qty: 0 };
  }
  if (action.type === 'quantity') {
    const qtyOnPhone = sumQuantities([line.qtyDone, ...lineRefusals.map(({ qty }) => qty)]);
    return { qty: subtractQuantities(action.qty, qtyOnPhone), location };
  }
  return { qty: entry?.kind === 'item' ? getScanQuantity(action, entry) : 0, location };
}

function createRefusal(refusals, { task, action, verdict, findCode }) {
  const entry = action.type === 'scan' ? resolveScan(task, action.code, findCode) : undefined;
  const line = findRefusedLine(task, action, verdict, entry);
  const item = line && task.items[line.itemId];
  const { qty, location } = line
    ? getMovedGoods({ task, action, entry, line, refusals })
    : { qty: 0 };
  const { uuid, type, deviceTime, courierId, receiverName, handoverId = uuid } = action;
  const isHandover = task.type === 'handover' && type === 'finish' && courierId && receiverName;
  return {
    uuid,
    type,
    deviceTime,
    summary: summariseAction(action, entry, item),
    message: verdict.message,
    // A refused tote scan leaves the picks standing.
    blocksFinish: !(task.type === 'pick' && entry?.kind === 'tote'),
    lineId: line?.id ?? action.lineId,
    item: item && { id: item.id, name: item.name, unit: item.unit },
    location: location && { id: location.id, code: location.code },
    qty,
    keyedQty: type === 'quantity' ? action.qty : undefined,
    handover: isHandover ? { handoverId, courierId, receiverName } : undefined,
  };
}

/** Nets the refused quantities by item and location, leaving out those that cancel out. */
export function listMovedGoods(refusals) {
  const totals = new Map();
  for (const { item, location, qty } of refusals.filter(refusal => refusal.item)) {
    const key = `${item.id} ${location?.id}`;
    totals.set(key, { item, location, qty: sumQuantities([totals.get(key)?.qty ?? 0, qty]) });
  }
  return [...totals.values()].filter(({ qty }) => qty !== 0);
}

function listInstructions(taskType, refusals) {
  if (taskType === 'handover') {
    return refusals.some(refusal => refusal.handover) ? [HANDOVER_INSTRUCTION] : [];
  }
  return listMovedGoods(refusals).flatMap(({ item, location, qty }) => {
    const goods = formatItemQuantity(Math.abs(qty), item);
    if (qty < 0) {
      return taskType === 'pick' ? `Take ${goods} from ${location.code} again: still picked.` : [];
    }
    return INSTRUCTION_BUILDERS[taskType]?.(goods, location?.code) ?? [];
  });
}

/**
 * Returns conflict details for `earlierRefusals` followed by `refusedActions`, each
 * `{task, action, verdict, findCode}` with the task as it was when the action was refused.
 */
export function buildConflictDetails(earlierRefusals, refusedActions) {
  const refusals = [...earlierRefusals];
  for (const refusedAction of refusedActions) {
    refusals.push(createRefusal(refusals, refusedAction));
  }
  return {
    refusals,
    lineIds: [...new Set(refusals.flatMap(refusal => refusal.lineId ?? []))],
    blocksFinish: refusals.some(refusal => refusal.blocksFinish),
    instructions: listInstructions(refusedActions[0].task.type, refusals),
  };
}

/** Returns `task` with the line and the Finish that `refusedAction` holds up marked as such. */
export function addRefusal(task, refusedAction) {
  const { lineIds, blocksFinish, instructions } = buildConflictDetails([], [refusedAction]);
  const { message } = refusedAction.verdict;
  const conflict = { resolved: false, message, lineIds, blocksFinish, instructions };
  return { ...task, conflicts: [...task.conflicts, conflict] };
}
