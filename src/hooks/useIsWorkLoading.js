import { useSelector } from 'react-redux';
import { selectIsWorkLoading } from '../store/work/selectors.js';

/** True until the operator's tasks have been read from storage or from the server. */
export function useIsWorkLoading() {
  return useSelector(selectIsWorkLoading);
}
