import { ACTIVE_COUNT_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, getTableColumns, inArray, isNull, lt, notInArray, or, sql } from 'drizzle-orm';
import { attachChildren, listIds, selectMemberName } from '../db/relatedRows.js';
import {
  countLines,
  counts,
  freezes,
  items,
  locations,
  taskLines,
  tasks,
} from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createNotFoundError } from '../http/errors.js';
import { fetchPage, sortNewestFirst } from '../http/paging.js';
import { matchOpenPickLines } from '../tasks/conditions.js';

const STATUS_GROUPS = {
  active: inArray(counts.status, ACTIVE_COUNT_STATUSES),
  closed: notInArray(counts.status, ACTIVE_COUNT_STATUSES),
};

export const COUNT_STATUS_GROUPS = Object.keys(STATUS_GROUPS);

function selectLines(db, parentColumn, condition) {
  return db
    .select({
      parentId: parentColumn,
      itemId: countLines.itemId,
      sku: items.sku,
      name: items.name,
      unit: items.unit,
      locationId: countLines.locationId,
      locationCode: locations.code,
      systemQty: countLines.systemQty,
      countedQty: countLines.countedQty,
      variance: countLines.variance,
    })
    .from(countLines)
    .innerJoin(counts, eq(counts.id, countLines.countId))
    .innerJoin(items, eq(items.id, countLines.itemId))
    .innerJoin(locations, eq(locations.id, countLines.locationId))
    .where(condition)
    .orderBy(locations.pickSeq, locations.code, items.name, items.sku);
}

/** Lists counts, newest first, each with the lines of its current round. */
export async function listCounts(db, { warehouseId }, query) {
  const { data, next } = await fetchPage(query, sortNewestFirst(counts), page =>
    db
      .select({
        ...getTableColumns(counts),
        createdByName: selectMemberName(warehouseId, counts.createdBy),
        closedByName: selectMemberName(warehouseId, counts.closedBy),
        assigneeId: tasks.assigneeId,
        assigneeName: selectMemberName(warehouseId, tasks.assigneeId),
        cursor: page.cursor,
      })
      .from(counts)
      .innerJoin(tasks, eq(tasks.id, counts.taskId))
      .where(
        and(
          eq(counts.warehouseId, warehouseId),
          query.id && eq(counts.id, query.id),
          query.status && (STATUS_GROUPS[query.status] ?? eq(counts.status, query.status)),
          matchSearch(query.q, [counts.ref]),
          page.condition,
        ),
      ),
  );
  const lines = await selectLines(
    db,
    counts.id,
    and(inArray(counts.id, listIds(data)), eq(countLines.round, counts.round)),
  );
  return { data: attachChildren(data, 'lines', lines), next };
}

/** Lists the rounds before the current one, oldest first. */
async function listEarlierRounds(db, count) {
  const round = sql`(${tasks.details} ->> 'round')::integer`;
  const rounds = await db
    .select({
      id: round,
      taskId: tasks.id,
      assigneeName: selectMemberName(count.warehouseId, tasks.assigneeId),
      submittedAt: tasks.finishedAt,
    })
    .from(tasks)
    .where(and(eq(tasks.sourceId, count.id), lt(round, count.round)))
    .orderBy(round);
  const lines = await selectLines(
    db,
    countLines.round,
    and(eq(counts.id, count.id), lt(countLines.round, count.round)),
  );
  return attachChildren(rounds, 'lines', lines).map(({ id, ...rest }) => ({ round: id, ...rest }));
}

/** Lists the unfinished picks that have an open line in the count's frozen scope. */
function listHeldPicks(db, count) {
  const coversLine = and(
    eq(freezes.locationId, taskLines.fromLocationId),
    or(isNull(freezes.itemId), eq(freezes.itemId, taskLines.itemId)),
  );
  return db
    .selectDistinct({
      taskId: tasks.id,
      ref: tasks.ref,
      assigneeId: tasks.assigneeId,
      assigneeName: selectMemberName(count.warehouseId, tasks.assigneeId),
    })
    .from(tasks)
    .innerJoin(taskLines, eq(taskLines.taskId, tasks.id))
    .innerJoin(freezes, and(eq(freezes.countId, count.id), freezes.active, coversLine))
    .where(matchOpenPickLines(count.warehouseId))
    .orderBy(tasks.ref);
}

export async function getCount(db, actor, countId) {
  const { data } = await listCounts(db, actor, { id: countId });
  const [count] = data;
  if (!count) {
    throw createNotFoundError('count');
  }
  return {
    ...count,
    earlierRounds: await listEarlierRounds(db, count),
    heldPicks: await listHeldPicks(db, count),
  };
}
