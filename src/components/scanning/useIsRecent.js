import { useEffect, useState } from 'react';

/** Returns true for `durationMs` after `value` changes identity. */
export function useIsRecent(value, durationMs) {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    if (value === settledValue) {
      return undefined;
    }
    const timer = setTimeout(() => setSettledValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, settledValue, durationMs]);
  return value !== settledValue;
}
