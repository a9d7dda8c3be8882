import { useRuntime } from '../store/runtimeContext.js';

/** Returns the app's axios instance. Its calls reject with ApiError. */
export function useApiClient() {
  return useRuntime().api;
}
