import { useDeferredValue } from 'react';

/** While `isEnabled`, new `children` are rendered in the background, after the urgent update. */
export function Deferred({ isEnabled, children }) {
  const deferredChildren = useDeferredValue(children);
  return isEnabled ? deferredChildren : children;
}
