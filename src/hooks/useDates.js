import { getDateFormats } from '../utils/dates.js';
import { useSession } from './useSession.js';

/** Returns date formatters for the current warehouse's time zone. */
export function useDates() {
  return getDateFormats(useSession().warehouse?.timezone ?? 'UTC');
}
