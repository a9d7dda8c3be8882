// The one entry point to the rules. It holds what all flows share and dispatches the rest.
import {
  describeConflict,
  describeExpectedScan,
  describeQuantityFault,
  describeUnfinished,
  REFUSALS,
  UNKNOWN_CODE_MESSAGE,
} from '../messages.js';
import { findQuantityFault } from '../quantities.js';
import { findFinishConflict, findLineConflict } from './blockers.js';
import { FLOWS } from './flows.js';
import { diffLines, findLine, isOpenLine, moveCursor } from './lines.js';
import { acceptAction, createDiscrepancyEffect, refuseAction } from './outcomes.js';
import { getScanQuantity, resolveScan } from './scans.js';
import { applyUndo, recordUndo } from './undo.js';

const STATUS_REFUSALS = {
  open: REFUSALS.reassigned,
  assigned: REFUSALS.notStarted,
  done: REFUSALS.alreadyDone,
  cancelled: REFUSALS.cancelled,
};

const UNDOABLE_ACTION_TYPES = ['scan', 'quantity'];

function applyStart(task) {
  if (task.status === 'assigned' && task.details.waitingForPick) {
    return refuseAction(task, REFUSALS.waitingForPick);
  }
  if (task.status !== 'assigned' && task.status !== 'in_progress') {
    return refuseAction(task, STATUS_REFUSALS[task.status]);
  }
  return acceptAction({ ...task, status: 'in_progress' }, { message: `${task.ref} started` });
}

function applyProblem(task, { lineId, reason, note }) {
  const line = findLine(task, lineId);
  if (lineId && !line) {
    return refuseAction(task, REFUSALS.unknownLine);
  }
  const effect = createDiscrepancyEffect('problem', line, {
    reason,
    details: { note: note || null },
  });
  return acceptAction(task, { message: 'Problem reported to your supervisor' }, [effect]);
}

function findItemScanRefusal(action, item) {
  // The phone echoes the pack size that it counted, so the server never books another quantity.
  if (action.packQty !== undefined && action.packQty !== item.packQty) {
    return REFUSALS.packChanged;
  }
  const qty = getScanQuantity(action, item);
  const fault = findQuantityFault(qty, item.unit);
  if (fault) {
    return describeQuantityFault(fault);
  }
  return qty === 0 ? REFUSALS.zeroQuantity : null;
}

function judgeScan(task, action, entry) {
  const refusal = entry.kind === 'item' && findItemScanRefusal(action, entry);
  return refusal ? refuseAction(task, refusal) : FLOWS[task.type].applyScan(task, action, entry);
}

function extendVerdict(outcome, fields) {
  return { ...outcome, verdict: { ...outcome.verdict, ...fields } };
}

function applyScan(task, action, findCode) {
  const flow = FLOWS[task.type];
  if (action.kind === 'parcel' && flow.applyLabelScan) {
    return extendVerdict(flow.applyLabelScan(task, action, findCode), { kind: 'parcel' });
  }
  const entry = resolveScan(task, action.code, findCode);
  if (entry) {
    return extendVerdict(judgeScan(task, action, entry), {
      kind: entry.kind,
      packQty: entry.packQty,
    });
  }
  const prompt = flow.getPrompt(task);
  return refuseAction(task, {
    result: 'unknown',
    title: 'Unknown code',
    message: UNKNOWN_CODE_MESSAGE,
    hint: describeExpectedScan(prompt),
    kind: prompt.expectedKind ?? 'item',
  });
}

function applyQuantity(task, action) {
  const flow = FLOWS[task.type];
  const line = findLine(task, action.lineId);
  if (!line) {
    return refuseAction(task, REFUSALS.unknownLine);
  }
  if (line.status === 'short') {
    return refuseAction(task, REFUSALS.lineClosed);
  }
  if (!line.scanned && !(flow.allowsUnscannedZero && action.qty === 0)) {
    return refuseAction(task, REFUSALS.scanItemFirst);
  }
  const fault = findQuantityFault(action.qty, task.items[line.itemId].unit);
  return fault
    ? refuseAction(task, describeQuantityFault(fault))
    : flow.applyQuantity(task, action, line);
}

function applyShort(task, action) {
  const flow = FLOWS[task.type];
  const line = findLine(task, action.lineId);
  if (!flow.applyShort) {
    return refuseAction(task, REFUSALS.unsupported);
  }
  if (!line || !isOpenLine(line)) {
    return refuseAction(task, line ? REFUSALS.lineClosed : REFUSALS.unknownLine);
  }
  return action.reason
    ? flow.applyShort(task, action, line)
    : refuseAction(task, REFUSALS.reasonRequired);
}

function applySkip(task, action) {
  if (action.lineId && !findLine(task, action.lineId)) {
    return refuseAction(task, REFUSALS.unknownLine);
  }
  return FLOWS[task.type].applySkip?.(task, action) ?? refuseAction(task, REFUSALS.unsupported);
}

function applyFinish(task, action, findCode) {
  const conflict = findFinishConflict(task, action.asOf);
  if (conflict) {
    return refuseAction(task, describeConflict(conflict));
  }
  const flow = FLOWS[task.type];
  const { finishBlocker } = flow.getPrompt(task);
  if (finishBlocker) {
    return refuseAction(task, describeUnfinished(`${finishBlocker}.`));
  }
  const outcome = flow.applyFinish(task, action, findCode);
  return outcome.verdict.result === 'ok'
    ? { ...outcome, task: { ...outcome.task, status: 'done' } }
    : outcome;
}

const WORK_HANDLERS = {
  scan: applyScan,
  quantity: applyQuantity,
  short: applyShort,
  skip: applySkip,
  undo: applyUndo,
  finish: applyFinish,
};

/** Refuses an outcome that touches a line under conflict, and lets the flow book line changes. */
function checkLineChanges(task, action, outcome) {
  const changes = diffLines(task.lines, outcome.task.lines);
  // Skipping is how an operator gets past a line under conflict.
  const lineIds =
    action.type === 'skip' ? [] : [action.lineId, ...changes.map(({ before }) => before?.id)];
  const conflict = lineIds.map(lineId => findLineConflict(task, lineId, action.asOf)).find(Boolean);
  if (conflict) {
    return refuseAction(task, { ...describeConflict(conflict), lineId: outcome.verdict.lineId });
  }
  const { applyLineChange } = FLOWS[task.type];
  return applyLineChange && changes.length > 0
    ? applyLineChange(task, action, outcome, changes[0])
    : outcome;
}

function applyWork(task, action, findCode) {
  const proposed = WORK_HANDLERS[action.type](task, action, findCode);
  const outcome = extendVerdict(checkLineChanges(task, action, proposed), {
    kind: proposed.verdict.kind,
  });
  if (outcome.verdict.result !== 'ok') {
    return outcome;
  }
  const nextTask = UNDOABLE_ACTION_TYPES.includes(action.type)
    ? recordUndo(task, action, outcome)
    : moveCursor(outcome.task, { undo: null });
  return { ...outcome, task: nextTask };
}

/**
 * Applies one operator action. Pure: returns `{task, verdict, effects}` and, on a refusal, the
 * same `task` object. `findCode(key)` looks up codes that the task does not carry.
 */
export function stepTask(task, action, findCode) {
  if (action.type === 'start') {
    return applyStart(task);
  }
  if (action.type === 'problem') {
    return applyProblem(task, action);
  }
  if (task.status !== 'in_progress') {
    return refuseAction(task, STATUS_REFUSALS[task.status]);
  }
  return applyWork(task, action, findCode);
}
