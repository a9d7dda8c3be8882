import { useSelector } from 'react-redux';
import { useRuntime } from '../store/runtimeContext.js';
import { selectMyWork } from '../store/work/selectors.js';

/** The operator's tasks with their queued actions applied. Changes on every accepted scan. */
export function useMyWork() {
  return { ...useSelector(selectMyWork), refresh: useRuntime().syncNow };
}
