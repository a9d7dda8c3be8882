import { useSelector } from 'react-redux';
import { selectTask } from '../store/work/selectors.js';

/** Returns an assigned or recently finished task, or undefined if it is not the operator's. */
export function useTask(taskId) {
  return useSelector(state => selectTask(state, taskId));
}
