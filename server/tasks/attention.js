// A task needs a supervisor's attention while it has an unresolved conflict or problem report,
// or while the count that it submitted is in review.
import { and, desc, eq, inArray } from 'drizzle-orm';
import { counts, discrepancies } from '../db/schema/index.js';

function matchBlockingDiscrepancies(warehouseId) {
  return and(
    eq(discrepancies.warehouseId, warehouseId),
    eq(discrepancies.resolved, false),
    inArray(discrepancies.type, ['conflict', 'problem']),
  );
}

/** Returns a Map from task id to `{type: 'conflict' | 'problem' | 'review', reason}`. */
export async function findAttentionByTaskId(db, warehouseId) {
  const [reviews, reports] = await Promise.all([
    db
      .select({ taskId: counts.taskId })
      .from(counts)
      .where(and(eq(counts.warehouseId, warehouseId), eq(counts.status, 'review'))),
    db
      .selectDistinctOn([discrepancies.taskId], {
        taskId: discrepancies.taskId,
        type: discrepancies.type,
        reason: discrepancies.reason,
      })
      .from(discrepancies)
      .where(matchBlockingDiscrepancies(warehouseId))
      .orderBy(
        discrepancies.taskId,
        desc(eq(discrepancies.type, 'conflict')),
        desc(discrepancies.createdAt),
      ),
  ]);
  return new Map([
    ...reviews.map(({ taskId }) => [taskId, { type: 'review', reason: null }]),
    ...reports.map(({ taskId, ...attention }) => [taskId, attention]),
  ]);
}
