import { GROUP_SEPARATOR } from '@shelfhand/domain/barcodes/gs1.js';

const NAMED_KEYS = { Enter: '\r', Tab: '\t' };
// A scanner types a control character as Ctrl with a key, as a terminal would.
const CONTROL_KEYS = { BracketRight: GROUP_SEPARATOR, KeyI: '\t', KeyJ: '\n', KeyM: '\r' };

/** Returns the character that a scanner means by the keydown `event`, or null if there is none. */
export function getScannerCharacter(event) {
  // Autofill dispatches keydown events that have no key.
  if (!event.key || event.repeat || event.metaKey || event.isComposing) {
    return null;
  }
  // Windows reports AltGr, which types ordinary characters, as Ctrl and Alt together.
  if (event.ctrlKey && !event.altKey) {
    return event.key === ']' ? GROUP_SEPARATOR : (CONTROL_KEYS[event.code] ?? null);
  }
  if (event.altKey && !event.ctrlKey) {
    return null;
  }
  return event.key.length === 1 ? event.key : (NAMED_KEYS[event.key] ?? null);
}
