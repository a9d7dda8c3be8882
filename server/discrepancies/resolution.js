import { DISCREPANCY_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { discrepancies } from '../db/schema/index.js';
import { createConflictError } from '../http/errors.js';
import { publishChange } from '../live/publish.js';

export async function resolveDiscrepancy(db, actor, discrepancy, { note }) {
  const { id, type, ref, reportedBy } = discrepancy;
  if (discrepancy.resolved) {
    throw createConflictError(`${discrepancy.resolvedByName} has already resolved this.`);
  }
  await db
    .update(discrepancies)
    .set({ resolved: true, note, resolvedBy: actor.userId, resolvedAt: new Date() })
    .where(eq(discrepancies.id, id));
  if (type === 'conflict') {
    await publishChange(db, {
      warehouseId: actor.warehouseId,
      topic: 'work',
      userIds: [reportedBy],
    });
  }
  const summary = `Resolved "${DISCREPANCY_TYPE_LABELS[type]}" on ${ref}: ${note}`;
  await recordAudit(db, actor, { action: 'discrepancy.resolved', subjectId: id, summary });
}

/** Notes on a discrepancy what was started from it, such as `countId` or `restTaskId`. */
export async function addDiscrepancyDetails(db, discrepancy, details) {
  await db
    .update(discrepancies)
    .set({ details: { ...discrepancy.details, ...details } })
    .where(eq(discrepancies.id, discrepancy.id));
}
