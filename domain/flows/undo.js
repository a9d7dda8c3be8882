// One level of undo, the same for every flow: the cursor keeps what the last step overwrote.
import { REFUSALS } from '../messages.js';
import { diffLines, moveCursor, replaceLines } from './lines.js';
import { acceptAction, refuseAction } from './outcomes.js';

/** Returns the task of `outcome` with what is needed to restore `taskBefore`. */
export function recordUndo(taskBefore, action, { task, verdict }) {
  const undo = {
    uuid: action.uuid,
    lineId: verdict.lineId ?? null,
    message: verdict.message,
    cursor: { ...taskBefore.cursor, undo: null },
    details: task.details === taskBefore.details ? null : taskBefore.details,
    lineCount: taskBefore.lines.length,
    lines: diffLines(taskBefore.lines, task.lines).flatMap(({ before }) => before ?? []),
  };
  return moveCursor(task, { undo });
}

export function applyUndo(task, { targetUuid }) {
  const { undo } = task.cursor;
  if (!undo || undo.uuid !== targetUuid) {
    return refuseAction(task, REFUSALS.nothingToUndo);
  }
  const restoredTask = {
    ...task,
    cursor: undo.cursor,
    details: undo.details ?? task.details,
    lines: replaceLines(task, undo.lines).lines.slice(0, undo.lineCount),
  };
  return acceptAction(restoredTask, {
    message: `Undone: ${undo.message}`,
    lineId: undo.lineId ?? undefined,
  });
}
