import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { taskLines, tasks } from '../db/schema/index.js';

export function selectStartOfToday(timezone) {
  return sql`date_trunc('day', now(), ${timezone})`;
}

export function matchActiveTasks(warehouseId) {
  return and(eq(tasks.warehouseId, warehouseId), inArray(tasks.status, ACTIVE_TASK_STATUSES));
}

/** The lines that hold a reservation. The query joins `tasks` and `taskLines`. */
export function matchOpenPickLines(warehouseId) {
  return and(matchActiveTasks(warehouseId), eq(tasks.type, 'pick'), eq(taskLines.status, 'open'));
}
