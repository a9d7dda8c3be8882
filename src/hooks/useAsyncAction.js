import { useRef, useState } from 'react';

/** Tracks the progress and failure of `action`. `run` ignores calls while one is in flight. */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // Autofill and Enter can both submit before the next render.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (failure) {
      setError(failure);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
