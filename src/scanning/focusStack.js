import { useLayoutEffect, useSyncExternalStore } from 'react';

/** Creates an observable stack whose entries can be removed in any order. */
export function createFocusStack() {
  let entries = [];
  const listeners = new Set();

  function setEntries(nextEntries) {
    entries = nextEntries;
    listeners.forEach(listener => listener());
  }

  return {
    getTop: () => entries[entries.length - 1],
    /** Returns the function that removes `entry`. */
    push(entry) {
      setEntries([...entries, entry]);
      return () => setEntries(entries.filter(other => other !== entry));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStackTop(stack) {
  return useSyncExternalStore(stack.subscribe, stack.getTop);
}

/** Keeps `entry` on `stack` while `isEnabled`, and returns whether it is the top entry. */
export function useStackEntry(stack, entry, isEnabled = true) {
  useLayoutEffect(() => (isEnabled ? stack.push(entry) : undefined), [stack, entry, isEnabled]);
  return useStackTop(stack) === entry;
}
