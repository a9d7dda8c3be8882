import { useCallback } from 'react';
import { useLatestRef } from '../../../scanning/useLatestRef.js';

/** Returns a constant function that calls the latest `callback`, without the press event. */
export function useStableCallback(callback) {
  const callbackRef = useLatestRef(callback);
  return useCallback(() => callbackRef.current(), [callbackRef]);
}
