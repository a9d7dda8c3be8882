import { shallowEqual, useSelector } from 'react-redux';
import { useRuntime } from '../store/runtimeContext.js';
import { getRequestContext } from '../store/session.js';

function isSameContext(first, second) {
  return first.baseURL === second.baseURL && shallowEqual(first.headers, second.headers);
}

/** Returns `{baseURL, headers}` for a transfer that the operating system makes instead of axios. */
export function useRequestContext() {
  const { platform } = useRuntime();
  return useSelector(state => getRequestContext(state, platform), isSameContext);
}
