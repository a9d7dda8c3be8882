import { MAX_NOTE_LENGTH } from '@shelfhand/domain/limits.js';

export function createReasonOptions(reasons) {
  return reasons.map(reason => ({ value: reason, label: reason }));
}

/** Joins a chip and its optional note into the one text that an action carries. */
export function formatReason({ reason, note }) {
  return note ? `${reason}: ${note}` : reason;
}

export function findNoteFault(note) {
  return note.length > MAX_NOTE_LENGTH ? `Use at most ${MAX_NOTE_LENGTH} characters.` : null;
}
