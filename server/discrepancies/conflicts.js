import { buildConflictDetails, listMovedGoods } from '@shelfhand/domain/conflicts.js';
import { MAX_QUANTITY } from '@shelfhand/domain/limits.js';
import { and, eq, sql } from 'drizzle-orm';
import { discrepancies } from '../db/schema/index.js';

/** Adds `refusedActions` to the operator's one open conflict on the task, raising it if need be. */
export async function recordConflict(db, { warehouseId, userId }, taskId, refusedActions) {
  const [openConflict] = await db
    .select()
    .from(discrepancies)
    .where(
      and(
        eq(discrepancies.taskId, taskId),
        eq(discrepancies.type, 'conflict'),
        eq(discrepancies.reportedBy, userId),
        eq(discrepancies.resolved, false),
      ),
    );
  const conflictDetails = {
    ...openConflict?.details,
    ...buildConflictDetails(openConflict?.details.refusals ?? [], refusedActions),
  };
  const [firstGoods] = listMovedGoods(conflictDetails.refusals);
  const fields = {
    itemId: firstGoods?.item.id ?? null,
    locationId: firstGoods?.location?.id ?? null,
    qty: firstGoods ? Math.min(Math.abs(firstGoods.qty), MAX_QUANTITY) : null,
    details: sql`${JSON.stringify(conflictDetails)}::jsonb || jsonb_build_object('clock', nextval('event_clock'))`,
  };
  if (openConflict) {
    await db.update(discrepancies).set(fields).where(eq(discrepancies.id, openConflict.id));
    return;
  }
  const reason = refusedActions[0].verdict.message;
  await db
    .insert(discrepancies)
    .values({ ...fields, warehouseId, taskId, type: 'conflict', reason, reportedBy: userId });
}
