import { useSelector } from 'react-redux';
import { useRuntime } from '../store/runtimeContext.js';
import { selectSyncStatus } from '../store/work/selectors.js';

/** The state of the connection and the queue, with `syncNow()` to retry at once. */
export function useSyncStatus() {
  return { ...useSelector(selectSyncStatus), syncNow: useRuntime().syncNow };
}
