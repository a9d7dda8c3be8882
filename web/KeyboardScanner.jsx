import { useLayoutEffect } from 'react';
import { flushSync } from 'react-dom';
import { createKeystrokeReader } from '../src/scanning/keystrokes.js';
import { useLatestRef } from '../src/scanning/useLatestRef.js';
import { getScannerCharacter } from './scannerKeys.js';

function getFocusedField() {
  const element = document.activeElement;
  return element?.matches('input:read-write, textarea:read-write') ? element : null;
}

/** Returns a function that puts back the present text and selection of `field`. */
function snapshotField(field) {
  const { value, selectionStart, selectionEnd } = field;
  return () => {
    // React ignores an input event after an assignment to `field.value`, so the DOM setter is used.
    Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
    flushSync(() => field.dispatchEvent(new Event('input', { bubbles: true })));
    if (selectionStart !== null) {
      field.setSelectionRange(selectionStart, selectionEnd);
    }
  };
}

/** Reads scans from the page's key events, ahead of whichever element has the focus. */
export function KeyboardScanner({ onCode }) {
  const onCodeRef = useLatestRef(onCode);

  useLayoutEffect(() => {
    let restoreField = null;
    const reader = createKeystrokeReader({
      onBurstStart() {
        const field = getFocusedField();
        restoreField = field && snapshotField(field);
      },
      onCode(code) {
        restoreField?.();
        onCodeRef.current(code);
      },
    });

    function handleKeyDown(event) {
      const character = getScannerCharacter(event);
      const isInField = getFocusedField() !== null;
      if (character !== null && reader.readCharacter(character, event.timeStamp, isInField)) {
        event.preventDefault();
        event.stopPropagation();
      }
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => {
      window.removeEventListener('keydown', handleKeyDown, { capture: true });
      reader.discardBurst();
    };
  }, [onCodeRef]);

  return null;
}
