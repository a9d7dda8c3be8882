import { useResource } from './useResource.js';
import { useSession } from './useSession.js';

const NO_COUNTS = { openCount: 0, reviewCount: 0 };

/** Returns how many discrepancies are open and how many counts await a supervisor's review. */
export function useBadgeCounts() {
  const { role } = useSession();
  const { data } = useResource(role === 'supervisor' ? '/discrepancies/summary' : null);
  return data ?? NO_COUNTS;
}
