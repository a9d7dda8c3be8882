import { useLayoutEffect, useRef } from 'react';

/** Returns a ref to the `value` of the last committed render, for long-lived device listeners. */
export function useLatestRef(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
