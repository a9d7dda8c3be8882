import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createRuntime } from './runtime.js';
import { RuntimeContext } from './runtimeContext.js';

/** Runs the store and its sync. Shows `fallback` until the stored session and tasks are read. */
export function StoreProvider({ platform, fallback = null, children }) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    let isMounted = true;
    const startingRuntime = createRuntime(platform);
    startingRuntime.start().then(() => isMounted && setRuntime(startingRuntime));
    return () => {
      isMounted = false;
      setRuntime(null);
      startingRuntime.stop();
    };
  }, [platform]);

  if (!runtime) {
    return fallback;
  }
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}
