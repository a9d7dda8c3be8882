// Opens a count: freezes its scope, takes the system quantities and creates the blind task.
import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { countLines, counts, freezes, warehouses } from '../db/schema/index.js';
import { insertRows } from '../db/statements.js';
import { createConflictError } from '../http/errors.js';
import { publishChange } from '../live/publish.js';
import { createTask } from '../tasks/creation.js';
import { findScopeBlocker, resolveScope } from './scope.js';

const COUNT_NUMBER_DIGITS = 4;

async function takeNextRefAndClock(db, warehouseId) {
  const [{ lastCountNumber, lastCountClock }] = await db
    .update(warehouses)
    .set({
      lastCountNumber: sql`${warehouses.lastCountNumber} + 1`,
      lastCountClock: sql`nextval('event_clock')`,
    })
    .where(eq(warehouses.id, warehouseId))
    .returning();
  return {
    ref: `CC-${String(lastCountNumber).padStart(COUNT_NUMBER_DIGITS, '0')}`,
    clock: lastCountClock,
  };
}

/** Returns the count's id. The caller holds the exclusive warehouse lock. */
export async function openCount(db, actor, { itemIds, locationIds, ...options }) {
  const { warehouseId, userId } = actor;
  const scope = await resolveScope(db, warehouseId, { itemIds, locationIds });
  const blocker = await findScopeBlocker(db, warehouseId, scope);
  if (blocker) {
    throw createConflictError(blocker);
  }
  const countId = randomUUID();
  const { ref, clock } = await takeNextRefAndClock(db, warehouseId);
  const content = {
    type: 'count',
    sourceId: countId,
    ref,
    lines: scope.lines.map(line => ({ itemId: line.itemId, fromLocationId: line.locationId })),
    details: { round: 1, locationIds: scope.locationIds, wholeLocations: scope.wholeLocations },
  };
  const taskId = await createTask(db, warehouseId, content, options);
  await db
    .insert(counts)
    .values({ id: countId, warehouseId, ref, itemIds, locationIds, taskId, createdBy: userId });
  await insertRows(
    db,
    countLines,
    scope.lines.map(line => ({ ...line, countId, round: 1 })),
  );

  const frozenPairs = scope.wholeLocations
    ? scope.locationIds.map(locationId => ({ locationId }))
    : scope.lines;
  await insertRows(
    db,
    freezes,
    frozenPairs.map(pair => ({ ...pair, warehouseId, countId, clock })),
  );
  await publishChange(db, { warehouseId, topic: 'work' });
  await recordAudit(db, actor, {
    action: 'count.opened',
    subjectId: countId,
    summary: `Opened count ${ref}`,
  });
  return countId;
}
