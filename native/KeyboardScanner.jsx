/**
 * React Native reports hardware keys only to a focused text input, so hidden inputs hold the focus
 * whenever no visible field does. They are multi-line and uncontrolled: Enter is just another
 * character, and nothing is cleared between two scans, so no keystroke races with JavaScript.
 *
 * On Android, Tab moves the focus instead of typing. It lands on the next hidden input, which ends
 * the scan and keeps reading until the focus is back on the first.
 */
import { MAX_SCAN_LENGTH } from '@shelfhand/domain/barcodes/codeKeys.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { getInsertedText } from '../src/scanning/fieldBursts.js';
import { createKeystrokeReader } from '../src/scanning/keystrokes.js';
import { useLatestRef } from '../src/scanning/useLatestRef.js';

const INPUT_INDEXES = [0, 1, 2];
// No event reports that a visible field has lost the focus. The first poll also leaves time for
// an `autoFocus` field that mounts with this component.
const FOCUS_POLL_MS = 100;
const CLEAR_AT_LENGTH = 2 * MAX_SCAN_LENGTH;

/** `clear()` is dropped if a key arrives first, so only the next text shows whether it worked. */
function getNewText(previousText, text) {
  const wasCleared = previousText.length >= CLEAR_AT_LENGTH && text.length <= MAX_SCAN_LENGTH;
  return wasCleared ? text : getInsertedText(previousText, text);
}

export function KeyboardScanner({ onCode }) {
  const onCodeRef = useLatestRef(onCode);
  const inputs = useRef([]);
  const hasNativeFocus = useRef(false);
  const texts = useRef([]);
  const [reader] = useState(() =>
    createKeystrokeReader({ onCode: code => onCodeRef.current(code) }),
  );

  useEffect(() => {
    function claimFocus() {
      const [firstInput] = inputs.current;
      // React Native records a focus request as granted even if its modal is not on screen yet.
      if (firstInput?.isFocused() && !hasNativeFocus.current) {
        firstInput.blur();
      }
      if (!TextInput.State.currentlyFocusedInput()) {
        firstInput?.focus();
      }
    }
    const timer = setInterval(claimFocus, FOCUS_POLL_MS);
    return () => {
      clearInterval(timer);
      reader.discardBurst();
    };
  }, [reader]);

  function handleChange(index, text) {
    const newText = getNewText(texts.current[index] ?? '', text);
    const time = Date.now();
    texts.current[index] = text;
    for (const character of newText) {
      reader.readCharacter(character, time);
    }
    if (text.length >= CLEAR_AT_LENGTH) {
      // After the render, by when the input has counted this change and accepts a command.
      setTimeout(() => inputs.current[index]?.clear());
    }
  }

  function handleFocusChange(index, hasFocus) {
    if (index === 0) {
      hasNativeFocus.current = hasFocus;
    } else if (hasFocus) {
      reader.readCharacter('\t', Date.now());
      inputs.current[0]?.focus();
    }
  }

  return (
    <View aria-hidden style={styles.container}>
      {INPUT_INDEXES.map(index => (
        <TextInput
          key={index}
          ref={input => {
            inputs.current[index] = input;
          }}
          testID="scanner-input"
          style={styles.input}
          multiline
          showSoftInputOnFocus={false}
          keyboardType="ascii-capable"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          contextMenuHidden
          onChangeText={text => handleChange(index, text)}
          onFocus={() => handleFocusChange(index, true)}
          onBlur={() => handleFocusChange(index, false)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, opacity: 0 },
  // Android gives no focus to a view of zero size.
  input: { width: 1, height: 1, padding: 0 },
});
