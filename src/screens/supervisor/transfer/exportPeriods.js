import { toWallTime } from '../../../utils/dates.js';

/** Lists the periods on offer at the instant `now`, with `from` and `to` as ISO dates. */
export function listExportPeriods(now, timeZone) {
  const today = toWallTime(now, timeZone);
  const getDate = (monthOffset, day) =>
    new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + monthOffset, day))
      .toISOString()
      .slice(0, 10);
  const to = getDate(0, today.getUTCDate());
  return [
    { value: 'today', label: 'Today', from: to, to },
    { value: 'week', label: 'Last 7 days', from: getDate(0, today.getUTCDate() - 6), to },
    { value: 'month', label: 'This month', from: getDate(0, 1), to },
    { value: 'lastMonth', label: 'Last month', from: getDate(-1, 1), to: getDate(0, 0) },
    { value: 'all', label: 'All time' },
  ];
}
