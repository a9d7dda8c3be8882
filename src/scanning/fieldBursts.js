import { FIELD_TIMING, isScannerBurst } from './keystrokes.js';

// A scanner sends one key at a time, or a whole code at once. Autocorrection inserts words.
const SCANNER_INSERTION_PATTERN = /^(?:\S|\S*\d\S*)$/;

/** Returns the index at which text was inserted into `before` to give `after`; -1 if none was. */
function findInsertionIndex(before, after) {
  let index = 0;
  while (index < before.length && before[index] === after[index]) {
    index += 1;
  }
  return after.length > before.length && after.endsWith(before.slice(index)) ? index : -1;
}

/** Returns the text that was inserted into `before` to give `after`; '' for any other edit. */
export function getInsertedText(before, after) {
  const index = findInsertionIndex(before, after);
  return index < 0 ? '' : after.slice(index, index + after.length - before.length);
}

function startBurst(before, after, startTime) {
  const index = findInsertionIndex(before, after);
  // An edit that is no insertion replaced the selection, which is taken to be the whole text.
  const [headLength, tailLength] = index < 0 ? [0, 0] : [index, before.length - index];
  const extractCode = text => text.slice(headLength, text.length - tailLength);
  const isCandidate = SCANNER_INSERTION_PATTERN.test(extractCode(after));
  return { before, startTime, extractCode, isCandidate };
}

/** Recognises a scan from the changes of a text field, since a phone reports no key events. */
export function createFieldBurstReader() {
  let burst = null;

  return {
    recordChange(before, after, time) {
      if (!burst || time - burst.lastTime > FIELD_TIMING.maxGapMs) {
        burst = startBurst(before, after, time);
      }
      burst.after = after;
      burst.lastTime = time;
    },

    /** Returns `{code, textBefore}` if a terminator at `time` (ms) ends a scan, and null otherwise. */
    finishBurst(time) {
      const ended = burst;
      burst = null;
      if (!ended?.isCandidate || time - ended.lastTime > FIELD_TIMING.maxGapMs) {
        return null;
      }
      const code = ended.extractCode(ended.after);
      return isScannerBurst(code.length, time - ended.startTime, FIELD_TIMING)
        ? { code, textBefore: ended.before }
        : null;
    },
  };
}
