// Immutable updates to a task's lines and cursor. An unchanged line keeps its identity.
import { addQuantities, subtractQuantities } from '../quantities.js';

/** Builds a line with every field present. */
export function createLine(fields) {
  return {
    fromLocationId: null,
    toLocationId: null,
    orderLineId: null,
    qtyTarget: null,
    qtyLimit: null,
    qtyDone: 0,
    reason: null,
    status: 'open',
    scanned: false,
    ...fields,
  };
}

export function findLine(task, lineId) {
  return task.lines.find(line => line.id === lineId);
}

export function isOpenLine(line) {
  return line.status === 'open';
}

/** What an open line still needs; 0 once it is done or short. */
export function getRemainingQuantity(line) {
  return isOpenLine(line) ? subtractQuantities(line.qtyTarget, line.qtyDone) : 0;
}

export function getLineProgress({ lines }) {
  return { done: lines.length - lines.filter(isOpenLine).length, total: lines.length };
}

/** Sets a scanned line's total; the line is done once that reaches its target. */
export function setLineTotal(line, qtyDone) {
  return { ...line, qtyDone, scanned: true, status: qtyDone >= line.qtyTarget ? 'done' : 'open' };
}

export function replaceLines(task, changedLines) {
  const lines = task.lines.slice();
  for (const changedLine of changedLines) {
    lines[lines.findIndex(line => line.id === changedLine.id)] = changedLine;
  }
  return { ...task, lines };
}

/** New lines only ever go at the end, so a line's index never changes. */
export function appendLine(task, line) {
  return { ...task, lines: [...task.lines, line] };
}

export function moveCursor(task, changes) {
  return { ...task, cursor: { ...task.cursor, ...changes } };
}

/** Lists `{index, before, after}` for each line that differs; an absent side is undefined. */
export function diffLines(linesBefore, linesAfter) {
  const changes = [];
  const lineCount = Math.max(linesBefore.length, linesAfter.length);
  for (let index = 0; index < lineCount; index += 1) {
    if (linesBefore[index] !== linesAfter[index]) {
      changes.push({ index, before: linesBefore[index], after: linesAfter[index] });
    }
  }
  return changes;
}

/**
 * Adds `qty` to `lines` in turn, each up to its `limitField`. Returns every line, the last one
 * that took a share, and the part of `qty` that did not fit.
 */
export function fillLines(lines, qty, limitField) {
  let qtyLeft = qty;
  let lastFilledLine;
  const filledLines = lines.map(line => {
    const share = Math.min(qtyLeft, subtractQuantities(line[limitField], line.qtyDone));
    if (share <= 0) {
      return line;
    }
    qtyLeft = subtractQuantities(qtyLeft, share);
    lastFilledLine = setLineTotal(line, addQuantities(line.qtyDone, share));
    return lastFilledLine;
  });
  return { lines: filledLines, lastFilledLine, qtyLeft };
}
