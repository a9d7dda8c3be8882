import { useSelector } from 'react-redux';

/** The operator's unresolved conflicts, also on tasks that are no longer theirs. */
export function useConflicts() {
  return useSelector(state => state.work.conflicts);
}
