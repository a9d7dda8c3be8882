// The panel and the app in its frame talk by postMessage, so scanning needs no network.
import { useEffect } from 'react';
import { useLatestRef } from '../src/scanning/useLatestRef.js';

export function sendMessage(targetWindow, type, payload) {
  targetWindow?.postMessage({ type, payload }, window.location.origin);
}

/** Calls `listener(payload)` for each message of `type`. Returns the function that unsubscribes. */
export function subscribeToMessages(type, listener) {
  function handleMessage({ origin, data }) {
    if (origin === window.location.origin && data?.type === type) {
      listener(data.payload);
    }
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}

export function useMessage(type, listener) {
  const listenerRef = useLatestRef(listener);
  useEffect(
    () => subscribeToMessages(type, payload => listenerRef.current(payload)),
    [type, listenerRef],
  );
}
