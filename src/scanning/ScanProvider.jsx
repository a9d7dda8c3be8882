import { useContext, useId, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { usePlatform } from '../hooks/usePlatform.js';
import { useSettings } from '../hooks/useSettings.js';
import { createFocusStack, useStackEntry, useStackTop } from './focusStack.js';
import { removeScannerPrefix } from './keystrokes.js';
import { ScanContext, ScanLayerContext } from './scanContext.js';

// On a phone a modal takes the keyboard focus away from the screen below, so the top-most modal
// has to listen. In a browser one listener receives every key.
const MODALS_TAKE_KEYBOARD = Platform.OS !== 'web';

/** Routes each code from a keyboard scanner to the top-most scan target. */
export function ScanProvider({ children }) {
  const [{ scannerPrefix }] = useSettings();
  const [targets] = useState(createFocusStack);
  const [layers] = useState(createFocusStack);
  const hasOpenModal = useStackTop(layers) !== undefined;

  const context = useMemo(() => {
    function deliverScannerCode(text) {
      const code = removeScannerPrefix(text, scannerPrefix);
      targets.getTop()?.current({ code, source: 'scanner' });
    }
    return { targets, layers, deliverScannerCode };
  }, [targets, layers, scannerPrefix]);

  return (
    <ScanContext value={context}>
      {children}
      {!(MODALS_TAKE_KEYBOARD && hasOpenModal) && <ScannerListener />}
    </ScanContext>
  );
}

/** Wraps the content of a Modal: keyboard scanners keep working, and cameras below it stop reading. */
export function ScanLayer({ children }) {
  const { layers } = useContext(ScanContext);
  const layerId = useId();
  const isTopLayer = useStackEntry(layers, layerId);
  return (
    <ScanLayerContext value={layerId}>
      {children}
      {MODALS_TAKE_KEYBOARD && isTopLayer && <ScannerListener />}
    </ScanLayerContext>
  );
}

/** Without a scan target a scanner stays an ordinary keyboard, which can fill in a form field. */
function ScannerListener() {
  const { KeyboardScanner } = usePlatform();
  const { targets, deliverScannerCode } = useContext(ScanContext);
  return useStackTop(targets) ? <KeyboardScanner onCode={deliverScannerCode} /> : null;
}
