import { useRuntime } from '../store/runtimeContext.js';

/** Returns `findCode(key)`, which looks a code up in the phone's copy of the catalogue. */
export function useFindCode() {
  return useRuntime().findCode;
}
