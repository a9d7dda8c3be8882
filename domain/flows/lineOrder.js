// The order in which pick and put-away lead the operator through their lines.
import { findLineBlocker } from './blockers.js';
import { findLine, isOpenLine } from './lines.js';

/**
 * Returns the first open line after `lineId`, wrapping round, or undefined if none is open.
 * Blocked lines come last, and the line `lineId` itself after those.
 */
export function findLineAfter(task, lineId) {
  const startIndex = task.lines.findIndex(line => line.id === lineId) + 1;
  const openLines = [...task.lines.slice(startIndex), ...task.lines.slice(0, startIndex)].filter(
    isOpenLine,
  );
  return openLines.find(line => line.id !== lineId && !findLineBlocker(task, line)) ?? openLines[0];
}

export function findCurrentLine(task) {
  const line = findLine(task, task.cursor.lineId);
  return line && isOpenLine(line) ? line : findLineAfter(task, task.cursor.lineId);
}

/** Returns the line that follows a skip of `lineId`, which defaults to the current line. */
export function findLineAfterSkip(task, lineId) {
  return findLineAfter(task, lineId ?? findCurrentLine(task)?.id);
}

/** Returns the prompt fields that describe the current `line`. */
export function getLinePrompt(task, line) {
  const nextLine = findLineAfter(task, line.id);
  return {
    line,
    lineNumber: task.lines.indexOf(line) + 1,
    maxQty: line.qtyTarget,
    lineBlocker: findLineBlocker(task, line),
    nextLine: nextLine === line ? undefined : nextLine,
  };
}
