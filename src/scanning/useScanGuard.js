import { useContext, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { createFieldBurstReader } from './fieldBursts.js';
import { TERMINATOR_PAIR_MS } from './keystrokes.js';
import { ScanContext } from './scanContext.js';

/**
 * Takes the props of a controlled TextInput and returns them with handlers added. While a scan
 * target is active, a scan typed into the field is removed from it and delivered to that target.
 */
export function useScanGuard(inputProps) {
  const { value, onChangeText, onSubmitEditing, onBlur } = inputProps;
  const scanContext = useContext(ScanContext);
  const [reader] = useState(createFieldBurstReader);
  const [lastScan, setLastScan] = useState(null);
  const pendingCodes = useRef([]);
  const lastScanTime = useRef(-Infinity);

  // Codes are delivered after the render that restores the text, so the target never sees it.
  useEffect(() => {
    pendingCodes.current.splice(0).forEach(code => scanContext.deliverScannerCode(code));
  }, [lastScan, scanContext]);

  /** Returns true if the terminator that has just arrived belongs to a scan. */
  function readTerminator() {
    const scan = reader.finishBurst(Date.now());
    if (scan && scanContext?.targets.getTop()) {
      lastScanTime.current = Date.now();
      pendingCodes.current.push(scan.code);
      onChangeText(scan.textBefore);
      setLastScan(scan);
    }
    return Date.now() - lastScanTime.current <= TERMINATOR_PAIR_MS;
  }

  // A browser reports key events, from which its adapter does the same more exactly.
  if (Platform.OS === 'web') {
    return inputProps;
  }
  return {
    ...inputProps,
    onChangeText(text) {
      reader.recordChange(value ?? '', text, Date.now());
      onChangeText?.(text);
    },
    onSubmitEditing(event) {
      if (!readTerminator()) {
        onSubmitEditing?.(event);
      }
    },
    // A Tab suffix moves the focus.
    onBlur(event) {
      readTerminator();
      onBlur?.(event);
    },
  };
}
