/** A keyboard scanner differs from a person only in speed. These limits tell the two apart. */

const TERMINATORS = ['\r', '\n', '\t'];
// A second terminator within this time belongs to the same scan, as in CRLF.
export const TERMINATOR_PAIR_MS = 100;
// A few keys can be rolled almost at once by hand, so a short burst has to be faster.
const SHORT_BURST_LENGTH = 3;

/** Where a person may be typing too. `maxGapMs` ends a burst; the others limit its mean interval. */
export const FIELD_TIMING = { minLength: 2, maxGapMs: 200, maxMeanMs: 60, maxShortMeanMs: 30 };
/** Where nothing else expects keys, which leaves room for a slow Bluetooth link. */
const SCREEN_TIMING = { minLength: 1, maxGapMs: 500, maxMeanMs: 150, maxShortMeanMs: 150 };

/** Returns whether `length` characters that took `durationMs` came from a scanner. */
export function isScannerBurst(length, durationMs, timing) {
  const maxMeanMs = length <= SHORT_BURST_LENGTH ? timing.maxShortMeanMs : timing.maxMeanMs;
  return length >= timing.minLength && durationMs <= length * maxMeanMs;
}

export function removeScannerPrefix(text, prefix) {
  return prefix && text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

/**
 * Assembles keystrokes into scans. `onBurstStart` is called before the first character of what may
 * become a scan, and `onCode` with each complete one.
 */
export function createKeystrokeReader({ onCode, onBurstStart }) {
  let burst = null;
  let lastScanTime = -Infinity;
  let idleTimer;

  function discardBurst() {
    clearTimeout(idleTimer);
    burst = null;
  }

  // Handhelds are shipped without a suffix. Outside a field, silence ends their scan.
  function finishUnterminatedBurst() {
    const { text, startTime, lastTime } = burst;
    discardBurst();
    const isFast = isScannerBurst(text.length, lastTime - startTime, FIELD_TIMING);
    if (isFast && text.length > SHORT_BURST_LENGTH) {
      onCode(text);
    }
  }

  function readTerminator(time, timing) {
    const ended = burst;
    discardBurst();
    if (ended && isScannerBurst(ended.text.length, time - ended.startTime, timing)) {
      lastScanTime = time;
      onCode(ended.text);
    }
    return time - lastScanTime <= TERMINATOR_PAIR_MS;
  }

  function appendCharacter(character, time) {
    if (!burst) {
      burst = { text: '', startTime: time };
      onBurstStart?.();
    }
    burst.text += character;
    burst.lastTime = time;
  }

  /** Reads one `character` typed at `time` (ms). Returns true if the key must have no other effect. */
  function readCharacter(character, time, isInField = false) {
    const timing = isInField ? FIELD_TIMING : SCREEN_TIMING;
    if (burst && time - burst.lastTime > timing.maxGapMs) {
      discardBurst();
    }
    if (TERMINATORS.includes(character)) {
      return readTerminator(time, timing);
    }
    // A space on its own presses the focused button.
    if (character === ' ' && !burst) {
      return false;
    }
    appendCharacter(character, time);
    clearTimeout(idleTimer);
    if (!isInField) {
      idleTimer = setTimeout(finishUnterminatedBurst, timing.maxGapMs);
    }
    return !isInField;
  }

  return { readCharacter, discardBurst };
}
