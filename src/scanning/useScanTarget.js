import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStackEntry, useStackTop } from './focusStack.js';
import { ScanContext, ScanLayerContext } from './scanContext.js';
import { useLatestRef } from './useLatestRef.js';

/** Like `useIsFocused`, but also usable outside a navigator, as on the first-run screen. */
function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const removers = ['focus', 'blur'].map(type => navigation?.addListener(type, listener));
      return () => removers.forEach(remove => remove?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Sends keyboard scans to `onScan({code, source})` while this is the newest target on the focused
 * screen. `isActive` says that it is; `isCovered` says that a modal is open above it.
 */
export function useScanTarget(onScan, isEnabled = true) {
  const { targets, layers } = useContext(ScanContext);
  const isFocused = useIsScreenFocused();
  const isActive = useStackEntry(targets, useLatestRef(onScan), isEnabled && isFocused);
  const isCovered = useStackTop(layers) !== useContext(ScanLayerContext);
  return { isActive, isCovered };
}
