import { useEffect, useRef } from 'react';
import { usePlatform } from './usePlatform.js';

/**
 * Calls `onBack` for the browser's Back button while the caller is the top-most screen or sheet.
 * On Android the navigator and Modal handle the system's Back button themselves.
 */
export function useBrowserBack(onBack, isEnabled = true) {
  const { browser } = usePlatform();
  const latestOnBack = useRef(onBack);
  useEffect(() => {
    latestOnBack.current = onBack;
  });
  useEffect(
    () => (isEnabled ? browser?.addBackHandler(() => latestOnBack.current()) : undefined),
    [browser, isEnabled],
  );
}
