import { useEffect } from 'react';
import { usePlatform } from './usePlatform.js';

/** Makes a browser ask before it reloads or closes the page while `hasUnsavedChanges`. */
export function useUnloadWarning(hasUnsavedChanges) {
  const { browser } = usePlatform();
  useEffect(
    () => (hasUnsavedChanges ? browser?.addUnloadWarning() : undefined),
    [browser, hasUnsavedChanges],
  );
}
